import Joi from 'joi';
import { parseId, textField } from './validate';

/** Text that may be left out, null or blank. */
export const optionalTextField = (maxLength?: number): Joi.StringSchema =>
  textField(maxLength).empty(Joi.alternatives(null, Joi.string().trim().valid('')));

/** A `nextCursor` on the wire, a Position once checked. */
export const cursorField = (): Joi.StringSchema =>
  Joi.string()
    .empty('')
    .pattern(/^-?\d{1,15}_\d{1,15}$/)
    .custom((cursor: string) => cursor.split('_').map(Number));

/** A branch's id on the wire, its number once checked; null for the whole company. */
export const branchIdField = (): Joi.StringSchema =>
  Joi.string()
    .empty(Joi.valid(null, ''))
    .default(null)
    .custom(
      (id: string, helpers) => parseId(id) ?? helpers.message({ custom: '{{#label}} is not a branch' }),
    );
