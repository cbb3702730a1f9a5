/** The scene on maplibre-gl. A right-button drag stands in for the two-finger turn and tilt. */
import { Map as GlMap, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BASE_STYLE, ZOOM_LIMITS } from '../../core/map/baseStyle';
import type { MapViewProps, ScreenPoint } from '../../core/map/scene';
import { fromPosition, toPosition } from '../../core/map/stage';
import type { MapShot } from '../../core/widgets/types';
import { drawScene } from './drawScene';
import { watchPresses } from './watchPresses';

// `npm run map-worker` copies it into dev/public/.
setWorkerUrl('/maplibre-gl-worker.mjs');

export default function BrowserMap(props: MapViewProps) {
  const { scene, view, easeMs, onCameraChange, onLongPress, onPress } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);

  const viewOptions = useEffectEvent(() => ({
    ...view,
    center: toPosition(view.center),
    duration: easeMs,
  }));
  const reportCamera = useEffectEvent((moved: GlMap) =>
    onCameraChange({
      center: fromPosition(moved.getCenter().toArray()),
      zoom: moved.getZoom(),
      bearing: moved.getBearing(),
      pitch: moved.getPitch(),
    }),
  );
  const reportPress = useEffectEvent((point: ScreenPoint, isLong: boolean) =>
    isLong ? onLongPress(point) : onPress(),
  );

  useEffect(() => {
    const created = new GlMap({
      container: container.current!,
      style: BASE_STYLE as StyleSpecification,
      attributionControl: false,
      canvasContextAttributes: { antialias: true },
      ...ZOOM_LIMITS,
      ...viewOptions(),
    });
    created.on('load', () => setMap(created));
    created.on('move', () => reportCamera(created));
    watchPresses(created.getCanvas(), (point, isLong) => reportPress(point, isLong));
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (map) drawScene(map, scene);
  }, [map, scene]);

  useEffect(() => {
    map?.easeTo(viewOptions());
  }, [map, view]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}

/** A still picture for the State map widget, as MapLibre's snapshotter makes on a phone. */
export async function snapMap({ style, width, height, ...camera }: MapShot): Promise<string> {
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = `position: fixed; visibility: hidden; width: ${width}px; height: ${height}px`;
  const map = new GlMap({
    ...camera,
    container,
    style: style as StyleSpecification,
    pixelRatio: 2,
    interactive: false,
    attributionControl: false,
    canvasContextAttributes: { antialias: true, preserveDrawingBuffer: true },
  });
  try {
    await map.once('idle');
    return map.getCanvas().toDataURL();
  } finally {
    map.remove();
    container.remove();
  }
}
