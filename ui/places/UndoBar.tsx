import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { MAX_TEXT_SCALE, RADIUS, SPACE, TOUCH_SIZE } from '../../theme';

export interface UndoBarProps {
  text: string;
  onUndo(): void;
  onDismiss(): void;
}

export function UndoBar({ text, onUndo, onDismiss }: UndoBarProps) {
  const action = {
    label: 'Undo',
    onPress: onUndo,
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
    contentStyle: styles.action,
  };
  return (
    <Portal>
      <Snackbar
        visible
        action={action}
        onDismiss={onDismiss}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.bar}
      >
        {text}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  bar: { margin: SPACE.lg, borderRadius: RADIUS.cell },
  action: { minHeight: TOUCH_SIZE },
});
