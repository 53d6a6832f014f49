import { MIN_PASSWORD_LENGTH, OTP_LENGTH, PIN_LENGTH, toLatinDigits } from '@owner-dashboard/shared';
import Joi from 'joi';

/** bcrypt ignores whatever follows. */
const MAX_PASSWORD_BYTES = 72;

/** Text, since a number would lose its leading zeros. Arabic-Indic digits become the same digits in Latin. */
const digitsField = (min: number, max: number): Joi.StringSchema =>
  Joi.string()
    .required()
    .custom(toLatinDigits)
    .pattern(new RegExp(`^\\d{${min},${max}}$`));

export const pinField = digitsField(PIN_LENGTH.min, PIN_LENGTH.max);
export const otpField = digitsField(OTP_LENGTH, OTP_LENGTH);

export const newPasswordField = Joi.string()
  .required()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_BYTES, 'utf8')
  .messages({
    'string.min': 'The password needs at least {{#limit}} characters',
    'string.max':
      'The password can be at most {{#limit}} English characters long, or half as many Arabic ones',
  });
