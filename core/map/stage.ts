/**
 * The stage that a state's model stands on. There is no base map, so every state is drawn at one
 * size beside 0°, 0°. Heights, zoom limits and line widths then suit all of them, and Alaska never
 * meets the map's edge at 180°.
 */
import type { Position } from 'geojson';
import { toDegrees, toRadians, type Bounds, type LatLon } from '../geo';

/** The length of any state's long side, in stage units. */
export const STAGE_SPAN = 256;

/** A stage unit in the map's degrees, and in the meters of `fill-extrusion-height`. */
export const UNIT_DEGREES = 0.001;
export const UNIT_METERS = 111.2;

/** Stage units east and south of the northwest corner of the state's bounds. */
export interface StagePoint {
  x: number;
  y: number;
}

/** A state's bounds in Web Mercator, scaled to the stage. */
export interface Stage {
  /** `west` is below -180 for Alaska, so that it is always less than `east`. */
  bounds: Bounds;
  width: number;
  height: number;
  /** Degrees of real longitude in a stage unit. */
  lonPerUnit: number;
}

/** Web Mercator's northing, on the scale of degrees of longitude. */
export const northing = (lat: number) => toDegrees(Math.asinh(Math.tan(toRadians(lat))));

/** The same meridian, within 180° of `near`. Services want it near 0. */
export const wrapLon = (lon: number, near = 0) => lon - 360 * Math.round((lon - near) / 360);

export function stageFor(bounds: Bounds): Stage {
  const across = bounds.east - bounds.west;
  const down = northing(bounds.north) - northing(bounds.south);
  const lonPerUnit = Math.max(across, down) / STAGE_SPAN;
  return { bounds, width: across / lonPerUnit, height: down / lonPerUnit, lonPerUnit };
}

export function toStage({ bounds, lonPerUnit }: Stage, { lat, lon }: LatLon): StagePoint {
  return {
    x: (wrapLon(lon, bounds.west) - bounds.west) / lonPerUnit,
    y: (northing(bounds.north) - northing(lat)) / lonPerUnit,
  };
}

/** Runs on past -180, like the bounds. */
export const lonAt = ({ bounds, lonPerUnit }: Stage, x: number) => bounds.west + x * lonPerUnit;

export const latAt = ({ bounds, lonPerUnit }: Stage, y: number) =>
  toDegrees(Math.atan(Math.sinh(toRadians(northing(bounds.north) - y * lonPerUnit))));

export function toLatLon(stage: Stage, { x, y }: StagePoint): LatLon {
  return { lat: latAt(stage, y), lon: wrapLon(lonAt(stage, x)) };
}

/** Positions are rounded to a hundredth of a unit, so that the GeoJSON stays short. */
export const POSITION_STEPS = 100 / UNIT_DEGREES;

/** Where the map draws a stage point. */
export const toPosition = ({ x, y }: StagePoint): [number, number] => [
  Math.round(x * 100) / POSITION_STEPS,
  Math.round(-y * 100) / POSITION_STEPS,
];

export const fromPosition = (position: Position): StagePoint => ({
  x: position[0]! / UNIT_DEGREES,
  y: -position[1]! / UNIT_DEGREES,
});
