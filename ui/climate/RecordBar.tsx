/** A date's whole range, from record low through normal to record high, with values pinned on it. */
import { range, sort } from 'd3-array';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Standing } from '../../core/climate/dateHistory';
import { barScale, nudgeToward, spreadLabels } from '../../core/climate/recordBar';
import { normalWord } from '../../core/climate/words/phrases';
import { temperatureFill } from '../../core/temperatureRamp';
import { capitalize } from '../../core/wording';
import { RADIUS, SPACE } from '../../theme';
import { Text } from '../Text';
import { useTextScale } from '../textScale';
import { useClimate } from './context';

const SIZES = { record: 8, normal: 22, pin: 18, label: 62 };

export interface RecordBarProps {
  high: Standing;
  low: Standing;
  /** At most two. */
  pins: { label: string; value: number | null }[];
  /** For a past day, whose records may have fallen since. */
  isPast?: boolean;
}

export function RecordBar({ high, low, pins, isPast }: RecordBarProps) {
  const { voice, colors, text } = useClimate();
  const [width, setWidth] = useState(0);
  const textScale = useTextScale();
  const labelWidth = SIZES.label * textScale;

  const known = pins.flatMap(({ label, value }) => (value === null ? [] : { label, value }));
  const marks = sort(known, ({ value }) => value);
  const values = marks.map(({ value }) => value);
  const [coldest = null, warmest = null] = [low.bottom?.value, high.top?.value];
  const x = barScale(
    [coldest, warmest, low.normal, high.normal, ...values],
    width,
    SIZES.normal / 2,
  );
  const lefts = spreadLabels(values.map(x), labelWidth, width);

  const nudge = nudgeToward(x(((low.normal ?? 0) + (high.normal ?? 0)) / 2), width);

  function stretch(from: number | null, to: number | null, height: number) {
    if (from === null || to === null) return null;
    const [first, second, ...rest] = range(9).map((step) =>
      temperatureFill(from + ((to - from) * step) / 8),
    );
    return (
      <LinearGradient
        colors={[first!, second!, ...rest]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[
          styles.piece,
          { left: x(from) - SIZES.record / 2, width: x(to) - x(from) + SIZES.record, height },
        ]}
      />
    );
  }
  const caption = (name: string, figure: string, textAlign: 'left' | 'center' | 'right') => (
    <View style={[styles.caption, textAlign === 'center' && textScale <= 1 && { left: nudge }]}>
      <Text variant="label" style={{ textAlign }}>
        {figure}
      </Text>
      <Text variant="caption" style={{ textAlign }}>
        {name}
      </Text>
    </View>
  );

  return (
    <View
      accessible
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.bar, width === 0 && styles.unmeasured]}
    >
      <View style={styles.row}>
        {marks.map(({ label, value }, index) => (
          <View key={label} style={{ width: labelWidth, left: lefts[index]! - index * labelWidth }}>
            <Text variant="caption" centered>
              {label}
            </Text>
            <Text variant="figure" centered>
              {text('high', value)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.track}>
        <View style={[styles.rail, { backgroundColor: colors.band }]} />
        {stretch(coldest, warmest, SIZES.record)}
        {stretch(low.normal, high.normal, SIZES.normal)}
        {marks.map(({ label, value }) => (
          <View
            key={label}
            style={[
              styles.piece,
              styles.pin,
              {
                left: x(value) - SIZES.pin / 2,
                backgroundColor: colors.heading,
                borderColor: colors.card,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.row}>
        {coldest !== null &&
          caption(isPast ? 'Record then' : 'Record low', text('low', coldest), 'left')}
        {high.normal !== null &&
          caption(
            capitalize(normalWord(voice, 'high')),
            `${text('low', low.normal)} to ${text('high', high.normal)}`,
            'center',
          )}
        {warmest !== null &&
          caption(isPast ? 'Record then' : 'Record high', text('high', warmest), 'right')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.xs },
  unmeasured: { opacity: 0 },
  row: { flexDirection: 'row' },
  track: { height: SIZES.normal + SPACE.xs, justifyContent: 'center' },
  rail: { height: 2, marginHorizontal: SIZES.normal / 2 },
  piece: { position: 'absolute', borderRadius: RADIUS.pill },
  pin: { width: SIZES.pin, height: SIZES.pin, borderWidth: 3 },
  caption: { flex: 1 },
});
