/** The typical year, month by month: its lows and highs, and what falls. */
import { bareAxis } from '../../../core/chart/axis';
import { MONTHS_AXIS } from '../../../core/climate/axes';
import { MONTHS } from '../../../core/climate/calendar';
import { ELEMENTS } from '../../../core/climate/record';
import type { TypicalMonth } from '../../../core/climate/sections/year';
import { typicalYearText } from '../../../core/climate/words/periods';
import { monthName, QUANTITY_OF } from '../../../core/climate/words/phrases';
import { formatNumber, QUANTITIES, unitOf } from '../../../core/quantities';
import { Card } from '../../Card';
import { Chart } from '../../chart/Chart';
import { Bars, Labels } from '../../chart/marks';
import { Text } from '../../Text';
import { useClimate } from '../context';
import { MonthRanges } from '../MonthRanges';

export function TypicalYear({ months }: { months: TypicalMonth[] }) {
  const { history, units, colors, text, ink } = useClimate();
  const sentence = typicalYearText(months);
  const elements = ELEMENTS.filter(
    (element) => history.normals[element] && (element !== 'snow' || history.snow === 'measured'),
  );
  const read = (month: number) => ({
    title: `A typical ${monthName(month)}`,
    lines: elements.map((element) => ({
      label: QUANTITIES[QUANTITY_OF[element]].name,
      text: text(element, months[month]![element]),
    })),
  });
  const decimals = units === 'us' ? 1 : 0;
  return (
    <Card title="The typical year">
      <Text variant="row">{sentence}</Text>
      <MonthRanges
        summary={`Typical lows and highs by month. ${sentence}`}
        months={months}
        read={read}
        height={180}
      />
      {history.normals.precip && (
        <Chart
          summary="Typical precipitation by month"
          height={110}
          x={MONTHS_AXIS}
          y={bareAxis([0, ...months.map(({ precip }) => precip)], { above: 0.15 })}
          stops={MONTHS}
          read={read}
          legend={[
            {
              label: `Precipitation, ${unitOf('qpf', units)}`,
              color: ink('precip'),
              shape: 'block',
            },
          ]}
        >
          <Bars
            spans={months.map(({ precip }, x) => ({ x, from: 0, to: precip }))}
            color={ink('precip')}
            fill={0.5}
            radius={3}
          />
          <Labels
            points={months.map(({ precip }, x) => ({
              x,
              y: precip,
              text: formatNumber('qpf', precip, units, { decimals }),
            }))}
            color={colors.heading}
            side="above"
          />
        </Chart>
      )}
    </Card>
  );
}
