import type { Day, Dirhams } from '@owner-dashboard/shared';
import type { Moment } from '@/time/wall-clock';
import type { Window } from './windows';

/** 04:00. Sales before it are the tail of the night before, and alone do not make a trading day. */
export const TRADING_DAY_STARTS = 4 * 60;

export interface DaySet {
  has(day: Day): boolean;
}

export interface Feed {
  firstSale: Moment | null;
  /** What finished imports cover, in order. Empty for a branch that the live feed has ever fed. */
  files: readonly Window[];
  /** The days of imports that were started and not finished. */
  unfinished: readonly Window[];
}

/** A branch in one window. The flags are about the window's last day, up to the cut. */
export interface WindowFacts {
  takings: Dirhams;
  soldByCut: boolean;
  soldLateByCut: boolean;
}

/** All that the verdict needs to know of one branch, for one pair of windows. */
export interface BranchFacts extends Feed {
  id: number;
  label: string;
  closedFrom: Day | null;
  /** Whole days with a sale above zero, in both windows and the week on either side of each. */
  sold: DaySet;
  /** The same, counting only sales from TRADING_DAY_STARTS on. */
  soldLate: DaySet;
  current: WindowFacts;
  earlier: WindowFacts;
}

export const isClosedBy = ({ closedFrom }: Pick<BranchFacts, 'closedFrom'>, day: Day): boolean =>
  closedFrom !== null && closedFrom <= day;
