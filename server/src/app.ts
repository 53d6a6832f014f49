import { join } from 'node:path';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, { type Express, type Router } from 'express';
import type { AppContext, ModuleRoutes } from '@/context';
import { jsonBody, recordsBody } from '@/middleware/bodies';
import { errorReplies, noSuchRoute } from '@/middleware/errors';
import { neverCached, securityHeaders } from '@/middleware/headers';
import { httpsOnly, sameOriginOnly } from '@/middleware/origin';
import { pairPage, singlePageApp } from '@/middleware/pages';
import { setUpGate } from '@/middleware/set-up-gate';
import { FEATURES } from '@/modules';
import { accessRoutes } from '@/modules/access/access.routes';
import type { Activity } from '@/modules/access/activity';
import { connectionRoutes } from '@/modules/access/connection.routes';
import { createGuards } from '@/modules/access/guards';
import { officeSessionRoutes } from '@/modules/access/office-session.routes';
import { findCompany } from '@/modules/company/company.repository';

export interface AppOptions {
  /** Where phones reach this server, with no slash at the end. */
  publicUrl: string;
  /** Whether browsers are told to use nothing but HTTPS for this host. */
  pinHttps: boolean;
  /** The addresses whose `X-Forwarded-*` headers are believed. */
  trustedProxies?: string;
  /** Holds the built `office` and `phone` folders. */
  pagesDir: string;
  preview?: boolean;
  /** Mounted at the root, behind no guard. */
  extraRoutes?: Router;
}

/** Each guard stands before its body parser, so a stranger cannot make the server read 5 MB. */
export function createApp(context: AppContext, activity: Activity, options: AppOptions): Express {
  const guards = createGuards(context, activity);
  const onceSetUp = setUpGate(context.database);
  const modules = [
    accessRoutes(context, activity, options.publicUrl),
    ...FEATURES.map((routes) => routes(context)),
  ];
  const routersFor = (caller: keyof ModuleRoutes): Router[] =>
    modules.flatMap((routes) => routes[caller] ?? []);

  const app = express();
  app.set('etag', false);
  app.set('trust proxy', options.trustedProxies ?? false);
  app.use(securityHeaders(options.pinHttps), compression());

  app.get('/health', neverCached, async (_request, response) => {
    response.json({ ok: true, setUp: Boolean(await context.database.read(findCompany)) });
  });
  app.use(httpsOnly);
  if (options.extraRoutes) app.use(neverCached, options.extraRoutes);

  app.use(
    '/office/api',
    neverCached,
    sameOriginOnly(options.publicUrl),
    cookieParser(),
    officeSessionRoutes(context, guards, onceSetUp),
    guards.office,
    jsonBody,
    ...routersFor('office'),
    noSuchRoute,
  );
  app.use('/office', singlePageApp(join(options.pagesDir, 'office')));
  app.use('/phone', options.preview ? singlePageApp(join(options.pagesDir, 'phone')) : noSuchRoute);
  app.get('/', (_request, response) => response.redirect('office/'));
  app.get('/favicon.ico', (_request, response) => response.sendStatus(204));

  app.use(neverCached);
  app.get('/pair', pairPage);
  app.use(onceSetUp);
  app.use('/records', guards.integrationKey, recordsBody, ...routersFor('records'), noSuchRoute);
  app.use(
    connectionRoutes(context, guards),
    guards.signedInPhone,
    jsonBody,
    ...routersFor('phone'),
    noSuchRoute,
  );

  app.use(errorReplies(context.logger));
  return app;
}
