/** The map for screen tests: a flat list of the layers that can be seen, which takes presses. */
import { Pressable, View } from 'react-native';
import { lens } from '../../core/map/camera';
import type { MapViewProps, SceneLayer } from '../../core/map/scene';

export const MAP_SIZE = { width: 390, height: 844 };

const isVisible = ({ paint = {} }: SceneLayer) =>
  !Object.entries(paint).some(([name, value]) => name.endsWith('-opacity') && value === 0);

/** A long press's location is a point of the stage. */
export function FlatMap({ scene, view, onLongPress, onPress }: MapViewProps) {
  return (
    <Pressable
      testID="flat-map"
      onPress={onPress}
      onLongPress={({ nativeEvent: { locationX: x, locationY: y } }) =>
        onLongPress(lens(view, MAP_SIZE).toScreen({ x, y }, 0)!)
      }
    >
      {scene.layers.filter(isVisible).map(({ id }) => (
        <View key={id} testID={`layer-${id}`} />
      ))}
    </Pressable>
  );
}
