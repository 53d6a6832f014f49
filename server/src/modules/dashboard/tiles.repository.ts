import type { CardSource } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { parseId } from '@/middleware/validate';

export interface Card {
  /** Its tile id: `custom-7`. */
  id: string;
  name: string;
  name_ar: string | null;
  source: CardSource;
  labelIds: number[];
}

const PREFIX = 'custom-';

const rowIdOf = (id: string): number => parseId(id.slice(PREFIX.length)) ?? 0;

export async function listCustomCards(db: Db): Promise<Card[]> {
  const rows = await db.selectFrom('custom_cards').selectAll().orderBy('id').execute();
  return rows.map(({ id, label_ids, ...rest }) => ({
    ...rest,
    id: PREFIX + id,
    labelIds: JSON.parse(label_ids) as number[],
  }));
}

export async function insertCard(db: Db, { labelIds, ...rest }: Omit<Card, 'id'>): Promise<string> {
  const adding = db.insertInto('custom_cards').values({ ...rest, label_ids: JSON.stringify(labelIds) });
  return PREFIX + (await adding.returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateCard(db: Db, { id, labelIds, ...rest }: Card): Promise<void> {
  await db
    .updateTable('custom_cards')
    .set({ ...rest, label_ids: JSON.stringify(labelIds) })
    .where('id', '=', rowIdOf(id))
    .execute();
}

export async function deleteCard(db: Db, id: string): Promise<void> {
  await db.deleteFrom('custom_cards').where('id', '=', rowIdOf(id)).execute();
}

/** Null until Head Office has chosen, which is not the same as choosing none. */
export async function findChosenTiles(db: Db): Promise<string[] | null> {
  const row = await db.selectFrom('home_tiles').select('ids').executeTakeFirst();
  return row ? (JSON.parse(row.ids) as string[]) : null;
}

export async function saveChosenTiles(db: Db, ids: readonly string[]): Promise<void> {
  await db.deleteFrom('home_tiles').execute();
  await db
    .insertInto('home_tiles')
    .values({ ids: JSON.stringify(ids) })
    .execute();
}
