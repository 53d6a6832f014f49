import { sql } from 'kysely';
import { inBatches } from '@/database/batches';
import { bulkInsert } from '@/database/bulk-insert';
import type { Db } from '@/database/database';
import { LAST_MINUTE } from '@/time/calendar';
import type { Moment } from '@/time/wall-clock';
import { updateRollups } from './rollups';
import type { SaleRow } from './sales.tables';
import { lastTradingDay, updateTradingDays } from './trading-days';

const insertSales = bulkInsert('sales', [
  'key',
  'branch_id',
  'at',
  'day',
  'minute',
  'total',
  'voided',
  'parts',
  'received_at',
  'import_id',
]);

/** One stored sale before and after a write. Null is "not stored". */
export interface SaleChange {
  before: SaleRow | null;
  after: SaleRow | null;
}

export async function findSales(db: Db, keys: readonly string[]): Promise<Map<string, SaleRow>> {
  const found = new Map<string, SaleRow>();
  for (const batch of inBatches(keys)) {
    for (const row of await db.selectFrom('sales').selectAll().where('key', 'in', batch).execute())
      found.set(row.key, row);
  }
  return found;
}

/**
 * The only way in which sales change, so that what is derived from them changes in the same transaction.
 * Each `before` is the row as it is stored now, and a key appears at most once.
 */
export async function applySaleChanges(db: Db, changes: readonly SaleChange[]): Promise<void> {
  const removed = changes.map(({ before }) => before).filter((row) => row !== null);
  const added = changes.map(({ after }) => after).filter((row) => row !== null);
  for (const batch of inBatches(removed)) {
    await db
      .deleteFrom('sales')
      .where(
        'key',
        'in',
        batch.map(({ key }) => key),
      )
      .execute();
  }
  await insertSales(db, added);
  await updateRollups(db, removed, added);
  await updateTradingDays(db, [...removed, ...added]);
}

export async function hasSales(db: Db): Promise<boolean> {
  return (await db.selectFrom('sales').select('key').limit(1).executeTakeFirst()) !== undefined;
}

export type LastSale = Pick<SaleRow, 'at' | 'day' | 'minute' | 'received_at'>;

/** A branch's latest sale above zero, up to and including the minute `now`. */
export async function findLastSale(db: Db, branchId: number, now: Moment): Promise<LastSale | undefined> {
  const lastOn = (day: number, minute: number): Promise<LastSale | undefined> =>
    db
      .selectFrom('sales')
      .select(['at', 'day', 'minute', 'received_at'])
      .where('day', '=', day)
      .where('branch_id', '=', branchId)
      .where('minute', '<=', minute)
      .where(sql<boolean>`voided = 0 and total > 0`)
      .orderBy('minute', 'desc')
      .limit(1)
      .executeTakeFirst();
  const today = await lastOn(now.day, now.minute);
  if (today) return today;
  const day = await lastTradingDay(db, branchId, now.day - 1);
  return day === null ? undefined : lastOn(day, LAST_MINUTE);
}
