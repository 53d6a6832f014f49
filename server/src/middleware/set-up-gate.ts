import type { RequestHandler } from 'express';
import type { Database } from '@/database/database';
import { findCompany } from '@/modules/company/company.repository';
import { Refusal } from '@/refusal';
import { serverTextFor } from './errors';

/** A server started on the wrong folder knows no keys, and `revoked` from it would wipe every phone. */
export function setUpGate(database: Database): RequestHandler {
  let setUp = false;
  return async (request, _response, next) => {
    if (!setUp && !(await database.read(findCompany))) {
      throw new Refusal(503, 'not_set_up', serverTextFor(request).notSetUp);
    }
    setUp = true;
    next();
  };
}
