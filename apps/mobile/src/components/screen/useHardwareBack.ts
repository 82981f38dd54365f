import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For steps that the navigator does not know, where Android's Back would close the app. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
