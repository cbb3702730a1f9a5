import { pointKey, type LatLon } from '../geo';
import type { StateCode } from './states';

export interface Place extends LatLon {
  id: string;
  /** What the screens show, at first "Springfield, IL". The user can edit it, so it is never sent. */
  name: string;
  /** The town's own name, such as "Springfield", which a rename leaves alone. */
  town: string;
  stateCode: StateCode;
  /** IANA zone from the points lookup. Every time for this place is shown in it. */
  timeZone: string;
  isDevice: boolean;
  sortOrder: number;
  createdAt: number;
}

/** All that a source needs to know of a place. */
export type PlacePoint = Pick<Place, 'id' | 'lat' | 'lon'>;

/** For cache keys. The id alone would not do, since the device's place moves. */
export const placeKey = (place: PlacePoint) => `${place.id}@${pointKey(place)}`;

export const placeName = (town: string, stateCode: StateCode | null) =>
  stateCode ? `${town}, ${stateCode}` : town;
