import type { DetailRow } from '@owner-dashboard/shared';
import { isClosedBy, type BranchFacts } from '@/modules/comparison/branch-facts';
import { missingRecords } from '@/modules/comparison/records';
import { needsALook } from '@/modules/comparison/trading';
import type { Figures } from '@/modules/figures/figures';
import { findLastSale } from '@/modules/sales/sales.repository';
import { momentOf } from '@/time/wall-clock';
import { amountRow, comparedHeading, money } from './page-parts';
import { calendarNotes } from './takings';
import type { TileDefinition } from './tile';
import { todayText } from './today.text';

/** When the last sale arrived is what tells a shut door from a till that has stopped sending. */
async function silentRow(
  { db, format, now, wording, company }: Figures,
  branch: BranchFacts,
): Promise<DetailRow> {
  const text = todayText(format);
  const last = await findLastSale(db, branch.id, now);
  const lastSale =
    last &&
    format.phrases(
      text.lastSale(wording.moment(last)),
      text.arrived(wording.moment(momentOf(last.received_at, company.timeZone))),
    );
  return {
    ...amountRow(format, branch.label, branch.earlier.takings),
    display: text.noSalesYet,
    caption: [text.lastWeek(now.day - 7, money(format, branch.earlier.takings)), lastSale ?? []]
      .flat()
      .join('\n'),
  };
}

export const needsLookTile: TileDefinition = {
  followsPeriod: false,
  title: (format) => todayText(format).needsLook,
  async answer(figures) {
    const { format, wording, now } = figures;
    const text = todayText(format);
    const today = await figures.compare('today');
    const silent = today.branches.filter((branch) => needsALook(branch, today.windows));
    const names = silent.map(({ label }) => label);
    const unchecked = today.branches.filter(
      (branch) =>
        !isClosedBy(branch, now.day) &&
        !branch.current.soldByCut &&
        missingRecords(branch, { ...today.windows, earlier: null }),
    );
    const hadSold = today.branches.some((branch) => branch.earlier.soldByCut);
    const nothingToReport =
      wording.received(today.verdict) ?? (hadSold ? text.noneSilent : text.noneLastWeek);
    const quiet = today.branches.length === 0 ? text.noRecords : nothingToReport;
    return {
      headline:
        names.length === 0
          ? text.nothingUnusual
          : names.length <= 2
            ? format.list(names)
            : text.branches(names.length),
      caption: names.length === 0 ? quiet : text.noSalesYet,
      value: today.branches.length === 0 ? null : names.length,
      comparable: today.comparison.comparable,
      alert: names.length > 0,
      async detail() {
        const rows = [];
        for (const branch of silent) rows.push(await silentRow(figures, branch));
        const notChecked =
          unchecked.length > 0 ? [text.notChecked(wording.names(unchecked.map(({ label }) => label)))] : [];
        return {
          ...comparedHeading(figures, today),
          rowsTitle: text.silentBranches,
          rows,
          notes: [...calendarNotes(figures, today), ...notChecked],
        };
      },
    };
  },
};
