/** A row that its grip drags to a new position, while the rows that it passes make way. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACE, SPRING, TOUCH_SIZE, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { sliderProps } from '../screenReader';

/** Shared by the rows of one list. */
export interface Drag {
  from: number;
  to: number;
  offset: number;
  rowHeight: number;
}

export interface DraggableRowProps {
  /** What a screen reader calls the row. */
  name: string;
  index: number;
  count: number;
  drag: SharedValue<Drag | null>;
  onMove(steps: number): void;
  children: ReactNode;
}

export function DraggableRow({ name, index, count, drag, onMove, children }: DraggableRowProps) {
  const { colors } = useTheme();
  const height = useSharedValue(TOUCH_SIZE);

  const pan = usePanGesture({
    minDistance: 1,
    onUpdate: ({ translationY }) => {
      const rowHeight = height.get();
      const offset = clamp(translationY, -index * rowHeight, (count - 1 - index) * rowHeight);
      drag.set({ from: index, to: index + Math.round(offset / rowHeight), offset, rowHeight });
    },
    onDeactivate: () => {
      const steps = (drag.get()?.to ?? index) - index;
      if (steps === 0) drag.set(null);
      else scheduleOnRN(onMove, steps);
    },
  });

  const moved = useAnimatedStyle(() => {
    const held = drag.get();
    const isHeld = held?.from === index;
    let translateY = isHeld ? held.offset : 0;
    if (held && !isHeld) {
      const isPassed =
        index >= Math.min(held.from, held.to) && index <= Math.max(held.from, held.to);
      translateY = withSpring(isPassed ? Math.sign(held.from - index) * held.rowHeight : 0, SPRING);
    }
    const backgroundColor = isHeld ? colors.accentWash : colors.card;
    return { backgroundColor, zIndex: isHeld ? 1 : 0, transform: [{ translateY }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      style={[styles.row, moved]}
    >
      <GestureDetector gesture={pan}>
        <View
          {...sliderProps(onMove)}
          aria-label={`Position of ${name}`}
          aria-valuemin={1}
          aria-valuemax={count}
          aria-valuenow={index + 1}
          aria-valuetext={`${index + 1} of ${count}`}
          style={styles.grip}
        >
          <Icon name="grip" weight="bold" />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  grip: { width: TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
