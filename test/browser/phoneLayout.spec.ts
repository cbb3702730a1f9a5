/** A browser lays the preview out by CSS, and a phone by Yoga. These flows hold the two together. */
import { expect, test } from '@playwright/test';
import { phoneFaults } from '../support/phoneFaults';
import { DENVER, SPRINGFIELD } from '../support/places';
import { openApp, openTab, press } from '../support/preview';

test.use({ viewport: { width: 375, height: 667 } });

async function open(page, path) {
  const settings = { detailLevel: 'nerd', mapLayers: ['temp'] };
  const options = { isLocationGranted: false };
  await openApp(page, { path, places: [SPRINGFIELD, DENVER], settings, options });
}

const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

/** Once the sign shows that the screen has loaded. */
async function expectSameOnPhone(sign) {
  await expect(sign).toBeVisible();
  await expect.poll(() => phoneFaults(sign.page())).toEqual([]);
}

test('Home, a day, Places and Settings are laid out on a phone as here', async ({ page }) => {
  await open(page, '/');
  await expectSameOnPhone(page.getByTestId('hour').first());
  await page.getByTestId('day-row').nth(1).click();
  await expectSameOnPhone(shown(page, 'Hour by hour'));
  await press(page, 'Back');
  await press(page, 'Places');
  await press(page, 'Use my location');
  await expectSameOnPhone(page.getByRole('alert'));
  await press(page, 'Rename Springfield, IL');
  await expectSameOnPhone(shown(page, 'Rename place'));
  await press(page, 'Cancel');
  await press(page, 'Back');
  await openTab(page, 'Settings');
  await expectSameOnPhone(shown(page, 'Detail level'));
  await press(page, /^Nerd board/);
  await expectSameOnPhone(shown(page, '4 of 4 picked'));
});

test('the Nerd screens are laid out on a phone as here', async ({ page }) => {
  await open(page, '/nerd');
  await press(page, /^Charts/);
  await page.getByRole('slider').first().click();
  await expectSameOnPhone(page.getByTestId('chart-reading'));
  for (const [tool, sign] of [
    [/^Forecaster notes/, 'KEY MESSAGES'],
    [/^Sun/, 'Extreme 11+'],
    [/^Scorecard/, 'Your first row will come on Saturday'],
    [/^Stations/, 'Nearest airports'],
  ]) {
    await press(page, 'Back');
    await press(page, tool);
    await expectSameOnPhone(shown(page, sign));
  }
  await press(page, /KSPN/);
  await expectSameOnPhone(shown(page, 'Airport forecast'));
});

test('Climate is laid out on a phone as here', async ({ page }) => {
  await open(page, '/nerd/climate');
  await expectSameOnPhone(page.getByTestId('record-high'));
  for (const name of ['Year', 'Records', 'Trends', 'Any day']) {
    await page.getByRole('tab', { name, exact: true }).first().click();
    await expectSameOnPhone(page.getByRole('tab', { name, exact: true, selected: true }).first());
  }
});

test('the map’s controls are laid out on a phone as here', async ({ page }) => {
  await open(page, '/map');
  await press(page, 'Layers');
  await expectSameOnPhone(page.getByRole('switch').first());
});
