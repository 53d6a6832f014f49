import { DAY_MS, type Day } from '@owner-dashboard/shared';
import { DateTime } from 'luxon';

/** A calendar month, as year × 12 + (month − 1). */
export type Month = number;

/** Both ends are included. */
export interface Days {
  from: Day;
  to: Day;
}

export const overlaps = (a: Days, b: Days): boolean => a.from <= b.to && b.from <= a.to;

export const LAST_MINUTE = 1439;

const dateOf = (day: Day): Date => new Date(day * DAY_MS);

export function monthOf(day: Day): Month {
  const date = dateOf(day);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export const firstDayOf = (month: Month): Day => Date.UTC(Math.floor(month / 12), month % 12) / DAY_MS;
export const lastDayOf = (month: Month): Day => firstDayOf(month + 1) - 1;
export const januaryOf = (month: Month): Month => month - (month % 12);

/** The same date some months earlier, or null when that month has no such date. */
export function sameDateBefore(day: Day, months: number): Day | null {
  const month = monthOf(day) - months;
  const earlier = firstDayOf(month) + dateOf(day).getUTCDate() - 1;
  return earlier <= lastDayOf(month) ? earlier : null;
}

/** Every day, month or hour from `from` to `to`, both included. */
export function rangeOf(from: number, to: number): number[] {
  const values = [];
  for (let value = from; value <= to; value++) values.push(value);
  return values;
}

export const isoDay = (day: Day): string => dateOf(day).toISOString().slice(0, 10);
export const isoHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;
export const isoMonth = (month: Month): string => isoDay(firstDayOf(month)).slice(0, 7);

/** The day that `YYYY-MM-DD` names, or null when it names none. */
export function parseDay(text: string): Day | null {
  const date = DateTime.fromFormat(text, 'yyyy-MM-dd', { zone: 'utc' });
  return date.isValid ? date.toMillis() / DAY_MS : null;
}
