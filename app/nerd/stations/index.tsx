import { loadedOnUse } from '../../../ui/loadedOnUse';
import { withActivePlace } from '../../../ui/withActivePlace';

export default withActivePlace(loadedOnUse(() => import('../../../ui/stations/StationsScreen')));
