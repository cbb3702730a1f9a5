import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TOUCH_SIZE } from '../theme';

export const TAB_DOCK_HEIGHT = 62;

/** Distances from the screen's edges that keep content clear of the system's bars and our own. */
export function useClearance() {
  const insets = useSafeAreaInsets();
  const top = insets.top + SPACE.sm;
  const bottom = Math.max(insets.bottom, SPACE.md);
  return {
    top,
    bottom,
    belowPlacePill: top + TOUCH_SIZE + SPACE.sm,
    aboveTabDock: bottom + TAB_DOCK_HEIGHT + SPACE.md,
  };
}
