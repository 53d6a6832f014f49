import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';

/**
 * Reads columns of integers, none of them null, as tuples in no order. They come as one JSON text, since
 * turning rows into objects costs a driver more than finding them.
 */
export async function integerRows<Row extends number[]>(
  db: Db,
  columns: { [Index in keyof Row]: string },
  from: RawBuilder<unknown>,
): Promise<Row[]> {
  const { rows } = await sql<{ list: string | null }>`
    select string_agg(concat_ws(',', ${sql.raw(columns.join())}), '],[') as list from ${from}`.execute(db);
  const list = rows[0]?.list;
  return list ? (JSON.parse(`[[${list}]]`) as Row[]) : [];
}
