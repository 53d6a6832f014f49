import { CompiledQuery, sql } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

const LARGEST_BATCH = 128;

/**
 * Inserts many rows into one table. Building and preparing a long statement costs as much as running it,
 * so rows go in batches whose sizes are powers of two, and each size's statement is built once.
 */
export function bulkInsert<Table extends keyof Tables, Column extends keyof Tables[Table] & string>(
  table: Table,
  columns: readonly Column[],
  onConflict = '',
): (db: Db, rows: readonly Pick<Tables[Table], Column>[]) => Promise<void> {
  const statements = new Map<string, string>();

  function statementFor(db: Db, size: number): string {
    const placeholderStyle = sql`${0}`.compile(db).sql;
    const key = `${placeholderStyle} ${size}`;
    let text = statements.get(key);
    if (text === undefined) {
      const values = Array.from({ length: size }, () => sql`(${sql.join(columns.map(() => 0))})`);
      const names = sql.join(columns.map((column) => sql.ref(column)));
      text =
        sql`insert into ${sql.table(table)} (${names}) values ${sql.join(values)} ${sql.raw(onConflict)}`.compile(
          db,
        ).sql;
      statements.set(key, text);
    }
    return text;
  }

  return async (db, rows) => {
    for (let from = 0, size = LARGEST_BATCH; from < rows.length; from += size) {
      while (size > rows.length - from) size /= 2;
      const parameters = [];
      for (const row of rows.slice(from, from + size))
        for (const column of columns) parameters.push(row[column]);
      await db.executeQuery(CompiledQuery.raw(statementFor(db, size), parameters));
    }
  };
}
