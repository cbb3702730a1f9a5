import { describe, expect, test } from 'vitest';
import { decodeMetar } from '../../../core/aviation/metar';
import {
  explained,
  linesOf,
  providerAgreement,
  remarkLines,
  sampleMetars,
} from '../../support/sampleReports';
import { hasSamples } from '../../support/samples';

const OPENING = 'KSPI 071454Z';

const decode = (raw, { units = 'us', time = '2026-05-07T14:54Z' } = {}) =>
  linesOf(decodeMetar({ raw, time: Date.parse(time) }, { units, zone: 'America/Chicago' }));

test('a report is explained group by group, in the place’s time zone', () => {
  const lines = decode(`METAR ${OPENING} 22010G20KT 1 1/2SM -SHRA BKN008 M01/M03 A2992 RMK AO2`);
  expect(lines.map(({ code, meaning }) => [code, meaning])).toEqual([
    ['METAR', 'Routine report'],
    ['KSPI', 'The airport’s code'],
    ['071454Z', 'Observed Thu, May 7, 9:54 am'],
    ['22010G20KT', 'Wind from the southwest (220°) at 12 mph, gusting to 23 mph'],
    ['1 1/2SM', 'Visibility 1.5 mi'],
    ['-SHRA', 'Light rain showers'],
    ['BKN008', 'Broken clouds at 800 ft'],
    ['M01/M03', 'Temperature 30°F, dew point 27°F'],
    ['A2992', 'Pressure (altimeter) 29.92 inHg'],
    ['RMK', 'Remarks follow'],
    ['AO2', 'Automated station that can tell rain from snow'],
  ]);
});

test.each([
  ['00000KT', 'Calm wind'],
  ['VRB04KT', 'Variable wind at 5 mph'],
  ['090105G130KT', 'Wind from the east (90°) at 121 mph, gusting to 150 mph'],
  ['M1/4SM', 'Visibility less than 0.25 mi'],
  ['0SM', 'Visibility 0 mi'],
  ['10SM', 'Visibility 10 mi or more'],
  ['20SM', 'Visibility 20 mi'],
  ['R04R/M0600VP6000FT', 'Visual range on runway 04R: less than 600 ft to more than 6,000 ft'],
  ['+FC', 'Tornado or waterspout'],
  ['+TSRAGR', 'Thunderstorm with heavy rain and hail'],
  ['-FZRAPL', 'Light freezing rain and sleet'],
  ['VV002', 'Sky hidden, with 200 ft of visibility upward'],
  ['BKN///', 'Broken clouds at an unknown height'],
  ['M18/', 'Temperature 0°F, dew point missing'],
  ['///', 'A reading is missing'],
  ['FEW0010', null],
  ['99010KT', null],
  ['270155KT', null],
  ['1/0SM', null],
])('%s means %s', (code, meaning) => {
  expect(decode(`${OPENING} ${code}`).at(-1)).toEqual({ code, meaning });
});

test.each([
  ['A01', 'Automated station that cannot tell rain from snow'],
  ['P0000', 'A trace of precipitation in the past hour'],
  ['60125', '1.25 in of precipitation in the past 3 hours'],
  ['7////', 'Precipitation in the past 24 hours could not be measured'],
  ['T10061022', 'Exact temperature 30.9°F, dew point 28.0°F'],
  ['21100', 'Low of 14.0°F in the past 6 hours'],
  ['57034', 'Pressure down 0.100 inHg in the past 3 hours'],
  ['50000', 'Pressure unchanged in the past 3 hours, rising and then falling'],
  ['933021', 'The snow on the ground holds 2.10 in of water'],
  ['PK WND 27040/1420', 'Peak wind of 46 mph from the west (270°) at 9:20 am'],
  ['WSHFT 58 FROPA', 'Wind shifted at 8:58 am as a front passed'],
  ['RAB1358E20SNB20', 'Rain began at 8:58 am and ended at 9:20 am; snow began at 9:20 am'],
  ['VIS 3/4V1 1/2', 'Visibility varying from 0.75 mi to 1.5 mi'],
  ['CIG 005 RWY22', 'Cloud ceiling 500 ft at runway 22'],
  ['FRQ LTGCG OHD AND NE', 'Frequent lightning (cloud to ground) overhead and to the northeast'],
  ['TS DSNT W MOV E', 'Thunderstorm in the distance to the west moving east'],
  ['FG FEW000', 'The layer at ground level is fog'],
  ['$', 'The station needs maintenance'],
  ['RAB75', null],
  ['FCST BASED ON RADAR', null],
])('the remark %s means %s', (code, meaning) => {
  expect(decode(`${OPENING} RMK ${code}`).at(-1)).toEqual({ code, meaning });
});

test('metric readers get metric figures, and never minus zero', () => {
  const raw = `${OPENING} 36010KT 0800 OVC010 M00/M05 A2992 RMK SLP134 P0010 4/004`;
  expect(
    decode(raw, { units: 'metric' })
      .slice(2)
      .map(({ meaning }) => meaning),
  ).toEqual([
    'Wind from the north (360°) at 19 km/h',
    'Visibility 0.8 km',
    'Overcast at 305 m',
    'Temperature 0°C, dew point -5°C',
    'Pressure (altimeter) 1,013 hPa',
    'Remarks follow',
    'Sea-level pressure 1,013.4 hPa',
    '2.5 mm of precipitation in the past hour',
    '10 cm of snow on the ground',
  ]);
});

test.each([
  ['A3105', '1,052.0'],
  ['A2811', '952.0'],
])('beside %s, SLP520 is %s hPa', (altimeter, hPa) => {
  const lines = decode(`${OPENING} ${altimeter} RMK SLP520`, { units: 'metric' });
  expect(lines.at(-1).meaning).toBe(`Sea-level pressure ${hPa} hPa`);
});

test('the precipitation total covers 6 hours in the report for 12 UTC', () => {
  expect(decode('KSPI 071154Z RMK 60125').at(-1).meaning).toMatch(/past 6 hours$/);
});

test('a report of the 31st read on the 1st belongs to the month and year before', () => {
  const [, observed] = decode('KSPI 312354Z', { time: '2027-01-01T00:10Z' });
  expect(observed.meaning).toBe('Observed Thu, Dec 31, 5:54 pm');
});

test('a prefix, line breaks and a closing "=" change nothing else', () => {
  const plain = decode(`${OPENING} 2 1/2SM BR`);
  expect(decode(`SPECI ${OPENING} 2 1/2SM BR`).slice(1)).toEqual(plain);
  expect(decode(` ${OPENING}  2\n 1/2SM BR=\n`)).toEqual(plain);
});

test('an unknown group leaves its neighbors as they were', () => {
  const lines = decode(`${OPENING} 18005KT X?7 CLR 20/10`);
  expect(lines.filter(({ meaning }) => meaning)).toEqual(decode(`${OPENING} 18005KT CLR 20/10`));
});

test('an error page is not taken for a report', () => {
  const code = '<html><h1>502 Bad Gateway</h1></html>';
  expect(decode(code)).toEqual([{ code, meaning: null }]);
});

describe.skipIf(!hasSamples)('in real reports', () => {
  test('at least 98% of remark groups are explained', () => {
    const { groups, percent } = explained(sampleMetars().flatMap(remarkLines));
    expect(groups).toBeGreaterThan(18_000);
    expect(percent).toBeGreaterThanOrEqual(98);
  });

  test('each reading agrees with the provider’s decoding at least 99.5% of the time', () => {
    const agreement = providerAgreement();
    expect(agreement).toHaveLength(6);
    expect(agreement.filter(({ percent }) => percent < 99.5)).toEqual([]);
  });
});
