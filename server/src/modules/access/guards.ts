import type { Request, RequestHandler } from 'express';
import type { AppContext } from '@/context';
import { rememberCaller } from '@/middleware/caller';
import { refusalSentBy } from '@/middleware/errors';
import { formatOf } from '@/middleware/locale';
import { Refusal } from '@/refusal';
import { accessText } from './access.text';
import type { Activity } from './activity';
import { officeTokenOf } from './office-cookie';
import { digestOf } from './secrets';
import { revokedRefusal } from './sign-in.service';

/** Each makes one indexed read and keeps nothing, so a revocation holds at once in every process. */
export interface Guards {
  /** A phone's own company key. */
  pairedPhone: RequestHandler;
  /** That key, and a live token issued to that same phone. */
  signedInPhone: RequestHandler;
  integrationKey: RequestHandler;
  office: RequestHandler;
}

const bearerOf = (request: Request): string =>
  /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';

function phoneGuard(
  { database, clock }: AppContext,
  activity: Activity,
  needsToken: boolean,
): RequestHandler {
  return async (request, _response, next) => {
    const phone = await database.read((db) =>
      db
        .selectFrom('devices')
        .innerJoin('staff', 'staff.id', 'devices.staff_id')
        .leftJoin('phone_sessions', (session) =>
          session.onRef('device_id', '=', 'devices.id').on('token_hash', '=', digestOf(bearerOf(request))),
        )
        .select(['devices.id as deviceId', 'staff.id as staffId', 'staff.name as staffName', 'expires_at'])
        .where('key_hash', '=', digestOf(request.get('X-Company-Key') ?? ''))
        .where('revoked_at', 'is', null)
        .executeTakeFirst(),
    );
    if (!phone) throw revokedRefusal(accessText(formatOf(request)));
    const { expires_at: expiresAt, ...caller } = phone;
    activity.phoneSeen(caller.deviceId);
    if (needsToken && (expiresAt ?? 0) <= clock()) {
      throw new Refusal(401, 'expired', accessText(formatOf(request)).expired);
    }
    rememberCaller(request, caller);
    next();
  };
}

function integrationKeyGuard({ database }: AppContext, activity: Activity): RequestHandler {
  return async (request, response, next) => {
    const key = await database.read((db) =>
      db
        .selectFrom('integration_keys')
        .select(['id', 'revoked_at'])
        .where('key_hash', '=', digestOf(bearerOf(request)))
        .executeTakeFirst(),
    );
    if (!key) {
      throw new Refusal(
        401,
        'bad_key',
        'Send an integration key from Head Office as "Authorization: Bearer KEY".',
      );
    }
    response.once('finish', () => {
      const refusal = refusalSentBy(response);
      if (refusal) activity.keyRefused(key.id, refusal.message);
      else activity.keyAccepted(key.id);
    });
    if (key.revoked_at !== null) throw new Refusal(401, 'bad_key', 'This integration key has been revoked.');
    next();
  };
}

function officeGuard({ database, clock }: AppContext): RequestHandler {
  return async (request, _response, next) => {
    const session = await database.read((db) =>
      db
        .selectFrom('office_sessions')
        .select('expires_at')
        .where('token_hash', '=', digestOf(officeTokenOf(request)))
        .executeTakeFirst(),
    );
    if (!session || session.expires_at <= clock())
      throw new Refusal(401, 'signed_out', 'Sign in to Head Office.');
    next();
  };
}

export const createGuards = (context: AppContext, activity: Activity): Guards => ({
  pairedPhone: phoneGuard(context, activity, false),
  signedInPhone: phoneGuard(context, activity, true),
  integrationKey: integrationKeyGuard(context, activity),
  office: officeGuard(context),
});
