import {
  toRiyals,
  type Comparison,
  type Day,
  type Format,
  type TimeWindow,
  type Windows,
} from '@owner-dashboard/shared';
import { firstDayOf, isoDay, januaryOf, LAST_MINUTE, lastDayOf, monthOf } from '@/time/calendar';
import { MINUTE_MS, toIso } from '@/time/instants';
import { isAfter, type Moment } from '@/time/wall-clock';
import { comparisonText } from './comparison.text';
import type { MissingRecords } from './records';
import type { NotTrading } from './trading';
import type { Blamed, Verdict } from './verdict';
import type { Window, WindowPair } from './windows';

const NAMED_BRANCHES = 3;

/** Puts windows and verdicts into the reader's words. */
export class Wording {
  private readonly text: ReturnType<typeof comparisonText>;

  constructor(
    private readonly format: Format,
    private readonly today: Day,
  ) {
    this.text = comparisonText(format);
  }

  /** "Wednesday 6 January", or "1–6 January"; with the year when it could be mistaken. */
  days(from: Day, to: Day = from): string {
    const withYear = monthOf(from) < Math.min(januaryOf(monthOf(this.today)), monthOf(this.today) - 2);
    const range = this.format.dateRange(from, to, withYear);
    return from === to ? `${this.format.date(from, 'dddd')} ${range}` : range;
  }

  /** "Tue 16:00" within the past week, otherwise with the date. */
  moment({ day, minute }: Moment): string {
    const recent = day > this.today - 7 && day <= this.today;
    return `${recent ? this.format.date(day, this.text.weekdayPattern) : this.days(day)} ${this.format.time(minute)}`;
  }

  /** "1–6 January, to 14:02", or "December 2026" for a whole month. */
  window({ from, to, cut }: Window): string {
    if (cut < LAST_MINUTE) return this.text.upTo(this.days(from, to), cut);
    const wholeMonth = from === firstDayOf(monthOf(from)) && to === lastDayOf(monthOf(from));
    return wholeMonth ? this.format.date(from, 'MMMM YYYY') : this.days(from, to);
  }

  windows({ current, earlier }: WindowPair): Windows {
    const spelled = (window: Window): TimeWindow => ({
      from: `${isoDay(window.from)}T00:00`,
      to: `${isoDay(window.to)}T${toIso(window.cut * MINUTE_MS).slice(11, 16)}`,
      label: this.window(window),
    });
    return { current: spelled(current), earlier: earlier && spelled(earlier) };
  }

  comparison(verdict: Verdict, pair: WindowPair): Comparison {
    const { text } = this;
    const common = { takings: toRiyals(verdict.takings), reason: verdict.reason };
    if (verdict.reason !== null) {
      return {
        ...common,
        comparable: false,
        compareTakings: null,
        changePercent: null,
        compareLabel: text.noFairComparison,
        changeLabel: text.noFairComparison,
        reasonText: this.reason(verdict, pair),
        notTrading:
          verdict.reason === 'branch_not_trading' ? verdict.blamed.map(({ branch }) => branch.label) : [],
      };
    }
    const { changePercent } = verdict;
    const changeLabel = changePercent === 0 ? text.level : text.change(changePercent);
    const earlier = this.earlierSide(pair);
    return {
      ...common,
      comparable: true,
      compareTakings: toRiyals(verdict.earlier),
      changePercent,
      compareLabel: changePercent === 0 ? text.levelWith(earlier) : text.changeOn(changeLabel, earlier),
      changeLabel,
      reasonText: null,
      notTrading: [],
    };
  }

  /** What stands in place of "Live" when some branch's files stop short of the window. */
  received(verdict: Verdict): string | null {
    const end = verdict.reason === 'records_incomplete' ? earliestEnd(verdict.blamed) : undefined;
    return end ? this.text.receivedUpTo(this.moment(end)) : null;
  }

  /** "A, B and 5 other branches" */
  names(labels: readonly string[]): string {
    if (labels.length <= NAMED_BRANCHES + 1) return this.format.list(labels);
    return this.format.list([
      ...labels.slice(0, NAMED_BRANCHES),
      this.text.moreBranches(labels.length - NAMED_BRANCHES),
    ]);
  }

  private earlierSide({ kind, current, earlier }: WindowPair): string {
    if (kind === 'today') return this.text.lastWeekBy(current.to, current.cut);
    if (kind === 'yesterday' || kind === 'past_day') return this.text.weekdayBefore(current.to);
    return kind === 'last7'
      ? this.text.upTo(this.text.previous7, current.cut)
      : this.window(earlier ?? current);
  }

  private reason(verdict: Exclude<Verdict, { reason: null }>, pair: WindowPair): string {
    const { text, format } = this;
    switch (verdict.reason) {
      case 'records_incomplete':
        return this.incomplete(verdict.blamed);
      case 'no_matching_day': {
        const { from, to } = pair.current;
        const before = format.date(firstDayOf(monthOf(to) - (pair.kind === 'year' ? 12 : 1)), 'MMMM YYYY');
        return pair.kind === 'past_month'
          ? text.unequalMonths(format.date(from, 'MMMM YYYY'), before)
          : text.noSuchDate(before, format.date(to, 'D'));
      }
      case 'special_days':
        return text.specialDays(
          verdict.specialDays.label,
          this.days(verdict.specialDays.from, verdict.specialDays.to),
        );
      case 'branch_not_trading':
        if (verdict.recordsStart === null) return this.notTrading(verdict.blamed);
        return text.recordsStart(format.date(verdict.recordsStart, 'D MMMM YYYY'));
      case 'no_earlier_sales':
        return (verdict.earlier < 0 ? text.refundsOutweigh : text.noEarlierSales)(
          this.window(pair.earlier ?? pair.current),
        );
    }
  }

  /** Names the branches that share the first fault. The takings page has each of the others beside its branch. */
  private incomplete(blamed: readonly Blamed<MissingRecords>[]): string {
    const end = earliestEnd(blamed);
    const first = blamed.find((why) => why.cause !== 'files_end');
    const namesOf = (matches: (why: MissingRecords) => boolean): string =>
      this.names(blamed.filter(matches).map(({ branch }) => branch.label));
    if (first) {
      const names = namesOf(
        (why) => why.cause === first.cause && why.from === first.from && why.to === first.to,
      );
      return (first.cause === 'gap' ? this.text.gap : this.text.unfinishedImport)(
        names,
        this.days(first.from, first.to),
      );
    }
    return end
      ? this.text.filesEnd(
          namesOf((why) => why.cause === 'files_end' && !isAfter(why.at, end)),
          this.moment(end),
        )
      : '';
  }

  private notTrading(blamed: readonly Blamed<NotTrading>[]): string {
    const { text } = this;
    const names = this.names(blamed.map(({ branch }) => branch.label));
    const only = blamed.length === 1 ? blamed[0] : undefined;
    switch (only?.cause) {
      case 'new':
        return text.opened(names, this.days(only.day));
      case 'shut':
        return text.shut(names, this.days(only.day));
      case 'shut_a_while':
        return text.shut(names, this.days(only.from, only.to));
      case 'fewer_days':
        return text.fewerDays(names, only.now, only.then);
      case 'closed':
        return text.closed(names, this.days(only.day));
      case undefined:
        return blamed.some(({ cause }) => cause === 'closed')
          ? text.severalChanged(names)
          : text.severalShut(names);
    }
  }
}

function earliestEnd(blamed: readonly MissingRecords[]): Moment | undefined {
  const ends = blamed.flatMap((why) => (why.cause === 'files_end' ? [why.at] : []));
  return ends.sort((a, b) => (isAfter(a, b) ? 1 : -1))[0];
}
