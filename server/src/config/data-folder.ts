import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import type { AppContext } from '@/context';
import { openDatabase, sqliteFileIn } from '@/database/database';
import { codeOf, isStorageFailure } from '@/failure';
import { invalid, Refusal } from '@/refusal';
import type { Clock } from '@/time/clock';
import { createLogger } from './logger';

export interface Storage {
  dataDir: string;
  /** PostgreSQL, in place of the embedded database. */
  url?: string;
}

function prepareFolder(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK | constants.X_OK);
  } catch (error) {
    throw invalid(
      `Cannot write to the data folder ${dataDir} (${codeOf(error)}); choose another with --data.`,
    );
  }
}

/** The URL is never repeated, since it holds a password. */
function whyNotOpened(error: unknown, { dataDir, url }: Storage): unknown {
  if (error instanceof Refusal || isStorageFailure(error)) return error;
  const where = url ? 'the PostgreSQL database in DATABASE_URL' : sqliteFileIn(dataDir);
  return invalid(`Cannot open ${where}: ${(error as Error).message || codeOf(error)}.`);
}

/** Opens a data folder, making it if need be. The caller closes `database`. */
export async function openContext(
  { dataDir: folder, url }: Storage,
  clock: Clock = Date.now,
): Promise<AppContext> {
  const storage = { dataDir: resolve(folder), url };
  prepareFolder(storage.dataDir);
  const database = await openDatabase(storage).catch((error: unknown) => {
    throw whyNotOpened(error, storage);
  });
  return { database, clock, logger: createLogger(), dataDir: storage.dataDir, databaseUrl: url };
}

/** For commands that work on a company, so that a mistyped folder is reported instead of made. */
export function refuseEmptyFolder({ dataDir, url }: Storage): void {
  if (url || existsSync(sqliteFileIn(dataDir))) return;
  throw invalid(
    `There is no company in ${resolve(dataDir)}; name its folder with --data, or set one up with "owner-dashboard serve".`,
  );
}
