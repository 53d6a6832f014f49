import { setTimeout as sleep } from 'node:timers/promises';
import BetterSqlite, { type Statement } from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const LOCK_WAIT_MS = 30_000;

function connect(file: string): BetterSqlite.Database {
  const connection = new BetterSqlite(file, { timeout: LOCK_WAIT_MS });
  connection.pragma('journal_mode = WAL');
  // An acknowledged write has to survive a power cut, which WAL's default does not promise.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Savepoints would otherwise spill to a temporary file.
  connection.pragma('temp_store = MEMORY');
  return connection;
}

/** Kysely prepares a statement on every call, and preparing costs more than most of our queries. */
function keepingStatements(connection: BetterSqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Statement>({
    maxSize: 1_000_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => connection.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => connection.close() };
}

class WritingDriver extends SqliteDriver {
  constructor(private readonly sqlite: BetterSqlite.Database) {
    super({ database: keepingStatements(sqlite) });
    // SQLite's own waiting would stop the whole process, polls included, while an import holds the lock.
    sqlite.pragma('busy_timeout = 0');
  }

  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        await connection.executeQuery(CompiledQuery.raw('begin immediate'));
        return;
      } catch (error) {
        const busy = error instanceof BetterSqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!busy || performance.now() > deadline) throw error;
        await sleep(1);
      }
    }
  }

  /** After a full disk SQLite has rolled back already, and a second rollback would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** One connection for writes and one for reads, so that a read never queues behind a waiting write. */
export function sqliteDialects(file: string): { reader: Dialect; writer: Dialect } {
  const [writing, reading] = [connect(file), connect(file)];
  reading.pragma('query_only = ON');
  class WritingDialect extends SqliteDialect {
    override createDriver(): Driver {
      return new WritingDriver(writing);
    }
  }
  return {
    reader: new SqliteDialect({ database: keepingStatements(reading) }),
    writer: new WritingDialect({ database: writing }),
  };
}
