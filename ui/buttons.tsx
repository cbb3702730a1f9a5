/** The two button shapes: a pill with words, and a circle with an icon. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE, TOUCH_SIZE, useTheme, type Colors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PillButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** "accent" is a screen's main action; the others are quiet ones on a card and on the page. */
  fill?: 'accent' | 'accentWash' | 'card';
  isBusy?: boolean;
}

// Paper's Button keeps its label on one line, which large text would cut off.
export function PillButton({ label, onPress, icon, fill = 'accent', isBusy }: PillButtonProps) {
  const { colors } = useTheme();
  const tone = fill === 'accent' ? 'onAccent' : 'accent';
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.pill, { backgroundColor: colors[fill] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} weight="bold" size={18} />}
      <Text variant="row" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface RoundButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  tone?: keyof Colors;
  /** Gives it a ground and a shadow, for use on the page or over the map. */
  isFloating?: boolean;
}

export function RoundButton({ icon, label, onPress, tone, isFloating }: RoundButtonProps) {
  const { colors } = useTheme();
  return (
    <View style={isFloating && [styles.floating, { backgroundColor: colors.floating }]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.round}>
        <Icon name={icon} tone={tone ?? 'heading'} weight={isFloating ? 'bold' : 'regular'} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_SIZE + SPACE.xs,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1 },
  floating: { borderRadius: RADIUS.pill, boxShadow: SHADOW.floating },
  round: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
