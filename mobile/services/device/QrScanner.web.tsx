import { useEffect } from 'react';
import { pretendPhone, watchScans } from '../../preview/pretendPhone';
import type { QrScannerProps } from './QrScanner';

/** The panel's scan counts even with the viewfinder shut, which saves a newcomer a step. */
export function QrScanner({ open, onScan, onUnavailable }: QrScannerProps): null {
  useEffect(() => watchScans(onScan), [onScan]);
  useEffect(() => {
    if (open && !pretendPhone.get().camera) onUnavailable();
  }, [open, onUnavailable]);
  return null;
}
