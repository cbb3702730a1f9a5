/** A sideways swipe moves to the next saved place, and wraps round. */
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useChangeSettings, usePlaces } from '../state/userData';
import { MOTION_MS, SPACE } from '../theme';

const STARTS_AT = 18;
const YIELDS_TO_SCROLL_AT = 22;
const COMMITS_AT = { share: 0.25, speed: 500 };

export function PlaceSwipe({ placeId, children }: { placeId: string; children: ReactNode }) {
  const places = usePlaces();
  const changeSettings = useChangeSettings();
  const width = useSharedValue(1);
  /** Of the width, so 1 is off to the right. */
  const shift = useSharedValue(0);

  function step(by: number) {
    const next = places.at((places.findIndex(({ id }) => id === placeId) + by) % places.length);
    if (next) void changeSettings({ activePlaceId: next.id });
  }

  const swipe = usePanGesture({
    enabled: places.length > 1,
    activeOffsetX: [-STARTS_AT, STARTS_AT],
    failOffsetY: [-YIELDS_TO_SCROLL_AT, YIELDS_TO_SCROLL_AT],
    onUpdate: ({ translationX }) => shift.set(translationX / width.get()),
    onDeactivate: ({ velocityX, canceled }) => {
      const side = Math.sign(shift.get());
      const isFar = side * shift.get() > COMMITS_AT.share || side * velocityX > COMMITS_AT.speed;
      const target = isFar && !canceled ? side : 0;
      shift.set(
        withTiming(target, { duration: MOTION_MS / 2 }, (hasEnded) => {
          if (hasEnded && target !== 0) scheduleOnRN(step, -side);
        }),
      );
    },
  });

  // The new place comes in from the side opposite the one that the last left by.
  useLayoutEffect(() => {
    shift.set(-shift.get());
    shift.set(withTiming(0, { duration: MOTION_MS }));
  }, [placeId, shift]);

  const sliding = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(shift.get()),
    transform: [{ translateX: shift.get() * width.get() }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width || 1)}
        style={[styles.content, sliding]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.cards } });
