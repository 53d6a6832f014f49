import Database from 'better-sqlite3';

let database;

/** What the faked device libraries read and write. A test sets it up, and looks at it afterwards. */
export const fakePhone = {
  /** expo-local-authentication's SecurityLevel: 0 none, 1 a passcode alone, 3 biometrics. */
  securityLevel: 1,
  cameraAllowed: true,
  online: true,
  appState: 'active',
  /** The unlock prompts that are showing, each as the function that answers it. */
  prompts: [],
  keychain: new Map(),
  /** The keychain operations that throw: `read`, `write` or `remove`. */
  keychainFaults: new Set(),
  appStateListeners: new Set(),
  networkListeners: new Set(),

  /** A real SQLite database stands behind expo-sqlite. */
  get database() {
    return (database ??= new Database(':memory:'));
  },

  setAppState(state) {
    this.appState = state;
    this.appStateListeners.forEach((listener) => listener(state));
  },

  setOnline(online) {
    this.online = online;
    this.networkListeners.forEach((listener) => listener({ isConnected: online }));
  },

  snapshots() {
    return this.tables().includes('snapshots') ? this.database.prepare('SELECT * FROM snapshots').all() : [];
  },

  tables() {
    return this.database.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
  },

  /** Removing the app takes its database, but the iOS keychain stays. */
  uninstall() {
    for (const table of this.tables()) this.database.exec(`DELETE FROM ${table}`);
  },

  /** Every byte that the app has stored, as text. */
  everythingStored() {
    return JSON.stringify([...this.keychain]) + this.database.serialize().toString('latin1');
  },

  reset() {
    Object.assign(this, {
      securityLevel: 1,
      cameraAllowed: true,
      online: true,
      appState: 'active',
      prompts: [],
    });
    this.keychain.clear();
    this.keychainFaults.clear();
    this.uninstall();
  },
};
