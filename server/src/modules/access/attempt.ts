import type { Database, Db } from '@/database/database';
import { Refusal } from '@/refusal';
import type { AccessText } from './access.text';

/** Where a phone's try comes from, and how to answer it. */
export interface Visitor {
  address: string;
  text: AccessText;
}

/** A write whose refusal has to leave a trace, such as a wrong guess: `work` returns it, and it commits first. */
export async function attempt<Result>(
  database: Database,
  work: (db: Db) => Promise<Result | Refusal>,
): Promise<Result> {
  const result = await database.write(work);
  if (result instanceof Refusal) throw result;
  return result;
}
