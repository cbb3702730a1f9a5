import { lazy, Suspense } from 'react';
import { WithPlace } from '../../ui/WithPlace';

const ClimateScreen = lazy(() => import('../../ui/climate/ClimateScreen'));

export default function Climate() {
  return (
    <Suspense>
      <WithPlace screen={ClimateScreen} />
    </Suspense>
  );
}
