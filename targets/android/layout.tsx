/** Any Android widget: picks its place's card for the moment, and frames the face for its kind. */
import type { ReactNode } from 'react';
import { FlexWidget, type ColorProp, type WidgetRepresentation } from 'react-native-android-widget';
import { skyShapes } from '../../core/forecast/skyShapes';
import type { Look } from '../../core/quantities';
import type { WidgetChoice } from '../../core/widgets/choices';
import { widgetLink } from '../../core/widgets/links';
import { shownAt } from '../../core/widgets/timeline';
import { ASK_TO_OPEN, type WidgetFeed, type WidgetKind } from '../../core/widgets/types';
import { ON_SKY, SKY_GRADIENTS, SKY_PAINT } from '../../theme/looks';
import { RADIUS, SPACE } from '../../theme/tokens';
import { INKS } from '../inks';
import { boardCells, NerdBoard } from './NerdBoard';
import { Now } from './Now';
import { Box, SkyIcon, Words } from './parts';
import { RainSoon } from './RainSoon';
import { StateMap } from './StateMap';

const MARGIN = SPACE.cards;
/** The least size in app.config.ts. A launcher reports 0 until it has measured the widget. */
const LEAST_SIZE = 140;
const WIDE_FROM = 310;

interface WidgetState {
  kind: WidgetKind;
  /** In dp. */
  width: number;
  height: number;
  feed: WidgetFeed | null;
  choice: WidgetChoice;
  now: number;
}

interface Content {
  face: ReactNode;
  /** The widget reaches the launcher as a bitmap, so a screen reader has only these words. */
  spoken: string[];
  /** From top to bottom, in place of the plain ground. */
  gradient?: readonly string[];
}

const placeIdOf = ({ feed, choice }: WidgetState) =>
  feed?.places.find(({ id }) => id === choice.placeId)?.id ?? feed?.activeId;

function contentOf(state: WidgetState, look: Look): Content | undefined {
  const { feed, choice, now } = state;
  const room = {
    look,
    ink: INKS[look],
    width: Math.max(state.width, LEAST_SIZE) - 2 * MARGIN,
    height: Math.max(state.height, LEAST_SIZE) - 2 * MARGIN,
    isWide: state.width >= WIDE_FROM,
  };
  const cardIn = <Kind extends WidgetKind>({ timeline }: WidgetFeed<Kind>) =>
    shownAt(timeline, now)?.find(({ id }) => id === placeIdOf(state));

  switch (feed?.kind) {
    case 'Now': {
      const card = cardIn<'Now'>(feed);
      if (!card) return;
      const sky = SKY_GRADIENTS[card.tone];
      return {
        face: <Now {...room} card={card} ink={{ ...room.ink, ...ON_SKY }} />,
        spoken: [card.name, card.temp, card.sentence, ...card.range, card.stamp],
        gradient: look === 'dark' ? [sky[1], room.ink.ground] : sky,
      };
    }
    case 'RainSoon': {
      const card = cardIn<'RainSoon'>(feed);
      if (!card) return;
      return {
        face: <RainSoon {...room} card={card} />,
        spoken: [card.name, card.clockLine ?? card.line, card.stamp],
      };
    }
    case 'StateMap': {
      const card = cardIn<'StateMap'>(feed);
      if (!card) return;
      return {
        face: <StateMap {...room} card={card} />,
        spoken: [`Map of ${card.state}`, card.stamp],
      };
    }
    case 'NerdBoard': {
      const card = cardIn<'NerdBoard'>(feed);
      if (!card) return;
      const cells = boardCells(card, choice.readings ?? feed.readings, feed.units);
      const readings = cells.map(({ name, figure, unit }) => `${name} ${figure} ${unit}`);
      return {
        face: <NerdBoard {...room} card={card} cells={cells} />,
        spoken: [card.name, ...readings, card.stamp],
      };
    }
  }
}

const askToOpen = (look: Look): Content => ({
  face: (
    <Box alignItems="center" flexGap={SPACE.sm}>
      <SkyIcon shapes={skyShapes('partlyCloudy', false, SKY_PAINT)} size={40} />
      <Words
        text={ASK_TO_OPEN}
        size={14}
        weight="500"
        align="center"
        lines={3}
        color={INKS[look].text}
      />
    </Box>
  ),
  spoken: [ASK_TO_OPEN],
});

function inLook(state: WidgetState, look: Look) {
  const { face, spoken, gradient = [] } = contentOf(state, look) ?? askToOpen(look);
  const [from = INKS[look].ground, to = from] = gradient;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: widgetLink(state.kind, placeIdOf(state)) }}
      accessibilityLabel={spoken.filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        padding: MARGIN,
        borderRadius: RADIUS.card,
        backgroundGradient: {
          from: from as ColorProp,
          to: to as ColorProp,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      {face}
    </FlexWidget>
  );
}

/** The launcher holds both, and shows the one for the phone's own look. */
export function widgetLayout(state: WidgetState): WidgetRepresentation {
  const appearance = state.feed?.appearance ?? 'system';
  if (appearance !== 'system') return inLook(state, appearance);
  return { light: inLook(state, 'light'), dark: inLook(state, 'dark') };
}
