import { lazy, Suspense } from 'react';
import { WithPlace } from '../../ui/WithPlace';

const SunScreen = lazy(() => import('../../ui/sun/SunScreen'));

export default function SunRoute() {
  return (
    <Suspense>
      <WithPlace screen={SunScreen} />
    </Suspense>
  );
}
