import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../theme';

export interface TouchableProps extends Omit<ComponentProps<typeof TouchableRipple>, 'children'> {
  children: ReactNode;
}

/** Anything that can be pressed. It shows the press, within its own rounded corners. */
export function Touchable({ children, role = 'button', ...rest }: TouchableProps) {
  const { colors } = useTheme();
  // iOS has no trait for a tab, and would read one as plain text.
  const spokenRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  return (
    <TouchableRipple role={spokenRole} borderless rippleColor={colors.pressed} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
