import { defineText, type TilePage } from '@owner-dashboard/shared';
import type { PeriodChoice } from '@/modules/comparison/windows';
import type { Figures } from '@/modules/figures/figures';
import { notFound } from '@/refusal';
import { takingsTile } from './tiles/takings';

const tilesText = defineText(
  () => ({ unknown: 'Head Office has removed that card.' }),
  () => ({ unknown: 'أزال المكتب الرئيسي هذه البطاقة.' }),
);

/** A tile with its detail. `id` is `takings`, a built-in type whether or not it is on Home, or a custom card's id. */
export async function tilePage(figures: Figures, id: string, period: PeriodChoice): Promise<TilePage> {
  if (id !== 'takings') throw notFound(tilesText(figures.format).unknown);
  const { detail, ...answer } = await takingsTile.answer(figures, period);
  const asOf = new Date(figures.instant).toISOString();
  return {
    id,
    type: id,
    order: 0,
    title: takingsTile.title(figures.format),
    ...answer,
    detail: await detail(),
    asOf,
    utcOffset: figures.utcOffset,
  };
}
