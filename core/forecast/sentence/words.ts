/** Puts the sentence's facts into words, as fully as its length allows. */
import { formatValue, type Units } from '../../quantities';
import { capitalize } from '../../wording';
import type { Band, BandFacts } from './bandFacts';
import type { SentenceFacts } from './facts';
import { hourWords, periodWords, type Clock } from './timeWords';
import type { WetAddition, WetFacts, WetTiming } from './wetFacts';

export const MAX_SENTENCE_LENGTH = 72;

/** The clauses of one way to say it. */
type Draft = string[];

function timingWords(timing: WetTiming, clock: Clock): string {
  if ('time' in timing) return hourWords(timing.kind, timing.time, clock);
  const period = periodWords(timing.period, clock);
  return timing.kind === 'through' ? `through ${period}` : period;
}

function wetAdditionWords(addition: WetAddition, clock: Clock): string {
  if (addition.kind === 'thunder') return 'with thunderstorms';
  const what = addition.kind === 'worse' ? addition.precip : 'again';
  return `${what} ${hourWords('after', addition.time, clock)}`;
}

function bandClause({ band, period, qualifier }: BandFacts, clock: Clock, byDay = ''): string {
  const when = period.isDaytime ? byDay : periodWords(period, clock);
  const join = (...words: (string | null)[]) => words.filter(Boolean).join(' ');
  switch (qualifier.kind) {
    case 'falling':
      return join(band && join(band, when, 'with'), qualifier.of, 'right now');
    case 'chance':
      return join(band && `${band} with`, 'a chance of', qualifier.of, when);
    default:
      return join(band && `${band} and`, qualifier.kind, when);
  }
}

function nowThenLater(bandNow: Band, later: BandFacts, clock: Clock): Draft {
  const { band, period, qualifier } = later;
  if (qualifier.kind !== 'falling') return [`${bandNow} now`, bandClause(later, clock, 'later')];
  const when = period.isDaytime ? 'later' : periodWords(period, clock);
  return [`${bandNow} with ${qualifier.of} right now`, `${band} ${when}`];
}

function wetDrafts(wet: WetFacts, facts: SentenceFacts): Draft[] {
  const likely = `${wet.isMore ? 'more ' : ''}${wet.precip} likely ${timingWords(wet.timing, facts)}`;
  const plain = wet.isLater ? [bandClause(facts.band, facts), likely] : [likely];
  const addition = wet.addition && wetAdditionWords(wet.addition, facts);
  if (!addition) return [plain, [likely]];
  const saidOnce = likely.endsWith(' tomorrow') ? addition.replace(' tomorrow', '') : addition;
  return [[...plain, 'time' in wet.timing ? saidOnce : addition], plain, [likely]];
}

function bandDrafts(facts: SentenceFacts, units: Units): Draft[] {
  const { addition, qualifier } = facts.band;
  const clause = bandClause(facts.band, facts);
  const adding = (words: string) => [[clause, words], [clause]];
  switch (addition?.kind) {
    case 'chanceNext': {
      const when = periodWords(addition.period, facts);
      const isSameChance = qualifier.kind === 'chance' && qualifier.of === addition.of;
      if (!isSameChance) return adding(`chance of ${addition.of} ${when}`);
      return [[`${bandClause(facts.band, facts, 'today')} and ${when}`], [clause]];
    }
    case 'feelsLike':
      return adding(`feeling like ${formatValue('feelsLike', addition.temp, units)}`);
    case 'bandNext':
      return adding(`${addition.band} ${periodWords(addition.period, facts)}`);
    case 'bandNow':
      return [nowThenLater(addition.band, facts.band, facts), [clause]];
    case undefined:
      return [[clause]];
  }
}

export function sentenceWords(facts: SentenceFacts, units: Units): string {
  const { wet, wind } = facts;
  const windWhen = wind?.onlyIn ? ` ${periodWords(wind.onlyIn, facts)}` : '';
  const windClauses = wind ? [wind.strength + windWhen] : [];
  const sentencesIn = (inUnits: Units) =>
    (wet ? wetDrafts(wet, facts) : bandDrafts(facts, inUnits)).map((draft) =>
      capitalize([...draft, ...windClauses].join(', ')),
    );
  // Measured in US units, so that a shorter metric figure cannot change what is said.
  const fitting = sentencesIn('us').findIndex(({ length }) => length <= MAX_SENTENCE_LENGTH);
  return sentencesIn(units).at(fitting)!;
}
