import {
  MAX_IMPORT_BYTES,
  type ImportHistory,
  type ImportRequest,
  type ImportUpload,
} from '@owner-dashboard/shared';
import { Router, type RequestHandler } from 'express';
import Joi from 'joi';
import type { AppContext, ModuleRoutes } from '@/context';
import { PAGE_SIZE, pageOf, type Position } from '@/database/keyset';
import { cursorField } from '@/middleware/record-fields';
import { parseId, textField, validate } from '@/middleware/validate';
import { invalid } from '@/refusal';
import { jobRunner } from './jobs';
import { optionsSchema } from './options';
import { fileTooLarge } from './reading/table';
import { describeRun, listRuns, refuseWhileBusy, requireRun } from './runs';
import { findUpload, saveUpload } from './uploads';

const uploadSchema = Joi.object<{ name: string }>({ name: textField(255).required() });
const listSchema = Joi.object<{ cursor?: Position }>({ cursor: cursorField() });
const requestSchema = Joi.object<ImportRequest>({
  uploadId: Joi.string().guid().required(),
  options: optionsSchema.default({}),
});

export function importsRoutes(context: AppContext): ModuleRoutes {
  const { database, dataDir } = context;
  const run = jobRunner(context);
  const withUpload =
    (kind: 'preview' | 'import'): RequestHandler =>
    async (request, response) => {
      const { uploadId, options } = validate(requestSchema, request.body);
      if (kind === 'import') await database.read(refuseWhileBusy);
      response.json(await run({ kind, options, ...(await findUpload(dataDir, uploadId)) }));
    };

  const office = Router()
    .post('/imports/uploads', async (request, response) => {
      const { name } = validate(uploadSchema, request.query);
      if (request.body !== undefined) throw invalid('Send the file itself, as application/octet-stream.');
      if (Number(request.get('Content-Length')) > MAX_IMPORT_BYTES) throw fileTooLarge();
      response.json({ id: await saveUpload(dataDir, name, request) } satisfies ImportUpload);
    })
    .post('/imports/preview', withUpload('preview'))
    .post('/imports', withUpload('import'))
    .get('/imports', async (request, response) => {
      const { cursor } = validate(listSchema, request.query);
      const found = await database.read((db) => listRuns(db, PAGE_SIZE + 1, cursor?.[1]));
      const { rows, nextCursor } = pageOf(found, ({ id }) => [id, id]);
      response.json({ imports: rows.map(describeRun), nextCursor } satisfies ImportHistory);
    })
    .get('/imports/:id', async (request, response) => {
      response.json(describeRun(await database.read((db) => requireRun(db, parseId(request.params.id)))));
    })
    .post('/imports/:id/undo', async (request, response) => {
      const { id } = await database.read((db) => requireRun(db, parseId(request.params.id)));
      response.json(await run({ kind: 'undo', id }));
    });
  return { office };
}
