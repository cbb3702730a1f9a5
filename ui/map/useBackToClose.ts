import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button close the caller before it leaves the tab. */
export function useBackToClose(onClose: () => void): void {
  const isFocused = useIsFocused();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
