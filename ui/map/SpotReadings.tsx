/** The elevation and the weather at a spot, for the time that the map shows. */
import { StyleSheet, View } from 'react-native';
import type { StagePoint } from '../../core/map/stage';
import { elevationAt, type StateModel } from '../../core/map/stateModel';
import type { Moment } from '../../core/map/weather/timeline';
import { DASH, formatValue } from '../../core/quantities';
import { useSpotWeather } from '../../state/map/spotWeather';
import { useUnits } from '../../state/userData';
import { SPACE } from '../../theme';
import { Text } from '../Text';

export interface SpotReadingsProps {
  model: StateModel;
  spot: StagePoint;
  step: Moment;
}

export function SpotReadings({ model, spot, step }: SpotReadingsProps) {
  const units = useUnits();
  const { temp, cloud, wind, windFrom, rain, isLoading } = useSpotWeather(model, spot, step, units);
  const readings = [
    ['Elevation', formatValue('elevation', elevationAt(model, spot), units)],
    ['Temperature', temp],
    ['Clouds', cloud],
    [`Wind ${windFrom}`.trim(), wind],
    ['Rain', rain],
  ];
  return (
    <View aria-busy={isLoading} style={styles.readings}>
      {readings.map(([label, value], i) => (
        <View key={i} accessible style={styles.reading}>
          <Text variant="caption">{label}</Text>
          <Text variant="strong">{isLoading && value === DASH ? '…' : value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  reading: { minWidth: '33.3%', maxWidth: '100%', paddingRight: SPACE.sm },
});
