/** The Map tab. Each state gets a map of its own, so that nothing of the last one stays in memory. */
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../core/map/camera';
import { atlasResource } from '../../core/map/modelResources';
import type { Place } from '../../core/places/place';
import { useResource } from '../../state/resource';
import { useIsInForeground } from '../../state/services';
import { TabPage } from '../Page';
import { FailureCard } from '../statusCards';
import { StateMap } from './StateMap';

export default function MapScreen({ place }: { place: Place }) {
  const isInForeground = useIsInForeground();
  const active = useIsFocused() && isInForeground;
  const { entry, hasFailed, refresh } = useResource(atlasResource(place.stateCode), {
    enabled: active,
  });
  const [size, setSize] = useState<Size | null>(null);

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden tab measures zero, and must come back to the view that it had.
    if (height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return (
    <View testID="map-screen" style={styles.screen} onLayout={measure}>
      {entry && size && (
        <StateMap
          key={place.stateCode}
          place={place}
          atlas={entry.body}
          size={size}
          active={active}
        />
      )}
      {!entry && hasFailed && (
        <TabPage>
          <FailureCard onRetry={refresh} />
        </TabPage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
