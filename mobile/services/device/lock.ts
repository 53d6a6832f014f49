import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** `isEnrolledAsync` would not do: it knows of biometrics only. */
export async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Biometrics, with the passcode as the fallback. */
export async function promptUnlock(promptMessage: string, cancelLabel: string): Promise<boolean> {
  return (await authenticateAsync({ promptMessage, cancelLabel })).success;
}
