import type { Dirhams } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { listTotals, type Total } from './figures.repository';
import type { Periods } from './periods';

export const sumOf = (amounts: Iterable<Dirhams>): Dirhams =>
  [...amounts].reduce((sum, amount) => sum + amount, 0);

/** Some branches' takings in whole days, months and years. Each period is read once. */
export class Totals {
  private readonly known = new Map<number, Total[]>();

  constructor(
    private readonly db: Db,
    private readonly branchIds: readonly number[],
  ) {}

  /** The sum in each period, in the order given. */
  async byPeriod(periods: readonly number[]): Promise<Dirhams[]> {
    await this.load(periods);
    return periods.map((period) => sumOf(this.rowsOf(period).map(([, , amount]) => amount)));
  }

  async byBranch({ plus, minus }: Periods): Promise<Map<number, Dirhams>> {
    await this.load([...plus, ...minus]);
    const sums = new Map<number, Dirhams>();
    const add = (period: number, sign: number): void => {
      for (const [, id, amount] of this.rowsOf(period)) sums.set(id, (sums.get(id) ?? 0) + sign * amount);
    };
    for (const period of plus) add(period, 1);
    for (const period of minus) add(period, -1);
    return sums;
  }

  private rowsOf(period: number): Total[] {
    return this.known.get(period) ?? [];
  }

  private async load(periods: readonly number[]): Promise<void> {
    const missing = periods.filter((period) => !this.known.has(period));
    if (missing.length === 0) return;
    const rows = await listTotals(this.db, missing, this.branchIds);
    for (const period of missing) this.known.set(period, []);
    for (const row of rows) this.rowsOf(row[0]).push(row);
  }
}
