import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { Db } from '@/database/database';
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

export function findCompany(db: Db): Promise<CompanyRow | undefined> {
  return db.selectFrom('company').select(['id', 'name', 'time_zone as timeZone']).executeTakeFirst();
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

export function listBrands(db: Db): Promise<BrandRow[]> {
  return db.selectFrom('brands').selectAll().orderBy('id').execute();
}

export function listBranches(db: Db): Promise<BranchRow[]> {
  return db.selectFrom('branches').selectAll().orderBy('id').execute();
}

export function listSpecialDays(db: Db): Promise<SpecialDaysRow[]> {
  return db.selectFrom('special_days').selectAll().orderBy('first_day').orderBy('id').execute();
}
