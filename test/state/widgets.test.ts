import { expect, test, vi } from 'vitest';
import { changeSettings } from '../../core/settings';
import { pause } from '../../core/waiting';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { useWeather } from '../../state/weather';
import { WidgetRefill } from '../../state/widgets';
import { SPRINGFIELD, storeOf } from '../support/places';
import { renderHook } from '../support/renderHook';
import { memoryWidgets, testServices } from '../support/services';
import { WRITTEN_AT } from '../support/widgets';

vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));

function useHome() {
  WidgetRefill();
  return useWeather(SPRINGFIELD).outlook;
}

test('widgets are written only after Home has loaded, and again when the readings change', async () => {
  const now = () => WRITTEN_AT;
  const answer = sampleFetch({ now, scenario: 'fair' });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const fetch = (url, options) => held.then(() => answer(url, options));
  const widgets = memoryWidgets({ placed: [] });
  const loadWidgetCode = vi.spyOn(widgets, 'surface');
  const schedule = vi.spyOn(widgets, 'scheduleRefills').mockRejectedValue(new Error('Restricted'));
  const services = testServices({ now, fetch, widgets, store: storeOf([SPRINGFIELD]) });
  const written = (read) => expect.poll(read, { timeout: 30_000 });

  const home = renderHook(services, useHome, {});
  await pause(1600);
  expect(loadWidgetCode).not.toHaveBeenCalled();

  release();
  const { sentence } = await home.until(
    ({ current, hours, days }) => current.pressure && hours[0] && days[0],
  );
  await written(() => widgets.feeds.Now?.timeline[0].shown[0].sentence).toBe(sentence);
  expect(schedule).toHaveBeenCalled();

  const nerdReadings = ['temp', 'gust', 'pop', 'cloud'];
  await changeSettings(services, { nerdReadings });
  await written(() => widgets.feeds.NerdBoard?.readings).toEqual(nerdReadings);
});
