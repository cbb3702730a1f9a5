/** The sentence's second step: how warm it is, and the one or two things worth adding. */
import { ODDS, precipOf, readCondition, type Precip } from '../condition';
import type { CurrentConditions } from '../current';
import type { PeriodSpan } from '../spans';
import type { ForecastPeriod } from '../types';

const BANDS = ['freezing', 'cold', 'cool', 'mild', 'warm', 'hot'] as const;
const BAND_TOPS_F = [32, 50, 65, 75, 80];
const HUMID_DEWPOINT_F = 65;

export type Band = (typeof BANDS)[number];
type Falling = Precip | 'thunderstorms';

export type Qualifier =
  | { kind: 'falling' | 'chance'; of: Falling }
  | { kind: 'smoky' | 'foggy' | 'humid' | 'mostly dry' | 'dry' };

export type BandAddition =
  | { kind: 'chanceNext'; of: Falling; period: ForecastPeriod }
  | { kind: 'feelsLike'; temp: number }
  | { kind: 'bandNow'; band: Band }
  | { kind: 'bandNext'; band: Band; period: ForecastPeriod };

export interface BandFacts {
  /** Null when the forecast gives no temperature. */
  band: Band | null;
  period: ForecastPeriod;
  qualifier: Qualifier;
  addition: BandAddition | null;
}

function bandOf(temp: number | null): Band | null {
  if (temp === null) return null;
  return BANDS[BAND_TOPS_F.filter((top) => Math.round(temp) > top).length]!;
}

const named = (precip: Precip, hasThunder: boolean): Falling =>
  hasThunder && precip === 'rain' ? 'thunderstorms' : precip;

const mayFall = ({ wettest }: PeriodSpan) =>
  named(precipOf(wettest), readCondition(wettest.shortText).hasThunder);

function qualifierOf(span: PeriodSpan, { reported, dewpoint }: CurrentConditions): Qualifier {
  if (reported?.precip) return { kind: 'falling', of: named(reported.precip, reported.hasThunder) };
  if (span.chance >= ODDS.chance) return { kind: 'chance', of: mayFall(span) };
  const { murk } = readCondition(span.period.shortText);
  if (murk === 'smoke') return { kind: 'smoky' };
  if (murk === 'fog') return { kind: 'foggy' };
  const band = bandOf(span.temp);
  const isMoist = dewpoint !== null && Math.round(dewpoint) >= HUMID_DEWPOINT_F;
  if (isMoist && (band === 'warm' || band === 'hot')) return { kind: 'humid' };
  return { kind: span.chance >= ODDS.slight ? 'mostly dry' : 'dry' };
}

function chanceNext(next: PeriodSpan | undefined): BandAddition | null {
  if (!next || next.chance < ODDS.chance) return null;
  return { kind: 'chanceNext', of: mayFall(next), period: next.period };
}

function harshFeel({ temp, feelsLike }: CurrentConditions): BandAddition | null {
  if (temp === null || feelsLike === null) return null;
  const felt = Math.round(feelsLike);
  const isHarsh = (felt >= 100 || felt <= 0) && Math.abs(felt - Math.round(temp)) >= 5;
  return isHarsh ? { kind: 'feelsLike', temp: feelsLike } : null;
}

function bandNow(own: Band, { temp }: CurrentConditions): BandAddition | null {
  const band = bandOf(temp);
  if (!band || band === own) return null;
  const isFar = Math.abs(BANDS.indexOf(band) - BANDS.indexOf(own)) >= 2;
  return band === 'freezing' || isFar ? { kind: 'bandNow', band } : null;
}

function bandNext(own: Band, next: PeriodSpan | undefined): BandAddition | null {
  const band = next && bandOf(next.temp);
  if (!band || band === own) return null;
  const { period } = next;
  return band === 'freezing' || period.isDaytime ? { kind: 'bandNext', band, period } : null;
}

export function bandFacts(
  [first, next]: [PeriodSpan, ...PeriodSpan[]],
  current: CurrentConditions,
): BandFacts {
  const band = bandOf(first.temp);
  const contrast = band && (bandNow(band, current) ?? bandNext(band, next));
  return {
    band,
    period: first.period,
    qualifier: qualifierOf(first, current),
    addition: chanceNext(next) ?? harshFeel(current) ?? contrast,
  };
}
