import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

/** `isEnrolledAsync` would not do: it knows of biometrics only. */
export async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/**
 * On Android a prompt that is lost with its window never answers, and the library refuses every other
 * until it is dismissed. Null where a prompt always answers.
 */
export const dismissPrompt: (() => Promise<void>) | null =
  Platform.OS === 'android' ? cancelAuthenticate : null;

/** Biometrics, with the passcode as the fallback. */
export async function promptUnlock(promptMessage: string, cancelLabel: string): Promise<boolean> {
  await dismissPrompt?.();
  return (await authenticateAsync({ promptMessage, cancelLabel })).success;
}
