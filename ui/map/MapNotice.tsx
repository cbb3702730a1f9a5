import { freshnessWarning } from '../../core/freshness';
import { mapNotice } from '../../core/map/notice';
import { useNow } from '../../state/clock';
import type { MapWeather } from '../../state/map/mapWeather';
import { useIsOnline } from '../../state/services';
import { Notice } from '../Notice';

export interface MapNoticeProps {
  terrain: { hasFailed: boolean; retry(): unknown };
  weather: MapWeather;
  zone: string;
}

/** Says what is missing from the map or out of date, while the rest of it carries on. */
export function MapNotice({ terrain, weather, zone }: MapNoticeProps) {
  const isOnline = useIsOnline();
  const now = useNow();
  const { fetchedAt, legends } = weather;
  const failed = legends.filter(({ status }) => status === 'failed').map(({ title }) => title);
  if (terrain.hasFailed) failed.unshift('Terrain');
  const warning =
    fetchedAt === null
      ? null
      : freshnessWarning({
          entry: { fetchedAt, ttlMin: 0 },
          hasFailed: false,
          isOnline,
          now,
          zone,
        });
  const text = mapNotice({ isOnline, failed, warning });
  if (!text) return null;

  function retry() {
    if (terrain.hasFailed) terrain.retry();
    weather.retry();
  }
  const action = isOnline || !warning ? { label: 'Retry', onPress: retry } : undefined;
  return <Notice text={text} icon={isOnline ? 'unavailable' : 'offline'} action={action} />;
}
