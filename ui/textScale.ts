/** How much the system enlarges text, for layouts that must make room for it. */
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../theme';

/** From here on, two columns of words no longer fit across a small phone. */
export const LARGE_TEXT_SCALE = 1.4;

/** Lowered for parts that never scroll away, which would otherwise crowd out the rest. */
export const TextScaleLimit = createContext(MAX_TEXT_SCALE);

export const useTextScale = () => Math.min(useWindowDimensions().fontScale, use(TextScaleLimit));
export const useIsTextLarge = () => useTextScale() >= LARGE_TEXT_SCALE;
