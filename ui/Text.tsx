import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MAX_TEXT_SCALE, TYPE, useTheme, type Colors } from '../theme';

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

/** All text in the app, in one of the theme's styles. */
export function Text({ variant = 'body', tone, color, centered, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  const ink = color ?? colors[tone ?? DEFAULT_TONES[variant] ?? 'heading'];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles[variant], centered && styles.centered, { color: ink }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  figure: { ...TYPE.figure, fontVariant: ['tabular-nums'] },
  strong: { ...TYPE.strong, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
