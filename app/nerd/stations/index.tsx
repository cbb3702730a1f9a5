import { lazy, Suspense } from 'react';
import { WithPlace } from '../../../ui/WithPlace';

const StationsScreen = lazy(() => import('../../../ui/stations/StationsScreen'));

export default function StationsRoute() {
  return (
    <Suspense>
      <WithPlace screen={StationsScreen} />
    </Suspense>
  );
}
