/** How far off the week's forecasts were on average, and which station says so. */
import { StyleSheet, View } from 'react-native';
import { QUANTITIES } from '../../core/quantities';
import type { ScoreTable } from '../../core/scorecard/score';
import type { ScoreStation } from '../../core/scorecard/types';
import { meanWords, SCORED_QUANTITIES, stationWords } from '../../core/scorecard/words';
import { useUnits } from '../../state/userData';
import { SPACE, useTheme } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

export function MeanErrors({ tables, station }: { tables: ScoreTable[]; station: ScoreStation }) {
  const { look } = useTheme();
  const units = useUnits();
  return (
    <Card title="Mean absolute error" testID="mean-errors">
      <View style={styles.means}>
        {tables.map((table) => {
          const { name, color } = QUANTITIES[SCORED_QUANTITIES[table.scored].value];
          const { figure, basis } = meanWords(table, units);
          return (
            <View key={name} accessible style={styles.mean}>
              <Text variant="label">{name}</Text>
              <Text variant="title" color={color[look]}>
                {figure}
              </Text>
              <Text variant="caption">{basis}</Text>
            </View>
          );
        })}
      </View>
      <Text variant="caption">{stationWords(station, units)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  means: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  mean: { flexGrow: 1 },
});
