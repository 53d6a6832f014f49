import { defineText, type DetailRow } from '@owner-dashboard/shared';
import type { Compared, Figures } from '@/modules/figures/figures';
import { lineFor } from '@/modules/figures/line';
import type { Bucket } from '@/modules/figures/takings';
import { comparedHeading, dayRow, money } from './page-parts';
import { calendarNotes } from './takings';
import type { TileDefinition } from './tile';

const weekText = defineText(
  (f) => ({
    title: 'vs previous 7 days',
    bothCut: (cut: number) => `Both cut at ${f.time(cut)}`,
    notAlike: 'The two weeks are not alike',
    dayAgainstDay: 'Day against day',
    against: (amount: string) => `Against ${amount} a week before`,
  }),
  (f) => ({
    title: 'مقابل الأيام السبعة السابقة',
    bothCut: (cut) => `الفترتان حتى ${f.time(cut)}`,
    notAlike: 'الأسبوعان غير متماثلين',
    dayAgainstDay: 'يوم مقابل يوم',
    against: (amount) => `مقابل ${amount} قبل أسبوع`,
  }),
);

/** Each day gets a verdict of its own, so that one odd day does not hide the six fair ones. */
async function dayAgainstDay(figures: Figures, week: Compared, day: Bucket): Promise<DetailRow> {
  const { comparison, verdict } = await figures.compare({ day: day.at });
  const row = { ...dayRow(figures, week, day), comparison };
  return verdict.reason === null
    ? { ...row, caption: weekText(figures.format).against(money(figures.format, verdict.earlier)) }
    : row;
}

export const vsPrevious7Tile: TileDefinition = {
  followsPeriod: false,
  title: (format) => weekText(format).title,
  async answer(figures) {
    const text = weekText(figures.format);
    const week = await figures.compare('last7');
    const { comparable, changeLabel, changePercent } = week.comparison;
    return {
      headline: changeLabel,
      caption: comparable ? text.bothCut(figures.now.minute) : text.notAlike,
      value: changePercent,
      comparable,
      changePercent,
      async detail() {
        const rows = [];
        for (const day of await figures.takings.byDay(week.windows.current))
          rows.push(await dayAgainstDay(figures, week, day));
        return {
          ...comparedHeading(figures, week),
          chart: 'line',
          ...(await lineFor(figures, 'last7')),
          rowsTitle: text.dayAgainstDay,
          rows,
          notes: calendarNotes(figures, week),
        };
      },
    };
  },
};
