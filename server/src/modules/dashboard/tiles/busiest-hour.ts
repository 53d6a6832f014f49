import { defineText, toRiyals } from '@owner-dashboard/shared';
import { rangeOf } from '@/time/calendar';
import { money } from './page-parts';
import { answerOn, nothingRecorded, partRows } from './shares';
import type { TileDefinition } from './tile';

const hourText = defineText(
  () => ({ title: 'Busiest hour', byHour: 'By hour' }),
  () => ({ title: 'ساعة الذروة', byHour: 'حسب الساعة' }),
);

export const busiestHourTile: TileDefinition = {
  followsPeriod: true,
  title: (format) => hourText(format).title,
  async answer(figures, period) {
    const { format } = figures;
    const compared = await figures.compare(period);
    const { current } = compared.windows;
    const hours = await figures.breakdowns.by('hour', current);
    const span = (hour: number): string => `${format.time(hour * 60)}–${format.time((hour + 1) * 60)}`;
    const [busiest] = hours;
    const headline =
      busiest && busiest.amount > 0
        ? {
            headline: span(busiest.id),
            caption: money(format, busiest.amount),
            value: toRiyals(busiest.amount),
          }
        : nothingRecorded(format, compared);
    const lastHour = current.from === current.to ? Math.floor(current.cut / 60) : 23;
    return answerOn(figures, compared, headline, () => ({
      chart: 'bars',
      series: (busiest ? rangeOf(0, lastHour) : []).map((hour) => ({
        t: `${String(hour).padStart(2, '0')}:00`,
        value: toRiyals(hours.find(({ id }) => id === hour)?.amount ?? 0),
        x: hour + 0.5,
        label: span(hour),
      })),
      axis: { length: 24, ticks: [0, 6, 12, 18, 24].map((x) => ({ x, label: format.time(x * 60) })) },
      rowsTitle: hourText(format).byHour,
      rows: partRows(
        format,
        hours.map(({ id, amount }) => ({ label: span(id), amount })),
      ),
    }));
  },
};
