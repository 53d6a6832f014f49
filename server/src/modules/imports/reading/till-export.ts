import { createHash } from 'node:crypto';
import type { Day, Dirhams, ImportColumns, ImportOptions } from '@owner-dashboard/shared';
import type { BranchName } from '@/modules/company/branch-finder';
import { Refusal } from '@/refusal';
import { momentOf, type Moment } from '@/time/wall-clock';
import { plain, quoted, unreadable } from './cells';
import { columnNames, matchColumns, MONEY_FIELDS, needsColumn, settleColumns, type Columns } from './columns';
import { EntryReader } from './entries';
import { numberedReceipts, refusePastedTwice, repeatsOneAmount, twinReceipts } from './receipts';
import type { Staging } from './staging';
import { survey } from './survey';
import { withTable, type Table } from './table';
import { headerKey } from './vocabulary';

const MAX_BRANCH_NAMES = 1000;
/** Sales in one write: few enough that a live sale never waits long behind it. */
export const BATCH_SIZE = 768;

/** A file's rows, read and staged. */
export interface ReadFile {
  headers: string[];
  columns: ImportColumns;
  /** Equal for files whose sales can be matched one to one. */
  layout: string;
  /** Each way in which the file names a branch. */
  spellings: BranchName[];
  skipped: number;
  notes: string[];
}

/** What a file's sales add up to. */
export interface FileTotals {
  count: number;
  takings: Dirhams;
  firstDay: Day;
  last: Moment;
  /** The days on which each of the file's branches has a sale. */
  days: Map<number, Set<Day>>;
  /** Equal for files that hold the same sales. */
  digest: string;
}

function layoutOf(columns: ImportColumns, paddedIds: boolean): string {
  // With ids, reading the amount from another column corrects sales. Without, it would add them again.
  const free: readonly string[] = columns.id ? MONEY_FIELDS : [];
  const fixed = Object.entries(columns).filter(([field]) => !free.includes(field));
  return JSON.stringify([paddedIds, fixed.map(([field, header]) => [field, headerKey(header)])]);
}

async function stageRows(
  table: Table,
  columns: Columns,
  options: ImportOptions,
  timeZone: string,
  staging: Staging,
): Promise<ReadFile> {
  const amountNote = settleColumns(columns, table.headers, options);
  const habits = await survey(table, columns, options);
  columns.id = habits.id;
  const reader = new EntryReader(table, columns, habits, options, timeZone);
  const numbers = new Map<string, number>();
  const spellings: BranchName[] = [];
  let skipped = 0;
  for await (const row of table.rows()) {
    if (row.cells.every((cell) => plain(cell) === '')) continue;
    const read = reader.read(row);
    if (!read) {
      skipped++;
      continue;
    }
    const name = `${read.place.brand ?? ''}\0${read.place.branch}`;
    let spelling = numbers.get(name);
    if (spelling === undefined) numbers.set(name, (spelling = spellings.push(read.place) - 1));
    if (spellings.length > MAX_BRANCH_NAMES)
      throw needsColumn(
        'branch',
        `The file names more than ${MAX_BRANCH_NAMES} branches; check which column holds the branch.`,
      );
    staging.addEntry(momentOf(read.entry.at, timeZone), spelling, read.entry);
  }
  if (spellings.length === 0)
    throw unreadable('The file has headers but no sales; check the dates of the export.');

  const names = columnNames(columns, table.headers);
  const notes = [amountNote, ...habits.notes];
  if (reader.rounded > 0) notes.push(`Amounts rounded to the nearest dirham: ${reader.rounded}.`);
  return {
    headers: table.headers,
    columns: names,
    layout: layoutOf(names, habits.paddedIds),
    spellings,
    skipped,
    notes,
  };
}

/** Adds what is known of a file to a refusal, so that Head Office can offer its columns. */
export function showingColumns(
  error: unknown,
  { headers, columns }: Pick<ReadFile, 'headers' | 'columns'>,
): unknown {
  if (error instanceof Refusal) Object.assign(error.extra, { headers, columns });
  return error;
}

export function readFile(
  file: string,
  options: ImportOptions,
  timeZone: string,
  staging: Staging,
): Promise<ReadFile> {
  return withTable(file, options.columns ?? {}, async (table) => {
    let columns: Columns | undefined;
    try {
      columns = matchColumns(table.headers, options.columns ?? {});
      return await stageRows(table, columns, options, timeZone, staging);
    } catch (error) {
      const { headers } = table;
      throw showingColumns(error, {
        headers,
        columns: columnNames(columns ?? matchColumns(headers, {}), headers),
      });
    }
  });
}

/** Makes the staged rows into sales. `places` gives the branch that each spelling means. */
export function assembleSales(
  { columns }: ReadFile,
  places: number[],
  options: ImportOptions,
  timeZone: string,
  staging: Staging,
): FileTotals {
  const itemised = Boolean(columns.item ?? columns.price);
  const days = new Map(places.map((place) => [place, new Set<Day>()]));
  const digest = createHash('sha256');
  const sums = { count: 0, takings: 0, firstDay: Infinity };
  let lastAt = 0;
  const repeats: { line?: number; disproved: boolean } = {
    disproved: Boolean(columns.price ?? options.columns?.amount ?? options.columns?.total),
  };
  staging.assemble(places, BATCH_SIZE, ({ day, place, id, entries }) => {
    refusePastedTwice(entries);
    const numbered = entries[0]?.id !== undefined;
    const repeated = numbered && !repeats.disproved ? repeatsOneAmount(entries) : null;
    if (repeated) repeats.line ??= entries[0]?.line;
    if (repeated === false) repeats.disproved = true;
    const receipts = numbered ? numberedReceipts(id, entries, itemised) : twinReceipts(id, entries);
    days.get(place)?.add(day);
    sums.firstDay = Math.min(sums.firstDay, day);
    for (const { at, total, voided } of receipts) {
      sums.count++;
      if (!voided) sums.takings += total;
      lastAt = Math.max(lastAt, at);
      digest.update(`${day} ${id} ${total}\n`);
    }
    return receipts;
  });
  if (repeats.line && !repeats.disproved) {
    throw needsColumn(
      'amount',
      `From line ${repeats.line}, every item of a receipt has the same ${quoted(columns.amount ?? columns.total ?? '')}, which may be the whole receipt's; choose the column that holds each item's own amount.`,
    );
  }
  return { ...sums, last: momentOf(lastAt, timeZone), days, digest: digest.digest('hex') };
}
