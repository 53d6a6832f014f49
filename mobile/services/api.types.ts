import type { ErrorReply } from '@owner-dashboard/shared';

export interface ApiCall {
  method: 'GET' | 'POST';
  path: string;
  query?: Record<string, string | undefined>;
  body?: object;
}

/** Why a call failed. It never holds the request, which may carry a PIN. */
export type ApiProblem =
  /** No network, a timeout, a redirect or a 5xx. */
  | { kind: 'unreachable' }
  | { kind: 'untrusted' }
  /** Something answered, but not with our JSON. */
  | { kind: 'not_ours' }
  | { kind: 'expired' }
  | { kind: 'revoked' }
  | { kind: 'refused'; status: number; reply: ErrorReply };

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; problem: ApiProblem };
