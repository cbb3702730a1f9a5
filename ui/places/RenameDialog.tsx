import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal, TextInput } from 'react-native-paper';
import type { Place } from '../../core/places/place';
import { nameProblem, renamePlace } from '../../core/places/savedPlaces';
import { useServices } from '../../state/services';
import { MAX_TEXT_SCALE, RADIUS, SPACE } from '../../theme';
import { PillButton } from '../buttons';
import { Card } from '../Card';
import { useAnnouncement } from '../screenReader';
import { Text } from '../Text';

export function RenameDialog({ place, onClose }: { place: Place; onClose(): void }) {
  const services = useServices();
  const [name, setName] = useState(place.name);
  const [problem, setProblem] = useState<string | null>(null);
  useAnnouncement(problem);

  function save() {
    const found = nameProblem(name);
    setProblem(found);
    if (found) return;
    void renamePlace(services, place.id, name);
    onClose();
  }

  return (
    <Portal>
      {/* A stray tap outside must not lose what was typed. */}
      <Modal
        visible
        dismissable={name === place.name}
        dismissableBackButton
        onDismiss={onClose}
        style={styles.aboveKeyboard}
        contentContainerStyle={styles.surface}
      >
        <Card title="Rename place" icon="edit">
          <TextInput
            mode="outlined"
            aria-label="Name"
            value={name}
            onChangeText={setName}
            onSubmitEditing={save}
            error={problem !== null}
            autoFocus
            selectTextOnFocus
            autoCapitalize="words"
            enterKeyHint="done"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            outlineStyle={styles.outline}
          />
          {problem !== null && (
            <Text role="alert" variant="label" tone="danger">
              {problem}
            </Text>
          )}
          <View style={styles.actions}>
            <PillButton label="Cancel" fill="accentWash" onPress={onClose} />
            <PillButton label="Save" onPress={save} />
          </View>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  aboveKeyboard: { justifyContent: 'flex-start', padding: SPACE.lg, paddingTop: 2 * SPACE.xxl },
  surface: { borderRadius: RADIUS.card },
  outline: { borderRadius: RADIUS.field },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.sm },
});
