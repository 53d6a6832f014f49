import { randomUUID } from 'node:crypto';
import type { NewStaff, NewStaffRequest, StaffMember } from '@owner-dashboard/shared';
import type { Selectable, Updateable } from 'kysely';
import type { AppContext } from '@/context';
import type { Db } from '@/database/database';
import { requireCompany } from '@/modules/company/company.repository';
import { invalid, notFound } from '@/refusal';
import type { AccessTables } from './access.tables';
import { enrolmentOf, newOtpSecret } from './authenticator';
import { endSessionsOf, revokeDevicesOf } from './devices';
import { toIso, toIsoOrNull } from '@/time/instants';
import { lockOf, NO_STRIKES } from './lockout';
import { hashChosen } from './secrets';
import { logEvent } from './security-log';

export type StaffRow = Selectable<AccessTables['staff']>;

export async function requireStaff(db: Db, id: string): Promise<StaffRow> {
  const staff = await db.selectFrom('staff').selectAll().where('id', '=', id).executeTakeFirst();
  if (!staff) throw notFound('There is no such owner.');
  return staff;
}

export async function updateStaff(
  db: Db,
  id: string,
  change: Updateable<AccessTables['staff']>,
): Promise<void> {
  await db.updateTable('staff').set(change).where('id', '=', id).execute();
}

function hashNewPin(pin: string): Promise<string> {
  if (/^(\d)\1+$/.test(pin) || '01234567890'.includes(pin) || '09876543210'.includes(pin)) {
    throw invalid('That PIN is too easy to guess: avoid one repeated digit, and digits in a row.');
  }
  return hashChosen(pin);
}

async function enrolAuthenticator(
  db: Db,
  staff: { id: string; name: string },
  now: number,
): Promise<NewStaff> {
  const secret = newOtpSecret();
  await updateStaff(db, staff.id, { otp_secret: secret, otp_last_step: 0 });
  await logEvent(db, now, 'authenticator_required', { staffName: staff.name });
  return { id: staff.id, ...(await enrolmentOf(secret, (await requireCompany(db)).name, staff.name)) };
}

export async function addOwner(
  { database, clock }: AppContext,
  { name, pin, authenticator }: NewStaffRequest,
): Promise<NewStaff> {
  const staff = { id: randomUUID(), name, pin_hash: await hashNewPin(pin), created_at: clock() };
  return database.write(async (db) => {
    await db.insertInto('staff').values(staff).execute();
    await logEvent(db, clock(), 'owner_added', { staffName: name });
    return authenticator ? enrolAuthenticator(db, staff, clock()) : { id: staff.id };
  });
}

export async function setPin({ database, clock }: AppContext, id: string, pin: string): Promise<void> {
  const pinHash = await hashNewPin(pin);
  await database.write(async (db) => {
    const { name } = await requireStaff(db, id);
    await updateStaff(db, id, { pin_hash: pinHash, ...NO_STRIKES });
    await endSessionsOf(db, id);
    await logEvent(db, clock(), 'pin_changed', { staffName: name });
  });
}

export function setAuthenticator(
  { database, clock }: AppContext,
  id: string,
  required: boolean,
): Promise<NewStaff> {
  return database.write(async (db) => {
    const staff = await requireStaff(db, id);
    if (required) {
      await endSessionsOf(db, id);
      return enrolAuthenticator(db, staff, clock());
    }
    if (staff.otp_secret !== null) {
      await updateStaff(db, id, { otp_secret: null });
      await logEvent(db, clock(), 'authenticator_removed', { staffName: staff.name });
    }
    return { id };
  });
}

export function setActive({ database, clock }: AppContext, id: string, active: boolean): Promise<void> {
  return database.write(async (db) => {
    const staff = await requireStaff(db, id);
    if (Boolean(staff.active) === active) return;
    await updateStaff(db, id, { active: Number(active) });
    await logEvent(db, clock(), active ? 'owner_activated' : 'owner_deactivated', { staffName: staff.name });
    if (active) return;
    await db.deleteFrom('pairing_codes').where('staff_id', '=', id).execute();
    await revokeDevicesOf(db, id, clock());
  });
}

export async function listStaff(db: Db, now: number): Promise<StaffMember[]> {
  const rows = await db.selectFrom('staff').selectAll().orderBy('created_at').execute();
  const phones = await db.selectFrom('devices').select('staff_id').where('revoked_at', 'is', null).execute();
  return rows
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((row) => {
      const lock = lockOf(row, now);
      return {
        id: row.id,
        name: row.name,
        active: row.active === 1,
        authenticator: row.otp_secret !== null,
        locked: lock !== null,
        lockedUntil: toIsoOrNull(lock?.until ?? null),
        phones: phones.filter((phone) => phone.staff_id === row.id).length,
        createdAt: toIso(row.created_at),
      };
    });
}
