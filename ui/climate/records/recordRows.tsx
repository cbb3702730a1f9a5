/** The rows of the record book. Each opens the day, month or year of its record. */
import { JANUARY, JULY, lengthOf } from '../../../core/climate/calendar';
import type { RecordEntry, Spell } from '../../../core/climate/sections/records';
import { dayText, seasonText } from '../../../core/climate/words/phrases';
import { entryLabel, runText, spellLabel, tiedText } from '../../../core/climate/words/records';
import { countText } from '../../../core/wording';
import { Icon } from '../../Icon';
import { ListRow } from '../../rows';
import { Text } from '../../Text';
import { useIsTextLarge } from '../../textScale';
import { useClimate } from '../context';
import { openDay, openYear } from '../links';
import { useDateOpener } from '../useDateOpener';

interface RecordRowProps {
  label: string;
  figure: string;
  color?: string;
  when: number[];
  labelOf(when: number): string;
  go(when: number): void;
}

function RecordRow({ label, figure, color, when, labelOf, go }: RecordRowProps) {
  const { open, dialog } = useDateOpener(labelOf, go);
  const isTextLarge = useIsTextLarge();
  const trailing = (
    <>
      <Text variant="strong" color={color}>
        {figure}
      </Text>
      <Icon name="forward" size={14} weight="bold" />
    </>
  );
  return (
    <>
      <ListRow
        label={label}
        hint={tiedText(when, labelOf)}
        {...(isTextLarge ? { value: figure } : { trailing })}
        onPress={() => open(when)}
      />
      {dialog}
    </>
  );
}

export interface EntryRowProps {
  entry: RecordEntry;
  period: 'day' | 'month' | 'year';
  /** In place of the period's own, such as "March". */
  name?: string;
}

export function EntryRow({ entry, period, name = period }: EntryRowProps) {
  const { text, ink } = useClimate();
  const { measure, end, value, when } = entry;
  const isWinter = period === 'year' && measure === 'snow';
  const labelOf = {
    day: (day: number) => dayText(day),
    month: (day: number) => dayText(day, 'MMMM YYYY'),
    year: (year: number) => seasonText(year, isWinter ? JULY : JANUARY),
  }[period];
  const warmth = end === 'top' ? 'high' : 'low';
  return (
    <RecordRow
      label={entryLabel(entry, isWinter ? 'season' : name)}
      figure={text(measure, value)}
      color={ink(measure === 'precip' || measure === 'snow' ? measure : warmth)}
      go={period === 'year' ? openYear : openDay}
      {...{ when, labelOf }}
    />
  );
}

export function SpellRow({ spell: { kind, runs } }: { spell: Spell }) {
  const { units } = useClimate();
  const days = lengthOf(runs[0]!);
  return (
    <RecordRow
      label={spellLabel(kind, units)}
      figure={countText(days, 'day')}
      when={runs.map(({ from }) => from)}
      labelOf={(from) => runText({ from, to: from + days - 1 })}
      go={openDay}
    />
  );
}
