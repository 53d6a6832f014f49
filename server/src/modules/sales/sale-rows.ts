import type { Day, Dirhams } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { BranchFinder, type BranchName } from '@/modules/company/branch-finder';
import { requireCompany } from '@/modules/company/company.repository';
import { foldName } from '@/modules/company/names';
import { momentOf } from '@/time/wall-clock';
import { labelIds, listLabels, NAMED_DIMENSIONS, type NamedDimension } from './labels';
import { DIMENSION, QUANTITY_SCALE, type Part } from './parts';
import type { SaleRow } from './sales.tables';

/** A checked sale, from the live feed or a file. */
export interface Sale extends BranchName {
  id: string;
  till?: string | undefined;
  /** Its instant, in milliseconds. */
  at: number;
  total: Dirhams;
  payments?: { method: string; amount: Dirhams }[] | undefined;
  orderType?: string | undefined;
  deliveryApp?: string | undefined;
  commission?: Dirhams | undefined;
  loyalty?: boolean | undefined;
  lines?: { item: string; quantity: number; amount: Dirhams }[] | undefined;
  voided?: boolean | undefined;
}

/** Where a batch of sales came from, and when. */
export interface Source {
  receivedAt: number;
  importId: number | null;
}

/** Receipt numbers may restart daily, and a refund may carry its sale's id. Days lead, to keep writes local. */
export function saleKey(day: Day, branchId: number, sale: Pick<Sale, 'id' | 'till' | 'total'>): string {
  return JSON.stringify([day, branchId, sale.id, sale.till ?? '', sale.total < 0 ? 1 : 0]);
}

type LabelId = (dimension: NamedDimension, name: string) => number;

async function labelsFor(db: Db, sales: readonly Sale[]): Promise<LabelId> {
  const names = {
    payment: new Set<string>(),
    orderType: new Set<string>(),
    deliveryApp: new Set<string>(),
    item: new Set<string>(),
  };
  for (const { payments = [], orderType, deliveryApp, lines = [] } of sales) {
    for (const { method } of payments) names.payment.add(method);
    if (orderType !== undefined) names.orderType.add(orderType);
    if (deliveryApp !== undefined) names.deliveryApp.add(deliveryApp);
    for (const { item } of lines) names.item.add(item);
  }
  const ids = new Map<NamedDimension, Map<string, number>>();
  for (const dimension of NAMED_DIMENSIONS)
    ids.set(dimension, await labelIds(db, dimension, names[dimension]));
  return (dimension, name) => ids.get(dimension)?.get(name) ?? 0;
}

type SaleContent = Omit<Sale, keyof BranchName>;

function storedParts(sale: SaleContent, idOf: LabelId): string {
  const parts: Part[] = [];
  const app = sale.deliveryApp === undefined ? 0 : idOf('deliveryApp', sale.deliveryApp);
  for (const { method, amount } of sale.payments ?? [])
    parts.push([DIMENSION.payment, idOf('payment', method), amount, 0]);
  if (sale.orderType !== undefined)
    parts.push([DIMENSION.orderType, idOf('orderType', sale.orderType), sale.total, 0]);
  if (app) parts.push([DIMENSION.deliveryApp, app, sale.total, 0]);
  // Tills differ on which of a refund's figures they make negative. Either way it hands them all back.
  const handedBack = (value: number): number => (sale.total < 0 ? 0 - Math.abs(value) : value);
  if (sale.commission !== undefined) parts.push([DIMENSION.commission, app, handedBack(sale.commission), 0]);
  if (sale.loyalty !== undefined) parts.push([DIMENSION.loyalty, Number(sale.loyalty), sale.total, 0]);
  const lines = sale.lines ?? [];
  const unsigned = lines.every(({ amount }) => amount >= 0);
  for (const line of lines) {
    const amount = unsigned ? handedBack(line.amount) : line.amount;
    const units = unsigned || amount < 0 ? handedBack(line.quantity) : line.quantity;
    parts.push([DIMENSION.item, idOf('item', line.item), amount, Math.round(units * QUANTITY_SCALE)]);
  }
  // In a fixed order, a sale whose lines are listed another way round is still the same sale.
  return JSON.stringify(parts.sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || a[3] - b[3]));
}

/** Sales as they would be stored. Branches, brands and labels are made on first sight. */
export async function toSaleRows(db: Db, sales: readonly Sale[], source: Source): Promise<SaleRow[]> {
  const { timeZone } = await requireCompany(db);
  const finder = await BranchFinder.load(db);
  const idOf = await labelsFor(db, sales);
  const rows: SaleRow[] = [];
  let branchId = 0;
  for (const [index, sale] of sales.entries()) {
    const last = sales[index - 1];
    if (sale.branch !== last?.branch || sale.brand !== last.brand)
      branchId = await finder.findOrCreate(sale, `sales[${index}].branch`);
    const { day, minute } = momentOf(sale.at, timeZone);
    rows.push({
      key: saleKey(day, branchId, sale),
      branch_id: branchId,
      at: sale.at,
      day,
      minute,
      total: sale.total,
      voided: sale.voided ? 1 : 0,
      parts: storedParts(sale, idOf),
      received_at: source.receivedAt,
      import_id: source.importId,
    });
  }
  return rows;
}

/** Gives the row that a sale would put in place of a stored one, without making any label. */
export async function previewSaleRows(db: Db): Promise<(sale: SaleContent, stored: SaleRow) => SaleRow> {
  const ids = new Map<string, number>();
  for (const dimension of NAMED_DIMENSIONS) {
    for (const { id, name } of await listLabels(db, dimension)) ids.set(`${dimension} ${foldName(name)}`, id);
  }
  const idOf: LabelId = (dimension, name) => ids.get(`${dimension} ${foldName(name)}`) ?? -1;
  return (sale, stored) => ({
    ...stored,
    at: sale.at,
    total: sale.total,
    voided: sale.voided ? 1 : 0,
    parts: storedParts(sale, idOf),
  });
}
