import type { DetailRow, Format } from '@owner-dashboard/shared';
import { isClosedBy, type BranchFacts } from '@/modules/comparison/branch-facts';
import { missingRecords } from '@/modules/comparison/records';
import { needsALook } from '@/modules/comparison/trading';
import type { Compared, Figures } from '@/modules/figures/figures';
import { findLastSale } from '@/modules/sales/sales.repository';
import { momentOf } from '@/time/wall-clock';
import { amountRow, money } from './page-parts';
import { answerOn, type Headline } from './shares';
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

/** One or two by name, and more by their number. */
const inBrief = (format: Format, branches: readonly BranchFacts[]): string =>
  branches.length <= 2
    ? format.list(branches.map(({ label }) => label))
    : todayText(format).branches(branches.length);

/** With no branch flagged. A branch whose files stop before today may be silent without our knowing. */
function quietHeadline(
  { format, wording, now }: Figures,
  today: Compared,
  unchecked: BranchFacts[],
): Headline {
  const text = todayText(format);
  const open = today.branches.filter((branch) => branch.firstSale && !isClosedBy(branch, now.day));
  const received = wording.received(today.verdict);
  const nothingUnusual = (caption: string): Headline => ({
    headline: text.nothingUnusual,
    caption,
    value: 0,
  });
  if (today.branches.length === 0) return { ...nothingUnusual(text.noRecords), value: null };
  if (unchecked.length === 0) {
    const hadSold = today.branches.some((branch) => branch.earlier.soldByCut);
    return nothingUnusual(received ?? (hadSold ? text.noneSilent : text.noneLastWeek));
  }
  const caption = text.unchecked(inBrief(format, unchecked));
  return open.some((branch) => !unchecked.includes(branch))
    ? nothingUnusual(caption)
    : { headline: text.notKnownYet, caption: received ?? caption, value: null };
}

export const needsLookTile: TileDefinition = {
  followsPeriod: false,
  title: (format) => todayText(format).needsLook,
  async answer(figures) {
    const { format, wording, now } = figures;
    const text = todayText(format);
    const today = await figures.compare('today');
    const silent = today.branches.filter((branch) => needsALook(branch, today.windows));
    const unchecked = today.branches.filter(
      (branch) =>
        !isClosedBy(branch, now.day) &&
        !branch.current.soldByCut &&
        missingRecords(branch, { ...today.windows, earlier: null }),
    );
    const alert = silent.length > 0;
    const headline = alert
      ? { headline: inBrief(format, silent), caption: text.noSalesYet, value: silent.length }
      : quietHeadline(figures, today, unchecked);
    return answerOn(figures, today, { ...headline, alert }, async () => {
      const rows = [];
      for (const branch of silent) rows.push(await silentRow(figures, branch));
      const notChecked =
        unchecked.length > 0 ? [text.notChecked(wording.names(unchecked.map(({ label }) => label)))] : [];
      return {
        rowsTitle: text.silentBranches,
        rows,
        notes: [...calendarNotes(figures, today), ...notChecked],
      };
    });
  },
};
