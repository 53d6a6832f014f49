import type { Db } from '@/database/database';
import { invalid } from '@/refusal';
import { listBranches } from './company.repository';

/** Refuses a branch that Head Office names by an id which no branch has. Null is the whole company. */
export async function checkBranchId(db: Db, branchId: number | null): Promise<void> {
  if (branchId === null || (await listBranches(db)).some(({ id }) => id === branchId)) return;
  throw invalid('That branch no longer exists.');
}
