import type { Tile } from './tiles';

export const PERIODS = ['today', 'yesterday', 'last7', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

/** A scope as queries spell it. */
export type ScopeKey = 'all' | `brand:${string}` | `branch:${string}`;

export interface Scope {
  kind: 'all' | 'brand' | 'branch';
  id: string | null;
  label: string;
}

export function scopeKey({ kind, id }: Pick<Scope, 'kind' | 'id'>): ScopeKey {
  return kind === 'all' ? 'all' : `${kind}:${id}`;
}

export type UnfairReason =
  'records_incomplete' | 'no_matching_day' | 'special_days' | 'branch_not_trading' | 'no_earlier_sales';

/** A window's takings and the verdict on them. Amounts on the wire are riyals. */
export interface Comparison {
  takings: number;
  comparable: boolean;
  compareTakings: number | null;
  changePercent: number | null;
  /** "20.0% down on last Wednesday by 13:00", or "No fair comparison". */
  compareLabel: string;
  /** "20.0% down", "Level" or "No fair comparison". */
  changeLabel: string;
  reason: UnfairReason | null;
  /** The reason as a sentence that names the branches or the dates. */
  reasonText: string | null;
  notTrading: string[];
}

export interface TimeWindow {
  /** The company's wall clock, `YYYY-MM-DDTHH:mm`. The last minute is included. */
  from: string;
  to: string;
  /** "1–6 January, to 14:02" */
  label: string;
}

export interface Windows {
  current: TimeWindow;
  /** Null when the calendar has no matching window. */
  earlier: TimeWindow | null;
}

export interface SeriesPoint {
  /** The hour (`HH:00`), day (`YYYY-MM-DD`) or month (`YYYY-MM`) that the point closes. */
  t: string;
  value: number;
  /** Its place on the axis. A point and the earlier point it pairs with have the same `x`. */
  x: number;
  /** What a touch on the point reads out: "By 13:00", "Tue 5 Jan". */
  label: string;
}

/** A chart's whole width, 0 to `length`. A cumulative line starts from zero at 0 and may stop early. */
export interface Axis {
  length: number;
  ticks: { x: number; label: string }[];
}

/** `GET /dashboard` */
export interface Dashboard extends Comparison {
  scope: Scope;
  period: Period;
  asOf: string;
  /** A reply is live when it is sent. The phone keeps its own account of how old a saved one is. */
  fetchedAt: string;
  live: true;
  currency: 'QAR';
  /** Minutes ahead of UTC at `asOf`. */
  utcOffset: number;
  windows: Windows;
  series: SeriesPoint[];
  /** Empty without a fair comparison. */
  compareSeries: SeriesPoint[];
  axis: Axis;
  /** "Sales received up to Tue 16:00", shown in place of "Live" when files stop short of the window. */
  receivedLabel: string | null;
  tiles: Tile[];
  unread: number;
  /** Rises with every new inbox item, so that a poll can tell when one has arrived. */
  inboxSequence: number;
}
