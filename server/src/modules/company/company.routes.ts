import { COMPANY_LIMITS, type CompanyChange, type Names } from '@owner-dashboard/shared';
import { Router } from 'express';
import Joi from 'joi';
import type { AppContext, ModuleRoutes } from '@/context';
import { dayField, parseId, textField, validate } from '@/middleware/validate';
import { addBrand, changeBranch, changeBrand, changeCompany, type BranchEdit } from './company.service';
import { logoField } from './logo';
import {
  addSpecialDays,
  describeSpecialDays,
  removeSpecialDays,
  replaceSpecialDays,
  type NamedRange,
} from './special-days';

const name = textField(COMPANY_LIMITS.nameLength);
const nameAr = name.allow(null, '');

const companyChange = Joi.object<CompanyChange>({ name, logo: logoField().allow(null) }).min(1);
const newBrand = Joi.object<Names>({ name: name.required(), nameAr });
const brandChange = Joi.object<Partial<Names>>({ name, nameAr }).min(1);
const branchChange = Joi.object<BranchEdit>({
  name,
  nameAr,
  brandId: Joi.string(),
  closedFrom: dayField().allow(null),
}).min(1);
const namedRange = Joi.object<NamedRange>({
  name: name.required(),
  nameAr,
  from: dayField().required(),
  to: dayField().required(),
});

export function companyRoutes({ database }: AppContext): ModuleRoutes {
  const office = Router()
    .patch('/company', async (request, response) => {
      const change = validate(companyChange, request.body);
      await database.write((db) => changeCompany(db, change));
      response.sendStatus(204);
    })
    .post('/brands', async (request, response) => {
      const names = validate(newBrand, request.body);
      response.json({ id: String(await database.write((db) => addBrand(db, names))) });
    })
    .patch('/brands/:id', async (request, response) => {
      const change = validate(brandChange, request.body);
      await database.write((db) => changeBrand(db, parseId(request.params.id), change));
      response.sendStatus(204);
    })
    .patch('/branches/:id', async (request, response) => {
      const change = validate(branchChange, request.body);
      await database.write((db) => changeBranch(db, parseId(request.params.id), change));
      response.sendStatus(204);
    })
    .get('/special-days', async (_request, response) => {
      response.json(await database.read(describeSpecialDays));
    })
    .post('/special-days', async (request, response) => {
      const range = validate(namedRange, request.body);
      response.json({ id: String(await database.write((db) => addSpecialDays(db, range))) });
    })
    .put('/special-days/:id', async (request, response) => {
      const range = validate(namedRange, request.body);
      await database.write((db) => replaceSpecialDays(db, parseId(request.params.id), range));
      response.sendStatus(204);
    })
    .delete('/special-days/:id', async (request, response) => {
      await database.write((db) => removeSpecialDays(db, parseId(request.params.id)));
      response.sendStatus(204);
    });
  return { office };
}
