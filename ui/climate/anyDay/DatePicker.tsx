/** Any date of the record in three taps: its year, its month and its day. */
import { useState } from 'react';
import {
  allIn,
  firstOf,
  isWithin,
  monthOf,
  MONTHS,
  monthSpan,
  yearOf,
  type Day,
  type Span,
} from '../../../core/climate/calendar';
import { dayText, monthName } from '../../../core/climate/words/phrases';
import { ChoiceGrid, PickerDialog, YearGrid } from '../pickers';

export interface DatePickerProps {
  current: Day;
  limits: Span;
  onPick(day: Day): void;
  onClose(): void;
}

export function DatePicker({ current, limits, onPick, onClose }: DatePickerProps) {
  const [[year, month], setSoFar] = useState<number[]>([]);
  if (year === undefined) {
    return (
      <PickerDialog title="Pick a year" onClose={onClose}>
        <YearGrid
          years={{ from: yearOf(limits.from), to: yearOf(limits.to) }}
          current={yearOf(current)}
          onPick={(choice) => setSoFar([choice])}
        />
      </PickerDialog>
    );
  }
  if (month === undefined) {
    const recorded = MONTHS.filter(
      (each) => monthSpan(year, each).to >= limits.from && firstOf(year, each) <= limits.to,
    );
    return (
      <PickerDialog title={`Pick a month of ${year}`} onClose={onClose} onBack={() => setSoFar([])}>
        <ChoiceGrid
          choices={recorded}
          labelOf={(each) => monthName(each)}
          columns={3}
          current={monthOf(current)}
          onPick={(choice) => setSoFar([year, choice])}
        />
      </PickerDialog>
    );
  }
  return (
    <PickerDialog
      title={`${monthName(month)} ${year}`}
      onClose={onClose}
      onBack={() => setSoFar([year])}
    >
      <ChoiceGrid
        choices={allIn(monthSpan(year, month)).filter((day) => isWithin(limits, day))}
        labelOf={(day) => dayText(day, 'D')}
        columns={5}
        current={current}
        onPick={(day) => {
          onClose();
          onPick(day);
        }}
      />
    </PickerDialog>
  );
}
