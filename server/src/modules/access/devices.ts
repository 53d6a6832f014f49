import type { PairedDevice } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { notFound } from '@/refusal';
import { toIso, toIsoOrNull } from '@/time/instants';
import { logEvent } from './security-log';

const REVOKED_LISTED = 50;

/** Ends a phone's access. Doing it again changes nothing. */
export async function revokeDevice(
  db: Db,
  id: string,
  now: number,
  how: 'revoked' | 'disconnected' = 'revoked',
): Promise<void> {
  const device = await db
    .selectFrom('devices')
    .innerJoin('staff', 'staff.id', 'devices.staff_id')
    .select(['devices.name as deviceName', 'staff.name as staffName', 'revoked_at'])
    .where('devices.id', '=', id)
    .executeTakeFirst();
  if (!device) throw notFound('There is no such phone.');
  if (device.revoked_at !== null) return;
  await db.updateTable('devices').set({ revoked_at: now }).where('id', '=', id).execute();
  await db.deleteFrom('phone_sessions').where('device_id', '=', id).execute();
  await logEvent(db, now, how, device);
}

export async function revokeDevicesOf(db: Db, staffId: string, now: number): Promise<void> {
  const devices = await db.selectFrom('devices').select('id').where('staff_id', '=', staffId).execute();
  for (const { id } of devices) await revokeDevice(db, id, now);
}

/** Sends each of the owner's phones back to the PIN screen, even one that is at the authenticator step. */
export async function endSessionsOf(db: Db, staffId: string): Promise<void> {
  const theirs = db.selectFrom('devices').select('id').where('staff_id', '=', staffId);
  await db.deleteFrom('phone_sessions').where('device_id', 'in', theirs).execute();
  await db.updateTable('devices').set({ otp_due_by: 0 }).where('staff_id', '=', staffId).execute();
}

export async function listDevices(db: Db): Promise<PairedDevice[]> {
  const all = db
    .selectFrom('devices')
    .innerJoin('staff', 'staff.id', 'devices.staff_id')
    .selectAll('devices')
    .select('staff.name as staff_name');
  const paired = await all.where('revoked_at', 'is', null).orderBy('paired_at', 'desc').execute();
  const revoked = await all
    .where('revoked_at', 'is not', null)
    .orderBy('revoked_at', 'desc')
    .limit(REVOKED_LISTED)
    .execute();
  return [...paired, ...revoked].map((row) => ({
    id: row.id,
    name: row.name,
    staffId: row.staff_id,
    staffName: row.staff_name,
    pairedAt: toIso(row.paired_at),
    lastSeenAt: toIso(row.last_seen_at),
    revokedAt: toIsoOrNull(row.revoked_at),
  }));
}
