/** The forecast between its points: a mean of those nearby, weighted by a bell curve of distance. */
import { toDegrees } from '../../geo';
import type { SlicedWork } from '../../slices';
import { gridOver, pointOf, type Grid } from '../grid';
import { toStage, type Stage, type StagePoint } from '../stage';
import { elevationAt, type StateModel } from '../stateModel';
import type { Lattice } from './lattice';
import type { Field, HourFields } from './stateForecast';

/** How fast the standard atmosphere cools with height. */
export const FAHRENHEIT_PER_FOOT = 3.6 / 1000;

/** In spacings. The bell is the narrowest that leaves no steps between points. */
const BELL_WIDTH = 0.5;
const REACH = 2;
/** Neighbors fill in for one missing point, but not for a region. */
const LEAST_KNOWN_SHARE = 0.15;

const FIELD_CELLS = 48;
const FIELD_MARGIN = 3;

/** Returns, for a spot, the function that reads any field there. It gives NaN for no value. */
export function blender(stage: Stage, { points, spacing }: Lattice) {
  const staged = points.map((point) => toStage(stage, point));
  const reach = REACH * spacing;
  return (spot: StagePoint) => {
    const near: number[] = [];
    const weights: number[] = [];
    let whole = 0;
    for (let i = 0; i < staged.length; i++) {
      const dy = staged[i]!.y - spot.y;
      if (dy > reach || dy < -reach) continue;
      const dx = staged[i]!.x - spot.x;
      const squared = (dx * dx + dy * dy) / (spacing * spacing);
      if (squared > REACH * REACH) continue;
      const weight = Math.exp(-squared / (2 * BELL_WIDTH * BELL_WIDTH));
      near.push(i);
      weights.push(weight);
      whole += weight;
    }
    return (field: Field): number => {
      let total = 0;
      let known = 0;
      for (let n = 0; n < near.length; n++) {
        const value = field[near[n]!];
        if (value == null) continue;
        total += value * weights[n]!;
        known += weights[n]!;
      }
      return known > whole * LEAST_KNOWN_SHARE ? total / known : NaN;
    };
  };
}

/** Fields on an even grid that reaches a little past the state. */
export function* fieldGrids(
  stage: Stage,
  lattice: Lattice,
  fields: readonly Field[],
): SlicedWork<{ grid: Grid; values: Float32Array[] }> {
  const grid = gridOver(stage, FIELD_CELLS, FIELD_MARGIN);
  const blendAt = blender(stage, lattice);
  const values = fields.map(() => new Float32Array(grid.cols * grid.rows));
  for (let i = 0; i < grid.cols * grid.rows; i++) {
    const read = blendAt(pointOf(grid, i));
    for (let n = 0; n < fields.length; n++) values[n]![i] = read(fields[n]!);
    if (i % grid.cols === 0) yield;
  }
  return { grid, values };
}

/** Temperature is blended as if at sea level, so that a peak between two valleys comes out cold. */
export function atSeaLevel(model: StateModel, { points }: Lattice, temps: Field): Field {
  return temps.map((temp, i) => {
    const feet = elevationAt(model, toStage(model.stage, points[i]!)) ?? 0;
    return temp === null ? null : temp + feet * FAHRENHEIT_PER_FOOT;
  });
}

/** Reads an hour at any spot: °F, percent, mph, and the degrees that the wind blows from. */
export function forecastReader(model: StateModel, lattice: Lattice, hour: HourFields) {
  const blendAt = blender(model.stage, lattice);
  const temps = atSeaLevel(model, lattice, hour.temp);
  const known = (value: number) => (Number.isNaN(value) ? null : value);
  return (spot: StagePoint) => {
    const read = blendAt(spot);
    return {
      temp: known(read(temps) - (elevationAt(model, spot) ?? 0) * FAHRENHEIT_PER_FOOT),
      cloud: known(read(hour.cloud)),
      wind: known(read(hour.wind)),
      windFrom: known(toDegrees(Math.atan2(read(hour.east), read(hour.north))) + 180),
    };
  };
}
