/** Opens the built preview in a page, for browser flows, benchmarks and screenshots. */
import type { Page } from '@playwright/test';
import type { Place } from '../../core/places/place';
import type { Fetch } from '../../core/services';
import type { Settings } from '../../core/settings';
import type { PreviewOptions } from '../../dev/options';
import { LIVE_KEY, OPTIONS_KEY } from '../../dev/storageKeys';
import { storedUser } from './places';

/** A Thursday, 10:10 am in Chicago. */
export const SAMPLE_NOW = Date.parse('2026-05-07T15:10:00Z');

export interface Visit {
  path?: string;
  /** Left out, the app is a fresh install. */
  places?: Place[];
  settings?: Partial<Settings>;
  options?: Partial<PreviewOptions>;
  /** The clock stands still at this time, and timers run as usual. Null leaves the real clock. */
  now?: number | null;
  /** Turns live mode on, and answers each request that leaves the page. */
  live?: Fetch;
}

export async function openApp(page: Page, visit: Visit = {}): Promise<void> {
  const { path = '/', places, settings, options = {}, now = SAMPLE_NOW, live } = visit;
  const items = {
    ...(places && storedUser(places, settings)),
    [OPTIONS_KEY]: JSON.stringify(options),
    [LIVE_KEY]: live ? 'live' : 'sample',
  };
  // Only once, so that a reload finds what the app has stored since.
  await page.addInitScript((seeded) => {
    if (localStorage.length === 0) Object.assign(localStorage, seeded);
  }, items);
  if (now !== null) await page.clock.setFixedTime(now);
  if (live) await answerRequests(page, live);
  await page.goto(path);
}

const answerRequests = (page: Page, answer: Fetch) =>
  page.route(/^https:/, async (route, request) => {
    const reply = await answer(request.url(), {
      method: request.method() === 'POST' ? 'POST' : 'GET',
      headers: request.headers(),
      body: request.postData() ?? undefined,
      signal: new AbortController().signal,
    });
    await route.fulfill({
      status: reply.status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      body: Buffer.from(await reply.arrayBuffer()),
    });
  });

/** Opens the dev panel, lets the test use it, and closes it again. */
export async function inDevPanel(page: Page, change: () => Promise<unknown>): Promise<void> {
  await page.locator('.tag').click();
  await change();
  await page.locator('.tag').click();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const press = (page: Page, name: string | RegExp) => button(page, name).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** From an open Places screen. */
export async function addTown(page: Page, name: string): Promise<void> {
  await page.getByTestId('place-search').fill(name);
  await page.getByTestId('search-result').filter({ hasText: name }).first().click();
}
