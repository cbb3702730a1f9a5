/** Where a tap on a widget arrives: it makes the widget's place active and opens its screen. */
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { activatePlace } from '../../core/places/savedPlaces';
import { screenOf } from '../../core/widgets/links';
import { useServices } from '../../state/services';
import { useActivePlace, usePlaces } from '../../state/userData';

export function WidgetLanding() {
  const services = useServices();
  const { kind, place: placeId } = useLocalSearchParams<{ kind?: string; place?: string }>();
  const active = useActivePlace();
  // The place may have been deleted since the widget was drawn.
  const wanted = usePlaces().find(({ id }) => id === placeId) ?? active;

  useEffect(() => {
    if (wanted && wanted !== active) void activatePlace(services, wanted.id);
    else router.dismissTo(screenOf(kind));
  }, [services, wanted, active, kind]);
  return null;
}
