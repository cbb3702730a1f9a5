/** Rain through a year or snow through a season, between the most and the least on record. */
import { range } from 'd3-array';
import { valueAxis } from '../../../core/chart/axis';
import { AMOUNT_STARTS, type Accumulation, type Curve } from '../../../core/climate/accumulation';
import { seasonAxis } from '../../../core/climate/axes';
import { SLOTS } from '../../../core/climate/calendar';
import type { End } from '../../../core/climate/ranks';
import { dateInSeason } from '../../../core/climate/seasonDates';
import { accumulationText } from '../../../core/climate/words/periods';
import {
  dayText,
  normalWord,
  QUANTITY_OF,
  seasonText,
  superlative,
} from '../../../core/climate/words/phrases';
import { capitalize } from '../../../core/wording';
import { Card } from '../../Card';
import { Chart } from '../../chart/Chart';
import { Band, Dots, Line } from '../../chart/marks';
import { Text } from '../../Text';
import { useClimate } from '../context';

interface Series {
  name: string;
  legend: string;
  curve: Curve;
  color: string;
  width: number;
  isDashed?: boolean;
}

const pointsOf = (curve: Curve) => curve.map((y, x) => ({ x, y }));

export function RunningTotal({ title, figures }: { title: string; figures: Accumulation }) {
  const { voice, units, colors, text, ink } = useClimate();
  const { element, curve, normalCurve } = figures;
  const startMonth = AMOUNT_STARTS[element];
  const sentence = `${accumulationText(voice, figures)}.`;

  function extreme(end: End, color: string): Series[] {
    const found = figures[end];
    if (!found) return [];
    const name = seasonText(found.when[0]!, startMonth);
    const legend = `${capitalize(superlative(element, end))}: ${name}, ${text(element, found.value)}`;
    return [{ name, legend, curve: found.curve, color, width: 1.25 }];
  }
  const own = seasonText(figures.year, startMonth);
  const usual = capitalize(normalWord(voice, element));
  const series: Series[] = [
    { name: own, legend: own, curve, color: ink(element), width: 2.5 },
    ...(normalCurve
      ? [
          {
            name: usual,
            legend: `${usual}: ${text(element, normalCurve.at(-1))}`,
            curve: normalCurve,
            color: colors.heading,
            width: 1.5,
            isDashed: true,
          },
        ]
      : []),
    ...extreme('top', colors.most),
    ...extreme('bottom', colors.least),
  ];

  return (
    <Card title={title}>
      <Text variant="row">{sentence}</Text>
      <Chart
        summary={`${title}, added up day by day. ${sentence}`}
        x={seasonAxis(startMonth)}
        y={valueAxis(
          QUANTITY_OF[element],
          series.flatMap((line) => line.curve),
          units,
          { including: [0] },
        )}
        stops={range(SLOTS)}
        read={(index) => ({
          title: `By ${dayText(dateInSeason(index, startMonth), 'MMMM D')}`,
          lines: series.map(({ name, color, curve: { [index]: y } }) => ({
            label: name,
            text: text(element, y),
            color,
            y,
          })),
        })}
        legend={series.map(({ legend, color, isDashed }) => ({
          label: legend,
          color,
          shape: isDashed ? 'dash' : 'line',
        }))}
      >
        <Band spans={curve.map((to, x) => ({ x, from: 0, to }))} color={ink(element)} />
        {[...series].reverse().map(({ legend, curve: values, color, width, isDashed }) => (
          <Line key={legend} points={pointsOf(values)} {...{ color, width, isDashed }} />
        ))}
        <Dots
          points={pointsOf(curve)
            .filter(({ y }) => y !== null)
            .slice(-1)}
          color={ink(element)}
        />
      </Chart>
    </Card>
  );
}
