import { defineText } from '@owner-dashboard/shared';
import { isoDay } from '@/time/calendar';
import { bestOf } from './best-of';
import { dayRow } from './page-parts';
import type { TileDefinition } from './tile';

const daysText = defineText(
  () => ({ title: 'Day by day', byDay: 'By day', best: 'Best day', today: 'Today so far' }),
  () => ({ title: 'يومًا بيوم', byDay: 'حسب اليوم', best: 'أفضل يوم', today: 'اليوم حتى الآن' }),
);

export const dayByDayTile: TileDefinition = {
  followsPeriod: false,
  title: (format) => daysText(format).title,
  async answer(figures) {
    const { format, now } = figures;
    const text = daysText(format);
    const week = await figures.compare('last7');
    const days = (await figures.takings.byDay(week.windows.current)).map((day, index) => ({
      from: day.at,
      to: day.at,
      amount: day.amount,
      t: isoDay(day.at),
      label: dayRow(figures, week, day).label,
      headline: day.at === now.day ? text.today : format.date(day.at, 'dddd'),
      tick: index % 2 === 0 ? format.date(day.at, 'ddd') : null,
    }));
    return bestOf(figures, week, days, text.best, { rowsTitle: text.byDay });
  },
};
