import type { CompanyChange, Day, Names } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { conflict, invalid, notFound } from '@/refusal';
import { listBranches, listBrands, requireCompany } from './company.repository';
import { foldName } from './names';

export interface BranchEdit extends Partial<Names> {
  brandId?: string;
  closedFrom?: Day | null;
}

interface StoredNames {
  name: string;
  name_ar: string | null;
}

const spellings = ({ name, name_ar }: StoredNames): string[] => (name_ar ? [name, name_ar] : [name]);

const renamed = (
  row: StoredNames,
  { name = row.name, nameAr = row.name_ar }: Partial<Names>,
): StoredNames => ({
  name,
  name_ar: nameAr || null,
});

/** Records and questions find a brand or branch by either of its names, so neither may be a neighbour's. */
function takenName(wanted: StoredNames, neighbours: StoredNames[], held?: StoredNames): string | undefined {
  const taken = new Set(neighbours.flatMap(spellings).map(foldName));
  for (const name of held ? spellings(held) : []) taken.delete(foldName(name));
  return spellings(wanted).find((name) => taken.has(foldName(name)));
}

export async function changeCompany(db: Db, change: CompanyChange): Promise<void> {
  const before = await requireCompany(db);
  await db.updateTable('company').set(change).execute();
  if (!change.name) return;
  // The brand of sales that name none goes by the company's name until it is given its own.
  const brands = await listBrands(db);
  const unnamed = brands.find((brand) => brand.till_name === '' && brand.name === before.name);
  if (unnamed && !takenName({ name: change.name, name_ar: null }, brands, unnamed))
    await db.updateTable('brands').set({ name: change.name }).where('id', '=', unnamed.id).execute();
}

function checkBrandNames(wanted: StoredNames, brands: StoredNames[], held?: StoredNames): void {
  const taken = takenName(wanted, brands, held);
  if (taken) throw conflict(`There is already a brand called "${taken}".`);
}

export async function addBrand(db: Db, { name, nameAr }: Names): Promise<number> {
  const brands = await listBrands(db);
  const values = { name, name_ar: nameAr || null, till_name: foldName(name) };
  checkBrandNames(values, brands);
  const former = brands.find((brand) => brand.till_name === values.till_name);
  if (former)
    throw conflict(`Tills still know the brand "${former.name}" as "${name}", so choose another name.`);
  return (await db.insertInto('brands').values(values).returning('id').executeTakeFirstOrThrow()).id;
}

export async function changeBrand(db: Db, id: number | null, change: Partial<Names>): Promise<void> {
  const brands = await listBrands(db);
  const brand = brands.find((each) => each.id === id);
  if (!brand) throw notFound('There is no such brand.');
  const names = renamed(brand, change);
  checkBrandNames(names, brands, brand);
  await db.updateTable('brands').set(names).where('id', '=', brand.id).execute();
}

export async function changeBranch(db: Db, id: number | null, change: BranchEdit): Promise<void> {
  const branches = await listBranches(db);
  const branch = branches.find((each) => each.id === id);
  if (!branch) throw notFound('There is no such branch.');
  const { brandId = String(branch.brand_id), closedFrom = branch.closed_from } = change;
  const brand = (await listBrands(db)).find((each) => String(each.id) === brandId);
  if (!brand) throw invalid('There is no such brand.');

  const names = renamed(branch, change);
  const neighbours = branches.filter((each) => each.brand_id === brand.id);
  const taken = takenName(names, neighbours, brand.id === branch.brand_id ? branch : undefined);
  if (taken) throw conflict(`${brand.name} already has a branch called "${taken}".`);
  await db
    .updateTable('branches')
    .set({ ...names, brand_id: brand.id, closed_from: closedFrom })
    .where('id', '=', branch.id)
    .execute();
}
