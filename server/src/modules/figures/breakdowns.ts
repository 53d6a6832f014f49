import type { Day, Dirhams } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { endOf, type Window } from '@/modules/comparison/windows';
import { DIMENSION, partsOf, QUANTITY_SCALE, type Dimension } from '@/modules/sales/parts';
import { LAST_MINUTE } from '@/time/calendar';
import { listSalesAfter, sumParts, type LateSale } from './figures.repository';
import { Memo } from './memo';
import { periodsOf } from './periods';
import type { Selection } from './scope';
import { windowKey } from './takings';

/** What was recorded under one key (a label's id, an hour: see DIMENSION), or by one branch. */
export interface Slice {
  id: number;
  amount: Dirhams;
  /** Units sold, for items. */
  units: number;
  /** How many sales, payments or lines were summed. */
  records: number;
}

/** A scope's sales split by a dimension. Sales that lack the field are in no slice; no slices means none has it. */
export class Breakdowns {
  private readonly slices = new Memo<Promise<Slice[]>>();
  private readonly lateSales = new Memo<Promise<LateSale[]>>();

  constructor(
    private readonly db: Db,
    private readonly selection: Selection,
    private readonly lastRecorded: Day,
  ) {}

  /** A slice for each key, largest amount first. */
  by(dimension: Dimension, window: Window): Promise<Slice[]> {
    return this.slices.get(`${dimension} ${windowKey(window)}`, () => this.sum(DIMENSION[dimension], window));
  }

  /** A slice of one key for each branch that has it, largest amount first. */
  byBranch(dimension: Dimension, key: number, window: Window): Promise<Slice[]> {
    return this.sum(DIMENSION[dimension], window, key);
  }

  private async sum(dimension: number, window: Window, onlyKey?: number): Promise<Slice[]> {
    const { branchIds, rollupIds } = this.selection;
    const rows = await sumParts(
      this.db,
      dimension,
      periodsOf(window.from, window.to, this.lastRecorded),
      onlyKey === undefined ? rollupIds : branchIds,
      onlyKey,
    );
    const sums = new Map(
      rows.map(([id, amount, quantity, records]) => [id, { id, amount, quantity, records }]),
    );
    for (const sale of await this.salesAfterCut(window)) {
      for (const [partDimension, key, amount, quantity] of partsOf(sale)) {
        const wanted = partDimension === dimension && (onlyKey ?? key) === key;
        const sum = wanted && sums.get(onlyKey === undefined ? key : sale.branch_id);
        if (!sum) continue;
        sum.amount -= amount;
        sum.quantity -= quantity;
        sum.records -= 1;
      }
    }
    return [...sums.values()]
      .filter(({ records }) => records > 0)
      .map(({ id, amount, quantity, records }) => ({ id, amount, units: quantity / QUANTITY_SCALE, records }))
      .sort((a, b) => b.amount - a.amount || a.id - b.id);
  }

  private async salesAfterCut(window: Window): Promise<LateSale[]> {
    if (window.cut === LAST_MINUTE) return [];
    return this.lateSales.get(`${window.to} ${window.cut}`, () =>
      listSalesAfter(this.db, endOf(window), this.selection.branchIds),
    );
  }
}
