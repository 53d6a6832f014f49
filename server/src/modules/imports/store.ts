import type { AppContext } from '@/context';
import { bulkInsert } from '@/database/bulk-insert';
import type { Database, Db } from '@/database/database';
import { listBranches, listBrands, requireCompany } from '@/modules/company/company.repository';
import { recordImportSpans } from '@/modules/sales/feeds';
import { applySaleChanges, findSales } from '@/modules/sales/sales.repository';
import { storeSales } from '@/modules/sales/sales.service';
import { conflict } from '@/refusal';
import { LAST_MINUTE } from '@/time/calendar';
import { momentOf } from '@/time/wall-clock';
import { isForeign, settleBranches, type CheckedFile } from './check';
import { journalRow, writeJournal } from './journal';
import { BATCH_SIZE, type FileSale } from './reading/file-sales';
import { describeRun, inSteps, loadLayouts, takeTurn, thisProcess, type RunRow, type Watcher } from './runs';
import { withdraw } from './undo';

const markDays = bulkInsert('import_days', ['day', 'branch_id', 'import_id'], 'on conflict do nothing');
const markBranches = bulkInsert('imported_branches', ['id']);
const markBrands = bulkInsert('imported_brands', ['id']);

async function makeBranches(db: Db, file: CheckedFile): Promise<number[]> {
  const [branches, brands] = [await listBranches(db), await listBrands(db)];
  await settleBranches(db, file.spellings);
  await markBranches(db, (await listBranches(db)).slice(branches.length));
  await markBrands(db, (await listBrands(db)).slice(brands.length));
  return settleBranches(
    db,
    file.places.map(({ spelling }) => spelling),
  );
}

async function recordSpans(
  db: Db,
  run: RunRow,
  file: CheckedFile,
  branchIds: number[],
  finished: boolean,
): Promise<void> {
  const today = momentOf(run.started_at, (await requireCompany(db)).timeZone).day;
  // A file taken before its last day was over covers that day only as far as its last sale.
  const cut = finished && file.last.day >= today ? file.last.minute : LAST_MINUTE;
  const spans = branchIds.map((branchId) => ({ branchId, from: file.firstDay, to: file.last.day, cut }));
  await recordImportSpans(db, run.id, spans, finished);
}

async function begin(
  db: Db,
  file: CheckedFile,
  fileName: string,
  now: number,
): Promise<{ run: RunRow; branchIds: number[] }> {
  await takeTurn(db);
  if ([...(await loadLayouts(db)).keys()].join() !== [...file.layouts.keys()].join())
    throw conflict('Another import or undo ran while this file was being checked; try again.');
  const run = await db
    .insertInto('imports')
    .values({
      file_name: fileName,
      started_at: now,
      state: 'running',
      percent: 0,
      layout: file.layout,
      digest: file.digest,
      summary: JSON.stringify(file.summary),
      journal_size: file.count + file.summary.removed,
      ...thisProcess(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const branchIds = await makeBranches(db, file);
  await recordSpans(db, run, file, branchIds, false);
  return { run, branchIds };
}

/** The keys of the sales that `replace` takes away, a write's worth at a time. */
async function* foreignKeys(database: Database, file: CheckedFile): AsyncGenerator<string[]> {
  const keys: string[] = [];
  for (const { branchId, day } of file.clashes) {
    const sales = await database.read((db) =>
      db
        .selectFrom('sales')
        .select(['key', 'import_id'])
        .where((where) => where.and({ day, branch_id: branchId }))
        .execute(),
    );
    for (const sale of sales) if (isForeign(sale, file.layout, file.layouts)) keys.push(sale.key);
    while (keys.length >= BATCH_SIZE) yield keys.splice(0, BATCH_SIZE);
  }
  if (keys.length > 0) yield keys;
}

async function removeSales(db: Db, importId: number, keys: string[]): Promise<void> {
  const sales = [...(await findSales(db, keys)).values()].filter(({ voided }) => !voided);
  await applySaleChanges(
    db,
    sales.map((before) => ({ before, after: null })),
  );
  await writeJournal(
    db,
    sales.map((sale) => journalRow(importId, sale.key, null, sale)),
  );
}

async function storeBatch(db: Db, run: RunRow, file: CheckedFile, batch: FileSale[]): Promise<void> {
  const sales = batch.map(({ place, receipt }) => Object.assign(receipt, file.places[place]?.spelling));
  const { rows, stored } = await storeSales(db, sales, { receivedAt: run.started_at, importId: run.id });
  await writeJournal(
    db,
    rows.map((row) => journalRow(run.id, row.key, row, stored.get(row.key))),
  );
  // A batch is in order of day and branch.
  const firsts = rows.filter(
    (row, at) => row.day !== rows[at - 1]?.day || row.branch_id !== rows[at - 1]?.branch_id,
  );
  await markDays(
    db,
    firsts.map(({ day, branch_id }) => ({ day, branch_id, import_id: run.id })),
  );
}

/** Earlier tries at the same sales for the same branches, which stopped part of the way. */
async function abandonedTries(db: Db, run: RunRow, branchIds: number[]): Promise<RunRow[]> {
  const elsewhere = db.selectFrom('import_spans').select('import_id').where('branch_id', 'not in', branchIds);
  return db
    .selectFrom('imports')
    .selectAll()
    .where((where) => where.and({ state: 'unfinished', digest: run.digest }))
    .where('id', 'not in', elsewhere)
    .execute();
}

/** Stores a checked file in small writes, so that live sales and polls carry on beside it. */
export async function storeFile(
  { database, clock }: AppContext,
  file: CheckedFile,
  fileName: string,
  watcher: Watcher = {},
): Promise<void> {
  const { run, branchIds } = await database.write((db) => begin(db, file, fileName, clock()));
  watcher.onStart?.(describeRun(run));
  await inSteps(database, run.id, watcher, async (step) => {
    let done = 0;
    const after = (count: number): number => (100 * (done += count)) / run.journal_size;
    for await (const keys of foreignKeys(database, file))
      await step((db) => removeSales(db, run.id, keys), after(keys.length));
    for (const batch of file.batches())
      await step((db) => storeBatch(db, run, file, batch), after(batch.length));

    // This run now holds all that those tries stored, and takes their place in the history.
    for (const earlier of await database.read((db) => abandonedTries(db, run, branchIds))) {
      await withdraw(
        database,
        earlier,
        (work) => step(work),
        (db) => db.deleteFrom('imports').where('id', '=', earlier.id).execute(),
      );
    }
    await step(async (db) => {
      await recordSpans(db, run, file, branchIds, true);
      await db
        .updateTable('imports')
        .set({ state: 'finished', percent: 100 })
        .where('id', '=', run.id)
        .execute();
    });
  });
}
