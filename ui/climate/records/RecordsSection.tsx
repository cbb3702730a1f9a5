/** Records: the station's record book. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MONTHS } from '../../../core/climate/calendar';
import { entryIn, recordFigures, type RecordFigures } from '../../../core/climate/sections/records';
import { dayText, monthName } from '../../../core/climate/words/phrases';
import { recordsHeadline } from '../../../core/climate/words/records';
import { unitOf } from '../../../core/quantities';
import { SPACE } from '../../../theme';
import { PillRow } from '../../PillRow';
import { RowGroup } from '../../rows';
import { Text } from '../../Text';
import { useClimate, useFigures } from '../context';
import { MonthRanges } from '../MonthRanges';
import { Opening } from '../Opening';
import { FirstsAndLasts } from './FirstsAndLasts';
import { EntryRow, SpellRow } from './recordRows';

const SCOPES: Record<string, string> = Object.fromEntries(
  ['All year', ...MONTHS.map((month) => monthName(month, 'MMM'))].map((label) => [label, label]),
);

export function RecordsSection() {
  const { units, text, ink } = useClimate();
  const figures = useFigures('records', recordFigures);
  if (!figures) return null;
  const months = figures.byMonth.map(({ days }) => ({
    high: entryIn(days, 'high', 'top'),
    low: entryIn(days, 'low', 'bottom'),
  }));
  const about = `Each month’s record high and low, in ${unitOf('temp', units)}`;
  return (
    <>
      <Opening headline={recordsHeadline(figures.allTime, units)}>
        <MonthRanges
          summary={about}
          height={230}
          months={months.map(({ high, low }) => ({
            high: high?.value ?? null,
            low: low?.value ?? null,
          }))}
          read={(month) => ({
            title: `${monthName(month)} records`,
            lines: Object.values(months[month]!)
              .filter((entry) => entry !== null)
              .map(({ measure, value, when }) => ({
                label: dayText(when[0]!),
                text: text(measure, value),
                color: ink(measure),
              })),
          })}
        />
        <Text variant="caption">{about}</Text>
      </Opening>
      <DaysAndMonths figures={figures} />
      {figures.years.length > 0 && (
        <RowGroup title="Years">
          {figures.years.map((entry) => (
            <EntryRow key={entry.measure + entry.end} entry={entry} period="year" />
          ))}
        </RowGroup>
      )}
      {figures.spells.length > 0 && (
        <RowGroup title="Longest spells">
          {figures.spells.map((spell) => (
            <SpellRow key={spell.kind} spell={spell} />
          ))}
        </RowGroup>
      )}
      <FirstsAndLasts />
    </>
  );
}

function DaysAndMonths({ figures: { allTime, byMonth } }: { figures: RecordFigures }) {
  const [scope, setScope] = useState('All year');
  const month = Object.keys(SCOPES).indexOf(scope) - 1;
  const { days, months } = byMonth[month] ?? allTime;
  return (
    <RowGroup title="Days and months">
      <View style={styles.scopes}>
        <PillRow isInCard label="Time of year" options={SCOPES} value={scope} onChange={setScope} />
      </View>
      {days.map((entry) => (
        <EntryRow key={entry.measure + entry.end} entry={entry} period="day" />
      ))}
      {months.map((entry) => (
        <EntryRow
          key={entry.measure + entry.end}
          entry={entry}
          period="month"
          name={month < 0 ? undefined : monthName(month)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  scopes: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
