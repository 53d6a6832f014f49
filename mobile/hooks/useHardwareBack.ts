import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back from the stack while `onBack` is given. */
export function useHardwareBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
