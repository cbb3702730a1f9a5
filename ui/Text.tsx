import { createContext, use } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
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

const IsInText = createContext(false);

/** All text in the app, in one of the theme's styles. */
export function Text(props: TextProps) {
  const { variant = 'body', tone, color, centered, style, children, ...rest } = props;
  const { colors } = useTheme();
  const inText = use(IsInText) && styles.inText;
  const ink = color ?? colors[tone ?? DEFAULT_TONES[variant] ?? 'heading'];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles[variant], inText, centered && styles.centered, { color: ink }, style]}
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
  // Android gives a line the height of its last part, so a small unit would clip its figure.
  inText: Platform.OS === 'android' ? { lineHeight: undefined } : {},
  centered: { textAlign: 'center' },
});
