import {
  arabicPlural,
  defineText,
  type DetailRow,
  type LikeForLike,
  type TileDetail,
} from '@owner-dashboard/shared';
import type { BranchFacts } from '@/modules/comparison/branch-facts';
import { biggestMovers, changeOf, likeForLike } from '@/modules/comparison/verdict';
import type { Window } from '@/modules/comparison/windows';
import type { Compared, Figures } from '@/modules/figures/figures';
import { lineFor } from '@/modules/figures/line';
import { overlaps } from '@/time/calendar';
import { amountRow, branchRows, comparedHeading, money } from './page-parts';
import type { TileDefinition } from './tile';

const takingsText = defineText(
  (f) => ({
    title: 'Takings',
    byBranch: 'By branch',
    movers: 'Most of the change',
    moversLikeForLike: 'Most of the like-for-like change',
    fromTo: (earlier: string, now: string) => `From ${earlier} to ${now}`,
    likeForLike: (count: number) =>
      `Like for like · the ${count === 1 ? 'one branch' : `${f.number(count)} branches`} trading in both`,
    specialDays: (name: string, days: string) => `${name} (${days}) falls in these dates.`,
    leapDay: 'One of the two years has 29 February, so it has one more day.',
  }),
  (f) => ({
    title: 'المبيعات',
    byBranch: 'حسب الفرع',
    movers: 'معظم التغيّر',
    moversLikeForLike: 'معظم التغيّر في الفروع المتماثلة',
    fromTo: (earlier, now) => `من ${earlier} إلى ${now}`,
    likeForLike: (count) =>
      `مقارنة متماثلة، ${arabicPlural(count, {
        one: 'فرع واحد عمل',
        two: 'فرعان عملا',
        few: `${f.number(count)} فروع عملت`,
        many: `${f.number(count)} فرعًا عملت`,
        other: `${f.number(count)} فرع عملت`,
      })} في الفترتين`,
    specialDays: (name, days) => `تقع أيام ${name} (${days}) ضمن هذه التواريخ.`,
    leapDay: `في إحدى السنتين يوم ${f.number(29)} فبراير، فهي أطول بيوم.`,
  }),
);

function moverRow({ format }: Figures, branch: BranchFacts): DetailRow {
  const row = amountRow(format, branch.label, changeOf(branch));
  return {
    ...row,
    display: changeOf(branch) > 0 ? `+${row.display}` : row.display,
    caption: takingsText(format).fromTo(
      money(format, branch.earlier.takings),
      money(format, branch.current.takings),
    ),
  };
}

function moverSections(
  figures: Figures,
  compared: Compared,
  others: BranchFacts[] | null,
): TileDetail['sections'] {
  const text = takingsText(figures.format);
  const branches = compared.comparison.comparable ? compared.branches : (others ?? []);
  const rows = branches.length > 1 ? biggestMovers(branches).map((branch) => moverRow(figures, branch)) : [];
  return rows.length > 0
    ? [{ title: compared.comparison.comparable ? text.movers : text.moversLikeForLike, rows }]
    : [];
}

/** What an owner should know about the calendar, though it does not stop a comparison. */
export function calendarNotes(
  { format, wording, specialDays }: Figures,
  { windows, verdict }: Compared,
): string[] {
  const text = takingsText(format);
  const { current, earlier } = windows;
  const spans: Window[] = earlier ? [current, earlier] : [current];
  const notes = specialDays
    .filter((days) => !(verdict.reason === 'special_days' && verdict.specialDays === days))
    .filter((days) => spans.some((span) => overlaps(span, days)))
    .map((days) => text.specialDays(days.label, wording.days(days.from, days.to)));
  const uneven = earlier && earlier.to - earlier.from !== current.to - current.from;
  return uneven ? [...notes, text.leapDay] : notes;
}

/** The page behind the hero. */
export const takingsTile: TileDefinition = {
  followsPeriod: true,
  title: (format) => takingsText(format).title,
  async answer(figures, period) {
    const text = takingsText(figures.format);
    const compared = await figures.compare(period);
    const { comparison } = compared;
    const others = likeForLike(compared.branches, compared.setting);
    const like: LikeForLike | null = others && {
      ...compared.comparisonOf(others),
      branches: others.length,
      label: text.likeForLike(others.length),
    };
    return {
      headline: figures.format.money(comparison.takings),
      caption: comparison.compareLabel,
      value: comparison.takings,
      comparable: comparison.comparable,
      changePercent: comparison.changePercent,
      likeForLike: like,
      detail: async () => ({
        ...comparedHeading(figures, compared),
        chart: 'line',
        ...(await lineFor(figures, period)),
        rowsTitle: text.byBranch,
        rows: branchRows(figures, compared),
        sections: moverSections(figures, compared, others),
        notes: calendarNotes(figures, compared),
      }),
    };
  },
};
