import axios from 'axios';
import type { ApiCall, ApiProblem, ApiResult } from './api.types';
import { deviceFetch } from './device/network';
import { isOurRefusal, isOurReply } from './replies';

const TIMEOUT_MS = 10_000;
/** What iOS and Android say of a certificate that they refuse. A browser does not tell. */
const CERTIFICATE_FAULT = /certificate|CertPath|trust anchor|SSLPeerUnverified|not verified/i;

export interface Caller {
  serverUrl: string;
  language: string;
  companyKey?: string;
  token?: string;
}

const client = axios.create({
  // The default adapter follows redirects, which would carry the key and token to another address.
  adapter: 'fetch',
  env: { fetch: deviceFetch },
  fetchOptions: { redirect: 'error' },
  allowAbsoluteUrls: false,
  withCredentials: false,
  timeout: TIMEOUT_MS,
  validateStatus: null,
});

function problemOf(status: number, body: unknown): ApiProblem {
  if (status >= 500) return { kind: 'unreachable' };
  if (status < 400 || !isOurRefusal(body)) return { kind: 'not_ours' };
  if (status === 401 && (body.error === 'expired' || body.error === 'revoked')) return { kind: body.error };
  return { kind: 'refused', status, reply: body };
}

/** The app's only way to the network. It never throws: an axios error holds the request, and so the PIN. */
export async function callServer<Data>(caller: Caller, call: ApiCall): Promise<ApiResult<Data>> {
  try {
    const { status, data } = await client.request<unknown>({
      baseURL: caller.serverUrl,
      method: call.method,
      url: call.path,
      params: call.query,
      data: call.method === 'POST' ? (call.body ?? {}) : undefined,
      headers: {
        'Accept-Language': caller.language,
        'X-Company-Key': caller.companyKey,
        Authorization: caller.token && `Bearer ${caller.token}`,
      },
    });
    if (status < 300 && isOurReply(call.path, status, data)) return { ok: true, data: data as Data };
    return { ok: false, problem: problemOf(status, data) };
  } catch (error) {
    const untrusted = CERTIFICATE_FAULT.test(String(error));
    return { ok: false, problem: { kind: untrusted ? 'untrusted' : 'unreachable' } };
  }
}
