/** The Map tab in a browser: its requests answered from the samples, and what it draws. */
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { ScreenPoint } from '../../core/map/scene';
import type { Fetch } from '../../core/services';
import { sourceOf } from '../../dev/sources/catalog';
import { sampleRadarBody } from './sampleRadar';
import { sampleTile } from './sampleTerrain';
import { reply } from './services';

/** Real terrain and real radar. `others` answers the rest. */
export const realMapData =
  (now: number, others: Fetch = async () => reply('', 404)): Fetch =>
  async (url, options) => {
    const body = sourceOf(url) === 'terrain' ? sampleTile(url) : await sampleRadarBody(url, now);
    return body ? reply(body) : others(url, options);
  };

export async function longPress(page: Page, { x, y }: ScreenPoint): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect
    .poll(async () => {
      const marker = await page.getByTestId('spot-marker').boundingBox();
      return Math.hypot(marker!.x + marker!.width / 2 - x, marker!.y + marker!.height / 2 - y);
    })
    .toBeLessThan(4);
  await page.mouse.up();
}

type ColorTest = (r: number, g: number, b: number) => boolean;

/** Between the controls of a 390 by 844 screen. */
const MAP_ROOM = { x: 0, y: 130, width: 390, height: 450 };

/** The share of the map whose color passes a test. */
export async function shareOfMap(page: Page, passes: ColorTest): Promise<number> {
  const { data } = PNG.sync.read(await page.screenshot({ clip: MAP_ROOM }));
  let count = 0;
  for (let i = 0; i < data.length; i += 4) {
    if (passes(data[i]!, data[i + 1]!, data[i + 2]!)) count++;
  }
  return count / (data.length / 4);
}
