import { CompiledQuery, type Kysely, type Transaction } from 'kysely';
import { inTurns, type Call } from './in-turns';

type Work<Tables, Result = unknown> = (db: Transaction<Tables>) => Promise<Result>;

/** Runs one write under a savepoint. Gives what to tell its caller once the transaction is on disk. */
async function attempt<Tables>(
  db: Transaction<Tables>,
  { item: work, resolve, reject }: Call<Work<Tables>, unknown>,
): Promise<() => void> {
  const execute = (statement: string): Promise<unknown> => db.executeQuery(CompiledQuery.raw(statement));
  await execute('savepoint one_write');
  try {
    const result = await work(db);
    await execute('release savepoint one_write');
    return () => resolve(result);
  } catch (error) {
    // A full disk ends the whole transaction, savepoint and all. Every write in it then fails with that cause.
    await execute('rollback to savepoint one_write').catch(() => Promise.reject(error));
    return () => reject(error);
  }
}

/**
 * Writes that are waiting for the lock share one turn at it and one sync to disk, so that live sales keep up
 * beside an import. Each still happens whole or not at all, and none is answered before the commit.
 */
export function writeQueue<Tables>(
  writer: Kysely<Tables>,
): <Result>(work: Work<Tables, Result>) => Promise<Result> {
  const write = inTurns<Work<Tables>, unknown>(async (gather) => {
    const answers = await writer.transaction().execute(async (db) => {
      const turn = gather();
      const [only] = turn;
      // A savepoint copies every page it changes, which a write that is alone has no need of.
      if (only && turn.length === 1) return only.item(db).then((result) => [() => only.resolve(result)]);
      const told = [];
      for (const call of turn) told.push(await attempt(db, call));
      return told;
    });
    for (const answer of answers) answer();
  });
  return <Result>(work: Work<Tables, Result>) => write(work) as Promise<Result>;
}
