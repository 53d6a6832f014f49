import type { ErrorReply } from '@owner-dashboard/shared';
import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';
import type { Logger } from 'winston';
import { isStorageFailure } from '@/failure';
import { invalid, notFound, Refusal } from '@/refusal';
import { MAX_JSON_BYTES } from './bodies';
import { ENGLISH, formatOf } from './locale';
import { serverText } from './server.text';

type Text = ReturnType<typeof serverText>;

const sent = new WeakMap<Response, Refusal>();

/** Phones are answered in their own language, and Head Office and tills in English. */
export const serverTextFor = (request: Request): Text =>
  serverText(/^\/(office|records)\b/i.test(request.originalUrl) ? ENGLISH : formatOf(request));

export const refusalSentBy = (response: Response): Refusal | undefined => sent.get(response);

export const noSuchRoute: RequestHandler = (request) => {
  throw notFound(serverTextFor(request).noSuchRoute);
};

/** A library's own message is never passed on: the JSON parser's quotes the body, which may hold a PIN. */
function toRefusal(error: unknown, text: Text): Refusal {
  if (error instanceof Refusal) return error;
  if (isStorageFailure(error)) return new Refusal(507, 'cannot_store', text.cannotStore);
  const { status = 500, type, limit } = Object(error) as { status?: number; type?: string; limit?: number };
  if (status === 413)
    return new Refusal(413, 'too_large', limit === MAX_JSON_BYTES ? text.tooMuchJson : text.tooLarge);
  if (type === 'entity.parse.failed') return invalid(text.notJson);
  if (status === 404) return notFound(text.noSuchRoute);
  return status < 500
    ? new Refusal(status, 'invalid', text.unreadable)
    : new Refusal(500, 'failed', text.failed);
}

export function errorReplies(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const refusal = toRefusal(error, serverTextFor(request));
    if (refusal !== error && refusal.status >= 500) {
      // The route's pattern and the stack only: a URL, a header or a body could hold a secret.
      const { path = '' } = Object(request.route) as { path?: string };
      logger.error(
        `${request.method} ${path} failed: ${error instanceof Error ? error.stack : String(error)}`,
      );
    }
    if (response.headersSent) return next(error);
    sent.set(response, refusal);
    const reply: ErrorReply = { error: refusal.code, message: refusal.message, ...refusal.extra };
    response.status(refusal.status).json(reply);
  };
}
