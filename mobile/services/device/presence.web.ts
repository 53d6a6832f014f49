import { pretendPhone, watchPretend } from '../../preview/pretendPhone';
import type { Moment } from '../../session/gate';

export function readClocks(): Moment {
  const { skippedMs } = pretendPhone.get();
  return { wall: Date.now() + skippedMs, steady: performance.now() + skippedMs };
}

export const watchForeground = (listener: (inFront: boolean) => void): (() => void) =>
  watchPretend((phone) => phone.inFront, listener);

export const shieldAppSwitcher = (): Promise<void> => Promise.resolve();
