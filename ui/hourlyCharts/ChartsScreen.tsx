/** The next 48 hours of every reading that the place's office forecasts. */
import type { Place } from '../../core/places/place';
import { useHourlyCharts } from '../../state/hourlyCharts';
import { FreshnessNotice, UpdatedStamp } from '../freshness';
import { Notice } from '../Notice';
import { PushedPage } from '../Page';
import { FailureCard, LoadingCard } from '../statusCards';
import { Text } from '../Text';
import { PanelCard } from './PanelCard';

export default function ChartsScreen({ place }: { place: Place }) {
  const { grid, panels, leftOut, oldWarning } = useHourlyCharts(place);
  const hasCharts = panels.length > 0;
  return (
    <PushedPage title="Charts" subtitle={place.name} onRefresh={grid.refresh}>
      {hasCharts && (
        <>
          <FreshnessNotice view={grid} zone={place.timeZone} />
          {oldWarning && <Notice text={oldWarning} />}
          <Text variant="caption" centered>
            The next 48 hours. Tap a point for its value.
          </Text>
          {panels.map((panel) => (
            <PanelCard key={panel.title} panel={panel} zone={place.timeZone} />
          ))}
          {leftOut && (
            <Text variant="caption" centered>
              {leftOut}
            </Text>
          )}
          <UpdatedStamp view={grid} />
        </>
      )}
      {!hasCharts && grid.isFetching && <LoadingCard label="Getting the next 48 hours" />}
      {!hasCharts && !grid.isFetching && <FailureCard onRetry={grid.refresh} />}
    </PushedPage>
  );
}
