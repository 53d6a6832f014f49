import { join } from 'node:path';
import { Kysely, type Transaction } from 'kysely';
import { migrate } from './migrate';
import { postgresDialects } from './postgres';
import { sqliteDialects } from './sqlite';
import type { Tables } from './tables';
import { writeQueue } from './write-queue';

/** An open transaction. Repositories take one as their first argument. */
export type Db = Transaction<Tables>;

/** Keep slow work, such as hashing a PIN, outside both; and never start a transaction inside another. */
export interface Database {
  /** Runs `work` on one consistent view of the data. */
  read<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs `work` whole or not at all, with no other write in any process. It is on disk on return. */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'company.sqlite');

/** Opens PostgreSQL if given its URL, or else the embedded database, and brings the schema up to date. */
export async function openDatabase({ dataDir, url }: { dataDir: string; url?: string }): Promise<Database> {
  const dialects = url ? postgresDialects(url) : sqliteDialects(sqliteFileIn(dataDir));
  const reader = new Kysely<Tables>({ dialect: dialects.reader });
  const writer = new Kysely<Tables>({ dialect: dialects.writer });
  const database: Database = {
    read: (work) => reader.transaction().execute(work),
    write: writeQueue(writer),
    async close() {
      await reader.destroy();
      await writer.destroy();
    },
  };
  try {
    await database.write((db) => migrate(db, url ? 'postgres' : 'sqlite'));
    // Kysely closes only a connection that it has used.
    await database.read(async () => undefined);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
