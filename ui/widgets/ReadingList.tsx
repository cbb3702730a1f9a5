import { QUANTITIES } from '../../core/quantities';
import { READINGS, type Reading } from '../../core/widgets/readings';
import { useServices } from '../../state/services';
import { PickRow } from '../PickRow';
import { RowGroup } from '../rows';

export interface ReadingListProps {
  title?: string;
  picked: Reading[];
  onChange(picked: Reading[]): void;
}

export function ReadingList({ title, picked, onChange }: ReadingListProps) {
  const { device } = useServices();

  function toggle(reading: Reading) {
    device.haptic('selection');
    onChange(READINGS.filter((id) => picked.includes(id) !== (id === reading)));
  }

  return (
    <RowGroup title={title}>
      {READINGS.map((id) => (
        <PickRow
          key={id}
          role="checkbox"
          label={QUANTITIES[id].name}
          isPicked={picked.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </RowGroup>
  );
}
