import { COST_CATEGORIES, defineText, toRiyals, type DetailRow, type Dirhams } from '@owner-dashboard/shared';
import type { Compared, Figures } from '@/modules/figures/figures';
import { sumOf } from '@/modules/figures/totals';
import { costsText } from './costs.text';
import { commissionIn, platformsText } from './delivery-platforms';
import { amountRow, money, takingsHeadline, unrecordedRow } from './page-parts';
import { answerOn } from './shares';
import { lastMonthSection, missingNote, readingNotes, spendingIn } from './spending';
import type { TileDefinition } from './tile';

const ESSENTIAL = ['food', 'payroll'] as const;

const keptText = defineText(
  (f) => ({
    title: 'What the month kept',
    parts: 'Takings less costs',
    kept: 'Kept',
    noFigure: 'No figure yet',
    food: 'food costs',
    payroll: 'payroll',
    needs: (what: string[]) => `Needs ${f.list(what)}`,
    needsEverywhere: (what: string[]) => `Needs ${f.list(what)} for every branch`,
    needsSales: 'Needs sales',
    afterCosts: 'After recorded costs',
  }),
  (f) => ({
    title: 'ما أبقاه الشهر',
    parts: 'المبيعات بعد التكاليف',
    kept: 'المتبقي',
    noFigure: 'لا رقم بعد',
    food: 'تكلفة الطعام',
    payroll: 'الرواتب',
    needs: (what) => `يلزم إدخال ${f.list(what)}`,
    needsEverywhere: (what) => `يلزم إدخال ${f.list(what)} لكل فرع`,
    needsSales: 'تلزم المبيعات',
    afterCosts: 'بعد التكاليف المسجّلة',
  }),
);

interface Kept {
  /** Null while something that it needs is missing; `caption` then says what. */
  amount: Dirhams | null;
  caption: string;
  /** The takings, and each deduction as a negative. */
  parts: { label: string; amount: Dirhams | null }[];
  gaps: string[];
}

async function keptIn(figures: Figures, month: Compared): Promise<Kept> {
  const { format } = figures;
  const [text, costs] = [keptText(format), costsText(format)];
  const spending = await spendingIn(figures, month);
  const commission = await commissionIn(figures, month);
  const hasSales = takingsHeadline(figures, month).value !== null;
  const less = (amount: Dirhams | null): Dirhams | null => (amount === null ? null : 0 - amount);
  const parts = [
    { label: costs.takings, amount: hasSales ? month.verdict.takings : null },
    ...COST_CATEGORIES.map((category) => ({
      label: costs[category],
      amount: less(spending[category].amount),
    })),
    { label: costs.commission, amount: less(commission.amount) },
  ];
  const gaps = ESSENTIAL.flatMap((category) => missingNote(figures, category, spending[category]));
  const noFigure = (caption: string): Kept => ({ amount: null, caption, parts, gaps });

  const absent = ESSENTIAL.filter((category) => spending[category].amount === null);
  if (absent.length > 0) return noFigure(text.needs(absent.map((category) => text[category])));
  const partial = ESSENTIAL.filter((category) => spending[category].uncovered.length > 0);
  if (partial.length > 0) return noFigure(text.needsEverywhere(partial.map((category) => text[category])));
  if (!hasSales) return noFigure(text.needsSales);
  if (COST_CATEGORIES.some((category) => !spending[category].salesWhole))
    return noFigure(costs.salesIncomplete);
  return {
    amount: sumOf(parts.map(({ amount }) => amount ?? 0)),
    caption: commission.whole ? text.afterCosts : platformsText(format).partly,
    parts,
    gaps,
  };
}

const partRow = ({ format }: Figures, { label, amount }: Kept['parts'][number]): DetailRow =>
  amount === null ? unrecordedRow(format, label) : amountRow(format, label, amount);

export const monthKeptTile: TileDefinition = {
  followsPeriod: false,
  title: (format) => keptText(format).title,
  async answer(figures) {
    const { format } = figures;
    const text = keptText(format);
    const month = await figures.compare('month');
    const { amount, caption, parts, gaps } = await keptIn(figures, month);
    const headline =
      amount === null
        ? { headline: text.noFigure, caption, value: null }
        : { headline: money(format, amount), caption, value: toRiyals(amount) };
    return answerOn(figures, month, headline, async () => ({
      rowsTitle: text.parts,
      rows: parts.map((part) => partRow(figures, part)),
      sections: [
        await lastMonthSection(figures, async (last) => {
          const kept = await keptIn(figures, last);
          const result = {
            ...partRow(figures, { label: text.kept, amount: kept.amount }),
            caption: kept.caption,
          };
          return [...kept.parts.map((part) => partRow(figures, part)), result];
        }),
      ],
      notes: [...gaps, ...(await readingNotes(figures, month, COST_CATEGORIES))],
    }));
  },
};
