import { isClosedBy } from '@/modules/comparison/branch-facts';
import { findLastSale } from '@/modules/sales/sales.repository';
import { branchRow, byTakings, comparedHeading } from './page-parts';
import type { TileDefinition } from './tile';
import { todayText } from './today.text';

export const branchesSellingTile: TileDefinition = {
  followsPeriod: false,
  title: (format) => todayText(format).branchesSelling,
  async answer(figures) {
    const { db, format, wording, now } = figures;
    const text = todayText(format);
    const today = await figures.compare('today');
    const open = today.branches
      .filter(
        (branch) => !isClosedBy(branch, now.day) || branch.current.soldByCut || branch.current.takings !== 0,
      )
      .sort(byTakings);
    const selling = open.filter((branch) => branch.current.soldByCut);
    const [leader] = selling;
    const received = wording.received(today.verdict);
    // Files that stop before today say nothing of who is selling, so "0 of 9" would be invented.
    const known = open.length > 0 && (leader !== undefined || received === null);
    return {
      headline: known
        ? text.someOf(selling.length, open.length)
        : open.length > 0
          ? text.notKnownYet
          : text.noRecords,
      caption: received ?? (leader ? text.leads(leader.label) : text.noSalesYet),
      value: known ? selling.length : null,
      comparable: today.comparison.comparable,
      async detail() {
        const rows = [];
        for (const branch of open) {
          const last = await findLastSale(db, branch.id, now);
          const when = last && (last.day === now.day ? format.time(last.minute) : wording.moment(last));
          rows.push({
            ...branchRow(figures, today, branch),
            caption: when ? text.lastSale(when) : text.noRecords,
          });
        }
        return { ...comparedHeading(figures, today), rowsTitle: text.everyBranch, rows };
      },
    };
  },
};
