import {
  DAY_MS,
  MAX_RIYALS,
  type Dirhams,
  type ImportField,
  type ImportOptions,
} from '@owner-dashboard/shared';
import type { BranchName } from '@/modules/company/branch-finder';
import { foldName } from '@/modules/company/names';
import { instantOf } from '@/time/wall-clock';
import { plain, quoted, unreadable, type Row } from './cells';
import { needsColumn, type Columns } from './columns';
import { FieldReader } from './fields';
import type { Habits } from './survey';
import type { Table } from './table';
import * as words from './vocabulary';

/** One row of a file, read: a sale, or a line of one. */
export interface Entry {
  line: number;
  /** The line of the repeated header above it, if there is one. */
  under: number | undefined;
  id: string | undefined;
  till: string | undefined;
  at: number;
  amount: Dirhams;
  quantity: number;
  refund: true | undefined;
  voided: true | undefined;
  item: string | undefined;
  payment: string | undefined;
  orderType: string | undefined;
  deliveryApp: string | undefined;
  commission: Dirhams | undefined;
  loyalty: boolean | undefined;
}

/** The fields that a total row leaves empty, or labels. */
const DESCRIPTIVE = ['date', 'time', 'id', 'branch', 'item', 'payment'] as const;

/** Reads the rows of one file, in order. */
export class EntryReader extends FieldReader {
  /** Rows whose amount had a fraction of a dirham. */
  rounded = 0;
  private begun = false;
  private repeatedHeader: number | undefined;
  private readonly sums = { all: 0, atLastTotal: 0 };
  private readonly keys: string[];
  private readonly inUtc: boolean;

  constructor(
    table: Table,
    columns: Columns,
    habits: Habits,
    private readonly options: ImportOptions,
    private readonly timeZone: string,
  ) {
    super(table, columns, habits);
    this.keys = table.headers.map(words.headerKey);
    this.inUtc = /(?<![a-z])(utc|gmt)(?![a-z])/i.test(`${this.header('date')} ${this.header('time')}`);
  }

  /** Null for a row that is no sale, such as a total. */
  read(row: Row): { place: BranchName; entry: Entry } | null {
    this.moveTo(row);
    if (this.isAside()) return null;
    this.begun = true;
    const extra = row.cells.slice(this.table.headers.length).find((cell) => plain(cell) !== '');
    if (extra !== undefined) {
      throw unreadable(
        `Line ${row.line} has more values than there are headers, with ${quoted(extra)} left over; put quotation marks around any value that holds the separator.`,
      );
    }
    const [type, status] = [this.word('type'), this.word('status')];
    if (words.isCashMovement(type)) return null;
    const voided = this.flag('voided') || words.isVoid(type) || words.isVoid(status);
    const at = this.instant();
    const stated = voided && !this.hasAmount() ? 0 : this.amount();
    this.sums.all += stated;
    const refund = words.isRefund(type) || (words.isRefund(status) && stated <= 0);
    if (!voided && !refund && !words.isSettled(status))
      throw this.fault(
        'status',
        'does not say whether the sale counts; remove such rows, or import without that column',
        true,
      );
    const commission = this.text('commission') && this.dirhams(this.number('commission'), 'commission');
    const entry: Entry = {
      line: row.line,
      under: this.repeatedHeader,
      id: this.identifier('id'),
      till: this.identifier('till'),
      at,
      amount: refund ? 0 - Math.abs(stated) : stated,
      quantity: this.text('quantity') ? this.number('quantity') : 1,
      refund: refund || undefined,
      voided: voided || undefined,
      item: this.text('item'),
      payment: this.text('payment'),
      orderType: this.text('orderType'),
      deliveryApp: this.deliveryApp(),
      // Statements show commission as a charge or as a deduction. It is a cost either way, until refunded.
      commission: commission ? Math.abs(commission) * (refund || stated < 0 ? -1 : 1) : undefined,
      loyalty: this.text('loyalty') === undefined ? undefined : !words.isNo(this.word('loyalty')),
    };
    return { place: { branch: this.branch(), brand: this.text('brand') ?? this.options.brand }, entry };
  }

  private branch(): string {
    const [named, given] = [this.text('branch'), this.options.branch];
    if (named && given && named !== given && foldName(named) !== foldName(given))
      throw this.fault(
        'branch',
        `is not the branch given, ${quoted(given)}; give no branch, or import without that column`,
        true,
      );
    const branch = named ?? given;
    if (!branch) throw this.fault('branch', 'names no branch; fill it in');
    return branch;
  }

  private deliveryApp(): string | undefined {
    const name = this.text('deliveryApp');
    if (!name || words.isOwnChannel(this.word('deliveryApp'))) return undefined;
    const certain =
      this.options.columns?.deliveryApp ||
      !words.isChannel(this.keys[this.columns.deliveryApp[0] ?? -1] ?? '');
    return certain ||
      words.isDeliveryApp(this.word('deliveryApp')) ||
      words.isDelivery(this.word('orderType'))
      ? name
      : undefined;
  }

  private instant(): number {
    const date = this.stamps.date;
    if (date?.day === undefined) {
      const order = this.habits.dateOrder === 'dmy' ? '31/01/2027' : '01/31/2027';
      throw this.fault('date', `is not a date such as 2027-01-31 or ${order}; correct it`);
    }
    const timed = this.columns.time.length > 0;
    const clock = timed ? this.stamps.time : date;
    if (clock?.time === undefined) {
      if (timed) throw this.fault('time', 'is not a time such as 13:05 or 1:05 PM; correct it');
      throw needsColumn(
        'time',
        `Line ${this.row.line} has no time of day beside ${quoted(this.cell('date'))}, and days are compared at the same time of day; export the sales with their times.`,
      );
    }
    // Beside a full date and time, the date column is the trading day, which can run past midnight.
    const day = clock.day ?? date.day;
    const offset = clock.offset ?? (this.inUtc ? 0 : undefined);
    if (offset !== undefined) return day * DAY_MS + clock.time - offset * 60_000;
    return instantOf({ day, minute: 0 }, this.timeZone, clock.time);
  }

  private dirhams(riyals: number, field: ImportField): Dirhams {
    if (Math.abs(riyals) > MAX_RIYALS)
      throw this.fault(field, `makes an amount over ${MAX_RIYALS}; correct it`);
    // Whole millionths first, so that binary noise never decides which way a half goes.
    const millionths = Math.round(Math.abs(riyals) * 1e6);
    if (field !== 'commission' && millionths % 1e4 !== 0) this.rounded++;
    return Math.sign(riyals) * Math.round(millionths / 1e4) + 0;
  }

  private get source(): ImportField {
    if (this.columns.amount.length > 0) return 'amount';
    return this.columns.total.length > 0 ? 'total' : 'price';
  }

  private hasAmount(): boolean {
    return this.text(this.source) !== undefined;
  }

  private amount(): Dirhams {
    const { source } = this;
    let gross = this.number(source);
    if (source === 'price' && this.columns.quantity.length > 0) {
      const quantity = this.number('quantity');
      // A refund may carry its minus on the quantity, on the price or on both.
      gross = gross < 0 ? gross * Math.abs(quantity) : gross * quantity;
    }
    let less = 0;
    for (const field of ['tax', 'tip', 'discount'] as const) {
      for (const column of this.columns[field])
        if (plain(this.cell(field, column)) !== '') less += Math.abs(this.number(field, column));
    }
    return this.dirhams(gross < 0 ? gross + less : gross - less, source);
  }

  /** Totals, repeated headers, a row of units and footnotes. A sale that has lost its date is none of these. */
  private isAside(): boolean {
    const date = this.stamps.date;
    const timed = (this.columns.time.length > 0 ? this.stamps.time : date)?.time !== undefined;
    if (date?.day !== undefined && timed) return false;

    const texts = this.row.cells.map(plain);
    if (words.headerKey(String(this.cell('date'))) === words.headerKey(this.header('date'))) {
      this.repeatedHeader = this.row.line;
      return true;
    }
    // Units, or the headers in a second language. A spreadsheet's error, such as #REF!, may hide a sale.
    if (!this.begun && !texts.some((text) => /\d|^#./.test(text))) return true;
    const filled = texts.filter(Boolean);
    const isNote = filled.length <= 2 && /^\p{L}[^\d]*[ :]/u.test(filled[0] ?? '') && !this.hasAmount();
    if (isNote && date === null) return true;
    if (!texts.some(words.isTotalLabel)) {
      if (DESCRIPTIVE.some((field) => this.text(field))) return false;
      // With no receipt number to go by, only its amount tells a total from a sale.
      const { all, atLastTotal } = this.sums;
      if (
        this.columns.id.length === 0 &&
        this.hasAmount() &&
        ![all, all - atLastTotal].includes(this.amount())
      )
        return false;
    }
    this.sums.atLastTotal = this.sums.all;
    return true;
  }
}
