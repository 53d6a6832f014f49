import type * as onPhone from './recognition';

/** A browser's recogniser may send the audio to its vendor, so the preview offers no microphone. */
export const onDeviceLocale: typeof onPhone.onDeviceLocale = () => Promise.resolve(null);

export const listen: typeof onPhone.listen = () => {
  throw new Error('The preview has no on-device recognition.');
};
