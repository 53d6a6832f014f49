import { inBatches } from '@/database/batches';
import type { Db } from '@/database/database';
import { foldName } from '@/modules/company/names';
import { DIMENSION } from './parts';

/** The dimensions whose keys are names that tills choose. */
export const NAMED_DIMENSIONS = ['payment', 'orderType', 'deliveryApp', 'item'] as const;
export type NamedDimension = (typeof NAMED_DIMENSIONS)[number];

export interface Label {
  id: number;
  name: string;
}

async function addLabel(db: Db, label: { dimension: number; folded: string; name: string }): Promise<number> {
  return (await db.insertInto('labels').values(label).returning('id').executeTakeFirstOrThrow()).id;
}

/** The id for each spelling of a name. A name is added on first sight and keeps its first spelling. */
export async function labelIds(
  db: Db,
  named: NamedDimension,
  spellings: ReadonlySet<string>,
): Promise<Map<string, number>> {
  const dimension = DIMENSION[named];
  const ids = new Map<string, number>();
  for (const batch of inBatches([...spellings])) {
    const wanted = batch.map((name) => ({ name, folded: foldName(name) }));
    const rows = await db
      .selectFrom('labels')
      .select(['id', 'folded'])
      .where('dimension', '=', dimension)
      .where(
        'folded',
        'in',
        wanted.map(({ folded }) => folded),
      )
      .execute();
    const known = new Map(rows.map(({ folded, id }) => [folded, id]));
    for (const { name, folded } of wanted) {
      const id = known.get(folded) ?? (await addLabel(db, { dimension, folded, name: name.trim() }));
      known.set(folded, id);
      ids.set(name, id);
    }
  }
  return ids;
}

export function listLabels(db: Db, named: NamedDimension): Promise<Label[]> {
  return db
    .selectFrom('labels')
    .select(['id', 'name'])
    .where('dimension', '=', DIMENSION[named])
    .orderBy('id')
    .execute();
}

export async function labelNames(db: Db, ids: readonly number[]): Promise<Map<number, string>> {
  const names = new Map<number, string>();
  for (const batch of inBatches(ids)) {
    const rows = await db.selectFrom('labels').select(['id', 'name']).where('id', 'in', batch).execute();
    for (const { id, name } of rows) names.set(id, name);
  }
  return names;
}
