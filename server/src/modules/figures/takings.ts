import type { Day, Dirhams } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import type { WindowFacts } from '@/modules/comparison/branch-facts';
import { endOf, type Window } from '@/modules/comparison/windows';
import { monthPeriod } from '@/modules/sales/parts';
import { firstDayOf, monthOf, rangeOf } from '@/time/calendar';
import { sumByBranch, sumByPeriod, sumDayToCut, sumHours, type DaySoFar } from './figures.repository';
import { Memo } from './memo';
import { periodsOf } from './periods';
import type { Selection } from './scope';

/** An hour, a Day or a Month, with the scope's takings in it. */
export interface Bucket {
  at: number;
  amount: Dirhams;
}

export const sumOf = (amounts: Iterable<Dirhams>): Dirhams =>
  [...amounts].reduce((sum, amount) => sum + amount, 0);

export const windowKey = ({ from, to, cut }: Window): string => `${from} ${to} ${cut}`;

/** A scope's takings over any window. Every way of splitting a window adds up to the same dirham. */
export class Takings {
  private readonly lastDays = new Memo<Promise<DaySoFar[]>>();
  private readonly branchFacts = new Memo<Promise<Map<number, WindowFacts>>>();
  private readonly days = new Memo<Promise<Bucket[]>>();

  constructor(
    private readonly db: Db,
    private readonly selection: Selection,
    private readonly lastRecorded: Day,
  ) {}

  async total(window: Window): Promise<Dirhams> {
    const wholeDays = await this.wholeDays(window, this.selection.rollupIds);
    return sumOf(wholeDays.values()) + (await this.lastDayTotal(window));
  }

  /** Every branch in scope, by id. */
  byBranch(window: Window): Promise<Map<number, WindowFacts>> {
    return this.branchFacts.get(windowKey(window), async () => {
      const { branchIds } = this.selection;
      const wholeDays = await this.wholeDays(window, branchIds);
      const lastDay = new Map((await this.lastDay(window)).map((row) => [row.branch_id, row]));
      return new Map(
        branchIds.map((id) => {
          const { amount = 0, sold = 0, sold_late = 0 } = lastDay.get(id) ?? {};
          return [
            id,
            { takings: (wholeDays.get(id) ?? 0) + amount, soldByCut: sold > 0, soldLateByCut: sold_late > 0 },
          ];
        }),
      );
    });
  }

  /** Every hour of the window's last day, up to the cut. */
  async byHour(window: Window): Promise<Bucket[]> {
    const lastHour = Math.floor(window.cut / 60);
    const sums = await sumHours(this.db, window.to, this.selection.rollupIds);
    const whole = rangeOf(0, lastHour - 1).map((at) => ({ at, amount: sums.get(at) ?? 0 }));
    const rest = (await this.lastDayTotal(window)) - sumOf(whole.map(({ amount }) => amount));
    return [...whole, { at: lastHour, amount: rest }];
  }

  /** Every day of the window. */
  byDay(window: Window): Promise<Bucket[]> {
    return this.days.get(windowKey(window), async () => {
      const days = rangeOf(window.from, window.to - 1);
      const sums = await sumByPeriod(this.db, days, this.selection.rollupIds);
      const whole = days.map((at) => ({ at, amount: sums.get(at) ?? 0 }));
      return [...whole, { at: window.to, amount: await this.lastDayTotal(window) }];
    });
  }

  /** Every month of a window that starts on the 1st. */
  async byMonth(window: Window): Promise<Bucket[]> {
    const lastMonth = monthOf(window.to);
    const months = rangeOf(monthOf(window.from), lastMonth - 1);
    const sums = await sumByPeriod(this.db, months.map(monthPeriod), this.selection.rollupIds);
    const whole = months.map((at) => ({ at, amount: sums.get(monthPeriod(at)) ?? 0 }));
    return [
      ...whole,
      { at: lastMonth, amount: await this.total({ ...window, from: firstDayOf(lastMonth) }) },
    ];
  }

  /** Every day before the window's last. */
  private wholeDays({ from, to }: Window, branchIds: readonly number[]): Promise<Map<number, Dirhams>> {
    return sumByBranch(this.db, periodsOf(from, to - 1, this.lastRecorded), branchIds);
  }

  private lastDay(window: Window): Promise<DaySoFar[]> {
    return this.lastDays.get(`${window.to} ${window.cut}`, () =>
      sumDayToCut(this.db, endOf(window), this.selection.branchIds),
    );
  }

  private async lastDayTotal(window: Window): Promise<Dirhams> {
    return sumOf((await this.lastDay(window)).map(({ amount }) => amount));
  }
}
