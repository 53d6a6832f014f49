import { sql, type RawBuilder } from 'kysely';

export const PAGE_SIZE = 50;

/** Where a page ended: its last row's sort value, and the id that breaks ties. */
export type Position = [value: number, id: number];

/** True of the rows that follow a position, in a list ordered by these columns with the largest first. */
export function following(columns: [string, string], [value, id]: Position): RawBuilder<boolean> {
  return sql<boolean>`(${sql.ref(columns[0])}, ${sql.ref(columns[1])}) < (${value}, ${id})`;
}

/** A page from up to PAGE_SIZE + 1 rows. The extra row shows that there is more. */
export function pageOf<Row>(
  rows: Row[],
  positionOf: (row: Row) => Position,
): { rows: Row[]; nextCursor: string | null } {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { rows: rows.slice(0, PAGE_SIZE), nextCursor: last ? positionOf(last).join('_') : null };
}
