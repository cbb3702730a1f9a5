import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SHADOW, useTheme } from '../theme';

/** The ground of the two floating bars: the system's glass where it has one, else a solid fill. */
export function FloatingPill({ style, ...rest }: ViewProps) {
  const { look, colors } = useTheme();
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme={look} style={[styles.pill, style]} {...rest} />;
  }
  const solid = { backgroundColor: colors.floating, boxShadow: SHADOW.floating };
  return <View style={[styles.pill, solid, style]} {...rest} />;
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, flexDirection: 'row', alignItems: 'center' },
});
