/** One airport: its METAR and its TAF, as sent and in plain words. */
import { router, useLocalSearchParams } from 'expo-router';
import { decodeMetar } from '../../core/aviation/metar';
import { decodeTaf } from '../../core/aviation/taf';
import type { Taf } from '../../core/aviation/types';
import type { Place } from '../../core/places/place';
import { formatDistance } from '../../core/quantities';
import { useIsOnline } from '../../state/services';
import { useStations } from '../../state/stations';
import { useUnits } from '../../state/userData';
import { Card } from '../Card';
import { FreshnessNotice, UpdatedStamp } from '../freshness';
import { PushedPage } from '../Page';
import { Loaded, MessageCard } from '../statusCards';
import { Text } from '../Text';
import { FlightFooter } from './FlightFooter';
import { ReportCard } from './ReportCard';

const TAF_TITLE = 'Forecast · TAF';

export default function StationScreen({ place }: { place: Place }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { stations, tafs, refresh } = useStations(place);
  const units = useUnits();
  // Offline, or with both failing, the banner at the top has said it already.
  const hasTafFailedAlone = useIsOnline() && tafs.hasFailed && !stations.hasFailed;
  const station = stations.entry?.body.find((other) => other.id === id);
  const zone = place.timeZone;

  return (
    <PushedPage
      title={station?.name ?? 'Station'}
      subtitle={station && `${id} · ${formatDistance(station.miles, units)} from ${place.name}`}
      onRefresh={refresh}
    >
      <FreshnessNotice view={stations} zone={zone} />
      {station ? (
        <>
          <ReportCard
            title="Latest report · METAR"
            verb="Observed"
            report={station.metar}
            decode={decodeMetar}
            zone={zone}
          />
          {hasTafFailedAlone && <FreshnessNotice view={tafs} zone={zone} />}
          <Loaded view={tafs} loadingLabel="Getting the airport’s forecast">
            {(all) => <TafCard taf={all.find(({ stationId }) => stationId === id)} zone={zone} />}
          </Loaded>
        </>
      ) : (
        <Loaded view={stations} loadingLabel="Getting the airport’s report">
          {() => (
            <MessageCard
              icon="airport"
              title="No report from this airport"
              hint="It is not among the nearest five that are reporting."
              action={{
                label: 'See the nearest',
                onPress: () => router.dismissTo('/nerd/stations'),
              }}
            />
          )}
        </Loaded>
      )}
      <FlightFooter />
      <UpdatedStamp view={stations} />
    </PushedPage>
  );
}

function TafCard({ taf, zone }: { taf: Taf | undefined; zone: string }) {
  if (!taf) {
    return (
      <Card title={TAF_TITLE}>
        <Text>
          This airport has no TAF right now. That is normal: most small airports never get one.
        </Text>
      </Card>
    );
  }
  const verb = taf.isAmended ? 'Amended' : 'Issued';
  return <ReportCard title={TAF_TITLE} verb={verb} report={taf} decode={decodeTaf} zone={zone} />;
}
