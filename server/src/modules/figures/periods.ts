import type { Day } from '@owner-dashboard/shared';
import { monthPeriod, yearPeriod } from '@/modules/sales/parts';
import { firstDayOf, januaryOf, lastDayOf, monthOf, rangeOf } from '@/time/calendar';

/** Rollup periods to add up, and others to take away from them. */
export interface Periods {
  plus: number[];
  minus: number[];
}

const sizeOf = ({ plus, minus }: Periods): number => plus.length + minus.length;

/** Part of a month is either its own days, or the month less its other days. */
function byMonths(from: Day, until: Day, lastRecorded: Day): Periods {
  const periods: Periods = { plus: [], minus: [] };
  const to = Math.min(until, lastRecorded);
  for (const month of from <= to ? rangeOf(monthOf(from), monthOf(to)) : []) {
    const [first, last] = [firstDayOf(month), Math.min(lastDayOf(month), lastRecorded)];
    const [start, end] = [Math.max(from, first), Math.min(to, last)];
    const outside = [...rangeOf(first, start - 1), ...rangeOf(end + 1, last)];
    if (end - start <= outside.length) {
      periods.plus.push(...rangeOf(start, end));
    } else {
      periods.plus.push(monthPeriod(month));
      periods.minus.push(...outside);
    }
  }
  return periods;
}

/**
 * The fewest rollups that make up these whole days, given that no day after `lastRecorded` has any sale.
 * A year so far may be the year less the rest of it.
 */
export function periodsOf(from: Day, to: Day, lastRecorded: Day): Periods {
  const plain = byMonths(from, to, lastRecorded);
  const january = januaryOf(monthOf(from));
  const yearEnd = lastDayOf(january + 11);
  if (from !== firstDayOf(january) || to > yearEnd) return plain;
  const rest = byMonths(to + 1, yearEnd, lastRecorded);
  const fromYear = { plus: [yearPeriod(january), ...rest.minus], minus: rest.plus };
  return sizeOf(fromYear) < sizeOf(plain) ? fromYear : plain;
}
