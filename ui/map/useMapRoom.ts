import { useMemo } from 'react';
import type { Size } from '../../core/map/camera';
import { SPACE } from '../../theme';
import { useClearance } from '../clearance';

/** At the usual text size. They are not measured, so that a notice never moves the map. */
const TITLE_HEIGHT = 58;
const FOOT_HEIGHT = 176;

/** A shorter screen gives the title's room to the state. */
const MIN_HEIGHT_FOR_TITLE = 700;

/** The part of the map that no control covers. */
export function useMapRoom({ height }: Size) {
  const { belowPlacePill, aboveTabDock } = useClearance();
  const hasTitle = height >= MIN_HEIGHT_FOR_TITLE;
  const top = belowPlacePill + (hasTitle ? TITLE_HEIGHT : 0);
  const bottom = aboveTabDock + FOOT_HEIGHT;
  const insets = useMemo(() => ({ top, bottom, left: SPACE.sm, right: SPACE.sm }), [top, bottom]);
  return { insets, hasTitle };
}
