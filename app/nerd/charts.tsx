import { lazy, Suspense } from 'react';
import { WithPlace } from '../../ui/WithPlace';

const ChartsScreen = lazy(() => import('../../ui/hourlyCharts/ChartsScreen'));

export default function ChartsRoute() {
  return (
    <Suspense>
      <WithPlace screen={ChartsScreen} />
    </Suspense>
  );
}
