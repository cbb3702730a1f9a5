/** The Nerd tab: the way into each of the deeper views of the active place. */
import { router } from 'expo-router';
import type { Place } from '../../core/places/place';
import { TabPage } from '../Page';
import { PageTitle } from '../PageTitle';
import { PlacePill } from '../PlacePill';
import { PlaceSwipe } from '../PlaceSwipe';
import { ListRow, RowGroup } from '../rows';
import { NERD_GROUPS, NERD_TOOLS } from './tools';

export function NerdScreen({ place }: { place: Place }) {
  return (
    <TabPage pill={<PlacePill />}>
      <PlaceSwipe placeId={place.id}>
        <PageTitle>{place.name}</PageTitle>
        {NERD_GROUPS.map((title) => (
          <RowGroup key={title} title={title}>
            {NERD_TOOLS.map(
              ({ group, route, ...row }) =>
                group === title && (
                  <ListRow key={route} {...row} onPress={() => router.push(route)} />
                ),
            )}
          </RowGroup>
        ))}
      </PlaceSwipe>
    </TabPage>
  );
}
