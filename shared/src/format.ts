import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/ar';
import utc from 'dayjs/plugin/utc';
import { toArabicDigits } from './digits';
import type { Locale } from './locale';

dayjs.extend(utc);

/** A date on the company's calendar, counted in days from 1 January 1970. */
export type Day = number;

export const DAY_MS = 86_400_000;

/** Where an instant falls on the company's wall clock, given the server's UTC offset in minutes. */
export function wallClockAt(instant: string | number, utcOffset: number): { day: Day; minute: number } {
  const wall = dayjs.utc(instant).add(utcOffset, 'minute');
  return { day: Math.floor(wall.valueOf() / DAY_MS), minute: wall.hour() * 60 + wall.minute() };
}

/** Numbers, money and dates as the server and the phone both write them. Nothing here reads a time zone. */
export interface Format extends Locale {
  /** "1,250", or "2.5" */
  number(value: number): string;
  /** Riyals as "QAR 12,345.50" */
  money(riyals: number): string;
  /** "20.0%" */
  percent(value: number): string;
  /** A minute of the day as "13:05" */
  time(minute: number): string;
  /** A day in a dayjs pattern; "6 January" by default. */
  date(day: Day, pattern?: string): string;
  /** "6 January", "1–6 January" or "28 December – 3 January" */
  dateRange(from: Day, to: Day, withYear?: boolean): string;
  /** "A, B and C" */
  list(names: readonly string[]): string;
  /** "A · B", leaving out empty ones. Arabic takes a comma, since beside its digits a dot reads as a zero. */
  phrases(...phrases: (string | null | undefined | false)[]): string;
}

function grouped(fixed: string): string {
  return fixed.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function createFormat(locale: Locale): Format {
  const arabic = locale.language === 'ar';
  const digits = (text: string): string => (locale.arabicDigits ? toArabicDigits(text) : text);
  const sign = (value: number): string => (value < 0 ? '−' : '');
  const calendar = (day: Day): Dayjs => dayjs.utc(day * DAY_MS).locale(locale.language);
  // A chart's labels are the same few dozen dates on every poll, and dayjs is slow to write them.
  const written = new Map<string, string>();
  const date = (day: Day, pattern = 'D MMMM'): string => {
    const key = `${day} ${pattern}`;
    const text = written.get(key) ?? digits(calendar(day).format(pattern));
    written.set(key, text);
    return text;
  };
  const twoDigits = (value: number): string => String(value).padStart(2, '0');

  return {
    ...locale,
    date,
    number: (value) => sign(value) + digits(grouped(String(Math.abs(Math.round(value * 1000) / 1000)))),
    money(riyals) {
      const amount = digits(grouped(Math.abs(riyals).toFixed(2)));
      return arabic ? `${sign(riyals)}${amount} ر.ق` : `${sign(riyals)}QAR ${amount}`;
    },
    percent: (value) => sign(value) + digits(`${grouped(Math.abs(value).toFixed(1))}%`),
    time: (minute) => digits(`${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`),
    dateRange(from, to, withYear = false) {
      const last = date(to, withYear ? 'D MMMM YYYY' : 'D MMMM');
      if (from === to) return last;
      if (date(from, 'YYYY-MM') === date(to, 'YYYY-MM')) return `${date(from, 'D')}–${last}`;
      const spansYears = withYear && date(from, 'YYYY') !== date(to, 'YYYY');
      return `${date(from, spansYears ? 'D MMMM YYYY' : 'D MMMM')} – ${last}`;
    },
    phrases: (...phrases) => phrases.filter(Boolean).join(arabic ? '، ' : ' · '),
    list(names) {
      if (arabic) return names.join(' و');
      return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
    },
  };
}
