/** A state as a cut-out relief model: terraces of equal thickness, stacked on a plinth. */
import { bisectRight } from 'd3-array';
import type { StateCode } from '../places/states';
import type { Shape } from './contours';
import { valueAt, type Grid } from './grid';
import type { Stage, StagePoint } from './stage';

/** A flat model is the outline and water alone, for as long as there is no terrain. */
export type ModelDetail = 'flat' | 'coarse' | 'full';

export interface StateModel {
  code: StateCode;
  detail: ModelDetail;
  /** The same at every detail. */
  stage: Stage;
  grid: Grid;
  /** Feet above sea level at each sample, as measured. */
  elevations: Int16Array;
  /** The same, lightly smoothed. The terraces are contours of these. */
  heights: Float32Array;
  /** The share of each cell that lies in the state, from 0 to 1. */
  cover: Float32Array;
  /** Feet at which each terrace starts, rising. All of the state reaches the first. */
  levels: number[];
  /** Scene meters: the top of the first terrace, and the thickness of each one above it. */
  plinth: number;
  rise: number;
  /** For each level, the land that reaches it and the water that lies on it. */
  terraces: Shape[];
  water: Shape[];
  /** Ever wider patches of the ground beneath, which add up to a soft shadow. */
  shadow: Shape[];
}

type Steps = Pick<StateModel, 'levels' | 'plinth' | 'rise'>;

/** The terrace that land of this true height lies on. */
export const terraceOf = ({ levels }: Pick<Steps, 'levels'>, feet: number) =>
  Math.max(bisectRight(levels, feet) - 1, 0);

/** In scene meters, as are the two below. */
export const terraceTop = ({ plinth, rise }: Steps, terrace: number) => plinth + terrace * rise;

export const summitTop = (model: Steps) => terraceTop(model, model.levels.length - 1);

/** The height of the drawn land at a point, or 0 beside the model. */
export function surfaceAt(model: StateModel, point: StagePoint): number {
  if (!isOnLand(model, point)) return 0;
  return terraceTop(model, terraceOf(model, valueAt(model.grid, model.heights, point)));
}

export const isOnLand = ({ grid, cover }: StateModel, point: StagePoint) =>
  valueAt(grid, cover, point) >= 0.5;

/** Feet above sea level, which a flat model does not know. */
export const elevationAt = ({ detail, grid, elevations }: StateModel, point: StagePoint) =>
  detail === 'flat' ? null : valueAt(grid, elevations, point);
