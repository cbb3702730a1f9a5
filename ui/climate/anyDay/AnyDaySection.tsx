/** Any day: what happened on a date, how unusual it was, and its month. */
import { useState } from 'react';
import { clampTo, type Day } from '../../../core/climate/calendar';
import { daysOf } from '../../../core/climate/record';
import { dayFigures } from '../../../core/climate/sections/anyDay';
import { absenceText, dayHeadline, standingLines } from '../../../core/climate/words/anyDay';
import { dayText, QUANTITY_OF } from '../../../core/climate/words/phrases';
import { QUANTITIES } from '../../../core/quantities';
import { Text } from '../../Text';
import { Tile, Tiles } from '../../tiles';
import { useClimate, useFigures } from '../context';
import { Opening } from '../Opening';
import { Stepper } from '../pickers';
import { RecordBar } from '../RecordBar';
import { DatePicker } from './DatePicker';
import { MonthCalendar } from './MonthCalendar';

export interface AnyDaySectionProps {
  day: Day | null;
  onPick(day: Day): void;
}

export function AnyDaySection({ day: picked, onPick }: AnyDaySectionProps) {
  const { history, voice, units, text, ink } = useClimate();
  const [isPicking, setIsPicking] = useState(false);
  const limits = daysOf(history.record);
  const day = clampTo(limits, picked ?? history.lastDay);
  const figures = useFigures('day', dayFigures, day);
  if (!figures) return null;
  const { high, low, precip, snow } = figures;
  const standings =
    history.snow === 'measured' || snow.value ? [low, high, precip, snow] : [low, high, precip];
  return (
    <>
      <Opening
        headline={dayHeadline(voice, figures)}
        control={
          <Stepper
            unit="day"
            label={dayText(day)}
            value={day}
            limits={limits}
            onStep={onPick}
            onOpen={() => setIsPicking(true)}
          />
        }
      >
        {(high.top || high.normal !== null) && (
          <RecordBar
            high={high}
            low={low}
            pins={[
              { label: 'Low', value: low.value },
              { label: 'High', value: high.value },
            ]}
            isPast
          />
        )}
      </Opening>
      <Tiles>
        {standings.map((standing) => {
          const { element, value } = standing;
          const caption =
            value === null
              ? absenceText(standing, figures, units)
              : standingLines(voice, standing).join('\n');
          return (
            <Tile key={element} label={QUANTITIES[QUANTITY_OF[element]].name} caption={caption}>
              <Text variant="figure" color={ink(element)}>
                {text(element, value)}
              </Text>
            </Tile>
          );
        })}
      </Tiles>
      <MonthCalendar figures={figures} limits={limits} onPick={onPick} />
      {isPicking && (
        <DatePicker
          current={day}
          limits={limits}
          onPick={onPick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
