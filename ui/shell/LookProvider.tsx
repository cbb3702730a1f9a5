/** Hands the chosen look to our own components, Paper's controls, the router and the system bars. */
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useServices } from '../../state/services';
import { useSettings } from '../../state/userData';
import { LOOKS, ThemeContext, useTheme, type Theme } from '../../theme';
import { paperTheme } from '../../theme/paperTheme';

function themesOf(look: Theme['look']) {
  const own = { look, colors: LOOKS[look] };
  const colors = { ...DefaultTheme.colors, background: own.colors.page, card: own.colors.page };
  return {
    own,
    paper: paperTheme(own),
    router: { ...DefaultTheme, dark: look === 'dark', colors },
  };
}

export function LookProvider({ children }: { children: ReactNode }) {
  const { appearance } = useSettings();
  const systemLook = useColorScheme() === 'dark' ? 'dark' : 'light';
  const look = appearance === 'system' ? systemLook : appearance;
  const themes = useMemo(() => themesOf(look), [look]);
  return (
    <ThemeContext value={themes.own}>
      <PaperProvider theme={themes.paper}>
        <ThemeProvider value={themes.router}>
          <StatusBar style={look === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}

/** Apart from the provider, since Android restarts a widget's setup screen when its look is set. */
export function SystemLook(): null {
  const { device } = useServices();
  const { appearance } = useSettings();
  const { page } = useTheme().colors;
  useEffect(() => device.matchLook(appearance, page), [device, appearance, page]);
  return null;
}
