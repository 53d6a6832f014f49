import { defineText, type TileDetail } from '@owner-dashboard/shared';
import type { Slice } from '@/modules/figures/breakdowns';
import type { Compared, Figures } from '@/modules/figures/figures';
import { amountRow, byTakings, money, unrecordedRow } from './page-parts';
import {
  answerOn,
  nothingRecorded,
  partRows,
  shareCaption,
  shareOf,
  sharesText,
  totalOf,
  withRest,
} from './shares';
import type { TileDefinition } from './tile';

const [OTHER_GUESTS, HOLDERS] = [0, 1];

const loyaltyText = defineText(
  () => ({
    title: 'Loyalty card',
    lacking: 'Sales name no card',
    holders: 'Card holders',
    others: 'Other guests',
    all: 'All takings',
    leftOut: (names: string) => `Sales from ${names} do not say who held a card, so the share may be higher.`,
  }),
  () => ({
    title: 'بطاقة الولاء',
    lacking: 'المبيعات لا تذكر البطاقة',
    holders: 'حاملو البطاقة',
    others: 'الضيوف الآخرون',
    all: 'كل المبيعات',
    leftOut: (names) => `مبيعات ${names} لا تذكر من يحمل البطاقة، فقد تكون النسبة أعلى.`,
  }),
);

async function page(figures: Figures, compared: Compared, slices: Slice[]): Promise<Partial<TileDetail>> {
  const { format, breakdowns, wording } = figures;
  const text = loyaltyText(format);
  const holders = await breakdowns.byBranch('loyalty', HOLDERS, compared.windows.current);
  const others = await breakdowns.byBranch('loyalty', OTHER_GUESTS, compared.windows.current);
  const recording = new Set([...holders, ...others].map(({ id }) => id));
  const branches = compared.branches
    .filter(({ id, current }) => recording.has(id) || current.takings !== 0)
    .sort(byTakings)
    .map((branch) => ({ ...branch, amount: holders.find(({ id }) => id === branch.id)?.amount ?? 0 }))
    .sort((a, b) => b.amount - a.amount);
  const silent = branches.filter(({ id }) => !recording.has(id)).map(({ label }) => label);
  const split = slices.map(({ id, amount }) => ({
    label: id === HOLDERS ? text.holders : text.others,
    amount,
  }));
  return {
    rowsTitle: sharesText(format).byBranch,
    rows: branches.map(({ id, label, amount, current }) =>
      recording.has(id)
        ? {
            ...amountRow(format, label, amount, totalOf(holders)),
            caption: shareCaption(format, amount, current.takings),
          }
        : unrecordedRow(format, label),
    ),
    sections: [
      { title: text.all, rows: partRows(format, withRest(format, split, compared.verdict.takings)) },
    ],
    notes: recording.size > 0 && silent.length > 0 ? [text.leftOut(wording.names(silent))] : [],
  };
}

export const loyaltyTile: TileDefinition = {
  followsPeriod: true,
  title: (format) => loyaltyText(format).title,
  async answer(figures, period) {
    const { format } = figures;
    const compared = await figures.compare(period);
    const slices = await figures.breakdowns.by('loyalty', compared.windows.current);
    const amount = slices.find(({ id }) => id === HOLDERS)?.amount ?? 0;
    const share = shareOf(amount, compared.verdict.takings);
    const headline =
      slices.length === 0
        ? nothingRecorded(format, compared, loyaltyText(format).lacking)
        : share === null
          ? { headline: money(format, amount), caption: sharesText(format).afterRefunds, value: null }
          : { headline: format.percent(share), caption: money(format, amount), value: share };
    return answerOn(figures, compared, headline, () => page(figures, compared, slices));
  },
};
