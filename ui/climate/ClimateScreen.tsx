/** Climate and history: finds the place's station, then shows one of five sections about it. */
import { useState } from 'react';
import type { Place } from '../../core/places/place';
import { useClimateStations } from '../../state/climate';
import { PushedPage } from '../Page';
import { FailureCard, LoadingCard, MessageCard } from '../statusCards';
import { useLinkedFocus } from './links';
import { StationPage } from './StationPage';

export default function ClimateScreen({ place }: { place: Place }) {
  const stations = useClimateStations(place);
  const [focus, setFocus] = useState(useLinkedFocus());
  const { awaited, station } = stations;
  if (station && !awaited) {
    return (
      <StationPage
        // One station's figures must never linger under another's name.
        key={station.id}
        {...{ place, station, stations, focus }}
        onFocus={(change) => setFocus({ ...focus, ...change })}
      />
    );
  }
  return (
    <PushedPage title="Climate" subtitle={place.name}>
      {awaited?.hasFailed && <FailureCard onRetry={awaited.refresh} />}
      {awaited?.hasFailed === false && <LoadingCard label="Finding the nearest long record" />}
      {!awaited && (
        <MessageCard
          icon="pin"
          title="No climate station nearby"
          hint="No station around here has a record of temperatures. Try another place."
          action={{ label: 'Retry', fill: 'accentWash', onPress: stations.refresh }}
        />
      )}
    </PushedPage>
  );
}
