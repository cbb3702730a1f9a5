/** Lists: a labeled card of rows with dividers between them, and the usual row. */
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_SIZE, useTheme } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import { Touchable, type TouchableProps } from './Touchable';

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text variant="section" role="heading" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <Card isFlush>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'testID'> {
  label: string;
  /** A second, smaller line. */
  hint?: string;
  /** The current value, muted. */
  value?: string;
  icon?: IconName;
  /** In place of the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  isDimmed?: boolean;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const { label, hint, value, icon, trailing, isDimmed, onPress, ...rest } = props;
  // Large words need the room that the icon takes.
  const isTight = useIsTextLarge();
  const style = [styles.row, isTight && styles.tight];
  const content = (
    <>
      {icon && !isTight && <Icon name={icon} tone={isDimmed ? 'muted' : 'accent'} />}
      <View style={styles.words}>
        <View style={styles.labels}>
          <Text variant={isDimmed ? 'body' : 'row'} tone={isDimmed ? 'muted' : 'heading'}>
            {label}
          </Text>
          {hint !== undefined && <Text variant="caption">{hint}</Text>}
        </View>
        {value !== undefined && (
          <Text variant="small" tone="muted">
            {value}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="forward" size={14} weight="bold" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={style} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: SPACE.lg },
  group: { gap: SPACE.sm },
  groupTitle: { marginTop: SPACE.xs, marginHorizontal: SPACE.lg },
  row: {
    minHeight: TOUCH_SIZE + SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  tight: { gap: SPACE.xs, paddingRight: SPACE.md },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  labels: { flexShrink: 1 },
});
