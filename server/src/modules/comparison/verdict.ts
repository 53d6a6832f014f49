import { percentOf, type Day, type Dirhams } from '@owner-dashboard/shared';
import { rangeOf, type Days } from '@/time/calendar';
import type { BranchFacts } from './branch-facts';
import { missingRecords, type MissingRecords } from './records';
import { notTrading, takesPart, type NotTrading } from './trading';
import { isWeekly, type WindowPair } from './windows';

export interface SpecialDays extends Days {
  label: string;
}

/** What is true of the whole company, whichever branches are being compared. */
export interface Setting {
  windows: WindowPair;
  specialDays: readonly SpecialDays[];
  /** The day of the company's first sale. */
  recordsStart: Day | null;
}

export type Blamed<Why> = Why & { branch: BranchFacts };

export type Verdict = { takings: Dirhams } & (
  | { reason: null; earlier: Dirhams; changePercent: number }
  | { reason: 'records_incomplete'; blamed: Blamed<MissingRecords>[] }
  | { reason: 'no_matching_day' }
  | { reason: 'special_days'; specialDays: SpecialDays }
  | { reason: 'branch_not_trading'; blamed: Blamed<NotTrading>[]; recordsStart: Day | null }
  | { reason: 'no_earlier_sales'; earlier: Dirhams }
);

function blame<Why>(
  branches: readonly BranchFacts[],
  why: (branch: BranchFacts) => Why | null,
): Blamed<Why>[] {
  return branches.flatMap((branch) => {
    const found = why(branch);
    return found ? [{ ...found, branch }] : [];
  });
}

function fallsUnevenly({ from, to }: SpecialDays, { current }: WindowPair): boolean {
  const within = (day: Day): boolean => from <= day && day <= to;
  return rangeOf(current.from, current.to).some((day) => within(day) !== within(day - 7));
}

/** The change in these branches' takings, or the first reason why it would mislead. */
export function verdictOn(branches: readonly BranchFacts[], setting: Setting): Verdict {
  const { windows } = setting;
  const takings = branches.reduce((sum, branch) => sum + branch.current.takings, 0);

  const incomplete = blame(branches, (branch) => missingRecords(branch, windows));
  if (incomplete.length > 0) return { takings, reason: 'records_incomplete', blamed: incomplete };

  if (!windows.earlier) return { takings, reason: 'no_matching_day' };

  const specialDays = isWeekly(windows) && setting.specialDays.find((days) => fallsUnevenly(days, windows));
  if (specialDays) return { takings, reason: 'special_days', specialDays };

  const blamed = blame(branches, (branch) => notTrading(branch, windows));
  if (blamed.length > 0) {
    const startsLate = setting.recordsStart !== null && setting.recordsStart > windows.earlier.from;
    return {
      takings,
      reason: 'branch_not_trading',
      blamed,
      recordsStart: startsLate ? setting.recordsStart : null,
    };
  }

  const earlier = branches.reduce((sum, branch) => sum + branch.earlier.takings, 0);
  if (earlier <= 0) return { takings, reason: 'no_earlier_sales', earlier };
  return { takings, reason: null, earlier, changePercent: percentOf(takings - earlier, earlier) };
}

/** The branches left when those that spoil the comparison are set aside; null if that changes nothing. */
export function likeForLike(branches: readonly BranchFacts[], setting: Setting): BranchFacts[] | null {
  const { windows } = setting;
  const sound = branches.filter((branch) => !missingRecords(branch, windows) && !notTrading(branch, windows));
  const others = sound.filter((branch) => takesPart(branch, windows));
  return sound.length < branches.length && verdictOn(others, setting).reason === null ? others : null;
}

export const changeOf = (branch: BranchFacts): Dirhams => branch.current.takings - branch.earlier.takings;

/** The fewest branches that make up more than half of all movement in the direction of the whole. */
export function biggestMovers(branches: readonly BranchFacts[]): BranchFacts[] {
  const direction = Math.sign(branches.reduce((sum, branch) => sum + changeOf(branch), 0));
  const pull = (branch: BranchFacts): Dirhams => changeOf(branch) * direction;
  const movers = branches.filter((branch) => pull(branch) > 0).sort((a, b) => pull(b) - pull(a));
  let toExplain = movers.reduce((sum, branch) => sum + pull(branch), 0) / 2;
  return movers.filter((branch) => {
    const needed = toExplain >= 0;
    toExplain -= pull(branch);
    return needed;
  });
}
