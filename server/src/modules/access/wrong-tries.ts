import { ipKeyGenerator } from 'express-rate-limit';
import type { Db } from '@/database/database';
import { MINUTE_MS } from '@/time/instants';

const ALLOWED = 10;
const WINDOWS = { pairing_code: MINUTE_MS, password: 15 * MINUTE_MS };

export interface WrongTries {
  /** How long until this address may try again; 0 if it may now. */
  wait(): Promise<number>;
  /** Counts one, and says whether that was the last one allowed. */
  count(): Promise<boolean>;
  forget(): Promise<void>;
}

/** One address's wrong guesses. They are in the database, so that restarts and other processes add none. */
export function wrongTriesOf(db: Db, kind: keyof typeof WINDOWS, address: string, now: number): WrongTries {
  // One household or office holds a whole block of IPv6 addresses.
  const network = ipKeyGenerator(address);
  return {
    async wait() {
      const row = await db
        .selectFrom('wrong_tries')
        .selectAll()
        .where((row) => row.and({ kind, network }))
        .executeTakeFirst();
      return row && row.tries >= ALLOWED ? Math.max(0, row.expires_at - now) : 0;
    },
    async count() {
      await db.deleteFrom('wrong_tries').where('expires_at', '<=', now).execute();
      const { tries } = await db
        .insertInto('wrong_tries')
        .values({ kind, network, tries: 1, expires_at: now + WINDOWS[kind] })
        .onConflict((clash) =>
          clash
            .columns(['kind', 'network'])
            .doUpdateSet((row) => ({ tries: row('wrong_tries.tries', '+', 1) })),
        )
        .returning('tries')
        .executeTakeFirstOrThrow();
      return tries === ALLOWED;
    },
    async forget() {
      await db
        .deleteFrom('wrong_tries')
        .where((row) => row.and({ kind, network }))
        .execute();
    },
  };
}
