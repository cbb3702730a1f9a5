import { use } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SHADOW, SPACE, TOUCH_SIZE, TYPE, useTheme } from '../../theme';
import { RoundButton } from '../buttons';
import { Icon } from '../Icon';
import { TextScaleLimit } from '../textScale';

export interface SearchFieldProps {
  text: string;
  onChange(text: string): void;
}

export function SearchField({ text, onChange }: SearchFieldProps) {
  const { look, colors } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        testID="place-search"
        aria-label="Search for a town or ZIP code"
        placeholder="Town or ZIP code"
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={onChange}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        keyboardAppearance={look}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={use(TextScaleLimit)}
        style={[
          styles.input,
          { color: colors.heading, backgroundColor: colors.card, outlineColor: colors.accent },
        ]}
      />
      <View style={styles.glass}>
        <Icon name="search" size={18} weight="bold" />
      </View>
      {text !== '' && (
        <View style={styles.clear}>
          <RoundButton
            icon="close"
            label="Clear the search"
            tone="muted"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.lg, marginVertical: SPACE.sm, justifyContent: 'center' },
  input: {
    minHeight: TOUCH_SIZE + SPACE.sm,
    paddingHorizontal: TOUCH_SIZE,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.card,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
  },
  glass: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: SPACE.xs },
});
