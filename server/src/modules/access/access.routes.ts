import {
  PIN_LENGTH,
  type AuthenticatorRequest,
  type DeviceList,
  type IntegrationKeyList,
  type NewPinRequest,
  type NewStaffRequest,
  type StaffList,
} from '@owner-dashboard/shared';
import { Router } from 'express';
import Joi from 'joi';
import type { AppContext, ModuleRoutes } from '@/context';
import { parseId, textField, validate } from '@/middleware/validate';
import { notFound } from '@/refusal';
import type { Activity } from './activity';
import { listDevices, revokeDevice } from './devices';
import { pinField } from './fields';
import { listIntegrationKeys, makeIntegrationKey, revokeIntegrationKey } from './integration-keys';
import { issuePairingCode } from './pairing.service';
import { readSecurityLog } from './security-log';
import { addOwner, listStaff, setActive, setAuthenticator, setPin } from './staff.service';

const pin = pinField
  .label('The PIN')
  .messages({ 'string.pattern.base': `The PIN must be ${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits` });
const name = textField(100).required().label('The name');

const newStaffSchema = Joi.object<NewStaffRequest>({ name, pin, authenticator: Joi.boolean().strict() });
const newPinSchema = Joi.object<NewPinRequest>({ pin });
const authenticatorSchema = Joi.object<AuthenticatorRequest>({ required: Joi.boolean().strict().required() });
const pairingSchema = Joi.object<{ staffId: string }>({ staffId: textField(100).required() });
const newKeySchema = Joi.object<{ name: string }>({ name });

/** Head Office's owners, phones, integration keys and security log. `address` is where phones reach us. */
export function accessRoutes(context: AppContext, activity: Activity, address: string): ModuleRoutes {
  const { database, clock } = context;
  const office = Router()
    .param('id', (_request, _response, next, id: string) => {
      next(/^[\w-]+$/.test(id) ? undefined : notFound('There is nothing with that id.'));
    })
    .get('/staff', async (_request, response) => {
      response.json({ staff: await database.read((db) => listStaff(db, clock())) } satisfies StaffList);
    })
    .post('/staff', async (request, response) => {
      response.json(await addOwner(context, validate(newStaffSchema, request.body)));
    })
    .post('/staff/:id/pin', async (request, response) => {
      await setPin(context, request.params.id, validate(newPinSchema, request.body).pin);
      response.sendStatus(204);
    })
    .post('/staff/:id/authenticator', async (request, response) => {
      const { required } = validate(authenticatorSchema, request.body);
      response.json(await setAuthenticator(context, request.params.id, required));
    })
    .post('/staff/:id/deactivate', async (request, response) => {
      await setActive(context, request.params.id, false);
      response.sendStatus(204);
    })
    .post('/staff/:id/activate', async (request, response) => {
      await setActive(context, request.params.id, true);
      response.sendStatus(204);
    })
    .post('/pairing-codes', async (request, response) => {
      response.json(await issuePairingCode(context, validate(pairingSchema, request.body).staffId, address));
    })
    .get('/devices', async (_request, response) => {
      await activity.save();
      response.json({ devices: await database.read(listDevices) } satisfies DeviceList);
    })
    .post('/devices/:id/revoke', async (request, response) => {
      await database.write((db) => revokeDevice(db, request.params.id, clock()));
      response.sendStatus(204);
    })
    .get('/security-log', async (request, response) => {
      response.json(await database.read((db) => readSecurityLog(db, parseId(request.query.cursor))));
    })
    .get('/integration-keys', async (_request, response) => {
      await activity.save();
      response.json({ keys: await database.read(listIntegrationKeys) } satisfies IntegrationKeyList);
    })
    .post('/integration-keys', async (request, response) => {
      response.json(await makeIntegrationKey(context, validate(newKeySchema, request.body).name, address));
    })
    .post('/integration-keys/:id/revoke', async (request, response) => {
      await database.write((db) => revokeIntegrationKey(db, request.params.id, clock()));
      response.sendStatus(204);
    });
  return { office };
}
