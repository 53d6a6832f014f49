import { posix } from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { MAX_IMPORT_BYTES } from '@owner-dashboard/shared';
import { SaxesParser } from 'saxes';
import { open, type Entry, type Options, type ZipFile } from 'yauzl';
import { Refusal } from '@/refusal';
import {
  MAX_COLUMNS,
  SERIAL_EPOCH,
  tooManyColumns,
  unreadable,
  type Cell,
  type Row,
  type Sheet,
} from './cells';

const MAX_PARTS = 2000;
const MAX_UNPACKED_BYTES = 3 * MAX_IMPORT_BYTES;
/** Shared strings are held in memory; sheets are only streamed. */
const MAX_HELD_BYTES = 64 * 1024 * 1024;
/** Real sheets pack about tenfold. */
const MAX_PACKING = 100;
const MAX_TEXT_RUN = 1024 * 1024;
const MAX_DEPTH = 32;
const EPOCH_1904 = SERIAL_EPOCH + 1462;

const tooLarge = (): Refusal =>
  unreadable(
    'This workbook unpacks to more than can be imported; save it as CSV UTF-8, or export fewer days.',
  );
const damaged = (error?: unknown): Refusal =>
  error instanceof Refusal
    ? error
    : unreadable('This file is not a whole xlsx workbook; export it again, or save it as CSV UTF-8.');

type Attributes = Record<string, string | undefined>;
interface Handlers<Found> {
  open?(name: string, attributes: Attributes): void;
  /** `text` is the element's value: what its `v` or `t` descendants hold. What is returned is yielded. */
  close?(name: string, text: string): Found | undefined;
}

/** Parses one part of the workbook, a chunk at a time. */
async function* parsePart<Found>(
  zip: ZipFile,
  entry: Entry,
  handlers: Handlers<Found>,
): AsyncGenerator<Found> {
  const parser = new SaxesParser();
  const path: string[] = [];
  const ready: Found[] = [];
  let [text, sinceTag] = ['', 0];
  const addText = (more: string): void => {
    if (['v', 't'].includes(path.at(-1) ?? '') && !path.includes('rPh')) text += more;
    if (text.length > MAX_TEXT_RUN) throw tooLarge();
  };
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (path.push(name) > MAX_DEPTH) throw damaged();
    if (name === 'c' || name === 'si') text = '';
    sinceTag = 0;
    handlers.open?.(name, tag.attributes);
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    const name = path.pop() ?? '';
    const found = handlers.close?.(name, text);
    if (found !== undefined) ready.push(found);
  });
  try {
    const stream = await promisify<Entry, Readable>(zip.openReadStream.bind(zip))(entry);
    const decoder = new TextDecoder();
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      if ((sinceTag += chunk.length) > MAX_TEXT_RUN) throw tooLarge();
      parser.write(decoder.decode(chunk, { stream: true }));
      yield* ready.splice(0);
    }
    parser.close();
  } catch (error) {
    throw damaged(error);
  }
}

function cellOf(type: string | undefined, text: string, strings: readonly string[]): Cell {
  if (text === '') return '';
  if (type === 's') return strings[Number(text)] ?? '';
  if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
  return (type ?? 'n') === 'n' && Number.isFinite(Number(text)) ? Number(text) : text;
}

/** A, B, … AA as 0, 1, … 26. */
function columnOf(reference: string): number {
  let number = 0;
  for (const letter of reference) if (letter > '9') number = number * 26 + letter.charCodeAt(0) - 64;
  return number - 1;
}

function sheetRows(zip: ZipFile, entry: Entry, strings: string[], fromLine: number): AsyncGenerator<Row> {
  let row: Row = { line: 0, cells: [] };
  let [column, type]: [number, string | undefined] = [-1, undefined];
  return parsePart(zip, entry, {
    open(name, { r, t }) {
      if (name === 'row') [row, column] = [{ line: Number(r ?? row.line + 1), cells: [] }, -1];
      if (name === 'c') [column, type] = [r ? columnOf(r) : column + 1, t];
    },
    close(name, text) {
      if (name === 'row' && row.line >= fromLine) return row;
      if (name !== 'c' || text === '') return undefined;
      if (column >= MAX_COLUMNS) throw tooManyColumns(row.line);
      while (row.cells.length < column) row.cells.push('');
      row.cells[column] = cellOf(type, text, strings);
      return undefined;
    },
  });
}

/** The sizes checked here can be trusted, because the zip reader fails any part that outgrows its own. */
function listParts(zip: ZipFile): Promise<Map<string, Entry>> {
  if (zip.entryCount > MAX_PARTS) throw tooLarge();
  const parts = new Map<string, Entry>();
  let unpacked = 0;
  return new Promise((resolve, reject) => {
    zip.on('entry', (entry: Entry) => {
      unpacked += entry.uncompressedSize;
      const allowed = Math.max(entry.compressedSize * MAX_PACKING, 10 * MAX_TEXT_RUN);
      if (unpacked > MAX_UNPACKED_BYTES || entry.uncompressedSize > allowed) return reject(tooLarge());
      parts.set(entry.fileName, entry);
      zip.readEntry();
    });
    zip.on('end', () => resolve(parts)).on('error', reject);
    zip.readEntry();
  });
}

async function listSheets(zip: ZipFile): Promise<Sheet[]> {
  const parts = await listParts(zip);
  const read = async (path: string, handlers: Handlers<string>): Promise<string[]> => {
    const entry = parts.get(path);
    if (!entry) throw damaged();
    if (entry.uncompressedSize > MAX_HELD_BYTES) throw tooLarge();
    const found = [];
    for await (const each of parsePart(zip, entry, handlers)) found.push(each);
    return found;
  };

  const paths = new Map<string, string>();
  let stringsPath: string | undefined;
  await read('xl/_rels/workbook.xml.rels', {
    open(_, { Id = '', Type = '', Target = '' }) {
      const path = posix.resolve('/xl', Target).slice(1);
      if (Type.endsWith('/worksheet')) paths.set(Id, path);
      if (Type.endsWith('/sharedStrings')) stringsPath = path;
    },
  });
  const strings = stringsPath
    ? await read(stringsPath, { close: (name, text) => (name === 'si' ? text : undefined) })
    : [];

  const sheets: Sheet[] = [];
  let epoch = SERIAL_EPOCH;
  await read('xl/workbook.xml', {
    open(tag, { date1904 = '', name = '', state = 'visible', 'r:id': id = '' }) {
      if (tag === 'workbookPr' && /^(1|true)$/.test(date1904)) epoch = EPOCH_1904;
      const entry = tag === 'sheet' && state === 'visible' && parts.get(paths.get(id) ?? '');
      if (entry) sheets.push({ name, epoch, rows: (fromLine) => sheetRows(zip, entry, strings, fromLine) });
      if (sheets.length > MAX_PARTS) throw tooLarge();
    },
  });
  return sheets;
}

/** Gives `work` the workbook's visible sheets, which can be read until it ends. */
export async function withWorkbook<Result>(
  file: string,
  work: (sheets: Sheet[]) => Promise<Result>,
): Promise<Result> {
  const refuse = (error: unknown): never => {
    throw damaged(error);
  };
  const zip = await promisify<string, Options, ZipFile>(open)(file, {
    lazyEntries: true,
    autoClose: false,
  }).catch(refuse);
  try {
    return await work(await listSheets(zip).catch(refuse));
  } finally {
    zip.close();
  }
}
