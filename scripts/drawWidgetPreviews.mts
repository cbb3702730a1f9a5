/** Takes the pictures for Android's widget picker from a running preview, whose address it is given. */
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/support/chromium';
import { SPRINGFIELD } from '../test/support/places';
import { openApp } from '../test/support/preview';

const PICTURES = {
  Now: 'Now, small',
  RainSoon: 'Rain soon, small',
  StateMap: 'State map, medium',
  NerdBoard: 'Nerd board, small',
};

const [baseURL = 'http://localhost:8081'] = process.argv.slice(2);
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ baseURL, locale: 'en-US', deviceScaleFactor: 2 });
page.setDefaultTimeout(120_000);
await openApp(page, { places: [SPRINGFIELD], options: { scenario: 'storms' } });
await page.getByLabel('Show widgets').check();
await page.locator('figure img[src]').first().waitFor();
await page.addStyleTag({ content: 'body, .panel, .wallpaper { background: none !important }' });
for (const [kind, name] of Object.entries(PICTURES)) {
  const path = `assets/widgets/${kind}.png`;
  await page.getByRole('figure', { name }).screenshot({ path, omitBackground: true });
}
await browser.close();
