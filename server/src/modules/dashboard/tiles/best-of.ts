import { toRiyals, type Dirhams, type TileDetail } from '@owner-dashboard/shared';
import type { Compared, Figures } from '@/modules/figures/figures';
import type { Days } from '@/time/calendar';
import { isRecorded, money, unrecordedRow } from './page-parts';
import { answerOn, nothingRecorded, partRows } from './shares';
import type { TileAnswer } from './tile';

/** A day or a month, as a bar and a row. */
export interface Stretch extends Days {
  amount: Dirhams;
  /** Its name in the series. */
  t: string;
  label: string;
  headline: string;
  tick: string | null;
}

/** A tile that leads with the best of a run of days or months, and draws them all. */
export function bestOf(
  figures: Figures,
  compared: Compared,
  stretches: readonly Stretch[],
  bestLabel: string,
  page: Partial<TileDetail>,
): TileAnswer {
  const { format } = figures;
  const [best] = [...stretches].sort((a, b) => b.amount - a.amount);
  const headline =
    best && best.amount > 0
      ? {
          headline: best.headline,
          caption: format.phrases(bestLabel, money(format, best.amount)),
          value: toRiyals(best.amount),
        }
      : nothingRecorded(format, compared);
  return answerOn(figures, compared, headline, () => {
    const placed = stretches.map((stretch, index) => ({ ...stretch, x: index + 0.5 }));
    const recorded = placed.map((stretch) => isRecorded(compared, stretch));
    return {
      ...page,
      chart: 'bars',
      series: placed
        .filter((_, index) => recorded[index])
        .map(({ t, amount, x, label }) => ({ t, value: toRiyals(amount), x, label })),
      axis: {
        length: placed.length,
        ticks: placed.flatMap(({ x, tick }) => (tick ? { x, label: tick } : [])),
      },
      rows: partRows(format, stretches).map((row, index) =>
        recorded[index] ? row : unrecordedRow(format, row.label),
      ),
    };
  });
}
