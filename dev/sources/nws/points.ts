import { milesBetween, nearest } from '../../../core/geo';
import { airportsNear, allTowns } from '../../world/airports';
import { zoneOf } from '../../world/zones';
import { reply, type Answer } from '../reply';
import { API, cellAt } from './wire';

/** Farther than this from every US town, a point is outside coverage. */
const COVERAGE_MILES = 100;

export const answerPoints: Answer = async ({ url }) => {
  const [lat = NaN, lon = NaN] = url.pathname.replace('/points/', '').split(',').map(Number);
  const point = { lat, lon };
  const town = nearest(await allTowns(), point);
  if (!town || milesBetween(town, point) > COVERAGE_MILES) {
    return reply({ type: `${API}/problems/InvalidPoint`, status: 404 }, 404);
  }
  const [airport] = await airportsNear(point, 1);
  const office = airport!.id.slice(1);
  const { gridX, gridY } = cellAt(point);
  const grid = `${API}/gridpoints/${office}/${gridX},${gridY}`;
  return reply({
    properties: {
      cwa: office,
      type: 'land',
      gridId: office,
      gridX,
      gridY,
      forecast: `${grid}/forecast`,
      forecastHourly: `${grid}/forecast/hourly`,
      forecastGridData: grid,
      observationStations: `${grid}/stations`,
      relativeLocation: { properties: { city: town.name, state: town.stateCode } },
      county: `${API}/zones/county/${town.stateCode}C001`,
      timeZone: zoneOf(town),
      radarStation: airport!.id,
    },
  });
};
