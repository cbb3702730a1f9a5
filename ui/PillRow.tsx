/** A choice of one among several, as pills that scroll sideways when they need more room. */
import { useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
  type ScrollViewInstance,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../state/services';
import { RADIUS, SPACE, TOUCH_SIZE, useTheme } from '../theme';
import type { SegmentedProps } from './Segmented';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PillRowProps<T extends string> extends SegmentedProps<T> {
  /** Inside a padded card, where it runs out to the card's edges. */
  isInCard?: boolean;
  /** An option that does not apply just now. */
  without?: T;
}

export function PillRow<T extends string>({
  label,
  options,
  value,
  onChange,
  isInCard,
  without,
}: PillRowProps<T>) {
  const { device } = useServices();
  const { colors } = useTheme();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollViewInstance>(null);
  const [width, setWidth] = useState(0);
  const [boxes, setBoxes] = useState<Partial<Record<T, LayoutRectangle>>>({});

  const chosen = boxes[value];
  useEffect(() => {
    if (!chosen || width === 0) return;
    const x = Math.max(0, chosen.x + (chosen.width - width) / 2);
    scroller.current?.scrollTo({ x, animated });
  }, [chosen, width, animated]);

  const offered = (Object.keys(options) as T[]).filter((option) => option !== without);
  const idle = isInCard ? colors.inset : colors.card;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.row, isInCard ? styles.inCard : styles.onPage]}
      contentContainerStyle={styles.pills}
    >
      {offered.map((option) => (
        <View
          key={option}
          onLayout={({ nativeEvent: { layout } }) =>
            setBoxes((known) => ({ ...known, [option]: layout }))
          }
          style={styles.slot}
        >
          <Touchable
            role="tab"
            aria-selected={option === value}
            onPress={() => {
              device.haptic('selection');
              onChange(option);
            }}
            style={[styles.pill, { backgroundColor: option === value ? colors.accent : idle }]}
          >
            <Text variant="label" tone={option === value ? 'onAccent' : 'body'} centered>
              {options[option]}
            </Text>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  onPage: { marginTop: SPACE.xs, marginBottom: SPACE.sm },
  inCard: { marginHorizontal: -SPACE.lg },
  pills: { flexGrow: 1, gap: 6, paddingHorizontal: SPACE.lg },
  slot: { flexGrow: 1 },
  pill: {
    minHeight: TOUCH_SIZE,
    minWidth: 54,
    paddingHorizontal: 11,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
