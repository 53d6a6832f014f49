import { CompiledQuery, type Kysely, type Transaction } from 'kysely';

const MOST_AT_ONCE = 32;

interface Waiting<Tables> {
  work: (db: Transaction<Tables>) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** Runs one write under a savepoint. Gives what to tell its caller once the transaction is on disk. */
async function attempt<Tables>(
  db: Transaction<Tables>,
  { work, resolve, reject }: Waiting<Tables>,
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
): <Result>(work: (db: Transaction<Tables>) => Promise<Result>) => Promise<Result> {
  const waiting: Waiting<Tables>[] = [];
  let draining = false;

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      const turn = waiting.splice(0, 1);
      try {
        const answers = await writer.transaction().execute(async (db) => {
          turn.push(...waiting.splice(0, MOST_AT_ONCE - 1));
          const [only] = turn;
          // A savepoint copies every page it changes, which a write that is alone has no need of.
          if (only && turn.length === 1) return only.work(db).then((result) => [() => only.resolve(result)]);
          const told = [];
          for (const write of turn) told.push(await attempt(db, write));
          return told;
        });
        for (const answer of answers) answer();
      } catch (error) {
        for (const { reject } of turn) reject(error);
      }
    }
    draining = false;
  }

  return <Result>(work: (db: Transaction<Tables>) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve: (result) => resolve(result as Result), reject });
      if (!draining) void drain();
    });
}
