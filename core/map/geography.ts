/** Each state's bundled outline, lakes and rivers, loaded when it is needed. */
import { clamp } from '../clamp';
import { milesBetween, type LatLon } from '../geo';
import { STATE_CODES, type StateCode } from '../places/states';
import BOUNDS from './data/bounds.json';
import { STATE_FILES } from './data/stateFiles';
import { unpackPath } from './packedPath';
import { distanceToEdge, encloses, type Path } from './plane';
import { stageFor, toLatLon, toStage, type Stage, type StagePoint } from './stage';

/** The outlines are simplified, which leaves some shore towns this far out to sea. */
const ALLOWANCE_MILES = 2;

export interface Geography {
  code: StateCode;
  stage: Stage;
  outline: Path[];
  /** Each lake's shore, then its islands. */
  lakes: Path[][];
  rivers: Path[];
}

export const stageOf = (code: StateCode) => stageFor(BOUNDS[code]);

export async function loadGeography(code: StateCode): Promise<Geography> {
  const { outline, lakes, rivers } = (await STATE_FILES[code]()).default;
  return {
    code,
    stage: stageOf(code),
    outline: outline.map(unpackPath),
    lakes: lakes.map((rings) => rings.map(unpackPath)),
    rivers: rivers.map(unpackPath),
  };
}

/** The allowance in stage units, which shrink toward the poles. */
export function allowanceAt(stage: Stage, { x, y }: StagePoint): number {
  const unit = milesBetween(toLatLon(stage, { x, y }), toLatLon(stage, { x: x + 1, y }));
  return ALLOWANCE_MILES / unit;
}

/** The state or territory that a point lies in, or else the nearest within the allowance. */
export async function stateAt(place: LatLon): Promise<StateCode | null> {
  let nearest: StateCode | null = null;
  let leastShare = 1;
  for (const code of STATE_CODES) {
    const stage = stageOf(code);
    const point = toStage(stage, place);
    const allowance = allowanceAt(stage, { x: 0, y: clamp(point.y, 0, stage.height) });
    const overshoot = Math.max(-point.x, -point.y, point.x - stage.width, point.y - stage.height);
    if (overshoot > allowance) continue;

    const { outline } = await loadGeography(code);
    if (encloses(outline, point)) return code;
    const share = distanceToEdge(outline, point) / allowance;
    if (share <= leastShare) [nearest, leastShare] = [code, share];
  }
  return nearest;
}
