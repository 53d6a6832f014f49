import type { Day, Dirhams } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { TRADING_DAY_STARTS, type WindowFacts } from '@/modules/comparison/branch-facts';
import { endOf, type Window } from '@/modules/comparison/windows';
import { DIMENSION, monthPeriod } from '@/modules/sales/parts';
import { firstDayOf, monthOf, rangeOf } from '@/time/calendar';
import { sumDayToCut, sumParts, type DaySoFar } from './figures.repository';
import { Memo } from './memo';
import { periodsOf, type Periods } from './periods';
import type { Selection } from './scope';
import { sumOf, Totals } from './totals';

/** An hour, a Day or a Month, with the scope's takings in it. */
export interface Bucket {
  at: number;
  amount: Dirhams;
}

const bucketsFrom = (first: number, amounts: readonly Dirhams[]): Bucket[] =>
  amounts.map((amount, index) => ({ at: first + index, amount }));

export const windowKey = ({ from, to, cut }: Window): string => `${from} ${to} ${cut}`;

/** A scope's takings over any window. Every way of splitting a window adds up to the same dirham. */
export class Takings {
  private readonly lastDays = new Memo<Promise<DaySoFar[]>>();
  private readonly ofBranches: Totals;
  private readonly ofScope: Totals;

  constructor(
    private readonly db: Db,
    private readonly selection: Selection,
    private readonly lastRecorded: Day,
  ) {
    const { branchIds, rollupIds } = selection;
    this.ofBranches = new Totals(db, branchIds);
    this.ofScope = rollupIds === branchIds ? this.ofBranches : new Totals(db, rollupIds);
  }

  async total(window: Window): Promise<Dirhams> {
    const wholeDays = await this.ofScope.byBranch(this.beforeLastDay(window));
    return sumOf(wholeDays.values()) + (await this.lastDayTotal(window));
  }

  /** Every branch in scope, by id. */
  async byBranch(window: Window): Promise<Map<number, WindowFacts>> {
    const { branchIds } = this.selection;
    const wholeDays = await this.ofBranches.byBranch(this.beforeLastDay(window));
    const lastDay = new Map((await this.lastDay(window)).map((row) => [row.branch_id, row]));
    return new Map(
      branchIds.map((id) => {
        const day = lastDay.get(id);
        const lastSold = day?.last_sold ?? -1;
        return [
          id,
          {
            takings: (wholeDays.get(id) ?? 0) + (day?.amount ?? 0),
            soldByCut: lastSold >= 0,
            soldLateByCut: lastSold >= TRADING_DAY_STARTS,
          },
        ];
      }),
    );
  }

  /** Every hour of the window's last day, up to the cut. */
  async byHour(window: Window): Promise<Bucket[]> {
    const lastHour = Math.floor(window.cut / 60);
    const hours = await sumParts(
      this.db,
      DIMENSION.hour,
      { plus: [window.to], minus: [] },
      this.selection.rollupIds,
    );
    const sums = new Map(hours.map(([hour, amount]) => [hour, amount]));
    const whole = rangeOf(0, lastHour - 1).map((hour) => sums.get(hour) ?? 0);
    return bucketsFrom(0, [...whole, (await this.lastDayTotal(window)) - sumOf(whole)]);
  }

  /** Every day of the window. */
  async byDay(window: Window): Promise<Bucket[]> {
    const whole = await this.ofScope.byPeriod(rangeOf(window.from, window.to - 1));
    return bucketsFrom(window.from, [...whole, await this.lastDayTotal(window)]);
  }

  /** Every month of a window that starts on the 1st. */
  async byMonth(window: Window): Promise<Bucket[]> {
    const [first, last] = [monthOf(window.from), monthOf(window.to)];
    const whole = await this.ofScope.byPeriod(rangeOf(first, last - 1).map(monthPeriod));
    return bucketsFrom(first, [...whole, await this.total({ ...window, from: firstDayOf(last) })]);
  }

  private beforeLastDay({ from, to }: Window): Periods {
    return periodsOf(from, to - 1, this.lastRecorded);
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
