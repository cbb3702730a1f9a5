/** The weather at a pressed spot. It fetches what it needs, whichever layers are on. */
import { toLatLon, type StagePoint } from '../../core/map/stage';
import type { StateModel } from '../../core/map/stateModel';
import { spotWeather } from '../../core/map/weather/spot';
import { hasForecastGrid, stateForecastResource } from '../../core/map/weather/stateForecast';
import type { Moment } from '../../core/map/weather/timeline';
import type { Units } from '../../core/quantities';
import { rainRateAt } from '../../core/radar/echo';
import { rainEchoesResource } from '../../core/radar/frames';
import { useResource } from '../resource';
import { useOptionalQuery } from './optionalQuery';
import { useRainSources } from './rainSources';

export function useSpotWeather(model: StateModel, spot: StagePoint, moment: Moment, units: Units) {
  const forecast = useResource(stateForecastResource(model.code), {
    enabled: hasForecastGrid(model.code),
  });
  const isModeled = moment.kind === 'forecast';
  const { area, frameAt, whyNoFrame } = useRainSources(model.code, {
    radar: !isModeled,
    model: isModeled,
  });
  const frame = frameAt(moment);
  const echoes = useOptionalQuery(area && frame && rainEchoesResource(area, frame));

  const point = toLatLon(model.stage, spot);
  const sources = {
    forecast: forecast.entry?.body ?? null,
    rainRate: area && echoes?.data ? rainRateAt(area, echoes.data.body, point) : null,
  };
  const isRainLoading = echoes ? echoes.isPending : whyNoFrame(moment) === 'loading';
  return {
    ...spotWeather(model, spot, moment, sources, units),
    isLoading: isRainLoading || (forecast.isFetching && !forecast.entry),
  };
}
