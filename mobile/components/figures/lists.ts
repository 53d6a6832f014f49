import type { DetailRow, TileDetail } from '@owner-dashboard/shared';

/** A detail's lists in the order shown, without the empty ones. */
export function listsOf(detail: TileDetail | null): { title?: string; rows: DetailRow[] }[] {
  if (!detail) return [];
  const lists = [{ title: detail.rowsTitle, rows: detail.rows ?? [] }, ...(detail.sections ?? [])];
  return lists.filter(({ rows }) => rows.length > 0);
}
