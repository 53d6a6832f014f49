import {
  defineText,
  toRiyals,
  type DetailRow,
  type Dirhams,
  type Format,
  type TileDetail,
} from '@owner-dashboard/shared';
import type { BranchFacts } from '@/modules/comparison/branch-facts';
import { takesPart } from '@/modules/comparison/trading';
import type { Compared, Figures } from '@/modules/figures/figures';
import type { Bucket } from '@/modules/figures/takings';
import { overlaps, type Days } from '@/time/calendar';
import type { TileAnswer } from './tile';

export const partsText = defineText(
  () => ({
    soFar: (when: string) => `${when}, so far`,
    noRecords: 'No sales recorded',
    notRecorded: 'Not recorded',
  }),
  () => ({
    soFar: (when) => `${when}، حتى الآن`,
    noRecords: 'لا مبيعات مسجّلة',
    notRecorded: 'غير مسجّل',
  }),
);

export const money = (format: Format, dirhams: Dirhams): string => format.money(toRiyals(dirhams));

export const isPartOf = (part: Dirhams, whole: Dirhams): boolean => whole > 0 && part >= 0 && part <= whole;

/** A row for an amount, with its share of `whole` when refunds leave it one. */
export function amountRow(format: Format, label: string, amount: Dirhams, whole: Dirhams = 0): DetailRow {
  const share = isPartOf(amount, whole) ? Math.round((amount / whole) * 1e4) / 1e4 : null;
  return { label, value: toRiyals(amount), share, display: money(format, amount) };
}

/** The top of every page about a window's takings: the window, and its comparison or the lack of one. */
export function comparedHeading({ wording }: Figures, { windows, comparison }: Compared): TileDetail {
  const spelled = wording.windows(windows);
  return { windowLabel: spelled.current.label, comparison, windows: spelled };
}

export const byTakings = (a: BranchFacts, b: BranchFacts): number =>
  b.current.takings - a.current.takings || a.id - b.id;

export function branchRow({ format }: Figures, compared: Compared, branch: BranchFacts): DetailRow {
  return {
    ...amountRow(format, branch.label, branch.current.takings, compared.verdict.takings),
    comparison: compared.comparisonOf([branch]),
  };
}

/** Each branch with its own takings and verdict, largest first. Long-closed branches are left out. */
export function branchRows(figures: Figures, compared: Compared): DetailRow[] {
  const matters = (branch: BranchFacts): boolean =>
    branch.closedFrom === null || branch.current.takings !== 0 || takesPart(branch, compared.windows);
  return compared.branches
    .filter(matters)
    .sort(byTakings)
    .map((branch) => branchRow(figures, compared, branch));
}

export const unrecordedRow = (format: Format, label: string): DetailRow => ({
  label,
  value: null,
  share: null,
  display: partsText(format).notRecorded,
});

/** Days before a scope's first sale, or outside its files, are unknown rather than zero. */
export function isRecorded({ branches }: Compared, stretch: Days & { amount: Dirhams }): boolean {
  return (
    stretch.amount !== 0 ||
    branches.some(
      ({ firstSale, files }) =>
        firstSale !== null &&
        firstSale.day <= stretch.to &&
        (files.length === 0 || files.some((file) => overlaps(file, stretch))),
    )
  );
}

/** A day's takings within a window, with today marked "so far". */
export function dayRow({ format, now }: Figures, compared: Compared, { at, amount }: Bucket): DetailRow {
  const date = format.date(at, 'dddd D MMMM');
  const label = at === now.day ? partsText(format).soFar(date) : date;
  const recorded = isRecorded(compared, { from: at, to: at, amount });
  return recorded ? amountRow(format, label, amount, compared.verdict.takings) : unrecordedRow(format, label);
}

/** A window's takings as a headline. A window with no records has no figure, which is not a zero. */
export function takingsHeadline(
  { format }: Figures,
  compared: Compared,
): Omit<TileAnswer, 'caption' | 'detail'> {
  const { comparison, windows, verdict } = compared;
  const recorded = isRecorded(compared, { ...windows.current, amount: verdict.takings });
  return {
    headline: recorded ? format.money(comparison.takings) : partsText(format).noRecords,
    value: recorded ? comparison.takings : null,
    comparable: comparison.comparable,
    changePercent: comparison.changePercent,
  };
}
