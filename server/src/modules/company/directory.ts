import type { Language } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { listBranches, listBrands, type BranchRow, type BrandRow } from './company.repository';
import { nameIn } from './names';

type NamedBrand = BrandRow & { label: string };
export type NamedBranch = BranchRow & { label: string };

/** The company's branches, and the brands that have any, each labelled for the reader. */
export interface Directory {
  brands: NamedBrand[];
  branches: NamedBranch[];
}

/** Branches that share a name are told apart by their brand: "West Bay (Karak House)". */
export async function loadDirectory(db: Db, language: Language): Promise<Directory> {
  const rows = await listBranches(db);
  const brands = (await listBrands(db))
    .filter((brand) => rows.some((branch) => branch.brand_id === brand.id))
    .map((brand) => ({ ...brand, label: nameIn(language, brand) }));
  const uses = new Map<string, number>();
  const folded = (branch: BranchRow): string => nameIn(language, branch).toLowerCase();
  for (const branch of rows) uses.set(folded(branch), (uses.get(folded(branch)) ?? 0) + 1);
  const branches = rows.map((branch) => {
    const name = nameIn(language, branch);
    const brand = uses.get(folded(branch)) !== 1 && brands.find(({ id }) => id === branch.brand_id);
    return { ...branch, label: brand ? `${name} (${brand.label})` : name };
  });
  return { brands, branches };
}
