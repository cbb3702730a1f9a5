/** Draws the app's icon, its Android foreground and the splash image from `assets/mark.svg`. */
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/support/chromium';

const SIZE = 1024;
const GROUND = 'background: #0B6E6B';

const PICTURES = {
  icon: { frame: GROUND, scale: 1.3 },
  mark: { frame: '', scale: 1 },
  splash: { frame: `${GROUND}; border-radius: 23%`, scale: 1.3 },
};

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, { frame, scale }] of Object.entries(PICTURES)) {
  await page.setContent(
    `<div style="position: fixed; inset: 0; ${frame}"><div style="scale: ${scale}">${mark}</div></div>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
