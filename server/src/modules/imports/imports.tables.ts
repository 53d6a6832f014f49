import type { Day, ImportState } from '@owner-dashboard/shared';
import type { Generated } from 'kysely';

/** What one import said of one sale. Both rows are packed by `journal.ts`. */
export interface JournalRow {
  key: string;
  import_id: number;
  /** The sale as the file has it, or null when `replace` took it away. */
  said: string | null;
  /** The live feed's sale that was stored before, if one was. */
  displaced: string | null;
}

export interface ImportTables {
  imports: {
    id: Generated<number>;
    file_name: string;
    started_at: number;
    state: ImportState;
    percent: number;
    layout: string;
    digest: string;
    /** JSON of its ImportSummary. */
    summary: string;
    /** About how many journal rows it has, for showing an undo's progress. */
    journal_size: number;
    /** The process that is, or last was, working on it. */
    host: string;
    pid: number;
    seen_at: number;
  };
  import_journal: JournalRow;
  /** The days on which an import has sales for a branch. */
  import_days: { day: Day; branch_id: number; import_id: number };
  /** Branches and brands that a file made, and that go when nothing is left in them. */
  imported_branches: { id: number };
  imported_brands: { id: number };
}
