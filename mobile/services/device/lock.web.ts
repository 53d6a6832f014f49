import { pretendPhone } from '../../preview/pretendPhone';

export const hasPasscode = (): Promise<boolean> => Promise.resolve(pretendPhone.get().passcode);

export function promptUnlock(message: string): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (passed: boolean): void => {
      pretendPhone.set({ prompt: null });
      resolve(passed);
    };
    pretendPhone.set({ prompt: { message, answer } });
  });
}

export const dismissPrompt: (() => Promise<void>) | null = null;
