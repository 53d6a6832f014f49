import type { Day } from '@owner-dashboard/shared';
import { sql } from 'kysely';
import { inBatches } from '@/database/batches';
import type { Db } from '@/database/database';
import { TRADING_DAY_STARTS } from '@/modules/comparison/branch-facts';
import { rangeOf } from '@/time/calendar';
import { DIMENSION } from './parts';
import type { SaleRow, SalesTables } from './sales.tables';

// The verdict on a year asks about every day of two years for every branch, so days are kept as bits.
const BLOCK_DAYS = 30;
export const blockOf = (day: Day): number => Math.floor(day / BLOCK_DAYS);
export const bitOf = (day: Day): number => 1 << (day % BLOCK_DAYS);
const daysIn = (block: number, bits: number): Day[] =>
  rangeOf(block * BLOCK_DAYS, (block + 1) * BLOCK_DAYS - 1).filter((day) => bits & bitOf(day));

type BlockRow = SalesTables['trading_days'];

function loadBlocks(db: Db, branchIds: readonly number[], blocks: readonly number[]): Promise<BlockRow[]> {
  return db
    .selectFrom('trading_days')
    .selectAll()
    .where('block', 'in', blocks)
    .where('branch_id', 'in', branchIds)
    .execute();
}

export async function lastTradingDay(db: Db, branchId: number, upTo: Day): Promise<Day | null> {
  const rows = await db
    .selectFrom('trading_days')
    .select(['block', 'sold'])
    .where('branch_id', '=', branchId)
    .where('block', '<=', blockOf(upTo))
    .where('sold', '>', 0)
    .orderBy('block', 'desc')
    .limit(2)
    .execute();
  return rows.flatMap(({ block, sold }) => daysIn(block, sold).reverse()).find((day) => day <= upTo) ?? null;
}

async function updateFirstSale(db: Db, branchId: number): Promise<void> {
  const block = await db
    .selectFrom('trading_days')
    .select(['block', 'sold'])
    .where('branch_id', '=', branchId)
    .where('sold', '>', 0)
    .orderBy('block')
    .limit(1)
    .executeTakeFirst();
  const day = block && daysIn(block.block, block.sold)[0];
  const first =
    day === undefined
      ? undefined
      : await db
          .selectFrom('sales')
          .select('minute')
          .where('day', '=', day)
          .where('branch_id', '=', branchId)
          .where(sql<boolean>`voided = 0 and total > 0`)
          .orderBy('minute')
          .limit(1)
          .executeTakeFirst();
  const values = { first_day: day ?? null, first_minute: first?.minute ?? null };
  await db
    .insertInto('branch_feeds')
    .values({ branch_id: branchId, ...values })
    .onConflict((conflict) => conflict.column('branch_id').doUpdateSet(values))
    .execute();
}

/** Brings trading days and first sales up to date, once the rollups of these sales' days have changed. */
export async function updateTradingDays(
  db: Db,
  touched: readonly Pick<SaleRow, 'branch_id' | 'day'>[],
): Promise<void> {
  if (touched.length === 0) return;
  const branchIds = [...new Set(touched.map((sale) => sale.branch_id))];
  const days = [...new Set(touched.map((sale) => sale.day))];
  const lastHours = new Map<string, number>();
  for (const batch of inBatches(days)) {
    const rows = await db
      .selectFrom('rollups')
      .select(({ fn }) => ['period', 'branch_id', fn.max('key').as('hour')])
      .where('period', 'in', batch)
      .where('branch_id', 'in', branchIds)
      .where('dimension', '=', DIMENSION.hour)
      .where('quantity', '>', 0)
      .groupBy(['period', 'branch_id'])
      .execute();
    for (const row of rows) lastHours.set(`${row.branch_id} ${row.period}`, row.hour);
  }

  const stored = await loadBlocks(db, branchIds, [...new Set(days.map(blockOf))]);
  const blocks = new Map(stored.map((row) => [`${row.branch_id} ${row.block}`, row]));
  const changed = new Set<BlockRow>();
  for (const { branch_id, day } of touched) {
    const name = `${branch_id} ${blockOf(day)}`;
    const row = blocks.get(name) ?? { block: blockOf(day), branch_id, sold: 0, sold_late: 0 };
    const lastHour = lastHours.get(`${branch_id} ${day}`) ?? -1;
    const withBit = (bits: number, on: boolean): number => (on ? bits | bitOf(day) : bits & ~bitOf(day));
    const bits = {
      sold: withBit(row.sold, lastHour >= 0),
      sold_late: withBit(row.sold_late, lastHour * 60 >= TRADING_DAY_STARTS),
    };
    if (bits.sold !== row.sold || bits.sold_late !== row.sold_late) changed.add(Object.assign(row, bits));
    blocks.set(name, row);
  }
  for (const batch of inBatches([...changed])) {
    await db
      .insertInto('trading_days')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['block', 'branch_id'])
          .doUpdateSet({ sold: sql`excluded.sold`, sold_late: sql`excluded.sold_late` }),
      )
      .execute();
  }

  const feeds = await db
    .selectFrom('branch_feeds')
    .select(['branch_id', 'first_day'])
    .where('branch_id', 'in', branchIds)
    .execute();
  const firstDays = new Map(feeds.map((feed) => [feed.branch_id, feed.first_day]));
  const early = touched.filter(({ branch_id, day }) => day <= (firstDays.get(branch_id) ?? Infinity));
  for (const branchId of new Set(early.map((sale) => sale.branch_id))) await updateFirstSale(db, branchId);
}
