/** The scene on MapLibre Native. */
import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { sort } from 'd3-array';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { BASE_STYLE, SOURCE_TILING, ZOOM_LIMITS } from '../core/map/baseStyle';
import type { MapViewProps, SceneLayer } from '../core/map/scene';
import { fromPosition, toPosition } from '../core/map/stage';

export default function NativeMap(props: MapViewProps) {
  const { scene, view, easeMs, onCameraChange, onLongPress, onPress } = props;
  const camera = useRef<CameraRef>(null);
  const [firstView] = useState({ ...view, center: toPosition(view.center) });
  const [hasStyle, setHasStyle] = useState(false);

  const showView = useEffectEvent(() =>
    camera.current?.easeTo({ ...view, center: toPosition(view.center), duration: easeMs }),
  );
  useEffect(() => {
    if (hasStyle) showView();
  }, [view, hasStyle]);

  function reportCamera({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>) {
    const { center, zoom, bearing, pitch } = nativeEvent;
    if (hasStyle) onCameraChange({ center: fromPosition(center), zoom, bearing, pitch });
  }

  const { sources, layers } = hasStyle ? scene : { sources: [], layers: [] };
  const stacked = layers.map((layer, i) => ({ layer, belowId: layers[i - 1]?.id }));
  // A child that changes places is taken off the native map, so they are kept in order of id.
  return (
    <Map
      testID="native-map"
      mapStyle={BASE_STYLE}
      // A surface view would not fade or slide with its tab.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => setHasStyle(true)}
      onRegionIsChanging={reportCamera}
      onRegionDidChange={reportCamera}
      onPress={onPress}
      onLongPress={({ nativeEvent: { point } }) => onLongPress({ x: point[0], y: point[1] })}
    >
      <Camera ref={camera} initialViewState={firstView} {...ZOOM_LIMITS} />
      {/* A source writes out its GeoJSON whenever it renders, so layers are not its children. */}
      {sort(sources, ({ id }) => id).map((source) => (
        <GeoJSONSource key={source.id} {...SOURCE_TILING} {...source} />
      ))}
      {sort(stacked, ({ layer }) => layer.id).map((entry) => (
        <StackedLayer key={entry.layer.id} {...entry} />
      ))}
    </Map>
  );
}

const StackedLayer = memo(function StackedLayer(props: { layer: SceneLayer; belowId?: string }) {
  // On iOS, a layer whose `afterId` changes is removed and never put back.
  const [afterId] = useState(props.belowId);
  return <Layer {...props.layer} afterId={afterId} />;
});
