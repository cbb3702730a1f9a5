/** Sizes, type and motion, in points. They are the same in both looks. */

export const SPACE = { xs: 4, sm: 8, md: 12, cards: 14, lg: 16, xl: 20, xxl: 28 } as const;
export const RADIUS = { field: 10, tile: 12, cell: 16, card: 24, pill: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH_SIZE = 44;
export const MOTION_MS = 200;
export const SPRING = { damping: 20, stiffness: 220, mass: 0.6 } as const;

/** Past this, larger system text would leave a word or two on each line. */
export const MAX_TEXT_SCALE = 2;
/** Text that starts large stops growing here, where "thunderstorms" still fits across a small phone. */
export const LARGEST_TEXT = 34;

export const FONT = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  heavy: 'Figtree_800ExtraBold',
} as const;

export const TYPE = {
  hero: { fontFamily: FONT.heavy, fontSize: 58, lineHeight: 66, letterSpacing: -1.7 },
  poster: { fontFamily: FONT.bold, fontSize: LARGEST_TEXT, lineHeight: 40, letterSpacing: -0.7 },
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  sentence: { fontFamily: FONT.semiBold, fontSize: 27, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: FONT.bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.3 },
  figure: { fontFamily: FONT.bold, fontSize: 21, lineHeight: 26 },
  strong: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 19 },
  section: {
    fontFamily: FONT.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONT.regular, fontSize: 12.5, lineHeight: 17 },
  unit: { fontFamily: FONT.semiBold, fontSize: 11.5, lineHeight: 15 },
} as const;

export const SHADOW = {
  card: '0 8px 22px -8px rgba(9, 40, 42, 0.16)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.15), 0 0 0 1px rgba(127, 150, 150, 0.14)',
} as const;

/** The way that the gradient behind a sentence runs. */
export const GRADIENT_SLANT = { start: { x: 0.8, y: 0 }, end: { x: 0.2, y: 1 } } as const;
