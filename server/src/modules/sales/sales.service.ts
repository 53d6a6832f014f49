import type { Db } from '@/database/database';
import { markFedLive } from './feeds';
import { toSaleRows, type Sale, type Source } from './sale-rows';
import { applySaleChanges, findSales, type SaleChange } from './sales.repository';
import type { SaleRow } from './sales.tables';

export interface Outcome {
  added: number;
  updated: number;
  unchanged: number;
}

export function tally(fates: readonly (keyof Outcome)[]): Outcome {
  const outcome = { added: 0, updated: 0, unchanged: 0 };
  for (const fate of fates) outcome[fate]++;
  return outcome;
}

interface Plan {
  /** What becomes of each row, in order. */
  fates: (keyof Outcome)[];
  changes: SaleChange[];
}

const saysTheSame = (a: SaleRow, b: SaleRow): boolean =>
  a.at === b.at && a.total === b.total && a.voided === b.voided && a.parts === b.parts;

/** What storing these rows would do to those already stored. A void is final; any other change replaces. */
export function planSales(rows: readonly SaleRow[], stored: ReadonlyMap<string, SaleRow>): Plan {
  const fates: Plan['fates'] = [];
  const latest = new Map<string, SaleRow>();
  for (const row of rows) {
    const known = latest.get(row.key) ?? stored.get(row.key);
    if (known && (known.voided || saysTheSame(known, row))) {
      fates.push('unchanged');
      // Once the live feed has been told that a sale is safe, undoing an import must not take it away.
      if (row.import_id === null && known.import_id !== null)
        latest.set(row.key, { ...known, import_id: null });
    } else {
      fates.push(known ? 'updated' : 'added');
      latest.set(row.key, row);
    }
  }
  return {
    fates,
    changes: [...latest].map(([key, after]) => ({ before: stored.get(key) ?? null, after })),
  };
}

/** Stores a batch in the caller's write. Sending a sale again changes nothing; sending it changed replaces it. */
export async function storeSales(
  db: Db,
  sales: readonly Sale[],
  source: Source,
): Promise<Plan & { rows: SaleRow[]; stored: Map<string, SaleRow> }> {
  const rows = await toSaleRows(db, sales, source);
  const stored = await findSales(
    db,
    rows.map(({ key }) => key),
  );
  const plan = planSales(rows, stored);
  await applySaleChanges(db, plan.changes);
  if (source.importId === null) await markFedLive(db, [...new Set(rows.map((row) => row.branch_id))]);
  return { ...plan, rows, stored };
}
