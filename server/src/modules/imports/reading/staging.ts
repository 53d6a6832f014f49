import type { Day } from '@owner-dashboard/shared';
import BetterSqlite from 'better-sqlite3';
import type { Moment } from '@/time/wall-clock';
import { unreadable } from './cells';
import type { Entry } from './entries';
import type { Receipt } from './receipts';

const MAX_RECEIPT_ROWS = 10_000;

/** Rows that make one receipt, or that have no id and look alike. `place` numbers the file's branches. */
export interface Group {
  day: Day;
  place: number;
  id: string;
  entries: Entry[];
}

export interface StagedSale {
  day: Day;
  place: number;
  receipt: Receipt;
}

/**
 * A scratch database that brings a receipt's rows together, however far apart they are, without holding the
 * file in memory. SQLite removes it when it is closed or the process dies.
 */
export class Staging {
  private readonly db = new BetterSqlite('').exec(`
    pragma journal_mode = off;
    create table entries (day integer, spelling integer, id text, till text, entry text);
    create table places (spelling integer primary key, place integer);
    create table sales (batch text);
    begin`);
  private readonly insertEntry = this.db.prepare('insert into entries values (?, ?, ?, ?, ?)');

  addEntry({ day, minute }: Moment, spelling: number, entry: Entry): void {
    const id = entry.id ?? `~${minute}/${entry.amount}`;
    this.insertEntry.run(day, spelling, id, entry.till ?? '', JSON.stringify(entry));
  }

  /** Turns every group into sales, in order of day and branch. `places` gives each spelling's branch. */
  assemble(places: readonly number[], batchSize: number, salesOf: (group: Group) => Receipt[]): void {
    const insertPlace = this.db.prepare('insert into places values (?, ?)');
    places.forEach((place, spelling) => insertPlace.run(spelling, place));
    // Writing one table while reading another is safe, though the driver forbids it by default.
    this.db.unsafeMode();
    const insertBatch = this.db.prepare('insert into sales values (?)');
    let [batch, weight]: [StagedSale[], number] = [[], 0];
    const flush = (): void => {
      if (batch.length > 0) insertBatch.run(JSON.stringify(batch));
      [batch, weight] = [[], 0];
    };
    for (const group of this.groups()) {
      for (const receipt of salesOf(group)) {
        batch.push({ day: group.day, place: group.place, receipt });
        weight += Math.max(1, (receipt.lines?.length ?? 0) / 2);
        if (weight >= batchSize) flush();
      }
    }
    flush();
  }

  private *groups(): Generator<Group> {
    const rows = this.db
      .prepare<[], [Day, number, string, string, string]>(
        'select day, place, id, till, entry from entries join places using (spelling) order by 1, 2, 3, 4, entries.rowid',
      )
      .raw();
    let group: (Group & { till: string }) | undefined;
    for (const [day, place, id, till, json] of rows.iterate()) {
      if (group?.id !== id || group.day !== day || group.place !== place || group.till !== till) {
        if (group) yield group;
        group = { day, place, id, till, entries: [] };
      }
      const entry = JSON.parse(json) as Entry;
      if (group.entries.push(entry) > MAX_RECEIPT_ROWS)
        throw unreadable(
          `More than ${MAX_RECEIPT_ROWS} rows look like the same sale as line ${entry.line}; check the id and time columns.`,
        );
    }
    if (group) yield group;
  }

  *batches(): Generator<StagedSale[]> {
    for (const json of this.db
      .prepare<[], string>('select batch from sales order by rowid')
      .pluck()
      .iterate())
      yield JSON.parse(json) as StagedSale[];
  }

  close(): void {
    this.db.close();
  }
}
