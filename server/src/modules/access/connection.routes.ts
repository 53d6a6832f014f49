import { Router, type Request } from 'express';
import Joi from 'joi';
import type { AppContext } from '@/context';
import { smallJson } from '@/middleware/bodies';
import { callerOf } from '@/middleware/caller';
import { formatOf } from '@/middleware/locale';
import { addressOf } from '@/middleware/origin';
import { invalid } from '@/refusal';
import { accessText } from './access.text';
import type { Visitor } from './attempt';
import { revokeDevice } from './devices';
import { otpField, pinField } from './fields';
import type { Guards } from './guards';
import { confirmPairing, resolvePairing } from './pairing.service';
import { signInWithOtp, signInWithPin } from './sign-in.service';

const DEVICE_NAME_LENGTH = 100;
const codeField = Joi.string().required();
const deviceNameField = Joi.string()
  .replace(/\p{Cc}/gu, '')
  .trim()
  .truncate()
  .max(DEVICE_NAME_LENGTH)
  .required();

const visitorOf = (request: Request): Visitor => ({
  address: addressOf(request),
  text: accessText(formatOf(request)),
});

function fieldOf(request: Request, name: string, schema: Joi.StringSchema): string | undefined {
  const result = schema.validate((request.body as Record<string, unknown> | undefined)?.[name]);
  return result.error ? undefined : result.value;
}

/** Joi's sentences are English only, so each field here is refused in the owner's own words. */
function refuse(message: string): never {
  throw invalid(message);
}

/** What a phone calls before it has a token: pairing, signing in and leaving. */
export function connectionRoutes(context: AppContext, { pairedPhone }: Guards): Router {
  return Router()
    .post('/pair/resolve', smallJson, async (request, response) => {
      const visitor = visitorOf(request);
      const code = fieldOf(request, 'code', codeField) ?? refuse(visitor.text.codeMissing);
      response.json(await resolvePairing(context, code, visitor));
    })
    .post('/pair/confirm', smallJson, async (request, response) => {
      const visitor = visitorOf(request);
      const code = fieldOf(request, 'code', codeField) ?? refuse(visitor.text.codeMissing);
      const deviceName = fieldOf(request, 'deviceName', deviceNameField) ?? visitor.text.unnamedPhone;
      response.json(await confirmPairing(context, { code, deviceName }, visitor));
    })
    .post('/auth/pin', pairedPhone, smallJson, async (request, response) => {
      const visitor = visitorOf(request);
      const pin = fieldOf(request, 'pin', pinField) ?? refuse(visitor.text.pinShape);
      response.json(await signInWithPin(context, callerOf(request).deviceId, pin, visitor));
    })
    .post('/auth/otp', pairedPhone, smallJson, async (request, response) => {
      const visitor = visitorOf(request);
      const code = fieldOf(request, 'code', otpField) ?? refuse(visitor.text.otpShape);
      response.json(await signInWithOtp(context, callerOf(request).deviceId, code, visitor));
    })
    .post('/device/disconnect', pairedPhone, async (request, response) => {
      const { deviceId } = callerOf(request);
      await context.database.write((db) => revokeDevice(db, deviceId, context.clock(), 'disconnected'));
      response.json({ disconnected: true });
    });
}
