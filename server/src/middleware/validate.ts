import { MAX_RIYALS, toDirhams } from '@owner-dashboard/shared';
import Joi from 'joi';
import { invalid } from '@/refusal';
import { parseDay } from '@/time/calendar';
import { parseInstant, YEARS } from '@/time/wall-clock';

const MAX_RECORDS = 1000;
export const MAX_TEXT_LENGTH = 5000;

const OPTIONS: Joi.ValidationOptions = {
  errors: { wrap: { label: false } },
  messages: {
    // Joi's own wording repeats the value, which may be a PIN.
    'string.pattern.base': '{{#label}} is not in the expected form',
    'string.pattern.invert.base': '{{#label}} has a character that cannot be stored',
  },
};

/** The checked value, or a 400 that names the field. A schema with an `instantField` needs the company. */
export function validate<Value>(
  schema: Joi.Schema<Value>,
  input: unknown,
  company?: { timeZone: string },
): Value {
  const result = schema.validate(input ?? {}, { ...OPTIONS, context: company ?? {} });
  if (result.error) throw invalid(`${result.error.message}.`);
  return result.value;
}

/** Trimmed text that both databases store as it is. Half an emoji, left by a till's truncation, is not. */
export const textField = (maxLength = MAX_TEXT_LENGTH): Joi.StringSchema =>
  Joi.string()
    .trim()
    .replace(/\p{Surrogate}/gu, '\uFFFD')
    .max(maxLength)
    .pattern(/\0/, { invert: true });

/** A sender's own id for a record: text, or a whole number that becomes text. */
export const recordIdField = (): Joi.AlternativesSchema =>
  Joi.alternatives(textField(200), Joi.number().strict().integer().custom(String));

/** Riyals on the wire, whole dirhams once checked. */
export const moneyField = (): Joi.NumberSchema =>
  Joi.number()
    .strict()
    .custom(
      (riyals: number, helpers) =>
        toDirhams(riyals) ??
        helpers.message({
          custom: `{{#label}} must have at most two decimals and be within ${MAX_RIYALS} riyals`,
        }),
    );

/** `YYYY-MM-DD` on the wire, a Day once checked. */
export const dayField = (): Joi.AnySchema =>
  Joi.any().custom(
    (text: unknown, helpers) =>
      (typeof text === 'string' ? parseDay(text) : null) ??
      helpers.message({ custom: '{{#label}} must be a date such as 2027-01-31' }),
  );

/** ISO 8601 on the wire, on the company's wall clock if it has no offset; milliseconds once checked. */
export const instantField = (): Joi.AnySchema =>
  Joi.any().custom((text: unknown, helpers) => {
    const { timeZone } = helpers.prefs.context as { timeZone: string };
    return (
      (typeof text === 'string' ? parseInstant(text, timeZone) : null) ??
      helpers.message({
        custom: `{{#label}} must be a date and time such as 2027-01-06T13:05:00+03:00, in the years ${YEARS.first} to ${YEARS.last}`,
      })
    );
  });

/** A batch of records. Its length is checked before any record is. */
export const batchField = (record: Joi.Schema): Joi.ArraySchema =>
  Joi.array()
    .required()
    .max(MAX_RECORDS)
    .when(Joi.array().max(MAX_RECORDS), { then: Joi.array().items(record) });

/** A row's id from a path, or null when the text cannot be one. */
export function parseId(text: unknown): number | null {
  return typeof text === 'string' && /^[1-9]\d{0,14}$/.test(text) ? Number(text) : null;
}
