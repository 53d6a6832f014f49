import { defineText, toRiyals, type Axis, type Format, type SeriesPoint } from '@owner-dashboard/shared';
import type { PeriodChoice, Window, WindowPair } from '@/modules/comparison/windows';
import { firstDayOf, isoDay, isoHour, isoMonth, LAST_MINUTE, lastDayOf, monthOf } from '@/time/calendar';
import type { Figures } from './figures';
import type { Bucket } from './takings';

const lineText = defineText(
  () => ({
    by: (when: string) => `By ${when}`,
    day: 'ddd D MMM',
    weekday: 'ddd',
    date: 'D MMM',
    month: 'MMM',
  }),
  () => ({ by: (when) => `حتى ${when}`, day: 'dddd D MMMM', weekday: 'ddd', date: 'D MMMM', month: 'MMMM' }),
);

export interface Line {
  series: SeriesPoint[];
  compareSeries: SeriesPoint[];
  axis: Axis;
}

/** How a period is laid along the axis: one unit for each hour, day or month. */
interface Scale {
  axis: Axis;
  buckets(window: Window): Promise<Bucket[]>;
  /** How far along the axis the current window's cut lies. */
  end: number;
  name(at: number): string;
  /** When the bucket ends; `window` is given for the last one, which ends at the cut. */
  ending(at: number, window: Window | null): string;
}

export const hourAxis = (format: Format): Axis => ({
  length: 24,
  ticks: [0, 6, 12, 18, 24].map((x) => ({ x, label: format.time(x * 60) })),
});

function scaleFor({ kind, current }: WindowPair, { takings, format }: Figures): Scale {
  const text = lineText(format);
  const partOfDay = (current.cut + 1) / (LAST_MINUTE + 1);
  const ticks = (places: number[], label: (x: number) => string, shift = 0): Axis['ticks'] =>
    places.map((x) => ({ x: x + shift, label: label(x) }));
  const dayEnding = (day: number, window: Window | null, pattern: string): string =>
    format.date(day, pattern) + (window && window.cut < LAST_MINUTE ? ` ${format.time(window.cut)}` : '');

  if (kind === 'year') {
    const month = monthOf(current.to);
    const january = monthOf(current.from);
    return {
      axis: {
        length: 12,
        ticks: ticks([0, 3, 6, 9], (x) => format.date(firstDayOf(january + x), text.month)),
      },
      buckets: (window) => takings.byMonth(window),
      end:
        month -
        january +
        (current.to - firstDayOf(month) + partOfDay) / (lastDayOf(month) - firstDayOf(month) + 1),
      name: isoMonth,
      ending: (at, window) => dayEnding(window?.to ?? lastDayOf(at), window, `${text.date} YYYY`),
    };
  }
  if (kind === 'last7' || kind === 'month' || kind === 'past_month') {
    const length = kind === 'last7' ? 7 : lastDayOf(monthOf(current.to)) - current.from + 1;
    const dayTicks =
      kind === 'last7'
        ? ticks([0, 2, 4, 6], (x) => format.date(current.from + x, text.weekday), 0.5)
        : ticks([0, 15, length - 1], (x) => format.date(current.from + x, text.date), 0.5);
    return {
      axis: { length, ticks: dayTicks },
      buckets: (window) => takings.byDay(window),
      end: current.to - current.from + partOfDay,
      name: isoDay,
      ending: (at, window) => dayEnding(at, window, text.day),
    };
  }
  return {
    axis: hourAxis(format),
    buckets: (window) => takings.byHour(window),
    end: 24 * partOfDay,
    name: isoHour,
    ending: (hour, window) => format.time(window && window.cut < LAST_MINUTE ? window.cut : (hour + 1) * 60),
  };
}

// Both windows begin on the same hour, weekday, date or month and no bucket is ever left out,
// so a bucket's distance from its window's start is its hour, weekday, date or month.
async function cumulative(scale: Scale, window: Window, format: Format): Promise<SeriesPoint[]> {
  const buckets = await scale.buckets(window);
  let total = 0;
  return buckets.map(({ at, amount }, index) => {
    const last = index === buckets.length - 1;
    total += amount;
    return {
      t: scale.name(at),
      value: toRiyals(total),
      x: last ? Math.round(scale.end * 1e4) / 1e4 : index + 1,
      label: lineText(format).by(scale.ending(at, last ? window : null)),
    };
  });
}

/** A period's cumulative takings, with the earlier line to the same cut when the comparison is fair. */
export async function lineFor(figures: Figures, period: PeriodChoice): Promise<Line> {
  const { windows, comparison } = await figures.compare(period);
  const scale = scaleFor(windows, figures);
  const earlier = comparison.comparable ? windows.earlier : null;
  return {
    series: await cumulative(scale, windows.current, figures.format),
    compareSeries: earlier ? await cumulative(scale, earlier, figures.format) : [],
    axis: scale.axis,
  };
}
