import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface CardProps {
  title?: string;
  icon?: IconName;
  /** For rows and strips, which run to the card's edges. */
  isFlush?: boolean;
  testID?: string;
  children: ReactNode;
}

export function Card({ title, icon, isFlush, testID, children }: CardProps) {
  const { colors } = useTheme();
  // One view casts the shadow and another clips, since iOS hides the shadow of a view that clips.
  return (
    <View testID={testID} style={[styles.shadow, { backgroundColor: colors.card }]}>
      <View style={[styles.clip, !isFlush && styles.padded]}>
        {title !== undefined && (
          <View style={[styles.header, isFlush && styles.flushHeader]}>
            {icon && <Icon name={icon} size={16} weight="bold" />}
            <Text variant="section" role="heading" style={styles.title}>
              {title}
            </Text>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.card, boxShadow: SHADOW.card },
  clip: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  flushHeader: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  title: { flexShrink: 1 },
});
