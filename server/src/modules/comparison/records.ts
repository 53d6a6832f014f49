import type { Day } from '@owner-dashboard/shared';
import { LAST_MINUTE, overlaps, rangeOf } from '@/time/calendar';
import { isAfter, type Moment } from '@/time/wall-clock';
import { isClosedBy, type BranchFacts } from './branch-facts';
import { endOf, type Window, type WindowPair } from './windows';

/** Why a branch's records cannot be trusted to be whole. Missing records are not a change in sales. */
export type MissingRecords =
  | { cause: 'files_end'; at: Moment }
  | { cause: 'unfinished_import'; from: Day; to: Day }
  | { cause: 'gap'; from: Day; to: Day };

/** Days between two files. A weekly closing day, which no file has any row for, is not a gap. */
function gapIn(window: Window, branch: BranchFacts): MissingRecords | null {
  for (const [index, next] of branch.files.entries()) {
    const before = branch.files[index - 1];
    if (!before) continue;
    const endsMidDay = before.cut < LAST_MINUTE;
    const gap = { from: endsMidDay ? before.to : before.to + 1, to: next.from - 1 };
    if (!overlaps(gap, window) || !isAfter(endOf(window), endOf(before))) continue;
    const days = rangeOf(Math.max(gap.from, window.from), Math.min(gap.to, window.to));
    const usuallyOpen = days.some((day) => branch.sold.has(day - 7) || branch.sold.has(day + 7));
    if (endsMidDay || usuallyOpen || gap.to - gap.from >= 6) return { cause: 'gap', ...gap };
  }
  return null;
}

export function missingRecords(branch: BranchFacts, { current, earlier }: WindowPair): MissingRecords | null {
  const windows = earlier ? [current, earlier] : [current];
  const unfinished = branch.unfinished.find((span) => windows.some((window) => overlaps(span, window)));
  if (unfinished) return { cause: 'unfinished_import', from: unfinished.from, to: unfinished.to };
  const last = branch.files.at(-1);
  if (!last || isClosedBy(branch, current.to)) return null;
  if (isAfter(endOf(current), endOf(last))) return { cause: 'files_end', at: endOf(last) };
  return gapIn(current, branch) ?? (earlier && gapIn(earlier, branch));
}
