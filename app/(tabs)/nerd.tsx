import { NerdScreen } from '../../ui/nerd/NerdScreen';
import { withActivePlace } from '../../ui/withActivePlace';

export default withActivePlace(NerdScreen);
