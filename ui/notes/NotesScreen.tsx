/** The local office's whole discussion, in the forecasters' own words. */
import { StyleSheet, View } from 'react-native';
import { layOutDiscussion } from '../../core/discussion/layout';
import { discussionResource } from '../../core/discussion/resources';
import type { Place } from '../../core/places/place';
import type { Discussion } from '../../core/sources/nws/discussion';
import { formatAge, formatStamp } from '../../core/time';
import { useNow } from '../../state/clock';
import { useResource } from '../../state/resource';
import { useUnits } from '../../state/userData';
import { SPACE } from '../../theme';
import { CodeText } from '../CodeText';
import { FreshnessNotice, UpdatedStamp } from '../freshness';
import { PushedPage } from '../Page';
import { Loaded } from '../statusCards';
import { Text } from '../Text';
import { SectionCard } from './SectionCard';

export default function NotesScreen({ place }: { place: Place }) {
  const view = useResource(discussionResource(place));
  return (
    <PushedPage title="Forecaster notes" subtitle={place.name} onRefresh={view.refresh}>
      <FreshnessNotice view={view} zone={place.timeZone} />
      <Loaded view={view} loadingLabel="Getting the forecasters’ notes">
        {(discussion) => <Notes {...discussion} zone={place.timeZone} />}
      </Loaded>
      <UpdatedStamp view={view} />
    </PushedPage>
  );
}

function Notes({ office, issued, text, zone }: Discussion & { zone: string }) {
  const now = useNow();
  const isMetric = useUnits() === 'metric';
  const { masthead, officeName, sections } = layOutDiscussion(text);
  return (
    <>
      <View accessible style={styles.aside}>
        <Text variant="row">National Weather Service {officeName ?? office}</Text>
        <Text variant="small" tone="muted">
          Issued {formatStamp(issued, now, zone)} · {formatAge(issued, now)}
        </Text>
        {isMetric && <Text variant="caption">Figures are in the forecasters’ own units.</Text>}
      </View>
      {sections.map((section, index) => (
        <SectionCard key={index} {...section} />
      ))}
      <CodeText variant="caption" tone="muted" style={styles.aside}>
        {masthead}
      </CodeText>
    </>
  );
}

const styles = StyleSheet.create({ aside: { paddingHorizontal: SPACE.lg } });
