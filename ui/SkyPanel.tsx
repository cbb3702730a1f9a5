import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { skyTone, type Sky } from '../core/forecast/condition';
import { GRADIENT_SLANT, RADIUS, SKY_GRADIENTS, SPACE } from '../theme';

export interface SkyPanelProps extends Pick<ViewProps, 'style' | 'children'> {
  sky: Sky | null;
  isNight: boolean;
}

/** A card in the color of the sky, for white text. */
export function SkyPanel({ sky, isNight, style, children }: SkyPanelProps) {
  return (
    <LinearGradient
      colors={SKY_GRADIENTS[skyTone(sky, isNight)]}
      {...GRADIENT_SLANT}
      style={[styles.panel, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, padding: SPACE.xl, gap: SPACE.md },
});
