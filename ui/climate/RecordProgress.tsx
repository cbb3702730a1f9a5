import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { Station } from '../../core/climate/stations';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

export interface RecordProgressProps {
  station: Station;
  hasRecentDays: boolean;
}

/** Shows while the whole record loads. It comes in one reply, so there is no share done to show. */
export function RecordProgress({ station: { firstDate }, hasRecentDays }: RecordProgressProps) {
  const { colors } = useTheme();
  const label = `Loading every day ${firstDate ? `since ${firstDate.slice(0, 4)}` : 'on record'}`;
  return (
    <Card>
      <View>
        <Text variant="label">{label}</Text>
        {hasRecentDays && (
          <Text variant="caption">Records and ranks follow, and then it all works offline.</Text>
        )}
      </View>
      <View style={styles.bar}>
        <ProgressBar
          indeterminate
          aria-label={label}
          color={colors.accent}
          style={{ backgroundColor: colors.track }}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACE.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
