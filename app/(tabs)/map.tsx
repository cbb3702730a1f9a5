import { lazy, Suspense } from 'react';
import { WithPlace } from '../../ui/WithPlace';

const MapScreen = lazy(() => import('../../ui/map/MapScreen'));

export default function MapRoute() {
  return (
    <Suspense>
      <WithPlace screen={MapScreen} />
    </Suspense>
  );
}
