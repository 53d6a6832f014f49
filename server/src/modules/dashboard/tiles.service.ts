import { defineText, type Period, type Tile, type TilePage } from '@owner-dashboard/shared';
import type { PeriodChoice } from '@/modules/comparison/windows';
import type { Figures } from '@/modules/figures/figures';
import { notFound } from '@/refusal';
import { toIso } from '@/time/instants';
import { findTile, homeTileIds } from './registry';
import { listCustomCards } from './tiles.repository';

const tilesText = defineText(
  () => ({ unknown: 'Head Office has removed that card.' }),
  () => ({ unknown: 'أزال المكتب الرئيسي هذه البطاقة.' }),
);

/** Home's tiles in Head Office's order, without their pages. */
export async function gridFor(figures: Figures, period: Period): Promise<Tile[]> {
  const cards = await listCustomCards(figures.db);
  const tiles: Tile[] = [];
  for (const [order, id] of (await homeTileIds(figures.db)).entries()) {
    const known = findTile(id, cards);
    if (!known) continue;
    const { type, definition } = known;
    const answer = await definition.answer(figures, period);
    tiles.push({ id, type, order, title: definition.title(figures.format), ...answer, detail: null });
  }
  return tiles;
}

/** A tile with its detail. `id` is `takings`, a built-in type whether or not it is on Home, or a custom card's id. */
export async function tilePage(figures: Figures, id: string, period: PeriodChoice): Promise<TilePage> {
  const known = findTile(id, await listCustomCards(figures.db));
  if (!known) throw notFound(tilesText(figures.format).unknown);
  const { detail, ...answer } = await known.definition.answer(figures, period);
  return {
    id,
    type: known.type,
    order: Math.max((await homeTileIds(figures.db)).indexOf(id), 0),
    title: known.definition.title(figures.format),
    ...answer,
    detail: await detail(),
    asOf: toIso(figures.instant),
    utcOffset: figures.utcOffset,
  };
}
