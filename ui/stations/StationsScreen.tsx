/** The five nearest airports that are reporting. */
import { router } from 'expo-router';
import type { Place } from '../../core/places/place';
import { formatDistance } from '../../core/quantities';
import { formatAge } from '../../core/time';
import { useNow } from '../../state/clock';
import { useStations } from '../../state/stations';
import { useUnits } from '../../state/userData';
import { FreshnessNotice, UpdatedStamp } from '../freshness';
import { PushedPage } from '../Page';
import { ListRow, RowGroup } from '../rows';
import { Loaded } from '../statusCards';
import { FlightFooter } from './FlightFooter';

export default function StationsScreen({ place }: { place: Place }) {
  const { stations, refresh } = useStations(place);
  const units = useUnits();
  const now = useNow();
  return (
    <PushedPage title="Stations" subtitle={place.name} onRefresh={refresh}>
      <FreshnessNotice view={stations} zone={place.timeZone} />
      <Loaded view={stations} loadingLabel="Finding the nearest airports">
        {(found) => (
          <RowGroup title="Nearest airports">
            {found.map(({ id, name, miles, metar }) => (
              <ListRow
                key={id}
                testID="station-row"
                icon="airport"
                label={name}
                hint={`${id} · ${formatDistance(miles, units)} away · ${formatAge(metar.time, now)}`}
                onPress={() => router.navigate(`/nerd/stations/${id}`)}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <FlightFooter />
      <UpdatedStamp view={stations} />
    </PushedPage>
  );
}
