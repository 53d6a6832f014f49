import type { Day, Dirhams } from '@owner-dashboard/shared';
import { sql } from 'kysely';
import { among } from '@/database/batches';
import type { Db } from '@/database/database';
import { integerRows } from '@/database/integer-rows';
import { DIMENSION } from '@/modules/sales/parts';
import type { SaleRow } from '@/modules/sales/sales.tables';
import type { Moment } from '@/time/wall-clock';
import type { Periods } from './periods';

type Ids = readonly number[];

/** Many branches are quicker to read in one sweep of a period's rows than with a seek for each. */
const ofBranches = (branchIds: Ids): ReturnType<typeof sql> =>
  sql`${sql.raw(branchIds.length > 4 ? 'branch_id + 0' : 'branch_id')} in ${among(branchIds)}`;

/** A column's sum over the periods to add, less its sum over the periods to take away. */
const signedSum = (column: string, { minus }: Periods): ReturnType<typeof sql> =>
  sql.raw(
    minus.length > 0
      ? `sum(case when period in (${minus.map(Number).join(',')}) then -${column} else ${column} end)`
      : `sum(${column})`,
  );

/** No branch has a sale on any later day. Days are the only periods above zero. */
export async function findLastRecordedDay(db: Db): Promise<Day> {
  const { rows } = await sql<{ day: Day | null }>`select max(period) as day from rollups`.execute(db);
  return rows[0]?.day ?? 0;
}

export type Total = [period: number, branchId: number, amount: Dirhams];

export function listTotals(db: Db, periods: Ids, branchIds: Ids): Promise<Total[]> {
  return integerRows<Total>(
    db,
    ['period', 'branch_id', 'amount'],
    sql`rollups where period in ${among(periods)} and dimension = ${DIMENSION.total} and ${ofBranches(branchIds)}`,
  );
}

export interface DaySoFar {
  branch_id: number;
  amount: Dirhams;
  /** The minute of its latest sale above zero, or null when it has none. */
  last_sold: number | null;
}

/** Each branch's day up to a cut: the day's rollup, less its later hours and the raw sales left in the cut's hour. */
export async function sumDayToCut(db: Db, { day, minute }: Moment, branchIds: Ids): Promise<DaySoFar[]> {
  const hour = Math.floor(minute / 60);
  const { rows } = await sql<DaySoFar>`
    select branch_id,
      amount
        - (select coalesce(sum(amount), 0) from rollups
           where period = whole.period and dimension = ${DIMENSION.hour} and branch_id = whole.branch_id and key > ${hour})
        - (select coalesce(sum(total), 0) from sales
           where day = whole.period and branch_id = whole.branch_id and minute > ${minute} and minute < ${(hour + 1) * 60} and voided = 0)
        as amount,
      (select max(minute) from sales
       where day = whole.period and branch_id = whole.branch_id and minute <= ${minute} and voided = 0 and total > 0) as last_sold
    from rollups as whole
    where period = ${day} and dimension = ${DIMENSION.total} and ${ofBranches(branchIds)}`.execute(db);
  return rows;
}

export type PartSum = [id: number, amount: Dirhams, quantity: number, records: number];

/** One dimension's rollups over some periods less some others, summed for each key or, given a key, for each branch. */
export function sumParts(
  db: Db,
  dimension: number,
  periods: Periods,
  branchIds: Ids,
  key?: number,
): Promise<PartSum[]> {
  const sums = sql`(
    select ${sql.ref(key === undefined ? 'key' : 'branch_id')} as id, ${signedSum('amount', periods)} as amount,
      ${signedSum('quantity', periods)} as quantity, ${signedSum('records', periods)} as records
    from rollups
    where period in ${among([...periods.plus, ...periods.minus])} and branch_id in ${among(branchIds)} and dimension = ${dimension}
      ${key === undefined ? sql`` : sql`and key = ${key}`}
    group by 1) as sums`;
  return integerRows<PartSum>(db, ['id', 'amount', 'quantity', 'records'], sums);
}

export type LateSale = Pick<SaleRow, 'branch_id' | 'minute' | 'total' | 'voided' | 'parts'>;

/** Sales dated later in the day than the cut. There are none unless a till's clock is ahead. */
export async function listSalesAfter(db: Db, { day, minute }: Moment, branchIds: Ids): Promise<LateSale[]> {
  const { rows } = await sql<LateSale>`
    select branch_id, minute, total, voided, parts from sales
    where day = ${day} and branch_id in ${among(branchIds)} and minute > ${minute} and voided = 0`.execute(
    db,
  );
  return rows;
}

type TradingBlock = [block: number, branchId: number, sold: number, soldLate: number];

export function listTradingBlocks(db: Db, blocks: Ids, branchIds: Ids): Promise<TradingBlock[]> {
  return integerRows<TradingBlock>(
    db,
    ['block', 'branch_id', 'sold', 'sold_late'],
    sql`trading_days where block in ${among(blocks)} and ${ofBranches(branchIds)}`,
  );
}
