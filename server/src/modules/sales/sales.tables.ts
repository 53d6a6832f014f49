import type { Day, Dirhams } from '@owner-dashboard/shared';
import type { Generated } from 'kysely';

export interface SaleRow {
  /** Its identity: see `saleKey`. */
  key: string;
  branch_id: number;
  at: number;
  day: Day;
  minute: number;
  total: Dirhams;
  voided: 0 | 1;
  /** JSON of its Parts: payments, lines and the rest. */
  parts: string;
  received_at: number;
  /** Null when the live feed sent it. */
  import_id: number | null;
}

export interface RollupRow {
  /** A Day, a `monthPeriod` or a `yearPeriod`. */
  period: number;
  /** A branch, or WHOLE_COMPANY. */
  branch_id: number;
  dimension: number;
  key: number;
  amount: Dirhams;
  quantity: number;
  /** How many parts were summed, which tells "nothing recorded" from a true zero. */
  records: number;
}

export interface SalesTables {
  labels: { id: Generated<number>; dimension: number; folded: string; name: string };
  sales: SaleRow;
  rollups: RollupRow;
  /** A bit for each day of a block on which the branch sold, and another for selling from 04:00 on. */
  trading_days: { block: number; branch_id: number; sold: number; sold_late: number };
  /** Each branch's first sale and how it is fed. `covered` and `unfinished` are JSON lists of Spans. */
  branch_feeds: {
    branch_id: number;
    first_day: Day | null;
    first_minute: number | null;
    live: Generated<0 | 1>;
    covered: Generated<string>;
    unfinished: Generated<string>;
  };
  import_spans: {
    import_id: number;
    branch_id: number;
    first_day: Day;
    last_day: Day;
    last_minute: number;
    finished: 0 | 1;
  };
}
