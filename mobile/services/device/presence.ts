import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { Moment } from '../../session/gate';

export const readClocks = (): Moment => ({ wall: Date.now(), steady: performance.now() });

/** Reports at once, and then whenever the app enters or leaves the foreground. */
export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const report = (status: string): void => listener(status !== 'inactive' && status !== 'background');
  report(AppState.currentState);
  const subscription = AppState.addEventListener('change', report);
  return () => subscription.remove();
}

let shieldsAsked = 0;

/**
 * Android takes its snapshot before the app hears that it is leaving, so only a blank card is safe.
 * On iOS the blur is drawn natively, beneath the logo cover, in case that comes a frame late.
 */
export async function shieldAppSwitcher(): Promise<void> {
  shieldsAsked += 1;
  // Android may replace the window while this code lives on, and the library ignores a key that it has seen.
  if (Platform.OS === 'android') return preventScreenCaptureAsync(`window-${shieldsAsked}`);
  // On iOS each call adds another pair of observers.
  if (shieldsAsked === 1) await enableAppSwitcherProtectionAsync(1);
}
