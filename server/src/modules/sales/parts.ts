import type { Dirhams } from '@owner-dashboard/shared';
import type { Month } from '@/time/calendar';
import type { SaleRow } from './sales.tables';

/** The ways in which sales are summed. The numbers are stored, so they never change. */
export const DIMENSION = {
  /** Always keyed 0. */
  total: 0,
  /** Keyed by the hour. Its quantity counts sales above zero. */
  hour: 1,
  payment: 2,
  orderType: 3,
  deliveryApp: 4,
  /** Its quantity is in thousandths of a unit. */
  item: 5,
  /** Keyed 1 for card holders and 0 for other guests. */
  loyalty: 6,
  /** Keyed by the delivery app's label, or 0 with no app. Its amount is the commission. */
  commission: 7,
} as const;

export type Dimension = keyof typeof DIMENSION;

export const QUANTITY_SCALE = 1000;

/** The `branch_id` of rollups that sum every branch. */
export const WHOLE_COMPANY = 0;

/** Months and years share the rollups' `period` column with days, as negative numbers that never meet. */
export const monthPeriod = (month: Month): number => -month;
export const yearPeriod = (anyMonthOfIt: Month): number => -Math.floor(anyMonthOfIt / 12);

/** What a sale adds to one rollup row. `key` is a label's id unless DIMENSION says otherwise. */
export type Part = [dimension: number, key: number, amount: Dirhams, quantity: number];

export function partsOf(sale: Pick<SaleRow, 'minute' | 'total' | 'voided' | 'parts'>): Part[] {
  if (sale.voided) return [];
  return [
    [DIMENSION.total, 0, sale.total, 0],
    [DIMENSION.hour, Math.floor(sale.minute / 60), sale.total, sale.total > 0 ? 1 : 0],
    ...(JSON.parse(sale.parts) as Part[]),
  ];
}
