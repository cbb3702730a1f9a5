import { useState } from 'react';
import type { Place } from '../../core/places/place';
import { useLocate } from '../../state/location';
import { useSearchResults } from '../../state/search';
import { useActivePlace, useChangeSettings, usePlaces } from '../../state/userData';
import { PillButton } from '../buttons';
import { Icon } from '../Icon';
import { PushedPage, useLeavePage } from '../Page';
import { ListRow, RowGroup } from '../rows';
import { MessageCard } from '../statusCards';
import { LocateNotice } from './LocateNotice';
import { SavedPlaces } from './SavedPlaces';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function PlacesScreen() {
  const [text, setText] = useState('');
  const search = useSearchResults(text);
  const hasPlaces = usePlaces().length > 0;
  const changeSettings = useChangeSettings();
  const leave = useLeavePage();

  function choose({ id }: Place) {
    void changeSettings({ activePlaceId: id });
    leave();
  }

  return (
    <PushedPage
      title={hasPlaces ? 'Places' : 'Pick a city'}
      pinned={<SearchField text={text} onChange={setText} />}
    >
      {text.trim() === '' ? (
        <>
          {!hasPlaces && (
            <MessageCard icon="pin" title="No places yet" hint="Search above for any US town." />
          )}
          <DevicePlace onChoose={choose} />
          <SavedPlaces onChoose={choose} />
        </>
      ) : (
        <SearchResults search={search} onAdded={leave} />
      )}
    </PushedPage>
  );
}

function DevicePlace({ onChoose }: { onChoose(place: Place): void }) {
  const place = usePlaces().find(({ isDevice }) => isDevice);
  const isActive = useActivePlace() === place;
  const { locate, isLocating, outcome } = useLocate();
  const leave = useLeavePage();
  if (place) {
    return (
      <RowGroup>
        <ListRow
          role="radio"
          aria-checked={isActive}
          icon="locate"
          label="My location"
          hint={place.name}
          trailing={isActive && <Icon name="check" size={18} tone="accent" weight="bold" />}
          onPress={() => onChoose(place)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <PillButton
        label="Use my location"
        icon="locate"
        fill="card"
        isBusy={isLocating}
        onPress={() => locate().then(({ kind }) => kind === 'found' && leave())}
      />
      <LocateNotice outcome={outcome} />
    </>
  );
}
