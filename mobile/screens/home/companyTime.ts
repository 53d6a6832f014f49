import { wallClockAt, type Format, type TimeWindow } from '@owner-dashboard/shared';

/** When a reply's figures were true. */
export interface Stamp {
  asOf: string;
  utcOffset: number;
}

export function partOfDay(now: number, utcOffset: number): 'morning' | 'afternoon' | 'evening' {
  const hour = wallClockAt(now, utcOffset).minute / 60;
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function isFromAnotherDay({ asOf, utcOffset }: Stamp, now: number): boolean {
  return wallClockAt(asOf, utcOffset).day !== wallClockAt(now, utcOffset).day;
}

/** "14:02", or "5 January 14:02" */
export function stampLabel(format: Format, { asOf, utcOffset }: Stamp, withDate: boolean): string {
  const { day, minute } = wallClockAt(asOf, utcOffset);
  return withDate ? `${format.date(day)} ${format.time(minute)}` : format.time(minute);
}

/** "1–6 January" */
export function windowDates(format: Format, { from, to }: TimeWindow): string {
  return format.dateRange(wallClockAt(from, 0).day, wallClockAt(to, 0).day);
}
