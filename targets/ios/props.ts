/**
 * Turns a feed into timeline entries. A layout can use nothing but its props, and every widget of a
 * kind gets the same ones, so each entry carries the colors and every place. Lists take the place of
 * objects, because their keys would be a fifth of the store.
 */
import { QUANTITIES, unitOf, type Look } from '../../core/quantities';
import { widgetLink } from '../../core/widgets/links';
import { READINGS, type Reading } from '../../core/widgets/readings';
import {
  ASK_TO_OPEN,
  MAP_PICTURE,
  type Card,
  type WidgetFeed,
  type WidgetKind,
} from '../../core/widgets/types';
import { keepUnitsWithFigures } from '../../core/wording';
import { SKY_GRADIENTS } from '../../theme/looks';
import { INKS, type Inks } from '../inks';
import { symbolOf } from './symbols';

const FACES = {
  Now: ({ temp, condition, sentence, range, since, sky, isNight, tone }: Card<'Now'>) => ({
    temp,
    condition,
    sentence: keepUnitsWithFigures(sentence),
    range,
    since,
    symbol: symbolOf(sky, isNight),
    gradient: SKY_GRADIENTS[tone],
  }),
  RainSoon: ({ line, bars, axis }: Card<'RainSoon'>) => ({
    line: keepUnitsWithFigures(line),
    bars,
    axis,
  }),
  StateMap: ({ state, picture, pin, credits }: Card<'StateMap'>) => ({
    state,
    picture,
    credits,
    size: MAP_PICTURE,
    pins: pin ? [pin] : [],
  }),
  NerdBoard: ({ figures }: Card<'NerdBoard'>) => ({ figures: figures.join(' ') }),
};

const inkList = ({ text, muted, ground, wash, rain }: Inks) =>
  [text, muted, ground, wash, rain] as const;

export type Face<Kind extends WidgetKind> = ReturnType<(typeof FACES)[Kind]>;

export interface WidgetProps extends Pick<WidgetFeed, 'kind' | 'activeId' | 'appearance'> {
  ask: string;
  /** Lacks only the place's id. */
  link: string;
  inks: Record<Look, ReturnType<typeof inkList>>;
  /** The cards as a table. A place with no data has an empty row. */
  fields: string[];
  rows: Record<string, unknown[]>;
  /** The readings picked in Settings, then what goes with each of a card's figures. */
  picked?: Reading[];
  readings?: [id: Reading, name: string, unit: string, light: string, dark: string][];
  /** The address of the logo that the terrain's provider requires. */
  logo?: string;
}

/** What the user chose under Edit Widget. A value that names no place or reading follows the app. */
export type WidgetOptions = Partial<Record<'place' | ReadingSlot, string | null>>;

export const READING_SLOTS = ['first', 'second', 'third', 'fourth'] as const;
export type ReadingSlot = (typeof READING_SLOTS)[number];

export const emptyProps = (kind: WidgetKind): WidgetProps => ({
  kind,
  activeId: '',
  appearance: 'system',
  ask: ASK_TO_OPEN,
  link: widgetLink(kind),
  inks: { light: inkList(INKS.light), dark: inkList(INKS.dark) },
  fields: [],
  rows: {},
});

const boardProps = ({ readings, units }: WidgetFeed): Partial<WidgetProps> => ({
  picked: readings,
  readings: READINGS.map((id) => {
    const { name, color } = QUANTITIES[id];
    return [id, name, unitOf(id, units), color.light, color.dark];
  }),
});

function tableOf({ kind, places }: WidgetFeed, cards: Card<WidgetKind>[]) {
  const faceOf = FACES[kind] as (card: Card<WidgetKind>) => object;
  const records = new Map(
    cards.map((card) => [card.id, { name: card.name, stamp: card.stamp, ...faceOf(card) }]),
  );
  return {
    fields: Object.keys(records.values().next().value ?? {}),
    rows: Object.fromEntries(places.map(({ id }) => [id, Object.values(records.get(id) ?? {})])),
  };
}

export function timelineEntries(feed: WidgetFeed, logo?: string) {
  const { kind, activeId, appearance } = feed;
  const shared = {
    ...emptyProps(kind),
    activeId,
    appearance,
    ...(kind === 'NerdBoard' && boardProps(feed)),
    ...(logo && { logo }),
  };
  return feed.timeline.map(({ from, shown }) => ({
    date: new Date(from),
    props: { ...shared, ...tableOf(feed, shown) } satisfies WidgetProps,
  }));
}
