import { defineText } from '@owner-dashboard/shared';
import { sumOf } from '@/modules/figures/totals';
import { money } from './page-parts';
import { answerOn, named, nothingRecorded, totalOf } from './shares';
import type { TileDefinition } from './tile';

const LISTED = 20;

const sellerText = defineText(
  (f) => ({
    title: 'Top seller',
    mostSold: 'Most sold',
    sold: (units: number) => `${f.number(units)} sold`,
    lacking: 'Sales list no items',
    partly: (amount: string) => `Items are recorded for only ${amount} of these takings.`,
  }),
  (f) => ({
    title: 'الأكثر مبيعًا',
    mostSold: 'الأصناف الأكثر مبيعًا',
    sold: (units) => `الكمية ${f.number(units)}`,
    lacking: 'المبيعات بلا أصناف',
    partly: (amount) => `الأصناف مسجّلة لمبلغ ${amount} فقط من هذه المبيعات.`,
  }),
);

export const topSellerTile: TileDefinition = {
  followsPeriod: true,
  title: (format) => sellerText(format).title,
  async answer(figures, period) {
    const { format } = figures;
    const text = sellerText(format);
    const compared = await figures.compare(period);
    const items = await figures.breakdowns.by('item', compared.windows.current);
    const sold = items.filter(({ units }) => units > 0).sort((a, b) => b.units - a.units);
    const [top] = await named(figures, sold.slice(0, 1));
    const headline = top
      ? { headline: top.label, caption: text.sold(top.units), value: top.units }
      : nothingRecorded(format, compared, items.length === 0 ? text.lacking : undefined);
    return answerOn(figures, compared, headline, async () => {
      const allUnits = sumOf(sold.map(({ units }) => units));
      const itemised = totalOf(items);
      return {
        rowsTitle: text.mostSold,
        rows: (await named(figures, sold.slice(0, LISTED))).map(({ label, units, amount }) => ({
          label,
          value: units,
          share: Math.round((units / allUnits) * 1e4) / 1e4,
          display: text.sold(units),
          caption: money(format, amount),
        })),
        notes: top && itemised < compared.verdict.takings ? [text.partly(money(format, itemised))] : [],
      };
    });
  },
};
