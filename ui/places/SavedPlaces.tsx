/** The towns that the user saved: choose, rename, reorder and delete them. */
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { placeName, type Place } from '../../core/places/place';
import { deletePlace, movePlace, restorePlace } from '../../core/places/savedPlaces';
import { STATE_NAMES } from '../../core/places/states';
import { useServices } from '../../state/services';
import { useActivePlace, usePlaces } from '../../state/userData';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../theme';
import { RoundButton } from '../buttons';
import { Icon } from '../Icon';
import { RowGroup } from '../rows';
import { Text } from '../Text';
import { useIsTextLarge } from '../textScale';
import { Touchable } from '../Touchable';
import { DraggableRow, type Drag } from './DraggableRow';
import { RenameDialog } from './RenameDialog';
import { UndoBar } from './UndoBar';

export function SavedPlaces({ onChoose }: { onChoose(place: Place): void }) {
  const services = useServices();
  const places = usePlaces();
  const active = useActivePlace();
  const isStacked = useIsTextLarge();
  const drag = useSharedValue<Drag | null>(null);
  const [renaming, setRenaming] = useState<Place | null>(null);
  const [deleted, setDeleted] = useState<{ place: Place; wasActive: boolean } | null>(null);
  const towns = places.filter(({ isDevice }) => !isDevice);

  // A dropped row stays where it was let go until the list has its new order.
  useLayoutEffect(() => drag.set(null), [places, drag]);

  function move(place: Place, steps: number) {
    services.device.haptic('impact');
    void movePlace(services, place.id, steps);
  }

  function remove(place: Place) {
    setDeleted({ place, wasActive: place === active });
    void deletePlace(services, place.id);
  }

  return (
    <>
      {towns.length > 0 && (
        <RowGroup title="Saved">
          {towns.map((place, index) => (
            <DraggableRow
              key={place.id}
              name={place.name}
              index={index}
              count={towns.length}
              drag={drag}
              onMove={(steps) => move(place, steps)}
            >
              <View style={styles.content}>
                <PlaceChoice
                  place={place}
                  isActive={place === active}
                  onPress={() => onChoose(place)}
                />
                <View style={[styles.actions, isStacked && styles.ownLine]}>
                  {place === active && <Icon name="check" size={18} tone="accent" weight="bold" />}
                  <RoundButton
                    icon="edit"
                    tone="muted"
                    label={`Rename ${place.name}`}
                    onPress={() => setRenaming(place)}
                  />
                  <RoundButton
                    icon="delete"
                    tone="danger"
                    label={`Delete ${place.name}`}
                    onPress={() => remove(place)}
                  />
                </View>
              </View>
            </DraggableRow>
          ))}
        </RowGroup>
      )}
      {renaming && <RenameDialog place={renaming} onClose={() => setRenaming(null)} />}
      {deleted && (
        <UndoBar
          key={deleted.place.id}
          text="Place deleted"
          onUndo={() => restorePlace(services, deleted.place, deleted.wasActive)}
          onDismiss={() => setDeleted(null)}
        />
      )}
    </>
  );
}

function PlaceChoice(props: { place: Place; isActive: boolean; onPress(): void }) {
  const { place, isActive, onPress } = props;
  const ownName = placeName(place.town, place.stateCode);
  return (
    <Touchable
      testID="saved-place"
      role="radio"
      aria-checked={isActive}
      onPress={onPress}
      style={styles.choice}
    >
      <Text variant="row" tone={isActive ? 'accent' : 'heading'}>
        {place.name}
      </Text>
      <Text variant="caption">
        {place.name === ownName ? STATE_NAMES[place.stateCode] : ownName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  choice: {
    flexGrow: 1,
    flexBasis: TOUCH_SIZE,
    minHeight: 62,
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.tile,
    justifyContent: 'center',
  },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  ownLine: { width: '100%' },
});
