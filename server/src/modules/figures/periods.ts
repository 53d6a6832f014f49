import type { Day } from '@owner-dashboard/shared';
import { monthPeriod, yearPeriod } from '@/modules/sales/parts';
import { firstDayOf, januaryOf, lastDayOf, monthOf, rangeOf } from '@/time/calendar';

/** Rollup periods to add up, and others to take away from them. */
export interface Periods {
  plus: number[];
  minus: number[];
  /** How many of them have begun. The rest are nearly always empty, and so cost nothing to read. */
  cost: number;
}

/** Part of a month is either its own days, or the month less its other days. */
function byMonths(from: Day, to: Day, today: Day): Periods {
  const periods: Periods = { plus: [], minus: [], cost: 0 };
  const begun = (days: Day[]): number => days.filter((day) => day <= today).length;
  for (const month of from <= to ? rangeOf(monthOf(from), monthOf(to)) : []) {
    const [first, last] = [firstDayOf(month), lastDayOf(month)];
    const inside = rangeOf(Math.max(from, first), Math.min(to, last));
    const outside = [...rangeOf(first, from - 1), ...rangeOf(to + 1, last)];
    const [asDays, asMonth] = [begun(inside), begun([first, ...outside])];
    if (outside.length > 0 && asDays <= asMonth) {
      periods.plus.push(...inside);
    } else {
      periods.plus.push(monthPeriod(month));
      periods.minus.push(...outside);
    }
    periods.cost += Math.min(asDays, asMonth);
  }
  return periods;
}

/** The cheapest rollups that make up these whole days. A year so far may be the year less the rest of it. */
export function periodsOf(from: Day, to: Day, today: Day): Periods {
  const plain = byMonths(from, to, today);
  const january = januaryOf(monthOf(from));
  const yearEnd = lastDayOf(january + 11);
  if (from !== firstDayOf(january) || to > yearEnd) return plain;
  const rest = byMonths(to + 1, yearEnd, today);
  const cost = rest.cost + 1;
  return cost < plain.cost ? { plus: [yearPeriod(january), ...rest.minus], minus: rest.plus, cost } : plain;
}
