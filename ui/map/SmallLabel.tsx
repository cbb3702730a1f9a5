import { PixelRatio } from 'react-native';
import { TYPE } from '../../theme';
import { Text, type TextProps } from '../Text';

/** Names and scale figures have no room to grow without hiding the map that they explain. */
const MAX_LABEL_SCALE = 1.2;

export const smallLineHeight = () =>
  TYPE.unit.lineHeight * Math.min(PixelRatio.getFontScale(), MAX_LABEL_SCALE);

export const SmallLabel = (props: TextProps) => (
  <Text variant="unit" maxFontSizeMultiplier={MAX_LABEL_SCALE} {...props} />
);
