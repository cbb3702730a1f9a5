/** Real METARs and TAFs, and how well they decode. The words that a screen shows are what is judged. */
import { decodeMetar } from '../../core/aviation/metar';
import type { DecodedLine, DecodedPart } from '../../core/aviation/types';
import { MPH_PER_KNOT, type Units } from '../../core/quantities';
import { samplesIn, sampleText } from './samples';

/** Mid-month between two months of 31 days, so that any day of the month exists nearby. */
const NEAR = Date.UTC(2025, 0, 15);

export const decodeSample = (decode: typeof decodeMetar, raw: string, units: Units = 'us') =>
  decode({ stationId: '', raw, time: NEAR }, { units, zone: 'UTC' });

export const linesOf = (parts: DecodedPart[]) => parts.flatMap(({ lines }) => lines);

const rowsOf = (path: string) => sampleText(path).trim().split(/\r?\n/);

/** Each gives the cells under a column name, which four cloud layers share. */
function providerRows() {
  const [names, ...rows] = rowsOf('metar/metar-2025-01-27-awc-decoded.csv').map((row) =>
    row.split(','),
  );
  return rows.map((row) => (name: string) => row.filter((cell, i) => cell && names![i] === name));
}

export const sampleMetars = () => [
  ...samplesIn('metar', /\/metar-.*txt$/).flatMap(rowsOf),
  ...providerRows().flatMap((cells) => cells('raw_text')),
];

export const sampleTafs = () => samplesIn('metar', /\/taf-/).flatMap(rowsOf);

/** Without the word RMK itself. */
export const remarkLines = (raw: string) =>
  linesOf(decodeSample(decodeMetar, raw).filter(({ title }) => title === 'Remarks')).slice(1);

/** A group is what stands between two spaces, so each word of free text counts. */
export function explained(lines: DecodedLine[]) {
  const count = (some: DecodedLine[]) => some.flatMap(({ code }) => code.split(' ')).length;
  const groups = count(lines);
  return { groups, percent: (100 * count(lines.filter(({ meaning }) => meaning))) / groups };
}

const COVER_CODES = { 'A few': 'FEW', Scattered: 'SCT', Broken: 'BKN', Overcast: 'OVC' };

/** Reads the figures back out of the sentences, in US units. */
export function figuresIn(lines: DecodedLine[]) {
  const text = lines.map(({ meaning }) => meaning?.replace(/(\d),(\d)/g, '$1$2')).join('\n');
  const [wind = ''] = /^(Calm wind|Variable wind|Wind from)(?!.* after ).*/m.exec(text) ?? [];
  const [, bound, miles, orMore] =
    /^Visibility (\w+ than )?([\d.]+) mi( or more)?$/m.exec(text) ?? [];
  const layers = text.matchAll(/^(A few|Scattered|Broken|Overcast)(?: clouds)? at (\d+) ft/gm);
  return {
    wind: [
      ...(wind.startsWith('Calm') ? ['0', '0'] : []),
      ...(wind.startsWith('Variable') ? ['VRB'] : []),
      ...(wind.match(/\d+/g) ?? []),
    ].join(),
    miles: miles === undefined ? undefined : Number(miles),
    isAtLeast: bound === 'more than ' || orMore !== undefined,
    altimeter: /^Pressure \(altimeter\) ([\d.]+)/m.exec(text)?.[1],
    clouds: [
      ...(/^No clouds below/m.test(text) ? ['CLR'] : []),
      ...(/^Clear sky/m.test(text) ? ['SKC'] : []),
      ...(/^Sky hidden/m.test(text) ? ['OVX0'] : []),
      ...[...layers].map(([, cover, base]) => COVER_CODES[cover as 'Broken'] + base),
    ].join(),
  };
}

export const toMph = (knots: string | number) => Math.round(Number(knots) * MPH_PER_KNOT);

function agreesWithProvider(cells: (name: string) => string[]) {
  const [raw = ''] = cells('raw_text');
  const ours = figuresIn(decodeSample(decodeMetar, raw)[0]!.lines);
  // The provider takes the remark's tenths of a degree where there are any, and they come last.
  const metric = linesOf(decodeSample(decodeMetar, raw, 'metric')).map(({ meaning }) => meaning);
  const agreesOn = (words: string, column: string) => {
    const shown = [...metric.join().matchAll(new RegExp(`${words} (-?[\\d.]+)°C`, 'gi'))].at(-1);
    const [theirs] = cells(column);
    return shown && theirs ? Number(shown[1]) === Number(theirs) : !shown && !theirs;
  };
  const [sight] = cells('visibility_statute_mi');
  const [altimeter] = cells('altim_in_hg');
  const speeds = [...cells('wind_speed_kt'), ...cells('wind_gust_kt')].map(toMph);
  const bases = cells('cloud_base_ft_agl');
  const gap = (ours.miles ?? NaN) - parseFloat(sight ?? '');
  return {
    temperature: agreesOn('temperature', 'temp_c'),
    'dew point': agreesOn('dew point', 'dewpoint_c'),
    wind: ours.wind === [...cells('wind_dir_degrees'), ...speeds].join(),
    // From 3 miles up, we show tenths where the provider has hundredths.
    visibility: sight
      ? sight.endsWith('+')
        ? gap >= 0
        : Math.abs(gap) < 0.051
      : ours.miles === undefined,
    altimeter: ours.altimeter === (altimeter === '0.00' ? undefined : altimeter),
    clouds:
      ours.clouds ===
      cells('sky_cover')
        .map((cover, i) => cover + (bases[i] ?? ''))
        .join(),
  };
}

/** For each reading, the reports in which we and the Aviation Weather Center differ. */
export function providerAgreement() {
  const rows = providerRows();
  const verdicts: Record<string, boolean>[] = rows.map(agreesWithProvider);
  return Object.keys(verdicts[0]!).map((reading) => {
    const differing = rows
      .filter((_, i) => !verdicts[i]![reading])
      .flatMap((cells) => cells('raw_text'));
    return { reading, differing, percent: 100 - (100 * differing.length) / rows.length };
  });
}
