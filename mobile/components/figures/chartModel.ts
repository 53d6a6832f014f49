import type { Axis, SeriesPoint } from '@owner-dashboard/shared';
import type { Ink } from '../../theme';

export const PLOT_HEIGHT = 104;

/** A point and the earlier point that it pairs with. One of them may be missing, never both. */
export interface PointPair {
  x: number;
  now?: SeriesPoint;
  before?: SeriesPoint;
}

export interface ChartInks {
  line: Ink;
  grid: Ink;
  label: Ink;
}

/** What a line or a set of bars is drawn from. */
export interface PlotProps {
  pairs: PointPair[];
  axis: Axis;
  width: number;
  inks: ChartInks;
  touched: PointPair | undefined;
}

/** Pairs by place on the axis, never by position in the lists, which differ when a month is shorter. */
export function pairPoints(series: SeriesPoint[], compareSeries: SeriesPoint[]): PointPair[] {
  const pairs = new Map<number, PointPair>(series.map((now) => [now.x, { x: now.x, now }]));
  for (const before of compareSeries) pairs.set(before.x, { ...pairs.get(before.x), x: before.x, before });
  return [...pairs.values()].sort((a, b) => a.x - b.x);
}

export function nearestPair(pairs: PointPair[], x: number): PointPair | undefined {
  return [...pairs].sort((a, b) => Math.abs(a.x - x) - Math.abs(b.x - x))[0];
}

/** The lowest and highest values drawn. It holds zero, and has a height even when every value is zero. */
export function valueRange(pairs: PointPair[]): [number, number] {
  const values = pairs.flatMap(({ now, before }) => [now?.value ?? 0, before?.value ?? 0]);
  const [low, high] = [Math.min(0, ...values), Math.max(0, ...values)];
  return [low, high === low ? 1 : high];
}
