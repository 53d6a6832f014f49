import type { Day } from '@owner-dashboard/shared';
import { sql } from 'kysely';
import { inBatches } from '@/database/batches';
import type { Db } from '@/database/database';
import { following, type Position } from '@/database/keyset';
import type { Days } from '@/time/calendar';
import type { CostRow } from './costs.tables';

export type CostValues = Pick<CostRow, 'branch_id' | 'day' | 'category' | 'amount'>;

/** The costs of one category at one branch. `day` is the latest of their dates. */
export type CostSum = CostValues;

export function sumCosts(db: Db, { from, to }: Days): Promise<CostSum[]> {
  return db
    .selectFrom('costs')
    .select(['branch_id', 'category', sql<number>`sum(amount)`.as('amount'), sql<Day>`max(day)`.as('day')])
    .where('day', '>=', from)
    .where('day', '<=', to)
    .groupBy(['branch_id', 'category'])
    .execute();
}

/** Latest date first. */
export function listCosts(
  db: Db,
  days: Days | undefined,
  limit: number,
  after?: Position,
): Promise<CostRow[]> {
  let query = db.selectFrom('costs').selectAll();
  if (days) query = query.where('day', '>=', days.from).where('day', '<=', days.to);
  if (after) query = query.where(following(['day', 'id'], after));
  return query.orderBy('day', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

/** By the restaurant system's id. */
export async function findRecords(
  db: Db,
  recordIds: readonly string[],
): Promise<Map<string | null, CostRow>> {
  const found = new Map<string | null, CostRow>();
  for (const batch of inBatches(recordIds)) {
    for (const row of await db.selectFrom('costs').selectAll().where('record_id', 'in', batch).execute())
      found.set(row.record_id, row);
  }
  return found;
}

export function insertCost(db: Db, recordId: string | null, values: CostValues): Promise<CostRow> {
  return db
    .insertInto('costs')
    .values({ record_id: recordId, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateCost(db: Db, id: number, values: CostValues): Promise<CostRow | undefined> {
  return db.updateTable('costs').set(values).where('id', '=', id).returningAll().executeTakeFirst();
}

export function deleteCost(db: Db, id: number): Promise<CostRow | undefined> {
  return db.deleteFrom('costs').where('id', '=', id).returningAll().executeTakeFirst();
}
