import { bulkInsert } from '@/database/bulk-insert';
import type { Db } from '@/database/database';
import type { SaleRow } from '@/modules/sales/sales.tables';
import type { JournalRow } from './imports.tables';

/*
 * A sale's journal rows, replayed in the order of their imports, give the sale as it is stored. So any import
 * can be undone, whatever came after it, by replaying the others.
 */

type Packed = [
  branchId: number,
  at: number,
  day: number,
  minute: number,
  total: number,
  voided: 0 | 1,
  parts: string,
  receivedAt: number,
];

const pack = (row: SaleRow): string =>
  JSON.stringify([
    row.branch_id,
    row.at,
    row.day,
    row.minute,
    row.total,
    row.voided,
    row.parts,
    row.received_at,
  ] satisfies Packed);

function unpack(key: string, packed: string, importId: number | null): SaleRow {
  const [branch_id, at, day, minute, total, voided, parts, received_at] = JSON.parse(packed) as Packed;
  return { key, branch_id, at, day, minute, total, voided, parts, received_at, import_id: importId };
}

/** A sale that `replace` takes away and the file then brings again keeps the live sale it displaced. */
export const writeJournal = bulkInsert(
  'import_journal',
  ['key', 'import_id', 'said', 'displaced'],
  `on conflict (key, import_id) do update set
    said = excluded.said, displaced = coalesce(excluded.displaced, import_journal.displaced)`,
);

export function journalRow(
  importId: number,
  key: string,
  said: SaleRow | null,
  before: SaleRow | null | undefined,
): JournalRow {
  return {
    key,
    import_id: importId,
    said: said && pack(said),
    displaced: before?.import_id === null ? pack(before) : null,
  };
}

/** The sale as it would be stored had the import `without` never run. A void is final here too. */
export function replay(history: readonly JournalRow[], without: number): SaleRow | null {
  let sale = null as SaleRow | null;
  for (const { key, import_id, said, displaced } of history) {
    if (displaced !== null) sale = unpack(key, displaced, null);
    if (import_id !== without && !sale?.voided) sale = said === null ? null : unpack(key, said, import_id);
  }
  return sale;
}

export async function journalKeys(db: Db, importId: number, after: string, limit: number): Promise<string[]> {
  const rows = await db
    .selectFrom('import_journal')
    .select('key')
    .where('key', '>', after)
    .where('import_id', '=', importId)
    .orderBy('key')
    .limit(limit)
    .execute();
  return rows.map(({ key }) => key);
}

/** Takes an import's rows for some sales out of the journal, and returns each sale's history as it was. */
export async function takeHistories(
  db: Db,
  importId: number,
  keys: string[],
): Promise<Map<string, JournalRow[]>> {
  const histories = new Map(keys.map((key) => [key, [] as JournalRow[]]));
  const rows = await db
    .selectFrom('import_journal')
    .selectAll()
    .where('key', 'in', keys)
    .orderBy('import_id')
    .execute();
  for (const row of rows) histories.get(row.key)?.push(row);
  await db.deleteFrom('import_journal').where('key', 'in', keys).where('import_id', '=', importId).execute();
  return histories;
}
