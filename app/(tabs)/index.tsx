import { HomeScreen } from '../../ui/home/HomeScreen';
import { withActivePlace } from '../../ui/withActivePlace';

export default withActivePlace(HomeScreen);
