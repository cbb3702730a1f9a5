import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { Text } from './Text';

/** The first line of a tab: the place's name, or the tab's own. */
export function PageTitle({ children }: { children: string }) {
  return (
    <Text variant="title" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACE.xs } });
