import type { Router } from 'express';
import type { Logger } from 'winston';
import type { Database } from '@/database/database';
import type { Clock } from '@/time/clock';

/** What every service works with. */
export interface AppContext {
  database: Database;
  clock: Clock;
  logger: Logger;
  dataDir: string;
  /** Set on PostgreSQL, for a process that has to open the same database. */
  databaseUrl?: string;
}

/** A module's routes, by who may call them. `app.ts` puts each behind its guard. */
export interface ModuleRoutes {
  /** Mounted at the root, for a signed-in phone. */
  phone?: Router;
  /** Mounted at `/records`, for an integration key. */
  records?: Router;
  /** Mounted at `/office/api`, for Head Office's cookie. */
  office?: Router;
}
