import { StyleSheet, View } from 'react-native';
import { useUnsavedChanges } from '../../state/userData';
import { SPACE } from '../../theme';
import { useClearance } from '../clearance';
import { Notice } from '../Notice';

/** Stays over any screen while a change to the places or settings could not be stored. */
export function UnsavedNotice() {
  const { hasUnsaved, saveAgain } = useUnsavedChanges();
  const { aboveTabDock } = useClearance();
  if (!hasUnsaved) return null;
  return (
    <View style={[styles.floating, { bottom: aboveTabDock }]}>
      <Notice
        text="Your last change is not saved. Free some space on your phone."
        action={{ label: 'Retry', onPress: saveAgain }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: SPACE.lg, right: SPACE.lg },
});
