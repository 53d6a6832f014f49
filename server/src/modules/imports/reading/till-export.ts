import type { ImportColumns, ImportOptions } from '@owner-dashboard/shared';
import { Refusal } from '@/refusal';
import { columnNames, matchColumns, MONEY_FIELDS, settleColumns, type Columns } from './columns';
import { stageRows, type StagedRows } from './stage-rows';
import type { Staging } from './staging';
import { withTable } from './table';
import { headerKey } from './vocabulary';

/** A file's rows, read and staged. */
export interface ReadFile extends Omit<StagedRows, 'paddedIds'> {
  headers: string[];
  columns: ImportColumns;
  /** Equal for files whose sales can be matched one to one. */
  layout: string;
}

function layoutOf(columns: ImportColumns, paddedIds: boolean): string {
  // With ids, reading the amount from another column corrects sales. Without, it would add them again.
  const free: readonly string[] = columns.id ? MONEY_FIELDS : [];
  const fixed = Object.entries(columns).filter(([field]) => !free.includes(field));
  return JSON.stringify([paddedIds, fixed.map(([field, header]) => [field, headerKey(header)])]);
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
    const { headers } = table;
    let columns: Columns | undefined;
    try {
      columns = matchColumns(headers, options.columns ?? {});
      const amountNote = settleColumns(columns, headers, options);
      const { paddedIds, notes, ...staged } = await stageRows(table, columns, options, timeZone, staging);
      const names = columnNames(columns, headers);
      return {
        ...staged,
        headers,
        columns: names,
        layout: layoutOf(names, paddedIds),
        notes: [amountNote, ...notes],
      };
    } catch (error) {
      throw showingColumns(error, {
        headers,
        columns: columnNames(columns ?? matchColumns(headers, {}), headers),
      });
    }
  });
}
