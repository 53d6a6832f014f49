import type { AppContext, ModuleRoutes } from '@/context';

export function inboxRoutes(context: AppContext): ModuleRoutes {
  void context;
  return {};
}
