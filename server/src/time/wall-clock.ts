import { DAY_MS, type Day } from '@owner-dashboard/shared';
import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';
import { LAST_MINUTE } from './calendar';
import { MINUTE_MS } from './instants';

/** A minute on the company's wall clock. */
export interface Moment {
  day: Day;
  minute: number;
}

export const isAfter = (a: Moment, b: Moment): boolean =>
  a.day > b.day || (a.day === b.day && a.minute > b.minute);

export const isTimeZone = (zone: string): boolean => IANAZone.isValidZone(zone);

// Asking Intl for an offset costs more than storing a sale, so it is kept for each day on which clocks do not change.
const dayOffsets = new LRUCache<string, number | 'changes'>({ max: 10_000 });

/** Minutes ahead of UTC in `zone` at an instant. */
export function utcOffsetAt(instant: number, zone: string): number {
  const ask = (at: number): number => IANAZone.create(zone).offset(at);
  const start = Math.floor(instant / DAY_MS) * DAY_MS;
  const key = `${start / DAY_MS} ${zone}`;
  let offset = dayOffsets.get(key);
  if (offset === undefined) {
    offset = ask(start) === ask(start + DAY_MS) ? ask(start) : 'changes';
    dayOffsets.set(key, offset);
  }
  return offset === 'changes' ? ask(instant) : offset;
}

export function momentOf(instant: number, zone: string): Moment {
  const wall = instant + utcOffsetAt(instant, zone) * MINUTE_MS;
  const day = Math.floor(wall / DAY_MS);
  return { day, minute: Math.floor((wall - day * DAY_MS) / MINUTE_MS) };
}

/** The instant at which the wall clock in `zone` reads this moment, plus `milliseconds`. */
export function instantOf({ day, minute }: Moment, zone: string, milliseconds = 0): number {
  const wall = day * DAY_MS + minute * MINUTE_MS + milliseconds;
  const offset = utcOffsetAt(wall - DAY_MS, zone);
  if (offset === utcOffsetAt(wall + DAY_MS, zone)) return wall - offset * MINUTE_MS;
  return DateTime.fromMillis(wall, { zone: 'utc' }).setZone(zone, { keepLocalTime: true }).toMillis();
}

/**
 * The latest minute that today's wall clock has shown. That is the current minute, except while an hour
 * repeats after clocks go back: the cut then waits at the end of that hour, so that takings never dip.
 */
export function cutAt(instant: number, zone: string): Moment {
  const now = momentOf(instant, zone);
  if (utcOffsetAt(instant - DAY_MS, zone) <= utcOffsetAt(instant, zone)) return now;
  let { minute } = now;
  for (let back = MINUTE_MS; back <= 120 * MINUTE_MS; back += MINUTE_MS) {
    const before = momentOf(instant - back, zone);
    if (before.day === now.day) minute = Math.max(minute, before.minute);
  }
  return { day: now.day, minute: Math.min(minute, LAST_MINUTE) };
}

/** Records outside these years are a till's broken clock, not history. */
export const YEARS = { first: 2000, last: 2099 } as const;

/** An ISO 8601 date and time as an instant, read on `zone`'s wall clock if it has no offset. Else null. */
export function parseInstant(text: string, zone: string): number | null {
  if (!/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/.test(text)) return null;
  const iso = text.replace(' ', 'T');
  const parsed = DateTime.fromISO(iso, { zone: 'utc' });
  if (!parsed.isValid || parsed.year < YEARS.first || parsed.year > YEARS.last) return null;
  const hasOffset = /[Zz+-]/.test(iso.slice(10));
  return hasOffset ? parsed.toMillis() : instantOf({ day: 0, minute: 0 }, zone, parsed.toMillis());
}
