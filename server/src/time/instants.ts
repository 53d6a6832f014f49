export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const toIso = (instant: number): string => new Date(instant).toISOString();

export const toIsoOrNull = (instant: number | null): string | null => (instant ? toIso(instant) : null);
