import { INBOX_KINDS, REASON_LENGTH, type InboxDecision, type InboxKind } from '@owner-dashboard/shared';
import Joi from 'joi';
import type { Position } from '@/database/keyset';
import { branchIdField, cursorField, optionalTextField } from '@/middleware/record-fields';
import {
  batchField,
  instantField,
  MAX_TEXT_LENGTH,
  moneyField,
  recordIdField,
  textField,
} from '@/middleware/validate';
import type { ItemFilter } from './inbox.repository';
import type { Item, ItemRecord } from './inbox.service';

/** Room for the longest text even when it is all emoji, which count twice. */
const longText = optionalTextField(2 * MAX_TEXT_LENGTH);

const flag = Joi.boolean().strict().empty(null);

/** A field of the spec's InboxItem that only the server sets. A sender may echo it, to no effect. */
const serverOwned = Joi.any().strip();

const onlyFor = (kind: InboxKind, part: Joi.ObjectSchema): Joi.ObjectSchema =>
  part.empty(null).when('kind', { is: kind, then: Joi.required(), otherwise: Joi.forbidden() });

const itemFields = {
  kind: Joi.valid(...INBOX_KINDS).required(),
  title: textField().required(),
  body: longText,
  isMoney: flag,
  needsDesktopApproval: flag,
  dayClose: onlyFor(
    'day_close',
    Joi.object({
      float: moneyField().required(),
      expected: moneyField().required(),
      counted: moneyField().required(),
      difference: serverOwned,
      payments: Joi.array()
        .max(100)
        .items(Joi.object({ method: textField().required(), amount: moneyField().required() }))
        .empty(null)
        .default([]),
    }),
  ),
  review: onlyFor(
    'review',
    Joi.object({
      stars: Joi.number().strict().integer().min(1).max(5).required(),
      text: longText.default(''),
      channel: optionalTextField().default(''),
    }),
  ),
};

export const batchSchema = Joi.object<{ items: ItemRecord[] }>({
  items: batchField(
    Joi.object({
      ...itemFields,
      // The id goes into the phone's paths, where these two would mean another path.
      id: recordIdField().invalid('.', '..').required(),
      branch: optionalTextField(),
      brand: optionalTextField(),
      branchId: Joi.valid(null)
        .strip()
        .messages({ 'any.only': '{{#label}} is not allowed: send branch, by name' }),
      createdAt: instantField().empty(null),
      status: serverOwned,
      handledReason: serverOwned,
      approval: serverOwned,
    }).with('brand', 'branch'),
  ),
});

export const raiseSchema = Joi.object<Item & { branchId: number | null }>({
  ...itemFields,
  branchId: branchIdField(),
});

export type ListQuery = Pick<ItemFilter, 'kind' | 'status' | 'approval'> & { cursor?: Position };

export const listSchema = Joi.object<ListQuery>({
  kind: Joi.valid(...INBOX_KINDS).empty(''),
  status: Joi.valid('open', 'handled').empty(''),
  approval: Joi.valid('pending', 'approved', 'declined').empty(''),
  cursor: cursorField(),
}).options({ stripUnknown: true });

export const handleSchema = Joi.object<{ reason?: string }>({
  reason: optionalTextField(REASON_LENGTH.max),
}).options({ stripUnknown: true });

export const decisionSchema = Joi.object<InboxDecision>({
  approval: Joi.valid('approved', 'declined').required(),
  revision: Joi.number().strict().integer().required(),
});
