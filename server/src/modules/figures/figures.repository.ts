import type { Day, Dirhams } from '@owner-dashboard/shared';
import { sql } from 'kysely';
import { among } from '@/database/batches';
import type { Db } from '@/database/database';
import { TRADING_DAY_STARTS } from '@/modules/comparison/branch-facts';
import { DIMENSION } from '@/modules/sales/parts';
import type { RollupRow, SaleRow } from '@/modules/sales/sales.tables';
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

const byId = (rows: readonly { id: number; amount: Dirhams }[]): Map<number, Dirhams> =>
  new Map(rows.map(({ id, amount }) => [id, amount]));

/** No branch has a sale on any later day. Days are the only periods above zero. */
export async function findLastRecordedDay(db: Db): Promise<Day> {
  const { rows } = await sql<{ day: Day | null }>`select max(period) as day from rollups`.execute(db);
  return rows[0]?.day ?? 0;
}

export async function sumByPeriod(db: Db, periods: Ids, branchIds: Ids): Promise<Map<number, Dirhams>> {
  if (periods.length === 0) return new Map();
  const { rows } = await sql<{ id: number; amount: Dirhams }>`
    select period as id, sum(amount) as amount from rollups
    where period in ${among(periods)} and dimension = ${DIMENSION.total} and branch_id in ${among(branchIds)}
    group by period`.execute(db);
  return byId(rows);
}

export async function sumByBranch(db: Db, periods: Periods, branchIds: Ids): Promise<Map<number, Dirhams>> {
  if (periods.plus.length === 0) return new Map();
  const { rows } = await sql<{ id: number; amount: Dirhams }>`
    select branch_id as id, ${signedSum('amount', periods)} as amount from rollups
    where period in ${among([...periods.plus, ...periods.minus])} and dimension = ${DIMENSION.total}
      and ${ofBranches(branchIds)}
    group by branch_id`.execute(db);
  return byId(rows);
}

export interface DaySoFar {
  branch_id: number;
  amount: Dirhams;
  /** Sales above zero, in all and from the start of the trading day. */
  sold: number;
  sold_late: number;
}

/** Each branch's day up to a cut: whole hours from the rollups, and only the last part-hour from raw sales. */
export async function sumDayToCut(db: Db, { day, minute }: Moment, branchIds: Ids): Promise<DaySoFar[]> {
  const hour = Math.floor(minute / 60);
  const { rows } = await sql<DaySoFar>`
    select branch_id, sum(amount) as amount, sum(sold) as sold, sum(sold_late) as sold_late from (
      select branch_id, sum(amount) as amount, sum(quantity) as sold,
        sum(case when key >= ${TRADING_DAY_STARTS / 60} then quantity else 0 end) as sold_late
      from rollups
      where period = ${day} and branch_id in ${among(branchIds)} and dimension = ${DIMENSION.hour} and key < ${hour}
      group by branch_id
      union all
      select branch_id, sum(total), sum(case when total > 0 then 1 else 0 end),
        sum(case when total > 0 and minute >= ${TRADING_DAY_STARTS} then 1 else 0 end)
      from sales
      where day = ${day} and branch_id in ${among(branchIds)} and minute between ${hour * 60} and ${minute} and voided = 0
      group by branch_id
    ) as hours group by branch_id`.execute(db);
  return rows;
}

export async function sumHours(db: Db, day: Day, branchIds: Ids): Promise<Map<number, Dirhams>> {
  const { rows } = await sql<{ id: number; amount: Dirhams }>`
    select key as id, sum(amount) as amount from rollups
    where period = ${day} and branch_id in ${among(branchIds)} and dimension = ${DIMENSION.hour}
    group by key`.execute(db);
  return byId(rows);
}

export type PartSum = Pick<RollupRow, 'amount' | 'quantity' | 'records'> & { id: number };

/** One dimension's rollups over some periods less some others, summed for each key or, given a key, for each branch. */
export async function sumParts(
  db: Db,
  dimension: number,
  periods: Periods,
  branchIds: Ids,
  key?: number,
): Promise<PartSum[]> {
  const { rows } = await sql<PartSum>`
    select ${sql.ref(key === undefined ? 'key' : 'branch_id')} as id, ${signedSum('amount', periods)} as amount,
      ${signedSum('quantity', periods)} as quantity, ${signedSum('records', periods)} as records
    from rollups
    where period in ${among([...periods.plus, ...periods.minus])} and branch_id in ${among(branchIds)} and dimension = ${dimension}
      ${key === undefined ? sql`` : sql`and key = ${key}`}
    group by 1`.execute(db);
  return rows;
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
