/** Which towns get a name in a view: the largest that have room, so zooming in brings out more. */
import type { Town } from '../places/towns';
import { lens, type Size } from './camera';
import type { Insets } from './framing';
import { distance } from './plane';
import type { Camera, ScreenPoint } from './scene';
import { toStage, type StagePoint } from './stage';
import { surfaceAt, type StateModel } from './stateModel';

const CANDIDATES = 250;
const MAX_LABELS = 6;

/** Points kept clear around a name. */
const CLEARANCE = { x: 18, y: 16 };

/** A town this few points from a larger one never takes its place. */
const SUBURB_POINTS = 12;

/** The width of an average letter, in heights of a line. */
const LETTER_WIDTH = 0.44;

/** An estimate, which saves measuring text on every move. */
export const mapLabelWidth = (text: string, lineHeight: number) =>
  text.length * LETTER_WIDTH * lineHeight;

/** A point on the drawn land. */
interface Landmark {
  name: string;
  point: StagePoint;
  meters: number;
}

/** Stands centered on top of its point. */
interface LabelBox extends ScreenPoint, Size {}

export const landmarkAt = (model: StateModel, name: string, point: StagePoint): Landmark => ({
  name,
  point,
  // A shore town can fall just off the simplified outline.
  meters: Math.max(surfaceAt(model, point), model.plinth),
});

export const townLandmarks = (model: StateModel, towns: Town[]) =>
  towns
    .slice(0, CANDIDATES)
    .map((town) => landmarkAt(model, town.name, toStage(model.stage, town)));

interface LabelRoom {
  camera: Camera;
  size: Size;
  insets: Insets;
  lineHeight: number;
  /** What names must keep clear of. */
  taken: LabelBox[];
}

export function placeTownLabels(landmarks: Landmark[], room: LabelRoom) {
  const { size, insets, lineHeight } = room;
  const view = lens(room.camera, size);
  const labels: (LabelBox & { name: string })[] = [];
  const larger: ScreenPoint[] = [];
  for (const { name, point, meters } of landmarks) {
    const at = view.toScreen(point, meters);
    if (!at || at.y - lineHeight < insets.top || at.y > size.height - insets.bottom) continue;
    const isSuburb = larger.some((town) => distance(town, at) < SUBURB_POINTS);
    if (isSuburb) continue;
    larger.push(at);

    const box = { ...at, name, width: mapLabelWidth(name, lineHeight), height: lineHeight };
    if (at.x < box.width / 2 || at.x > size.width - box.width / 2) continue;
    const crowds = (other: LabelBox) => areClose(box, other);
    if (room.taken.some(crowds) || labels.some(crowds)) continue;
    if (labels.push(box) === MAX_LABELS) break;
  }
  return labels;
}

const areClose = (a: LabelBox, b: LabelBox) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + CLEARANCE.x &&
  a.y - a.height < b.y + CLEARANCE.y &&
  b.y - b.height < a.y + CLEARANCE.y;
