/** All that the Map tab shows of the weather: the time bar, the scene's parts and the legends. */
import { min } from 'd3-array';
import { useMemo } from 'react';
import type { LatLon } from '../../core/geo';
import { MAP_LAYERS, type MapLayer } from '../../core/map/layers';
import type { StateModel } from '../../core/map/stateModel';
import { legendOf } from '../../core/map/weather/legends';
import type { LayerStyle } from '../../core/map/weather/paint';
import { rainBandAt, rainPart } from '../../core/map/weather/rain';
import { timeSteps } from '../../core/map/weather/timeline';
import type { StateCode } from '../../core/places/states';
import type { Look, Units } from '../../core/quantities';
import { useNow } from '../clock';
import { useForecastLayer, useForecastParts } from './forecastLayer';
import { useLastKnown } from './lastKnown';
import { usePlayback, useThumb } from './playback';
import { useRainLayer } from './rainLayer';
import { useRainSources } from './rainSources';

export interface MapWeatherOptions {
  pin: LatLon & { stateCode: StateCode };
  /** The pin's state. */
  model: StateModel | null;
  layers: readonly MapLayer[];
  look: Look;
  units: Units;
  pitch: number;
  /** While false, nothing is fetched, built or played. */
  active: boolean;
}

const useStableStyle = ({ look, pitch, isRainOn, isTemperatureOn }: LayerStyle) =>
  useMemo(
    () => ({ look, pitch, isRainOn, isTemperatureOn }),
    [look, pitch, isRainOn, isTemperatureOn],
  );

export type MapWeather = ReturnType<typeof useMapWeather>;

export function useMapWeather({
  pin,
  model,
  layers,
  look,
  units,
  pitch,
  active,
}: MapWeatherOptions) {
  const code = pin.stateCode;
  const isRainOn = layers.includes('radar');
  const isTemperatureOn = layers.includes('temp');
  const sources = useRainSources(code, { radar: isRainOn && active, model: isRainOn && active });
  const history = isRainOn ? sources.history : null;
  const planned = timeSteps(useNow(), history);
  const thumb = useThumb();

  const context = { code, model, steps: planned, active };
  const all = {
    radar: useRainLayer(isRainOn ? model : null, sources, planned, {
      wanted: thumb.wanted,
      active,
    }),
    temp: useForecastLayer('temp', isTemperatureOn, context),
    cloud: useForecastLayer('cloud', layers.includes('cloud'), context),
    wind: useForecastLayer('wind', layers.includes('wind'), context),
  };
  const on = MAP_LAYERS.filter((layer) => layers.includes(layer));

  const steps = planned.map((step, i) => {
    // The short steps are there for the radar, and its rain would blink on one that it lacks.
    const deciding = history && step.kind !== 'forecast' ? (['radar'] as const) : on;
    const hasData = deciding.some((layer) => ['ready', 'loading'].includes(all[layer].statusAt(i)));
    return { ...step, available: hasData || on.length === 0 };
  });
  const isLoading = (i: number) => isRainOn && all.radar.statusAt(i) === 'loading';
  const playback = usePlayback(thumb, steps, (i) => active && !isLoading(i));
  const isWaiting = isLoading(playback.index);

  // While a frame loads, the last one stays, with its own label.
  const arrived = all.radar.rainAt(playback.index);
  const holdWithin = history !== null && (isWaiting || arrived !== null) && code;
  const rain = useLastKnown(arrived, holdWithin);
  const shownIndex = useLastKnown(arrived && playback.index, holdWithin) ?? playback.index;
  const shown = { ...steps[shownIndex]!, ...(rain && { time: rain.time }) };

  const style = useStableStyle({ look, pitch, isRainOn, isTemperatureOn });
  const parts = [
    ...useForecastParts(all.temp, shown.time, style),
    rainPart([...new Set(all.radar.loaded.concat(rain ?? []))], rain, look),
    ...useForecastParts(all.cloud, shown.time, style),
    ...useForecastParts(all.wind, shown.time, style),
  ];
  const legends = on.map((layer) =>
    legendOf(layer, all[layer].statusAt(shownIndex), { style, units, span: all.temp.drawn?.span }),
  );
  const drawn = legends.filter(({ status }) => status === 'ready');

  return {
    ...playback,
    steps,
    shown,
    isWaiting,
    parts,
    legends,
    pinRain: rain && rainBandAt(rain, pin),
    /** Of the oldest data that is drawn. */
    fetchedAt: min(drawn, ({ layer }) => all[layer].fetchedAt) ?? null,
    retry: () => on.forEach((layer) => all[layer].retry()),
  };
}
