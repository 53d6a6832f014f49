import { pretendPhone, watchPretend } from '../../preview/pretendPhone';

export const watchNetwork = (listener: (online: boolean) => void): (() => void) =>
  watchPretend((phone) => !phone.airplane, listener);

export const deviceFetch: typeof fetch = (input, init) =>
  pretendPhone.get().airplane ? Promise.reject(new TypeError('Airplane mode is on.')) : fetch(input, init);
