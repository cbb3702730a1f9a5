/** The land as a part of the scene: its shadow, its terraces colored by true height, its water. */
import { scaleLinear } from 'd3-scale';
import type { Look } from '../quantities';
import { sceneSource, shapeFeature, type SceneLayer, type SceneSource } from './scene';
import { terraceTop, type StateModel } from './stateModel';

/** How far water stands above its terrace, as a share of the terrace's thickness. */
export const WATER_LIFT = 0.25;

/** From lowland green through straw and rock to snow, at tones from 0 to 1. */
const TONES = [0, 0.14, 0.3, 0.45, 0.6, 0.74, 0.87, 1];
const PALETTES = {
  light: {
    land: ['#5FA777', '#84BC80', '#B7D391', '#E5DDA2', '#DDB981', '#BD9270', '#BBA79D', '#FFFFFF'],
    water: '#6DB6DE',
    plinth: '#8C7B68',
    shadow: 'rgba(18, 38, 42, 0.16)',
  },
  dark: {
    land: ['#2F6B55', '#478360', '#729C69', '#A5A873', '#AA8F62', '#957358', '#988983', '#E6ECEE'],
    water: '#4489B3',
    plinth: '#5B5148',
    shadow: 'rgba(99, 207, 198, 0.1)',
  },
};

/** Where true height falls on the palette. Only the high West reaches the snow. */
const toneAt = scaleLinear(
  [0, 350, 1200, 3000, 6000, 10_000, 12_500],
  [0, 0.27, 0.42, 0.58, 0.74, 0.92, 1],
).clamp(true);

/** A high plain starts greener than its height alone would make it, to leave its hills some range. */
const FLOOR_TONE_SHARE = 0.3;

export function landSources(model: StateModel): SceneSource[] {
  const { levels, terraces, water, plinth, rise } = model;
  const toneOf = scaleLinear(
    [0, levels.length - 1],
    [toneAt(levels[0]!) * FLOOR_TONE_SHARE, toneAt(levels.at(-1)!)],
  );
  const slabs = (shapes: typeof terraces, from: number, to: number) =>
    shapes.flatMap((shape, terrace) => {
      const top = terraceTop(model, terrace);
      const properties = { base: top + from * rise, top: top + to * rise, tone: toneOf(terrace) };
      return shape.length > 0 ? [shapeFeature(shape, properties)] : [];
    });
  return [
    sceneSource('plinth', [shapeFeature(terraces[0]!, { base: 0, top: plinth - rise })]),
    sceneSource('land', slabs(terraces, -1, 0)),
    sceneSource('water', slabs(water, -1, WATER_LIFT)),
  ];
}

type Paint = NonNullable<Extract<SceneLayer, { type: 'fill-extrusion' }>['paint']>;

const solid = (source: string, color: Paint['fill-extrusion-color']): SceneLayer => ({
  id: source,
  type: 'fill-extrusion',
  source,
  paint: {
    'fill-extrusion-color': color,
    'fill-extrusion-base': ['get', 'base'],
    'fill-extrusion-height': ['get', 'top'],
    'fill-extrusion-vertical-gradient': false,
  },
});

export function landLayers(look: Look, pageColor: string): SceneLayer[] {
  const { land, water, plinth, shadow } = PALETTES[look];
  const stops = TONES.flatMap((tone, i) => [tone, land[i]!]);
  return [
    { id: 'page', type: 'background', paint: { 'background-color': pageColor } },
    {
      id: 'shadow',
      type: 'line',
      source: 'plinth',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': shadow, 'line-width': 22, 'line-blur': 22, 'line-translate': [2, 3] },
    },
    solid('plinth', plinth),
    solid('land', [
      'interpolate',
      ['linear'],
      ['get', 'tone'],
      ...stops,
    ] as Paint['fill-extrusion-color']),
    solid('water', water),
  ];
}
