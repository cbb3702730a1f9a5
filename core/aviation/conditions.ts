/** The groups that a METAR and a TAF share: wind, visibility, weather, clouds and pressure. */
import { formatValue, HPA_PER_INHG } from '../quantities';
import { bearing, BOUNDS, height, MILES, phrase, sight, speed } from './phrases';
import { anyOf, fixed, rule } from './rules';
import type { Reader } from './types';
import { WEATHER, weatherWords } from './weatherWords';

/** Captures the direction, the speed and the gust. */
export const WIND = String.raw`(\d{3}|VRB)(\d\d|1\d\d)(?:G(\d{2,3}))?KT`;

export function windWords(reader: Reader, from: string, knots: string, gust: string) {
  const gusts = gust && `, gusting to ${speed(reader, gust)}`;
  if (Number(knots) === 0) return `calm wind${gusts}`;
  const direction = from === 'VRB' ? 'variable wind' : phrase('wind from the', bearing(from));
  return phrase(direction, 'at', speed(reader, knots) + gusts);
}

export const COVERS: Record<string, string> = {
  FEW: 'a few clouds',
  SCT: 'scattered clouds',
  BKN: 'broken clouds',
  OVC: 'overcast',
};

const CLOUD_KINDS: Record<string, string> = {
  CB: ' (thunderclouds)',
  TCU: ' (towering cumulus)',
};

const altimeter = ({ units }: Reader, inches: number) =>
  `pressure (altimeter) ${formatValue('pressure', inches, units)}`;

/** Only the time after it tells a station's code from weather such as "TSRA". */
export const STATION_RULE = rule(
  /[A-Z][A-Z\d]{3}(?= \d{6}Z| \d{4}\/\d{4}| NIL)/,
  () => 'the airport’s code',
);

export const CONDITION_RULES = [
  // A hurricane without a gust is a doubled digit.
  rule(WIND, (context, from, knots, gust) =>
    knots.length === 3 && !gust ? null : windWords(context, from, knots, gust),
  ),
  rule(/(?:WND )?(\d{3})V(\d{3})/, (_, from, to) =>
    phrase('wind varying between', bearing(from), 'and', bearing(to)),
  ),
  // These are the most that a sensor reports in miles, and that the code can hold in meters.
  rule(
    /(10)SM|(9999)/,
    (context, miles, meters) => `visibility ${sight(context, miles || meters)} or more`,
  ),
  rule(
    String.raw`([MP]?)(${MILES})SM|(\d\d[05]0)`,
    (context, bound, miles, meters) =>
      `visibility ${BOUNDS[bound]}${sight(context, miles || meters)}`,
  ),
  rule(
    String.raw`(${anyOf(COVERS)})(\d{3}|///)(CB|TCU|///)?`,
    (context, cover, base, kind) =>
      `${COVERS[cover]} at ${base === '///' ? 'an unknown height' : height(context, base)}${CLOUD_KINDS[kind] ?? ''}`,
  ),
  rule(
    /VV(\d{3})/,
    (context, up) => `sky hidden, with ${height(context, up)} of visibility upward`,
  ),
  rule(`(${WEATHER})`, (_, code) => weatherWords(code)),
  rule(/A([23]\d{3})/, (context, hundredths) => altimeter(context, Number(hundredths) / 100)),
  rule(/Q([01]\d{3})/, (context, hPa) => altimeter(context, Number(hPa) / HPA_PER_INHG)),
  rule(
    /QNH([23]\d{3})INS/,
    (context, hundredths) => `lowest ${altimeter(context, Number(hundredths) / 100)}`,
  ),
  rule(/CLR/, (context) => `no clouds below ${height(context, 120)}`),
  fixed({
    SKC: 'clear sky',
    NSC: 'no significant clouds',
    NCD: 'no clouds detected',
    NSW: 'no significant weather',
    CAVOK: 'good visibility, with no low clouds or significant weather',
    'VV///': 'sky hidden',
  }),
];
