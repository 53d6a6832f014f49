import type { Day } from '@owner-dashboard/shared';
import BetterSqlite from 'better-sqlite3';
import type { Moment } from '@/time/wall-clock';
import { unreadable } from './cells';
import type { Entry } from './entries';

const MAX_RECEIPT_ROWS = 10_000;

/** Rows that make one receipt, or that have no id and look alike. `place` numbers the file's branches. */
export interface Group {
  day: Day;
  place: number;
  id: string;
  entries: Entry[];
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
    begin`);
  private readonly insertEntry = this.db.prepare('insert into entries values (?, ?, ?, ?, ?)');

  clearEntries(): void {
    this.db.exec('delete from entries');
  }

  addEntry({ day, minute }: Moment, spelling: number, entry: Entry): void {
    const id = entry.id ?? `~${minute}/${entry.amount}`;
    this.insertEntry.run(day, spelling, id, entry.till ?? '', JSON.stringify(entry));
  }

  /** Puts the entries in order of day, branch and receipt. `places` gives each spelling's branch. */
  sort(places: readonly number[]): void {
    const insertPlace = this.db.prepare('insert into places values (?, ?)');
    places.forEach((place, spelling) => insertPlace.run(spelling, place));
    // The driver charges by the value, so each row becomes one.
    this.db.exec(`
      create table sorted as
      select format('[%d,%d,%s,%s]', day, place, json_quote(id), entry) as json
      from entries join places using (spelling) order by day, place, id, till, entries.rowid`);
  }

  /** The sorted entries, which can be read more than once. */
  *groups(): Generator<Group> {
    let group: Group | undefined;
    for (const json of this.db
      .prepare<[], string>('select json from sorted order by rowid')
      .pluck()
      .iterate()) {
      const [day, place, id, entry] = JSON.parse(json) as [Day, number, string, Entry];
      if (
        group?.id !== id ||
        group.day !== day ||
        group.place !== place ||
        group.entries[0]?.till !== entry.till
      ) {
        if (group) yield group;
        group = { day, place, id, entries: [] };
      }
      if (group.entries.push(entry) > MAX_RECEIPT_ROWS)
        throw unreadable(
          `More than ${MAX_RECEIPT_ROWS} rows look like the same sale as line ${entry.line}; check the id and time columns.`,
        );
    }
    if (group) yield group;
  }

  close(): void {
    this.db.close();
  }
}
