import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { pointKey } from '../../core/geo';
import { addPlace } from '../../core/places/addPlace';
import { placeName } from '../../core/places/place';
import type { Candidate } from '../../core/places/search';
import type { Search } from '../../state/search';
import { useServices } from '../../state/services';
import { SPACE, useTheme } from '../../theme';
import { Notice } from '../Notice';
import { ListRow, RowGroup } from '../rows';
import { LoadingCard, MessageCard } from '../statusCards';
import { Text } from '../Text';

export function SearchResults({ search, onAdded }: { search: Search; onAdded(): void }) {
  const { problem, candidates, isSearching, hasFailed, retry } = search;
  if (problem) {
    return (
      <Text variant="small" tone="muted" centered aria-live="polite">
        {problem}
      </Text>
    );
  }
  if (candidates.length > 0) {
    return (
      <RowGroup>
        {candidates.map((found) => (
          <Result key={found.town + pointKey(found)} found={found} onAdded={onAdded} />
        ))}
      </RowGroup>
    );
  }
  if (isSearching) return <LoadingCard label="Searching" />;
  return (
    <MessageCard
      icon="search"
      title="No town found"
      hint={
        hasFailed
          ? 'Your phone’s place search did not answer. Check the spelling, or try a ZIP code.'
          : 'Check the spelling, or try a nearby town or a ZIP code.'
      }
      action={hasFailed ? { label: 'Retry', fill: 'accentWash', onPress: retry } : undefined}
    />
  );
}

function Result({ found, onAdded }: { found: Candidate; onAdded(): void }) {
  const services = useServices();
  const { colors } = useTheme();
  const [isAdding, setIsAdding] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);

  async function add() {
    if (isAdding) return;
    setIsAdding(true);
    const reason = await addPlace(services, found);
    setIsAdding(false);
    setRefusal(reason);
    if (!reason) onAdded();
  }

  return (
    <>
      <ListRow
        testID="search-result"
        icon="pin"
        label={placeName(found.town, found.stateCode)}
        hint={found.region}
        isDimmed={found.isForeign}
        trailing={isAdding && <ActivityIndicator aria-label="Adding" color={colors.accent} />}
        onPress={add}
      />
      {refusal !== null && (
        <View style={styles.refusal}>
          <Notice text={refusal} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ refusal: { padding: SPACE.md, paddingTop: 0 } });
