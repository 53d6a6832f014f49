import type { Approval, InboxItem, InboxKind } from '@owner-dashboard/shared';
import { sql, type SelectQueryBuilder, type Updateable } from 'kysely';
import { inBatches } from '@/database/batches';
import type { Db } from '@/database/database';
import { following, type Position } from '@/database/keyset';
import type { Tables } from '@/database/tables';
import type { InboxRow, InboxTables } from './inbox.tables';

/** Every field narrows the items. */
export interface ItemFilter {
  kind?: InboxKind | undefined;
  status?: InboxItem['status'] | undefined;
  approval?: Approval | undefined;
  /** Leaves out the items of no branch too. */
  branchIds?: readonly number[] | undefined;
  /** Instants: `from` is included and `before` is not. */
  during?: { from: number; before: number } | undefined;
  /** Reviews of at most this many stars. */
  maxStars?: number | undefined;
}

function matching(db: Db, filter: ItemFilter): SelectQueryBuilder<Tables, 'inbox_items', object> {
  const { kind, status, approval, branchIds, during, maxStars } = filter;
  let query = db.selectFrom('inbox_items');
  if (kind) query = query.where('kind', '=', kind);
  if (status) query = query.where('status', '=', status);
  if (approval) query = query.where('approval', '=', approval);
  if (branchIds) query = query.where('branch_id', 'in', branchIds.length > 0 ? branchIds : [null]);
  if (during) query = query.where('created_at', '>=', during.from).where('created_at', '<', during.before);
  if (maxStars !== undefined) query = query.where('stars', '<=', maxStars);
  return query;
}

/** Newest first. */
export function listRows(db: Db, filter: ItemFilter, limit: number, after?: Position): Promise<InboxRow[]> {
  const query = matching(db, filter);
  return (after ? query.where(following(['created_at', 'sequence'], after)) : query)
    .selectAll()
    .orderBy('created_at', 'desc')
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
}

export async function countItems(db: Db, filter: ItemFilter): Promise<number> {
  const counting = matching(db, filter).select(sql<number>`count(*)`.as('items'));
  return (await counting.executeTakeFirstOrThrow()).items;
}

/** What every poll says of the inbox. The literal lets both databases count from the partial index. */
export async function inboxStanding(db: Db): Promise<{ unread: number; inboxSequence: number }> {
  const { rows } = await sql<{ unread: number; latest: number | null }>`
    select (select count(*) from inbox_items where unread = 1) as unread,
      (select max(sequence) from inbox_items) as latest`.execute(db);
  return { unread: rows[0]?.unread ?? 0, inboxSequence: rows[0]?.latest ?? 0 };
}

export async function findRows(db: Db, ids: readonly string[]): Promise<Map<string, InboxRow>> {
  const found = new Map<string, InboxRow>();
  for (const batch of inBatches(ids)) {
    for (const row of await db.selectFrom('inbox_items').selectAll().where('id', 'in', batch).execute())
      found.set(row.id, row);
  }
  return found;
}

export function insertRow(
  db: Db,
  values: Pick<InboxRow, 'id' | 'kind' | 'branch_id' | 'created_at' | 'stars' | 'approval' | 'content'>,
): Promise<InboxRow> {
  return db
    .insertInto('inbox_items')
    .values({ ...values, revision: 1, unread: 1, status: 'open' })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateRow(
  db: Db,
  { sequence }: InboxRow,
  values: Updateable<InboxTables['inbox_items']>,
): Promise<InboxRow> {
  return db
    .updateTable('inbox_items')
    .set(values)
    .where('sequence', '=', sequence)
    .returningAll()
    .executeTakeFirstOrThrow();
}
