/** Loads and draws temperature, cloud or wind. The three share one forecast. */
import { useMemo } from 'react';
import type { StateModel } from '../../core/map/stateModel';
import { drawnLayerResource, type DrawnLayer } from '../../core/map/weather/forecastLayers';
import type { LayerStatus } from '../../core/map/weather/legends';
import type { LayerStyle } from '../../core/map/weather/paint';
import {
  hasForecastGrid,
  hasLayer,
  shownHour,
  stateForecastResource,
  type ForecastLayer,
} from '../../core/map/weather/stateForecast';
import type { Moment } from '../../core/map/weather/timeline';
import type { StateCode } from '../../core/places/states';
import { useResource } from '../resource';
import { useLastKnown } from './lastKnown';
import { useOptionalQuery } from './optionalQuery';

interface LayerContext {
  code: StateCode;
  model: StateModel | null;
  steps: readonly Moment[];
  active: boolean;
}

export function useForecastLayer(
  layer: ForecastLayer,
  isOn: boolean,
  { code, model, steps, active }: LayerContext,
) {
  const source = useResource(stateForecastResource(code), {
    enabled: isOn && active && hasForecastGrid(code),
  });
  const entry = isOn ? source.entry : null;
  const drawing = useOptionalQuery(
    model && entry && drawnLayerResource(model, layer, entry),
    active,
  );
  const drawn = useLastKnown(drawing?.data?.body ?? null, isOn && code);
  const isLeftOut = drawn !== null && !hasLayer(drawn.forecast, layer);

  return {
    layer,
    drawn,
    fetchedAt: source.entry?.fetchedAt ?? null,

    statusAt(index: number): LayerStatus {
      if (!hasForecastGrid(code)) return 'uncovered';
      if (drawn && shownHour(drawn.forecast, layer, steps[index]!.time) !== null) return 'ready';
      if (source.isFetching || drawing?.isPending) return 'loading';
      if (source.hasFailed || drawing?.isError || isLeftOut) return 'failed';
      return drawn ? 'gap' : 'loading';
    },

    retry() {
      if (source.hasFailed || drawing?.isError || isLeftOut) void source.refresh();
    },
  };
}

/** They stay the same objects through an hour, so the map is told nothing on the steps between. */
export function useForecastParts(
  { layer, drawn }: { layer: ForecastLayer; drawn: DrawnLayer | null },
  time: number,
  style: LayerStyle,
) {
  const hour = drawn && shownHour(drawn.forecast, layer, time);
  return useMemo(() => drawn?.partsAt(hour, style) ?? [], [drawn, hour, style]);
}
