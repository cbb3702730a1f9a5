import type { Link } from '../../core/credits';
import { useServices } from '../../state/services';
import { Icon } from '../Icon';
import { ListRow } from '../rows';

export function LinkRow({ link: { name, hint, url } }: { link: Link }) {
  const { device } = useServices();
  return (
    <ListRow
      role="link"
      label={name}
      hint={hint}
      trailing={<Icon name="external" size={18} />}
      onPress={() => device.openLink(url)}
    />
  );
}
