import { COMPANY_LIMITS } from '@owner-dashboard/shared';
import Joi from 'joi';

/** How each kind of file starts. SVG is left out, since it can carry scripts and phones do not draw it. */
const SIGNATURES: Record<string, string> = { png: '89504e470d0a1a0a', jpeg: 'ffd8ff' };

/** A PNG or JPEG `data:` URI, small enough for every phone to keep. */
export const logoField = (): Joi.StringSchema =>
  Joi.string().custom((uri: string, helpers) => {
    const [, type = '', base64 = ''] =
      /^data:image\/(png|jpeg);base64,([A-Za-z\d+/]+={0,2})$/.exec(uri) ?? [];
    const bytes = Buffer.from(base64, 'base64');
    const signature = SIGNATURES[type];
    if (!signature || !bytes.toString('hex', 0, 8).startsWith(signature))
      return helpers.message({ custom: 'The logo must be a PNG or JPEG picture' });
    if (bytes.length > COMPANY_LIMITS.logoBytes)
      return helpers.message({ custom: `The logo must be at most ${COMPANY_LIMITS.logoBytes / 1000} KB` });
    return uri;
  });
