import type { AppContext, ModuleRoutes } from '@/context';
import { assistantRoutes } from './assistant/assistant.routes';
import { companyRoutes } from './company/company.routes';
import { costsRoutes } from './costs/costs.routes';
import { dashboardRoutes } from './dashboard/dashboard.routes';
import { importsRoutes } from './imports/imports.routes';
import { inboxRoutes } from './inbox/inbox.routes';
import { branchesRoutes } from './sales/branches.routes';
import { salesRoutes } from './sales/sales.routes';

/** Every feature whose routes sit behind the guards of `access/`. */
export const FEATURES: readonly ((context: AppContext) => ModuleRoutes)[] = [
  companyRoutes,
  salesRoutes,
  branchesRoutes,
  costsRoutes,
  inboxRoutes,
  importsRoutes,
  dashboardRoutes,
  assistantRoutes,
];
