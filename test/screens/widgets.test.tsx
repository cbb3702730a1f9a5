/** The phone's own entry from a cold start, with only the native modules stood in for. */
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import React from 'react';
import ReactNative from 'react-native';
import { cacheOf } from '../../core/storage/cache';
import { HOUR_MS } from '../../core/time';
import { readChoice, saveChoice } from '../../core/widgets/choices';
import { WIDGET_KINDS } from '../../core/widgets/types';
import { sampleFetch } from '../../dev/sources/sampleFetch';
import { DENVER, SPRINGFIELD, storeOf } from '../support/places';
import { switchableConnectivity, testServices } from '../support/services';
import { feedsFor, LAYOUT_CASES, WRITTEN_AT } from '../support/widgets';

const { AppRegistry, NativeModules, Platform } = ReactNative;
const mockPhone = { services: null, timelines: {}, placed: [], drawn: {} };

// Each cold start loads the entry afresh, but there must be only one React and one phone.
jest.doMock('react', () => React);
jest.doMock('react-native', () =>
  Object.create(ReactNative, {
    AppRegistry: { value: AppRegistry },
    NativeModules: { value: NativeModules },
  }),
);
jest.mock('../../start', () => ({ start() {} }));
jest.mock('../../platform/services', () => ({
  phoneServices(loadWidgets) {
    const { widgetHost } = jest.requireActual('../../platform/widgets');
    const { services } = mockPhone;
    return Object.assign(services, { widgets: widgetHost(() => loadWidgets(services)) });
  },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-widgets', () => ({
  createWidget: (kind) => ({
    updateTimeline: (entries) => (mockPhone.timelines[kind] = entries),
    setConfigurationParameterEnum() {},
  }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const launcher = (NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => mockPhone.placed.filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (trees, name) => (mockPhone.drawn[name] = trees),
  finishWidgetConfiguration: jest.fn(),
});
const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const components = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();

const started = [];
afterEach(() => started.splice(0).forEach((services) => cacheOf(services).client.clear()));

const widgetInfo = (widgetName, width = 160, height = 190) => ({
  widgetName,
  widgetId: 7,
  width,
  height,
});
const nodesIn = (node) => [node, ...node.children.flatMap(nodesIn)];
const wordsIn = (tree) => nodesIn(tree).flatMap(({ props }) => props.text ?? []);

function coldStart(store, { ageMs = 0, isOnline = true } = {}) {
  const now = () => WRITTEN_AT + ageMs;
  const services = testServices({
    store,
    now,
    fetch: sampleFetch({
      now,
      scenario: 'fair',
      faultOf: (id) => (id === 'radar' ? '404' : undefined),
    }),
    connectivity: switchableConnectivity(isOnline),
    locator: { permission: jest.fn(), askPermission: jest.fn(), position: jest.fn() },
  });
  Object.assign(mockPhone, { services, timelines: {}, drawn: {} });
  started.push(services);
  jest.isolateModules(() => jest.requireActual('../../index'));
  return {
    services,
    runTask: defineTask.mock.lastCall[1],
    sendEvent: headlessTasks.mock.lastCall[1](),
    Setup: components.mock.lastCall[1](),
  };
}

describe('the background task', () => {
  const shownNow = () =>
    Platform.OS === 'ios'
      ? mockPhone.timelines.Now[0].props.rows.device
      : wordsIn(mockPhone.drawn.Now.light);

  test('refills the widgets and feeds the scorecard with no screen and no location, then works offline', async () => {
    mockPhone.placed = [widgetInfo('Now')];
    const store = storeOf([{ ...SPRINGFIELD, id: 'device', isDevice: true }], {
      locationMode: 'device',
    });
    const { services, runTask } = coldStart(store);
    expect(await runTask()).toBe(1);
    expect(shownNow().join()).toMatch(/^Springfield, IL,+\d+°/);
    expect(await store.getItem('plainair.scorecard')).toContain('2026-05-08');
    for (const call of Object.values(services.locator)) expect(call).not.toHaveBeenCalled();

    expect(await coldStart(store, { ageMs: 3 * HOUR_MS, isOnline: false }).runTask()).toBe(1);
    expect(shownNow()).toContain('As of 10:15 am');
  });

  test('leaves the widgets as they are when the store cannot be read', async () => {
    const store = {
      ...storeOf([]),
      getItem: () => Promise.reject(new Error('The phone is locked')),
    };
    expect(await coldStart(store).runTask()).toBe(2);
    expect([mockPhone.timelines, mockPhone.drawn]).toEqual([{}, {}]);
  });
});

/** The most height that a node can take, by Roboto's metrics. One with a weight takes what is left. */
function heightOf({ type, props, children }) {
  if (type === 'TextWidget') return props.fontSize * (1.33 + 1.172 * (props.maxLines - 1));
  const heights = children.map(heightOf);
  const gap = props.separator?.size ?? 0;
  const stacked = heights.reduce((sum, height) => sum + height + gap, -gap);
  const inner = props.orientation === 'VERTICAL' ? stacked : Math.max(...heights);
  return (
    Math.max(inner, Number(props.height) || props.imageHeight || 0) + 2 * (props.padding?.top ?? 0)
  );
}

if (Platform.OS === 'android') {
  beforeEach(() => void (mockPhone.placed = []));

  async function phoneShowing(given, options) {
    const phone = coldStart(storeOf(given?.places ?? []), options);
    const surface = await phone.services.widgets.surface();
    for (const feed of Object.values(await feedsFor(given))) await surface.publish(feed);
    async function redraw(...info) {
      mockPhone.drawn = {};
      await phone.sendEvent({ widgetAction: 'WIDGET_UPDATE', ...widgetInfo(...info) });
      return mockPhone.drawn[info[0]];
    }
    return { ...phone, redraw };
  }

  test.each(LAYOUT_CASES)(
    'every layout renders and fits: $title',
    async ({ given, ageMs, says }) => {
      const { redraw } = await phoneShowing(given, { ageMs });
      for (const kind of WIDGET_KINDS) {
        const leastWidth = kind === 'StateMap' ? 250 : 140;
        for (const [width, height] of [
          [leastWidth, 140],
          [leastWidth, 210],
          [310, 140],
          [340, 400],
        ]) {
          const { light, dark } = await redraw(kind, width, height);
          expect(wordsIn(light).join('|')).toContain(says[kind]);
          expect(wordsIn(dark)).toEqual(wordsIn(light));
          expect(dark.props.backgroundGradient).not.toEqual(light.props.backgroundGradient);
          expect(heightOf(light)).toBeLessThanOrEqual(height);
          expect(
            nodesIn(light).filter(({ props }) => props.allowFontScaling || props.fontSize < 11),
          ).toEqual([]);
        }
      }
    },
  );

  test('Rain soon gives a time, which stays true between redraws', async () => {
    const { redraw } = await phoneShowing({ rates: [0, 0, 0.1, 0.1] });
    const { props } = (await redraw('RainSoon')).light;
    expect(props.accessibilityLabel).toBe('Springfield, IL, Rain around 10:35 am');
  });

  test('a widget whose place was deleted follows the active one, and a removed one is forgotten', async () => {
    const { services, redraw, sendEvent } = await phoneShowing();
    await saveChoice(services, { widgetId: 7, placeId: DENVER.id, readings: null });
    const { light } = await redraw('Now');
    expect(wordsIn(light)).toContain('Springfield, IL');
    expect(light.props.clickActionData.uri).toBe(
      'plainair://widget?kind=Now&place=39.8017%2C-89.6437',
    );

    await sendEvent({ widgetAction: 'WIDGET_DELETED', ...widgetInfo('Now') });
    expect(await readChoice(services, 7)).toMatchObject({ placeId: null });
  });

  test('the setup screen gives a widget its own place and exactly four readings', async () => {
    const { Setup } = coldStart(storeOf([SPRINGFIELD, DENVER]));
    const press = async (role, name) =>
      userEvent.press(await screen.findByRole(role, { name }, { timeout: 60_000 }));
    await render(<Setup widgetInfo={widgetInfo('NerdBoard')} />);
    await press('radio', 'Denver, CO');
    await press('checkbox', 'Humidity');
    await press('button', 'Save');
    expect(screen.getByText('Pick 4 readings')).toBeOnTheScreen();
    expect(launcher.finishWidgetConfiguration).not.toHaveBeenCalled();

    await press('checkbox', 'Gusts');
    await press('button', 'Save');
    await waitFor(() => expect(launcher.finishWidgetConfiguration).toHaveBeenCalledWith(7, 'ok'), {
      timeout: 60_000,
    });
    expect(wordsIn(mockPhone.drawn.NerdBoard.light).join()).toMatch(
      /^Denver, CO,Dew point.*Wind.*Gusts.*Pressure/,
    );
  });
}
