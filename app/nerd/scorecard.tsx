import { lazy, Suspense } from 'react';
import { WithPlace } from '../../ui/WithPlace';

const ScorecardScreen = lazy(() => import('../../ui/scorecard/ScorecardScreen'));

export default function ScorecardRoute() {
  return (
    <Suspense>
      <WithPlace screen={ScorecardScreen} />
    </Suspense>
  );
}
