import { defineText, toRiyals } from '@owner-dashboard/shared';
import { hourAxis } from '@/modules/figures/line';
import { isoHour, LAST_MINUTE, rangeOf } from '@/time/calendar';
import { money, partsText } from './page-parts';
import { answerOn, nothingRecorded, partRows } from './shares';
import type { TileDefinition } from './tile';

const hourText = defineText(
  (f) => ({
    title: 'Busiest hour',
    byHour: 'By hour',
    partDay: (cut: number) => `Today counts only up to ${f.time(cut)}, so later hours have one day fewer.`,
  }),
  (f) => ({
    title: 'ساعة الذروة',
    byHour: 'حسب الساعة',
    partDay: (cut) => `يُحسب اليوم حتى ${f.time(cut)} فقط، فالساعات التالية تنقص يومًا.`,
  }),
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
    const oneDay = current.from === current.to;
    const running = current.to === figures.now.day && current.cut < LAST_MINUTE;
    const lastHour = oneDay ? Math.floor(current.cut / 60) : 23;
    const marked = (hour: number, words = span(hour)): string =>
      oneDay && running && hour === lastHour ? partsText(format).soFar(words) : words;
    const [busiest] = hours;
    const headline =
      busiest && busiest.amount > 0
        ? {
            headline: span(busiest.id),
            caption: marked(busiest.id, money(format, busiest.amount)),
            value: toRiyals(busiest.amount),
          }
        : nothingRecorded(format, compared);
    return answerOn(figures, compared, headline, () => ({
      chart: 'bars',
      series: (busiest ? rangeOf(0, lastHour) : []).map((hour) => ({
        t: isoHour(hour),
        value: toRiyals(hours.find(({ id }) => id === hour)?.amount ?? 0),
        x: hour + 0.5,
        label: marked(hour),
      })),
      axis: hourAxis(format),
      rowsTitle: hourText(format).byHour,
      rows: partRows(
        format,
        hours.map(({ id, amount }) => ({ label: marked(id), amount })),
      ),
      notes: busiest && running && !oneDay ? [hourText(format).partDay(current.cut)] : [],
    }));
  },
};
