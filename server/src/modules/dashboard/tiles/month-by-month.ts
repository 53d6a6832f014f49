import { defineText } from '@owner-dashboard/shared';
import { firstDayOf, isoMonth, lastDayOf, monthOf } from '@/time/calendar';
import { bestOf } from './best-of';
import { money } from './page-parts';
import type { TileDefinition } from './tile';

const monthsText = defineText(
  (f) => ({
    title: 'Month by month',
    byMonth: 'By month',
    best: 'Best month',
    lastTwelve: `The last ${f.number(12)} months`,
    soFar: (month: string) => `${month}, so far`,
    since: (month: string, day: string) => `${month}, from ${day}`,
    against: (amount: string, window: string) => `Against ${amount} for ${window}`,
    short: 'MMM',
  }),
  (f) => ({
    title: 'شهرًا بشهر',
    byMonth: 'حسب الشهر',
    best: 'أفضل شهر',
    lastTwelve: `آخر ${f.number(12)} شهرًا`,
    soFar: (month) => `${month}، حتى الآن`,
    since: (month, day) => `${month}، من ${day}`,
    against: (amount, window) => `مقابل ${amount} في ${window}`,
    short: 'MMMM',
  }),
);

export const monthByMonthTile: TileDefinition = {
  followsPeriod: false,
  title: (format) => monthsText(format).title,
  async answer(figures) {
    const { format, now } = figures;
    const text = monthsText(format);
    const compared = await figures.compare('month');
    const thisMonth = monthOf(now.day);
    const start = Math.min(...compared.branches.map(({ firstSale }) => firstSale?.day ?? Infinity));
    const window = { ...compared.windows.current, from: firstDayOf(thisMonth - 11) };
    const months = (await figures.takings.byMonth(window)).map(({ at, amount }, index) => {
      const [from, to] = [firstDayOf(at), lastDayOf(at)];
      const name = format.date(from, 'MMMM YYYY');
      const label = from < start && start <= to ? text.since(name, format.date(start)) : name;
      const short = format.date(from, text.short);
      return {
        from,
        to,
        amount,
        t: isoMonth(at),
        label: at === thisMonth ? text.soFar(label) : label,
        headline: at === thisMonth ? text.soFar(short) : format.date(from, `${text.short} YYYY`),
        tick: index % 3 === 1 ? short : null,
      };
    });
    const best = bestOf(figures, compared, months, text.best, { rowsTitle: text.byMonth });
    return {
      ...best,
      // The headline is seldom about this month, so this month's comparison goes on its own row.
      async detail() {
        const { comparison, windows, rows = [], ...page } = await best.detail();
        const { verdict } = compared;
        const caption =
          verdict.reason === null && windows?.earlier
            ? text.against(money(format, verdict.earlier), windows.earlier.label)
            : undefined;
        return {
          ...page,
          windowLabel: text.lastTwelve,
          rows: rows.map((row) => (row === rows.at(-1) ? { ...row, comparison, caption } : row)),
        };
      },
    };
  },
};
