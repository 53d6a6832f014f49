import { createFormat, DAY_MS, toLatinDigits } from '@owner-dashboard/shared';

export const format = createFormat({ language: 'en', arabicDigits: false });

const dayOf = (isoDate: string): number => Date.parse(isoDate) / DAY_MS;

export const dateText = (isoDate: string): string => format.date(dayOf(isoDate), 'D MMMM YYYY');

export const dateRangeText = (from: string, to: string): string =>
  format.dateRange(dayOf(from), dayOf(to), true);

export const counted = (count: number, noun: string): string =>
  `${format.number(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Typed riyals, or NaN. A comma counts only between thousands, so that "12,50" is never read as 1,250. */
export function parseAmount(text: string): number {
  const typed = toLatinDigits(text).trim();
  return /^-?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d{1,2})?$/.test(typed) ? Number(typed.replaceAll(',', '')) : NaN;
}
