import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { range, sum } from 'd3-array';
import { beforeAll, describe, expect, test } from 'vitest';
import { pointKey } from '../../core/geo';
import { WIDGET_KINDS } from '../../core/widgets/types';
import { childrenOf, modifierOf, renderWidget } from '../../dev/widgets/runtime';
import { timelineEntries } from '../../targets/ios/props';
import { LOOKS } from '../../theme/looks';
import config from '../../app.config';
import { DENVER, NORTON, SPRINGFIELD } from '../support/places';
import { feedsFor, LAYOUT_CASES, WRITTEN_AT } from '../support/widgets';

const [, { widgets: configured }] = config.plugins.find(([name]) => name === 'expo-widgets');
const SIZES = configured.flatMap(({ name, ios }) =>
  ios.supportedFamilies.map((family) => [name, family]),
);
const read = (path) => readFileSync(path, 'utf8');

let runtime;
beforeAll(() => {
  execFileSync(process.execPath, ['dev/widgets/buildRuntime.js']);
  const realm = runInNewContext(`${read('dev/public/widget-runtime.js')}\n;globalThis`);
  runtime = { realm, ...JSON.parse(read('dev/public/widget-layouts.json')) };
}, 300_000);

const render = (feeds, kind, changes) =>
  renderWidget(runtime, {
    kind,
    feed: feeds[kind],
    family: 'systemMedium',
    time: WRITTEN_AT,
    look: 'light',
    options: { place: 'app' },
    ...changes,
  });
const nodesIn = (node) => [node, ...childrenOf(node).flatMap(nodesIn)];
const wordsIn = (node) => nodesIn(node).flatMap(({ props }) => props.text ?? []);

describe.each(LAYOUT_CASES)('$title', ({ given, ageMs = 0, says, circle }) => {
  test.each(['light', 'dark'])('every widget renders in the %s look', async (look) => {
    const feeds = await feedsFor(given);
    for (const [kind, family] of SIZES) {
      const tree = render(feeds, kind, { family, look, time: WRITTEN_AT + ageMs });
      if (family === 'accessoryCircular') expect(wordsIn(tree)).toEqual(circle);
      else expect(wordsIn(tree).join('|')).toContain(says[kind]);
      if (ageMs === 0) expect(wordsIn(tree).join()).not.toContain('As of');

      // Text of a fixed size with a line limit cannot push its neighbors out, at any text setting.
      for (const text of nodesIn(tree).filter(({ type }) => type === 'TextView')) {
        const least = modifierOf(text, 'font').size * modifierOf(text, 'minimumScaleFactor').factor;
        expect(least).toBeGreaterThan(10.99);
        expect(modifierOf(text, 'lineLimit').limit).toBeGreaterThan(0);
      }
    }
  });
});

test('the extension’s Swift knows every view and modifier that the layout uses', async () => {
  const swift = [
    'expo-widgets/ios/Widgets/ViewRenderer.swift',
    'expo-widgets/ios/Widgets/WidgetModifiers.swift',
    '@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
    '@expo/ui/ios/Modifiers/View+ModifierArray.swift',
  ].map((file) => read(`node_modules/${file}`));
  const feeds = await feedsFor({ rates: [0, 0.1, 0.2] });
  const nodes = SIZES.flatMap(([kind, family]) =>
    [feeds, {}].flatMap((own) => nodesIn(render(own, kind, { family }))),
  );
  const names = nodes.flatMap(({ type, props }) => [
    type,
    ...(props.modifiers ?? []).map(({ $type }) => $type),
  ]);
  expect([...new Set(names)].filter((name) => !swift.join().includes(`"${name}"`))).toEqual([]);
});

test('before the app has ever run, every widget asks for it to be opened', () => {
  for (const [kind, family] of SIZES) {
    expect(wordsIn(render({}, kind, { family, options: { place: null } }))).toEqual([
      expect.stringMatching(/^Open/),
    ]);
  }
});

test('a widget shows its own place, and the active one once that is deleted', async () => {
  const feeds = await feedsFor({ places: [SPRINGFIELD, DENVER], unfetched: [NORTON] });
  const widgetFor = (place) => render(feeds, 'Now', { options: { place } });
  expect(wordsIn(widgetFor(DENVER.id))).toContain('Denver, CO');
  expect(wordsIn(widgetFor('deleted'))).toContain('Springfield, IL');
  expect(wordsIn(widgetFor(NORTON.id))).toEqual(['Open Plainair to get the weather']);

  const link = new URL(modifierOf(widgetFor(DENVER.id), 'widgetURL').url);
  expect(link.protocol).toBe(`${config.scheme}:`);
  expect(Object.fromEntries(link.searchParams)).toEqual({ kind: 'Now', place: DENVER.id });
});

test.each([
  [{ first: 'app' }, ['Dew point', 'Humidity', 'Wind', 'Pressure']],
  [{ second: 'gust' }, ['Dew point', 'Gusts', 'Wind', 'Pressure']],
  [{ first: 'wind', second: 'wind' }, ['Wind', 'Pressure', 'Dew point', 'Humidity']],
])('a Nerd board set to %o has four distinct readings', async (options, labels) => {
  const [, ...cells] = wordsIn(render(await feedsFor(), 'NerdBoard', { options }));
  expect(cells.filter((_, index) => index % 3 === 0)).toEqual(labels);
});

test.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
  ['dark', 'light', 'dark'],
])('appearance %s on a %s phone gives the %s map', async (appearance, look, expected) => {
  const tree = render(await feedsFor({ settings: { appearance } }), 'StateMap', { look });
  expect(modifierOf(tree, 'containerBackground').style.color).toBe(LOOKS[expected].card);
  expect(nodesIn(tree).flatMap(({ props }) => props.uiImage ?? [])).toEqual([
    `file:///${expected}.png`,
  ]);
});

test('the shared data for ten places fits a property list, in under 200 kB', async () => {
  const places = range(10).map((i) => {
    const point = { lat: 39.7392 + i / 100, lon: -104.9847 };
    return { ...DENVER, ...point, id: pointKey(point), name: 'Colorado Springs, CO' };
  });
  const wet = [
    [13, 20, 70, 'Showers And Thunderstorms'],
    [24, 40, 80, 'Freezing Rain'],
  ];
  // No two hours are alike, so none can share an entry.
  const eachHour = (hour, i) => ({ ...hour, temp: 50 + i, dewpoint: 40, humidity: 60 });
  const feeds = await feedsFor({
    places,
    eachHour,
    weather: { wet, winds: [25] },
    rates: [0, 0, 0, 0, 0.1, 0.2, 0.3],
  });
  const stored = WIDGET_KINDS.map((kind) => [
    runtime.widgets[kind],
    feeds[kind].places,
    timelineEntries(feeds[kind]),
  ]);
  const refuseNull = (key, value) => value ?? expect.unreachable(`${key} has no value`);
  const bytes = sum(stored, (own) => Buffer.byteLength(JSON.stringify(own, refuseNull)));
  expect(feeds.Now.timeline.at(-1).shown).toHaveLength(10);
  expect(bytes).toBeLessThan(200_000);
  expect(Buffer.byteLength(JSON.stringify(feeds))).toBeLessThan(200_000);
});
