import type { OfficeSession, OfficeSignInRequest, SetUpRequest } from '@owner-dashboard/shared';
import type { AppContext } from '@/context';
import type { Db } from '@/database/database';
import { createCompany, findCompany, requireCompany } from '@/modules/company/company.repository';
import { conflict, invalid, Refusal } from '@/refusal';
import { attempt } from './attempt';
import { HOUR_MS, MINUTE_MS } from '@/time/instants';
import { digestOf, hashChosen, matchesChosen, newSecret } from './secrets';
import { logEvent } from './security-log';
import { wrongTriesOf } from './wrong-tries';

export const OFFICE_SESSION_LIFE_MS = 12 * HOUR_MS;
const SETUP_LINK_LIFE_MS = 24 * HOUR_MS;

const accountIn = (db: Db): Promise<{ email: string; password_hash: string }> =>
  db.selectFrom('office_account').selectAll().executeTakeFirstOrThrow();

async function openOfficeSession(db: Db, now: number): Promise<string> {
  const token = newSecret();
  await db.deleteFrom('office_sessions').where('expires_at', '<=', now).execute();
  await db
    .insertInto('office_sessions')
    .values({ token_hash: digestOf(token), expires_at: now + OFFICE_SESSION_LIFE_MS })
    .execute();
  return token;
}

/** The token of a new set-up link, or null when the company is set up already. */
export function issueSetupToken({ database, clock }: AppContext): Promise<string | null> {
  return database.write(async (db) => {
    if (await findCompany(db)) return null;
    const token = newSecret();
    await db
      .insertInto('setup_links')
      .values({ token_hash: digestOf(token), expires_at: clock() + SETUP_LINK_LIFE_MS })
      .execute();
    return token;
  });
}

async function refuseSecondSetUp(db: Db): Promise<void> {
  if (await findCompany(db)) throw conflict('This company is set up already. Sign in instead.');
}

export async function checkSetupToken(db: Db, token: string, now: number): Promise<void> {
  await refuseSecondSetUp(db);
  const link = await db
    .selectFrom('setup_links')
    .select('expires_at')
    .where('token_hash', '=', digestOf(token))
    .executeTakeFirst();
  if (link && link.expires_at > now) return;
  throw new Refusal(
    403,
    'bad_setup_link',
    'This set-up link is wrong or old. Restart the server to get a new one.',
  );
}

/** Makes the company and its Head Office account, once. Returns the token of a Head Office session. */
export async function setUpCompany(
  { database, clock }: AppContext,
  { companyName, timeZone, email, password }: Omit<SetUpRequest, 'token'>,
): Promise<string> {
  const account = { email: email.toLowerCase(), password_hash: await hashChosen(password) };
  return database.write(async (db) => {
    await refuseSecondSetUp(db);
    await createCompany(db, companyName, timeZone);
    await db.insertInto('office_account').values(account).execute();
    await db.deleteFrom('setup_links').execute();
    await logEvent(db, clock(), 'company_set_up');
    return openOfficeSession(db, clock());
  });
}

/** Runs `use` if the password is right. As with a PIN, the try is counted before the hash is checked. */
async function withRightPassword<Result>(
  { database, clock }: AppContext,
  { email, password, address }: { email?: string; password: string; address: string },
  refusal: Refusal,
  use: (db: Db) => Promise<Result>,
): Promise<Result> {
  const refuseFlood = async (db: Db): Promise<void> => {
    const minutes = Math.ceil((await wrongTriesOf(db, 'password', address, clock()).wait()) / MINUTE_MS);
    if (minutes)
      throw new Refusal(429, 'too_many_tries', `Too many wrong passwords. Try again in ${minutes} min.`);
  };
  await database.read(refuseFlood);
  const account = await database.write(async (db) => {
    await refuseFlood(db);
    await wrongTriesOf(db, 'password', address, clock()).count();
    return accountIn(db);
  });
  // The hash is checked whatever the e-mail, so that timing does not tell which of the two was wrong.
  const right =
    (await matchesChosen(password, account.password_hash)) &&
    (email === undefined || email.toLowerCase() === account.email);
  return attempt(database, async (db) => {
    if (!right || (await accountIn(db)).password_hash !== account.password_hash) {
      await logEvent(db, clock(), 'office_wrong_password', { address });
      return refusal;
    }
    await wrongTriesOf(db, 'password', address, clock()).forget();
    return use(db);
  });
}

export function signInOffice(
  context: AppContext,
  login: OfficeSignInRequest,
  address: string,
): Promise<string> {
  const refusal = new Refusal(401, 'wrong_password', 'The e-mail or the password is wrong.');
  return withRightPassword(context, { ...login, address }, refusal, async (db) => {
    await logEvent(db, context.clock(), 'office_signed_in', { address });
    return openOfficeSession(db, context.clock());
  });
}

export async function signOutOffice(db: Db, token: string): Promise<void> {
  await db.deleteFrom('office_sessions').where('token_hash', '=', digestOf(token)).execute();
}

async function replacePassword(db: Db, hash: string, now: number): Promise<void> {
  await db.updateTable('office_account').set({ password_hash: hash }).execute();
  await db.deleteFrom('office_sessions').execute();
  await logEvent(db, now, 'office_password_changed');
}

/** Signs every browser out, and returns a new session's token for the one that asked. */
export async function changePassword(
  context: AppContext,
  current: { password: string; address: string },
  newPassword: string,
): Promise<string> {
  const hash = await hashChosen(newPassword);
  return withRightPassword(context, current, invalid('The current password is wrong.'), async (db) => {
    await replacePassword(db, hash, context.clock());
    return openOfficeSession(db, context.clock());
  });
}

/** For whoever runs the server: replaces a forgotten password with a random one, and lifts any wait. */
export async function resetPassword({ database, clock }: AppContext): Promise<OfficeSignInRequest> {
  const password = newSecret().slice(0, 20);
  const hash = await hashChosen(password);
  return database.write(async (db) => {
    await requireCompany(db);
    await replacePassword(db, hash, clock());
    await db.deleteFrom('wrong_tries').where('kind', '=', 'password').execute();
    return { email: (await accountIn(db)).email, password };
  });
}

export async function describeOfficeSession(db: Db): Promise<OfficeSession> {
  const { name, timeZone } = await requireCompany(db);
  return { email: (await accountIn(db)).email, companyName: name, timeZone };
}
