/** Where a tap on a widget leads. */
import type { WidgetKind } from './types';

const SCREENS = new Map<string, string>(
  Object.entries({
    Now: '/',
    RainSoon: '/map',
    StateMap: '/map',
    NerdBoard: '/nerd/charts',
  } satisfies Record<WidgetKind, string>),
);

/** The place comes last, so that an iOS layout can add it to the link for no place. */
export const widgetLink = (kind: WidgetKind, placeId = '') =>
  `plainair://widget?kind=${kind}&place=${encodeURIComponent(placeId)}`;

export const screenOf = (kind = '') => SCREENS.get(kind) ?? '/';
