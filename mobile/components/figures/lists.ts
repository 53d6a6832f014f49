import type { DetailRow, Tile } from '@owner-dashboard/shared';

/** A tile's lists in the order shown, without the empty ones. */
export function listsOf({ type, detail }: Tile): { title?: string; rows: DetailRow[] }[] {
  if (!detail) return [];
  const { rowsTitle: title, rows = [], sections = [] } = detail;
  // What moved the takings would be lost below a long list of branches.
  const lists = type === 'takings' ? [...sections, { title, rows }] : [{ title, rows }, ...sections];
  return lists.filter(({ rows }) => rows.length > 0);
}
