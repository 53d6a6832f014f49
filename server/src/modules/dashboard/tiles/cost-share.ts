import { toRiyals, type DetailRow, type Format } from '@owner-dashboard/shared';
import type { Compared } from '@/modules/figures/figures';
import { costsText } from './costs.text';
import { amountRow, money, unrecordedRow } from './page-parts';
import { answerOn, sharesText } from './shares';
import {
  lastMonthSection,
  missingNote,
  readingNotes,
  spendingFrom,
  spendingIn,
  type Spending,
} from './spending';
import type { TileAnswer, TileDefinition } from './tile';

/** A caption, followed by "2 of 3 branches" when the figure leaves some out. */
function qualified(format: Format, caption: string, { active, uncovered }: Spending): string {
  if (uncovered.length === 0) return caption;
  return format.phrases(
    caption,
    costsText(format).someBranches(active.length - uncovered.length, active.length),
  );
}

function shareText(format: Format, spending: Spending): string {
  const text = costsText(format);
  const noRatio = (spending.amount ?? 0) < 0 ? text.creditsOutweigh : text.noTakings;
  const noShare = spending.salesWhole ? noRatio : text.salesIncomplete;
  return qualified(
    format,
    spending.percent === null ? noShare : sharesText(format).ofTakings(spending.percent),
    spending,
  );
}

function spendingRow(format: Format, label: string, spending: Spending, whole = 0): DetailRow {
  if (spending.amount === null) return unrecordedRow(format, label);
  return { ...amountRow(format, label, spending.amount, whole), caption: shareText(format, spending) };
}

function branchRows(format: Format, month: Compared, { sums, without, amount }: Spending): DetailRow[] {
  const recorded = [...sums]
    .sort((a, b) => b.amount - a.amount)
    .map((sum) => {
      const branch = month.branches.find(({ id }) => id === sum.branch_id);
      if (!branch) return amountRow(format, costsText(format).wholeCompany, sum.amount, amount ?? 0);
      return spendingRow(
        format,
        branch.label,
        spendingFrom([sum], { ...month, branches: [branch] }),
        amount ?? 0,
      );
    });
  return [...recorded, ...without.map(({ label }) => unrecordedRow(format, label))];
}

function headlineFor(
  format: Format,
  spending: Spending,
  leadsWith: 'share' | 'amount',
): Pick<TileAnswer, 'headline' | 'caption' | 'value'> {
  const { amount, percent } = spending;
  if (amount === null)
    return { headline: costsText(format).noCosts, caption: costsText(format).noneThisMonth, value: null };
  if (leadsWith === 'share' && percent !== null)
    return {
      headline: format.percent(percent),
      caption: qualified(format, money(format, amount), spending),
      value: percent,
    };
  return {
    headline: money(format, amount),
    caption: shareText(format, spending),
    value: leadsWith === 'amount' ? toRiyals(amount) : null,
  };
}

/** A tile that holds this month's costs of one category against the takings. */
export function costShareTile(category: 'food' | 'payroll', leadsWith: 'share' | 'amount'): TileDefinition {
  return {
    followsPeriod: false,
    title: (format) => costsText(format)[category],
    async answer(figures) {
      const { format } = figures;
      const text = costsText(format);
      const month = await figures.compare('month');
      const spending = (await spendingIn(figures, month))[category];
      return answerOn(figures, month, headlineFor(format, spending, leadsWith), async () => ({
        rowsTitle: sharesText(format).byBranch,
        rows: branchRows(format, month, spending),
        sections: [
          await lastMonthSection(figures, async (last) => [
            spendingRow(format, text[category], (await spendingIn(figures, last))[category]),
          ]),
        ],
        notes: [
          ...missingNote(figures, category, spending).map((note) => `${note} ${text.countsOthers}`),
          ...(await readingNotes(figures, month, [category])),
        ],
      }));
    },
  };
}
