import type { SecurityEventKind, SecurityLogPage } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { PAGE_SIZE } from '@/database/keyset';
import { toIso } from '@/time/instants';

const EVENTS_KEPT = 100_000;

const SUMMARIES: Record<SecurityEventKind, string> = {
  company_set_up: 'Company set up',
  office_signed_in: 'Head Office signed in',
  office_wrong_password: 'Wrong Head Office password',
  office_password_changed: 'Head Office password changed',
  owner_added: 'Owner added',
  owner_deactivated: 'Owner deactivated',
  owner_activated: 'Owner activated again',
  pin_changed: 'New PIN set',
  authenticator_required: 'Authenticator enrolled',
  authenticator_removed: 'Authenticator removed',
  code_issued: 'Pairing code issued',
  too_many_codes: 'Too many wrong pairing codes',
  paired: 'Phone paired',
  signed_in: 'Signed in',
  wrong_pin: 'Wrong PIN',
  wrong_otp: 'Wrong authenticator code',
  locked: 'Locked out',
  revoked: 'Phone signed out by Head Office',
  disconnected: 'Phone disconnected by its owner',
  key_made: 'Integration key made',
  key_revoked: 'Integration key revoked',
};

const WARNINGS: readonly SecurityEventKind[] = [
  'office_wrong_password',
  'too_many_codes',
  'wrong_pin',
  'wrong_otp',
  'locked',
];

export interface Involved {
  staffName?: string;
  deviceName?: string;
  address?: string;
}

export async function logEvent(
  db: Db,
  at: number,
  kind: SecurityEventKind,
  who: Involved = {},
): Promise<void> {
  const { id } = await db
    .insertInto('security_events')
    .values({ at, kind, staff_name: who.staffName, device_name: who.deviceName, address: who.address })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom('security_events')
    .where('id', '<=', id - EVENTS_KEPT)
    .execute();
}

export async function readSecurityLog(db: Db, before: number | null): Promise<SecurityLogPage> {
  const rows = await db
    .selectFrom('security_events')
    .selectAll()
    .where('id', '<', before ?? Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const events = rows.slice(0, PAGE_SIZE).map((row) => ({
    id: String(row.id),
    at: toIso(row.at),
    kind: row.kind,
    summary: SUMMARIES[row.kind],
    warning: WARNINGS.includes(row.kind),
    staffName: row.staff_name,
    deviceName: row.device_name,
    address: row.address,
  }));
  return { events, nextCursor: rows.length > PAGE_SIZE ? (events.at(-1)?.id ?? null) : null };
}
