/** Every screen on the smallest phone: in both looks, and at both ends of the text size setting. */
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { range } from 'd3-array';
import { PNG } from 'pngjs';
import { sourceOf } from '../../dev/sources/catalog';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { layoutFaults } from '../support/layoutFaults';
import { phoneFaults } from '../support/phoneFaults';
import { DENVER, SPRINGFIELD } from '../support/places';
import { openApp, press, SAMPLE_NOW } from '../support/preview';
import { reply } from '../support/services';
import { allowTextScale, setTextScale } from '../support/textScale';
import { LONG_NAMED, TOURS } from '../support/tours';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => allowTextScale(page));

async function expectSoundLayout(root, name) {
  const page = root.page();
  await setTextScale(page, 2);
  await expect.poll(() => root.evaluate(layoutFaults), `${name} at 200%`).toEqual([]);
  await expect.poll(() => phoneFaults(page), `${name} at 200%, by Yoga`).toEqual([]);
  await setTextScale(page, 1);
  await expect.poll(() => root.evaluate(layoutFaults), name).toEqual([]);
}

async function expectNothingSerious(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const axe = new AxeBuilder({ page }).include('#root').setLegacyMode();
    // The two looks differ only in their colors.
    if (colorScheme === 'dark') axe.withRules('color-contrast');
    const findings = async () =>
      (await axe.analyze()).violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    await expect.poll(findings, `${name}, ${colorScheme}`).toEqual([]);
  }
}

for (const [part, tour] of Object.entries(TOURS)) {
  test(`in ${part}, axe finds nothing serious, text fits and controls fit a thumb`, ({ page }) =>
    tour(page, async (name, sign, over = page.locator('#root')) => {
      await expect(sign).toBeVisible();
      await expectSoundLayout(over, name);
      await expectNothingSerious(page, name);
    }));
}

for (const temperature of [115, -40]) {
  test(`Home holds ${temperature}° under a long name, with text at 200%`, async ({ page }) => {
    const sample = sampleFetch({ now: () => SAMPLE_NOW, scenario: 'storms' });
    async function live(url, options) {
      if (sourceOf(url) === 'observations') return reply('', 404);
      const body = Buffer.from(await (await sample(url, options)).arrayBuffer()).toString();
      return reply(body.replace(/"temperature":\d+/g, `"temperature":${temperature}`));
    }
    await openApp(page, { places: [LONG_NAMED], live });
    await expect(page.getByTestId('temperature')).toHaveText(`${temperature}°F`);
    await expect(page.getByTestId('hour').first()).toContainText(`${temperature}°`);
    await expectSoundLayout(page.locator('#root'), 'Home');
  });
}

test('at 200% text doubles up to its limit, layouts make room, and each fault is seen', async ({
  page,
}) => {
  await openApp(page, { path: '/settings', places: [SPRINGFIELD] });
  const label = page.getByText('Appearance');
  await expect(label).toHaveCSS('font-size', '16px');
  await setTextScale(page, 2);
  await expect(label).toHaveCSS('font-size', '32px');
  await expect(label).toHaveCSS('line-height', '44px');
  await expect(page.getByRole('tab').getByText('Map')).toHaveCSS('font-size', '13.8px');
  await expect(page.getByRole('radio', { name: 'Metric' })).toHaveCSS('min-width', '100%');

  await page.addStyleTag({
    content: `[role=tab], [role=tab] * { max-width: 20px }
      [role=heading] { margin-bottom: -70px !important }
      [role=radio] { min-height: 0 !important; height: 10px }`,
  });
  expect(await page.locator('#root').evaluate(layoutFaults)).toEqual(
    expect.arrayContaining([
      '"Home" is split across lines',
      '"Metric" is cut off',
      '"Settings" overlaps "Detail level"',
      '"Map" is only 20 by 52',
    ]),
  );
});

test('a chosen option and a warm day stand out by shape or lightness, not by hue alone', async ({
  page,
}) => {
  const LEAST = { contrast: 3, pixels: 40 };
  async function choose(role, name) {
    const option = page.getByRole(role, { name, exact: true });
    const picture = async () => PNG.sync.read(await option.screenshot()).data;
    const colorAt = (data, i) => colord({ r: data[i], g: data[i + 1], b: data[i + 2] });
    const before = await picture();
    await option.click();
    const standingOut = (after) =>
      range(0, before.length, 4).filter(
        (i) => colorAt(before, i).contrast(colorAt(after, i)) >= LEAST.contrast,
      );
    await expect
      .poll(async () => standingOut(await picture()).length, name)
      .toBeGreaterThan(LEAST.pixels);
  }

  extend([a11y]);
  await openApp(page, { path: '/nerd', places: [DENVER, SPRINGFIELD] });
  await choose('radio', 'Show Springfield, IL');
  await press(page, /^Climate/);
  await choose('tab', 'Any day');
  const markOn = (name) =>
    page.getByRole('button', { name }).first().locator('path').getAttribute('d');
  expect(await markOn(/May \d+, .* above normal$/)).not.toBe(
    await markOn(/May \d+, .* below normal$/),
  );
  await press(page, 'Back');
  await choose('tab', 'Settings');
  await choose('radio', 'Metric');
  await press(page, /^Nerd board/);
  await choose('checkbox', 'Feels like');
});
