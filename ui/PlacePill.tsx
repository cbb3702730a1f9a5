/** Floats at the top of a tab: a way into Places, and a dot to tap for each saved place. */
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../core/clamp';
import type { Place } from '../core/places/place';
import { useActivePlace, useChangeSettings, usePlaces } from '../state/userData';
import { RADIUS, SPACE, TOUCH_SIZE, useTheme } from '../theme';
import { useClearance } from './clearance';
import { FloatingPill } from './FloatingPill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** As many as fit beside the search button on the narrowest phone. */
const MAX_DOTS = 5;

export function PlacePill({ maxDots = MAX_DOTS }: { maxDots?: number }) {
  const { colors } = useTheme();
  const { top } = useClearance();
  const places = usePlaces();
  const active = useActivePlace();
  const centered = (active ? places.indexOf(active) : 0) - Math.floor(maxDots / 2);
  const first = clamp(centered, 0, places.length - maxDots);
  const dots = places.length > 1 ? places.slice(first, first + maxDots) : [];
  return (
    <FloatingPill style={[styles.pill, { top }]}>
      <Touchable aria-label="Places" onPress={() => router.push('/places')} style={styles.search}>
        <Icon name="search" size={17} tone="heading" weight="bold" />
        {dots.length === 0 && <Text variant="label">Places</Text>}
      </Touchable>
      {dots.length > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      {dots.map((place) => (
        <PlaceDot key={place.id} place={place} isActive={place === active} />
      ))}
    </FloatingPill>
  );
}

function PlaceDot({ place, isActive }: { place: Place; isActive: boolean }) {
  const { colors } = useTheme();
  const changeSettings = useChangeSettings();
  const tone = isActive ? 'accent' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-label={`Show ${place.name}`}
      aria-checked={isActive}
      onPress={() => changeSettings({ activePlaceId: place.id })}
      style={styles.target}
    >
      {place.isDevice ? (
        <Icon name="locate" size={15} tone={tone} weight={isActive ? 'fill' : 'bold'} />
      ) : (
        <View
          style={[styles.dot, isActive && styles.activeDot, { backgroundColor: colors[tone] }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', alignSelf: 'center', zIndex: 1 },
  search: {
    height: TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  divider: { width: 1, height: SPACE.xl },
  target: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
  activeDot: { width: 18, height: 8 },
});
