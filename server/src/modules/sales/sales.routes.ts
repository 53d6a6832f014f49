import { toRiyals } from '@owner-dashboard/shared';
import { Router } from 'express';
import Joi from 'joi';
import type { AppContext, ModuleRoutes } from '@/context';
import {
  batchField,
  instantField,
  moneyField,
  recordIdField,
  textField,
  validate,
} from '@/middleware/validate';
import { invalid } from '@/refusal';
import { salesIntake } from './intake';
import type { Sale } from './sale-rows';

const BLANK = Joi.valid(null, '');
const optionalName = textField().empty(Joi.alternatives(null, Joi.string().trim().valid('')));
const flag = Joi.boolean().strict().empty(null);

// An unknown field is refused, since a misspelt `voided` or `till` would silently give a wrong figure.
const saleSchema = Joi.object({
  id: recordIdField().required(),
  till: recordIdField().empty(BLANK),
  branch: textField().required(),
  brand: optionalName,
  at: instantField().required(),
  total: moneyField().required(),
  payments: Joi.array()
    .items(Joi.object({ method: textField().required(), amount: moneyField().required() }))
    .empty(null),
  orderType: optionalName,
  deliveryApp: optionalName,
  commission: moneyField().empty(null),
  loyalty: flag,
  lines: Joi.array()
    .items(
      Joi.object({
        item: textField().required(),
        quantity: Joi.number().strict().min(-1e6).max(1e6).required(),
        amount: moneyField().required(),
      }),
    )
    .empty(null),
  voided: flag,
});

const batchSchema = Joi.object<{ sales: Sale[] }>({ sales: batchField(saleSchema) });

function checkPayments({ payments, total }: Sale, index: number): void {
  const paid = payments?.reduce((sum, { amount }) => sum + amount, 0) ?? 0;
  if (!payments?.length || paid === total) return;
  throw invalid(`sales[${index}].payments add up to ${toRiyals(paid)}, but the total is ${toRiyals(total)}.`);
}

export function salesRoutes(context: AppContext): ModuleRoutes {
  const take = salesIntake(context);
  const records = Router().post('/sales', async (request, response) => {
    const outcome = await take((company) => {
      const { sales } = validate(batchSchema, request.body, company);
      sales.forEach(checkPayments);
      return sales;
    });
    response.json(outcome);
  });
  return { records };
}
