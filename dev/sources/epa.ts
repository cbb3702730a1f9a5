/** Today's hourly UV index, from the sun's height and the sample world's clouds. */
import { range } from 'd3-array';
import { getPosition } from 'suncalc';
import { toRadians } from '../../core/geo';
import { formatInstant, instantAt, localDate } from '../../core/time';
import { allTowns } from '../world/airports';
import { zoneOf } from '../world/zones';
import { reply, type Answer } from './reply';

const OVERHEAD_INDEX = 12.5;

export const answerUv: Answer = async ({ url }, world) => {
  const [by, name = '', , state] = url.pathname.split('/').slice(3).map(decodeURIComponent);
  const town = (await allTowns()).find((other) =>
    by === 'ZIP' ? other.zips.includes(name) : other.name === name && other.stateCode === state,
  );
  if (!town) return reply({ error: 'No such place' });
  const zone = zoneOf(town);
  return reply(
    range(7, 19).map((hour, row) => {
      const time = instantAt(localDate(world.now, zone), zone, hour);
      const { altitude } = getPosition(new Date(time), town.lat, town.lon);
      const clearSky = OVERHEAD_INDEX * Math.max(0, Math.sin(toRadians(altitude))) ** 2.4;
      return {
        ORDER: row + 1,
        ...(by === 'ZIP' && { ZIP: name }),
        CITY: town.name,
        STATE: town.stateCode,
        DATE_TIME: formatInstant(time, zone, 'MMM/DD/YYYY hh A'),
        UV_VALUE: Math.round(clearSky * (1 - 0.7 * (world.weatherAt(town, time).cloud / 100) ** 3)),
      };
    }),
  );
};
