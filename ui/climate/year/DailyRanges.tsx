/** A year's daily ranges over the normal band and the records that stood before it. */
import { valueAxis } from '../../../core/chart/axis';
import { seasonAxis } from '../../../core/climate/axes';
import type { YearFigures } from '../../../core/climate/sections/year';
import { dayText, normalWord } from '../../../core/climate/words/phrases';
import { capitalize, countText } from '../../../core/wording';
import { Chart } from '../../chart/Chart';
import { Band, Bars, Dots } from '../../chart/marks';
import { useClimate } from '../context';

export function DailyRanges({ figures: { year, days } }: { figures: YearFigures }) {
  const { voice, units, colors, rangeText, ink } = useClimate();
  const spansOf = (part: 'value' | 'normal' | 'record') =>
    days.map(({ high, low }, x) => ({ x, from: low[part], to: high[part] }));
  const [observed, normals, records] = [spansOf('value'), spansOf('normal'), spansOf('record')];
  const marked = (element: 'high' | 'low') =>
    days.flatMap(({ [element]: { value, isRecord } }, x) => (isRecord ? { x, y: value } : []));
  const outside = (side: 'above' | 'below') =>
    days.flatMap(({ [side]: span }, x) => (span ? { x, ...span } : []));
  const [highs, lows] = [marked('high'), marked('low')];
  const counts = [
    countText(highs.length, 'record high'),
    countText(lows.length, 'record low'),
  ] as const;
  const normalName = capitalize(normalWord(voice, 'high'));

  return (
    <Chart
      testID="year-chart"
      summary={`Each day’s low and high in ${year}, with ${counts.join(' and ')} set or tied`}
      height={270}
      x={seasonAxis()}
      y={valueAxis(
        'temp',
        [...observed, ...normals, ...records].flatMap(({ from, to }) => [from, to]),
        units,
        { margin: 0.02 },
      )}
      stops={days.map((_, x) => x)}
      read={(index) => {
        const { day, high, low } = days[index]!;
        return {
          title: dayText(day),
          lines: [
            { label: 'Low / high', text: rangeText(low.value, high.value) },
            { label: normalName, text: rangeText(low.normal, high.normal) },
            { label: 'Records', text: rangeText(low.record, high.record) },
          ],
        };
      }}
      legend={[
        { label: normalName, color: colors.band, shape: 'block' },
        { label: 'Above', color: ink('high') },
        { label: 'Below', color: ink('low') },
        { label: 'Earlier records', color: colors.paleBand, shape: 'block' },
        { label: counts[0], color: ink('high'), shape: 'dot' },
        { label: counts[1], color: ink('low'), shape: 'dot' },
      ]}
    >
      <Band spans={records} color={colors.paleBand} opacity={1} />
      <Band spans={normals} color={colors.band} opacity={1} />
      <Bars spans={observed} color={colors.muted} opacity={0.35} fill={1} />
      <Bars spans={outside('above')} color={ink('high')} fill={1} />
      <Bars spans={outside('below')} color={ink('low')} fill={1} />
      <Dots points={highs} color={ink('high')} radius={3} />
      <Dots points={lows} color={ink('low')} radius={3} />
    </Chart>
  );
}
