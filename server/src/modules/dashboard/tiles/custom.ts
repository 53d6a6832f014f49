import { defineText, toRiyals } from '@owner-dashboard/shared';
import { nameIn } from '@/modules/company/names';
import type { Card } from '../tiles.repository';
import { money } from './page-parts';
import { answerOn, named, nothingRecorded, partRows, shareCaption, totalOf } from './shares';
import type { TileDefinition } from './tile';

const customText = defineText(
  () => ({
    counts: 'What this card counts',
    lacking: 'Not in these sales',
    gross: 'More than the net takings',
  }),
  () => ({
    counts: 'ما تحسبه هذه البطاقة',
    lacking: 'غير مذكور في هذه المبيعات',
    gross: 'أكثر من صافي المبيعات',
  }),
);

/** The takings of the names that Head Office chose. */
export function customTile(card: Card): TileDefinition {
  return {
    followsPeriod: true,
    title: (format) => nameIn(format.language, card),
    async answer(figures, period) {
      const { format } = figures;
      const text = customText(format);
      const compared = await figures.compare(period);
      const slices = await figures.breakdowns.by(card.source, compared.windows.current);
      const chosen = slices.filter(({ id }) => card.labelIds.includes(id));
      const total = totalOf(chosen);
      const { takings } = compared.verdict;
      // When the sales do carry this field, none of the chosen names is a true zero.
      const headline =
        slices.length > 0
          ? {
              headline: money(format, total),
              caption: total > Math.max(takings, 0) ? text.gross : shareCaption(format, total, takings),
              value: toRiyals(total),
            }
          : nothingRecorded(format, compared, text.lacking);
      return answerOn(figures, compared, headline, async () => {
        const unsold = card.labelIds
          .filter((id) => slices.length > 0 && !chosen.some((slice) => slice.id === id))
          .map((id) => ({ id, amount: 0, units: 0, records: 0 }));
        return {
          rowsTitle: text.counts,
          rows: partRows(format, await named(figures, [...chosen, ...unsold])),
        };
      });
    },
  };
}
