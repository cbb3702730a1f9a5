import { parseTAF } from 'metar-taf-parser';
import { expect, test } from 'vitest';
import { decodeTaf } from '../../../core/aviation/taf';
import {
  decodeSample,
  explained,
  figuresIn,
  linesOf,
  sampleTafs,
  toMph,
} from '../../support/sampleReports';
import { hasSamples } from '../../support/samples';

const OPENING = 'TAF KSPI 071120Z 0712/0812';

const decode = (raw, time = '2026-05-07T11:20Z') =>
  decodeTaf({ raw, time: Date.parse(time) }, { units: 'us', zone: 'America/Chicago' });

const outline = (parts) => parts.map(({ title, lines }) => [title, lines.map(({ code }) => code)]);

test('each period is titled with its hours, and a passing one does not end the period around it', () => {
  const raw = `${OPENING} SKC TEMPO 0713/0715 BR FM071830 VCSH PROB30 0722/0724 TSRA BECMG 0806/0807 NSW PROB40 TEMPO 0809/0811 FG AMD NOT SKED`;
  expect(outline(decode(raw))).toEqual([
    [null, ['TAF', 'KSPI', '071120Z', '0712/0812']],
    ['Thu 7 am to 1:30 pm', ['SKC']],
    ['At times, Thu 8 am to 10 am', ['TEMPO', '0713/0715', 'BR']],
    ['Thu 1:30 pm to Fri 1 am', ['FM071830', 'VCSH']],
    ['30% chance, Thu 5 pm to 7 pm', ['PROB30', '0722/0724', 'TSRA']],
    ['Changing gradually, Fri 1 am to 2 am', ['BECMG', '0806/0807', 'NSW']],
    ['40% chance at times, Fri 4 am to 6 am', ['PROB40', 'TEMPO', '0809/0811', 'FG']],
    ['Remarks', ['AMD NOT SKED']],
  ]);
});

test.each([
  ['P6SM', 'Visibility more than 6 mi'],
  ['9999', 'Visibility 6.2 mi or more'],
  ['WS015/27045KT', 'Wind shear: at 1,500 ft, wind from the west (270°) at 52 mph'],
  ['QNH2990INS', 'Lowest pressure (altimeter) 29.90 inHg'],
  ['650403', 'Moderate icing in clouds from 4,000 ft to 7,000 ft'],
  ['520002', 'Occasional moderate turbulence in clear air from the ground to 2,000 ft'],
  ['500000', 'No turbulence'],
  ['TNM05/0811Z', 'Low of 23°F, Fri 6 am'],
  ['AMD NOT SKED AFT 080200', 'No updates are planned after Thu 9 pm'],
])('%s means %s', (code, meaning) => {
  expect(linesOf(decode(`${OPENING} SKC ${code}`)).at(-1)).toEqual({ code, meaning });
});

test('3112/0118 rolls over the month and the year', () => {
  const [opening, first, second] = decode(
    'KSPI 311120Z 3112/0118 SKC FM010900 OVC010',
    '2026-12-31T11:20Z',
  );
  expect(opening.lines.at(-1).meaning).toBe('Covers Thu, Dec 31, 6 am to Fri, Jan 1, 12 pm');
  expect([first.title, second.title]).toEqual(['Thu 6 am to Fri 3 am', 'Fri 3 am to 12 pm']);
});

test('hours follow the clock change', () => {
  const [, period] = decode('KSPI 071720Z 0718/0818 SKC', '2026-03-07T17:20Z');
  expect(period.title).toBe('Sat 12 pm to Sun 1 pm');
});

test('a military forecast needs no issue time', () => {
  expect(outline(decode('TAF KNGU 0712/0812 9999'))).toEqual([
    [null, ['TAF', 'KNGU', '0712/0812']],
    ['Thu 7 am to Fri 7 am', ['9999']],
  ]);
});

test('"RMK FCST BASED ON" is no funnel cloud', () => {
  const remarks = decode(`${OPENING} SKC RMK FCST BASED ON AUTO OBS. NXT FCST BY 071800Z`).at(-1);
  expect(remarks.lines.map(({ meaning }) => meaning)).toEqual([
    'Remarks follow',
    'Based on automated reports',
    'Next forecast by Thu 1 pm',
  ]);
});

test.each(['FM079900', 'FM0718', 'FN071800'])(
  'the weather after a mistyped %s is not given to the period before',
  (change) => {
    expect(outline(decode(`${OPENING} SKC ${change} TSRA`)).slice(1)).toEqual([
      ['From Thu 7 am', ['SKC']],
      ['Time unclear', [change, 'TSRA']],
    ]);
  },
);

test.skipIf(!hasSamples)('at least 99.5% of the groups in real forecasts are explained', () => {
  const lines = sampleTafs().flatMap((raw) => linesOf(decodeSample(decodeTaf, raw)));
  expect(explained(lines).percent).toBeGreaterThanOrEqual(99.5);
});

test.skipIf(!hasSamples)('an independent parser finds the same periods, winds and clouds', () => {
  const theirs = (raw) => {
    // That parser takes the time in a closing note for a wind.
    const taf = parseTAF(raw.replace(/ AMD (NOT|LTD) .*/, ''));
    return [taf, ...taf.trends].map(({ wind, clouds }) => [
      [wind && (wind.degrees ?? 'VRB'), ...[wind?.speed, wind?.gust].map(toMph)]
        .filter((figure) => figure || figure === 0)
        .join(),
      clouds.filter(({ height }) => height >= 0).map(({ quantity, height }) => quantity + height),
    ]);
  };
  const ours = (raw) =>
    decodeSample(decodeTaf, raw)
      .filter(({ title }) => title !== null && title !== 'Remarks')
      .map(({ lines }) => figuresIn(lines))
      .map(({ wind, clouds }) => [wind, clouds.match(/(FEW|SCT|BKN|OVC)\d+/g) ?? []]);
  const civil = sampleTafs().filter((raw) => !raw.includes('QNH'));
  expect(civil.length).toBeGreaterThan(1900);
  for (const raw of civil) expect(ours(raw), raw).toEqual(theirs(raw));
});
