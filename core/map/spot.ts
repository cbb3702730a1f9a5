/** Where a pressed spot is, in words. */
import { compassPoint, milesBetween, nearest, toDegrees } from '../geo';
import { formatDistance, type Units } from '../quantities';
import { allowanceAt } from './geography';
import type { StateAtlas } from './modelResources';
import { distanceToEdge } from './plane';
import { toLatLon, toStage, type StagePoint } from './stage';
import { isOnLand } from './stateModel';

/** Stage units. In DC, the usual allowance for a rough outline would be a sixth of the screen. */
const MAX_ALLOWANCE = 6;

/** Nearer than this, a spot goes by the town's name alone. */
const IN_TOWN_MILES = 2;

export function isInMapArea({ geography, model }: StateAtlas, point: StagePoint): boolean {
  const allowance = Math.min(allowanceAt(model.stage, point), MAX_ALLOWANCE);
  return isOnLand(model, point) || distanceToEdge(geography.outline, point) <= allowance;
}

/** "Leadville", or "12 mi SW of Leadville". */
export function nameSpot({ towns, model }: StateAtlas, point: StagePoint, units: Units): string {
  const spot = toLatLon(model.stage, point);
  const town = nearest(towns, spot)!;
  const miles = milesBetween(town, spot);
  if (miles < IN_TOWN_MILES) return town.name;
  const from = toStage(model.stage, town);
  const direction = compassPoint(toDegrees(Math.atan2(point.x - from.x, from.y - point.y)));
  return `${formatDistance(miles, units)} ${direction} of ${town.name}`;
}
