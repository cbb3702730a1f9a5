import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../theme';

export interface TouchableProps extends Omit<ComponentProps<typeof TouchableRipple>, 'children'> {
  children: ReactNode;
}

/** Anything that can be pressed. It shows the press, within its own rounded corners. */
export function Touchable({ children, ...rest }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <TouchableRipple role="button" borderless rippleColor={colors.pressed} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
