import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, zero until it is laid out, and the `onLayout` that reads it. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser reports zero for a screen that another one covers.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, onLayout];
}
