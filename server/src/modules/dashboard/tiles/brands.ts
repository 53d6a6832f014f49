import { defineText, toRiyals } from '@owner-dashboard/shared';
import { sumOf } from '@/modules/figures/totals';
import { answerOn, nothingRecorded, splitRows, shareCaption } from './shares';
import type { TileDefinition } from './tile';

const brandsText = defineText(
  () => ({ title: 'Brands', byBrand: 'By brand' }),
  () => ({ title: 'العلامات', byBrand: 'حسب العلامة' }),
);

export const brandsTile: TileDefinition = {
  followsPeriod: true,
  title: (format) => brandsText(format).title,
  async answer(figures, period) {
    const { format } = figures;
    const compared = await figures.compare(period);
    const brandOf = new Map(figures.branches.map(({ id, brand_id }) => [id, brand_id]));
    const brands = figures.directory.brands
      .map(({ id, label }) => {
        const branches = compared.branches.filter((branch) => brandOf.get(branch.id) === id);
        return { label, branches, amount: sumOf(branches.map(({ current }) => current.takings)) };
      })
      .filter(({ branches }) => branches.length > 0)
      .sort((a, b) => b.amount - a.amount);
    const [leader] = brands;
    const headline =
      leader && leader.amount > 0
        ? {
            headline: leader.label,
            caption: shareCaption(format, leader.amount, compared.verdict.takings),
            value: toRiyals(leader.amount),
          }
        : nothingRecorded(format, compared);
    return answerOn(figures, compared, headline, () => ({
      rowsTitle: brandsText(format).byBrand,
      rows: splitRows(format, brands).map((row, index) => ({
        ...row,
        comparison: compared.comparisonOf(brands[index]?.branches ?? []),
      })),
    }));
  },
};
