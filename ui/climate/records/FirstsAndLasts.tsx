/** When freezes, snow and hot days begin and end: every season as a bar, then the dates. */
import { useState } from 'react';
import { seasonDatesAxis, yearsAxis } from '../../../core/climate/axes';
import {
  daysIntoSeason,
  EDGES,
  SEASON_STARTS,
  seasonDates,
  type EdgeDate,
  type SeasonDates,
  type SeasonKind,
} from '../../../core/climate/seasonDates';
import {
  edgeDateText,
  kindRule,
  seasonDatesText,
  seasonNouns,
  seasonTitle,
} from '../../../core/climate/words/records';
import { capitalize } from '../../../core/wording';
import { Card } from '../../Card';
import { Chart } from '../../chart/Chart';
import { Bars, Rule } from '../../chart/marks';
import { PillRow } from '../../PillRow';
import { Text } from '../../Text';
import { useClimate, useFigures } from '../context';
import { DateTable } from './DateTable';

const INKS = { freeze: 'low', hardFreeze: 'low', snow: 'snow', hot: 'high' } as const;

export function FirstsAndLasts() {
  const { history, units } = useClimate();
  const [kind, setKind] = useState<SeasonKind>('freeze');
  const dates = useFigures('seasonDates', seasonDates, kind);
  return (
    <Card title="Firsts and lasts" testID="firsts-and-lasts">
      <PillRow
        isInCard
        label="Kind of day"
        options={seasonNouns(units)}
        without={history.snow === 'measured' ? undefined : 'snow'}
        value={kind}
        onChange={setKind}
      />
      {dates && <Text variant="row">{seasonDatesText(dates, units)}</Text>}
      {dates?.first.earliest && (
        <>
          <SeasonBars key={dates.kind} dates={dates} />
          <DateTable dates={dates} />
        </>
      )}
    </Card>
  );
}

function SeasonBars({ dates }: { dates: SeasonDates }) {
  const { units, colors, ink } = useClimate();
  const { kind, seasons } = dates;
  const startMonth = SEASON_STARTS[kind];
  const into = (date: EdgeDate, more = 0) =>
    typeof date === 'number' ? daysIntoSeason(date, startMonth) + more : null;
  const spans = seasons.map(({ year, first, last }) => ({
    x: year,
    from: into(first),
    to: into(last, 1),
  }));
  const about = `First to last day with ${kindRule(kind, units)}`;
  return (
    <Chart
      summary={`${about}, in each season`}
      x={yearsAxis({ from: seasons[0]!.year, to: seasons.at(-1)!.year })}
      y={seasonDatesAxis(
        spans.flatMap(({ from, to }) => [from, to]),
        startMonth,
      )}
      stops={seasons.map(({ year }) => year)}
      read={(index) => {
        const season = seasons[index]!;
        return {
          title: seasonTitle(season, kind),
          lines: EDGES.map((edge) => ({
            label: capitalize(edge),
            text: edgeDateText(season[edge], season.isOver),
            y: into(season[edge]),
          })),
        };
      }}
      legend={[
        { label: about, color: ink(INKS[kind]), shape: 'block' },
        ...(dates.hasTypical
          ? [{ label: 'Typical', color: colors.heading, shape: 'dash' } as const]
          : []),
      ]}
    >
      <Bars spans={spans} color={ink(INKS[kind])} opacity={0.55} isSeamless />
      {EDGES.map(
        (edge) =>
          dates.hasTypical &&
          dates[edge].typical !== null && (
            <Rule key={edge} y={dates[edge].typical} color={colors.heading} isDashed />
          ),
      )}
    </Chart>
  );
}
