import { Text, type TextProps } from '../Text';

/** Names and scale figures have no room to grow without hiding the map that they explain. */
export const MAX_LABEL_SCALE = 1.2;

export const SmallLabel = (props: TextProps) => (
  <Text variant="unit" maxFontSizeMultiplier={MAX_LABEL_SCALE} {...props} />
);
