import type { Axis, Comparison, SeriesPoint, Windows } from './dashboard';

export const BUILT_IN_TILES = [
  'needs_look',
  'branches_selling',
  'brands',
  'busiest_hour',
  'top_seller',
  'payment',
  'order_types',
  'delivery_apps',
  'month_so_far',
  'last7',
  'day_by_day',
  'vs_previous7',
  'month_by_month',
  'month_kept',
  'food_cost',
  'delivery_platforms',
  'payroll',
  'complaints',
  'loyalty',
] as const;
export type BuiltInTile = (typeof BUILT_IN_TILES)[number];

/** `takings` is the hero's own page and `inbox` an assistant card; neither is ever in the grid. */
export type TileType = BuiltInTile | 'custom' | 'takings' | 'inbox';

export interface DetailRow {
  label: string;
  /** Riyals, or units or stars where the tile counts those. Null when nothing is recorded. */
  value: number | null;
  /** Its part of the whole, 0 to 1. Null when there is no whole to be part of. */
  share: number | null;
  /** The value as it is shown: "QAR 1,200.00", "412 sold". */
  display: string;
  caption?: string;
  /** A review's full text; its `value` is then the stars. */
  text?: string;
  comparison?: Comparison;
}

export interface TileDetail {
  /** The window that the page is about: "1–6 January, to 14:02". */
  windowLabel: string;
  /** That window's takings and verdict, on every page that is about takings. */
  comparison?: Comparison;
  /** Both sides of `comparison`, spelled out. */
  windows?: Windows;
  rowsTitle?: string;
  rows?: DetailRow[];
  /** A cumulative line, or a bar for each point (centred on its `x`). */
  chart?: 'line' | 'bars';
  series?: SeriesPoint[];
  compareSeries?: SeriesPoint[];
  axis?: Axis;
  /** Further lists, such as last month's costs. */
  sections?: { title: string; rows: DetailRow[] }[];
  notes?: string[];
}

export interface Tile {
  id: string;
  /** A newer server may send a type that this app does not know. */
  type: TileType | (string & {});
  order: number;
  title: string;
  headline: string;
  caption: string;
  /** Null when there are no records behind the tile. */
  value: number | null;
  comparable: boolean;
  /** Set when the headline or caption is a change, so that it gets an arrow. */
  changePercent?: number | null;
  /** True while the tile asks for attention; only Needs a look does. */
  alert?: boolean;
  /** Null in the grid; filled by `GET /tiles/{id}` and in the assistant's cards. */
  detail: TileDetail | null;
}

export interface LikeForLike extends Comparison {
  branches: number;
  /** "Like for like · the 8 branches trading in both" */
  label: string;
}

/** `GET /tiles/{id}` */
export interface TilePage extends Tile {
  detail: TileDetail;
  asOf: string;
  utcOffset: number;
  /** On the takings page only; null unless some branches alone stand in the way of a comparison. */
  likeForLike?: LikeForLike | null;
}
