import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { DENVER, NORTON, SPRINGFIELD, testPlace } from '../support/places';
import { inDevPanel, openApp, openTab, press, SAMPLE_NOW } from '../support/preview';
import { longPress, realMapData, shareOfMap } from '../support/sampleMap';
import { RECORDED_AT, recordedNws } from '../support/sampleNws';
import { hasSamples } from '../support/samples';

// Chromium draws the map in software, so moving wind would take up every core.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const isLowland = (r, g, b) => g > r + 20 && g > b + 20;
const isUpland = (r, g, b) => r > 200 && r >= g && r > b + 35;
const isWall = (r, g, b) => r < 170 && r > g + 8 && g > b + 8;
const isRain = (r, g, b) => b > g + 40 && b > 170;

const drawn = (page, color) => expect.poll(() => shareOfMap(page, color), { timeout: 60_000 });
const terrainCredit = (page) => page.getByRole('link', { name: 'Terrain: Mapzen, USGS' });

async function pinFoot(page) {
  const { x, y, width, height } = await page.getByTestId('pin-foot').boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function feetOnCard(page) {
  const [, feet] = /([\d,]+) ft/.exec(await page.getByTestId('spot-card').innerText());
  return Number(feet.replace(',', ''));
}

test('acceptance 7: a long press shows elevation, wind, clouds and rain', async ({ page }) => {
  await openApp(page, { path: '/map', places: [SPRINGFIELD] });
  await expect(terrainCredit(page)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Radar: .* in\/h$/ })).toBeVisible();

  const scrolls = await page.evaluateHandle(() => {
    const offsets = [];
    document.addEventListener('scroll', ({ target }) => offsets.push(target.scrollTop), true);
    return offsets;
  });
  await longPress(page, await pinFoot(page));
  const card = page.getByTestId('spot-card');
  await expect(card).toContainText(/Elevation[56]\d\d ft/);
  await expect(card).toContainText(/Clouds\d+%Wind from [NESW]+\d+ mph/);
  await expect(card).toContainText(/Rain(No rain on radar|[\d.]+ in\/h)/);
  await expect(card.getByRole('heading', { name: 'Springfield' })).toBeFocused();
  const audit = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(audit.violations).toEqual([]);
  expect(await scrolls.jsonValue(), 'the map holds still as the card takes focus').toEqual([]);

  await longPress(page, { x: 30, y: 160 });
  await expect(card).toContainText('Outside map area');
  await card.getByRole('button', { name: 'Close' }).click();
  await expect(card).toBeHidden();
});

test('on a small phone the map slides clear of the card, and back once it closes', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { path: '/map', places: [SPRINGFIELD], settings: { mapLayers: [] } });
  await expect(terrainCredit(page)).toBeVisible();
  const atRest = await pinFoot(page);
  const rise = async () => atRest.y - (await pinFoot(page)).y;

  await page.mouse.move(atRest.x + 50, atRest.y + 110);
  await page.mouse.down();
  await expect.poll(rise).toBeGreaterThan(20);
  await page.mouse.up();
  await press(page, 'Close');
  await expect.poll(rise).toBeLessThan(5);
});

test('acceptance 8: play runs from −60 min to +6 h, and the label follows', async ({ page }) => {
  test.slow();
  await openApp(page, { path: '/map', places: [SPRINGFIELD] });
  const label = page.getByTestId('time-label');
  await expect(label).toContainText('Now · Observed');
  const seen = await label.evaluateHandle((element) => {
    const texts = new Set();
    const watched = { subtree: true, characterData: true, childList: true };
    new MutationObserver(() => texts.add(element.textContent)).observe(element, watched);
    return texts;
  });

  await page.getByTestId('play').click();
  await expect(label).toContainText('+6 h', { timeout: 240_000 });
  const labels = await seen.evaluate((texts) => [...texts]);
  expect(labels).toHaveLength(18);
  expect(labels[0]).toMatch(/^9:0\d am +−60 min · Observed$/);
  expect(labels[7]).toMatch(/^10:1\d am +\+10 min · Estimated$/);
  expect(labels[17]).toMatch(/^4:00 pm +\+6 h · Forecast$/);
  await expect(page.getByTestId('play')).toHaveAccessibleName('Play');

  const { x, y, width } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width - 4, y + 15);
  await page.mouse.down();
  await page.mouse.move(x + 0.15 * width, y - 40, { steps: 2 });
  await page.mouse.up();
  await expect(label).toContainText('−30 min');
  await page.getByRole('slider').press('ArrowRight');
  await expect(label).toContainText('−20 min');
});

test('the map loads with its tab, turns and resets, and opens again offline', async ({ page }) => {
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await openApp(page, { places: [DENVER] });
  await expect(page.getByTestId('sentence')).toBeVisible();
  const mapCode = () => scripts.filter((url) => /MapScreen|BrowserMap|worker/.test(url));
  expect(mapCode()).toEqual([]);
  await openTab(page, 'Map');
  await drawn(page, isUpland).toBeGreaterThan(0.05);
  expect(mapCode()).not.toEqual([]);

  await expect(terrainCredit(page)).toBeVisible();
  const home = await pinFoot(page);
  const fromHome = () => pinFoot(page).then(({ x, y }) => Math.hypot(x - home.x, y - home.y));
  await page.mouse.move(100, 500);
  await page.mouse.down({ button: 'right' });
  await page.mouse.move(300, 470, { steps: 3 });
  await page.mouse.up({ button: 'right' });
  await expect.poll(fromHome).toBeGreaterThan(40);
  await press(page, 'Reset view');
  // The pin rises a little if the full model has replaced the coarse one since.
  await expect.poll(fromHome).toBeLessThan(8);

  await expect(page.getByTestId('time-label')).toContainText('Observed');
  await inDevPanel(page, () => page.getByLabel('Airplane mode').check());
  await page.reload();
  await expect(page.getByText(/^Offline, showing data from 9:\d\d am$/)).toBeVisible();
  await drawn(page, isUpland).toBeGreaterThan(0.05);
});

test.describe('in live mode, answered from the samples', () => {
  test.skip(!hasSamples, 'WEATHER_SAMPLES is not set');

  test("Norton's Map tab shows Massachusetts in 3D", async ({ page }) => {
    const now = RECORDED_AT['relative-norton-ma'];
    const live = realMapData(now, recordedNws('relative-norton-ma'));
    await openApp(page, { places: [NORTON], now, live });
    await openTab(page, 'Map');
    await expect(page.getByRole('heading', { name: 'Massachusetts' })).toBeVisible();
    await expect(terrainCredit(page)).toBeVisible();
    await drawn(page, isUpland).toBeGreaterThan(0.005);
    await drawn(page, isLowland).toBeGreaterThan(0.05);
    await drawn(page, isWall).toBeGreaterThan(0.003);

    await longPress(page, { x: 45, y: 280 });
    expect(await feetOnCard(page), 'the Berkshires').toBeGreaterThan(900);
    await longPress(page, await pinFoot(page));
    expect(await feetOnCard(page), 'Norton').toBeLessThan(150);
  });

  test('Michigan shows the real rain of June 2019', async ({ page }) => {
    const saginaw = testPlace('Saginaw, MI', 43.4195, -83.9508, 'America/Detroit');
    await openApp(page, { path: '/map', places: [saginaw], live: realMapData(SAMPLE_NOW) });
    await expect(page.getByTestId('time-label')).toHaveText('11:08 am Now · Observed');
    await expect(page.getByTestId('pin')).toContainText('precipitation');
    await drawn(page, isRain).toBeGreaterThan(0.15);
    await drawn(page, isLowland).toBeGreaterThan(0.03);
  });
});
