import { createContext, use } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { LARGEST_TEXT, TYPE, useTheme, type Colors } from '../theme';
import { TextScaleLimit } from './textScale';

type Variant = keyof typeof TYPE;

const DEFAULT_TONES: Partial<Record<Variant, keyof Colors>> = {
  body: 'body',
  small: 'body',
  section: 'muted',
  caption: 'muted',
  unit: 'muted',
};

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: keyof Colors;
  /** For a color that is not a role of the look, such as a quantity's. */
  color?: string;
  centered?: boolean;
}

const IsInText = createContext(false);

/**
 * Android gives a line the height of its last part, so a small unit would clip its figure. It also
 * lets a line's height grow past the limit that holds the letters.
 */
function androidLineHeight(variant: Variant, maxScale: number, isInText: boolean) {
  const excess = Math.max(1, PixelRatio.getFontScale() / maxScale);
  return { lineHeight: isInText ? undefined : TYPE[variant].lineHeight / excess };
}

/** All text in the app, in one of the theme's styles. */
export function Text(props: TextProps) {
  const { variant = 'body', tone, color, centered, style, children, ...rest } = props;
  const { colors } = useTheme();
  const isInText = use(IsInText);
  const ink = color ?? colors[tone ?? DEFAULT_TONES[variant] ?? 'heading'];
  const roomToGrow = Math.max(LARGEST_TEXT / TYPE[variant].fontSize, 1);
  const maxScale = props.maxFontSizeMultiplier ?? Math.min(use(TextScaleLimit), roomToGrow);
  const line = Platform.OS === 'android' && androidLineHeight(variant, maxScale, isInText);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[styles[variant], line, centered && styles.centered, { color: ink }, style]}
      {...rest}
    >
      <IsInText value>{children}</IsInText>
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  figure: { ...TYPE.figure, fontVariant: ['tabular-nums'] },
  strong: { ...TYPE.strong, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
