import { StyleSheet, View } from 'react-native';
import { SPACE, useTheme } from '../../theme';
import { MessageCard } from '../statusCards';

export interface TroubleScreenProps {
  title?: string;
  retry(): void;
}

/** Fills the screen when the app cannot go on. */
export function TroubleScreen({ title = 'Something went wrong', retry }: TroubleScreenProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <MessageCard
        icon="warning"
        title={title}
        hint="Nothing that you saved has been changed."
        action={{ label: 'Retry', onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: SPACE.lg },
});
