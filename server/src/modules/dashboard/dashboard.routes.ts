import { PERIODS, type Period } from '@owner-dashboard/shared';
import { Router, type Request } from 'express';
import Joi from 'joi';
import type { AppContext, ModuleRoutes } from '@/context';
import { formatOf } from '@/middleware/locale';
import { validate } from '@/middleware/validate';
import { Figures } from '@/modules/figures/figures';
import { companyFor, dashboardFor } from './dashboard.service';
import { tileSetupRoutes } from './tile-setup.routes';
import { tilePage } from './tiles.service';

const viewSchema = Joi.object<{ scope: string; period: Period }>({
  scope: Joi.string().empty('').default('all'),
  period: Joi.string()
    .valid(...PERIODS)
    .empty('')
    .default('today'),
}).unknown();

export function dashboardRoutes({ database, clock }: AppContext): ModuleRoutes {
  /** One response reads in one transaction, at one instant. */
  function withFigures<Reply>(
    request: Request,
    query: unknown,
    reply: (figures: Figures, period: Period) => Promise<Reply>,
  ): Promise<Reply> {
    const { scope, period } = validate(viewSchema, query);
    return database.read(async (db) =>
      reply(await Figures.open(db, { instant: clock(), scope, format: formatOf(request) }), period),
    );
  }

  const phone = Router()
    .get('/company', async (request, response) => {
      response.json(await withFigures(request, {}, companyFor));
    })
    .get('/dashboard', async (request, response) => {
      response.json(await withFigures(request, request.query, dashboardFor));
    })
    .get('/tiles/:id', async (request, response) => {
      response.json(
        await withFigures(request, request.query, (figures, period) =>
          tilePage(figures, request.params.id, period),
        ),
      );
    });
  return { phone, office: tileSetupRoutes(database) };
}
