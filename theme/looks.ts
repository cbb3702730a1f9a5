/** The colors of the light and the dark look, by role. Every text color holds 4.5:1 on its ground. */

const light = {
  page: '#EDF1EF',
  card: '#FFFFFF',
  inset: '#F5F8F6',
  heading: '#12262A',
  body: '#24393D',
  muted: '#52676B',
  disabled: '#A9B8B7',
  accent: '#0B6E6B',
  onAccent: '#FFFFFF',
  accentWash: '#E9F5F3',
  danger: '#B3261E',
  warning: '#7A4A06',
  warningFill: '#FBF0DC',
  warningBorder: 'rgba(233, 161, 59, 0.5)',
  divider: 'rgba(18, 38, 42, 0.08)',
  track: '#E3EAE7',
  pressed: 'rgba(18, 38, 42, 0.09)',
  /** Stands in for glass, and backs controls over the map. */
  floating: '#FBFDFC',
  /** A selection that sits above its track. */
  raised: '#FFFFFF',
  /** Backs a name on the map, and lets the land show through. */
  veil: 'rgba(255, 255, 255, 0.72)',
  scrim: 'rgba(8, 18, 20, 0.45)',
  /** In charts: the normal range, the record range, and the years with the most and the least. */
  band: '#C3D2CE',
  paleBand: '#E8EEEB',
  most: '#2B7544',
  least: '#B0731F',
  /** Around a mark that deserves a second look. */
  highlight: '#F5B83D',
  /** Behind the text of a day that was far from normal. */
  warmTint: '#F4A993',
  coldTint: '#9CC6EA',
};

const dark: typeof light = {
  page: '#0D1618',
  card: '#172427',
  inset: '#111D1F',
  heading: '#FFFFFF',
  body: '#DCE7E6',
  muted: '#9FB3B2',
  disabled: '#52676B',
  accent: '#63CFC6',
  onAccent: '#06211F',
  accentWash: '#173535',
  danger: '#F2958F',
  warning: '#F3C57E',
  warningFill: '#2B281C',
  warningBorder: 'rgba(233, 161, 59, 0.4)',
  divider: 'rgba(255, 255, 255, 0.09)',
  track: '#0F1A1C',
  pressed: 'rgba(255, 255, 255, 0.1)',
  floating: '#213236',
  raised: '#2E4246',
  veil: 'rgba(13, 22, 24, 0.66)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  band: '#40585C',
  paleBand: '#26383C',
  most: '#74C98F',
  least: '#E8A94E',
  highlight: '#F5B83D',
  warmTint: '#80332A',
  coldTint: '#1F4F7E',
};

export const LOOKS = { light, dark };
export type Colors = typeof light;

/** Behind the sentence, top to bottom, in either look. */
export const SKY_GRADIENTS = {
  day: ['#1A6CB3', '#0C5470'],
  night: ['#24356B', '#131D3B'],
  overcast: ['#4C6578', '#2C4252'],
  wet: ['#2C5877', '#18344A'],
  storm: ['#463F74', '#21253F'],
  wintry: ['#45689A', '#2B4468'],
  murky: ['#74614B', '#473F3B'],
} as const;

/** Behind a climate sentence, by whether its news is of warmth or cold. */
export const DEPARTURE_GRADIENTS = {
  warm: ['#B54A22', '#7E2433'],
  plain: ['#17736F', '#124752'],
  cold: ['#2769B0', '#233A7A'],
} as const;

/** Warming stripes, coldest to warmest: the blues and reds of ColorBrewer, by Cynthia Brewer. */
// prettier-ignore
export const STRIPES = [
  '#08306B', '#08519C', '#2171B5', '#4292C6', '#6BAED6', '#9ECAE1', '#C6DBEF', '#DEEBF7',
  '#FEE0D2', '#FCBBA1', '#FC9272', '#FB6A4A', '#EF3B2C', '#CB181D', '#A50F15', '#67000D',
];

export const ON_SKY = {
  text: '#FFFFFF',
  muted: '#E8F0F6',
  divider: 'rgba(255, 255, 255, 0.18)',
  /** Behind a control. */
  well: 'rgba(0, 0, 0, 0.2)',
} as const;

/** The parts of a weather picture. */
export const SKY_PAINT = {
  sun: '#FFC21A',
  moon: '#E9C869',
  cloud: '#B7C3D1',
  backCloud: '#8FA0B3',
  rain: '#35B4E6',
  snow: '#8DB8F2',
  lightning: '#F5A623',
} as const;

export const PAINT_ON_SKY = { ...SKY_PAINT, cloud: '#EEF3F8' } as const;

/** The hill on the first screen, from its foot up. */
export const HILL_TERRACES = [
  { top: '#6FB07F', wall: '#3F7D5C' },
  { top: '#93C285', wall: '#5E9463' },
  { top: '#C2D08F', wall: '#8CA069' },
  { top: '#E0CB98', wall: '#B09A6C' },
  { top: '#D3B192', wall: '#A28168' },
  { top: '#FFFFFF', wall: '#C9D3DA' },
] as const;

/** The UV index's customary hues. */
export const UV_COLORS = {
  low: '#4CA862',
  moderate: '#E3BC1E',
  high: '#EE8A26',
  veryHigh: '#DE4A42',
  extreme: '#9A62D6',
} as const;
