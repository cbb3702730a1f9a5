/** The active place: a post that reaches through the weather, and a flag that says if it rains. */
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../core/map/camera';
import type { MapWeather } from '../../state/map/mapWeather';
import { RADIUS, SHADOW, SPACE, useTheme } from '../../theme';
import { SmallLabel } from './SmallLabel';

export const POST_HEIGHT = 28;
const FOOT_SIZE = 14;

export interface PlacePinProps {
  name: string;
  rain: MapWeather['pinRain'];
  /** How far the flag sits to the right of its post. */
  shift: number;
  onMeasure(flag: Size): void;
  /** A screen reader's way to the card that a long press opens. */
  onOpen(): void;
}

export function PlacePin({ name, rain, shift, onMeasure, onOpen }: PlacePinProps) {
  const { colors } = useTheme();
  const ink = { backgroundColor: colors.heading };
  return (
    <>
      <View
        accessible
        accessibilityHint="Shows the elevation and the weather here"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onOpen}
        onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout)}
        testID="pin"
        style={[styles.flag, ink, { transform: [{ translateX: Math.round(shift) }] }]}
      >
        <SmallLabel variant="label" tone="card" numberOfLines={1}>
          {name}
        </SmallLabel>
        {rain && (
          <View style={styles.rain}>
            <View style={[styles.swatch, { backgroundColor: rain.color }]} />
            <SmallLabel tone="card">{rain.words}</SmallLabel>
          </View>
        )}
      </View>
      <View style={[styles.post, ink]} />
      <View testID="pin-foot" style={[styles.foot, ink, { borderColor: colors.card }]} />
    </>
  );
}

const styles = StyleSheet.create({
  flag: {
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
    boxShadow: SHADOW.floating,
  },
  rain: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingBottom: 2 },
  swatch: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
  post: { width: 2, height: POST_HEIGHT - FOOT_SIZE / 2 },
  foot: {
    width: FOOT_SIZE,
    height: FOOT_SIZE,
    marginBottom: -FOOT_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
  },
});
