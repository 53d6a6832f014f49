import type { AppContext, ModuleRoutes } from '@/context';

export function importsRoutes(context: AppContext): ModuleRoutes {
  void context;
  return {};
}
