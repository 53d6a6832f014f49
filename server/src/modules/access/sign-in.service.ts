import type { OwnerSession, SecurityEventKind } from '@owner-dashboard/shared';
import type { AppContext } from '@/context';
import type { Db } from '@/database/database';
import { Refusal } from '@/refusal';
import type { AccessText } from './access.text';
import { attempt, type Visitor } from './attempt';
import { stepOfCode } from './authenticator';
import { HOUR_MS, MINUTE_MS, toIso, toIsoOrNull } from '@/time/instants';
import { lockOf, NO_STRIKES, returnTry, spendTry, triesLeft, type Lock, type Strikes } from './lockout';
import { digestOf, matchesChosen, newSecret } from './secrets';
import { logEvent } from './security-log';
import { requireStaff, updateStaff, type StaffRow } from './staff.service';

const SESSION_LIFE_MS = 12 * HOUR_MS;
const OTP_WAIT_MS = 5 * MINUTE_MS;

/** One phone's try at signing in, as things stand inside one write. */
interface Try {
  db: Db;
  now: number;
  text: AccessText;
  staff: StaffRow;
  device: { id: string; otp_due_by: number };
  log(kind: SecurityEventKind): Promise<void>;
}

export const revokedRefusal = (text: AccessText): Refusal => new Refusal(401, 'revoked', text.revoked);

function lockedRefusal({ until }: Lock, { now, text }: Try): Refusal {
  const message = until === null ? text.lockedForGood : text.lockedFor(Math.ceil((until - now) / MINUTE_MS));
  return new Refusal(429, 'locked', message, { retryAt: toIsoOrNull(until) });
}

/** Reads the phone afresh, since Head Office may have signed it out after the guard let it in. */
function inTry<Result>(
  { database, clock }: AppContext,
  deviceId: string,
  { address, text }: Visitor,
  work: (current: Try) => Promise<Result | Refusal>,
): Promise<Result> {
  return attempt(database, async (db) => {
    const device = await db.selectFrom('devices').selectAll().where('id', '=', deviceId).executeTakeFirst();
    if (!device || device.revoked_at !== null) return revokedRefusal(text);
    const staff = await requireStaff(db, device.staff_id);
    const now = clock();
    const who = { staffName: staff.name, deviceName: device.name, address };
    return work({ db, now, text, staff, device, log: (kind) => logEvent(db, now, kind, who) });
  });
}

function refuseWhileLocked(current: Try): void {
  const lock = lockOf(current.staff, current.now);
  if (lock) throw lockedRefusal(lock, current);
}

async function spend({ db, staff, now }: Try): Promise<Strikes> {
  const strikes = spendTry(staff, now);
  await updateStaff(db, staff.id, strikes);
  return strikes;
}

async function wrongTry(current: Try, kind: 'wrong_pin' | 'wrong_otp', strikes: Strikes): Promise<Refusal> {
  await current.log(kind);
  const lock = lockOf(strikes, current.now);
  if (lock) {
    await current.log('locked');
    return lockedRefusal(lock, current);
  }
  const attemptsRemaining = triesLeft(strikes);
  const say = kind === 'wrong_pin' ? current.text.wrongPin : current.text.wrongOtp;
  return new Refusal(401, kind, say(attemptsRemaining), { attemptsRemaining });
}

async function expectOtpBy({ db, device }: Try, instant: number): Promise<void> {
  await db.updateTable('devices').set({ otp_due_by: instant }).where('id', '=', device.id).execute();
}

async function openSession(current: Try): Promise<OwnerSession> {
  const { db, now, staff, device } = current;
  const token = newSecret();
  const session = { token_hash: digestOf(token), device_id: device.id, expires_at: now + SESSION_LIFE_MS };
  await updateStaff(db, staff.id, NO_STRIKES);
  await expectOtpBy(current, 0);
  await db.deleteFrom('phone_sessions').where('expires_at', '<=', now).execute();
  await db.insertInto('phone_sessions').values(session).execute();
  await current.log('signed_in');
  return { token, expiresAt: toIso(session.expires_at), ownerId: staff.id, ownerName: staff.name };
}

/** The try is on disk before the hash is checked, so neither parallel guesses nor a crash wins a free one. */
export async function signInWithPin(
  context: AppContext,
  deviceId: string,
  pin: string,
  visitor: Visitor,
): Promise<OwnerSession> {
  const { strikes, hash } = await inTry(context, deviceId, visitor, async (current) => {
    refuseWhileLocked(current);
    return { strikes: await spend(current), hash: current.staff.pin_hash };
  });
  const right = await matchesChosen(pin, hash);
  return inTry(context, deviceId, visitor, async (current) => {
    const { db, now, staff, text } = current;
    // Head Office set a new PIN meanwhile, which also cleared the try.
    if (staff.pin_hash !== hash) return wrongTry(current, 'wrong_pin', staff);
    if (!right) return wrongTry(current, 'wrong_pin', strikes);
    if (staff.otp_secret === null) return openSession(current);
    await updateStaff(db, staff.id, returnTry(staff));
    await expectOtpBy(current, now + OTP_WAIT_MS);
    return new Refusal(401, 'otp_required', text.otpRequired);
  });
}

export function signInWithOtp(
  context: AppContext,
  deviceId: string,
  code: string,
  visitor: Visitor,
): Promise<OwnerSession> {
  return inTry(context, deviceId, visitor, async (current) => {
    const { db, now, staff, device, text } = current;
    refuseWhileLocked(current);
    if (staff.otp_secret === null || device.otp_due_by <= now) {
      return new Refusal(401, 'pin_required', text.pinRequired);
    }
    const step = stepOfCode(staff.otp_secret, code, now);
    if (step === null || step <= staff.otp_last_step)
      return wrongTry(current, 'wrong_otp', await spend(current));
    await updateStaff(db, staff.id, { otp_last_step: step });
    return openSession(current);
  });
}
