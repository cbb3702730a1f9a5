/** The place that follows the phone, and what becomes of it when the permission goes. */
import { milesBetween } from '../geo';
import { inTurn } from '../inTurn';
import { oncePer } from '../oncePer';
import type { Services } from '../services';
import { changeSettings, settingsOf } from '../settings';
import { withDeadline } from '../waiting';
import { describePlace, lookupProblem } from './addPlace';
import { deletePlace, DEVICE_PLACE_ID, placesOf, savePlace } from './savedPlaces';

const POSITION_TIMEOUT_MS = 15_000;
/** Well within a forecast cell, so the cached forecast still holds. */
const STILL_THERE_MILES = 0.6;

export type LocateOutcome =
  { kind: 'found' } | { kind: 'denied'; isBlocked: boolean } | { kind: 'failed'; problem: string };

const NOT_FOUND: LocateOutcome = {
  kind: 'failed',
  problem: 'Your phone could not find its location',
};

const readPosition = ({ locator }: Services) =>
  withDeadline(POSITION_TIMEOUT_MS, () => locator.position()).catch(() => null);

export const stopFollowingDevice = (services: Services) => deletePlace(services, DEVICE_PLACE_ID);

/** At the user's request, so it asks each time: "only this time" is not a refusal for good. */
export async function startFollowingDevice(services: Services): Promise<LocateOutcome> {
  const permission = await services.locator.askPermission().catch(() => null);
  if (!permission) return NOT_FOUND;
  if (permission !== 'granted') {
    await stopFollowingDevice(services);
    return { kind: 'denied', isBlocked: permission === 'blocked' };
  }
  const position = await readPosition(services);
  if (!position) return NOT_FOUND;
  try {
    await savePlace(services, (await describePlace(services, DEVICE_PLACE_ID, position)).place);
  } catch (error) {
    return { kind: 'failed', problem: lookupProblem(services, error) };
  }
  await changeSettings(services, { locationMode: 'device', activePlaceId: DEVICE_PLACE_ID });
  return { kind: 'found' };
}

/** Checks take turns, so that a slow lookup of an older position cannot land on a newer one. */
const checksOf = oncePer((_: Services) => inTurn());

/** Moves the place with the phone, and never prompts. After a failure the last town stays. */
export const followDevice = (services: Services) => checksOf(services)(() => checkDevice(services));

async function checkDevice(services: Services): Promise<'revoked' | undefined> {
  const isFollowing = async () => (await settingsOf(services).load()).locationMode === 'device';
  if (!(await isFollowing())) return;
  const permission = await services.locator.permission().catch(() => null);
  if (!permission) return;
  if (permission !== 'granted') {
    await stopFollowingDevice(services);
    return 'revoked';
  }
  const position = await readPosition(services);
  const last = (await placesOf(services).load()).find(({ isDevice }) => isDevice);
  if (!position || (last && milesBetween(last, position) < STILL_THERE_MILES)) return;
  const moved = await describePlace(services, DEVICE_PLACE_ID, position).catch(() => null);
  // The user may have turned location off in the meantime.
  if (moved && (await isFollowing())) await savePlace(services, moved.place);
}
