import { expect, test } from '@playwright/test';
import { widgetLink } from '../../core/widgets/links';
import { DENVER, SPRINGFIELD } from '../support/places';
import { openApp, openTab, press } from '../support/preview';

// Wide enough for the dev panel to stand beside the app.
test.use({ viewport: { width: 900, height: 900 } });

const widget = (page, name) => page.getByRole('figure', { name });

test('acceptance 10: a Nerd board of three readings is refused with "Pick 4 readings"', async ({
  page,
}) => {
  const reading = (name) => page.getByRole('checkbox', { name });
  const row = page.getByRole('button', { name: /^Nerd board/ });
  const save = () => press(page, 'Save');
  await openApp(page, { places: [SPRINGFIELD], path: '/settings' });
  await row.click();
  await reading('Humidity').click();
  await save();
  await expect(page.getByRole('alert')).toHaveText('Pick 4 readings');
  await press(page, 'Back');
  await expect(row).toContainText('Dew point, Humidity, Wind, Pressure');

  await row.click();
  await reading('Gusts').click();
  await save();
  await expect(page.getByRole('alert')).toHaveText('Pick 4 readings');
  await reading('Humidity').click();
  await save();
  await expect(row).toBeVisible();
  await page.reload();
  await expect(row).toContainText('Dew point, Wind, Gusts, Pressure');
});

test('the six widgets agree with the app, follow its units, and open their place', async ({
  page,
}) => {
  await openApp(page, {
    places: [SPRINGFIELD, { ...SPRINGFIELD, id: 'farm', name: 'The farm', lat: 41 }],
  });
  const sentence = await page.getByTestId('sentence').innerText();
  const degrees = async () => `${parseInt(await page.getByTestId('temperature').innerText())}°`;
  await page.getByLabel('Show widgets').check();
  await expect(widget(page, 'Now, small')).toContainText(sentence);
  await expect(widget(page, 'Lock Screen, circular')).toHaveText(await degrees());
  await expect(widget(page, 'Lock Screen, rectangular')).toContainText('Springfield, IL');
  await expect(widget(page, 'Rain soon, small')).toContainText('Radar');
  await expect(widget(page, 'Nerd board, small')).toContainText('mph');
  const picture = widget(page, 'State map, large').locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 600, { timeout: 60_000 });

  await openTab(page, 'Settings');
  await page.getByText('Metric', { exact: true }).click();
  await expect(widget(page, 'Nerd board, small')).toContainText('km/h');

  await page.getByLabel('Widget’s place').selectOption('The farm');
  await widget(page, 'Now, small').click();
  await expect(page.getByRole('heading', { name: 'The farm' })).toBeVisible();
  await expect(widget(page, 'Lock Screen, circular')).toHaveText(await degrees());
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});

test('a widget’s link for a deleted place opens the active one', async ({ page }) => {
  const settings = { activePlaceId: DENVER.id };
  await openApp(page, {
    places: [SPRINGFIELD, DENVER],
    settings,
    path: '/widget?kind=Now&place=gone',
  });
  await expect(page.getByRole('heading', { name: 'Denver, CO' })).toBeVisible();
});

test('a Nerd board’s link opens its place’s charts, with the tabs to go back to', async ({
  page,
}) => {
  const path = widgetLink('NerdBoard', DENVER.id).replace('plainair:/', '');
  await openApp(page, { places: [SPRINGFIELD, DENVER], path });
  await expect(page.getByRole('heading', { name: 'Charts' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Denver, CO' })).toBeVisible();
});
