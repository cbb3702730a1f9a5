import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { Text } from '../Text';

/** Closes every page that shows an airport's reports. */
export function FlightFooter() {
  return (
    <Text variant="label" tone="muted" centered style={styles.footer}>
      These reports are not for flight planning.
    </Text>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: SPACE.xs } });
