/** Hands the scene to the renderer. It stands apart so that the wind's ticks draw nothing else again. */
import { Suspense, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { landLayers, landSources, stackParts } from '../../core/map/landScene';
import { composeScene, type MapViewProps, type ScenePart } from '../../core/map/scene';
import type { StateModel } from '../../core/map/stateModel';
import { useServices } from '../../state/services';
import { MOTION_MS, useTheme } from '../../theme';

const TICK_MS = 50;

export interface MapCanvasProps extends Omit<MapViewProps, 'scene' | 'easeMs'> {
  model: StateModel;
  weather: ScenePart[];
  active: boolean;
}

export function MapCanvas({ model, weather, active, ...rest }: MapCanvasProps) {
  const { MapView } = useServices();
  const { look, colors } = useTheme();
  const isStill = useReducedMotion() || !active;
  const elapsedMs = useElapsed(!isStill && weather.some((part) => part.layersAt));
  const sources = useMemo(() => landSources(model), [model]);
  const layers = useMemo(() => landLayers(look, colors.page), [look, colors]);
  const scene = composeScene(stackParts(sources, layers, weather), elapsedMs);
  return (
    <View testID="state-map" style={StyleSheet.absoluteFill}>
      <Suspense>
        <MapView scene={scene} easeMs={isStill ? 0 : 2 * MOTION_MS} {...rest} />
      </Suspense>
    </View>
  );
}

function useElapsed(isRunning: boolean): number | null {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setElapsedMs(performance.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return isRunning ? elapsedMs : null;
}
