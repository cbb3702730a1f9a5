import { DayScreen } from '../ui/home/DayScreen';
import { WithPlace } from '../ui/WithPlace';

export default function Day() {
  return <WithPlace screen={DayScreen} />;
}
