import type { Format } from '@owner-dashboard/shared';
import { Router, type Request, type RequestHandler } from 'express';
import type { AppContext, ModuleRoutes } from '@/context';
import type { Db } from '@/database/database';
import { PAGE_SIZE, pageOf } from '@/database/keyset';
import { callerOf } from '@/middleware/caller';
import { ENGLISH, formatOf } from '@/middleware/locale';
import { validate } from '@/middleware/validate';
import { requireCompany } from '@/modules/company/company.repository';
import { inboxView, type InboxView } from './inbox-view';
import { listRows } from './inbox.repository';
import { batchSchema, decisionSchema, handleSchema, listSchema, raiseSchema } from './inbox.schemas';
import { decide, markHandled, markRead, raiseItem, requireItem, storeItems } from './inbox.service';
import type { InboxRow } from './inbox.tables';

export function inboxRoutes({ database, clock }: AppContext): ModuleRoutes {
  const list =
    (shape: keyof InboxView): RequestHandler =>
    async (request, response) => {
      const { cursor, ...filter } = validate(listSchema, request.query);
      const format = shape === 'forPhone' ? formatOf(request) : ENGLISH;
      const page = await database.read(async (db) => {
        const found = await listRows(db, filter, PAGE_SIZE + 1, cursor);
        const { rows, nextCursor } = pageOf(found, (row) => [row.created_at, row.sequence]);
        const view = await inboxView(db, format);
        return { items: rows.map((row) => view[shape](row)), nextCursor };
      });
      response.json(page);
    };

  /** Answers the phone with one item, after `change` if there is one. */
  const oneItem =
    (
      change?: (db: Db, row: InboxRow, request: Request, format: Format) => Promise<InboxRow>,
    ): RequestHandler<{ id: string }> =>
    async (request, response) => {
      const format = formatOf(request);
      const item = await database[change ? 'write' : 'read'](async (db) => {
        const row = await requireItem(db, request.params.id, format);
        const view = await inboxView(db, format);
        return view.forPhone(change ? await change(db, row, request, format) : row);
      });
      response.json(item);
    };

  const phone = Router()
    .get('/inbox', list('forPhone'))
    .get('/inbox/:id', oneItem())
    .post('/inbox/:id/read', oneItem(markRead))
    .post(
      '/inbox/:id/handle',
      oneItem((db, row, request, format) => {
        const { reason } = validate(handleSchema, request.body);
        return markHandled(db, row, { reason, by: callerOf(request).staffName, at: clock() }, format);
      }),
    );

  const records = Router().post('/inbox', async (request, response) => {
    const outcome = await database.write(async (db) => {
      const { items } = validate(batchSchema, request.body, await requireCompany(db));
      return storeItems(db, items, clock());
    });
    response.json(outcome);
  });

  const asOffice = (work: (db: Db) => Promise<InboxRow>): Promise<object> =>
    database.write(async (db) => (await inboxView(db, ENGLISH)).forOffice(await work(db)));

  const office = Router()
    .get('/inbox', list('forOffice'))
    .post('/inbox', async (request, response) => {
      const item = validate(raiseSchema, request.body);
      response.json(await asOffice((db) => raiseItem(db, item, clock())));
    })
    .post('/inbox/:id/decision', async (request, response) => {
      const decision = validate(decisionSchema, request.body);
      response.json(
        await asOffice(async (db) =>
          decide(db, await requireItem(db, request.params.id, ENGLISH), decision, clock()),
        ),
      );
    });

  return { phone, records, office };
}
