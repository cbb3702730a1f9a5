/** Twelve bars from a low to a high, in the colors of the temperatures that they pass through. */
import { useId } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { bareAxis } from '../../core/chart/axis';
import type { ChartSpan } from '../../core/chart/paths';
import { MONTHS_AXIS } from '../../core/climate/axes';
import { MONTHS } from '../../core/climate/calendar';
import type { Temperature } from '../../core/climate/record';
import { formatNumber } from '../../core/quantities';
import { TEMPERATURE_STOPS } from '../../core/temperatureRamp';
import { Chart, type ChartProps } from '../chart/Chart';
import { Bars, Labels } from '../chart/marks';
import { usePlot } from '../chart/plotContext';
import { useClimate } from './context';

export interface MonthRangesProps extends Pick<ChartProps, 'summary' | 'read' | 'height'> {
  months: Record<Temperature, number | null>[];
}

export function MonthRanges({ months, ...chart }: MonthRangesProps) {
  const { units, colors } = useClimate();
  // Twelve degree signs would not fit across a small phone.
  const labels = (element: Temperature) =>
    months.map(({ [element]: y }, x) => ({ x, y, text: formatNumber(element, y, units) }));
  return (
    <Chart
      {...chart}
      x={MONTHS_AXIS}
      y={bareAxis(
        months.flatMap(({ high, low }) => [high, low]),
        { below: 0.18, above: 0.08 },
      )}
      stops={MONTHS}
    >
      <RampBars spans={months.map(({ high, low }, x) => ({ x, from: low, to: high }))} />
      <Labels points={labels('high')} color={colors.heading} side="above" />
      <Labels points={labels('low')} color={colors.heading} side="below" />
    </Chart>
  );
}

function RampBars({ spans }: { spans: ChartSpan[] }) {
  const id = useId();
  const { y } = usePlot();
  const [coldest, warmest] = [
    TEMPERATURE_STOPS[0].fahrenheit,
    TEMPERATURE_STOPS.at(-1)!.fahrenheit,
  ];
  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={y(coldest)}
          y2={y(warmest)}
        >
          {TEMPERATURE_STOPS.map(({ fahrenheit, fill }) => (
            <Stop
              key={fahrenheit}
              offset={(fahrenheit - coldest) / (warmest - coldest)}
              stopColor={fill}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Bars spans={spans} color={`url(#${id})`} fill={0.5} radius={Infinity} />
    </>
  );
}
