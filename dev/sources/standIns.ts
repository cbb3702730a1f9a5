import { answerClimate } from './acis/climate';
import { answerAirports, answerMetars, answerTafs } from './awc/answers';
import type { SourceId } from './catalog';
import { answerUv } from './epa';
import { answerGriddedForecast } from './map/ndfd';
import { answerModelRain, answerRadar } from './map/radar';
import { answerTerrain } from './map/terrain';
import { answerDailySummaries } from './mesonet';
import { answerDiscussion } from './nws/discussion';
import { answerForecast, answerHourly } from './nws/forecast';
import { answerGrid } from './nws/grid';
import { answerObservation, answerStations } from './nws/observations';
import { answerPoints } from './nws/points';
import type { Answer } from './reply';

export const STAND_INS: Record<SourceId, Answer> = {
  points: answerPoints,
  forecast: answerForecast,
  hourly: answerHourly,
  grid: answerGrid,
  stations: answerStations,
  observations: answerObservation,
  discussion: answerDiscussion,
  airports: answerAirports,
  metar: answerMetars,
  taf: answerTafs,
  terrain: answerTerrain,
  radar: answerRadar,
  modelRain: answerModelRain,
  mapForecast: answerGriddedForecast,
  observedDays: answerDailySummaries,
  uv: answerUv,
  climate: answerClimate,
};
