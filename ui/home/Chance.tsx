import { StyleSheet, View } from 'react-native';
import { ODDS } from '../../core/forecast/condition';
import { formatValue, QUANTITIES } from '../../core/quantities';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** A chance of precipitation, dimmed while it is too small to matter. */
export function Chance({ percent }: { percent: number | null }) {
  const { look, colors } = useTheme();
  const matters = percent !== null && percent >= ODDS.slight;
  const color = matters ? QUANTITIES.pop.color[look] : colors.muted;
  return (
    <View style={styles.chance}>
      <Icon name="drop" size={11} color={color} weight={matters ? 'fill' : 'regular'} />
      <Text variant="unit" color={color}>
        {formatValue('pop', percent, 'us')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chance: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
