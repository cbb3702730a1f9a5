/** Play and pause, the time that the map shows, and the track. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatClock } from '../../core/time';
import type { MapWeather } from '../../state/map/mapWeather';
import { RADIUS, SPACE, TOUCH_SIZE, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useIsTextLarge } from '../textScale';
import { Touchable } from '../Touchable';
import { TimeTrack } from './TimeTrack';

export function TimeBar({ weather, zone }: { weather: MapWeather; zone: string }) {
  const { colors } = useTheme();
  const { steps, shown, playing, isWaiting, togglePlay } = weather;
  const clock = formatClock(shown.time, zone);
  const canPlay = steps.some((step) => step.available);
  const isDrawn = weather.legends.some(({ status }) => status === 'ready');
  const words = isDrawn ? [shown.offset, shown.basis] : [shown.offset];
  const gap = useIsTextLarge() ? '\n' : '  ';
  return (
    <View style={styles.bar}>
      <Touchable
        testID="play"
        aria-label={playing ? 'Pause' : 'Play'}
        aria-busy={isWaiting}
        disabled={!canPlay}
        onPress={togglePlay}
        style={[styles.play, { backgroundColor: canPlay ? colors.accent : colors.disabled }]}
      >
        {isWaiting ? (
          <ActivityIndicator aria-hidden color={colors.onAccent} />
        ) : (
          <Icon name={playing ? 'pause' : 'play'} tone="onAccent" weight="fill" />
        )}
      </Touchable>
      <View style={styles.time}>
        <Text testID="time-label" variant="strong">
          {clock}
          <Text variant="caption">{gap + words.join(' · ')}</Text>
        </Text>
        <TimeTrack weather={weather} spoken={[clock, ...words].join(', ')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  play: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  time: { flex: 1 },
});
