import type { ImportNeed, ImportOptions } from '@owner-dashboard/shared';
import { plain, quoted, unreadable, type Cell } from './cells';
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

  see(line: number, cells: Cell[]): void {
    for (const column of this.columns) {
      if (this.answer) return;
      const cell = cells[column] ?? '';
      const shown = this.shownBy(cell);
      if (shown === 'either') this.doubt ??= `Line ${line} has ${quoted(cell)}`;
      else if (shown) this.answer = shown;
    }
  }

  /** `harmless` serves when no cell depends on the answer. */
  settle(harmless: Answer, question: string, needs: ImportNeed): Answer {
    if (!this.answer && this.doubt)
      throw unreadable(`${this.doubt}, and nothing in the file shows ${question}.`, needs);
    return this.answer ?? harmless;
  }
}

/** Spreadsheets keep 15 digits of a number, and show a long one as 5E+17. */
const isRuined = (cell: Cell): boolean =>
  typeof cell === 'number' ? cell >= 1e15 : /^\d(?:[.,]\d+)?E\+\d+$/i.test(cell.trim());

export async function survey(table: Table, columns: Columns, options: ImportOptions): Promise<Habits> {
  const dates = new Evidence(options.dateOrder, [...columns.date, ...columns.time], (cell) =>
    orderShownBy(cell, table.epoch),
  );
  const money = new Evidence(
    options.decimal,
    MONEY_FIELDS.flatMap((field) => columns[field]),
    markShownBy,
  );
  const quantities = new Evidence<DecimalMark>(undefined, columns.quantity, markShownBy);
  const ids = columns.id.map((column) => ({ column, filled: false, padded: false, ruined: '' }));
  for await (const { line, cells } of table.rows()) {
    for (const evidence of [dates, money, quantities]) evidence.see(line, cells);
    for (const id of ids) {
      const cell = cells[id.column] ?? '';
      id.filled ||= cell !== '';
      id.padded ||= /^0\d+$/.test(plain(cell));
      if (!id.ruined && isRuined(cell))
        id.ruined = `A spreadsheet has rounded the ids in ${quoted(table.headers[id.column] ?? '')} (line ${line} has ${quoted(cell)})`;
    }
  }

  if (options.columns?.id && ids[0]?.ruined)
    throw needsColumn('id', `${ids[0].ruined}; choose another column, or none.`);
  const id = ids.find(({ filled, ruined }) => filled && !ruined);
  const notes = ids.flatMap(({ ruined }) => (ruined ? `${ruined}, so they are not used.` : []));
  if (!id) notes.push('With no receipt numbers, each row is a sale, known by its minute and amount.');
  const dateOrder = dates.settle('dmy', 'whether the day or the month comes first', { option: 'dateOrder' });
  if (dates.answer) notes.push(`Dates are read ${dateOrder === 'dmy' ? 'day' : 'month'} first.`);
  const markOf = (evidence: Evidence<DecimalMark>): DecimalMark =>
    evidence.settle('point', 'whether that mark is for decimals or thousands', { option: 'decimal' });
  quantities.answer ??= money.answer;
  return {
    dateOrder,
    moneyMark: markOf(money),
    quantityMark: markOf(quantities),
    id: id ? [id.column] : [],
    paddedIds: id?.padded ?? false,
    notes,
  };
}
