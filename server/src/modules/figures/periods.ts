import type { Day } from '@owner-dashboard/shared';
import { monthPeriod } from '@/modules/sales/parts';
import { firstDayOf, lastDayOf, monthOf, rangeOf } from '@/time/calendar';

/** The fewest rollup periods that make up these whole days: whole months, and the days left over. */
export function periodsOf(from: Day, to: Day): number[] {
  if (from > to) return [];
  return rangeOf(monthOf(from), monthOf(to)).flatMap((month) => {
    const [first, last] = [firstDayOf(month), lastDayOf(month)];
    return from <= first && last <= to
      ? monthPeriod(month)
      : rangeOf(Math.max(from, first), Math.min(to, last));
  });
}
