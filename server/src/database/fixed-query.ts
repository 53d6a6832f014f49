import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

/**
 * A query with no parameters, built once. Every poll runs several, and building one costs more than running it.
 * Its text is then the same for both databases.
 */
export function fixedQuery<Row>(build: (db: Db) => Compilable<Row>): (db: Db) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db) => (await db.executeQuery((compiled ??= build(db).compile()))).rows;
}
