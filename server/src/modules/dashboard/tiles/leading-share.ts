import type { TextTable } from '@owner-dashboard/shared';
import { money } from './page-parts';
import { answerOn, named, nothingRecorded, splitRows, shareOf, wholeOf, withRest, type Part } from './shares';
import type { TileDefinition } from './tile';

/** A tile that splits takings by one field of a sale, and leads with the largest part's share. */
export function leadingShareTile(
  dimension: 'payment' | 'orderType',
  table: TextTable<{ title: string; rows: string; lacking: string }>,
): TileDefinition {
  return {
    followsPeriod: true,
    title: (format) => table(format).title,
    async answer(figures, period) {
      const { format } = figures;
      const text = table(format);
      const compared = await figures.compare(period);
      const { takings } = compared.verdict;
      const recorded = await named(figures, await figures.breakdowns.by(dimension, compared.windows.current));
      const parts = withRest(format, recorded, takings);
      const whole = wholeOf(parts);
      const withShare = ({ label, amount }: Part): string => {
        const share = shareOf(amount, whole);
        return share === null ? label : `${label} ${format.percent(share)}`;
      };
      const [leader] = recorded;
      const [next] = parts.slice(1).sort((a, b) => b.amount - a.amount);
      const headline = leader
        ? {
            headline: withShare(leader),
            caption: next && whole > 0 ? withShare(next) : money(format, leader.amount),
            value: shareOf(leader.amount, whole),
          }
        : nothingRecorded(format, compared, text.lacking);
      return answerOn(figures, compared, headline, () => ({
        rowsTitle: text.rows,
        rows: splitRows(format, parts),
      }));
    },
  };
}
