import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { sourceOf } from '../../dev/sources/catalog';
import { madeUpStation } from '../support/madeUpClimate';
import { SPRINGFIELD } from '../support/places';
import { inDevPanel, openApp, press } from '../support/preview';
import { acisServing, climateVisit } from '../support/sampleClimate';
import { hasSamples } from '../support/samples';
import { reply } from '../support/services';

const shown = (locator) => locator.filter({ visible: true }).first();
const sentenceOf = (page) => shown(page.getByTestId('climate-sentence'));
const expectText = (page, text) => expect(shown(page.getByText(text))).toBeVisible();

async function expectSection(page, name, sentence, ...texts) {
  await page.getByRole('tab', { name, exact: true }).click();
  await expect(sentenceOf(page)).toContainText(sentence);
  for (const text of texts) await expectText(page, text);
  await expect(page.locator('#root')).not.toContainText(/NaN|undefined|null|Infinity|Invalid|-0°/);
}

/** Only ACIS answers, so there is no forecast. */
const openWith = (page, acis) =>
  openApp(page, {
    path: '/nerd/climate',
    places: [SPRINGFIELD],
    live: async (url, options) =>
      sourceOf(url) === 'climate' ? acis(url, options) : reply('', 404),
  });

const STATIONS = {
  central_park_ny: {
    station: 'New York-Central Park Area5 mi away · 1869–2020',
    records: ['66°1950', '-3°1918'],
    Today: [/would be .* January 4 in 152 years/, 'Average high'],
    Year: [
      '2019 was the 23rd warmest of 150 years',
      '2019 had 53.03 in',
      'Snowiest: 1995–96, 75.6 in',
    ],
    Records: ['as hot as 106° here, and as cold as -15°', 'Aug 24 to Sep 4, 1953'],
    Trends: ['warmed by 0.30° a decade since 1970'],
    'Any day': ['a high of 49°'],
  },
  springfield_il: {
    station: 'Springfield Area4 mi away · 1880–2020',
    records: ['61°1905', '-13°2018, 1974'],
    Today: [/would be .* January 1 in 140 years/, 'Snow is not measured here'],
    Year: [/^2020 was .* warmest/],
    Records: ['as hot as 112° here, and as cold as -24°', 'Jul 14, 1954'],
    Trends: ['warmed by'],
    'Any day': ['a high of 29°', 'December 2020'],
  },
  dillon_co: {
    station: /Dillon 1 E.*1893–2015/,
    records: ['60°1950', '-20°1929, 1918'],
    Today: [/would be .* November 23/, 'filed under November 24'],
    Year: ['2015 so far is', 'The snow season'],
    Records: ['as hot as 89° here, and as cold as -46°', 'It can come in any month'],
    Trends: ['no clear trend', 'Gray years are incomplete'],
    'Any day': ['a high of 28°'],
  },
  lihue_hi: {
    station: 'Lihue Area2 mi away · 1950–2015',
    records: ['85°1985', '60°1986, 1966'],
    Today: [/would be .* December 8 in 66 years/, 'Incomplete: 6 days missing'],
    Year: ['2015 so far is the 2nd warmest of 66 years', 'No measurable snow is on record'],
    Records: ['as hot as 91° here, and as cold as 50°', 'No freeze is on record here'],
    Trends: ['no clear trend', 'No past year on record had a day with a low of 32°'],
    'Any day': ['a high of 82°'],
  },
  denver_co: {
    station: 'Denver Area19 mi away · 1872–2020',
    records: ['67°1882', '-19°1901'],
    Today: [/would be .* January 1 in/, 'Normal high44°', 'Normal low18°'],
    Year: ['2020 was', 'against a normal of 14.48 in'],
    Records: ['as hot as 105° here, and as cold as -29°'],
    Trends: ['since 1970'],
    'Any day': ['a high of 43°'],
  },
};

test.describe('with real records', () => {
  test.skip(!hasSamples);

  for (const [site, { station, records, ...sections }] of Object.entries(STATIONS)) {
    test(`the five sections of ${site} in live mode`, async ({ page }) => {
      await openApp(page, climateVisit(site));
      await expect(page.getByTestId('record-high')).toHaveText(`Record high${records[0]}`);
      await expect(page.getByTestId('record-low')).toHaveText(`Record low${records[1]}`);
      for (const [name, texts] of Object.entries(sections)) {
        await expectSection(page, name, ...texts);
        await expect(page.getByTestId('station')).toContainText(station);
      }
    });
  }

  test('in metric, a record opens its day, a birthday takes three taps, and a chart is read', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, {
      ...climateVisit('central_park_ny'),
      settings: { units: 'metric', appearance: 'dark' },
    });
    await expectSection(page, 'Trends', 'warmed by 0.17° a decade');
    await expectSection(page, 'Records', 'as hot as 41° here, and as cold as -26°');
    await press(page, /^Snowiest day/);
    await expect(sentenceOf(page)).toContainText('With 69.3 cm, it was the snowiest January 23');

    for (const name of [/pick another day/, '1976', 'February', '29']) await press(page, name);
    await expect(sentenceOf(page)).toContainText('February 29 in 26 years');
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations).toEqual([]);
    await press(page, 'Back');

    await expectSection(page, 'Year', '2019');
    const [chart, reading] = ['year-chart', 'chart-reading'].map((id) => page.getByTestId(id));
    await chart.click({ position: { x: 5, y: 150 } });
    await expect(reading).toContainText('Jan 1, 2019Low / high4° / 14°');
    const { x, y, width } = await chart.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width - 1, y + 150, { steps: 8 });
    await expect(chart).toHaveAttribute('aria-valuetext', /^Dec 31, 2019/);
    await page.mouse.up();
    await expect(reading).toBeHidden();
  });
});

test("Home's link leads through the Nerd tab to a sample climate", async ({ page }) => {
  await openApp(page, { places: [SPRINGFIELD], settings: { detailLevel: 'nerd' } });
  await press(page, /^Nerd tools/);
  await press(page, /^Climate/);
  await expect(sentenceOf(page)).toHaveText(/^A high of \d+° would be .* May 7 in 1\d\d years$/);
});

test('recent days show first; then the record and the chosen station last, offline', async ({
  page,
}) => {
  const normals = () => Array(366).fill(['70', '50', '0.10', 'M']);
  const acis = acisServing([
    madeUpStation({ normals }),
    madeUpStation({ uid: 2, name: 'FARTHER', lat: 39.9, from: '1980-01-01' }),
  ]);
  let fail;
  let heldReply = new Promise(
    (resolve) => (fail = () => resolve(reply({ error: 'no data available' }))),
  );
  await openWith(
    page,
    (url, options) => (options.body.includes('"por"') && heldReply) || acis(url, options),
  );

  await expectText(page, 'Loading every day since 1950');
  await expect(page.getByTestId('normal-high')).toContainText('70°');
  await expect(page.getByTestId('lately')).toContainText('0.70 in below normal');
  await expect(page.getByTestId('record-high')).toHaveText('Record high–');
  fail();
  heldReply = null;
  await page
    .getByRole('alert')
    .filter({ hasText: 'Records and ranks: Data unavailable right now' })
    .getByText('Retry')
    .click();
  await expect(page.getByTestId('record-high')).toContainText('76°');

  await page.getByTestId('station').click();
  await expectText(page, /^Stations nearby$/);
  await page.getByRole('radio', { name: /^Farther/ }).click();
  await expect(sentenceOf(page)).toContainText('May 6 in 47 years');

  await inDevPanel(page, () => page.getByLabel('Airplane mode').check());
  await page.reload();
  await expectText(page, 'Offline, showing data from');
  await expectSection(page, 'Trends', 'since 1980', 'Farther');
});

test('a record of a few days, long stopped, gets a plain message in every section', async ({
  page,
}) => {
  await openWith(page, acisServing([madeUpStation({ from: '2001-02-27', to: '2001-03-02' })]));
  await expectSection(
    page,
    'Today',
    'There is no forecast',
    'The latest report here is from Mar 2, 2001',
  );
  await expectSection(page, 'Year', '2001 is missing 57 days, so it is not ranked');
  await expectSection(page, 'Records', 'It has been as hot as', 'This record is short');
  await expectSection(page, 'Trends', 'Too few years are complete to show a trend');
  await expectSection(page, 'Any day', 'It reached');
});

test('an error inside a 200 is a failure, and an empty list is no station', async ({ page }) => {
  let body = { error: 'bad args' };
  await openWith(page, () => reply(body));
  await expectText(page, 'Data unavailable right now');
  body = { meta: [] };
  await press(page, 'Retry');
  await expectText(page, 'No climate station nearby');
});
