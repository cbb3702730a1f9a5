import { lazy } from 'react';
import { withActivePlace } from '../../ui/withActivePlace';

export default withActivePlace(lazy(() => import('../../ui/map/MapScreen')));
