import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../core/places/place';
import { useActivePlace } from '../state/userData';
import { TabPage } from './Page';
import { MessageCard } from './statusCards';

/** Shows a screen for the active place, or asks for a place when there is none. */
export function WithPlace({ screen: Screen }: { screen: ComponentType<{ place: Place }> }) {
  const place = useActivePlace();
  if (place) return <Screen place={place} />;
  return (
    <TabPage>
      <View style={styles.centered}>
        <MessageCard
          icon="pin"
          title="Where do you want the weather?"
          hint="Any US town or ZIP code will do."
          action={{ label: 'Add a place', onPress: () => router.push('/places') }}
        />
      </View>
    </TabPage>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
