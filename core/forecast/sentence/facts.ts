/**
 * What the plain sentence has to say about the first two periods that have not ended. The facts are
 * in °F and mph whatever the user's units, so the units never change the verdict.
 */
import { currentConditions, notOver } from '../current';
import { spanOf, type PeriodSpan } from '../spans';
import type { ForecastPeriod, WeatherAtHand } from '../types';
import { bandFacts, type BandFacts } from './bandFacts';
import { wetFacts, type WetFacts } from './wetFacts';

const WIND_STRENGTHS = [
  { strength: 'very windy', fromMph: 30 },
  { strength: 'windy', fromMph: 20 },
] as const;

interface WindFacts {
  strength: (typeof WIND_STRENGTHS)[number]['strength'];
  /** The second period, when the first is calmer than that. */
  onlyIn: ForecastPeriod | null;
}

export interface SentenceFacts {
  wet: WetFacts | null;
  band: BandFacts;
  wind: WindFacts | null;
  now: number;
  zone: string;
}

function windFacts(spans: PeriodSpan[]): WindFacts | null {
  for (const { strength, fromMph } of WIND_STRENGTHS) {
    const windy = spans.find(({ period: { windSpeed } }) => windSpeed && windSpeed >= fromMph);
    if (windy) return { strength, onlyIn: windy === spans[0] ? null : windy.period };
  }
  return null;
}

/** Null once the whole forecast is in the past. */
export function sentenceFacts(weather: WeatherAtHand): SentenceFacts | null {
  const { now, zone } = weather;
  const [first, ...rest] = notOver(weather.periods, now)
    .slice(0, 2)
    .map((period) => spanOf(period, weather));
  if (!first) return null;
  const spans: [PeriodSpan, ...PeriodSpan[]] = [first, ...rest];
  const current = currentConditions(weather);
  return {
    wet: wetFacts(spans, current.reported?.precip ?? null, now),
    band: bandFacts(spans, current),
    wind: windFacts(spans),
    now,
    zone,
  };
}
