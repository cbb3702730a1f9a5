/** How old a screen's data is: a banner when that matters, and a stamp at the foot. */
import { freshnessWarning } from '../core/freshness';
import { formatAge } from '../core/time';
import { useNow } from '../state/clock';
import type { ResourceView } from '../state/resource';
import { useIsOnline } from '../state/services';
import { Notice } from './Notice';
import { Text } from './Text';

export function FreshnessNotice({ view, zone }: { view: ResourceView<unknown>; zone: string }) {
  const { entry, hasFailed, isFetching, refresh } = view;
  const isOnline = useIsOnline();
  const now = useNow();
  const text = entry && freshnessWarning({ entry, hasFailed, isOnline, now, zone });
  if (!text) return null;
  const action = isOnline && !isFetching ? { label: 'Retry', onPress: refresh } : undefined;
  return <Notice text={text} icon={isOnline ? 'clock' : 'offline'} action={action} />;
}

export function UpdatedStamp({ view: { entry } }: { view: ResourceView<unknown> }) {
  const now = useNow();
  if (!entry) return null;
  return (
    <Text variant="caption" centered>
      Updated {formatAge(entry.fetchedAt, now)}
    </Text>
  );
}
