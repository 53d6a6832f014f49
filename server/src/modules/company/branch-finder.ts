import type { Db } from '@/database/database';
import { invalid } from '@/refusal';
import {
  listBranches,
  listBrands,
  requireCompany,
  type BranchRow,
  type BrandRow,
} from './company.repository';
import type { CompanyTables } from './company.tables';
import { foldName } from './names';

/** A branch as a record names it. */
export interface BranchName {
  branch: string;
  brand?: string | undefined;
}

const NO_BRAND = '';

const isCalled = (row: BrandRow | BranchRow, folded: string): boolean =>
  foldName(row.name) === folded || foldName(row.name_ar ?? '') === folded;

/** Turns the names in records into branches, for the length of one transaction. */
export class BranchFinder {
  private readonly settled = new Map<string, number>();

  private constructor(
    private readonly db: Db,
    private readonly brands: BrandRow[],
    private readonly branches: BranchRow[],
    private readonly tillNames: CompanyTables['till_names'][],
  ) {}

  static async load(db: Db): Promise<BranchFinder> {
    const tillNames = await db.selectFrom('till_names').selectAll().execute();
    return new BranchFinder(db, await listBrands(db), await listBranches(db), tillNames);
  }

  /** The branch that a name means, or null if it is new. Changes nothing. `where` starts a refusal. */
  find(name: BranchName, where: string): BranchRow | null {
    const [branch, brand] = [foldName(name.branch), foldName(name.brand ?? NO_BRAND)];
    const known = this.tillNames.filter((till) => till.branch === branch);
    const withTillName = (tills: typeof known): BranchRow[] =>
      this.branches.filter(({ id }) => tills.some((till) => till.branch_id === id));
    const shownAs = (): BranchRow[] => this.branches.filter((row) => isCalled(row, branch));
    const inBrand = (rows: BranchRow[], folded: string): BranchRow[] =>
      rows.filter((row) => row.brand_id === this.findBrand(folded)?.id);

    // A till's own name comes before a name given in Head Office, so that a rename never redirects a till.
    const guesses =
      brand === NO_BRAND
        ? [() => withTillName(known), shownAs]
        : [
            () => withTillName(known.filter((till) => till.brand === brand)),
            () => inBrand([...new Set([...withTillName(known), ...shownAs()])], brand),
            // History imported without a brand belongs to the first brand that claims the name.
            () => inBrand(withTillName(known), NO_BRAND),
          ];
    const matches = guesses.reduce<BranchRow[]>((found, guess) => (found.length > 0 ? found : guess()), []);
    if (matches.length > 1) {
      throw invalid(
        `${where}: more than one branch is called "${name.branch}", so say which brand it belongs to.`,
      );
    }
    return matches[0] ?? null;
  }

  /** The id of the branch that a name means, making the branch and its brand on first sight. */
  async findOrCreate(name: BranchName, where: string): Promise<number> {
    const spelling = JSON.stringify([name.brand, name.branch]);
    const id = this.settled.get(spelling) ?? (await this.settle(name, where));
    this.settled.set(spelling, id);
    return id;
  }

  private async settle(name: BranchName, where: string): Promise<number> {
    const till = { branch: foldName(name.branch), brand: foldName(name.brand ?? NO_BRAND) };
    const row = this.find(name, where) ?? (await this.createBranch(name));
    if (this.tillNames.some(({ branch, brand }) => branch === till.branch && brand === till.brand))
      return row.id;

    if (till.brand !== NO_BRAND && row.brand_id === this.findBrand(NO_BRAND)?.id) {
      row.brand_id = await this.brandIdFor(name.brand);
      await this.db
        .updateTable('branches')
        .set({ brand_id: row.brand_id })
        .where('id', '=', row.id)
        .execute();
    }
    this.tillNames.push({ ...till, branch_id: row.id });
    await this.db
      .insertInto('till_names')
      .values({ ...till, branch_id: row.id })
      .execute();
    // A name that meant one branch a moment ago may now mean two.
    this.settled.clear();
    return row.id;
  }

  private findBrand(folded: string): BrandRow | undefined {
    const byTillName = this.brands.find((brand) => brand.till_name === folded);
    return byTillName ?? this.brands.find((brand) => folded !== NO_BRAND && isCalled(brand, folded));
  }

  private async brandIdFor(name: string | undefined): Promise<number> {
    const folded = foldName(name ?? NO_BRAND);
    const known = this.findBrand(folded);
    if (known) return known.id;
    const values = { name: name?.trim() || (await requireCompany(this.db)).name, till_name: folded };
    const brand = await this.db.insertInto('brands').values(values).returningAll().executeTakeFirstOrThrow();
    this.brands.push(brand);
    return brand.id;
  }

  private async createBranch(name: BranchName): Promise<BranchRow> {
    const values = { name: name.branch.trim(), brand_id: await this.brandIdFor(name.brand) };
    const branch = await this.db
      .insertInto('branches')
      .values(values)
      .returningAll()
      .executeTakeFirstOrThrow();
    this.branches.push(branch);
    return branch;
  }
}
