import type { ImportNeed, ImportOptions } from '@owner-dashboard/shared';
import { plain, quoted, unreadable, type Cell, type Row } from './cells';
import { MONEY_FIELDS, needsColumn, type Columns } from './columns';
import { orderShownBy, type DateOrder } from './dates';
import { markShownBy, type DecimalMark } from './numbers';
import type { Table } from './table';

/** What only the whole file can show. */
export interface Habits {
  dateOrder: DateOrder;
  moneyMark: DecimalMark;
  quantityMark: DecimalMark;
  /** The column of usable ids, if any. */
  id: number[];
}

/** What is known once every row has been seen. */
export interface Findings {
  /** Whether ids have leading zeros, which a spreadsheet would drop. */
  paddedIds: boolean;
  notes: string[];
}

/** Watches some columns for the first cell that settles a question. */
class Evidence<Answer extends string> {
  private doubt: string | undefined;

  constructor(
    public answer: Answer | undefined,
    private readonly columns: number[],
    private readonly shownBy: (cell: Cell) => Answer | 'either' | null,
  ) {}

  /** Whether this row settles the question. */
  see({ line, cells }: Row): boolean {
    if (this.answer) return false;
    for (const column of this.columns) {
      const cell = cells[column] ?? '';
      const shown = this.shownBy(cell);
      if (shown === 'either') this.doubt ??= `Line ${line} has ${quoted(cell)}`;
      else if (shown) this.answer ??= shown;
    }
    return this.answer !== undefined;
  }

  refuseDoubt(question: string, needs: ImportNeed): void {
    if (!this.answer && this.doubt)
      throw unreadable(`${this.doubt}, and nothing in the file shows ${question}.`, needs);
  }
}

/** Spreadsheets keep 15 digits of a number, and show a long one as 5E+17. */
const isRuined = (cell: Cell): boolean =>
  typeof cell === 'number' ? cell >= 1e15 : /^\d(?:[.,]\d+)?E\+\d+$/i.test(cell.trim());

/** Learns a file's habits from its rows. Seeing a row twice changes nothing. */
export class Survey {
  private readonly dates: Evidence<DateOrder>;
  private readonly money: Evidence<DecimalMark>;
  private readonly quantities: Evidence<DecimalMark>;
  private readonly ids: { column: number; filled: boolean; padded: boolean; ruined: string }[];

  constructor(
    private readonly table: Table,
    columns: Columns,
    private readonly options: ImportOptions,
  ) {
    this.dates = new Evidence(options.dateOrder, [...columns.date, ...columns.time], (cell) =>
      orderShownBy(cell, table.epoch),
    );
    const moneyColumns = MONEY_FIELDS.flatMap((field) => columns[field]);
    this.money = new Evidence(options.decimal, moneyColumns, markShownBy);
    this.quantities = new Evidence<DecimalMark>(undefined, columns.quantity, markShownBy);
    this.ids = columns.id.map((column) => ({ column, filled: false, padded: false, ruined: '' }));
  }

  private get id(): Survey['ids'][number] | undefined {
    return this.ids.find(({ filled, ruined }) => filled && !ruined);
  }

  /** The habits shown so far. Where no row has shown one, the commonest stands in. */
  habits(): Habits {
    const moneyMark = this.money.answer ?? 'point';
    return {
      dateOrder: this.dates.answer ?? 'dmy',
      moneyMark,
      quantityMark: this.quantities.answer ?? moneyMark,
      id: this.id ? [this.id.column] : [],
    };
  }

  /** Whether this row shows something new, so that the habits may have changed. */
  see(row: Row): boolean {
    const before = this.id;
    for (const id of this.ids) {
      const cell = row.cells[id.column] ?? '';
      id.filled ||= cell !== '';
      id.padded ||= /^0\d+$/.test(plain(cell));
      if (!id.ruined && isRuined(cell))
        id.ruined = `A spreadsheet has rounded the ids in ${quoted(this.table.headers[id.column] ?? '')} (line ${row.line} has ${quoted(cell)})`;
    }
    return [this.dates.see(row), this.money.see(row), this.quantities.see(row), this.id !== before].includes(
      true,
    );
  }

  /** Refuses the file if a cell depends on a habit that no row has shown. */
  finish(): Findings {
    const { ids, id, dates, money, quantities } = this;
    if (this.options.columns?.id && ids[0]?.ruined)
      throw needsColumn('id', `${ids[0].ruined}; choose another column, or none.`);
    dates.refuseDoubt('whether the day or the month comes first', { option: 'dateOrder' });
    for (const evidence of money.answer ? [] : [money, quantities])
      evidence.refuseDoubt('whether that mark is for decimals or thousands', { option: 'decimal' });
    const notes = ids.flatMap(({ ruined }) => (ruined ? `${ruined}, so they are not used.` : []));
    if (!id) notes.push('With no receipt numbers, each row is a sale, known by its minute and amount.');
    if (dates.answer) notes.push(`Dates are read ${dates.answer === 'dmy' ? 'day' : 'month'} first.`);
    return { paddedIds: id?.padded ?? false, notes };
  }
}
