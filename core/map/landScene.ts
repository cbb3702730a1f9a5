/** The land in the scene: its shadow, its terraces colored by true height, and its water. */
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { scaleLinear } from 'd3-scale';
import type { Look } from '../quantities';
import { stageShift } from './camera';
import {
  sceneSource,
  shapeFeature,
  type SceneLayer,
  type ScenePart,
  type SceneSource,
} from './scene';
import { slabLayer } from './slabs';
import { terraceTop, type StateModel } from './stateModel';

/** How far water stands above its terrace, as a share of the terrace's thickness. */
const WATER_LIFT = 0.25;

/** How far east a terrace's shade falls on the one below, and how thick it is drawn. */
const SHADE = { units: 0.72, meters: 8 };

/** From lowland green through straw and rock to snow, at tones from 0 to 1. */
const TONES = [0, 0.13, 0.28, 0.43, 0.58, 0.73, 0.86, 1];
const PALETTES = {
  light: {
    land: ['#7DBB94', '#A0CF9C', '#CCE2A9', '#F0E9B8', '#EBCD9B', '#D0A685', '#C9B8AE', '#FFFFFF'],
    water: '#56B7D0',
    plinth: '#C9B79C',
    shadow: 'rgba(0, 0, 0, 0.012)',
    shade: { color: '#22304A', opacity: 0.2 },
  },
  dark: {
    land: ['#37755F', '#4F8D69', '#79A675', '#ABB27E', '#B39D70', '#9F8065', '#A39691', '#E6ECEE'],
    water: '#44A3BE',
    plinth: '#75695B',
    shadow: 'rgba(150, 220, 220, 0.008)',
    shade: { color: '#04101A', opacity: 0.28 },
  },
};

/** Where true height falls on the palette. Only the high West reaches the snow. */
const toneAt = scaleLinear(
  [0, 300, 1200, 3000, 6000, 9000, 11_500],
  [0, 0.32, 0.48, 0.62, 0.76, 0.92, 1],
).clamp(true);

/** A high plain starts greener than its height alone would make it, to leave its hills some range. */
const FLOOR_TONE_SHARE = 0.2;

export function landSources(model: StateModel): SceneSource[] {
  const { levels, terraces, water, shadow, plinth, rise } = model;
  const toneOf = scaleLinear(
    [0, levels.length - 1],
    [toneAt(levels[0]!) * FLOOR_TONE_SHARE, toneAt(levels.at(-1)!)],
  );
  const slabs = (shapes: typeof terraces, lift: number) =>
    shapes.flatMap((shape, terrace) => {
      const top = terraceTop(model, terrace);
      const properties = { base: top - rise, top: top + lift * rise, tone: toneOf(terrace) };
      return shape.length > 0 ? [shapeFeature(shape, properties)] : [];
    });
  const patches = shadow.filter((shape) => shape.length > 0);
  return [
    sceneSource(
      'shadow',
      patches.map((shape) => shapeFeature(shape, {})),
    ),
    sceneSource('plinth', [shapeFeature(terraces[0]!, { base: 0, top: plinth - rise })]),
    sceneSource('land', slabs(terraces, 0)),
    sceneSource('water', slabs(water, WATER_LIFT)),
  ];
}

export function landLayers(look: Look, pageColor: string) {
  const { land, water, plinth, shadow, shade } = PALETTES[look];
  const stops = TONES.flatMap((tone, i) => [tone, land[i]!]);
  const byTone = ['interpolate', ['linear'], ['get', 'tone'], ...stops];
  return {
    beneath: [
      { id: 'page', type: 'background', paint: { 'background-color': pageColor } },
      {
        id: 'shadow',
        type: 'fill',
        source: 'shadow',
        paint: { 'fill-color': shadow, 'fill-antialias': false },
      },
      slabLayer('plinth', 'plinth', { 'fill-extrusion-color': plinth }),
    ],
    terraces: [
      slabLayer('land', 'land', { 'fill-extrusion-color': byTone as ExpressionSpecification }),
    ],
    upon: [
      slabLayer('water', 'water', { 'fill-extrusion-color': water }),
      // Every terrace is lit alike from above, so slopes would look flat without this.
      slabLayer('shade', 'land', {
        'fill-extrusion-color': shade.color,
        'fill-extrusion-opacity': shade.opacity,
        'fill-extrusion-height': ['+', ['get', 'base'], SHADE.meters],
        'fill-extrusion-translate': stageShift(SHADE.units, 0),
      }),
    ],
  } satisfies Record<string, SceneLayer[]>;
}

/** The land and the weather, in the order in which they are drawn. */
export function stackParts(
  sources: SceneSource[],
  { beneath, terraces, upon }: ReturnType<typeof landLayers>,
  weather: readonly ScenePart[],
): ScenePart[] {
  const ground = weather.find((part) => part.replacesLand);
  return [
    { sources, layers: beneath },
    ground ?? { sources: [], layers: terraces },
    { sources: [], layers: upon },
    ...weather.filter((part) => part !== ground),
  ];
}
