/**
 * MapLibre's perspective camera, worked out here because both renderers project only the ground
 * plane, and the land stands above it.
 */
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { toRadians } from '../geo';
import { ZOOM_LIMITS } from './baseStyle';
import type { Camera, ScreenPoint } from './scene';
import { UNIT_DEGREES, UNIT_METERS, type StagePoint } from './stage';
import { summitTop, surfaceAt, type StateModel } from './stateModel';

/** The world's width in points at zoom 0. */
const WORLD_POINTS = 512;

/** From the eye to the middle of the view, in heights of the view: a lens of 36.87°. */
const EYE_DISTANCE = 1.5;

/** Stage units that the pick moves along its ray at a time. */
const PICK_STRIDE = 0.05;

export interface Size {
  width: number;
  height: number;
}

export const pointsPerUnit = (zoom: number) => (WORLD_POINTS * 2 ** zoom * UNIT_DEGREES) / 360;

/** The map shifts a layer by points, so a shift in stage units must double with each zoom. */
export function stageShift(x: number, y: number): ExpressionSpecification {
  const { minZoom, maxZoom } = ZOOM_LIMITS;
  const at = (zoom: number): ExpressionSpecification => [
    'literal',
    [x * pointsPerUnit(zoom), y * pointsPerUnit(zoom)],
  ];
  return ['interpolate', ['exponential', 2], ['zoom'], minZoom, at(minZoom), maxZoom, at(maxZoom)];
}

/** Converts between the screen and the stage, at a height in scene meters. */
export function lens({ center, zoom, bearing, pitch }: Camera, { width, height }: Size) {
  const scale = pointsPerUnit(zoom);
  const eye = EYE_DISTANCE * height;
  const [sinTurn, cosTurn] = [Math.sin(toRadians(bearing)), Math.cos(toRadians(bearing))];
  const [sinTilt, cosTilt] = [Math.sin(toRadians(pitch)), Math.cos(toRadians(pitch))];
  return {
    /** Null for a point behind the eye. */
    toScreen(point: StagePoint, meters: number): ScreenPoint | null {
      const east = (point.x - center.x) * scale;
      const north = (center.y - point.y) * scale;
      const up = (meters / UNIT_METERS) * scale;
      const right = east * cosTurn - north * sinTurn;
      const ahead = east * sinTurn + north * cosTurn;
      const depth = eye + ahead * sinTilt - up * cosTilt;
      if (depth <= 0) return null;
      return {
        x: width / 2 + (right * eye) / depth,
        y: height / 2 - ((ahead * cosTilt + up * sinTilt) * eye) / depth,
      };
    },

    toStage(point: ScreenPoint, meters: number): StagePoint {
      const up = (meters / UNIT_METERS) * scale;
      const slope = (height / 2 - point.y) / eye;
      const ahead = (slope * (eye - up * cosTilt) - up * sinTilt) / (cosTilt - slope * sinTilt);
      const right = ((point.x - width / 2) * (eye + ahead * sinTilt - up * cosTilt)) / eye;
      return {
        x: center.x + (right * cosTurn + ahead * sinTurn) / scale,
        y: center.y - (ahead * cosTurn - right * sinTurn) / scale,
      };
    },
  };
}

/** What is under a finger: the first land on the ray from the eye, or else the ground beside it. */
export function pick(model: StateModel, camera: Camera, size: Size, finger: ScreenPoint) {
  const view = lens(camera, size);
  for (let meters = summitTop(model); meters > 0; meters -= PICK_STRIDE * UNIT_METERS) {
    const point = view.toStage(finger, meters);
    if (surfaceAt(model, point) >= meters) return point;
  }
  return view.toStage(finger, 0);
}

/** The camera slid so that a point of the land shows at `lowestY`, or null if it is above that. */
export function liftIntoView(
  model: StateModel,
  camera: Camera,
  size: Size,
  point: StagePoint,
  lowestY: number,
): Camera | null {
  const view = lens(camera, size);
  const meters = surfaceAt(model, point);
  const at = view.toScreen(point, meters);
  if (!at || at.y <= lowestY) return null;
  const there = view.toStage({ x: at.x, y: lowestY }, meters);
  const { x, y } = camera.center;
  return { ...camera, center: { x: x + point.x - there.x, y: y + point.y - there.y } };
}

/** A renderer reports its camera with rounding errors, and a phone's gives a bearing of -9 as 351. */
export function isSameView(a: Camera, b: Camera): boolean {
  const turn = ((a.bearing - b.bearing + 900) % 360) - 180;
  const slide = Math.hypot(a.center.x - b.center.x, a.center.y - b.center.y);
  return Math.hypot(slide, turn, a.zoom - b.zoom, a.pitch - b.pitch) < 0.05;
}
