import type { Day } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import type { BranchFacts, DaySet } from '@/modules/comparison/branch-facts';
import { bitOf, blockOf } from '@/modules/sales/trading-days';
import { rangeOf, type Days } from '@/time/calendar';
import { listTradingBlocks } from './figures.repository';

type TradingDays = Pick<BranchFacts, 'sold' | 'soldLate'>;

class DayBits implements DaySet {
  readonly blocks: number[];

  constructor(
    private readonly firstBlock: number,
    length: number,
  ) {
    this.blocks = new Array<number>(length).fill(0);
  }

  has(day: Day): boolean {
    return ((this.blocks[blockOf(day) - this.firstBlock] ?? 0) & bitOf(day)) !== 0;
  }
}

const NEVER: TradingDays = { sold: new DayBits(0, 0), soldLate: new DayBits(0, 0) };

/** The days on which a scope's branches sold. The periods of one poll overlap, so they share what is loaded. */
export class TradingCalendar {
  private readonly loaded: { blocks: number[]; daysOf: (branchId: number) => TradingDays }[] = [];

  constructor(
    private readonly db: Db,
    private readonly branchIds: readonly number[],
  ) {}

  /** Each branch's days, good for asking about any day of these ranges. */
  async covering(ranges: readonly Days[]): Promise<(branchId: number) => TradingDays> {
    const blocks = [...new Set(ranges.flatMap(({ from, to }) => rangeOf(blockOf(from), blockOf(to))))];
    const known = this.loaded.find((each) => blocks.every((block) => each.blocks.includes(block)));
    if (known) return known.daysOf;

    const first = Math.min(...blocks);
    const none = (): DayBits => new DayBits(first, Math.max(...blocks) - first + 1);
    const branches = new Map(this.branchIds.map((id) => [id, { sold: none(), soldLate: none() }]));
    for (const [block, branchId, sold, soldLate] of await listTradingBlocks(
      this.db,
      blocks,
      this.branchIds,
    )) {
      const days = branches.get(branchId);
      if (!days) continue;
      days.sold.blocks[block - first] = sold;
      days.soldLate.blocks[block - first] = soldLate;
    }
    const daysOf = (branchId: number): TradingDays => branches.get(branchId) ?? NEVER;
    this.loaded.push({ blocks, daysOf });
    return daysOf;
  }
}
