/** A scale for each layer that is on. They share one row, so the panel's height never changes. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import type { Legend } from '../../core/map/weather/legends';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Divider } from '../rows';
import { SmallLabel } from './SmallLabel';

/** With more, an icon stands for each name and a scale keeps only its ends. */
const MAX_ROOMY = 2;

export function Legends({ legends }: { legends: Legend[] }) {
  if (legends.length === 0) return null;
  return (
    <>
      <View style={styles.row}>
        {legends.map((legend) => (
          <Scale key={legend.layer} legend={legend} isRoomy={legends.length <= MAX_ROOMY} />
        ))}
      </View>
      <Divider />
    </>
  );
}

function Scale({ legend, isRoomy }: { legend: Legend; isRoomy: boolean }) {
  const { layer, title, unit, colors, labels, status } = legend;
  const { divider } = useTheme().colors;
  const note = status === 'loading' ? 'Loading…' : legend.note;
  const ends = [labels[0]!, labels.at(-1)!];
  // The banner says more of a failure, and offers the retry.
  const isBrief = legend.note !== null && (!isRoomy || status === 'failed');
  const captions = note ? [isBrief ? 'No data' : note] : isRoomy ? labels : ends;
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${note ?? `${ends.join(' to ')} ${unit}`}`}
      style={styles.scale}
    >
      <View style={styles.heading}>
        <Icon name={layer} size={14} tone="heading" weight="bold" />
        {isRoomy && (
          <SmallLabel tone="heading" numberOfLines={1} style={styles.title}>
            {title}
          </SmallLabel>
        )}
        <SmallLabel>{unit}</SmallLabel>
      </View>
      <LinearGradient
        colors={note ? [divider, divider] : (colors as [string, string, ...string[]])}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.strip, { outlineColor: divider }]}
      />
      <View style={styles.labels}>
        {captions.map((caption) => (
          <SmallLabel key={caption}>{caption}</SmallLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  scale: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { flexShrink: 1 },
  strip: {
    height: SPACE.sm,
    marginTop: 5,
    marginBottom: 2,
    borderRadius: RADIUS.pill,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
