import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../core/places/place';
import { useActivePlace } from '../state/userData';
import { TabPage } from './Page';
import { MessageCard } from './statusCards';

/** Makes a route of a screen that needs a place. */
export function withActivePlace(Screen: ComponentType<{ place: Place }>) {
  return function PlaceRoute() {
    const place = useActivePlace();
    return place ? <Screen place={place} /> : <NoPlace />;
  };
}

function NoPlace() {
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
