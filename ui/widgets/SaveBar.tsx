/** Stays in view beside a picker, and lets only a full board be saved. */
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { BOARD_SIZE, isFullBoard, PICK_FOUR, type Reading } from '../../core/widgets/readings';
import { SPACE } from '../../theme';
import { PillButton } from '../buttons';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface SaveBarProps {
  /** Left out for a widget that has none. */
  readings?: Reading[];
  isBusy?: boolean;
  onSave(): void;
}

export function SaveBar({ readings, isBusy, onSave }: SaveBarProps) {
  const [hasTried, setHasTried] = useState(false);
  const isValid = !readings || isFullBoard(readings);

  function trySave() {
    if (isValid) return onSave();
    setHasTried(true);
    AccessibilityInfo.announceForAccessibility(PICK_FOUR);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        {hasTried && !isValid && (
          <View role="alert" style={styles.problem}>
            <Icon name="warning" size={16} tone="danger" weight="bold" />
            <Text variant="row" tone="danger" style={styles.words}>
              {PICK_FOUR}
            </Text>
          </View>
        )}
        {readings && (
          <Text variant="small" tone="muted">
            {readings.length} of {BOARD_SIZE} picked
          </Text>
        )}
      </View>
      <PillButton label="Save" isBusy={isBusy} onPress={trySave} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: 2 * SPACE.lg,
    paddingRight: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  words: { flex: 1 },
  problem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
