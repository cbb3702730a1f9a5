/** One section of a discussion: its heading, then paragraphs, lists and tables. */
import { StyleSheet, View } from 'react-native';
import type { Block } from '../../core/discussion/blocks';
import type { Section } from '../../core/discussion/layout';
import { SPACE } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { WideTable } from './WideTable';

/** Words joined as in "WATCHES/WARNINGS" or "TONIGHT...CLOUDY" can be wider than a small phone. */
const allowBreaks = (text: string) => text.replace(/(\/|\.\.\.)(?=[a-z]{3})/gi, '$1\u200B');

export function SectionCard({ title, period, blocks }: Section) {
  const content = blocks.map((block, index) => (
    <BlockView key={index} block={block} isAside={title === null} />
  ));
  if (title === null) return <View style={styles.aside}>{content}</View>;
  return (
    <Card>
      <View>
        <Text variant="strong" tone="accent" role="heading">
          {allowBreaks(title)}
        </Text>
        {period !== null && <Text variant="caption">{period}</Text>}
      </View>
      {content}
    </Card>
  );
}

function BlockView({ block, isAside }: { block: Block; isAside: boolean }) {
  switch (block.kind) {
    case 'subheading':
      return (
        <Text variant={isAside ? 'caption' : 'row'} role="heading">
          {block.text}
        </Text>
      );
    case 'paragraph':
      return (
        <Text selectable variant={isAside ? 'small' : 'body'} tone={isAside ? 'muted' : 'body'}>
          {allowBreaks(block.text)}
        </Text>
      );
    case 'item':
      return (
        <View accessible style={styles.item}>
          <Text tone="accent">{block.marker}</Text>
          <Text selectable style={styles.itemText}>
            {allowBreaks(block.text)}
          </Text>
        </View>
      );
    case 'table':
      return <WideTable text={block.text} />;
  }
}

const styles = StyleSheet.create({
  aside: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
  item: { flexDirection: 'row', gap: SPACE.sm },
  itemText: { flex: 1 },
});
