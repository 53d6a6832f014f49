import type { AppContext } from '@/context';
import type { Database, Db } from '@/database/database';
import { recordImportSpans } from '@/modules/sales/feeds';
import { applySaleChanges, findSales, type SaleChange } from '@/modules/sales/sales.repository';
import type { SaleRow } from '@/modules/sales/sales.tables';
import { conflict } from '@/refusal';
import { isForeign } from './check';
import type { JournalRow } from './imports.tables';
import { journalKeys, journalRow, replay, takeHistories, writeJournal } from './journal';
import { BATCH_SIZE } from './reading/file-sales';
import {
  describeRun,
  inSteps,
  loadLayouts,
  requireRun,
  takeTurn,
  thisProcess,
  type RunRow,
  type Step,
  type Watcher,
} from './runs';

/** Finds the later import, if any, that fills a sale's branch and day in another layout. */
async function supplanters(
  db: Db,
  importId: number,
  sales: SaleRow[],
  layouts: Map<number, string>,
): Promise<(sale: SaleRow) => number | undefined> {
  if (sales.length === 0) return () => undefined;
  const later = await db
    .selectFrom('import_days')
    .selectAll()
    .where('day', 'in', [...new Set(sales.map(({ day }) => day))])
    .where('import_id', '>', importId)
    .orderBy('import_id')
    .execute();
  return (sale) =>
    later.find(
      ({ day, branch_id, import_id }) =>
        day === sale.day && branch_id === sale.branch_id && isForeign(sale, layouts.get(import_id), layouts),
    )?.import_id;
}

async function withdrawBatch(
  db: Db,
  importId: number,
  keys: string[],
  layouts: Map<number, string>,
): Promise<void> {
  const stored = await findSales(db, keys);
  const handedOn: JournalRow[] = [];
  const changes: SaleChange[] = [];
  const returning: SaleRow[] = [];
  for (const [key, history] of await takeHistories(db, importId, keys)) {
    const place = history.findIndex((row) => row.import_id === importId);
    const [own, next] = [history[place], history[place + 1]];
    if (own?.displaced && next) handedOn.push({ ...next, displaced: next.displaced ?? own.displaced });
    const before = stored.get(key) ?? null;
    // What the live feed has sent since is not the import's to take back.
    if (before?.import_id === null) continue;
    const after = replay(history, importId);
    if (after && !after.voided && !next) returning.push(after);
    else if (before?.import_id !== after?.import_id) changes.push({ before, after });
  }

  // A replaced sale stays away while a later import stands in for it, and returns when that one is undone.
  const supplanterOf = await supplanters(db, importId, returning, layouts);
  for (const sale of returning) {
    const supplanter = supplanterOf(sale);
    if (supplanter) handedOn.push(journalRow(supplanter, sale.key, null, sale));
    changes.push({ before: stored.get(sale.key) ?? null, after: supplanter ? null : sale });
  }
  await writeJournal(db, handedOn);
  await applySaleChanges(db, changes);
}

/** Removes what files made and nothing uses now. A branch with sales has a live feed or an import's span. */
async function dropUnusedBranches(db: Db): Promise<void> {
  let unused = db.deleteFrom('branches').where('id', 'in', db.selectFrom('imported_branches').select('id'));
  for (const table of ['import_spans', 'costs', 'inbox_items'] as const)
    unused = unused.where(
      'id',
      'not in',
      db.selectFrom(table).select('branch_id').where('branch_id', 'is not', null),
    );
  await unused
    .where('id', 'not in', db.selectFrom('branch_feeds').select('branch_id').where('live', '=', 1))
    .execute();
  await db
    .deleteFrom('brands')
    .where('id', 'in', db.selectFrom('imported_brands').select('id'))
    .where('id', 'not in', db.selectFrom('branches').select('brand_id'))
    .execute();
}

/** Leaves the sales as they would be had an import never run. `finish` shares the last write. */
export async function withdraw(
  database: Database,
  run: RunRow,
  step: Step,
  finish: (db: Db) => Promise<unknown>,
): Promise<void> {
  const layouts = await database.read(loadLayouts);
  for (let done = 0, last = ''; ;) {
    const keys = await database.read((db) => journalKeys(db, run.id, last, BATCH_SIZE));
    if (keys.length === 0) break;
    await step(
      (db) => withdrawBatch(db, run.id, keys, layouts),
      (100 * (done += keys.length)) / run.journal_size,
    );
    last = keys.at(-1) ?? last;
  }
  await step(async (db) => {
    await db.deleteFrom('import_days').where('import_id', '=', run.id).execute();
    await recordImportSpans(db, run.id, [], false);
    await dropUnusedBranches(db);
    await finish(db);
  });
}

async function begin(db: Db, id: number | null): Promise<RunRow> {
  const run = await requireRun(db, id);
  if (run.state === 'undone') throw conflict('This import has been undone already.');
  await takeTurn(db);
  const values = { state: 'undoing', percent: 0, ...thisProcess() } as const;
  await db.updateTable('imports').set(values).where('id', '=', run.id).execute();
  const spans = await db
    .selectFrom('import_spans')
    .select(['branch_id as branchId', 'first_day as from', 'last_day as to', 'last_minute as cut'])
    .where('import_id', '=', run.id)
    .execute();
  await recordImportSpans(db, run.id, spans, false);
  return { ...run, ...values };
}

export async function undoImport(
  { database }: AppContext,
  id: number | null,
  watcher: Watcher = {},
): Promise<void> {
  const run = await database.write((db) => begin(db, id));
  watcher.onStart?.(describeRun(run));
  await inSteps(database, run.id, watcher, (step) =>
    withdraw(database, run, step, (db) =>
      db.updateTable('imports').set({ state: 'undone', percent: 100 }).where('id', '=', run.id).execute(),
    ),
  );
}
