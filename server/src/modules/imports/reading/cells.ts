import { toLatinDigits, type ImportNeed } from '@owner-dashboard/shared';
import { LRUCache } from 'lru-cache';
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
export const LINE_BREAK = /\r\n|\r|\n/;

export const unreadable = (message: string, needs?: ImportNeed): Refusal =>
  new Refusal(400, 'invalid', message, needs ? { needs } : {});

export const tooManyColumns = (line: number): Refusal =>
  unreadable(`Line ${line} has more than ${MAX_COLUMNS} columns.`);

/** A value as a message shows it: short, on one line, and unable to steer a terminal. */
export function quoted(cell: Cell): string {
  const text = String(cell).replace(/\p{Cc}/gu, ' ');
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}

/** Text with Latin digits and plain spaces, and without direction marks or a spreadsheet's "this is text" mark. */
export function plain(cell: Cell): string {
  let text = String(cell);
  if (/[^ -~]/.test(text))
    text = toLatinDigits(text.normalize('NFKC'))
      .replace(/\p{Cf}/gu, '')
      .replace(/\s+/g, ' ');
  text = text.trim();
  return text[0] === "'" || text[0] === '=' ? text.replace(/^'|^="(.*)"$/, '$1') : text;
}

/** Keeps recent answers, since a file has a million rows but few dates and words. */
export function remembering<Key extends Cell, Answer>(read: (key: Key) => Answer): (key: Key) => Answer {
  const known = new LRUCache<Key, [Answer]>({ max: 2000 });
  return (key) => {
    let answer = known.get(key);
    if (!answer) known.set(key, (answer = [read(key)]));
    return answer[0];
  };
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
