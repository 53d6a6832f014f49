import Storage from 'expo-sqlite/kv-store';

/** Choices that are no secret, and so outlive a wipe. Reads are synchronous, so that the first frame is right. */
export const preferences = {
  read: (name: string): string | null => Storage.getItemSync(name),
  write(name: string, value: string): void {
    try {
      Storage.setItemSync(name, value);
    } catch {
      // A full phone forgets the choice. Left to rise from a tap, the error would close the app.
    }
  },
};
