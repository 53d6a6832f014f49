import { toRiyals, type Day, type ImportOptions, type ImportSummary } from '@owner-dashboard/shared';
import { sql } from 'kysely';
import type { AppContext } from '@/context';
import { inBatches } from '@/database/batches';
import type { Database, Db } from '@/database/database';
import { BranchFinder, type BranchName } from '@/modules/company/branch-finder';
import { listBranches, requireCompany } from '@/modules/company/company.repository';
import { previewSaleRows, saleKey } from '@/modules/sales/sale-rows';
import { findSales } from '@/modules/sales/sales.repository';
import { planSales } from '@/modules/sales/sales.service';
import type { SaleRow } from '@/modules/sales/sales.tables';
import { Refusal } from '@/refusal';
import { isoDay } from '@/time/calendar';
import { momentOf } from '@/time/wall-clock';
import { quoted, unreadable } from './reading/cells';
import { assembleSales, type FileSale, type FileSales } from './reading/file-sales';
import { Staging } from './reading/staging';
import { readFile, showingColumns, type ReadFile } from './reading/till-export';
import { loadLayouts } from './runs';

/** One of a file's branches. `id` is null until a new one is made. */
export interface Place {
  name: string;
  id: number | null;
  spelling: BranchName;
}

/** A file that has been read whole and found sound, with what storing it would do. */
export interface CheckedFile extends ReadFile, FileSales {
  places: Place[];
  /** The imports that stood when it was checked. */
  layouts: Map<number, string>;
  /** The branches' days that `replace` has to clear, in order of day. */
  clashes: { branchId: number; day: Day }[];
  summary: ImportSummary;
}

/** Whether a stored sale came from somewhere that a file of this layout cannot be matched against. */
export const isForeign = (
  sale: Pick<SaleRow, 'import_id'>,
  layout: string | undefined,
  layouts: Map<number, string>,
): boolean => sale.import_id === null || layouts.get(sale.import_id) !== layout;

/** The branch for each name, made if new. Making one can change what an earlier name means, so all are asked twice. */
export async function settleBranches(db: Db, spellings: readonly BranchName[]): Promise<number[]> {
  try {
    const finder = await BranchFinder.load(db);
    for (const name of spellings) await finder.findOrCreate(name, 'In this file');
    return spellings.map((name) => finder.find(name, 'In this file')?.id ?? 0);
  } catch (error) {
    throw error instanceof Refusal ? unreadable(error.message, { option: 'brand' }) : error;
  }
}

/** Which names mean one branch shows only by making the new ones, so that is done in a write that is undone. */
async function findPlaces(
  database: Database,
  spellings: BranchName[],
): Promise<{ places: Place[]; numbers: number[] }> {
  const rehearsed = new Error('Rehearsed');
  const found = { places: [] as Place[], numbers: [] as number[] };
  await database
    .write(async (db) => {
      const known = new Set((await listBranches(db)).map(({ id }) => id));
      const ids = await settleBranches(db, spellings);
      const names = new Map((await listBranches(db)).map(({ id, name }) => [id, name]));
      const distinct = [...new Set(ids)];
      found.numbers = ids.map((id) => distinct.indexOf(id));
      found.places = spellings.flatMap((spelling, index) => {
        const id = ids[index] ?? 0;
        return ids.indexOf(id) === index
          ? { name: names.get(id) ?? '', id: known.has(id) ? id : null, spelling }
          : [];
      });
      throw rehearsed;
    })
    .catch((error: unknown) => {
      if (error !== rehearsed) throw error;
    });
  return found;
}

type Unplanned = Omit<CheckedFile, 'clashes' | 'summary'>;

/** For one branch, how many sales that are not void each source holds on each of these days, in order of day. */
async function storedOn(
  db: Db,
  branchId: number,
  days: Day[],
): Promise<(Pick<SaleRow, 'day' | 'import_id'> & { sales: number })[]> {
  const sources = [];
  for (const batch of inBatches(days)) {
    sources.push(
      ...(await db
        .selectFrom('sales')
        .select(['day', 'import_id', sql<number>`sum(1 - voided)`.as('sales')])
        .where('day', 'in', batch)
        .where('branch_id', '=', branchId)
        .groupBy(['day', 'import_id'])
        .orderBy('day')
        .execute()),
    );
  }
  return sources;
}

/** `overlaps` is whether anything, even a void, is stored for the file's branches and days. */
async function findClashes(
  db: Db,
  file: Unplanned,
  replace: boolean,
): Promise<Pick<CheckedFile, 'clashes'> & { removed: number; overlaps: boolean }> {
  const clashes = [];
  let [removed, overlaps] = [0, false];
  for (const [place, { id: branchId, name }] of file.places.entries()) {
    if (branchId === null) continue;
    const sources = await storedOn(db, branchId, [...(file.days.get(place) ?? [])]);
    overlaps ||= sources.length > 0;
    const foreign = sources.filter(
      (source) => source.sales > 0 && isForeign(source, file.layout, file.layouts),
    );
    const [first] = foreign;
    if (first && !replace) {
      const live = foreign.some(({ day, import_id }) => day === first.day && import_id === null);
      throw unreadable(
        `${quoted(name)} already has sales on ${isoDay(first.day)} from ${live ? 'the live feed' : 'a file of another layout'}, which this file could double; replace them, or leave that day out.`,
        { option: 'replace' },
      );
    }
    for (const day of new Set(foreign.map((source) => source.day))) clashes.push({ branchId, day });
    for (const { sales } of foreign) removed += sales;
  }
  return { clashes: clashes.sort((a, b) => a.day - b.day), removed, overlaps };
}

/** Spreadsheets and data tools turn the id 42.0 into 42 and back, and the layout does not show it. */
function otherSpellings(id: string): string[] {
  const whole = /^(\d+)(?:\.0+)?$/.exec(id)?.[1];
  return whole ? [whole, `${whole}.0`, `${whole}.00`].filter((other) => other !== id) : [];
}

/** Refuses sales that look new, but which a file of this layout has stored under another spelling of their id. */
async function refuseRespelled(db: Db, file: Unplanned, sales: FileSale[]): Promise<void> {
  const twins = new Map<string, { sale: FileSale; id: string }>();
  for (const sale of sales) {
    const branchId = file.places[sale.place]?.id ?? null;
    if (branchId === null) continue;
    for (const id of otherSpellings(sale.receipt.id))
      twins.set(saleKey(sale.day, branchId, { ...sale.receipt, id }), { sale, id });
  }
  for (const [key, stored] of await findSales(db, [...twins.keys()])) {
    const twin = twins.get(key);
    if (!twin || isForeign(stored, file.layout, file.layouts)) continue;
    throw unreadable(
      `Receipt ${quoted(twin.sale.receipt.id)} of ${isoDay(twin.sale.day)} is already stored as ${quoted(twin.id)}, so this file would double it; write the ids that way, or undo the earlier import first.`,
    );
  }
}

/** A void is stored, so that an older download cannot revive its sale, but counts only where it cancels one. */
async function countChanges(
  db: Db,
  file: Unplanned,
  overlaps: boolean,
): Promise<Pick<ImportSummary, 'added' | 'updated' | 'unchanged' | 'skipped'>> {
  const counts = { added: 0, updated: 0, unchanged: 0, skipped: file.skipped };
  if (!overlaps) return { ...counts, added: file.count - file.voids, skipped: file.skipped + file.voids };
  const rowOf = await previewSaleRows(db);
  for (const batch of file.batches()) {
    const sales = batch.map(({ day, place, receipt }) => {
      const branchId = file.places[place]?.id ?? null;
      return { day, place, receipt, key: branchId === null ? null : saleKey(day, branchId, receipt) };
    });
    const stored = await findSales(
      db,
      sales.flatMap(({ key }) => key ?? []),
    );
    await refuseRespelled(
      db,
      file,
      sales.filter(({ key }) => !stored.has(key ?? '')),
    );
    for (const { receipt, key } of sales) {
      const found = stored.get(key ?? '');
      const known =
        found && (found.voided || !isForeign(found, file.layout, file.layouts)) ? found : undefined;
      if (receipt.voided && (!known || known.voided)) counts.skipped++;
      else if (!known) counts.added++;
      else for (const fate of planSales([rowOf(receipt, known)], stored).fates) counts[fate]++;
    }
  }
  return counts;
}

async function plan(db: Db, file: Unplanned, options: ImportOptions, today: Day): Promise<CheckedFile> {
  const { clashes, removed, overlaps } = await findClashes(db, file, options.replace ?? false);
  const namesOf = (places: Place[]): string[] =>
    places.map(({ name }) => name).sort((a, b) => a.localeCompare(b, 'en'));
  const future =
    file.last.day > today ? ['Some sales are dated after today; check the order of day and month.'] : [];
  const summary: ImportSummary = {
    ...(await countChanges(db, file, overlaps)),
    removed,
    takings: toRiyals(file.takings),
    firstDay: isoDay(file.firstDay),
    lastDay: isoDay(file.last.day),
    branches: namesOf(file.places),
    newBranches: namesOf(file.places.filter(({ id }) => id === null)),
    columns: file.columns,
    notes: [...file.notes, ...future],
  };
  return { ...file, clashes, summary };
}

/** Reads and checks a whole file, storing nothing, and gives it to `work`. */
export async function withCheckedFile<Result>(
  { database, clock }: AppContext,
  path: string,
  options: ImportOptions,
  work: (file: CheckedFile) => Promise<Result> | Result,
): Promise<Result> {
  const { timeZone } = await database.read(requireCompany);
  const staging = new Staging();
  const check = async (read: ReadFile): Promise<CheckedFile> => {
    const { places, numbers } = await findPlaces(database, read.spellings);
    const file = { ...read, ...assembleSales(read, numbers, options, timeZone, staging), places };
    const today = momentOf(clock(), timeZone).day;
    return database.read(async (db) => plan(db, { ...file, layouts: await loadLayouts(db) }, options, today));
  };
  try {
    const read = await readFile(path, options, timeZone, staging);
    const file = await check(read).catch((error: unknown) => {
      throw showingColumns(error, read);
    });
    return await work(file);
  } finally {
    staging.close();
  }
}
