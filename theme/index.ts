/** What components read: the tokens, and the colors of the look in use. */
import { createContext, use } from 'react';
import { LOOKS, type Colors } from './looks';

export * from './looks';
export * from './tokens';

export interface Theme {
  look: keyof typeof LOOKS;
  colors: Colors;
}

export const ThemeContext = createContext<Theme>({ look: 'light', colors: LOOKS.light });

export const useTheme = () => use(ThemeContext);
