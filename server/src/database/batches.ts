import { sql, type RawBuilder } from 'kysely';

/** Splits rows into statement-sized runs, since both databases limit the parameters of one statement. */
export function inBatches<Row>(rows: readonly Row[], size = 250): Row[][] {
  const batches = [];
  for (let from = 0; from < rows.length; from += size) batches.push(rows.slice(from, from + size));
  return batches;
}

/** Numbers for `in (…)`, which is then false, not a syntax error, when there are none. Each is one seek. */
export function among(values: readonly number[]): RawBuilder<unknown> {
  return sql.raw(values.length > 0 ? `(${values.map(Number).join(',')})` : '(null)');
}
