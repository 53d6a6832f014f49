import { COMPANY_LIMITS, type Day, type Names, type SpecialDaysList } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { invalid, notFound } from '@/refusal';
import { isoDay } from '@/time/calendar';
import { listSpecialDays, type SpecialDaysRow } from './company.repository';

export interface NamedRange extends Names {
  from: Day;
  to: Day;
}

function toRow({ name, nameAr, from, to }: NamedRange): Omit<SpecialDaysRow, 'id'> {
  if (to < from) throw invalid('The last day cannot come before the first day.');
  if (to - from >= COMPANY_LIMITS.specialDays)
    throw invalid(`Special days can run for at most ${COMPANY_LIMITS.specialDays} days.`);
  return { name, name_ar: nameAr || null, first_day: from, last_day: to };
}

export async function describeSpecialDays(db: Db): Promise<SpecialDaysList> {
  const specialDays = (await listSpecialDays(db)).reverse().map((row) => ({
    id: String(row.id),
    name: row.name,
    nameAr: row.name_ar,
    from: isoDay(row.first_day),
    to: isoDay(row.last_day),
  }));
  return { specialDays };
}

export async function addSpecialDays(db: Db, range: NamedRange): Promise<number> {
  return (await db.insertInto('special_days').values(toRow(range)).returning('id').executeTakeFirstOrThrow())
    .id;
}

const MISSING = 'There are no such special days.';

export async function replaceSpecialDays(db: Db, id: number | null, range: NamedRange): Promise<void> {
  const update = db.updateTable('special_days').set(toRow(range)).where('id', '=', id).returning('id');
  if (!(await update.executeTakeFirst())) throw notFound(MISSING);
}

export async function removeSpecialDays(db: Db, id: number | null): Promise<void> {
  const removal = db.deleteFrom('special_days').where('id', '=', id).returning('id');
  if (!(await removal.executeTakeFirst())) throw notFound(MISSING);
}
