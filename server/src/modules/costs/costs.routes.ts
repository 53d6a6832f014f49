import type { AppContext, ModuleRoutes } from '@/context';

export function costsRoutes(context: AppContext): ModuleRoutes {
  void context;
  return {};
}
