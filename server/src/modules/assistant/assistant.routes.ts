import type { AppContext, ModuleRoutes } from '@/context';

export function assistantRoutes(context: AppContext): ModuleRoutes {
  void context;
  return {};
}
