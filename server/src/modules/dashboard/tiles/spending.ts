import { percentOf, type CostCategory, type DetailRow, type Dirhams } from '@owner-dashboard/shared';
import type { BranchFacts } from '@/modules/comparison/branch-facts';
import { missingRecords } from '@/modules/comparison/records';
import { sumCosts, type CostSum } from '@/modules/costs/costs.repository';
import type { Compared, Figures } from '@/modules/figures/figures';
import { sumOf } from '@/modules/figures/totals';
import { firstDayOf, lastDayOf, monthOf, type Days } from '@/time/calendar';
import { costsText } from './costs.text';
import { money } from './page-parts';
import { totalOf } from './shares';

/** One category's costs in a month, beside the takings that they may fairly be held against. */
export interface Spending {
  sums: CostSum[];
  /** Null when none is recorded. */
  amount: Dirhams | null;
  /** The branches that took money or have costs. */
  active: BranchFacts[];
  /** Those of them with no cost of their own. */
  without: BranchFacts[];
  /** Those that no cost can be said to cover: a cost of the whole company covers every branch. */
  uncovered: BranchFacts[];
  /** Whether sales are on record up to the costs' last date. */
  salesWhole: boolean;
  /** In percent of the covered branches' takings; null when that would mislead. */
  percent: number | null;
}

// Three tiles of one poll ask for the same month's costs.
const knownCosts = new WeakMap<Days, Promise<CostSum[]>>();

async function costsInScope({ db, scope, branches }: Figures, days: Days): Promise<CostSum[]> {
  const sums = knownCosts.get(days) ?? sumCosts(db, days);
  knownCosts.set(days, sums);
  return (await sums).filter(
    (sum) => scope.kind === 'all' || branches.some(({ id }) => id === sum.branch_id),
  );
}

export function spendingFrom(sums: CostSum[], { branches, windows }: Compared): Spending {
  const shared = sums.find((sum) => sum.branch_id === null);
  const own = (branch: BranchFacts): CostSum | undefined => sums.find((sum) => sum.branch_id === branch.id);
  const active = branches.filter((branch) => branch.current.takings !== 0 || own(branch));
  const without = active.filter((branch) => !own(branch));
  const covered = shared ? branches : active.filter(own);
  const salesWhole = covered.every((branch) => {
    const to = Math.max(own(branch)?.day ?? 0, shared?.day ?? 0);
    return !missingRecords(branch, {
      ...windows,
      current: { ...windows.current, to, cut: 0 },
      earlier: null,
    });
  });
  const amount = totalOf(sums);
  const takings = sumOf(covered.map(({ current }) => current.takings));
  return {
    sums,
    amount: sums.length > 0 ? amount : null,
    active,
    without,
    uncovered: shared ? [] : without,
    salesWhole,
    percent: salesWhole && takings > 0 && amount >= 0 ? percentOf(amount, takings) : null,
  };
}

/** A cost dated after the window's last day does not count yet. */
export async function spendingIn(figures: Figures, month: Compared): Promise<Record<CostCategory, Spending>> {
  const sums = await costsInScope(figures, month.windows.current);
  const of = (category: CostCategory): Spending =>
    spendingFrom(
      sums.filter((sum) => sum.category === category),
      month,
    );
  return { food: of('food'), payroll: of('payroll'), other: of('other') };
}

/** The section that every cost page ends with. */
export async function lastMonthSection(
  figures: Figures,
  rowsFor: (month: Compared) => Promise<DetailRow[]>,
): Promise<{ title: string; rows: DetailRow[] }> {
  const { format, now } = figures;
  const month = monthOf(now.day) - 1;
  return {
    title: costsText(format).lastMonth(format.date(firstDayOf(month), 'MMMM YYYY')),
    rows: await rowsFor(await figures.compare({ month })),
  };
}

export function missingNote(
  { format, wording }: Figures,
  category: CostCategory,
  spending: Spending,
): string[] {
  const text = costsText(format);
  if (spending.amount === null || spending.uncovered.length === 0) return [];
  return [text.missingAt(text[category], wording.names(spending.uncovered.map(({ label }) => label)))];
}

/** What an owner needs to know to read this month's and last month's costs of these categories rightly. */
export async function readingNotes(
  figures: Figures,
  { setting, windows }: Compared,
  categories: readonly CostCategory[],
): Promise<string[]> {
  const { db, format, now, scope } = figures;
  const text = costsText(format);
  const counts = ({ category }: CostSum): boolean => categories.includes(category);
  const later = (await costsInScope(figures, { from: now.day + 1, to: lastDayOf(monthOf(now.day)) })).filter(
    counts,
  );
  const shared = (await sumCosts(db, windows.current)).some((sum) => counts(sum) && sum.branch_id === null);
  const { recordsStart } = setting;
  return [
    ...(recordsStart !== null && recordsStart > firstDayOf(monthOf(now.day) - 1)
      ? [text.salesStart(format.date(recordsStart))]
      : []),
    ...(later.length > 0 ? [text.later(money(format, totalOf(later)))] : []),
    ...(shared && scope.kind !== 'all' ? [text.companyCosts] : []),
    text.onTheirDates,
  ];
}
