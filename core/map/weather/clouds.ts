/** Cloud as thin, translucent decks above the peaks. The more cover, the more decks pile up. */
import { bisectLeft, cross, range } from 'd3-array';
import type { Feature } from 'geojson';
import type { SlicedWork } from '../../slices';
import { contours } from '../contours';
import { gridOver, indexAt, type Grid } from '../grid';
import { resample, soften } from '../raster';
import {
  sceneSource,
  shapeFeature,
  type SceneLayer,
  type ScenePart,
  type SceneSource,
} from '../scene';
import { UNIT_METERS } from '../stage';
import { summitTop, type StateModel } from '../stateModel';
import { fieldGrids } from './blend';
import { weatherLayer, type LayerStyle } from './paint';
import { markScale, scatter } from './scatter';
import type { StateForecast } from './stateForecast';

/** From the lowest, whose shade makes a cloud show on a light page. `from` is a depth of cloud. */
const DECKS = [
  { from: 0.5, opacity: 0.22, light: '#5679A6', dark: '#4A5C72' },
  { from: 3, opacity: 0.3, light: '#EEF5FF', dark: '#C5D2DF' },
  { from: 12, opacity: 0.2, light: '#FFFFFF', dark: '#DCE5EE' },
  { from: 28, opacity: 0.18, light: '#FFFFFF', dark: '#E4EBF2' },
  { from: 50, opacity: 0.2, light: '#FFFFFF', dark: '#EDF2F7' },
  { from: 74, opacity: 0.26, light: '#FFFFFF', dark: '#FFFFFF' },
];
const DEPTHS = DECKS.map(({ from }) => from);
/** Over other weather, even an overcast sky is only a haze. */
const STRENGTH_OVER = { rain: 0.38, temperature: 0.55 };

const CELLS = 112;
const MARGIN_CELLS = 9;
const ALTITUDE = 2.5 * UNIT_METERS;
const DECK_GAP = 1.1 * UNIT_METERS;
/** The gap and radius are in stage units, and the others are shares of the largest puff. */
const PUFF = { gap: 17, radius: 18, smallest: 0.65, rim: 0.25 };
/** In percent. A little of a dome's own slope keeps the outer edge smooth, where the rank is flat. */
const ONSET_SPREAD = { byRank: 92, byHeight: 12 };

interface DrawnClouds {
  source: SceneSource;
  hours: number;
}

/** Overlapping domes over all the land, from 0 to 1, which give plain cover the form of cloud. */
function* puffs(model: StateModel, grid: Grid, land: readonly number[]): SlicedWork<Float32Array> {
  const scale = markScale(model);
  const form = new Float32Array(grid.cols * grid.rows);
  function raise(middle: number) {
    const size = PUFF.smallest + (1 - PUFF.smallest) * Math.sin(middle * middle) ** 2;
    const radius = (size * scale * PUFF.radius) / grid.step;
    const [reach, height] = [Math.floor(radius), Math.sqrt(size)];
    for (let down = -reach; down <= reach; down++) {
      for (let across = -reach; across <= reach; across++) {
        const i = middle + down * grid.cols + across;
        const dome = height * (1 - (across * across + down * down) / (radius * radius));
        if (dome > form[i]!) form[i] = dome;
      }
    }
  }
  for (const center of scatter(model, PUFF.gap * scale)) {
    raise(indexAt(grid, center)!);
    yield;
  }
  // Capes and islands that the scatter missed.
  for (const i of land) {
    if (form[i]! >= 1.5 * PUFF.rim) continue;
    raise(i);
    yield;
  }
  return yield* soften(grid, form);
}

/** The percent of cover at which each sample clouds over, so that 40% hides 40% of the land. */
function* onsets(model: StateModel, grid: Grid): SlicedWork<Float32Array> {
  const cover = yield* resample(model.grid, model.cover, grid);
  const land = range(cover.length).filter((i) => cover[i]! > 0.1);
  const form = yield* puffs(model, grid, land);
  const ranked = Float32Array.from(land, (i) => form[i]!).sort();
  for (let i = 0; i < form.length; i++) {
    if (i % grid.cols === 0) yield;
    const dome = form[i]!;
    const rank = dome < PUFF.rim ? 0 : bisectLeft(ranked, dome) / land.length;
    form[i] = 100 - ONSET_SPREAD.byRank * rank - ONSET_SPREAD.byHeight * (dome - PUFF.rim);
  }
  return form;
}

export function* drawClouds(model: StateModel, forecast: StateForecast): SlicedWork<DrawnClouds> {
  const grid = gridOver(model.stage, CELLS, MARGIN_CELLS);
  const onset = yield* onsets(model, grid);
  const fields = yield* fieldGrids(
    model.stage,
    forecast,
    forecast.hours.map(({ cloud }) => cloud),
  );
  const features: Feature[] = [];
  for (const [hour, field] of fields.values.entries()) {
    const percents = yield* resample(fields.grid, field, grid);
    // A little cover shows only the tops of the tallest puffs, and more cover joins them up.
    const depths = percents.map((percent, i) => percent - onset[i]!);
    const shapes = yield* contours(grid, depths, DEPTHS, { tolerance: 0.1, minArea: 2 });
    for (const [deck, shape] of shapes.entries()) {
      const top = summitTop(model) + ALTITUDE + deck * DECK_GAP;
      const layer = deckId(hour, deck);
      if (shape.length > 0) features.push(shapeFeature(shape, { layer, base: top, top }));
    }
  }
  return { source: sceneSource('cloud', features), hours: forecast.hours.length };
}

const deckId = (hour: number, deck: number) => `cloud-${hour}-${deck}`;

/** A layer draws only its nearest surface, so each deck needs its own for them to add up. */
export function cloudPart(
  { source, hours }: DrawnClouds,
  shownHour: number | null,
  { look, isRainOn, isTemperatureOn }: LayerStyle,
): ScenePart {
  const strength = isRainOn ? STRENGTH_OVER.rain : isTemperatureOn ? STRENGTH_OVER.temperature : 1;
  const layers = cross(range(hours), range(DECKS.length), (hour, deck): SceneLayer => {
    const id = deckId(hour, deck);
    const { opacity, [look]: color } = DECKS[deck]!;
    return {
      ...weatherLayer(id, source.id, color, hour === shownHour ? opacity * strength : 0),
      filter: ['==', ['get', 'layer'], id],
    };
  });
  return { sources: [source], layers };
}
