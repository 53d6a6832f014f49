import type { ImportNeed } from '@owner-dashboard/shared';
import { Refusal } from '@/refusal';

/** A workbook's number stays a number, so that it is never mistaken for text with a thousands mark. */
export type Cell = string | number;

export interface Row {
  line: number;
  cells: Cell[];
}

/** One way to see a file as rows: a sheet of a workbook, or text split at one delimiter. */
export interface Sheet {
  name: string;
  /** The day that this sheet's date serial 0 stands for. */
  epoch: number;
  rows(fromLine: number): AsyncIterable<Row>;
}

export const SERIAL_EPOCH = -25_569;
export const MAX_COLUMNS = 1000;

export const unreadable = (message: string, needs?: ImportNeed): Refusal =>
  new Refusal(400, 'invalid', message, needs ? { needs } : {});

/** A value as a message shows it: short, on one line, and unable to steer a terminal. */
export function quoted(cell: Cell): string {
  const text = String(cell).replace(/\p{Cc}/gu, ' ');
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}

/** Text with Latin digits and plain spaces, and without direction marks or a spreadsheet's "this is text" mark. */
export function plain(cell: Cell): string {
  let text = String(cell);
  if (/[^ -~]/.test(text)) {
    text = text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\s+/g, ' ');
  }
  return text.trim().replace(/^'|^="(.*)"$/, '$1');
}

/** The form in which headers and keywords are compared: only letters and digits, in one case and spelling. */
export function keyword(cell: Cell): string {
  return plain(cell)
    .toLowerCase()
    .replace(/#/g, 'number')
    .normalize('NFKD')
    .replace(/[^\p{L}\d]|ـ/gu, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي');
}

export const keywords = (list: string): string[] => list.split(',').map(keyword);
