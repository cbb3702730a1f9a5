/** What a phone's screen reader needs, where `role` and `aria-*` props do not reach it. */
import { useEffect } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/** For a view that is stepped with a swipe up or down. On iOS, `role="slider"` allows no step. */
export const sliderProps = (onStep: (by: 1 | -1) => void): ViewProps => ({
  accessible: true,
  accessibilityRole: 'adjustable',
  accessibilityActions: STEPS,
  onAccessibilityAction: ({ nativeEvent }) =>
    onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
});

/** Speaks a message when it appears. No phone speaks an alert's role, and iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
