import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ReachableContext } from '../context/ReachableContext';
import { ScreenContext } from '../context/ScreenContext';

/** Takes Android's Back from the stack while `onBack` is given, and its caller is not behind the lock or another screen. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const reachable = useContext(ReachableContext);
  const { focused } = useContext(ScreenContext);
  useEffect(() => {
    if (!onBack || !reachable || !focused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, reachable, focused]);
}
