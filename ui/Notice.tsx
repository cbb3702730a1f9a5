import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './screenReader';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface NoticeProps {
  text: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A banner about the content beneath it, such as its age. */
export function Notice({ text, icon = 'warning', action }: NoticeProps) {
  const { colors } = useTheme();
  const paint = { backgroundColor: colors.warningFill, borderColor: colors.warningBorder };
  useAnnouncement(text);
  return (
    <View role="alert" style={[styles.banner, paint]}>
      <View style={styles.message}>
        <Icon name={icon} size={18} tone="warning" weight="bold" />
        <Text variant="label" tone="warning" style={styles.text}>
          {text}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.cell,
    borderWidth: 1,
  },
  message: {
    flexGrow: 1,
    flexBasis: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  text: { flex: 1 },
  action: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
  },
});
