import { IMPORT_FIELDS, type ImportOptions } from '@owner-dashboard/shared';
import Joi from 'joi';
import { textField } from '@/middleware/validate';

export const optionsSchema = Joi.object<ImportOptions>({
  branch: textField().empty(''),
  brand: textField().empty(''),
  dateOrder: Joi.valid('dmy', 'mdy'),
  decimal: Joi.valid('point', 'comma'),
  columns: Joi.object(Object.fromEntries(IMPORT_FIELDS.map((field) => [field, textField().allow('')]))),
  replace: Joi.boolean().strict(),
});
