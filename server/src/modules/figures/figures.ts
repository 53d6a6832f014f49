import type { Comparison, Day, Format, Scope } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { listSpecialDays, requireCompany, type CompanyRow } from '@/modules/company/company.repository';
import { loadDirectory, type Directory, type NamedBranch } from '@/modules/company/directory';
import { nameIn } from '@/modules/company/names';
import type { BranchFacts, Feed, WindowFacts } from '@/modules/comparison/branch-facts';
import { verdictOn, type Setting, type SpecialDays, type Verdict } from '@/modules/comparison/verdict';
import { windowsFor, type PeriodChoice, type WindowPair } from '@/modules/comparison/windows';
import { Wording } from '@/modules/comparison/wording';
import { loadFeeds } from '@/modules/sales/feeds';
import { cutAt, utcOffsetAt, type Moment } from '@/time/wall-clock';
import { Breakdowns } from './breakdowns';
import { findLastRecordedDay } from './figures.repository';
import { Memo } from './memo';
import { select, type Selection } from './scope';
import { Takings, windowKey } from './takings';
import { TradingCalendar } from './trading-calendar';

const NEVER_FED: Feed = { firstSale: null, files: [], unfinished: [] };
const NOTHING: WindowFacts = { takings: 0, soldByCut: false, soldLateByCut: false };

/** A scope's branches over a period, ready to be judged whole or in any part. */
export interface Compared {
  windows: WindowPair;
  setting: Setting;
  branches: BranchFacts[];
  /** For the whole scope. */
  verdict: Verdict;
  comparison: Comparison;
  /** The same rule over some of the branches: one brand's, or just one. */
  comparisonOf(branches: readonly BranchFacts[]): Comparison;
}

export interface FiguresRequest {
  /** The current instant. */
  instant: number;
  /** `all`, `brand:ID` or `branch:ID`. */
  scope: string;
  format: Format;
}

/** The one way to ask for a scope's figures. It belongs to one read, and works each thing out once. */
export class Figures {
  readonly scope: Scope;
  readonly branches: NamedBranch[];
  /** Today and the cut, on the company's wall clock. */
  readonly now: Moment;
  readonly utcOffset: number;
  readonly wording: Wording;
  readonly takings: Takings;
  readonly breakdowns: Breakdowns;
  private readonly calendar: TradingCalendar;
  private readonly compared = new Memo<Promise<Compared>>();

  private constructor(
    readonly db: Db,
    readonly instant: number,
    readonly format: Format,
    readonly company: CompanyRow,
    readonly directory: Directory,
    readonly specialDays: SpecialDays[],
    /** By branch id, for the whole company. */
    readonly feeds: ReadonlyMap<number, Feed>,
    selection: Selection,
    lastRecorded: Day,
  ) {
    this.scope = selection.scope;
    this.branches = selection.branches;
    this.now = cutAt(instant, company.timeZone);
    this.utcOffset = utcOffsetAt(instant, company.timeZone);
    this.wording = new Wording(format, this.now.day);
    this.takings = new Takings(db, selection, lastRecorded);
    this.breakdowns = new Breakdowns(db, selection, lastRecorded);
    this.calendar = new TradingCalendar(db, selection.branchIds);
  }

  static async open(db: Db, { instant, scope, format }: FiguresRequest): Promise<Figures> {
    const company = await requireCompany(db);
    const directory = await loadDirectory(db, format.language);
    const selection = select(scope, directory, format);
    const specialDays = (await listSpecialDays(db)).map((row) => ({
      label: nameIn(format.language, row),
      from: row.first_day,
      to: row.last_day,
    }));
    const [feeds, lastRecorded] = [await loadFeeds(db), await findLastRecordedDay(db)];
    return new Figures(db, instant, format, company, directory, specialDays, feeds, selection, lastRecorded);
  }

  windows(period: PeriodChoice): WindowPair {
    return windowsFor(period, this.now);
  }

  compare(period: PeriodChoice): Promise<Compared> {
    const windows = this.windows(period);
    return this.compared.get(`${windows.kind} ${windowKey(windows.current)}`, async () => {
      const firstDays = [...this.feeds.values()].flatMap(({ firstSale }) => firstSale?.day ?? []);
      const recordsStart = firstDays.length > 0 ? Math.min(...firstDays) : null;
      const setting = { windows, specialDays: this.specialDays, recordsStart };
      const branches = await this.factsFor(windows);
      const verdict = verdictOn(branches, setting);
      return {
        windows,
        setting,
        branches,
        verdict,
        comparison: this.wording.comparison(verdict, windows),
        comparisonOf: (some) => this.wording.comparison(verdictOn(some, setting), windows),
      };
    });
  }

  private async factsFor({ current, earlier }: WindowPair): Promise<BranchFacts[]> {
    const weekAround = (earlier ? [current, earlier] : [current]).map(({ from, to }) => ({
      from: from - 7,
      to: to + 7,
    }));
    const tradingDays = await this.calendar.covering(weekAround);
    const now = await this.takings.byBranch(current);
    const then = earlier && (await this.takings.byBranch(earlier));
    return this.branches.map(({ id, label, closed_from }) => {
      const { firstSale, files, unfinished } = this.feeds.get(id) ?? NEVER_FED;
      const { sold, soldLate } = tradingDays(id);
      return {
        id,
        label,
        closedFrom: closed_from,
        firstSale,
        files,
        unfinished,
        sold,
        soldLate,
        current: now.get(id) ?? NOTHING,
        earlier: then?.get(id) ?? NOTHING,
      };
    });
  }
}
