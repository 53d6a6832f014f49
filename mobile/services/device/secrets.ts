import * as SecureStore from 'expo-secure-store';

/** Never in a backup, never on another phone, and gone if the passcode is removed. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY };

export const secrets = {
  read: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, OPTIONS),
  write: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, OPTIONS),
};
