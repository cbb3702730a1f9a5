/** Trends: how the years have changed. */
import { COUNTED_KINDS, trendFigures } from '../../../core/climate/sections/trends';
import { trendHeadline } from '../../../core/climate/words/trends';
import { useClimate, useFigures } from '../context';
import { Opening } from '../Opening';
import { DayCounts } from './DayCounts';
import { Stripes, YearlyMeans } from './yearlyMeans';

export function TrendsSection() {
  const { units } = useClimate();
  const figures = useFigures('trends', trendFigures);
  if (!figures) return null;
  const hasYears = figures.mean.complete.length > 0;
  return (
    <>
      <Opening headline={trendHeadline(figures.mean, units)}>
        {hasYears && <Stripes series={figures.mean} />}
      </Opening>
      {hasYears && <YearlyMeans series={figures.mean} />}
      {COUNTED_KINDS.map((kind) => (
        <DayCounts key={kind} kind={kind} series={figures[kind]} />
      ))}
    </>
  );
}
