import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import type { IconName } from '../Icon';
import { ListRow } from '../rows';
import { Segmented, type SegmentedProps } from '../Segmented';

export interface SettingChoiceProps<T extends string> extends SegmentedProps<T> {
  icon: IconName;
  /** What the current choice means. */
  hint?: string;
  children?: ReactNode;
}

export function SettingChoice<T extends string>(props: SettingChoiceProps<T>) {
  const { icon, hint, children, ...choice } = props;
  return (
    <>
      <ListRow icon={icon} label={choice.label} hint={hint} />
      <View style={styles.control}>
        <Segmented {...choice} />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.cards, gap: SPACE.sm },
});
