/** Whole dirhams: hundredths of a riyal. Every sum is worked out in these; only the wire carries riyals. */
export type Dirhams = number;

/** The most that one record may carry, which keeps every sum far inside exact integers. */
export const MAX_RIYALS = 1_000_000_000;

/** Null when the amount has a fraction of a dirham or is past the limit: money is never rounded silently. */
export function toDirhams(riyals: number): Dirhams | null {
  if (!(Math.abs(riyals) <= MAX_RIYALS)) return null;
  const dirhams = Math.round(riyals * 100);
  // The tolerance admits a sender's binary noise, such as 0.1 + 0.2, and nothing a person would write.
  return Math.abs(riyals * 100 - dirhams) < 1e-4 ? dirhams + 0 : null;
}

export function toRiyals(dirhams: Dirhams): number {
  return dirhams / 100;
}

/** `part / whole` in percent, to one decimal with halves away from zero. `whole` must be above zero. */
export function percentOf(part: Dirhams, whole: Dirhams): number {
  const tenths = Number((BigInt(Math.abs(part)) * 2000n + BigInt(whole)) / (BigInt(whole) * 2n));
  return tenths === 0 ? 0 : (Math.sign(part) * tenths) / 10;
}
