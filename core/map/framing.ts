/** The opening view: the whole state, as large as the room between the controls allows. */
import { extent, greatest, sum } from 'd3-array';
import { lens, pointsPerUnit, type Size } from './camera';
import { ringArea, type Path } from './plane';
import type { Camera } from './scene';
import { STAGE_SPAN, UNIT_METERS, type StagePoint } from './stage';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

const PITCH = 42;

/** A slight turn shows two walls. A wide state turns further if that makes it enough larger. */
const BEARINGS = [-9, 9, -18, 18];
const ZOOM_COST_PER_DEGREE = 0.008;

/** Scene meters of room left above the outline, for the land on it. */
const HEADROOM = 0.05 * STAGE_SPAN * UNIT_METERS;

/** However large the controls grow, the state keeps this share of the view. */
const MIN_ROOM_SHARE = 0.3;

const HULL_DIRECTIONS = 24;
const REFINEMENTS = 6;

/** Islets that would shrink the rest by more than this, as the Aleutians do, start out of view. */
const ISLET_AREA_SHARE = 0.004;
const ISLETS_MAX_ZOOM_COST = 0.3;

export function homeCamera(outline: Path[], pin: StagePoint, size: Size, insets: Insets): Camera {
  const isletArea = ISLET_AREA_SHARE * sum(outline, ringArea);
  const mainLand = outline.filter((ring) => ringArea(ring) > isletArea);
  const whole = bestView([pin, ...outline.flat()], size, insets);
  const closer = bestView([pin, ...mainLand.flat()], size, insets);
  return closer.zoom - whole.zoom > ISLETS_MAX_ZOOM_COST ? closer : whole;
}

function bestView(points: Path, size: Size, insets: Insets): Camera {
  const hull = extremePoints(points);
  const views = BEARINGS.map((bearing) => fit(hull, bearing, size, insets));
  return greatest(views, (view) => view.zoom - Math.abs(view.bearing) * ZOOM_COST_PER_DEGREE)!;
}

function extremePoints(points: Path): Path {
  return Array.from({ length: HULL_DIRECTIONS }, (_, i) => {
    const dx = Math.cos((2 * Math.PI * i) / HULL_DIRECTIONS);
    const dy = Math.sin((2 * Math.PI * i) / HULL_DIRECTIONS);
    return points.reduce((a, b) => ((b.x - a.x) * dx + (b.y - a.y) * dy > 0 ? b : a));
  });
}

/** Perspective has no closed answer, so this centers and scales until the picture settles. */
function fit(hull: Path, bearing: number, size: Size, insets: Insets): Camera {
  const width = Math.max(size.width - insets.left - insets.right, MIN_ROOM_SHARE * size.width);
  const height = Math.max(size.height - insets.top - insets.bottom, MIN_ROOM_SHARE * size.height);
  const zoom = Math.log2(Math.min(width, height) / STAGE_SPAN / pointsPerUnit(0));
  const camera = { center: hull[0]!, zoom, bearing, pitch: PITCH };
  for (let round = 0; round < 2 * REFINEMENTS; round++) {
    const view = lens(camera, size);
    const seen = hull.flatMap((at) => [view.toScreen(at, 0), view.toScreen(at, HEADROOM)]);
    const [left = 0, right = 0] = extent(seen, (at) => at?.x);
    const [top = 0, bottom = 0] = extent(seen, (at) => at?.y);
    if (round % 2 === 1) {
      camera.zoom += Math.log2(Math.min(width / (right - left), height / (bottom - top)));
      continue;
    }
    const x = (size.width + left + right - width) / 2 - insets.left;
    const y = (size.height + top + bottom - height) / 2 - insets.top;
    camera.center = view.toStage({ x, y }, 0);
  }
  return camera;
}
