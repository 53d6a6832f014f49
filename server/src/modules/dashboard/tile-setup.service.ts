import {
  BUILT_IN_TILES,
  CARD_LIMITS,
  type CardNames,
  type CardSource,
  type CustomCard,
  type CustomCardInput,
  type TileChoice,
  type TileSetup,
} from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { ENGLISH } from '@/middleware/locale';
import { foldName } from '@/modules/company/names';
import { labelNames, listLabels } from '@/modules/sales/labels';
import { conflict, invalid, notFound } from '@/refusal';
import { homeTileIds, REGISTRY } from './registry';
import {
  deleteCard,
  insertCard,
  listCustomCards,
  saveChosenTiles,
  updateCard,
  type Card,
} from './tiles.repository';

const NAMES_LISTED = 500;

const CARD_QUESTIONS: Record<CardSource, string> = {
  item: 'What do the chosen items take?',
  payment: 'How much is paid by the chosen methods?',
  orderType: 'What do the chosen order types take?',
  deliveryApp: 'What do the chosen apps take?',
};

export async function tileSetup(db: Db): Promise<TileSetup> {
  const builtIn = BUILT_IN_TILES.map((type): TileChoice => {
    const { tile, question } = REGISTRY[type];
    return { id: type, type, title: tile.title(ENGLISH), question };
  });
  const custom = (await listCustomCards(db)).map(({ id, name, source }): TileChoice => ({
    id,
    type: 'custom',
    title: name,
    question: CARD_QUESTIONS[source],
  }));
  return { tiles: await homeTileIds(db), available: [...builtIn, ...custom] };
}

export async function chooseTiles(db: Db, tiles: string[]): Promise<TileSetup> {
  const { available } = await tileSetup(db);
  const unknown = tiles.findIndex((id) => !available.some((choice) => choice.id === id));
  if (unknown >= 0) throw invalid(`tiles[${unknown}] is neither a tile type nor a custom card.`);
  await saveChosenTiles(db, tiles);
  return { tiles, available };
}

async function toCustomCard(db: Db, { id, name, name_ar, source, labelIds }: Card): Promise<CustomCard> {
  const names = await labelNames(db, labelIds);
  return {
    id,
    title: name,
    titleAr: name_ar,
    source,
    names: labelIds.flatMap((label) => names.get(label) ?? []),
  };
}

export async function customCards(db: Db): Promise<CustomCard[]> {
  const cards = [];
  for (const card of await listCustomCards(db)) cards.push(await toCustomCard(db, card));
  return cards;
}

/** A name that no sale has carried is refused, since a misspelt one would show as a zero. */
async function checked(
  db: Db,
  { title, titleAr, source, names }: CustomCardInput,
): Promise<Omit<Card, 'id'>> {
  const labels = new Map((await listLabels(db, source)).map(({ id, name }) => [foldName(name), id]));
  const labelIds = names.map((name) => {
    const id = labels.get(foldName(name));
    if (id === undefined) throw invalid(`No sale has carried the name "${name}".`);
    return id;
  });
  return { name: title, name_ar: titleAr ?? null, source, labelIds: [...new Set(labelIds)] };
}

async function requireCard(db: Db, id: string): Promise<void> {
  if (!(await listCustomCards(db)).some((card) => card.id === id))
    throw notFound('That card no longer exists.');
}

export async function addCard(db: Db, input: CustomCardInput): Promise<CustomCard> {
  if ((await listCustomCards(db)).length >= CARD_LIMITS.cards)
    throw conflict(`A company can have ${CARD_LIMITS.cards} custom cards; delete one first.`);
  const card = await checked(db, input);
  const id = await insertCard(db, card);
  await saveChosenTiles(db, [...(await homeTileIds(db)), id]);
  return toCustomCard(db, { id, ...card });
}

export async function changeCard(db: Db, id: string, input: CustomCardInput): Promise<CustomCard> {
  await requireCard(db, id);
  const card = { id, ...(await checked(db, input)) };
  await updateCard(db, card);
  return toCustomCard(db, card);
}

export async function removeCard(db: Db, id: string): Promise<void> {
  await requireCard(db, id);
  await deleteCard(db, id);
  await saveChosenTiles(
    db,
    (await homeTileIds(db)).filter((each) => each !== id),
  );
}

export async function cardNames(db: Db, source: CardSource, search: string): Promise<CardNames> {
  const wanted = foldName(search);
  const names = (await listLabels(db, source))
    .map(({ name }) => name)
    .filter((name) => foldName(name).includes(wanted))
    .sort(new Intl.Collator('en').compare);
  return { names: names.slice(0, NAMES_LISTED), more: names.length > NAMES_LISTED };
}
