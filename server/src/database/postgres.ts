import {
  CompiledQuery,
  PostgresDialect,
  PostgresDriver,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

const WRITE_LOCK = 3101;

function dialectBeginningWith(begin: string, url: string, connections: number): Dialect {
  // Every integer we store or sum is exact in a JavaScript number, but pg hands these back as strings.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  const pool = new Pool({
    connectionString: url,
    max: connections,
    types: parsers,
    connectionTimeoutMillis: 30_000,
  });
  // A dropped connection fails its own query and is replaced. Unheard, these events would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));

  class BeginningDriver extends PostgresDriver {
    override async beginTransaction(connection: DatabaseConnection): Promise<void> {
      await connection.executeQuery(CompiledQuery.raw(begin));
    }
  }
  class BeginningDialect extends PostgresDialect {
    override createDriver(): Driver {
      return new BeginningDriver({ pool });
    }
  }
  return new BeginningDialect({ pool });
}

/** Writes take turns across all server processes, as they do in SQLite, so one set of rules serves both. */
export function postgresDialects(url: string): { reader: Dialect; writer: Dialect } {
  return {
    reader: dialectBeginningWith('begin isolation level repeatable read read only', url, 8),
    writer: dialectBeginningWith(
      `begin isolation level read committed; select pg_advisory_xact_lock(${WRITE_LOCK})`,
      url,
      1,
    ),
  };
}
