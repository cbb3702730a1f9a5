/** Figure tiles: two to a row, or one when large text needs the room. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE, useTheme } from '../theme';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import { Touchable } from './Touchable';

export function Tiles({ children }: { children: ReactNode }) {
  return <View style={styles.tiles}>{children}</View>;
}

export interface TileProps {
  label: string;
  caption?: string;
  /** Makes the caption a link. */
  onPress?(): void;
  testID?: string;
  /** The figure. */
  children: ReactNode;
}

export function Tile({ label, caption, onPress, testID, children }: TileProps) {
  const { colors } = useTheme();
  const flexBasis = useIsTextLarge() ? '100%' : '40%';
  const content = (
    <>
      <Text variant="section" centered>
        {label}
      </Text>
      {children}
      {Boolean(caption) && (
        <Text
          variant="caption"
          tone={onPress ? 'accent' : 'muted'}
          centered
          style={onPress && styles.link}
        >
          {caption}
        </Text>
      )}
    </>
  );
  return (
    <View testID={testID} style={[styles.tile, { flexBasis, backgroundColor: colors.card }]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.cards },
  tile: { flexGrow: 1, borderRadius: RADIUS.card, boxShadow: SHADOW.card },
  content: {
    flexGrow: 1,
    minHeight: 96,
    padding: SPACE.cards,
    gap: SPACE.xs,
    alignItems: 'center',
    borderRadius: RADIUS.card,
  },
  link: { textDecorationLine: 'underline' },
});
