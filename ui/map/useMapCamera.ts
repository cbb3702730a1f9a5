/** Where the map is told to look, and where the user has turned it since. */
import { useMemo, useState, useSyncExternalStore } from 'react';
import { isSameView, liftIntoView, type Size } from '../../core/map/camera';
import { homeCamera, type Insets } from '../../core/map/framing';
import type { StateAtlas } from '../../core/map/modelResources';
import type { Camera } from '../../core/map/scene';
import type { StagePoint } from '../../core/map/stage';
import { Observable } from '../../core/observable';
import { SPACE } from '../../theme';

/** The whole screen draws again when the pitch changes, so it hears of it only in these steps. */
const PITCH_STEP = 5;

interface Move {
  home: Camera;
  to: Camera;
  /** Where the map was before it slid to make room for a card. */
  slidFrom?: Camera;
}

export function useMapCamera(atlas: StateAtlas, pin: StagePoint, size: Size, insets: Insets) {
  const { outline } = atlas.geography;
  const home = useMemo(() => homeCamera(outline, pin, size, insets), [outline, pin, size, insets]);
  const [move, setMove] = useState<Move>({ home, to: home });
  const [camera] = useState(() => new Observable(home));
  const moveTo = (to: Camera, slidFrom?: Camera) => setMove({ home, to, slidFrom });
  /** Once the user has moved the map, their view stands. */
  const viewBeforeSlide = () => (isSameView(camera.get(), move.to) ? move.slidFrom : undefined);
  return {
    camera,
    wanted: move.home === home ? move.to : home,
    pitch: useSyncExternalStore(
      camera.subscribe,
      () => Math.round(camera.get().pitch / PITCH_STEP) * PITCH_STEP,
    ),
    reset: () => moveTo({ ...home }),

    /** Slides the map if the point lies in this many points at the foot of the screen. */
    keepInSight(point: StagePoint, covered: number) {
      const lowestY = Math.max(size.height - covered - SPACE.xxl, insets.top);
      const lifted = liftIntoView(atlas.model, camera.get(), size, point, lowestY);
      if (lifted) moveTo(lifted, viewBeforeSlide() ?? camera.get());
    },

    slideBack() {
      const before = viewBeforeSlide();
      if (before) moveTo(before);
    },
  };
}
