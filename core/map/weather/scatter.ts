/** Where the wind's streaks and the clouds' puffs stand. */
import { sum } from 'd3-array';
import { STAGE_SPAN, type StagePoint } from '../stage';
import { isOnLand, type StateModel } from '../stateModel';

/** Islands get more than their share, or they would have hardly any. */
const FEWEST_POINTS = 60;
const MOST_TRIES = 4000;

/** From ½ to 1. A state that fills little of its stage takes finer marks. */
export const markScale = ({ grid, cover }: StateModel) =>
  0.5 + (0.5 * sum(cover) * grid.step ** 2) / STAGE_SPAN ** 2;

/** Points on the land about `gap` apart, even but in no rows: the R2 sequence. */
export function scatter(model: StateModel, gap: number): StagePoint[] {
  const tries = (STAGE_SPAN / gap) ** 2;
  const points: StagePoint[] = [];
  for (let n = 1; n < tries || (points.length < FEWEST_POINTS && n < MOST_TRIES); n++) {
    const at = {
      x: ((n * 0.7548776662) % 1) * STAGE_SPAN,
      y: ((n * 0.569840291) % 1) * STAGE_SPAN,
    };
    if (isOnLand(model, at)) points.push(at);
  }
  return points;
}
