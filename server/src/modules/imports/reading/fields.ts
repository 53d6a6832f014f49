import { MAX_RIYALS, type ImportField } from '@owner-dashboard/shared';
import { MAX_TEXT_LENGTH } from '@/middleware/validate';
import type { Refusal } from '@/refusal';
import { keyword, plain, quoted, remembering, unreadable, type Cell, type Row } from './cells';
import { needsColumn, type Columns } from './columns';
import { parseStamp, type Stamp } from './dates';
import { parseNumber } from './numbers';
import type { Habits } from './survey';
import { notUnicode, type Table } from './table';
import * as words from './vocabulary';

const MAX_ID_LENGTH = 200;
const MAX_QUANTITY = 1e6;

const keywordOf = remembering(keyword);

/** One row's cells as typed values, with refusals that name the line, the value and the column. */
export class FieldReader {
  protected row: Row = { line: 0, cells: [] };
  protected stamps: Record<'date' | 'time', Stamp | null> = { date: null, time: null };

  constructor(
    protected readonly table: Table,
    protected readonly columns: Columns,
    protected readonly habits: Habits,
  ) {}

  protected moveTo(row: Row): void {
    this.row = row;
    this.stamps = { date: this.stamp('date'), time: this.stamp('time') };
  }

  private stamp(field: ImportField): Stamp | null {
    return parseStamp(this.cell(field), this.habits.dateOrder, this.table.epoch);
  }

  protected header(field: ImportField): string {
    return this.table.headers[this.columns[field][0] ?? -1] ?? '';
  }

  protected cell(field: ImportField, column = this.columns[field][0]): Cell {
    return column === undefined ? '' : (this.row.cells[column] ?? '');
  }

  protected fault(
    field: ImportField,
    problem: string,
    askColumn = false,
    column = this.columns[field][0],
  ): Refusal {
    const header = quoted(this.table.headers[column ?? -1] ?? '');
    const message = `On line ${this.row.line}, ${quoted(this.cell(field, column))} in the column ${header} ${problem}.`;
    return askColumn ? needsColumn(field, message) : unreadable(message);
  }

  protected text(field: ImportField, longest = MAX_TEXT_LENGTH): string | undefined {
    const text = String(this.cell(field)).trim();
    if (text === '') return undefined;
    if (text.includes('\uFFFD') || text.includes('\0')) throw notUnicode(this.row.line);
    if (text.length > longest) throw this.fault(field, `is longer than ${longest} characters; shorten it`);
    return text;
  }

  protected word(field: ImportField): string {
    const text = this.text(field);
    return text ? keywordOf(text) : '';
  }

  protected identifier(field: ImportField): string | undefined {
    const text = this.text(field, MAX_ID_LENGTH);
    return text && (plain(text) || undefined);
  }

  protected flag(field: ImportField): boolean {
    const word = this.word(field);
    if (words.isYes(word) || words.isVoid(word)) return true;
    if (words.isNo(word)) return false;
    throw this.fault(field, 'is neither yes nor no; correct it, or import without that column', true);
  }

  protected number(field: ImportField, column = this.columns[field][0]): number {
    const counted = field === 'quantity';
    const mark = counted ? this.habits.quantityMark : this.habits.moneyMark;
    const value = parseNumber(this.cell(field, column), mark);
    const limit = counted ? MAX_QUANTITY : MAX_RIYALS;
    if (value !== null && Math.abs(value) <= limit) return value;
    const example = mark === 'point' ? '12.50' : '12,50';
    throw this.fault(
      field,
      `is ${value === null ? `not a number such as ${example}` : `over ${limit}`}; correct it`,
      false,
      column,
    );
  }
}
