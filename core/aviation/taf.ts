/** A TAF, an airport's forecast, period by period and group by group in plain words. */
import { STATION_RULE } from './conditions';
import { dateAndTime, dayAndTime, phrase, timeSpan } from './phrases';
import { decodeGroups, fixed, rule, splitAt, tidy, type Context } from './rules';
import { CLOSING, CLOSING_RULES, FORECAST_RULES } from './tafGroups';
import type { CodedReport, DecodedPart, Reader } from './types';

const OPENING = /^(?:(?:TAF|AMD|COR) )*\w{4} (?:\d{6}Z )?(?:(\d{4})\/(\d{4})|NIL)(?= |$)/;
const FROM = /^FM(\d{6})\b/;
const SPANNED = /^(?:PROB(\d\d) )?(?:(TEMPO|BECMG) )?(\d{4})\/(\d{4})\b/;
/** A mistyped "FM" counts too, or its weather would be shown under the hours before it. */
const CHANGE = /^(FM\d+|F[A-Z]\d{6}|TEMPO|BECMG|PROB\d\d)$/;
/** These interrupt the period that they fall in, where the others end it. */
const INTERRUPTION = /^(TEMPO|PROB)/;

const OPENING_RULES = [
  fixed({
    TAF: 'airport forecast',
    AMD: 'amends an earlier forecast',
    COR: 'corrects an earlier forecast',
    NIL: 'no forecast was issued',
  }),
  STATION_RULE,
  rule(/(\d{6})Z/, (context, time) => phrase('issued', dateAndTime(context, time))),
  rule(/(\d{4})\/(\d{4})/, (context, from, to) =>
    phrase('covers', dateAndTime(context, from), 'to', dateAndTime(context, to)),
  ),
];

function spanTitle(chance: string, change: string): string | null {
  if (chance) return `${chance}% chance${change && ' at times'},`;
  return { TEMPO: 'At times,', BECMG: 'Changing gradually,' }[change] ?? null;
}

const PERIOD_RULES = [
  rule(FROM, (context, time) => phrase('a new period starts', dayAndTime(context, time))),
  rule(/PROB(\d\d)/, (_, chance) => `a ${chance}% chance of what follows`),
  fixed({ TEMPO: 'in spells of under an hour', BECMG: 'sets in gradually, then holds' }),
  rule(/(\d{4})\/(\d{4})/, timeSpan),
  ...FORECAST_RULES,
];

function splitPeriods(text: string): string[] {
  const periods: string[][] = [];
  for (const group of text.split(' ')) {
    const period = periods.at(-1);
    const sharesChance = group === 'TEMPO' && period?.at(-1)?.startsWith('PROB');
    if (!period || (CHANGE.test(group) && !sharesChance)) periods.push([group]);
    else period.push(group);
  }
  return periods.map((groups) => groups.join(' '));
}

export function decodeTaf(report: CodedReport, reader: Reader): DecodedPart[] {
  const raw = tidy(report.raw);
  const context: Context = { ...reader, raw, time: report.time };
  const [opening = '', validFrom = '', validTo = ''] = OPENING.exec(raw) ?? [];
  const [forecast, remarks] = splitAt(raw.slice(opening.length).trim(), /(^| )RMK( |$)/);
  const periods = splitPeriods(forecast);
  const [lastPeriod, closing] = splitAt(periods.pop()!, CLOSING);
  periods.push(lastPeriod);

  function titleOf(period: string, index: number): string | null {
    const [spanned, chance = '', change = '', from = '', to = ''] = SPANNED.exec(period) ?? [];
    if (spanned) return phrase(spanTitle(chance, change), timeSpan(context, from, to));
    const start = FROM.exec(period)?.[1] ?? (index === 0 ? validFrom : '');
    const next = periods.slice(index + 1).find((later) => !INTERRUPTION.test(later));
    const end = next ? (FROM.exec(next)?.[1] ?? SPANNED.exec(next)?.[3] ?? '') : validTo;
    return timeSpan(context, start, end) ?? phrase('From', dayAndTime(context, start));
  }

  return [
    { title: null, lines: decodeGroups(opening, OPENING_RULES, context) },
    ...periods.map((period, index) => ({
      title: titleOf(period, index) ?? 'Time unclear',
      lines: decodeGroups(period, PERIOD_RULES, context),
    })),
    {
      title: 'Remarks',
      lines: decodeGroups(`${closing} ${remarks}`.trim(), CLOSING_RULES, context),
    },
  ].filter(({ lines }) => lines.length > 0);
}
