import { expect, test } from '@playwright/test';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { DENVER, NORTON, SPRINGFIELD } from '../support/places';
import { addTown, inDevPanel, openApp, press, SAMPLE_NOW } from '../support/preview';
import { reply } from '../support/services';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance 1: with location denied, a fresh install opens Pick a city', async ({ page }) => {
  await openApp(page, { options: { isLocationGranted: false } });
  await expect(page.getByText('not an official warning source')).toBeVisible();
  await press(page, 'Use my location');
  await expect(heading(page, 'Pick a city')).toBeVisible();
  await expect(page.getByText('No places yet')).toBeVisible();

  await addTown(page, 'Dillon, CO');
  await expect(heading(page, 'Dillon, CO')).toBeVisible();
});

test('acceptance 2: a city outside the US is refused, and nothing is saved', async ({ page }) => {
  await openApp(page);
  await press(page, 'Pick a city');
  await page.getByTestId('place-search').fill('Paris');
  await expect(page.getByTestId('search-result').last()).toContainText('France');
  await page.getByTestId('search-result').last().click();
  await expect(page.getByText('US locations only')).toBeInViewport();
  await press(page, 'Clear the search');
  await expect(page.getByText('No places yet')).toBeVisible();
});

test('acceptance 3: adding a place shows its sentence, hours and seven days', async ({ page }) => {
  await openApp(page, { places: [] });
  await press(page, 'Add a place');
  await addTown(page, 'Springfield, IL');
  await expect(page.getByTestId('sentence')).toContainText(/rain likely/i);
  await expect(page.getByTestId('hour').first()).toContainText('Now');
  await expect(page.getByTestId('day-row')).toHaveCount(7);
});

test('acceptance 11: deleting the active place makes the other active', async ({ page }) => {
  await openApp(page, { places: [SPRINGFIELD, DENVER], settings: { activePlaceId: DENVER.id } });
  await press(page, 'Places');
  await press(page, 'Delete Denver, CO');
  await expect(page.getByTestId('saved-place')).toBeChecked();
  await press(page, 'Back');
  await expect(heading(page, 'Springfield, IL')).toBeVisible();
});

test('places can be renamed, reordered and brought back, and stay so', async ({ page }) => {
  await openApp(page, { path: '/places', places: [SPRINGFIELD, DENVER, NORTON] });
  await press(page, 'Rename Denver, CO');
  await page.getByLabel('Name', { exact: true }).fill('  ');
  await press(page, 'Save');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('<b>Cabin</b> & lake');
  await press(page, 'Save');

  const grips = page.getByRole('slider');
  await grips.first().dragTo(grips.last(), { steps: 10 });
  await press(page, 'Delete Norton, MA');
  await press(page, 'Undo');
  const order = [/<b>Cabin<\/b> & lake/, /Norton/, /Springfield/];
  await expect(page.getByTestId('saved-place')).toHaveText(order);
  await page.reload();
  await expect(page.getByTestId('saved-place')).toHaveText(order);
});

test('the device’s place shows until the permission is revoked', async ({ page }) => {
  await openApp(page);
  await press(page, 'Use my location');
  await expect(heading(page, 'Denver, CO')).toBeVisible();

  await inDevPanel(page, () => page.getByLabel('Location granted').uncheck());
  await page.reload();
  await expect(heading(page, 'Pick a city')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Manual' })).toBeChecked();
});

test('a saved or device place with no forecast links is kept, and is unavailable', async ({
  page,
}) => {
  const sample = sampleFetch({ now: () => SAMPLE_NOW, scenario: 'fair' });
  async function live(url, options) {
    const { properties } = JSON.parse(await (await sample(url, options)).text());
    return reply({ properties: { ...properties, forecast: null, forecastHourly: null } });
  }
  await openApp(page, { places: [SPRINGFIELD], live });
  await expect(page.getByText('Data unavailable right now')).toBeVisible();
  await press(page, 'Places');
  await press(page, 'Use my location');
  await expect(heading(page, 'Denver, CO')).toBeVisible();
  await expect(page.getByText('Data unavailable right now')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Show Springfield, IL' })).toBeVisible();
});
