import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './rows';

export interface PickRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'hint' | 'onPress'> {
  role: 'checkbox' | 'radio' | 'switch';
  isPicked: boolean;
}

/** A row with a circle that is ticked or empty. */
export function PickRow({ isPicked, ...row }: PickRowProps) {
  const mark = isPicked ? (
    <Icon name="on" size={24} tone="accent" weight="fill" />
  ) : (
    <Icon name="off" size={24} />
  );
  return <ListRow {...row} aria-checked={isPicked} trailing={mark} />;
}
