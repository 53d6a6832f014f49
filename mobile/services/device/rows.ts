import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

let opening: Promise<SQLiteDatabase> | undefined;

async function open(): Promise<SQLiteDatabase> {
  try {
    const database = await openDatabaseAsync('snapshots.db');
    await database.execAsync(`
      PRAGMA secure_delete = ON;
      CREATE TABLE IF NOT EXISTS snapshots (key TEXT PRIMARY KEY, sealed BLOB NOT NULL);
      CREATE TABLE IF NOT EXISTS install (paired INTEGER PRIMARY KEY);
    `);
    return database;
  } catch (error) {
    opening = undefined;
    throw error;
  }
}

const database = (): Promise<SQLiteDatabase> => (opening ??= open());

/** The app's own database. Unlike the iOS keychain, it goes when the app is removed. */
export const rows = {
  async read(key: string): Promise<Uint8Array | null> {
    const sql = 'SELECT sealed FROM snapshots WHERE key = ?';
    return (await (await database()).getFirstAsync<{ sealed: Uint8Array }>(sql, key))?.sealed ?? null;
  },
  /** Keeps only the `limit` rows written most lately. */
  async write(key: string, sealed: Uint8Array, limit: number): Promise<void> {
    const db = await database();
    await db.runAsync('REPLACE INTO snapshots (key, sealed) VALUES (?, ?)', key, sealed);
    await db.runAsync(
      'DELETE FROM snapshots WHERE rowid NOT IN (SELECT rowid FROM snapshots ORDER BY rowid DESC LIMIT ?)',
      limit,
    );
  },
  async remove(key: string): Promise<void> {
    await (await database()).runAsync('DELETE FROM snapshots WHERE key = ?', key);
  },
  async isMarked(): Promise<boolean> {
    return (await (await database()).getFirstAsync('SELECT paired FROM install')) !== null;
  },
  async mark(): Promise<void> {
    await (await database()).execAsync('REPLACE INTO install VALUES (1)');
  },
  /** Removes the mark, and then every row. */
  async clear(): Promise<void> {
    await (await database()).execAsync('DELETE FROM install; DELETE FROM snapshots;');
  },
};
