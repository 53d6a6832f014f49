import { defineText } from '@owner-dashboard/shared';
import { lineFor } from '@/modules/figures/line';
import { calendarNotes } from './takings';
import { comparedHeading, dayRow, takingsHeadline } from './page-parts';
import type { TileDefinition } from './tile';

const monthText = defineText(
  () => ({ title: 'Month so far', byDay: 'By day' }),
  () => ({ title: 'الشهر حتى الآن', byDay: 'حسب اليوم' }),
);

export const monthSoFarTile: TileDefinition = {
  followsPeriod: false,
  title: (format) => monthText(format).title,
  async answer(figures) {
    const month = await figures.compare('month');
    const { comparison } = month;
    return {
      ...takingsHeadline(figures, month),
      caption: comparison.changeLabel,
      async detail() {
        const days = await figures.takings.byDay(month.windows.current);
        return {
          ...comparedHeading(figures, month),
          chart: 'line',
          ...(await lineFor(figures, 'month')),
          rowsTitle: monthText(figures.format).byDay,
          rows: days.map((day) => dayRow(figures, month, day)),
          notes: calendarNotes(figures, month),
        };
      },
    };
  },
};
