import { openContext, refuseEmptyFolder, type Storage } from '@/config/data-folder';
import type { AppContext } from '@/context';

/** Resolves at the first Ctrl-C or service stop. A later one ends the process at once. */
export function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    const stop = (): void => {
      // Under `npm run`, one Ctrl-C arrives twice: from the terminal, and again from npm.
      setTimeout(() => process.off('SIGINT', stop).off('SIGTERM', stop), 1000).unref();
      resolve();
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
}

/** Runs a command's work on a database that exists already, and closes it afterwards. */
export async function withCompany<Result>(
  storage: Storage,
  work: (context: AppContext) => Promise<Result>,
): Promise<Result> {
  refuseEmptyFolder(storage);
  const context = await openContext(storage);
  return work(context).finally(() => context.database.close());
}
