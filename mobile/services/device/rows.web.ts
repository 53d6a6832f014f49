import type { rows as onPhone } from './rows';

const PREFIX = 'preview.row.';
const MARK = 'preview.install';

/** The browser's own storage quota stands in for the limit on rows. */
export const rows: typeof onPhone = {
  async read(key) {
    const stored = localStorage.getItem(PREFIX + key);
    return stored === null ? null : Uint8Array.from(atob(stored), (character) => character.charCodeAt(0));
  },
  async write(key, sealed) {
    localStorage.setItem(
      PREFIX + key,
      btoa(Array.from(sealed, (byte) => String.fromCharCode(byte)).join('')),
    );
  },
  remove: async (key) => localStorage.removeItem(PREFIX + key),
  isMarked: async () => localStorage.getItem(MARK) !== null,
  mark: async () => localStorage.setItem(MARK, 'paired'),
  async clear() {
    localStorage.removeItem(MARK);
    for (const name of Object.keys(localStorage)) if (name.startsWith(PREFIX)) localStorage.removeItem(name);
  },
};
