/** The root of every screen. The splash stays up until the fonts and the user's data are read. */
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useFirstRead } from '../../state/userData';
import { FONT } from '../../theme';
import { LookProvider } from './LookProvider';
import { TroubleScreen } from './TroubleScreen';
import { UnsavedNotice } from './UnsavedNotice';

const FONT_FILES = {
  [FONT.regular]: Figtree_400Regular,
  [FONT.semiBold]: Figtree_600SemiBold,
  [FONT.bold]: Figtree_700Bold,
  [FONT.heavy]: Figtree_800ExtraBold,
};

void SplashScreen.preventAutoHideAsync();

export function AppShell() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { status, retry } = useFirstRead();
  const isReady = (hasFonts || fontError !== null) && status !== 'reading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <LookProvider>
        {status === 'failed' ? (
          <TroubleScreen title="Your places could not be read" retry={retry} />
        ) : (
          <Stack screenOptions={{ headerShown: false }} />
        )}
        <UnsavedNotice />
      </LookProvider>
    </GestureHandlerRootView>
  );
}
