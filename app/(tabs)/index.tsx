import { HomeScreen } from '../../ui/home/HomeScreen';
import { WithPlace } from '../../ui/WithPlace';

export default function Home() {
  return <WithPlace screen={HomeScreen} />;
}
