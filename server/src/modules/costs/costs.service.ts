import {
  toRiyals,
  type CostCategory,
  type Day,
  type Dirhams,
  type OfficeCost,
} from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { checkBranchId } from '@/modules/company/branch-check';
import { BranchFinder, type BranchName } from '@/modules/company/branch-finder';
import { loadDirectory } from '@/modules/company/directory';
import { notFound } from '@/refusal';
import { isoDay } from '@/time/calendar';
import { deleteCost, findRecords, insertCost, updateCost, type CostValues } from './costs.repository';
import type { CostRow } from './costs.tables';

interface Cost {
  date: Day;
  category: CostCategory;
  amount: Dirhams;
}

/** A checked cost from the restaurant system. */
export type CostRecord = Cost & Partial<BranchName> & { id: string };

/** A checked cost from Head Office. */
export type EnteredCost = Cost & { branchId: number | null };

const GONE = 'That cost no longer exists.';

const valuesOf = ({ date, category, amount }: Cost, branchId: number | null): CostValues => ({
  branch_id: branchId,
  day: date,
  category,
  amount,
});

/** Stores a batch in the caller's write. Sending a cost again replaces it. */
export async function storeCosts(
  db: Db,
  costs: readonly CostRecord[],
): Promise<{ added: number; updated: number; unchanged: number }> {
  const outcome = { added: 0, updated: 0, unchanged: 0 };
  const finder = await BranchFinder.load(db);
  const stored = await findRecords(
    db,
    costs.map(({ id }) => id),
  );
  for (const [index, cost] of costs.entries()) {
    const { id, branch, brand } = cost;
    const branchId = branch ? await finder.findOrCreate({ branch, brand }, `costs[${index}].branch`) : null;
    const values = valuesOf(cost, branchId);
    const known = stored.get(id);
    if (!known) {
      stored.set(id, await insertCost(db, id, values));
      outcome.added++;
    } else if ((Object.keys(values) as (keyof CostValues)[]).some((key) => values[key] !== known[key])) {
      await updateCost(db, known.id, values);
      stored.set(id, { ...known, ...values });
      outcome.updated++;
    } else {
      outcome.unchanged++;
    }
  }
  return outcome;
}

export async function enterCost(db: Db, cost: EnteredCost): Promise<CostRow> {
  await checkBranchId(db, cost.branchId);
  return insertCost(db, null, valuesOf(cost, cost.branchId));
}

export async function correctCost(db: Db, id: number | null, cost: EnteredCost): Promise<CostRow> {
  await checkBranchId(db, cost.branchId);
  const row = id !== null && (await updateCost(db, id, valuesOf(cost, cost.branchId)));
  if (!row) throw notFound(GONE);
  return row;
}

export async function removeCost(db: Db, id: number | null): Promise<void> {
  if (id === null || !(await deleteCost(db, id))) throw notFound(GONE);
}

/** Turns stored costs into Head Office's. */
export async function costView(db: Db): Promise<(row: CostRow) => OfficeCost> {
  const { branches } = await loadDirectory(db, 'en');
  return (row) => ({
    id: String(row.id),
    recordId: row.record_id,
    branchId: row.branch_id === null ? null : String(row.branch_id),
    branchName: branches.find(({ id }) => id === row.branch_id)?.label ?? null,
    date: isoDay(row.day),
    category: row.category,
    amount: toRiyals(row.amount),
  });
}
