import { json } from 'express';

/** For callers that a guard has let in. */
export const jsonBody = json({ limit: '5mb' });

/** Records are always JSON, whatever a till's HTTP library calls them. */
export const recordsBody = json({ limit: '5mb', type: () => true });

/** For pairing and signing in, which strangers can reach. */
export const smallJson = json({ limit: '10kb' });
