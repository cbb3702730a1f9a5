/** The ways to pick in Climate: a dialog, a grid of choices for it, and a stepper that opens one. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { allIn, type Span } from '../../core/climate/calendar';
import { useServices } from '../../state/services';
import { ON_SKY, RADIUS, SPACE, TOUCH_SIZE, useTheme } from '../../theme';
import { RoundButton } from '../buttons';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTextScale } from '../textScale';
import { Touchable } from '../Touchable';

export interface PickerDialogProps {
  title: string;
  onClose(): void;
  /** For a choice that takes several steps. */
  onBack?(): void;
  children: ReactNode;
}

export function PickerDialog({ title, onClose, onBack, children }: PickerDialogProps) {
  const { colors } = useTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        style={styles.backdrop}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <View style={styles.header}>
          {onBack && <RoundButton icon="back" label="Previous step" onPress={onBack} />}
          <Text variant="strong" role="heading" aria-live="polite" style={styles.title}>
            {title}
          </Text>
          <RoundButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView key={title} contentContainerStyle={styles.choices}>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

export interface ChoiceGridProps {
  choices: number[];
  labelOf(choice: number): string;
  /** At ordinary text size. */
  columns: number;
  current?: number;
  onPick(choice: number): void;
}

export function ChoiceGrid({ choices, labelOf, columns, current, onPick }: ChoiceGridProps) {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const width = `${Math.floor(100 / Math.floor(columns / Math.max(textScale, 1)))}%` as const;
  return (
    <View style={styles.grid}>
      {choices.map((choice) => (
        <Touchable
          key={choice}
          onPress={() => onPick(choice)}
          style={[styles.cell, { width }, choice === current && { backgroundColor: colors.accent }]}
        >
          <Text variant="row" tone={choice === current ? 'onAccent' : 'heading'} centered>
            {labelOf(choice)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function YearGrid({
  years,
  ...rest
}: { years: Span } & Pick<ChoiceGridProps, 'current' | 'onPick'>) {
  return <ChoiceGrid choices={allIn(years).reverse()} labelOf={String} columns={5} {...rest} />;
}

export interface StepperProps {
  /** What one step is, such as "year". */
  unit: string;
  label: string;
  value: number;
  limits: Span;
  onStep(value: number): void;
  onOpen(): void;
}

/** For the top of an Opening, where it stays put however long the sentence under it is. */
export function Stepper({ unit, label, value, limits, onStep, onOpen }: StepperProps) {
  const { device } = useServices();
  function arrow(icon: 'back' | 'forward', word: string, next: number) {
    const isPastEnd = next < limits.from || next > limits.to;
    return (
      <Touchable
        aria-label={`${word} ${unit}`}
        disabled={isPastEnd}
        onPress={() => {
          device.haptic('selection');
          onStep(next);
        }}
        style={[styles.cell, isPastEnd && styles.faded]}
      >
        <Icon name={icon} color={ON_SKY.text} size={18} weight="bold" />
      </Touchable>
    );
  }
  return (
    <View style={styles.stepper}>
      {arrow('back', 'Previous', value - 1)}
      <Touchable
        aria-label={`${label}, pick another ${unit}`}
        onPress={onOpen}
        style={[styles.cell, styles.grow]}
      >
        <Icon name="calendar" color={ON_SKY.text} size={18} weight="bold" />
        <Text variant="strong" color={ON_SKY.text} centered style={styles.shrink}>
          {label}
        </Text>
      </Touchable>
      {arrow('forward', 'Next', value + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { paddingHorizontal: SPACE.lg, paddingVertical: 2 * SPACE.xxl },
  dialog: { maxHeight: '100%', borderRadius: RADIUS.card },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  title: { flex: 1, paddingLeft: SPACE.sm },
  choices: { paddingBottom: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.sm },
  cell: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  stepper: {
    flexDirection: 'row',
    marginBottom: SPACE.xs,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: ON_SKY.well,
  },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  faded: { opacity: 0.35 },
});
