import { json } from 'express';

export const MAX_JSON_BYTES = 5 * 1024 * 1024;

/** For callers that a guard has let in. */
export const jsonBody = json({ limit: MAX_JSON_BYTES });

/** Records are always JSON, whatever a till's HTTP library calls them. */
export const recordsBody = json({ limit: MAX_JSON_BYTES, type: () => true });

/** For pairing and signing in, which strangers can reach. */
export const smallJson = json({ limit: '10kb' });
