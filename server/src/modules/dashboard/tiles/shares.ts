import {
  defineText,
  percentOf,
  type DetailRow,
  type Dirhams,
  type Format,
  type TileDetail,
} from '@owner-dashboard/shared';
import type { Slice } from '@/modules/figures/breakdowns';
import type { Compared, Figures } from '@/modules/figures/figures';
import { sumOf } from '@/modules/figures/totals';
import { labelNames } from '@/modules/sales/labels';
import { amountRow, comparedHeading, isPartOf, partsText } from './page-parts';
import type { TileAnswer } from './tile';

export const sharesText = defineText(
  (f) => ({
    notRecorded: partsText(f).notRecorded,
    noSales: 'No sales',
    noneInPeriod: 'None in this period',
    noneReceived: 'None received yet',
    byBranch: 'By branch',
    ofTakings: (percent: number) => `${f.percent(percent)} of takings`,
    afterRefunds: 'After refunds',
  }),
  (f) => ({
    notRecorded: partsText(f).notRecorded,
    noSales: 'لا مبيعات',
    noneInPeriod: 'لا شيء في هذه الفترة',
    noneReceived: 'لم يصل شيء بعد',
    byBranch: 'حسب الفرع',
    ofTakings: (percent) => `${f.percent(percent)} من المبيعات`,
    afterRefunds: 'بعد المبالغ المستردة',
  }),
);

export interface Part {
  label: string;
  amount: Dirhams;
}

export const totalOf = (parts: readonly { amount: Dirhams }[]): Dirhams =>
  sumOf(parts.map(({ amount }) => amount));

/** In percent. Null when refunds leave a part that is not between none and all of the whole. */
export function shareOf(part: Dirhams, whole: Dirhams): number | null {
  return isPartOf(part, whole) ? percentOf(part, whole) : null;
}

/** "15.0% of takings" */
export function shareCaption(format: Format, part: Dirhams, takings: Dirhams): string {
  const share = shareOf(part, takings);
  return share === null ? sharesText(format).afterRefunds : sharesText(format).ofTakings(share);
}

/** What these parts are shares of. One negative part would inflate the others' shares, so then none has one. */
export const wholeOf = (parts: readonly Part[]): Dirhams =>
  parts.some(({ amount }) => amount < 0) ? 0 : totalOf(parts);

export function partRows(format: Format, parts: readonly Part[]): DetailRow[] {
  const whole = wholeOf(parts);
  return parts.map(({ label, amount }) => amountRow(format, label, amount, whole));
}

/** The rows of a split of the takings, each with its share in words. */
export function splitRows(format: Format, parts: readonly Part[]): DetailRow[] {
  const takings = totalOf(parts);
  return partRows(format, parts).map((row, index) =>
    row.share ? { ...row, caption: shareCaption(format, parts[index]?.amount ?? 0, takings) } : row,
  );
}

/** The parts, and "Not recorded" for whatever they leave of the takings. */
export function withRest(format: Format, parts: readonly Part[], takings: Dirhams): Part[] {
  const rest = takings - totalOf(parts);
  return rest === 0 ? [...parts] : [...parts, { label: sharesText(format).notRecorded, amount: rest }];
}

/** Slices under the names that the tills gave them. */
export async function named({ db }: Figures, slices: readonly Slice[]): Promise<(Slice & Part)[]> {
  const names = await labelNames(
    db,
    slices.map(({ id }) => id),
  );
  return slices.map((slice) => ({ ...slice, label: names.get(slice.id) ?? '' }));
}

export type Headline = Omit<TileAnswer, 'comparable' | 'detail'>;

/** The headline of a tile with nothing behind it. `lacking` names the field that the sales do not carry. */
export function nothingRecorded(format: Format, { verdict }: Compared, lacking?: string): Headline {
  const text = sharesText(format);
  if (verdict.takings !== 0 && lacking) return { headline: text.notRecorded, caption: lacking, value: null };
  if (verdict.reason === 'records_incomplete')
    return { headline: text.notRecorded, caption: text.noneReceived, value: null };
  return {
    headline: text.noSales,
    caption: verdict.takings < 0 ? text.afterRefunds : text.noneInPeriod,
    value: null,
  };
}

/** A tile about a window's takings. Its page carries that window's comparison. */
export function answerOn(
  figures: Figures,
  compared: Compared,
  headline: Headline,
  page: () => Partial<TileDetail> | Promise<Partial<TileDetail>>,
): TileAnswer {
  return {
    ...headline,
    comparable: compared.comparison.comparable,
    detail: async () => ({ ...comparedHeading(figures, compared), ...(await page()) }),
  };
}
