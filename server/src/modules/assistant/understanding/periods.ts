import { PERIODS, type Day } from '@owner-dashboard/shared';
import type { PeriodChoice } from '@/modules/comparison/windows';
import { isoDay, isoMonth, monthOf, parseDay } from '@/time/calendar';
import { dateAt, type Dated } from './dates';
import { has, without, type Mark } from './marks';

/** A period as `understood` spells it, or null when it has not begun. */
function keyOf(dated: Dated | null, today: Day): string | null {
  if (!dated) return null;
  if ('day' in dated)
    return dated.day > today ? null : (['today', 'yesterday'][today - dated.day] ?? isoDay(dated.day));
  if (dated.month > monthOf(today)) return null;
  return dated.month === monthOf(today) ? 'month' : isoMonth(dated.month);
}

/** What a period's key stands for, or null when it is not a period that has begun. */
export function choiceOf(key: string, today: Day): PeriodChoice | null {
  const named = PERIODS.find((period) => period === key);
  if (named) return named;
  const isMonth = key.length === 'YYYY-MM'.length;
  const day = parseDay(isMonth ? `${key}-01` : key);
  if (day === null || day > today) return null;
  return isMonth ? { month: monthOf(day) } : { day };
}

/** The day or month that lies some days or months before a period of that kind. */
function before(key: string, today: Day, back: { days?: number; months?: number }): string | null {
  const dates: Record<string, Dated> = {
    today: { day: today },
    yesterday: { day: today - 1 },
    month: { month: monthOf(today) },
  };
  const dated = dates[key] ?? choiceOf(key, today);
  if (!dated || typeof dated === 'string') return null;
  if ('day' in dated) return back.days ? keyOf({ day: dated.day - back.days }, today) : null;
  return back.months ? keyOf({ month: dated.month - back.months }, today) : null;
}

/** Undefined for a mark that is no period. `lastWeek` and `lastYear` can only be compared with. */
function keyOfMark({ kind, value }: Mark, context: string, today: Day): string | null | undefined {
  const keys: Partial<Record<Mark['kind'], () => string | null>> = {
    thisMonth: () => 'month',
    thisYear: () => 'year',
    year: () => (value === Math.floor(monthOf(today) / 12) ? 'year' : null),
    lastMonth: () => before('month', today, { months: 1 }),
    twoMonthsAgo: () => before('month', today, { months: 2 }),
    twoDaysAgo: () => before('today', today, { days: 2 }),
    weekAgo: () => before('today', today, { days: 7 }),
    sameDayLastWeek: () => before(context, today, { days: 7 }) ?? before('today', today, { days: 7 }),
    dayBefore: () => before(context, today, { days: 1 }),
    monthBefore: () => before(context, today, { months: 1 }),
  };
  const asTheyAre = ['today', 'yesterday', 'last7', 'twelveMonths', 'lastWeek', 'lastYear'];
  return asTheyAre.includes(kind) ? kind : keys[kind]?.();
}

/** Whether the fair comparison of `key` is with `earlier`. No other comparison is ever made. */
function isComparedWith(key: string, earlier: string, today: Day): boolean {
  if (earlier === 'lastYear') return key === 'year';
  if (earlier === 'lastWeek') return key === 'last7' || before(key, today, { days: 7 }) !== null;
  return before(key, today, { days: 7, months: 1 }) === earlier;
}

export interface PeriodReading {
  /** Undefined when the question names none. */
  period: string | undefined;
  rest: Mark[];
}

/** Takes the period out of a question. Null when it has two, or one that cannot be served. */
export function takePeriod(
  marks: readonly Mark[],
  context: string,
  today: Day,
  opening: boolean,
): PeriodReading | null {
  const rest: Mark[] = [];
  const [subjects, baselines] = [new Set<string>(), new Set<string>()];
  for (let at = 0; at < marks.length;) {
    const mark = marks[at] as Mark;
    const date = dateAt(marks, at, today);
    const key = date ? keyOf(date.dated, today) : keyOfMark(mark, [...subjects][0] ?? context, today);
    at += date?.length ?? 1;
    if (key === null) return null;
    if (key === undefined) {
      rest.push(mark);
      continue;
    }
    const previous = rest.at(-1)?.kind;
    const isPast = !['today', 'last7', 'month', 'year', 'twelveMonths'].includes(key);
    const isBaseline = previous === 'versus' || (subjects.size > 0 && isPast && has(marks, 'trend'));
    // "From Monday" and "Monday so far" are ranges.
    const isRange =
      isPast && (has(marks, 'soFar') || (previous === 'from' && !has(marks, 'reviews', 'complaints')));
    if (isRange && !isBaseline) return null;
    if (previous === 'versus') rest.pop();
    (isBaseline ? baselines : subjects).add(key);
  }
  const [baseline] = baselines;
  if (subjects.size > 1 || baselines.size > 1) return null;
  let [period] = subjects;
  if (has(marks, 'now')) period ??= 'today';
  if (baseline) {
    // With nothing said before it, "better than last week" is about the week, not about Home's day.
    const choices = period
      ? [period]
      : [opening ? 'last7' : context, 'last7', context, 'today', 'month', 'year'];
    period = choices.find((key) => isComparedWith(key, baseline, today));
    if (!period) return null;
    rest.push({ kind: 'trend' });
  }
  return period === 'lastWeek' || period === 'lastYear'
    ? null
    : { period, rest: without(rest, 'now', 'soFar', 'from') };
}
