import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { Db } from '@/database/database';
import { fixedQuery } from '@/database/fixed-query';
import { Refusal } from '@/refusal';
import type { CompanyTables } from './company.tables';

export const DEFAULT_TIME_ZONE = 'Asia/Qatar';

export interface CompanyRow {
  id: string;
  name: string;
  timeZone: string;
}
export type BrandRow = Selectable<CompanyTables['brands']>;
export type BranchRow = Selectable<CompanyTables['branches']>;
export type SpecialDaysRow = Selectable<CompanyTables['special_days']>;

const companies = fixedQuery<CompanyRow>((db) =>
  db.selectFrom('company').select(['id', 'name', 'time_zone as timeZone']),
);

export async function findCompany(db: Db): Promise<CompanyRow | undefined> {
  return (await companies(db))[0];
}

export async function requireCompany(db: Db): Promise<CompanyRow> {
  const company = await findCompany(db);
  if (company) return company;
  throw new Refusal(
    503,
    'not_set_up',
    'This server has no company yet; run "owner-dashboard serve" and open its set-up link.',
  );
}

export async function createCompany(db: Db, name: string, timeZone = DEFAULT_TIME_ZONE): Promise<CompanyRow> {
  const id = randomUUID();
  await db.insertInto('company').values({ id, name, time_zone: timeZone }).execute();
  return { id, name, timeZone };
}

export async function findLogo(db: Db): Promise<string | null> {
  return (await db.selectFrom('company').select('logo').executeTakeFirst())?.logo ?? null;
}

export const listBrands = fixedQuery<BrandRow>((db) => db.selectFrom('brands').selectAll().orderBy('id'));

export const listBranches = fixedQuery<BranchRow>((db) =>
  db.selectFrom('branches').selectAll().orderBy('id'),
);

export const listSpecialDays = fixedQuery<SpecialDaysRow>((db) =>
  db.selectFrom('special_days').selectAll().orderBy('first_day').orderBy('id'),
);
