/** The root of every screen. The splash stays up until the fonts and the user's data are read. */
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useFirstRead } from '../../state/userData';
import { WidgetRefill } from '../../state/widgets';
import { LookProvider, SystemLook } from './LookProvider';
import { TroubleScreen } from './TroubleScreen';
import { UnsavedNotice } from './UnsavedNotice';
import { useFontsSettled } from './useFontsSettled';

/** From iOS 26, a swipe anywhere would go back, and take the drag that reads a chart. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function AppShell() {
  const hasFonts = useFontsSettled();
  const { status, retry } = useFirstRead();
  const isReady = hasFonts && status !== 'reading';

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
          <Stack screenOptions={SCREEN_OPTIONS} />
        )}
        <SystemLook />
        <UnsavedNotice />
        <WidgetRefill />
      </LookProvider>
    </GestureHandlerRootView>
  );
}
