import type { Day } from '@owner-dashboard/shared';
import { isoDay, januaryOf, monthOf, parseDay, type Month } from '@/time/calendar';
import type { Mark } from './marks';

export type Dated = { day: Day } | { month: Month };
type Slots = Partial<Record<Mark['kind'], Mark>>;

const weekdayOf = (day: Day): number => new Date(isoDay(day)).getUTCDay();
const yearOf = (day: Day): number => Math.floor(monthOf(day) / 12);

function dayIn(month: Month, date = 0): Day | null {
  const padded = (value: number): string => String(value).padStart(2, '0');
  return parseDay(`${Math.floor(month / 12)}-${padded((month % 12) + 1)}-${padded(date)}`);
}

/** The month in the year that is given, or else its latest turn. */
function monthFrom(index: number, { year, lastYear, thisYear, last }: Slots, today: Day): Month | null {
  if (index < 0 || index > 11) return null;
  const month = (year?.value ?? yearOf(today) - (lastYear ? 1 : 0)) * 12 + index;
  if (year || lastYear || thisYear) return month;
  return month > monthOf(today) - (last ? 1 : 0) ? month - 12 : month;
}

function wholeMonth(slots: Slots, today: Day): Dated | null {
  const month = monthFrom(slots.monthName?.value ?? (slots.number?.value ?? 0) - 1, slots, today);
  return month === null ? null : { month };
}

function oneDay(slots: Slots, today: Day): Dated | null {
  const { monthName, number, ordinal, weekday } = slots;
  const month = monthFrom(monthName?.value ?? monthOf(today) - januaryOf(monthOf(today)), slots, today);
  const day = month === null ? null : dayIn(month, (number ?? ordinal)?.value);
  return day === null || (weekday && weekday.value !== weekdayOf(day)) ? null : { day };
}

/** Year first or day first, as Qatar writes dates. */
function inDigits({ date, weekday }: Slots, today: Day): Dated | null {
  const parts = (date?.digits ?? '').split(/\D/).map(Number);
  const yearFirst = (parts[0] ?? 0) > 31;
  const [year, month = 0, day] = yearFirst ? parts : [parts[2], parts[1], parts[0]];
  const mark = (value: number | undefined): Mark | undefined =>
    value === undefined ? value : { kind: 'number', value };
  const slots = { year: mark(year), monthName: mark(month - 1), number: mark(day), weekday };
  return (day === undefined ? wholeMonth : oneDay)(slots, today);
}

function byWeekday({ weekday, last }: Slots, today: Day): Dated {
  const back = (weekdayOf(today) - (weekday?.value ?? 0) + 7) % 7;
  return { day: today - (back === 0 && last ? 7 : back) };
}

const YEAR = 'year|lastYear|thisYear?';

/** Tried in order. `a|b` is either kind of mark, and `?` makes it optional. */
const SHAPES: [string, (slots: Slots, today: Day) => Dated | null][] = [
  ['dayUnit? weekday? date', inDigits],
  [`dayUnit? weekday? number|ordinal from? monthUnit? monthName ${YEAR}`, oneDay],
  [`weekday? monthName number|ordinal ${YEAR}`, oneDay],
  [`last? monthUnit? monthName last? ${YEAR}`, wholeMonth],
  [`monthUnit number ${YEAR}`, wholeMonth],
  ['number dayUnit ago', ({ number }, today) => ({ day: today - (number?.value ?? 0) })],
  ['ago number dayUnit', ({ number }, today) => ({ day: today - (number?.value ?? 0) })],
  ['dayUnit number|ordinal', oneDay],
  ['weekday dayUnit? ordinal', oneDay],
  ['last? dayUnit? weekday last?', byWeekday],
];

/** The date that starts at a mark, with how many marks it takes. `dated` is null for one that does not exist. */
export function dateAt(
  marks: readonly Mark[],
  at: number,
  today: Day,
): { length: number; dated: Dated | null } | null {
  for (const [shape, resolve] of SHAPES) {
    const slots: Slots = {};
    let next = at;
    const fits = shape.split(' ').every((slot) => {
      const mark = marks[next];
      if (!mark || !slot.replace('?', '').split('|').includes(mark.kind)) return slot.endsWith('?');
      slots[mark.kind] = mark;
      return ++next;
    });
    if (fits) return { length: next - at, dated: resolve(slots, today) };
  }
  return null;
}
