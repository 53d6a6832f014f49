import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/**
 * iOS puts modals and overlays outside the root view. With no provider among its native parents, a
 * `SafeAreaView` is never told of its insets once it is in place, and can stay under the status bar.
 */
export function OwnSafeArea({ children }: { children: ReactNode }): ReactElement {
  return Platform.OS === 'ios' ? <SafeAreaProvider>{children}</SafeAreaProvider> : <>{children}</>;
}
