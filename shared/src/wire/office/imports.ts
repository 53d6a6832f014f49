export const MAX_IMPORT_BYTES = 200 * 1024 * 1024;

/** What a file's columns can be read as: the FIELD of `--column FIELD=HEADER`. */
export const IMPORT_FIELDS = [
  'id',
  'till',
  'branch',
  'brand',
  'date',
  'time',
  'amount',
  'total',
  'tax',
  'tip',
  'discount',
  'quantity',
  'price',
  'item',
  'payment',
  'orderType',
  'deliveryApp',
  'commission',
  'loyalty',
  'type',
  'status',
  'voided',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The header that each field is read from. */
export type ImportColumns = Partial<Record<ImportField, string>>;

export interface ImportOptions {
  /** The branch of every row, for a file with no branch column. */
  branch?: string;
  brand?: string;
  dateOrder?: 'dmy' | 'mdy';
  /** The decimal mark, for a file whose amounts could be read either way, such as 1,250. */
  decimal?: 'point' | 'comma';
  /** Overrides the importer's own choice. An empty header says that the file has no such column. */
  columns?: ImportColumns;
  /** Removes sales that the live feed, or a file of another layout, holds for the file's branches and days. */
  replace?: boolean;
}

/** The option that would let a refused file through. */
export type ImportNeed =
  | { option: 'branch' | 'brand' | 'dateOrder' | 'decimal' | 'replace' }
  | { option: 'columns'; field: ImportField };

/** The body of a 400 from a preview or a start. `headers` and `columns` are there once the file has shown them. */
export interface ImportRefusal {
  error: string;
  message: string;
  needs?: ImportNeed;
  headers?: string[];
  columns?: ImportColumns;
}

/** What an import did or would do, as `import --json` prints it. Counts are of sales; `skipped` is of rows. */
export interface ImportSummary {
  added: number;
  updated: number;
  unchanged: number;
  /** Total rows, repeated headers and other rows that are not sales. */
  skipped: number;
  /** Stored sales that `replace` takes away. */
  removed: number;
  /** The file's total, in riyals. */
  takings: number;
  /** YYYY-MM-DD. */
  firstDay: string;
  lastDay: string;
  branches: string[];
  newBranches: string[];
  columns: ImportColumns;
  /** Sentences on how the file was read, such as how an amount was worked out. */
  notes: string[];
}

/**
 * POST /imports/uploads?name=FILE_NAME, with the file itself as an `application/octet-stream` body.
 * A 413 past MAX_IMPORT_BYTES. An upload is kept for a day, or until it has been imported.
 */
export interface ImportUpload {
  id: string;
}

/** The body of POST /imports/preview and of POST /imports. A large file takes many seconds to answer either. */
export interface ImportRequest {
  uploadId: string;
  options: ImportOptions;
}

/** POST /imports/preview, which stores nothing. */
export interface ImportPreview extends ImportSummary {
  /** Every header in the file, to choose columns from. */
  headers: string[];
}

/** `unfinished` stopped part of the way: import the file again to complete it, or undo it. */
export type ImportState = 'running' | 'finished' | 'unfinished' | 'undoing' | 'undone';

/**
 * POST /imports answers once the file is checked and storing has begun, and POST /imports/{id}/undo once undoing
 * has. GET /imports/{id} is then polled while the state is `running` or `undoing`. One import or undo runs at a
 * time; another is a 409.
 */
export interface ImportRun {
  id: string;
  fileName: string;
  startedAt: string;
  state: ImportState;
  /** How far storing or undoing has got, from 0 to 100. */
  percent: number;
  summary: ImportSummary;
}

/** GET /imports?cursor=, newest first. */
export interface ImportHistory {
  imports: ImportRun[];
  nextCursor: string | null;
}
