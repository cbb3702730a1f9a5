import { fireEvent, screen } from 'expo-router/testing-library';
import { sourceOf } from '../../dev/sources/catalog';
import { madeUpStation } from '../support/madeUpClimate';
import { renderApp } from '../support/renderApp';
import { acisServing } from '../support/sampleClimate';
import { recording, reply } from '../support/services';

const PATIENT = { timeout: 20_000 };

test('the Nerd list fetches nothing, and a screen reader steps through a climate chart', async () => {
  const acis = acisServing([madeUpStation({ from: '2019-01-01' })]);
  const { fetch, urls } = recording(async (url, options) =>
    sourceOf(url) === 'climate' ? acis(url, options) : reply('', 404),
  );
  await renderApp('/nerd', { fetch });
  const row = await screen.findByText('Climate');
  expect(urls).toEqual([]);

  await fireEvent.press(row);
  const summaries = {
    Today: /^Highs have run/,
    Records: /record high and low/,
    Trends: /^A stripe/,
    Year: /^Each day’s/,
  };
  let chart;
  for (const [section, summary] of Object.entries(summaries)) {
    await fireEvent.press(await screen.findByText(section, {}, PATIENT));
    chart = await screen.findByLabelText(summary, {}, PATIENT);
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  }

  const step = (actionName) =>
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
  await step('increment');
  await step('increment');
  expect(chart).toHaveAccessibilityValue({ text: /^Jan 2, 2026, Low \/ high \d+° \/ \d+°/ });
  await step('decrement');
  expect(chart).toHaveAccessibilityValue({ text: /^Jan 1, 2026/ });
});
