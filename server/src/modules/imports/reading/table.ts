import { open } from 'node:fs/promises';
import { MAX_IMPORT_BYTES, type ImportColumns } from '@owner-dashboard/shared';
import { codeOf } from '@/failure';
import { Refusal } from '@/refusal';
import {
  LINE_BREAK,
  MAX_COLUMNS,
  plain,
  quoted,
  tooManyColumns,
  unreadable,
  type Row,
  type Sheet,
} from './cells';
import { csvSheets } from './csv';
import { headerKey, HEADERS } from './vocabulary';
import { withWorkbook } from './xlsx';

/** How far down a file its header may be, under titles and filters. */
const HEADER_WITHIN = 50;
const KNOWN = new Set(Object.values(HEADERS).flat());

/** The rows under a file's header. They can be read more than once. */
export interface Table {
  headers: string[];
  epoch: number;
  rows(): AsyncIterable<Row>;
}

interface Candidate {
  sheet: Sheet;
  row: Row;
  keys: string[];
  score: number;
}

export const fileTooLarge = (): Refusal =>
  new Refusal(413, 'too_large', 'A file can be at most 200 MB; export fewer days at a time.');

export const notUnicode = (line: number): Refusal =>
  unreadable(`Line ${line} has text that is not UTF-8; save the file as "CSV UTF-8" or as xlsx.`);

/** The row with the most headers that we know or were told of; failing that, the first of the widest. */
async function findHeader(
  sheet: Sheet,
  named: ReadonlySet<string>,
): Promise<Candidate | Refusal | undefined> {
  let best: Candidate | undefined;
  try {
    for await (const row of sheet.rows(1)) {
      if (row.line > HEADER_WITHIN) break;
      const keys = row.cells.slice(0, MAX_COLUMNS).map((cell) => headerKey(String(cell)));
      const filled = keys.filter(Boolean);
      const score =
        new Set(filled.filter((key) => KNOWN.has(key) || named.has(key))).size +
        filled.length / (MAX_COLUMNS + 1);
      const beats =
        score >= 1 ? Math.floor(score) > Math.floor(best?.score ?? 0) : score > (best?.score ?? 0);
      if (filled.length > 1 && beats) best = { sheet, row, keys, score };
    }
  } catch (error) {
    // A wrong delimiter can make sound quoting look broken. The right one meets a real fault again later.
    if (!(error instanceof Refusal)) throw error;
    return best ?? error;
  }
  return best;
}

async function chooseTable(sheets: Sheet[], chosen: ImportColumns): Promise<Table> {
  const named = new Set(Object.values(chosen).map(headerKey));
  const results = [];
  for (const sheet of sheets) results.push(await findHeader(sheet, named));
  const found = results.flatMap((result) => (result instanceof Refusal ? [] : (result ?? [])));
  const [best, ...others] = found.sort((a, b) => b.score - a.score);
  if (!best) {
    throw (
      results.find((result) => result instanceof Refusal) ??
      unreadable(
        'This file has no row of column headers; export the sales as CSV UTF-8 or xlsx, with headers.',
      )
    );
  }
  const has = ({ keys }: Candidate, names: string[]): boolean => keys.some((key) => names.includes(key));
  const rival = others.find(
    (other) =>
      other.sheet.name &&
      has(other, HEADERS.date) &&
      has(other, [...HEADERS.amount, ...HEADERS.total, ...HEADERS.price]),
  );
  if (rival) {
    throw unreadable(
      `The sheets ${quoted(best.sheet.name)} and ${quoted(rival.sheet.name)} both look like sales; save the one to import as a file of its own.`,
    );
  }
  const { sheet, row, score } = best;
  if (row.cells.length > MAX_COLUMNS) throw tooManyColumns(row.line);
  const text = row.cells.join();
  if (text.includes('\0') || (score < 2 && text.includes('\uFFFD'))) throw notUnicode(row.line);
  const firstLine = row.line + (sheet.name ? 1 : text.split(LINE_BREAK).length);
  return { headers: row.cells.map(plain), epoch: sheet.epoch, rows: () => sheet.rows(firstLine) };
}

async function signatureOf(file: string): Promise<string> {
  const handle = await open(file).catch((error: unknown) => {
    throw unreadable(`Cannot read ${file} (${codeOf(error)}); check its name.`);
  });
  try {
    const stats = await handle.stat();
    if (!stats.isFile()) throw unreadable(`${file} is not a file; name the till's CSV or xlsx export.`);
    if (stats.size > MAX_IMPORT_BYTES) throw fileTooLarge();
    return (await handle.read(Buffer.alloc(4), 0, 4, 0)).buffer.toString('hex');
  } finally {
    await handle.close();
  }
}

export async function withTable<Result>(
  file: string,
  chosen: ImportColumns,
  work: (table: Table) => Promise<Result>,
): Promise<Result> {
  const signature = await signatureOf(file);
  if (signature.startsWith('1f8b')) throw unreadable('This file is compressed; unzip it first.');
  if (signature === 'd0cf11e0')
    throw unreadable('This is an old or password-protected Excel file; save it as xlsx or CSV UTF-8.');
  const read = async (sheets: Sheet[]): Promise<Result> => work(await chooseTable(sheets, chosen));
  return signature === '504b0304' ? withWorkbook(file, read) : read(csvSheets(file));
}
