/** Names each box of the preview's page that a phone would give another size. */
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

const [yoga] = buildSync({
  entryPoints: ['test/support/yogaLayout.js'],
  bundle: true,
  format: 'esm',
  write: false,
}).outputFiles;

export async function phoneFaults(page: Page): Promise<string[]> {
  if (await page.evaluate('!window.yogaFaults')) {
    await page.addScriptTag({ content: yoga.text, type: 'module' });
    await page.waitForFunction('window.yogaFaults');
  }
  return page.evaluate('yogaFaults()');
}
