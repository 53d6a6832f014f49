import { COST_CATEGORIES, type OfficeCost, type OfficeCostPage } from '@owner-dashboard/shared';
import { Router } from 'express';
import Joi from 'joi';
import type { AppContext, ModuleRoutes } from '@/context';
import type { Db } from '@/database/database';
import { PAGE_SIZE, pageOf, type Position } from '@/database/keyset';
import { branchIdField, cursorField, optionalTextField } from '@/middleware/record-fields';
import { batchField, dayField, moneyField, parseId, recordIdField, validate } from '@/middleware/validate';
import { wholeMonth } from '@/modules/comparison/windows';
import { monthOf, parseDay, type Days } from '@/time/calendar';
import { listCosts } from './costs.repository';
import {
  correctCost,
  costView,
  enterCost,
  removeCost,
  storeCosts,
  type CostRecord,
  type EnteredCost,
} from './costs.service';
import type { CostRow } from './costs.tables';

const costFields = {
  date: dayField().required(),
  category: Joi.string()
    .trim()
    .valid(...COST_CATEGORIES)
    .insensitive()
    .required(),
  amount: moneyField().required(),
};

// An unknown field is refused, since a misspelt `branch` would silently move a cost to the whole company.
const batchSchema = Joi.object<{ costs: CostRecord[] }>({
  costs: batchField(
    Joi.object({
      ...costFields,
      id: recordIdField().required(),
      branch: optionalTextField(),
      brand: optionalTextField(),
    }).with('brand', 'branch'),
  ),
});

const enteredSchema = Joi.object<EnteredCost>({ ...costFields, branchId: branchIdField() });

const listSchema = Joi.object<{ month?: Days; cursor?: Position }>({
  month: Joi.string()
    .empty('')
    .custom((month: string, helpers) => {
      const first = parseDay(`${month}-01`);
      return first === null
        ? helpers.message({ custom: '{{#label}} must be a month such as 2027-01' })
        : wholeMonth(monthOf(first));
    }),
  cursor: cursorField(),
}).unknown();

export function costsRoutes({ database }: AppContext): ModuleRoutes {
  const records = Router().post('/costs', async (request, response) => {
    const { costs } = validate(batchSchema, request.body);
    response.json(await database.write((db) => storeCosts(db, costs)));
  });

  const save = (work: (db: Db) => Promise<CostRow>): Promise<OfficeCost> =>
    database.write(async (db) => (await costView(db))(await work(db)));

  const office = Router()
    .get('/costs', async (request, response) => {
      const { month, cursor } = validate(listSchema, request.query);
      const page = await database.read(async (db): Promise<OfficeCostPage> => {
        const found = await listCosts(db, month, PAGE_SIZE + 1, cursor);
        const { rows, nextCursor } = pageOf(found, (row) => [row.day, row.id]);
        return { costs: rows.map(await costView(db)), nextCursor };
      });
      response.json(page);
    })
    .post('/costs', async (request, response) => {
      const cost = validate(enteredSchema, request.body);
      response.json(await save((db) => enterCost(db, cost)));
    })
    .put('/costs/:id', async (request, response) => {
      const cost = validate(enteredSchema, request.body);
      response.json(await save((db) => correctCost(db, parseId(request.params.id), cost)));
    })
    .delete('/costs/:id', async (request, response) => {
      await database.write((db) => removeCost(db, parseId(request.params.id)));
      response.status(204).end();
    });

  return { records, office };
}
