/** What a touch shows: a rule, a dot on each value, and a label on the side away from the finger. */
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RADIUS, SHADOW, SPACE, useTheme } from '../../theme';
import { Text } from '../Text';
import { Swatch } from './Legend';
import { Dots, Rule } from './marks';
import { usePlot } from './plotContext';

export interface ReadingLine {
  label: string;
  text: string;
  color?: string;
  /** Puts a dot at this value. */
  y?: number | null;
}

export interface ChartReading {
  title: string;
  lines: ReadingLine[];
}

/** The label has to fit inside the chart, which does not grow with the text. */
const MAX_SCALE = 1.3;

export const spokenReading = ({ title, lines }: ChartReading) =>
  [title, ...lines.map(({ label, text }) => `${label} ${text}`)].join(', ');

export function Readout({ x, reading }: { x: number; reading: ChartReading }) {
  const { colors } = useTheme();
  const plot = usePlot();
  const isLeft = plot.x(x) > plot.right / 2;
  const fromEdge = isLeft ? plot.right - plot.x(x) : plot.x(x);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, isLeft && styles.reversed]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Rule x={x} color={colors.muted} />
        {reading.lines.map(({ y = null, color = colors.heading }, index) => (
          <Dots key={index} points={[{ x, y }]} color={color} radius={4.5} />
        ))}
      </Svg>
      {/* It gives way when the label would otherwise leave the chart. */}
      <View style={[styles.spacer, { flexBasis: fromEdge + SPACE.md }]} />
      <View testID="chart-reading" style={[styles.label, { backgroundColor: colors.floating }]}>
        <Text variant="label" maxFontSizeMultiplier={MAX_SCALE}>
          {reading.title}
        </Text>
        {reading.lines.map(({ label, text, color }, index) => (
          <View key={index} style={styles.line}>
            {color !== undefined && <Swatch color={color} shape="dot" />}
            <Text variant="caption" maxFontSizeMultiplier={MAX_SCALE} style={styles.name}>
              {label}
            </Text>
            <Text variant="label" maxFontSizeMultiplier={MAX_SCALE}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'none' },
  reversed: { flexDirection: 'row-reverse' },
  spacer: { flexShrink: 1 },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    boxShadow: SHADOW.floating,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexGrow: 1, flexShrink: 1, marginRight: SPACE.xs },
});
