import { randomInt, randomUUID } from 'node:crypto';
import {
  buildPairingLink,
  parsePairingCode,
  type ConfirmedPairing,
  type PairingCode,
  type ResolvedPairing,
} from '@owner-dashboard/shared';
import type { Selectable } from 'kysely';
import type { AppContext } from '@/context';
import type { Db } from '@/database/database';
import { requireCompany } from '@/modules/company/company.repository';
import { conflict, notFound, Refusal } from '@/refusal';
import type { AccessTables } from './access.tables';
import { attempt, type Visitor } from './attempt';
import { HOUR_MS, MINUTE_MS, toIso } from '@/time/instants';
import { qrImageOf } from './qr-image';
import { digestOf, newSecret } from './secrets';
import { logEvent } from './security-log';
import { requireStaff } from './staff.service';
import { wrongTriesOf } from './wrong-tries';

/** No vowels, so no words; no digits, so nothing that looks like a letter. */
const LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';
const CODE_LIFE_MS = 10 * MINUTE_MS;
const SPENT_CODE_KEPT_MS = 24 * HOUR_MS;

type CodeRow = Selectable<AccessTables['pairing_codes']>;

const fourLetters = (): string =>
  Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join('');

/** `address` is where phones reach this server. */
export async function issuePairingCode(
  { database, clock }: AppContext,
  staffId: string,
  address: string,
): Promise<PairingCode> {
  const groups = [fourLetters(), fourLetters(), fourLetters()];
  const code = groups.join('');
  const now = clock();
  const row = {
    code_hash: digestOf(code),
    staff_id: staffId,
    device_id: randomUUID(),
    expires_at: now + CODE_LIFE_MS,
  };
  await database.write(async (db) => {
    const { name, active } = await requireStaff(db, staffId);
    if (!active) throw conflict(`${name} is deactivated, so cannot pair a phone.`);
    await db
      .deleteFrom('pairing_codes')
      .where('expires_at', '<', now - SPENT_CODE_KEPT_MS)
      .execute();
    await db.insertInto('pairing_codes').values(row).execute();
    await logEvent(db, now, 'code_issued', { staffName: name });
  });
  const link = buildPairingLink({ address, code });
  return {
    code: groups.join('-'),
    link,
    qr: await qrImageOf(link),
    address,
    deviceId: row.device_id,
    expiresAt: toIso(row.expires_at),
  };
}

/** Runs `use` if the code is good. Looking and counting share one write, so parallel guesses gain nothing. */
async function withGoodCode<Result>(
  { database, clock }: AppContext,
  typed: string,
  { address, text }: Visitor,
  use: (db: Db, code: CodeRow) => Promise<Result>,
): Promise<Result> {
  const triesIn = (db: Db): ReturnType<typeof wrongTriesOf> =>
    wrongTriesOf(db, 'pairing_code', address, clock());
  const refuseFlood = async (db: Db): Promise<void> => {
    if (await triesIn(db).wait()) throw new Refusal(429, 'too_many_tries', text.tooManyCodes);
  };
  // A flood is turned away without queueing among the tills' writes.
  await database.read(refuseFlood);
  return attempt(database, async (db) => {
    await refuseFlood(db);
    const code = await db
      .selectFrom('pairing_codes')
      .selectAll()
      .where('code_hash', '=', digestOf(parsePairingCode(typed) ?? ''))
      .executeTakeFirst();
    if (code && !code.used && code.expires_at > clock()) return use(db, code);
    // A camera held on a lapsed QR code is not guessing, and should not shut out the new one.
    if (!code && (await triesIn(db).count())) await logEvent(db, clock(), 'too_many_codes', { address });
    return notFound(text.codeUnknown);
  });
}

async function describePairing(db: Db, code: CodeRow, { text }: Visitor): Promise<ResolvedPairing> {
  const { id, name } = await requireCompany(db);
  return { serverName: text.serverName(name), companyName: name, companyId: id, deviceId: code.device_id };
}

export function resolvePairing(
  context: AppContext,
  typed: string,
  visitor: Visitor,
): Promise<ResolvedPairing> {
  return withGoodCode(context, typed, visitor, (db, code) => describePairing(db, code, visitor));
}

export function confirmPairing(
  context: AppContext,
  { code: typed, deviceName }: { code: string; deviceName: string },
  visitor: Visitor,
): Promise<ConfirmedPairing> {
  return withGoodCode(context, typed, visitor, async (db, code) => {
    const now = context.clock();
    const companyKey = newSecret();
    await db.updateTable('pairing_codes').set({ used: 1 }).where('code_hash', '=', code.code_hash).execute();
    await db
      .insertInto('devices')
      .values({
        id: code.device_id,
        staff_id: code.staff_id,
        name: deviceName,
        key_hash: digestOf(companyKey),
        paired_at: now,
        last_seen_at: now,
      })
      .execute();
    const { name: staffName } = await requireStaff(db, code.staff_id);
    await logEvent(db, now, 'paired', { staffName, deviceName, address: visitor.address });
    return { ...(await describePairing(db, code, visitor)), companyKey };
  });
}
