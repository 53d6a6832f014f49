import { MINUTE_MS } from '@/time/instants';

const TRIES_PER_LOCK = 5;
const FIRST_LOCK_MS = 15 * MINUTE_MS;
const TRIES_IN_ALL = 20;

/** An owner's run of wrong PINs and authenticator codes. */
export interface Strikes {
  failures: number;
  locked_until: number;
}

/** `until` is null when only a new PIN from Head Office unlocks. */
export interface Lock {
  until: number | null;
}

export const NO_STRIKES: Strikes = { failures: 0, locked_until: 0 };

export function lockOf({ failures, locked_until }: Strikes, now: number): Lock | null {
  if (failures >= TRIES_IN_ALL) return { until: null };
  return locked_until > now ? { until: locked_until } : null;
}

/** Every fifth try locks, for twice as long as the last. */
export function spendTry(strikes: Strikes, now: number): Strikes {
  const failures = strikes.failures + 1;
  const locks = failures % TRIES_PER_LOCK === 0;
  return { failures, locked_until: locks ? now + FIRST_LOCK_MS * 2 ** (failures / TRIES_PER_LOCK - 1) : 0 };
}

/** A right PIN's own try, and any lock that needed it to reach five. Earlier wrong tries stand. */
export const returnTry = ({ failures }: Strikes): Strikes => ({
  failures: Math.max(0, failures - 1),
  locked_until: 0,
});

export const triesLeft = ({ failures }: Strikes): number => TRIES_PER_LOCK - (failures % TRIES_PER_LOCK);
