/** A typed table. It keeps its columns, and scrolls sideways when they do not fit. */
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { CodeText } from '../CodeText';
import { Text } from '../Text';

export function WideTable({ text }: { text: string }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  // The edge can fall between two columns, and then nothing else shows that there are more.
  const hasHiddenColumns = contentWidth - SPACE.md > width;
  return (
    <View style={styles.table}>
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(measured) => setContentWidth(measured)}
        style={[styles.frame, { backgroundColor: colors.inset }]}
        contentContainerStyle={styles.cells}
      >
        <CodeText variant="caption">{text}</CodeText>
      </ScrollView>
      {hasHiddenColumns && <Text variant="caption">Swipe the table to see more</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.xs },
  frame: { borderRadius: RADIUS.tile },
  cells: { padding: SPACE.md },
});
