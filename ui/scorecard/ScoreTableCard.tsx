/** One scored quantity, a row a date. With large text the figures drop below their date. */
import { StyleSheet, View } from 'react-native';
import { QUANTITIES, unitOf } from '../../core/quantities';
import type { ScoreTable } from '../../core/scorecard/score';
import { rowWords, SCORED_QUANTITIES } from '../../core/scorecard/words';
import { useUnits } from '../../state/userData';
import { SPACE, useTheme } from '../../theme';
import { Card } from '../Card';
import { Divider } from '../rows';
import { Text } from '../Text';
import { useTextScale } from '../textScale';

/** At ordinary text size. */
const WIDTHS = { date: 86, figures: 168 };
/** A heading is one word, which cannot wrap within its third of a small phone. */
const MAX_HEADING_SCALE = 1.5;

export function ScoreTableCard({ table: { scored, rows } }: { table: ScoreTable }) {
  const { look } = useTheme();
  const units = useUnits();
  const textScale = useTextScale();
  const quantity = SCORED_QUANTITIES[scored].value;
  const { name, color } = QUANTITIES[quantity];
  const dateColumn = { width: WIDTHS.date * textScale };
  const figureColumns = [styles.figures, { flexBasis: WIDTHS.figures * textScale }];
  return (
    <Card title={`${name} (${unitOf(quantity, units)})`} isFlush testID={`score-${scored}`}>
      <View aria-hidden style={[styles.row, styles.head]}>
        <View style={dateColumn} />
        <View style={figureColumns}>
          {['Forecast', 'Observed', 'Error'].map((label) => (
            <Text
              key={label}
              variant="unit"
              maxFontSizeMultiplier={MAX_HEADING_SCALE}
              style={styles.cell}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
      {rows.map((row) => {
        const words = rowWords(row, scored, units);
        return (
          <View key={row.date}>
            <Divider />
            <View
              accessible
              role="group"
              aria-label={words.spoken}
              testID="score-row"
              style={styles.row}
            >
              <View style={dateColumn}>
                <Text variant="label">{words.date}</Text>
                <Text variant="caption">{words.lead}</Text>
              </View>
              <View style={figureColumns}>
                <Text variant="label" tone="body" style={styles.cell}>
                  {words.forecast}
                </Text>
                <Text variant="label" tone="body" style={styles.cell}>
                  {words.observed}
                </Text>
                <Text variant="label" color={color[look]} style={styles.cell}>
                  {words.error}
                </Text>
              </View>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  head: { paddingTop: 0 },
  // Were it allowed to shrink, a phone would squeeze it beside the date and never wrap it.
  figures: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
