/**
 * Every iOS widget. Babel turns this function into text that the extension runs by itself, where
 * nothing of this module exists but the SwiftUI names. That is why all its parts are inside it.
 */
import {
  AccessoryWidgetBackground,
  Circle,
  HStack,
  Image,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
// prettier-ignore
import {
  accessibilityElement, containerBackground, font, foregroundStyle, frame, layoutPriority, lineLimit,
  minimumScaleFactor, multilineTextAlignment, offset, padding, resizable,
  widgetAccentedRenderingMode, widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';
import type { CardHeading } from '../../core/widgets/types';
import type { Face, WidgetOptions, WidgetProps } from './props';

/** Only the face of the widget's own kind is there, and only that one is read. */
type AnyCard = CardHeading & Face<'Now'> & Face<'RainSoon'> & Face<'StateMap'> & Face<'NerdBoard'>;
type Weight = 'regular' | 'medium' | 'semibold' | 'bold' | 'heavy';

export function layout(props: WidgetProps, environment: WidgetEnvironment<WidgetOptions>) {
  'widget';
  const { widgetFamily: family, colorScheme = 'light', configuration: options } = environment;
  const placeId = options.place && props.rows[options.place] ? options.place : props.activeId;
  const values = props.rows[placeId] ?? [];
  const card = Object.fromEntries(values.map((value, i) => [props.fields[i], value])) as AnyCard;

  const isSmall = family === 'systemSmall';
  const isOnLockScreen = family === 'accessoryCircular' || family === 'accessoryRectangular';
  const isOnSky = props.kind === 'Now' && values.length > 0;
  const look = props.appearance === 'system' ? colorScheme : props.appearance;
  const [ink, faint, paper, wash, rain] = props.inks[isOnSky || isOnLockScreen ? 'dark' : look];
  const muted = isOnSky || isOnLockScreen ? ink : faint;

  // Text shrinks to fit, but never under 11 points.
  const text = (words: string, size: number, weight: Weight, color = ink, lines = 1) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(lines),
        minimumScaleFactor(Math.max(11 / size, 0.6)),
        layoutPriority(lines > 1 ? 1 : 0),
      ]}
    >
      {words}
    </Text>
  );
  const note = (words: string) => words !== '' && text(words, 11, 'regular', muted);
  const symbol = (size: number) => <Image systemName={card.symbol} size={size} color={ink} />;
  const gap = <Spacer minLength={0} />;
  const row = (spacing: number, parts: ReactNode[]) => <HStack spacing={spacing}>{parts}</HStack>;
  const stack = (spacing: number, parts: ReactNode[]) => <VStack spacing={spacing}>{parts}</VStack>;
  const column = (spacing: number, parts: ReactNode[]) => (
    <VStack alignment="leading" spacing={spacing}>
      {parts}
    </VStack>
  );
  const name = () => text(card.name, 13, 'semibold', muted);
  const stamp = () => <HStack modifiers={[layoutPriority(1)]}>{note(card.stamp)}</HStack>;
  const heading = () => row(4, [name(), gap, !isSmall && stamp()]);

  function ask() {
    const mark = (
      <Image systemName="cloud.sun.fill" size={isOnLockScreen ? 18 : 30} color={muted} />
    );
    if (family === 'accessoryCircular') return circle([mark, text('Open', 12, 'semibold')]);
    if (isOnLockScreen) return row(8, [mark, text(props.ask, 13, 'semibold', ink, 2)]);
    return (
      <VStack spacing={8} modifiers={[multilineTextAlignment('center')]}>
        {[mark, text(props.ask, 14, 'semibold', ink, 3)]}
      </VStack>
    );
  }

  function circle(parts: ReactNode[]) {
    return (
      <ZStack>
        <AccessoryWidgetBackground />
        {stack(0, parts)}
      </ZStack>
    );
  }

  function now() {
    const { temp, condition, sentence, since } = card;
    const range = card.range.join('  ');
    if (family === 'accessoryCircular') {
      return circle([symbol(since ? 13 : 17), text(temp, since ? 18 : 21, 'bold'), note(since)]);
    }
    if (isOnLockScreen) {
      return column(1, [
        row(4, [symbol(14), text(`${temp} ${condition}`, 15, 'semibold'), gap]),
        text(card.name, 13, 'regular'),
        text(card.stamp || range, 13, 'regular'),
      ]);
    }
    if (isSmall) {
      const extremes = card.range.map((extreme) => text(extreme, 12, 'medium'));
      return column(0, [
        row(2, [name(), gap, symbol(16)]),
        row(6, [text(temp, 34, 'heavy'), column(0, extremes)]),
        gap,
        text(sentence, 13, 'medium', ink, card.stamp ? 3 : 4),
        note(card.stamp),
      ]);
    }
    const summary = column(1, [text(condition, 13, 'semibold'), text(range, 13, 'regular')]);
    return column(2, [
      heading(),
      text(sentence, 18, 'semibold', ink, 2),
      gap,
      row(10, [text(temp, 40, 'heavy'), summary, gap, symbol(32)]),
    ]);
  }

  function rainSoon() {
    const full = isSmall ? 26 : 42;
    const block = (color: string, height: number) => (
      <RoundedRectangle cornerRadius={4} modifiers={[foregroundStyle(color), frame({ height })]} />
    );
    const bars = card.bars.map((bar, i) => (
      <ZStack key={i} alignment="bottom">
        {block(wash, full)}
        {bar > 0 && block(rain, Math.max((full * bar) / 100, 3))}
      </ZStack>
    ));
    const axis = card.axis.flatMap((label) => [gap, note(label)]).slice(1);
    return column(2, [
      heading(),
      text(card.line, isSmall ? 16 : 21, 'bold', ink, isSmall ? 3 : 1),
      gap,
      row(isSmall ? 3 : 5, bars),
      isSmall && card.stamp ? note(card.stamp) : row(0, axis),
    ]);
  }

  function nerdBoard() {
    const { readings = [], picked = [] } = props;
    const ids: unknown[] = readings.map((reading) => reading[0]);
    const figures = card.figures.split(' ');
    const slots = [options.first, options.second, options.third, options.fourth];
    // A reading that was chosen twice gives its second slot to one from Settings.
    const wanted = slots.map((id, i) => (ids.includes(id) ? id : picked[i])).concat(picked);
    const distinct = wanted.filter((id, i) => wanted.indexOf(id) === i).slice(0, slots.length);
    const cells = distinct.map((id) => {
      const [, label, unit, light, dark] = readings[ids.indexOf(id)]!;
      const color = look === 'dark' ? dark : light;
      const figure = text(figures[ids.indexOf(id)]!, isSmall ? 15 : 22, 'bold', color);
      if (isSmall) return row(2, [note(label), gap, figure, note(unit)]);
      return (
        <ZStack key={id}>
          <RoundedRectangle cornerRadius={12} modifiers={[foregroundStyle(wash)]} />
          {stack(3, [note(label), figure, note(unit)])}
        </ZStack>
      );
    });
    if (!isSmall) return column(10, [heading(), row(5, cells)]);
    return column(0, [heading(), cells.map((cell) => [gap, cell]), card.stamp && [gap, stamp()]]);
  }

  function stateMap() {
    const { size, pins, credits } = card;
    const picture = (address: string, width: number, height: number) => (
      <Image
        uiImage={address}
        modifiers={[
          resizable(),
          widgetAccentedRenderingMode('fullColor'),
          frame({ width, height }),
        ]}
      />
    );
    const dot = (color: string, width: number) => (
      <Circle modifiers={[foregroundStyle(color), frame({ width, height: width })]} />
    );
    const scale = (family === 'systemLarge' ? 230 : 140) / size.height;
    const map = (
      <ZStack>
        {picture(card.picture[look], size.width * scale, size.height * scale)}
        {pins.map(({ x, y }) => (
          <ZStack
            key="pin"
            modifiers={[
              offset({ x: (x - size.width / 2) * scale, y: (y - size.height / 2) * scale }),
            ]}
          >
            {[dot(props.inks.dark[0], 11), dot(props.inks.light[0], 7)]}
          </ZStack>
        ))}
      </ZStack>
    );
    const logo = props.logo && picture(props.logo, 65, 17);
    const title = text(card.state, 19, 'bold');
    if (family === 'systemLarge') {
      const credit = row(6, [logo, note(credits.join(' · '))]);
      return (
        <VStack spacing={0} modifiers={[padding({ all: 16 })]}>
          {[column(2, [heading(), title]), gap, map, gap, credit]}
        </VStack>
      );
    }
    return (
      <HStack spacing={0} modifiers={[padding({ leading: 16, trailing: 4 })]}>
        <VStack alignment="leading" spacing={1} modifiers={[padding({ vertical: 16 })]}>
          {[name(), title, note(card.stamp), gap, logo, credits.map(note)]}
        </VStack>
        {[gap, map]}
      </HStack>
    );
  }

  const faces = { Now: now, RainSoon: rainSoon, StateMap: stateMap, NerdBoard: nerdBoard };
  const sky = isOnSky && (look === 'dark' ? [card.gradient[1], paper] : card.gradient.slice());
  const ends = { startPoint: { x: 0.5, y: 0 }, endPoint: { x: 0.5, y: 1 } };
  const ground = sky ? ({ type: 'linearGradient', colors: sky, ...ends } as const) : paper;
  return (
    <ZStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        accessibilityElement('combine'),
        widgetURL(props.link + encodeURIComponent(placeId)),
        containerBackground(isOnLockScreen ? 'clear' : ground, 'widget'),
      ]}
    >
      {values.length > 0 ? faces[props.kind]() : ask()}
    </ZStack>
  );
}
