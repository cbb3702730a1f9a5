/** Opens a record's date, and asks which when several share the record. */
import { useState } from 'react';
import { dayText } from '../../core/climate/words/phrases';
import { openDay } from './links';
import { ChoiceGrid, PickerDialog } from './pickers';

export function useDateOpener(labelOf: (when: number) => string = dayText, go = openDay) {
  const [tied, setTied] = useState<number[] | null>(null);
  const pick = (when: number) => {
    setTied(null);
    go(when);
  };
  return {
    open: (dates: number[]) => (dates.length > 1 ? setTied(dates) : go(dates[0]!)),
    dialog: tied && (
      <PickerDialog title={`${tied.length} are tied`} onClose={() => setTied(null)}>
        <ChoiceGrid choices={tied} labelOf={labelOf} columns={2} onPick={pick} />
      </PickerDialog>
    ),
  };
}
