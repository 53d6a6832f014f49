import type { Day, Period } from '@owner-dashboard/shared';
import {
  firstDayOf,
  januaryOf,
  LAST_MINUTE,
  lastDayOf,
  monthOf,
  sameDateBefore,
  type Days,
  type Month,
} from '@/time/calendar';
import type { Moment } from '@/time/wall-clock';

/** From 00:00 on `from` to the end of the minute `cut` on `to`. */
export interface Window extends Days {
  cut: number;
}

/** One of the five periods, or one day or month that has begun. */
export type PeriodChoice = Period | { day: Day } | { month: Month };

export interface WindowPair {
  kind: Period | 'past_day' | 'past_month';
  current: Window;
  /** Null when the calendar has nothing to match the current window. */
  earlier: Window | null;
}

const wholeDays = (from: Day, to: Day): Window => ({ from, to, cut: LAST_MINUTE });
export const wholeMonth = (month: Month): Window => wholeDays(firstDayOf(month), lastDayOf(month));
export const endOf = ({ to, cut }: Window): Moment => ({ day: to, minute: cut });

/** Whether each day is held against the same weekday a week before, rather than against a date. */
export const isWeekly = ({ kind }: WindowPair): boolean => !['month', 'year', 'past_month'].includes(kind);

function againstWeekBefore(kind: WindowPair['kind'], current: Window): WindowPair {
  return { kind, current, earlier: { from: current.from - 7, to: current.to - 7, cut: current.cut } };
}

function toDate(kind: 'month' | 'year', first: Month, monthsBack: number, now: Moment): WindowPair {
  const sameDate = sameDateBefore(now.day, monthsBack);
  return {
    kind,
    current: { from: firstDayOf(first), to: now.day, cut: now.minute },
    earlier:
      sameDate === null ? null : { from: firstDayOf(first - monthsBack), to: sameDate, cut: now.minute },
  };
}

export function windowsFor(period: PeriodChoice, now: Moment): WindowPair {
  switch (period) {
    case 'today':
      return againstWeekBefore(period, { from: now.day, to: now.day, cut: now.minute });
    case 'yesterday':
      return againstWeekBefore(period, wholeDays(now.day - 1, now.day - 1));
    case 'last7':
      return againstWeekBefore(period, { from: now.day - 6, to: now.day, cut: now.minute });
    case 'month':
      return toDate(period, monthOf(now.day), 1, now);
    case 'year':
      return toDate(period, januaryOf(monthOf(now.day)), 12, now);
  }
  if ('day' in period) {
    if (period.day > now.day) throw new RangeError('That day has not begun.');
    if (period.day >= now.day - 1) return windowsFor(period.day === now.day ? 'today' : 'yesterday', now);
    return againstWeekBefore('past_day', wholeDays(period.day, period.day));
  }
  if (period.month > monthOf(now.day)) throw new RangeError('That month has not begun.');
  if (period.month === monthOf(now.day)) return windowsFor('month', now);
  const [current, before] = [wholeMonth(period.month), wholeMonth(period.month - 1)];
  const asLong = current.to - current.from === before.to - before.from;
  return { kind: 'past_month', current, earlier: asLong ? before : null };
}
