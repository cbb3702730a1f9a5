/** What stands in a section's place while it loads, when it fails and when it has nothing. */
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { NO_CONNECTION, UNAVAILABLE } from '../core/freshness';
import type { ResourceView } from '../state/resource';
import { useIsOnline } from '../state/services';
import { RADIUS, SPACE, useTheme } from '../theme';
import { PillButton, type PillButtonProps } from './buttons';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function LoadingCard({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <Card>
      <View style={styles.body}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="small" tone="muted" centered>
          {label}
        </Text>
      </View>
    </Card>
  );
}

export interface MessageCardProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: PillButtonProps;
}

export function MessageCard({ icon, title, hint, action }: MessageCardProps) {
  const { colors } = useTheme();
  return (
    <Card>
      <View style={styles.body}>
        <View style={[styles.badge, { backgroundColor: colors.accentWash }]}>
          <Icon name={icon} size={26} tone="accent" />
        </View>
        <View aria-live="polite" style={styles.words}>
          <Text variant="strong" centered>
            {title}
          </Text>
          {hint !== undefined && (
            <Text variant="small" tone="muted" centered>
              {hint}
            </Text>
          )}
        </View>
        {action && <PillButton {...action} />}
      </View>
    </Card>
  );
}

export function FailureCard({ onRetry }: { onRetry(): void }) {
  const isOnline = useIsOnline();
  return (
    <MessageCard
      icon={isOnline ? 'unavailable' : 'offline'}
      title={isOnline ? UNAVAILABLE : NO_CONNECTION}
      hint={isOnline ? 'Try again in a moment.' : 'This will load when you are back online.'}
      action={{ label: 'Retry', fill: 'accentWash', onPress: onRetry }}
    />
  );
}

export interface LoadedProps<T> {
  view: ResourceView<T>;
  /** Such as "Getting the forecast". */
  loadingLabel: string;
  children(body: T): ReactNode;
}

/** A section that shows its resource as soon as any is known, and fails alone. */
export function Loaded<T>({ view, loadingLabel, children }: LoadedProps<T>) {
  if (view.entry) return children(view.entry.body);
  if (view.hasFailed) return <FailureCard onRetry={view.refresh} />;
  return <LoadingCard label={loadingLabel} />;
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.lg },
  badge: { padding: SPACE.cards, borderRadius: RADIUS.pill },
  words: { alignSelf: 'stretch', gap: SPACE.xs },
});
