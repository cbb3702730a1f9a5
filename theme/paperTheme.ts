/** Our colors and type, in the shape that react-native-paper's controls read. */
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from '.';
import { FONT, TYPE } from './tokens';

const fonts = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: 'normal' } });

export function paperTheme({ look, colors }: Theme): MD3Theme {
  const base = look === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: {
      ...fonts,
      labelLarge: { ...fonts.labelLarge, ...TYPE.row },
      headlineSmall: { ...fonts.headlineSmall, ...TYPE.heading },
    },
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      secondaryContainer: colors.accentWash,
      onSecondaryContainer: colors.accent,
      background: colors.card,
      surface: colors.card,
      onSurface: colors.heading,
      onSurfaceVariant: colors.muted,
      outline: colors.muted,
      error: colors.danger,
      backdrop: colors.scrim,
      inverseSurface: colors.heading,
      inverseOnSurface: colors.card,
      inversePrimary: colors.card,
      elevation: { ...base.colors.elevation, level1: colors.card, level3: colors.card },
    },
  };
}
