import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import * as z from 'zod/mini';
import { asJson, request } from '../../../core/sources/request';
import { withUserAgent } from '../../../core/sources/userAgent';
import { reply, switchableConnectivity, testServices } from '../../support/services';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** The result or the kind of failure, and the time of each attempt. */
async function outcomeOf(answer, overrides = {}) {
  const times = [];
  const fetch = async () => answer(times.push(Date.now()));
  const source = { url: '', maxBytes: 100, read: asJson(z.object({ temp: z.number() })) };
  const result = request({ services: testServices({ fetch, ...overrides }) }, source).catch(
    (e) => e.kind,
  );
  await vi.runAllTimersAsync();
  return [await result, times];
}

test('a server error is tried twice more, with pauses', async () => {
  expect(await outcomeOf(() => reply('', 503))).toEqual(['status', [0, 400, 1600]]);
});

test('a server error that passes is not seen', async () => {
  const answer = (attempt) => (attempt === 1 ? reply('', 500) : reply({ temp: 5 }));
  expect(await outcomeOf(answer)).toEqual([{ temp: 5 }, [0, 400]]);
});

test.each([403, 429])('a %i is tried once more, after five seconds', async (status) => {
  expect(await outcomeOf(() => reply('', status))).toEqual(['status', [0, 5000]]);
});

test.each([
  ['a 404', () => reply('', 404), 'status'],
  ['another shape', () => reply({ temp: 'warm' }), 'shape'],
  ['a reply past the cap', () => reply({ temp: 5, more: 'x'.repeat(100) }), 'tooLarge'],
  ['a reply that never comes', () => new Promise(() => {}), 'timeout'],
])('%s fails without a retry', async (_, answer, kind) => {
  expect(await outcomeOf(answer)).toEqual([kind, [0]]);
});

test('a reply that announces too great a length is not downloaded', async () => {
  const text = vi.fn();
  const [kind] = await outcomeOf(() => ({ status: 200, headers: { get: () => '101' }, text }));
  expect(kind).toBe('tooLarge');
  expect(text).not.toHaveBeenCalled();
});

test('offline, nothing is sent', async () => {
  const connectivity = switchableConnectivity(false);
  expect(await outcomeOf(() => reply({ temp: 5 }), { connectivity })).toEqual(['offline', []]);
});

test('the phone names the app and a contact', async () => {
  const send = vi.fn();
  await withUserAgent(send, '1.2.0', 'app.plainair')('url', { headers: { Accept: 'text/plain' } });
  expect(send).toHaveBeenCalledWith('url', {
    headers: { Accept: 'text/plain', 'User-Agent': 'Plainair/1.2.0 (app.plainair)' },
  });
});
