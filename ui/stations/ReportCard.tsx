/** A coded report as it was sent, then each of its groups beside its meaning. */
import { StyleSheet, View } from 'react-native';
import type { CodedReport, DecodedLine, DecodedPart, Reader } from '../../core/aviation/types';
import { formatAge } from '../../core/time';
import { keepUnitsWithFigures } from '../../core/wording';
import { useNow } from '../../state/clock';
import { useUnits } from '../../state/userData';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { Card } from '../Card';
import { CodeText } from '../CodeText';
import { Text } from '../Text';
import { useTextScale } from '../textScale';

/** Fits a wind with gusts. It grows with the text, until the meaning moves underneath. */
const CODE_WIDTH = 88;

export interface ReportCardProps {
  title: string;
  /** Goes before the report's age, such as "Observed". */
  verb: string;
  report: CodedReport;
  decode(report: CodedReport, reader: Reader): DecodedPart[];
  zone: string;
}

export function ReportCard({ title, verb, report, decode, zone }: ReportCardProps) {
  const { colors } = useTheme();
  const now = useNow();
  const parts = decode(report, { units: useUnits(), zone });
  return (
    <Card title={title}>
      <View style={[styles.raw, { backgroundColor: colors.inset }]}>
        <CodeText selectable testID="raw-report" tone="heading">
          {report.raw}
        </CodeText>
        <Text variant="caption">
          {verb} {formatAge(report.time, now)}
        </Text>
      </View>
      {parts.map((part, index) => (
        <View
          key={index}
          style={[styles.part, index > 0 && styles.later, { borderColor: colors.divider }]}
        >
          {part.title !== null && (
            <Text variant="row" role="heading">
              {part.title}
            </Text>
          )}
          {part.lines.map((line, position) => (
            <Line key={position} {...line} />
          ))}
        </View>
      ))}
    </Card>
  );
}

function Line({ code, meaning }: DecodedLine) {
  const isKnown = meaning !== null;
  const width = CODE_WIDTH * useTextScale();
  return (
    <View accessible testID="decoded-line" style={styles.line}>
      <CodeText tone={isKnown ? 'accent' : 'warning'} style={{ width }}>
        {code}
      </CodeText>
      <Text variant="small" tone={isKnown ? 'body' : 'warning'} style={styles.meaning}>
        {isKnown ? keepUnitsWithFigures(meaning) : 'Not decoded'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  raw: { padding: SPACE.md, gap: SPACE.sm, borderRadius: RADIUS.tile },
  part: { gap: SPACE.sm },
  later: { borderTopWidth: 1, paddingTop: SPACE.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  meaning: { flexGrow: 1, flexBasis: '60%' },
});
