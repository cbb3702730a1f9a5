/** A chart's faint gridlines, and the labels down its side and along its foot. */
import { G, Path } from 'react-native-svg';
import type { Axis } from '../../core/chart/axis';
import { LABEL_GAP, labelWidth, placeTicks } from '../../core/chart/plot';
import { useTheme } from '../../theme';
import { ChartText } from './marks';
import { usePlot } from './plotContext';

/** From a gridline, and from the plot's foot, to a label's baseline. */
const BASELINES = { side: 4, foot: 17 };

export function Axes({ x, y }: { x: Axis; y: Axis }) {
  const { colors } = useTheme();
  const plot = usePlot();
  return (
    <>
      {y.ticks.map(({ at, label }, index) => {
        const unit = index === y.ticks.length - 1 ? y.unit : undefined;
        const start = plot.left + (unit ? labelWidth(unit) + LABEL_GAP : 0);
        const baseline = plot.y(at) + BASELINES.side;
        return (
          <G key={at}>
            <Path d={`M${start},${plot.y(at)}H${plot.right}`} stroke={colors.divider} />
            <ChartText x={plot.left - LABEL_GAP} y={baseline} textAnchor="end">
              {label}
            </ChartText>
            {unit ? (
              <ChartText x={plot.left - LABEL_GAP / 2} y={baseline} textAnchor="start">
                {unit}
              </ChartText>
            ) : null}
          </G>
        );
      })}
      {placeTicks(x.ticks, plot).map(({ at, label }) => (
        <ChartText key={at} x={at} y={plot.bottom + BASELINES.foot}>
          {label}
        </ChartText>
      ))}
    </>
  );
}
