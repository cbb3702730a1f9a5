import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE, useTheme } from '../theme';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

export interface SegmentedProps<T extends string> {
  /** Names the choice for a screen reader. */
  label: string;
  /** Each value with its label, in order. */
  options: Record<T, string>;
  value: T;
  onChange(value: T): void;
}

/** A choice of one among a few. The options stack when large text needs the room. */
export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>) {
  const { colors } = useTheme();
  const isStacked = useIsTextLarge();
  const chosen = { backgroundColor: colors.raised, borderColor: colors.accent };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {(Object.keys(options) as T[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, isStacked && styles.stacked, option === value && chosen]}
        >
          <Text variant="label" tone={option === value ? 'heading' : 'muted'} centered>
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_INSET,
    borderRadius: TOUCH_SIZE / 2 + TRACK_INSET,
  },
  option: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  stacked: { minWidth: '100%' },
});
