/** The groups that only a TAF has: hazards aloft, and the notes that close it. */
import { DAY_MS } from '../time';
import { CONDITION_RULES, WIND, windWords } from './conditions';
import { clockTime, dayAndTime, height, phrase, timeSpan, wholeDegrees } from './phrases';
import { anyOf, fixed, rule, type Context } from './rules';

/** Military forecasts code these two by one digit each. */
const ICING = [
  'a trace of icing at most',
  ...['light', 'moderate', 'severe'].flatMap((strength) =>
    ['', ' in clouds', ' in precipitation'].map((where) => `${strength} icing${where}`),
  ),
];

const TURBULENCE = [
  'no turbulence',
  'light turbulence',
  ...['moderate', 'severe'].flatMap((strength) =>
    ['clear air', 'clouds'].flatMap((where) =>
      ['occasional', 'frequent'].map((often) => `${often} ${strength} turbulence in ${where}`),
    ),
  ),
];

/** The base is in hundreds of feet and the depth in thousands. A depth of 0 names no top. */
function hazardLayer(context: Context, hazard: string, kind: string, base: string, depth: string) {
  const top = Number(base) + Number(depth) * 10;
  return phrase(
    (hazard === '6' ? ICING : TURBULENCE)[Number(kind)]!,
    top ? `from ${Number(base) ? height(context, base) : 'the ground'}` : '',
    Number(depth) ? `to ${height(context, top)}` : '',
  );
}

const EXTREMES: Record<string, string> = { X: 'high', N: 'low', '': 'temperature' };

const TEMPERATURE = rule(/T([XN]?)(M?\d\d)\/(\d{4})Z/, (context, extreme, temp, time) =>
  phrase(`${EXTREMES[extreme]} of ${wholeDegrees(context, temp)},`, dayAndTime(context, time)),
);

export const FORECAST_RULES = [
  ...CONDITION_RULES,
  rule(String.raw`WS(\d{3})/${WIND}`, (context, top, from, knots, gust) =>
    phrase(`wind shear: at ${height(context, top)},`, windWords(context, from, knots, gust)),
  ),
  rule(String.raw`WND ${WIND} AFT (\d{4}|\d\d)`, (context, from, knots, gust, time) => {
    // An hour with no day is the next such hour, so it is sought half a day ahead.
    const ahead = { ...context, time: context.time + DAY_MS / 2 };
    const after = time.length === 4 ? dayAndTime(context, time) : clockTime(ahead, `${time}00`);
    return phrase(windWords(context, from, knots, gust), 'after', after);
  }),
  rule(/([56])(\d)(\d{3})(\d)/, hazardLayer),
  fixed({ WSCONDS: 'wind shear is possible' }),
  TEMPERATURE,
];

const LIMITS: Record<string, string> = {
  'AMD NOT SKED': 'no updates are planned',
  'AMD LTD TO CLD VIS AND WIND': 'updates cover only clouds, visibility and wind',
  'AUTOMATED SENSOR METWATCH': 'only automated sensors watch the weather',
  'LIMITED METWATCH': 'the weather is watched only in part',
};

/** Where the groups about the whole forecast begin. */
export const CLOSING = / (T[XN]?M?\d\d\/\d{4}Z|AMD|COR|LAST|AUTOMATED|LIMITED)( |$)/;

export const CLOSING_RULES = [
  TEMPERATURE,
  rule(String.raw`(${anyOf(LIMITS)}) (\d{4})(?:/| TIL )(\d{4})`, (context, limit, from, to) =>
    phrase(`${LIMITS[limit]} from`, timeSpan(context, from, to)),
  ),
  rule(String.raw`(${anyOf(LIMITS)}) (TIL|AFT) (\d{6})Z?`, (context, limit, side, time) =>
    phrase(LIMITS[limit]!, side === 'TIL' ? 'until' : 'after', dayAndTime(context, time)),
  ),
  rule(/LAST NO AMDS(?: AFT ?(\d{4})\/?)?/, (context, time) =>
    phrase(
      'last forecast for now, with no updates',
      time && phrase('after', dayAndTime(context, time)),
    ),
  ),
  rule(/NE?XT (\d{4})|NXT FCST BY (\d{6})Z/, (context, hour, minute) =>
    phrase('next forecast by', dayAndTime(context, hour || minute)),
  ),
  rule(/(AMD|COR) (\d{4})Z?/, (context, change, time) =>
    phrase(change === 'AMD' ? 'amended at' : 'corrected at', clockTime(context, time)),
  ),
  rule(/FCST BASED ON AUTO OBS\.?/, () => 'based on automated reports'),
  fixed({ ...LIMITS, RMK: 'remarks follow' }),
];
