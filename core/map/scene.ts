/**
 * What the map draws, as plain data that the phone's renderer and the browser's both take.
 * A source is sent again only when its object changes, so time steps must change layers alone.
 */
import type {
  BackgroundLayerSpecification,
  FillExtrusionLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { Shape } from './contours';
import type { StagePoint } from './stage';

export interface SceneSource {
  id: string;
  /** Positions come from `toPosition`, never from real longitudes and latitudes. */
  data: FeatureCollection;
  lineMetrics?: boolean;
}

export type SceneLayer =
  | BackgroundLayerSpecification
  | FillExtrusionLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification;

export interface Scene {
  sources: SceneSource[];
  /** In drawing order. A layer keeps its type and source for as long as it keeps its id. */
  layers: SceneLayer[];
}

/** The land, or one kind of weather. */
export interface ScenePart extends Scene {
  /** For a part that moves: what replaces `layers` at each tick, unless motion is off. */
  layersAt?(elapsedMs: number): SceneLayer[];
  /** For a part that draws the terraces itself, in other colors. */
  replacesLand?: boolean;
}

export interface Camera {
  /** The point of the ground that is in the middle of the view. */
  center: StagePoint;
  zoom: number;
  /** Degrees clockwise from north, and from straight down. */
  bearing: number;
  pitch: number;
}

/** Points from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface MapViewProps {
  scene: Scene;
  /** The map starts here, and goes here whenever this is a new object. */
  view: Camera;
  /** How long that move takes. */
  easeMs: number;
  onCameraChange(camera: Camera): void;
  onLongPress(point: ScreenPoint): void;
  onPress(): void;
}

export function composeScene(parts: readonly ScenePart[], elapsedMs: number | null = null): Scene {
  return {
    sources: parts.flatMap((part) => part.sources),
    layers: parts.flatMap((part) =>
      part.layersAt && elapsedMs !== null ? part.layersAt(elapsedMs) : part.layers,
    ),
  };
}

export const shapeFeature = (coordinates: Shape, properties: Feature['properties']): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'MultiPolygon', coordinates },
});

export const sceneSource = (id: string, features: Feature[]): SceneSource => ({
  id,
  data: { type: 'FeatureCollection', features },
});
