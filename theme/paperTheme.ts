/** Our colors and type, in the shape that react-native-paper's controls read. */
// Importing MD3DarkTheme would defeat Paper's Babel plugin, and load every control at launch.
import { configureFonts, DefaultTheme as base } from 'react-native-paper';
import type { Theme } from '.';
import { FONT, TYPE } from './tokens';

const fonts = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: 'normal' } });

export function paperTheme({ look, colors }: Theme): typeof base {
  return {
    ...base,
    dark: look === 'dark',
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
      surfaceVariant: colors.track,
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
