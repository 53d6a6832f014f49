import type { OfficeBranch, OfficeCompany, OfficeDirectory } from '@owner-dashboard/shared';
import { Router } from 'express';
import Joi from 'joi';
import type { AppContext, ModuleRoutes } from '@/context';
import type { Db } from '@/database/database';
import { textField, validate } from '@/middleware/validate';
import { findLogo, listBranches, listBrands, requireCompany } from '@/modules/company/company.repository';
import { conflict, invalid } from '@/refusal';
import { isoDay } from '@/time/calendar';
import { toIso } from '@/time/instants';
import { cutAt, isTimeZone } from '@/time/wall-clock';
import { findLastSale, hasSales } from './sales.repository';

const timeZoneSchema = Joi.object<{ timeZone: string }>({ timeZone: textField(100).required() });

const byName = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name, 'en');

async function describeCompany(db: Db, now: number): Promise<OfficeCompany> {
  const { name, timeZone } = await requireCompany(db);
  const logo = await findLogo(db);
  return { name, logo, timeZone, hasSales: await hasSales(db), now: toIso(now) };
}

async function describeDirectory(db: Db, now: number): Promise<OfficeDirectory> {
  const cut = cutAt(now, (await requireCompany(db)).timeZone);
  const branches: OfficeBranch[] = [];
  for (const row of await listBranches(db)) {
    const lastSale = await findLastSale(db, row.id, cut);
    branches.push({
      id: String(row.id),
      brandId: String(row.brand_id),
      name: row.name,
      nameAr: row.name_ar,
      closedFrom: row.closed_from === null ? null : isoDay(row.closed_from),
      lastSaleAt: lastSale ? toIso(lastSale.at) : null,
    });
  }
  const brands = (await listBrands(db)).map((row) => ({
    id: String(row.id),
    name: row.name,
    nameAr: row.name_ar,
  }));
  return { brands: brands.sort(byName), branches: branches.sort(byName) };
}

async function changeTimeZone(db: Db, timeZone: string): Promise<void> {
  if (!isTimeZone(timeZone)) throw invalid('The time zone must be a name such as Asia/Qatar.');
  if (timeZone === (await requireCompany(db)).timeZone) return;
  if (await hasSales(db))
    throw conflict(
      'The time zone cannot change once there are sales, since each is filed under its local day.',
    );
  await db.updateTable('company').set({ time_zone: timeZone }).execute();
}

/** The part of the company's settings that depends on its sales, which `company/` may not read. */
export function branchesRoutes({ database, clock }: AppContext): ModuleRoutes {
  const office = Router()
    .get('/company', async (_request, response) => {
      response.json(await database.read((db) => describeCompany(db, clock())));
    })
    .put('/company/time-zone', async (request, response) => {
      const { timeZone } = validate(timeZoneSchema, request.body);
      await database.write((db) => changeTimeZone(db, timeZone));
      response.sendStatus(204);
    })
    .get('/branches', async (_request, response) => {
      response.json(await database.read((db) => describeDirectory(db, clock())));
    });
  return { office };
}
