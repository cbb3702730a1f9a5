/** A METAR's remarks that are coded figures: exact temperatures, pressure and amounts. */
import { formatValue, HPA_PER_INHG } from '../quantities';
import { HOUR_MS } from '../time';
import { degrees } from './phrases';
import { rule, type Context } from './rules';
import type { Reader } from './types';

/** A sign digit, then tenths of a degree Celsius. */
const TENTHS = String.raw`([01]\d{3})`;

const exactDegrees = (reader: Reader, code: string) =>
  degrees(reader, Number(code.slice(1)) / (code.startsWith('1') ? -10 : 10), 1);

const pastHours = (hours: number) => `in the past ${hours === 1 ? 'hour' : `${hours} hours`}`;

/** All zeros is a trace: with nothing at all, the group is left out. */
function amount({ units }: Reader, what: string, hundredths: string, hours: number): string {
  if (hundredths.startsWith('/')) return `${what} ${pastHours(hours)} could not be measured`;
  const inches = Number(hundredths) / 100;
  return `${inches ? formatValue('qpf', inches, units) : 'a trace'} of ${what} ${pastHours(hours)}`;
}

/** The group covers 3 hours in the reports for 03, 09, 15 and 21 UTC, and 6 in the others. */
const hoursOfTotal = (time: number) => (Math.round(time / (3 * HOUR_MS)) % 2 ? 3 : 6);

/** The code leaves out the hundreds, and "520" can be 952 or 1052 hPa: the altimeter settles it. */
function seaLevelPressure({ raw, units }: Context, tenths: string): string {
  const [, altimeter] = / A([23]\d{3}) /.exec(raw) ?? [];
  const roughly = altimeter ? (Number(altimeter) / 100) * HPA_PER_INHG : 1000;
  const lastDigits = Number(tenths) / 10;
  const hPa = lastDigits + Math.round((roughly - lastDigits) / 100) * 100;
  const decimals = units === 'us' ? 2 : 1;
  return `sea-level pressure ${formatValue('pressure', hPa / HPA_PER_INHG, units, { decimals })}`;
}

/** By the group's second digit. Below 4 the pressure has risen overall, and above it has fallen. */
const PRESSURE_COURSES = [
  ', rising and then falling',
  ', rising and then leveling off',
  '',
  ', rising mostly toward the end',
  '',
  ', falling and then rising',
  ', falling and then leveling off',
  '',
  ', falling mostly toward the end',
];

function pressureChange({ units }: Reader, course: string, tenths: string): string {
  const inches = Number(tenths) / 10 / HPA_PER_INHG;
  const size = formatValue('pressure', inches, units, { decimals: units === 'us' ? 3 : 1 });
  const isSame = inches === 0 || course === '4';
  const change = isSame ? 'unchanged' : `${Number(course) < 4 ? 'up' : 'down'} ${size}`;
  return `pressure ${change} ${pastHours(3)}${PRESSURE_COURSES[Number(course)]}`;
}

const snow = ({ units }: Reader, inches: string) =>
  formatValue('snow', Number(inches), units, { decimals: 0 });

export const MEASURED_REMARKS = [
  rule(/SLP(\d{3})/, seaLevelPressure),
  rule(
    `T${TENTHS}(?:${TENTHS}|////)?`,
    (context, temp, dewpoint) =>
      `exact temperature ${exactDegrees(context, temp)}${dewpoint && `, dew point ${exactDegrees(context, dewpoint)}`}`,
  ),
  rule(`1${TENTHS}`, (context, high) => `high of ${exactDegrees(context, high)} ${pastHours(6)}`),
  rule(`2${TENTHS}`, (context, low) => `low of ${exactDegrees(context, low)} ${pastHours(6)}`),
  rule(
    `4${TENTHS}${TENTHS}`,
    (context, high, low) =>
      `high of ${exactDegrees(context, high)} and low of ${exactDegrees(context, low)} ${pastHours(24)}`,
  ),
  rule(/5([0-8])(\d{3})/, pressureChange),
  rule('5////', () => `pressure change ${pastHours(3)} could not be measured`),
  rule(/P(\d{4}|\/{4})/, (context, total) => amount(context, 'precipitation', total, 1)),
  rule(/6(\d{4}|\/{4})/, (context, total) =>
    amount(context, 'precipitation', total, hoursOfTotal(context.time)),
  ),
  rule(/7(\d{4}|\/{4})/, (context, total) => amount(context, 'precipitation', total, 24)),
  rule(/I([136])(\d{3}|\/{3})/, (context, hours, total) =>
    amount(context, 'ice buildup', total, Number(hours)),
  ),
  rule(/4\/(\d{3})/, (context, depth) => `${snow(context, depth)} of snow on the ground`),
  rule(
    /SNINCR (\d{1,2})\/(\d{1,3})/,
    (context, added, depth) =>
      `${snow(context, added)} of new snow ${pastHours(1)}, making ${snow(context, depth)} on the ground`,
  ),
  rule(
    /931(\d{3})/,
    ({ units }, tenths) =>
      `${formatValue('snow', Number(tenths) / 10, units)} of snow ${pastHours(6)}`,
  ),
  rule(
    /933(\d{3})/,
    ({ units }, tenths) =>
      `the snow on the ground holds ${formatValue('qpf', Number(tenths) / 10, units)} of water`,
  ),
  rule(/98(\d{3})/, (_, minutes) => `${Number(minutes)} min of sunshine the day before`),
];
