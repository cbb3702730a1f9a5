/** The pieces that the Android widgets are made of. The library calls them as plain functions. */
import type { ReactNode } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ColorProp,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { SKY_CANVAS, type SkyShape } from '../../core/forecast/skyShapes';
import type { Look } from '../../core/quantities';
import type { Card, WidgetKind } from '../../core/widgets/types';
import { keepUnitsWithFigures } from '../../core/wording';
import type { Inks } from '../inks';
import { fittingSize, linesIn, NAME_SIZE, NOTE_SIZE } from './textFit';

export interface FaceProps<Kind extends WidgetKind> {
  card: Card<Kind>;
  look: Look;
  ink: Inks;
  /** What the margins leave of the widget, in dp. */
  width: number;
  height: number;
  isWide: boolean;
}

interface WordsProps {
  text: string;
  color: string;
  size?: number;
  weight?: TextWidgetStyle['fontWeight'];
  align?: TextWidgetStyle['textAlign'];
  lines?: number;
}

/** A widget cannot grow, so its text keeps its size. */
export function Words({ text, color, size = NOTE_SIZE, weight, align, lines = 1 }: WordsProps) {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ color: color as ColorProp, fontSize: size, fontWeight: weight, textAlign: align }}
    />
  );
}

/** Wraps within a box, at its size or the largest below it that fits. */
export function Paragraph(props: WordsProps & { size: number; width: number; height: number }) {
  const size = fittingSize(props.text, props.size, props.width, props.height);
  const lines = linesIn(props.height, size);
  return (
    <Words
      weight="500"
      {...props}
      text={keepUnitsWithFigures(props.text)}
      size={size}
      lines={lines}
    />
  );
}

type BoxProps = FlexWidgetStyle & { children?: ReactNode };

export const Box = ({ children, ...style }: BoxProps) => (
  <FlexWidget style={style}>{children}</FlexWidget>
);

export const Row = (props: BoxProps) => (
  <Box width="match_parent" flexDirection="row" alignItems="center" {...props} />
);

/** Takes the width that the rest of a row leaves. */
export const Rest = (props: BoxProps) => <Box width={0} flex={1} {...props} />;

/** The place's name and, where there is room, the stamp. */
export function Heading(props: FaceProps<WidgetKind> & { children?: ReactNode }) {
  const { card, ink, isWide, children } = props;
  return (
    <Row flexGap={6}>
      <Rest>
        <Words text={card.name} size={NAME_SIZE} weight="500" color={ink.muted} />
      </Rest>
      {isWide && card.stamp && <Words text={card.stamp} color={ink.muted} />}
      {children}
    </Row>
  );
}

const pathOf = ({ d, fill, stroke = 'none', strokeWidth = 0, transform = 'scale(1)' }: SkyShape) =>
  `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" transform="${transform}"/>`;

export function SkyIcon({ shapes, size }: { shapes: SkyShape[]; size: number }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${SKY_CANVAS}" stroke-linecap="round">${shapes.map(pathOf).join('')}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
