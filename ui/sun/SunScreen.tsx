/** Today's sun and moon, which need no connection, and the UV index, which can fail alone. */
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../core/places/place';
import { astroDay, moonPhaseName, sunEvents } from '../../core/sun/astroDay';
import { uvResource } from '../../core/sun/resources';
import { useNow } from '../../state/clock';
import { useResource } from '../../state/resource';
import { SPACE } from '../../theme';
import { Card } from '../Card';
import { FreshnessNotice } from '../freshness';
import { PushedPage } from '../Page';
import { Loaded } from '../statusCards';
import { Text } from '../Text';
import { Tile, Tiles } from '../tiles';
import { MoonPicture } from './MoonPicture';
import { UvCard } from './UvCard';

export default function SunScreen({ place }: { place: Place }) {
  const zone = place.timeZone;
  const uv = useResource(uvResource(place));
  const day = astroDay(place, useNow(), uv.entry?.body ?? []);
  return (
    <PushedPage title="Sun, moon & UV" subtitle={place.name} onRefresh={uv.refresh}>
      {day.sunAllDay && (
        <Card>
          <Text variant="figure" centered>
            The sun is {day.sunAllDay} all day
          </Text>
        </Card>
      )}
      <Tiles>
        {sunEvents(day, zone).map(({ label, clock, note }) => (
          <Tile key={label} label={label} caption={note} testID="sun-event">
            <Text variant="figure">{clock}</Text>
          </Tile>
        ))}
      </Tiles>
      <Card title="Moon">
        <View accessible style={styles.moon}>
          <MoonPicture phase={day.moonPhase} />
          <View style={styles.words}>
            <Text variant="figure">{moonPhaseName(day.date, zone)}</Text>
            <Text variant="caption">{day.illumination}% illuminated</Text>
          </View>
        </View>
      </Card>
      <FreshnessNotice view={uv} zone={zone} />
      {!uv.entry && (
        <Text variant="section" role="heading" style={styles.heading}>
          UV index
        </Text>
      )}
      <Loaded view={uv} loadingLabel="Getting the UV index">
        {() => <UvCard day={day} zone={zone} />}
      </Loaded>
    </PushedPage>
  );
}

const styles = StyleSheet.create({
  moon: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  words: { flex: 1 },
  heading: { marginTop: SPACE.xs, marginHorizontal: SPACE.lg },
});
