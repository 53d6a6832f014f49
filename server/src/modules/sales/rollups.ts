import { bulkInsert } from '@/database/bulk-insert';
import type { Db } from '@/database/database';
import { monthOf, type Month } from '@/time/calendar';
import { monthPeriod, partsOf, WHOLE_COMPANY, yearPeriod } from './parts';
import type { RollupRow, SaleRow } from './sales.tables';

const addToRollups = bulkInsert(
  'rollups',
  ['period', 'branch_id', 'dimension', 'key', 'amount', 'quantity', 'records'],
  `on conflict (period, dimension, branch_id, key) do update set
    amount = rollups.amount + excluded.amount,
    quantity = rollups.quantity + excluded.quantity,
    records = rollups.records + excluded.records`,
);

/** Changes to the rollups of one period of one branch, summed so that each row is written once. */
class Deltas {
  readonly rows = new Map<number, RollupRow>();

  constructor(
    readonly period: number,
    readonly branchId: number,
  ) {}

  add(dimension: number, key: number, amount: number, quantity: number, records: number): void {
    const place = key * 16 + dimension;
    const row = this.rows.get(place);
    if (!row) {
      this.rows.set(place, {
        period: this.period,
        branch_id: this.branchId,
        dimension,
        key,
        amount,
        quantity,
        records,
      });
      return;
    }
    row.amount += amount;
    row.quantity += quantity;
    row.records += records;
  }
}

/** Each sale counts in six places: its day, month and year, for its branch and for the whole company. */
export async function updateRollups(
  db: Db,
  removed: readonly SaleRow[],
  added: readonly SaleRow[],
): Promise<void> {
  const groups = new Map<string, Deltas>();
  const deltasFor = (period: number, branchId: number): Deltas => {
    const name = `${period} ${branchId}`;
    const deltas = groups.get(name) ?? new Deltas(period, branchId);
    groups.set(name, deltas);
    return deltas;
  };
  const count = (sale: SaleRow, sign: number): void => {
    const deltas = deltasFor(sale.day, sale.branch_id);
    for (const [dimension, key, amount, quantity] of partsOf(sale))
      deltas.add(dimension, key, sign * amount, sign * quantity, sign);
  };
  for (const sale of removed) count(sale, -1);
  for (const sale of added) count(sale, 1);

  const sumInto = (narrow: Deltas, period: number, branchId: number): Deltas => {
    const wider = deltasFor(period, branchId);
    for (const row of narrow.rows.values())
      wider.add(row.dimension, row.key, row.amount, row.quantity, row.records);
    return wider;
  };
  const months = new Map<Deltas, Month>();
  for (const day of [...groups.values()]) {
    const month = monthOf(day.period);
    months.set(sumInto(day, monthPeriod(month), day.branchId), month);
  }
  for (const [deltas, month] of months) sumInto(deltas, yearPeriod(month), deltas.branchId);
  for (const deltas of [...groups.values()]) sumInto(deltas, deltas.period, WHOLE_COMPANY);

  const changed: RollupRow[] = [];
  for (const { rows } of groups.values()) {
    for (const row of rows.values())
      if (row.amount !== 0 || row.quantity !== 0 || row.records !== 0) changed.push(row);
  }
  await addToRollups(db, changed);
}
