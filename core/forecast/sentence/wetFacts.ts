/** The sentence's first step: when precipitation is likely, and of what kind. */
import { HOUR_MS } from '../../time';
import { chanceOf, ODDS, PRECIP_TYPES, precipOf, readCondition, type Precip } from '../condition';
import type { PeriodSpan } from '../spans';
import type { ForecastPeriod } from '../types';

export type WetTiming =
  | { kind: 'after' | 'until'; time: number }
  | { kind: 'during' | 'through'; period: ForecastPeriod };

export type WetAddition =
  | { kind: 'worse'; precip: Precip; time: number }
  | { kind: 'thunder' }
  | { kind: 'again'; time: number };

export interface WetFacts {
  precip: Precip;
  timing: WetTiming;
  /** A station reports that it is falling already. */
  isMore: boolean;
  /** It holds off until the second period, which leaves the first to be described. */
  isLater: boolean;
  addition: WetAddition | null;
}

/** One dry hour does not end a spell. */
function spellsOf(wetHours: ForecastPeriod[]) {
  const spells: { start: number; end: number }[] = [];
  for (const { start, end } of wetHours) {
    const last = spells.at(-1);
    if (last && start - last.end <= HOUR_MS) last.end = end;
    else spells.push({ start, end });
  }
  return spells;
}

const hasThunder = ({ shortText }: ForecastPeriod) => readCondition(shortText).hasThunder;

/** "Rain and snow" agrees with a report of either. */
const agrees = (a: Precip, b: Precip) =>
  a.split(' and ').some((kind) => b.split(' and ').includes(kind));

function additionTo(precip: Precip, wetHours: ForecastPeriod[]): WetAddition | null {
  const rank = PRECIP_TYPES.indexOf(precip);
  const worse = wetHours.find((hour) => PRECIP_TYPES.indexOf(precipOf(hour)) > rank);
  if (worse) return { kind: 'worse', precip: precipOf(worse), time: worse.start };
  if (wetHours.some(hasThunder)) return { kind: 'thunder' };
  const again = spellsOf(wetHours)[1];
  return again ? { kind: 'again', time: again.start } : null;
}

function byPeriod(spans: PeriodSpan[]): WetFacts | null {
  const [wet, alsoWet] = spans.filter(({ chance }) => chance >= ODDS.likely);
  if (!wet) return null;
  return {
    precip: precipOf(wet.wettest),
    timing: { kind: alsoWet ? 'through' : 'during', period: (alsoWet ?? wet).period },
    isMore: false,
    isLater: wet !== spans[0],
    addition: hasThunder(wet.wettest) ? { kind: 'thunder' } : null,
  };
}

export function wetFacts(
  spans: [PeriodSpan, ...PeriodSpan[]],
  falling: Precip | null,
  now: number,
): WetFacts | null {
  const wetHours = spans.flatMap(({ hours }) => hours).filter((h) => chanceOf(h) >= ODDS.likely);
  const [firstHour] = wetHours;
  const [spell] = spellsOf(wetHours);
  if (!firstHour || !spell) return byPeriod(spans);

  const [first, last = first] = spans;
  const precip = precipOf(firstHour);
  const isWetNow = spell.start <= now;
  const ending: WetTiming =
    spell.end >= last.period.end
      ? { kind: 'through', period: last.period }
      : { kind: 'until', time: spell.end };
  return {
    precip,
    timing: isWetNow ? ending : { kind: 'after', time: spell.start },
    isMore: isWetNow && falling !== null && agrees(falling, precip),
    isLater: first.chance < ODDS.likely && spell.start > now + HOUR_MS,
    addition: additionTo(precip, wetHours),
  };
}
