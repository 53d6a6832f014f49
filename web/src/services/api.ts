import type { ErrorReply } from '@owner-dashboard/shared';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import axios, { isAxiosError } from 'axios';

export const api = axios.create({ baseURL: 'api', timeout: 30_000 });

export const post = async <Reply = void>(path: string, body: object = {}): Promise<Reply> =>
  (await api.post<Reply>(path, body)).data;

/** The server's own refusal, or null for a failure on the way to it. */
export function refusalOf<Body extends ErrorReply = ErrorReply>(error: unknown): Body | null {
  const body = isAxiosError<Body | undefined>(error) ? error.response?.data : undefined;
  return typeof body?.message === 'string' ? body : null;
}

export function messageOf(error: Error): string {
  if (!isAxiosError(error)) return error.message;
  // By the time this can be read, sign-in has been and gone.
  if (refusalOf(error)?.error === 'signed_out')
    return 'That did not go through, as your session had ended. Try again.';
  const fallback = error.response
    ? `The server answered with an error (${error.response.status}). Try again.`
    : 'The server cannot be reached. Check the connection and try again.';
  return refusalOf(error)?.message ?? fallback;
}

export const SESSION_KEY = ['session'];

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error) {
      if (refusalOf(error)?.error === 'signed_out')
        void queryClient.invalidateQueries({ queryKey: SESSION_KEY });
    },
  }),
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    // A save made offline must fail now, not be sent later; and a finished one may hold a PIN or a key.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
