import { lazy, Suspense } from 'react';
import { WithPlace } from '../../../ui/WithPlace';

const StationScreen = lazy(() => import('../../../ui/stations/StationScreen'));

export default function StationRoute() {
  return (
    <Suspense>
      <WithPlace screen={StationScreen} />
    </Suspense>
  );
}
