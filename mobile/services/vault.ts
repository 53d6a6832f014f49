import type { OwnerSession } from '@owner-dashboard/shared';
import type { Pairing } from '../session/gate';
import { newCipherKey, seal, unseal } from './device/cipher';
import { rows } from './device/rows';
import { secrets } from './device/secrets';

const SECRET = { pairing: 'pairing', session: 'session', cacheKey: 'cache-key' } as const;
const MAX_SNAPSHOTS = 300;

let queue: Promise<unknown> = Promise.resolve();

/** Storage work runs in the order it was asked for, so nothing asked for before a wipe can land after it. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = queue.then(work);
  queue = result.catch(() => undefined);
  return result;
}

/** Each part is tried whatever becomes of the others: losing either the mark or the pairing ends the rest at the next start. */
async function erase(): Promise<void> {
  await Promise.allSettled([rows.clear(), ...Object.values(SECRET).map(secrets.remove)]);
}

async function readSecret<Value>(name: string): Promise<Value | null> {
  return JSON.parse((await secrets.read(name)) ?? 'null') as Value | null;
}

async function cacheKey(): Promise<string> {
  const stored = await secrets.read(SECRET.cacheKey);
  if (stored) return stored;
  const key = await newCipherKey();
  await secrets.write(SECRET.cacheKey, key);
  return key;
}

/** Everything the phone keeps about its company: secrets in secure storage, snapshots encrypted in SQLite. */
export const vault = {
  /** Rejects when storage cannot be read, which is not the same as being unpaired. */
  open: (): Promise<{ pairing: Pairing | null; session: OwnerSession | null }> =>
    inTurn(async () => {
      // Secrets without the mark are left from before a reinstall, or from a wipe that was cut short.
      const pairing = (await rows.isMarked()) ? await readSecret<Pairing>(SECRET.pairing) : null;
      if (!pairing) await erase();
      return { pairing, session: pairing && (await readSecret<OwnerSession>(SECRET.session)) };
    }),

  savePairing: (pairing: Pairing): Promise<void> =>
    inTurn(async () => {
      await erase();
      await secrets.write(SECRET.pairing, JSON.stringify(pairing));
      await rows.mark();
    }),

  /** A failure costs only a PIN at the next start, when the server turns the old token down. */
  saveSession: (session: OwnerSession | null): Promise<void> =>
    inTurn(() =>
      session ? secrets.write(SECRET.session, JSON.stringify(session)) : secrets.remove(SECRET.session),
    ).catch(() => undefined),

  /** A snapshot that cannot be saved is only missed offline. */
  saveSnapshot: (key: string, value: unknown): Promise<void> =>
    inTurn(async () =>
      rows.write(key, await seal(JSON.stringify(value), await cacheKey(), key), MAX_SNAPSHOTS),
    ).catch(() => undefined),

  readSnapshot: <Value>(key: string): Promise<Value | null> =>
    inTurn(async () => {
      const sealed = await rows.read(key);
      if (!sealed) return null;
      const secret = await cacheKey();
      try {
        return JSON.parse(await unseal(sealed, secret, key)) as Value;
      } catch {
        await rows.remove(key);
        return null;
      }
    }).catch(() => null),

  wipe: (): Promise<void> => inTurn(erase),
};
