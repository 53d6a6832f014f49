import { isDeepStrictEqual } from 'node:util';
import type { ImportOptions } from '@owner-dashboard/shared';
import type { BranchName } from '@/modules/company/branch-finder';
import { Refusal } from '@/refusal';
import { momentOf } from '@/time/wall-clock';
import { plain, unreadable, type Row } from './cells';
import { needsColumn, type Columns } from './columns';
import { EntryReader } from './entries';
import type { Staging } from './staging';
import { Survey, type Findings } from './survey';
import type { Table } from './table';

const MAX_BRANCH_NAMES = 1000;

export interface StagedRows extends Findings {
  /** Each way in which the file names a branch. */
  spellings: BranchName[];
  skipped: number;
}

/** One try at staging a file's rows. A refusal is held back, since a later row may show that it was a misreading. */
class Attempt {
  readonly spellings: BranchName[] = [];
  skipped = 0;
  refusal: Refusal | undefined;
  private readonly numbers = new Map<string, number>();

  constructor(
    readonly reader: EntryReader,
    private readonly timeZone: string,
    private readonly staging: Staging,
  ) {
    staging.clearEntries();
  }

  add(row: Row): void {
    if (this.refusal || row.cells.every((cell) => plain(cell) === '')) return;
    try {
      const read = this.reader.read(row);
      if (read)
        this.staging.addEntry(momentOf(read.entry.at, this.timeZone), this.numberOf(read.place), read.entry);
      else this.skipped++;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.refusal = error;
    }
  }

  private numberOf(place: BranchName): number {
    const name = `${place.brand ?? ''}\0${place.branch}`;
    let number = this.numbers.get(name);
    if (number === undefined) this.numbers.set(name, (number = this.spellings.push(place) - 1));
    if (number >= MAX_BRANCH_NAMES)
      throw needsColumn(
        'branch',
        `The file names more than ${MAX_BRANCH_NAMES} branches; check which column holds the branch.`,
      );
    return number;
  }
}

/**
 * Reads every row by the habits that the whole file shows, and leaves only the usable id in `columns`.
 * Reading starts again whenever a row changes a habit. The first rows settle most, so a file is parsed about once.
 */
export async function stageRows(
  table: Table,
  columns: Columns,
  options: ImportOptions,
  timeZone: string,
  staging: Staging,
): Promise<StagedRows> {
  const survey = new Survey(table, columns, options);
  const tryReading = async (): Promise<Attempt> => {
    const habits = survey.habits();
    const reader = new EntryReader(table, { ...columns, id: habits.id }, habits, options, timeZone);
    const attempt = new Attempt(reader, timeZone, staging);
    for await (const row of table.rows()) {
      if (survey.see(row) && !isDeepStrictEqual(survey.habits(), habits)) break;
      attempt.add(row);
    }
    return isDeepStrictEqual(survey.habits(), habits) ? attempt : tryReading();
  };

  const { refusal, spellings, skipped, reader } = await tryReading();
  const { paddedIds, notes } = survey.finish();
  columns.id = survey.habits().id;
  if (refusal) throw refusal;
  if (spellings.length === 0)
    throw unreadable('The file has headers but no sales; check the dates of the export.');
  if (reader.rounded > 0) notes.push(`Amounts rounded to the nearest dirham: ${reader.rounded}.`);
  return { paddedIds, notes, spellings, skipped };
}
