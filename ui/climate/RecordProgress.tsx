/** Shows while the whole record loads. That is one reply of unknown size, so progress is in steps. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ClimateStation } from '../../core/climate/stations';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

const STEPS = ['station', 'recent days', 'whole record'];

export interface RecordProgressProps {
  station: ClimateStation;
  hasRecentDays: boolean;
}

export function RecordProgress({ station: { firstDate }, hasRecentDays }: RecordProgressProps) {
  const { colors } = useTheme();
  const label = `Loading every day ${firstDate ? `since ${firstDate.slice(0, 4)}` : 'on record'}`;
  const done = hasRecentDays ? 2 : 1;
  return (
    <Card>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={STEPS.length}
        aria-valuenow={done}
        style={styles.row}
      >
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View style={styles.progress}>
          <Text variant="label">{label}</Text>
          <View style={styles.steps}>
            {STEPS.map((step, index) => (
              <View
                key={step}
                style={[
                  styles.step,
                  { backgroundColor: index < done ? colors.accent : colors.paleBand },
                ]}
              />
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  progress: { flex: 1, gap: SPACE.sm },
  steps: { flexDirection: 'row', gap: SPACE.xs },
  step: { flex: 1, height: SPACE.xs, borderRadius: RADIUS.pill },
});
