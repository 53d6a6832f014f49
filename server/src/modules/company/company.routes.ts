import type { AppContext, ModuleRoutes } from '@/context';

export function companyRoutes(context: AppContext): ModuleRoutes {
  void context;
  return {};
}
