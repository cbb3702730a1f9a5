/** How much the system enlarges text, for layouts that must make room for it. */
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../theme';

/** From here on, two columns of words no longer fit across a small phone. */
export const LARGE_TEXT_SCALE = 1.4;

export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
export const useIsTextLarge = () => useTextScale() >= LARGE_TEXT_SCALE;
