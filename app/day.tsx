import { DayScreen } from '../ui/home/DayScreen';
import { withActivePlace } from '../ui/withActivePlace';

export default withActivePlace(DayScreen);
