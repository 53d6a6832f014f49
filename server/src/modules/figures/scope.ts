import { defineText, type Format, type Scope } from '@owner-dashboard/shared';
import type { Directory, NamedBranch } from '@/modules/company/directory';
import { WHOLE_COMPANY } from '@/modules/sales/parts';
import { notFound } from '@/refusal';

const scopeText = defineText(
  () => ({ all: 'All branches', unknown: 'That brand or branch no longer exists.' }),
  () => ({ all: 'كل الفروع', unknown: 'لم تعد هذه العلامة أو هذا الفرع موجودًا.' }),
);

/** A scope and the branches in it. */
export interface Selection {
  scope: Scope;
  branches: NamedBranch[];
  branchIds: number[];
  /** The fewest rollup `branch_id`s that sum to the same. */
  rollupIds: number[];
}

/** Reads `all`, `brand:ID` or `branch:ID`. Anything else is a 404. */
export function select(key: string, directory: Directory, format: Format): Selection {
  const selection = (scope: Scope, branches: NamedBranch[]): Selection => {
    const branchIds = branches.map(({ id }) => id);
    return {
      scope,
      branches,
      branchIds,
      rollupIds: branches.length === directory.branches.length ? [WHOLE_COMPANY] : branchIds,
    };
  };
  if (key === 'all')
    return selection({ kind: 'all', id: null, label: scopeText(format).all }, directory.branches);

  const brand = directory.brands.find(({ id }) => key === `brand:${id}`);
  if (brand) {
    const branches = directory.branches.filter((branch) => branch.brand_id === brand.id);
    return selection({ kind: 'brand', id: String(brand.id), label: brand.label }, branches);
  }
  const branch = directory.branches.find(({ id }) => key === `branch:${id}`);
  if (branch) return selection({ kind: 'branch', id: String(branch.id), label: branch.label }, [branch]);
  throw notFound(scopeText(format).unknown);
}
