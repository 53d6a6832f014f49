import {
  COMPANY_LIMITS,
  type NewPasswordRequest,
  type OfficeSignInRequest,
  type SetUpRequest,
} from '@owner-dashboard/shared';
import { Router, type RequestHandler, type Response } from 'express';
import Joi from 'joi';
import type { AppContext } from '@/context';
import { smallJson } from '@/middleware/bodies';
import { addressOf } from '@/middleware/origin';
import { textField, validate } from '@/middleware/validate';
import { isTimeZone } from '@/time/wall-clock';
import { newPasswordField } from './fields';
import type { Guards } from './guards';
import { clearOfficeCookie, officeTokenOf, setOfficeCookie } from './office-cookie';
import {
  changePassword,
  checkSetupToken,
  describeOfficeSession,
  setUpCompany,
  signInOffice,
  signOutOffice,
} from './office.service';

const setUpSchema = Joi.object<SetUpRequest>({
  token: Joi.string().allow('').default(''),
  companyName: textField(COMPANY_LIMITS.nameLength).required().label('The company name'),
  timeZone: Joi.string().custom((zone: string, helpers) =>
    isTimeZone(zone) ? zone : helpers.message({ custom: 'The time zone must be one such as Asia/Qatar' }),
  ),
  email: Joi.string()
    .trim()
    .email({ tlds: false, minDomainSegments: 1 })
    .required()
    .messages({ 'string.email': 'The e-mail must be an address such as office@example.com' }),
  password: newPasswordField,
});

const signInSchema = Joi.object<OfficeSignInRequest>({
  email: Joi.string().trim().required(),
  password: Joi.string().required(),
});

const newPasswordSchema = Joi.object<NewPasswordRequest>({
  currentPassword: Joi.string().required(),
  newPassword: newPasswordField,
});

/** Setting up, and Head Office's own signing in and out. */
export function officeSessionRoutes(context: AppContext, guards: Guards, onceSetUp: RequestHandler): Router {
  const { database, clock } = context;
  const welcome = async (response: Response, token: string): Promise<void> => {
    setOfficeCookie(response, token).json(await database.read(describeOfficeSession));
  };
  return Router()
    .post('/setup', smallJson, async (request, response) => {
      const { token, ...company } = validate(setUpSchema, request.body);
      await database.read((db) => checkSetupToken(db, token, clock()));
      await welcome(response, await setUpCompany(context, company));
    })
    .use(onceSetUp)
    .post('/session', smallJson, async (request, response) => {
      await welcome(
        response,
        await signInOffice(context, validate(signInSchema, request.body), addressOf(request)),
      );
    })
    .get('/session', guards.office, async (_request, response) => {
      response.json(await database.read(describeOfficeSession));
    })
    .delete('/session', guards.office, async (request, response) => {
      await database.write((db) => signOutOffice(db, officeTokenOf(request)));
      clearOfficeCookie(response).sendStatus(204);
    })
    .post('/password', guards.office, smallJson, async (request, response) => {
      const { currentPassword, newPassword } = validate(newPasswordSchema, request.body);
      const current = { password: currentPassword, address: addressOf(request) };
      await welcome(response, await changePassword(context, current, newPassword));
    });
}
