import { expect, test } from '@playwright/test';
import { DAY_MS } from '../../core/time';
import { SPRINGFIELD, testPlace } from '../support/places';
import { inDevPanel, openApp, press, SAMPLE_NOW } from '../support/preview';

const places = [SPRINGFIELD];
const UNAVAILABLE = 'Data unavailable right now';

test.use({ timezoneId: 'Asia/Tokyo' });

test('a tap on a chart gives its value, and the charts come back offline', async ({ page }) => {
  await openApp(page, { places, path: '/nerd' });
  await press(page, /^Charts/);
  const temperature = page.getByRole('slider', {
    name: /^Temperature over the next 48 hours: \d+° to \d+°/,
  });
  await temperature.click({ position: { x: 5, y: 60 } });
  await expect(page.getByTestId('chart-reading')).toHaveText(
    /^Thu 10 amTemperature\d+°Feels like\d+°$/,
  );
  await expect(page.getByTestId('hourly-chart')).toHaveCount(12);
  await expect(page.getByText(/^Not forecast by this office.*: pressure$/)).toBeVisible();

  await inDevPanel(page, () => page.getByLabel('Airplane mode').check());
  await page.reload();
  await expect(page.getByText('Offline, showing data from 10:10 am')).toBeVisible();
  await expect(temperature).toBeVisible();
});

test('a failing grid costs the charts, and not Home', async ({ page }) => {
  await openApp(page, { places, options: { faults: { grid: '404' } } });
  await expect(page.getByTestId('day-row')).toHaveCount(7);
  await page.goto('/nerd/charts');
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
});

test('a forecast seen on Home is scored after three days unopened', async ({ page }) => {
  await openApp(page, { places });
  await page.waitForFunction(() => localStorage['plainair.scorecard']?.includes('"precip":2'));
  await page.clock.setFixedTime(SAMPLE_NOW + 4 * DAY_MS);
  await page.goto('/nerd/scorecard');
  await expect(page.getByTestId('mean-errors')).toContainText(
    /High\d+\.\d°Over 3 days.*Springfield Regional Airport/,
  );
  await expect(page.getByTestId('score-high').getByTestId('score-row')).toHaveText([
    /Sun, May 103 days ahead\d+°\d+°/,
    /Sat, May 92 days ahead\d+°\d+°/,
    /Fri, May 81 day ahead\d+°\d+°/,
  ]);
});

test('a new user is told when the first row will come, and forecasts outlast the mesonet', async ({
  page,
}) => {
  await openApp(page, {
    places,
    path: '/nerd/scorecard',
    options: { faults: { observedDays: '404' } },
  });
  await expect(page.getByText('Your first row will come on Saturday')).toBeVisible();
  await page.locator('.tag').click();
  await press(page, /past week/);
  await expect(page.getByTestId('score-row')).toHaveCount(21);
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();

  await inDevPanel(page, () => page.locator('select[name=observedDays]').selectOption(''));
  await press(page, 'Retry');
  await expect(page.getByText('Over 7 days')).toHaveCount(3);
});

test('the sun and UV are on the place’s clock', async ({ page }) => {
  await openApp(page, { places, path: '/nerd/sun', options: { scenario: 'fair' } });
  await expect(page.getByTestId('sun-event').first()).toHaveText(/Sunrise5:5\d am/);
  await expect(page.getByTestId('uv')).toContainText(
    /\d+, very highThe peak today, (at|between) (12|1) pm/,
  );
});

test('the sun and moon still show when UV fails, also under the midnight sun', async ({ page }) => {
  await openApp(page, {
    places: [testPlace('Utqiagvik, AK', 71.2906, -156.7887, 'America/Anchorage')],
    path: '/nerd/sun',
    now: Date.parse('2026-06-24T20:00Z'),
    options: { faults: { uv: '404' } },
  });
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  await expect(page.getByText('The sun is up all day')).toBeVisible();
  await expect(page.getByText('Waxing gibbous')).toBeVisible();
});
