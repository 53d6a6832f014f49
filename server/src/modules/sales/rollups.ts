import { sql } from 'kysely';
import { inBatches } from '@/database/batches';
import type { Db } from '@/database/database';
import { monthOf } from '@/time/calendar';
import { monthPeriod, partsOf, WHOLE_COMPANY } from './parts';
import type { RollupRow, SaleRow } from './sales.tables';

/** Changes to rollup rows, summed so that each row is written once. */
class Deltas {
  private readonly groups = new Map<string, Map<number, RollupRow>>();

  /** The adder for one period of one branch. */
  into(
    period: number,
    branchId: number,
  ): (dimension: number, key: number, amount: number, quantity: number, records: number) => void {
    const name = `${period} ${branchId}`;
    const rows = this.groups.get(name) ?? new Map<number, RollupRow>();
    this.groups.set(name, rows);
    return (dimension, key, amount, quantity, records) => {
      const row = rows.get(key * 16 + dimension);
      if (!row) {
        rows.set(key * 16 + dimension, {
          period,
          branch_id: branchId,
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
    };
  }

  rows(): RollupRow[] {
    const rows = [...this.groups.values()].flatMap((group) => [...group.values()]);
    return rows.filter(({ amount, quantity, records }) => amount !== 0 || quantity !== 0 || records !== 0);
  }
}

/** Each sale counts in four places: its day and its month, for its branch and for the whole company. */
export async function updateRollups(
  db: Db,
  removed: readonly SaleRow[],
  added: readonly SaleRow[],
): Promise<void> {
  const deltas = new Deltas();
  const count = (sale: SaleRow, sign: number): void => {
    const parts = partsOf(sale);
    for (const period of [sale.day, monthPeriod(monthOf(sale.day))]) {
      for (const branchId of [sale.branch_id, WHOLE_COMPANY]) {
        const add = deltas.into(period, branchId);
        for (const [dimension, key, amount, quantity] of parts)
          add(dimension, key, sign * amount, sign * quantity, sign);
      }
    }
  };
  for (const sale of removed) count(sale, -1);
  for (const sale of added) count(sale, 1);

  for (const batch of inBatches(deltas.rows())) {
    await db
      .insertInto('rollups')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(['period', 'branch_id', 'dimension', 'key']).doUpdateSet({
          amount: sql`rollups.amount + excluded.amount`,
          quantity: sql`rollups.quantity + excluded.quantity`,
          records: sql`rollups.records + excluded.records`,
        }),
      )
      .execute();
  }
}
