/** Today: is this normal? */
import type { Day } from '../../../core/climate/calendar';
import type { DayReading } from '../../../core/climate/notable';
import { todayFigures } from '../../../core/climate/sections/today';
import { dayText } from '../../../core/climate/words/phrases';
import { sinceText, streakText, todayHeadline } from '../../../core/climate/words/today';
import { UNAVAILABLE } from '../../../core/freshness';
import type { ResourceView } from '../../../state/resource';
import { Card } from '../../Card';
import { Notice } from '../../Notice';
import { Text } from '../../Text';
import { useClimate, useFigures } from '../context';
import { Opening } from '../Opening';
import { RecordBar } from '../RecordBar';
import { ComingWeek } from './ComingWeek';
import { EveryYear } from './EveryYear';
import { Lately } from './Lately';
import { TodayTiles } from './TodayTiles';

export interface TodaySectionProps {
  today: Day;
  readings: DayReading[];
  forecast: ResourceView<unknown>;
}

export function TodaySection({ today, readings, forecast }: TodaySectionProps) {
  const { history, voice, units } = useClimate();
  const figures = useFigures('today', todayFigures, today, readings);
  if (!figures) return null;
  const { high, low } = figures.today;
  const notes = [
    ...figures.sinces.map((since) => sinceText(since, units)),
    ...figures.streaks.map((streak) => streakText(streak, voice)),
  ];
  const pins = [
    { label: 'Tonight', value: figures.tonight?.value ?? null },
    { label: 'Today', value: high.value },
  ];
  return (
    <>
      <Opening headline={todayHeadline(voice, figures)}>
        {(high.top || high.normal !== null) && (
          <>
            <RecordBar high={high} low={low} pins={pins} />
            {history.closesInMorning && (
              <Text variant="caption">
                This station’s day ends in the morning, so today’s high is compared with those filed
                under {dayText(high.day, 'MMMM D')}.
              </Text>
            )}
          </>
        )}
      </Opening>
      {readings.length === 0 && !forecast.isFetching && (
        <Notice
          text={`Forecast: ${UNAVAILABLE}`}
          action={{ label: 'Retry', onPress: forecast.refresh }}
        />
      )}
      <TodayTiles figures={figures} />
      {notes.length > 0 && (
        <Card title="Worth noting">
          {notes.map((note) => (
            <Text key={note} variant="row">
              {note}.
            </Text>
          ))}
        </Card>
      )}
      {figures.everyYear.high.length > 0 && <EveryYear figures={figures} />}
      {figures.week.length > 0 && <ComingWeek figures={figures} />}
      <Lately periods={figures.lately} today={today} />
    </>
  );
}
