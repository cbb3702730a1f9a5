/** Names each of a chart's colors, by a small sample of its mark. */
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SPACE } from '../../theme';
import { Text } from '../Text';

const TRIANGLES = { up: 'M4 0.5L8 7.5H0Z', down: 'M4 7.5L8 0.5H0Z' };

export interface LegendItem {
  label: string;
  color: string;
  shape?: 'line' | 'dash' | 'block' | 'dot' | 'up' | 'down';
}

export function Legend({ items }: { items: LegendItem[] }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, ...swatch }) => (
        <View key={label} style={styles.item}>
          <Swatch {...swatch} />
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function Swatch({ color, shape = 'line' }: Omit<LegendItem, 'label'>) {
  if (shape === 'up' || shape === 'down') {
    return (
      <Svg width={8} height={8}>
        <Path d={TRIANGLES[shape]} fill={color} />
      </Svg>
    );
  }
  const piece = <View style={[styles[shape], { backgroundColor: color }]} />;
  return (
    <View style={styles.swatch}>
      {piece}
      {shape === 'dash' && piece}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.cards, rowGap: SPACE.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
  swatch: { flexDirection: 'row', gap: 3 },
  line: { width: 13, height: 3, borderRadius: 2 },
  dash: { width: 5, height: 2, borderRadius: 1 },
  block: { width: 11, height: 11, borderRadius: 3 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
