import type { Day } from '@owner-dashboard/shared';
import { isAfter } from '@/time/wall-clock';
import { isClosedBy, type BranchFacts, type WindowFacts } from './branch-facts';
import { missingRecords } from './records';
import { endOf, isWeekly, type Window, type WindowPair } from './windows';

/** Why a branch was not trading then as it is now. */
export type NotTrading =
  | { cause: 'new' | 'shut' | 'closed'; day: Day }
  | { cause: 'shut_a_while'; from: Day; to: Day }
  | { cause: 'fewer_days'; now: number; then: number };

function soldIn(branch: BranchFacts, window: Window, facts: WindowFacts): boolean {
  for (let day = window.from; day < window.to; day++) if (branch.sold.has(day)) return true;
  return facts.soldByCut;
}

/** A branch that sold in neither window, nor in the seven days ending with the current one, has no say. */
export function takesPart(branch: BranchFacts, { current, earlier }: WindowPair): boolean {
  const lately = { ...current, from: Math.min(current.from, current.to - 6) };
  return (
    soldIn(branch, lately, branch.current) || (earlier !== null && soldIn(branch, earlier, branch.earlier))
  );
}

function shutThatDay(branch: BranchFacts, current: Window): NotTrading | null {
  for (let day = current.from; day <= current.to; day++) {
    const sold = day === current.to ? branch.current.soldByCut : branch.sold.has(day);
    const soldLate = day === current.to ? branch.current.soldLateByCut : branch.soldLate.has(day);
    if ((sold && !branch.sold.has(day - 7)) || (soldLate && !branch.soldLate.has(day - 7)))
      return { cause: 'shut', day: day - 7 };
  }
  return null;
}

function shutForAWhile(branch: BranchFacts, current: Window, earlier: Window): NotTrading | null {
  let then = 0;
  let quietSince = earlier.from;
  for (let day = earlier.from; day <= earlier.to + 1; day++) {
    if (day <= earlier.to && !branch.sold.has(day)) continue;
    if (day - quietSince >= 7) return { cause: 'shut_a_while', from: quietSince, to: day - 1 };
    if (day <= earlier.to) then++;
    quietSince = day + 1;
  }
  if (then === 0) return { cause: 'shut_a_while', from: earlier.from, to: earlier.to };
  let now = branch.current.soldByCut ? 1 : 0;
  for (let day = current.from; day < current.to; day++) if (branch.sold.has(day)) now++;
  return now >= 2 * then ? { cause: 'fewer_days', now, then } : null;
}

export function notTrading(branch: BranchFacts, pair: WindowPair): NotTrading | null {
  const { current, earlier } = pair;
  const { firstSale, closedFrom } = branch;
  if (!earlier || !firstSale || !takesPart(branch, pair)) return null;
  const soldNow = soldIn(branch, current, branch.current);
  if (firstSale.day > earlier.from || (soldNow && isAfter(firstSale, endOf(earlier))))
    return { cause: 'new', day: firstSale.day };
  if (closedFrom !== null && closedFrom <= current.to && soldIn(branch, earlier, branch.earlier))
    return { cause: 'closed', day: closedFrom };
  if (!soldNow) return null;
  return isWeekly(pair) ? shutThatDay(branch, current) : shutForAWhile(branch, current, earlier);
}

/** It had sold by now last week and has not sold today. `today` is the pair of windows for today. */
export function needsALook(branch: BranchFacts, today: WindowPair): boolean {
  if (!branch.earlier.soldByCut || branch.current.soldByCut || isClosedBy(branch, today.current.to))
    return false;
  return missingRecords(branch, { ...today, earlier: null }) === null;
}
