import zoneAt from '@photostructure/tz-lookup';
import type { LatLon } from '../../core/geo';

/** The real time zone of a point. */
export const zoneOf = ({ lat, lon }: LatLon) => zoneAt(lat, lon);
