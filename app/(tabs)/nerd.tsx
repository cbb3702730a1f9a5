import { NerdScreen } from '../../ui/nerd/NerdScreen';
import { WithPlace } from '../../ui/WithPlace';

export default function Nerd() {
  return <WithPlace screen={NerdScreen} />;
}
