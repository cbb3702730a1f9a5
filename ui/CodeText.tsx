/** Text whose columns matter, in the system's fixed-width face. */
import { Platform, StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';

export function CodeText({ style, ...rest }: TextProps) {
  return <Text variant="label" tone="body" style={[styles.fixedWidth, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fixedWidth: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
