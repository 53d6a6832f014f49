import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

const LARGEST_BATCH = 128;

/** Inserts many rows into one table. Building and preparing a long statement costs as much as running it. */
export function bulkInsert<Table extends keyof Tables, Column extends keyof Tables[Table] & string>(
  table: Table,
  columns: readonly Column[],
  onConflict = '',
): (db: Db, rows: readonly Pick<Tables[Table], Column>[]) => Promise<void> {
  type Rows = readonly Pick<Tables[Table], Column>[];
  const names = sql.join(columns.map((column) => sql.ref(column)));
  const insert = (source: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`insert into ${sql.table(table)} (${names}) ${source} ${sql.raw(onConflict)}`;

  /** PostgreSQL plans every statement anew, so it gets a short one, with the rows as one parameter. */
  async function asJson(db: Db, rows: Rows): Promise<void> {
    const json = JSON.stringify(rows, [...columns]);
    await insert(
      sql`select ${names} from json_populate_recordset(null::${sql.table(table)}, ${json})`,
    ).execute(db);
  }

  /** SQLite keeps its statements, so rows go in batches whose sizes are powers of two. */
  const statements = new Map<number, string>();
  async function inKeptStatements(db: Db, rows: Rows): Promise<void> {
    for (let from = 0, size = LARGEST_BATCH; from < rows.length; from += size) {
      while (size > rows.length - from) size /= 2;
      const values = (): RawBuilder<unknown>[] =>
        Array.from({ length: size }, () => sql`(${sql.join(columns.map(() => 0))})`);
      const text = statements.get(size) ?? insert(sql`values ${sql.join(values())}`).compile(db).sql;
      statements.set(size, text);
      const parameters = [];
      for (const row of rows.slice(from, from + size))
        for (const column of columns) parameters.push(row[column]);
      await db.executeQuery(CompiledQuery.raw(text, parameters));
    }
  }

  return async (db, rows) => {
    if (rows.length === 0) return;
    const isPostgres = sql`${0}`.compile(db).sql === '$1';
    await (isPostgres ? asJson : inKeptStatements)(db, rows);
  };
}
