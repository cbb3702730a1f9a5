import { expect, test } from '@playwright/test';
import { MINUTE_MS } from '../../core/time';
import { sourceOf } from '../../dev/sources/catalog';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { DENVER, SPRINGFIELD } from '../support/places';
import { addTown, inDevPanel, openApp, openTab, press, SAMPLE_NOW } from '../support/preview';
import { RECORDED_AT, recordedNws } from '../support/sampleNws';
import { hasSamples } from '../support/samples';
import { recording, reply } from '../support/services';

const places = [SPRINGFIELD];
const sample = sampleFetch({ now: () => SAMPLE_NOW, scenario: 'rainLater' });
const never = () => new Promise(() => {});

async function choose(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name, exact: true }).click();
  await openTab(page, 'Home');
}

const isCached = (page, subject) =>
  page.waitForFunction(
    (key) => Object.keys(localStorage).some((k) => k.includes(key)),
    `"${subject}/`,
  );

test('acceptance 4: a reading of 68°F shows 20°C in metric', async ({ page }) => {
  const temperature = { unitCode: 'wmoUnit:degC', value: 20 };
  const properties = { timestamp: new Date(SAMPLE_NOW).toISOString(), temperature };
  const live = async (url, options) =>
    sourceOf(url) === 'observations' ? reply({ properties }) : sample(url, options);
  await openApp(page, { places, live });
  await expect(page.getByTestId('temperature')).toHaveText('68°F');
  await choose(page, 'Metric');
  await expect(page.getByTestId('temperature')).toHaveText('20°C');
});

test('acceptance 5: Super basic leaves only the sentence and the temperature', async ({ page }) => {
  await openApp(page, { places });
  await expect(page.getByTestId('day-row')).toHaveCount(7);
  await choose(page, 'Super basic');
  await expect(page.getByTestId('sentence')).toBeVisible();
  await expect(page.getByTestId('temperature')).toBeVisible();
  await expect(page.getByTestId(/day-row|hour/)).toHaveCount(0);
  await expect(page.getByText('Feels like', { exact: true })).toBeHidden();
});

test('acceptance 6: offline, cached data shows with a banner and its time', async ({ page }) => {
  await openApp(page, { places });
  await isCached(page, 'observations');
  await inDevPanel(page, () => page.getByLabel('Airplane mode').check());
  await page.clock.setFixedTime(SAMPLE_NOW + 45 * MINUTE_MS);
  await page.reload();
  await expect(page.getByText('Offline, showing data from 10:10 am')).toBeVisible();
  await expect(page.getByText('Updated 45 min ago')).toBeVisible();
  await expect(page.getByTestId('day-row')).toHaveCount(7);

  await inDevPanel(page, () => page.getByLabel('Airplane mode').uncheck());
  await expect(page.getByText('Updated just now')).toBeVisible();
});

test('with no cache, Home says why it is empty and recovers', async ({ page }) => {
  await openApp(page, { places, options: { isOffline: true, faults: { points: '404' } } });
  await expect(page.getByText('No connection')).toBeVisible();
  await inDevPanel(page, () => page.getByLabel('Airplane mode').uncheck());
  await expect(page.getByText('Data unavailable right now')).toBeVisible();
  await inDevPanel(page, () => page.locator('[name=points]').selectOption(''));
  await press(page, 'Retry');
  await expect(page.getByTestId('sentence')).toBeVisible();
});

test('saved places are a tap or a swipe apart, and a day opens its wording', async ({ page }) => {
  await openApp(page, { places: [SPRINGFIELD, DENVER] });
  await page.getByRole('radio', { name: 'Show Denver, CO' }).click();
  await expect(page.getByRole('heading', { name: 'Denver, CO' })).toBeVisible();
  await page.mouse.move(330, 250);
  await page.mouse.down();
  await page.mouse.move(60, 255, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Springfield, IL' })).toBeInViewport({ ratio: 1 });

  await page.getByTestId('day-row').nth(1).click();
  await expect(page.getByRole('heading', { name: 'Friday, May 8' })).toBeVisible();
  await expect(page.getByText(/with a high near \d+/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^6 am/ })).toBeVisible();
});

test.describe('requests', () => {
  test('a new place has its sentence after two round trips', async ({ page }) => {
    const ROUNDS = ['points', 'forecast', 'hourly'];
    const live = (url, options) =>
      ROUNDS.includes(sourceOf(url)) ? sample(url, options) : never();
    await openApp(page, { path: '/places', places: [], live });
    await addTown(page, 'Springfield, IL');
    await expect(page.getByTestId('sentence')).toContainText('Rain likely from noon');
  });

  test('Home makes at most six and none twice, then none from a fresh cache', async ({ page }) => {
    const { fetch: live, urls } = recording(sample);
    await openApp(page, { path: '/places', places: [], live });
    await addTown(page, 'Springfield, IL');
    await isCached(page, 'observations');
    await page.waitForTimeout(2000);
    expect(urls.length).toBeLessThanOrEqual(6);
    expect(urls).toEqual([...new Set(urls)]);

    urls.length = 0;
    await page.reload();
    await expect(page.getByTestId('sentence')).toBeVisible();
    await page.waitForTimeout(2000);
    expect(urls).toEqual([]);
  });

  test('a known place shows from an old cache while no request or other code has come', async ({
    page,
  }) => {
    await openApp(page, { places, live: sample });
    await isCached(page, 'observations');
    await page.route(/^https:|\/(?!entry|__)[^/]*\.js$/, never);
    await page.clock.setFixedTime(SAMPLE_NOW + 100 * MINUTE_MS);
    await page.reload({ waitUntil: 'commit' });
    await expect(page.getByTestId('sentence')).toContainText('Rain likely');
    await expect(page.getByText('Out of date, showing data from 10:10 am')).toBeVisible();
  });
});

test('Norton, MA as recorded is hot and smoky at 81°, with 24 hours and 7 days', async ({
  page,
}) => {
  test.skip(!hasSamples, 'Needs WEATHER_SAMPLES');
  const folder = 'relative-norton-ma';
  await openApp(page, {
    path: '/places',
    places: [],
    now: RECORDED_AT[folder],
    live: recordedNws(folder),
  });
  await addTown(page, 'Norton, MA');
  await expect(page.getByTestId('sentence')).toHaveText(/^Hot and smoky/);
  await expect(page.getByTestId('temperature')).toHaveText('81°F');
  await expect(page.getByTestId('day-row')).toHaveCount(7);

  // The strip draws only the hours that are near its window.
  const seen = new Set();
  await expect(async () => {
    (await page.getByTestId('hour').allTextContents()).forEach((hour) => seen.add(hour));
    await page.getByTestId('hours').evaluate((strip) => strip.scrollBy(400, 0));
    expect(seen.size).toBe(24);
  }).toPass({ intervals: [100], timeout: 20_000 });
});
