/** Walks that between them stop at every screen, sheet, menu and dialog of the preview. */
import { expect, type Locator, type Page } from '@playwright/test';
import { DENVER, DOVER, SPRINGFIELD, testPlace } from './places';
import { button, inDevPanel, openApp, openTab, press } from './preview';

export const LONG_NAMED = testPlace(
  'Truth or Consequences, NM',
  33.1284,
  -107.2528,
  'America/Denver',
);

/** Called once `sign` shows. A dialog or a menu passes itself as `over`, since it hides the rest. */
export type Stop = (name: string, sign: Locator, over?: Locator) => Promise<void>;

const words = (page: Page, text) =>
  page.locator('#root').getByText(text).filter({ visible: true }).first();
const first = (page: Page, testId) => page.getByTestId(testId).filter({ visible: true }).first();
const dialog = (page: Page) => page.getByTestId('modal-surface');

async function firstLaunch(page: Page, stop: Stop) {
  await openApp(page, { options: { isLocationGranted: false } });
  await stop('First launch', words(page, 'not an official warning source'));
  await press(page, 'Pick a city');
  await press(page, 'Use my location');
  await stop('Pick a city', words(page, 'not allowed to use your location'));
  await page.getByTestId('place-search').fill('Toronto');
  await press(page, /Canada/);
  await stop('Search results', words(page, 'US locations only'));
  await press(page, 'Back');
  await stop('Home with no place', button(page, 'Add a place'));
}

async function everyDay(page: Page, stop: Stop) {
  const places = [LONG_NAMED, SPRINGFIELD, DENVER];
  await openApp(page, {
    places,
    settings: { detailLevel: 'nerd' },
    options: { scenario: 'storms' },
  });
  await stop('Home', first(page, 'hour'));
  await first(page, 'day-row').click();
  await stop('A day', words(page, 'Hour by hour'));
  await press(page, 'Back');
  await press(page, 'Places');
  await press(page, 'Rename Denver, CO');
  await page.getByLabel('Name', { exact: true }).fill('');
  await press(page, 'Save');
  await stop('Rename', words(page, 'Enter a name'), dialog(page));
  await press(page, 'Cancel');
  await press(page, 'Delete Denver, CO');
  await stop('Places', button(page, 'Undo'));
  await press(page, 'Back');
  await openTab(page, 'Settings');
  await stop('Settings', words(page, 'Detail level'));
  await press(page, 'Data sources');
  await stop('Data sources', words(page, 'Map and places'));
  await press(page, 'Back');
  await press(page, /^Nerd board/);
  await page.getByRole('checkbox', { name: 'Humidity' }).click();
  await press(page, 'Save');
  await stop('Nerd board', words(page, 'Pick 4 readings'));
  await press(page, 'Back');
  await page.getByRole('radio', { name: 'Super basic' }).click();
  await openTab(page, 'Home');
  await inDevPanel(page, () => page.getByLabel('Airplane mode').check());
  await stop('Super basic, offline', words(page, 'Offline, showing data from'));
  await page.getByRole('radio', { name: 'Show Springfield, IL' }).click();
  await stop('No connection', words(page, 'No connection'));
}

async function nerdTools(page: Page, stop: Stop) {
  await openApp(page, {
    path: '/nerd',
    places: [{ ...SPRINGFIELD, name: LONG_NAMED.name }],
    options: { scenario: 'storms' },
  });
  await page.locator('.tag').click();
  await Promise.all([page.waitForEvent('load'), press(page, /past week$/)]);
  await stop('Nerd', button(page, /^Charts/));
  await press(page, /^Charts/);
  await page.getByRole('slider').first().click();
  await stop('Charts', first(page, 'chart-reading'));
  for (const [tool, sign] of [
    ['Forecaster notes', 'KEY MESSAGES'],
    ['Sun, moon & UV', 'Extreme 11+'],
    ['Scorecard', 'Over 7 days'],
    ['Stations', 'Nearest airports'],
  ]) {
    await press(page, 'Back');
    await press(page, new RegExp(`^${tool}`));
    await stop(tool, words(page, new RegExp(sign)));
  }
  await first(page, 'station-row').click();
  await stop('A station', words(page, 'Airport forecast'));
}

async function climate(page: Page, stop: Stop) {
  const open = (name) => page.getByRole('tab', { name, exact: true }).first().click();
  await openApp(page, { path: '/nerd/climate', places: [SPRINGFIELD] });
  await stop('Today', words(page, /would be .* May 7/));
  await first(page, 'station').click();
  await stop('Stations nearby', words(page, 'Stations nearby'), dialog(page));
  await press(page, 'Close');
  for (const [section, sign] of [
    ['Year', 'Degree days'],
    ['Records', 'Early, 1 in 10'],
    ['Trends', 'since 1970'],
    ['Any day', 'Rain or snow'],
  ]) {
    await open(section);
    await stop(section, words(page, sign));
  }
  await press(page, /pick another day/);
  await stop('Pick a year', words(page, 'Pick a year'), dialog(page));
  await press(page, '2024');
  await stop('Pick a month', words(page, 'Pick a month'), dialog(page));
}

async function map(page: Page, stop: Stop) {
  await openApp(page, { path: '/map', places: [DOVER, SPRINGFIELD, DENVER] });
  await expect(page.getByTestId('time-label')).toContainText('Observed');
  await stop('Map', page.getByRole('link', { name: /^Terrain/ }));
  const { x, y } = await page.getByTestId('pin-foot').boundingBox();
  await page.mouse.move(x + 7, y + 7);
  await page.mouse.down();
  await expect(page.getByTestId('spot-card')).toContainText('mph');
  await page.mouse.up();
  await stop('A spot', words(page, 'Elevation'), page.getByTestId('spot-card'));
  await press(page, 'Close');
  await inDevPanel(page, () => page.getByLabel('Airplane mode').check());
  await press(page, 'Layers');
  for (const name of ['Temperature', 'Clouds', 'Wind']) {
    await page.getByRole('switch', { name }).click();
  }
  const menu = page.getByRole('group', { name: 'Layers' });
  await stop('Layers', page.getByRole('switch').first(), menu);
  await press(page, 'Close layers');
  await stop('Map, offline', page.getByRole('alert'));
}

export const TOURS = {
  'first launch': firstLaunch,
  'Home, Places and Settings': everyDay,
  'the Nerd tools': nerdTools,
  Climate: climate,
  'the map': map,
};
