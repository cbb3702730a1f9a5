/** A METAR, an airport's report of the weather now, group by group in plain words. */
import { formatValue } from '../quantities';
import { CONDITION_RULES, STATION_RULE } from './conditions';
import { MEASURED_REMARKS } from './measuredRemarks';
import { BOUNDS, dateAndTime, phrase, wholeDegrees } from './phrases';
import { dayTime } from './reportTime';
import { decodeGroups, fixed, rule, splitAt, tidy } from './rules';
import { STATION_REMARKS } from './stationRemarks';
import type { CodedReport, DecodedPart, Reader } from './types';
import { WORDED_REMARKS } from './wordedRemarks';

const runwayRange = ({ units }: Reader, bound: string, feet: string) =>
  BOUNDS[bound] + formatValue('ceiling', Number(feet), units);

const BODY_RULES = [
  fixed({
    METAR: 'routine report',
    SPECI: 'special report, sent when the weather changes',
    AUTO: 'automated, with no human observer',
    COR: 'corrects an earlier report',
    NIL: 'the report is missing',
    NOSIG: 'no significant change expected in the next 2 hours',
    $: 'the station needs maintenance',
  }),
  STATION_RULE,
  rule(/(\d{6})Z/, (context, time) => phrase('observed', dateAndTime(context, time))),
  ...CONDITION_RULES,
  rule(
    /(M?\d\d)\/(?:(M?\d\d)|M|\/\/)?/,
    (context, temp, dewpoint) =>
      `temperature ${wholeDegrees(context, temp)}, dew point ${dewpoint ? wholeDegrees(context, dewpoint) : 'missing'}`,
  ),
  rule(
    /R(\d\d[LCR]?)\/([MP]?)(\d{4})(?:V([MP]?)(\d{4}))?FT/,
    (context, runway, lowBound, low, highBound, high) =>
      phrase(
        `visual range on runway ${runway}:`,
        runwayRange(context, lowBound, low),
        high && `to ${runwayRange(context, highBound, high)}`,
      ),
  ),
  rule(/M|A?\/+(?:KT|SM)?/, () => 'a reading is missing'),
];

const REMARK_RULES = [...STATION_REMARKS, ...MEASURED_REMARKS, ...WORDED_REMARKS];

export function decodeMetar(report: CodedReport, reader: Reader): DecodedPart[] {
  const raw = tidy(report.raw);
  const [body, remarks] = splitAt(raw, /(^| )RMK( |$)/);
  const [, observed = ''] = /\b(\d{6})Z/.exec(body) ?? [];
  const context = { ...reader, raw, time: dayTime(observed, report.time) ?? report.time };
  return [
    { title: null, lines: decodeGroups(body, BODY_RULES, context) },
    { title: 'Remarks', lines: decodeGroups(remarks, REMARK_RULES, context) },
  ].filter(({ lines }) => lines.length > 0);
}
