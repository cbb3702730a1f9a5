/** Year: any year day by day, its totals, and the typical year. */
import { useState } from 'react';
import { clampTo } from '../../../core/climate/calendar';
import {
  DEGREE_DAY_STARTS,
  openingYear,
  yearFigures,
  type DegreeDaySeason,
} from '../../../core/climate/sections/year';
import type { DegreeDays } from '../../../core/climate/summary';
import { degreeDaysText, periodHeadline } from '../../../core/climate/words/periods';
import { seasonText, soFar } from '../../../core/climate/words/phrases';
import { formatNumber } from '../../../core/quantities';
import { capitalize } from '../../../core/wording';
import { Text } from '../../Text';
import { Tile, Tiles } from '../../tiles';
import { useClimate, useFigures } from '../context';
import { Opening } from '../Opening';
import { PickerDialog, Stepper, YearGrid } from '../pickers';
import { DailyRanges } from './DailyRanges';
import { RunningTotal } from './RunningTotal';
import { TypicalYear } from './TypicalYear';

export interface YearSectionProps {
  year: number | null;
  onPick(year: number): void;
}

export function YearSection({ year: picked, onPick }: YearSectionProps) {
  const { history, voice } = useClimate();
  const [isPicking, setIsPicking] = useState(false);
  const year = clampTo(history.years, picked ?? openingYear(history));
  const figures = useFigures('year', yearFigures, year);
  if (!figures) return null;
  return (
    <>
      <Opening
        headline={periodHeadline(voice, figures.period, String(figures.year), 'years')}
        control={
          <Stepper
            unit="year"
            label={String(year)}
            value={year}
            limits={history.years}
            onStep={onPick}
            onOpen={() => setIsPicking(true)}
          />
        }
      >
        <DailyRanges figures={figures} />
      </Opening>
      <RunningTotal
        title={history.snow === 'never' ? 'Rain' : 'Rain and melted snow'}
        figures={figures.precip}
      />
      {figures.snow && <RunningTotal title="The snow season" figures={figures.snow} />}
      {history.normals.high && <TypicalYear months={figures.typical} />}
      <Tiles>
        <DegreeDayTile kind="heating" season={figures.heating} />
        <DegreeDayTile kind="cooling" season={figures.cooling} />
      </Tiles>
      {isPicking && (
        <PickerDialog title="Pick a year" onClose={() => setIsPicking(false)}>
          <YearGrid
            years={history.years}
            current={year}
            onPick={(choice) => {
              setIsPicking(false);
              onPick(choice);
            }}
          />
        </PickerDialog>
      )}
    </>
  );
}

function DegreeDayTile({ kind, season }: { kind: DegreeDays; season: DegreeDaySeason }) {
  const { units } = useClimate();
  const name = soFar(seasonText(season.year, DEGREE_DAY_STARTS[kind]), season.isRunning);
  return (
    <Tile
      label={`${capitalize(kind)} degree\u00A0days`}
      caption={`${name}\n${degreeDaysText(season, units)}`}
    >
      <Text variant="figure">{formatNumber('tempDifference', season.value, units)}</Text>
    </Tile>
  );
}
