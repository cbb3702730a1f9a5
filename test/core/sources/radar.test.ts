import fc from 'fast-check';
import { PNG } from 'pngjs';
import { describe, expect, test } from 'vitest';
import { radarArea } from '../../../core/radar/area';
import { CLEAR, toEcho, UNKNOWN } from '../../../core/radar/echo';
import { runSliced } from '../../../core/slices';
import { fetchModelFrame, fetchModelRun, readHrrrEchoes } from '../../../core/sources/hrrr';
import {
  fetchRadarFrame,
  fetchRadarTimes,
  MRMS_COLORS,
  readMrmsEchoes,
} from '../../../core/sources/mrms';
import { colorScale } from '../../../core/sources/radarPicture';
import { hasSamples, sampleBytes, sampleText } from '../../support/samples';
import { answering } from '../../support/services';

const AREA = radarArea('MI')!;
const RUN = Date.UTC(2026, 8, 27, 17);

const recorded = (name: string) => answering(sampleBytes(`map/radar/recorded/${name}`));

describe.skipIf(!hasSamples)('recorded replies', () => {
  test('the capabilities give two hours of times, oldest first', async () => {
    const times = await fetchRadarTimes(recorded('opengeo-conus-capabilities.xml'), 'conus');
    expect(times).toHaveLength(60);
    expect(times[0]).toBe(Date.UTC(2026, 8, 26, 13, 49, 53));
    expect(times.at(-1)).toBe(Date.UTC(2026, 8, 26, 15, 47, 47));
  });

  test('a frame of light echoes reads as 4.5 to 17 dBZ, with no unknown color', async () => {
    const area = { ...AREA, width: 700, height: 600 };
    const echoes = await fetchRadarFrame(recorded('opengeo-light-echo.png'), area, 0);
    const levels = [...new Set(echoes)].filter((echo) => echo !== CLEAR).map((echo) => echo / 2);
    expect([levels.length, Math.min(...levels), Math.max(...levels)]).toEqual([26, 4.5, 17]);
  });

  test('the run file gives the start of the run', async () => {
    expect(await fetchModelRun(recorded('iem-hrrr-refd_0000.json'))).toBe(RUN);
  });

  test.each([AREA, { ...AREA, width: 256, height: 256 }])(
    'the mesonet’s error picture is a failure when $width by $height was asked for',
    async (area) => {
      const frame = fetchModelFrame(recorded('iem-invalid-request-tile.png'), area, RUN, RUN);
      await expect(frame).rejects.toMatchObject({ kind: 'shape' });
    },
  );

  test.each([
    ['opengeo-bref.csv', 0, readMrmsEchoes],
    ['iem-hrrr-refd.csv', 1, readHrrrEchoes],
  ])('every rain color of %s reads within half a dBZ', async (name, dbzColumn, read) => {
    const rows = sampleText(`map/palettes/${name}`)
      .split('\n')
      .map((line) => line.split(',').slice(dbzColumn).map(Number))
      .filter(([dbz]) => dbz! >= 10 && dbz! <= 59);
    const rgba = new Uint8Array(rows.flatMap((row) => [...row.slice(1, 4), 255]));
    expect(rows).toHaveLength(99);
    const echoes = await runSliced(read(rgba));
    expect(rows.filter(([dbz], i) => Math.abs(echoes[i]! - toEcho(dbz!)) > 1)).toEqual([]);
  });
});

test('a color that is off by one in any channel stays within half a dBZ', async () => {
  const rain = colorScale(MRMS_COLORS).filter(({ dbz }) => dbz >= 10);
  const slips = fc.array(fc.integer({ min: -1, max: 1 }), { minLength: 3, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...rain), slips, async ({ dbz, red, green, blue }, slip) => {
      const color = new Uint8ClampedArray(
        [red, green, blue, 255].map((c, i) => c + (slip[i] ?? 0)),
      );
      const [echo] = await runSliced(readMrmsEchoes(new Uint8Array(color)));
      expect(Math.abs(echo! - toEcho(dbz))).toBeLessThanOrEqual(1);
    }),
  );
});

test('a stray color is unknown, not dry', async () => {
  const rgba = new Uint8Array(4000);
  rgba.set([0, 0, 0, 255]);
  expect([...(await runSliced(readMrmsEchoes(rgba))).slice(0, 2)]).toEqual([UNKNOWN, CLEAR]);
});

test('a 200 that holds anything but the data is a failure', async () => {
  const pages = ['', '<html><body>Busy</body></html>', '<ServiceExceptionReport/>', '{}'];
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.constantFrom(...pages), fc.string()), async (body) => {
      const context = answering(body);
      const results = await Promise.allSettled([
        fetchRadarTimes(context, 'conus'),
        fetchRadarFrame(context, AREA, RUN),
        fetchModelRun(context),
        fetchModelFrame(context, AREA, RUN, RUN),
      ]);
      for (const result of results) expect(result).toMatchObject({ reason: { kind: 'shape' } });
    }),
  );
});

test('frames are asked for by the state’s box, and the model’s by minutes after a named run', async () => {
  const context = answering(PNG.sync.write(new PNG({ width: AREA.width, height: AREA.height })));
  await fetchRadarFrame(context, AREA, RUN + 7000);
  await fetchModelFrame(context, AREA, RUN, Date.UTC(2026, 8, 28, 1));
  const [radar, model] = context.urls.map((url) => Object.fromEntries(new URL(url).searchParams));
  const BBOX = [AREA.west, AREA.south, AREA.east, AREA.north].join();
  expect(radar).toMatchObject({ VERSION: '1.1.1', BBOX, TIME: '2026-09-27T17:00:07.000Z' });
  expect(model).toMatchObject({
    BBOX,
    year: '2026',
    month: '09',
    day: '27',
    hour: '17',
    f: '0480',
  });
});
