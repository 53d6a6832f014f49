import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** Lays its children out one way, whichever way the system reads. */
export function Directed({
  direction,
  style,
  ...rest
}: ViewProps & { direction: 'ltr' | 'rtl'; lang?: string }): ReactElement {
  // A browser takes its direction from an attribute, and a phone from a style.
  const layout = Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return <View {...rest} {...layout} />;
}
