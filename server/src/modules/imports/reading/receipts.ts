import { MAX_RIYALS } from '@owner-dashboard/shared';
import type { Sale } from '@/modules/sales/sale-rows';
import { quoted, unreadable } from './cells';
import { needsColumn } from './columns';
import type { Entry } from './entries';

/** A sale of a file, apart from its branch. */
export type Receipt = Omit<Sale, 'branch' | 'brand'>;

const sumOf = (entries: Entry[]): number => entries.reduce((sum, { amount }) => sum + amount, 0);
const standing = (entries: Entry[]): Entry[] => entries.filter(({ voided }) => !voided);

function paymentsOf(entries: Entry[]): Receipt['payments'] {
  const methods = new Set<string>();
  for (const { payment } of entries) if (payment) methods.add(payment);
  // Item exports often name the method on a receipt's first row only.
  return [...methods].map((method) => ({
    method,
    amount: sumOf(methods.size === 1 ? entries : entries.filter(({ payment }) => payment === method)),
  }));
}

/** A voided line leaves its receipt, and a receipt with nothing else is void. */
function receiptOf(id: string, all: Entry[]): Receipt {
  const voided = all.every((entry) => entry.voided);
  const entries = voided ? all : standing(all);
  const first = <Field extends keyof Entry>(field: Field): Entry[Field] | undefined =>
    entries.find((entry) => entry[field] !== undefined)?.[field];
  const total = sumOf(entries);
  if (Math.abs(total) > MAX_RIYALS * 100)
    throw unreadable(`The receipt on line ${first('line')} adds up to more than ${MAX_RIYALS}; correct it.`);
  const lines = [];
  for (const { item, quantity, amount } of entries) if (item) lines.push({ item, quantity, amount });
  return {
    id,
    till: first('till'),
    at: Math.min(...all.map(({ at }) => at)),
    total,
    payments: paymentsOf(entries),
    orderType: first('orderType'),
    deliveryApp: first('deliveryApp'),
    commission: first('commission') && entries.reduce((sum, { commission = 0 }) => sum + commission, 0),
    loyalty: first('loyalty'),
    lines,
    voided: voided || undefined,
  };
}

/** Rows with no id that share a minute and an amount, numbered in an order that re-sorting a file keeps. */
export function twinReceipts(standIn: string, entries: Entry[]): Receipt[] {
  const rank = (entry: Entry): string => JSON.stringify([entry.voided ? 1 : 0, { ...entry, line: 0 }]);
  return entries
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1))
    .map((entry, index) => receiptOf(`${standIn}/${index + 1}`, [entry]));
}

/** In a file of whole sales, rows may share a number only as the parts of a split payment. */
function refuseRepeats(id: string, entries: Entry[]): void {
  const seen = new Map<number, Entry>();
  const [first] = entries;
  for (const entry of entries) {
    const twin = seen.get(entry.amount) ?? (entry.at === first?.at || entry.amount < 0 ? undefined : first);
    if (twin) {
      throw needsColumn(
        'id',
        `Lines ${twin.line} and ${entry.line} are both receipt ${quoted(id)} of one branch and day; remove one if it is a repeat, or if they are two sales, name the till's column or import with no id column.`,
      );
    }
    seen.set(entry.amount, entry);
  }
}

/** The rows that share a receipt number, branch, till and day: a sale, its refund, or both. */
export function numberedReceipts(id: string, entries: Entry[], itemised: boolean): Receipt[] {
  if (entries.length === 1 || entries.every(({ amount, refund }) => itemised && amount >= 0 && !refund))
    return [receiptOf(id, entries)];
  // A minus line rung up with the sale is a discount or a correction; one at another time is a refund.
  const soldAt = new Set(entries.flatMap(({ amount, at }) => (amount > 0 ? at : [])));
  const isRefund = ({ refund, amount, at }: Entry): boolean =>
    refund ?? (amount < 0 && !(itemised && soldAt.has(at)));
  const [sold, refunded] = [entries.filter((entry) => !isRefund(entry)), entries.filter(isRefund)];
  if (!itemised) for (const part of [sold, refunded]) refuseRepeats(id, standing(part));
  const receipts = [sold, refunded].flatMap((part) => (part.length > 0 ? receiptOf(id, part) : []));
  // Two sales of one sign would be one sale to the database.
  const signs = new Set(receipts.map(({ total }) => total < 0));
  return signs.size === receipts.length ? receipts : [receiptOf(id, entries)];
}

/** Whether a receipt's different items all show one amount, or null when it has too few to tell. */
export function repeatsOneAmount(entries: Entry[]): boolean | null {
  const sold = entries.filter(({ amount }) => amount > 0);
  if (new Set(sold.map(({ item }) => item)).size < 2) return null;
  return sold.every(({ amount }) => amount === sold[0]?.amount);
}

/** The same row under two headers is either two downloads pasted together, or two helpings across a page break. */
export function refusePastedTwice(entries: readonly Entry[]): void {
  if (entries.every(({ under }) => under === entries[0]?.under)) return;
  const seen = new Map<string, Entry>();
  for (const entry of entries) {
    const content = JSON.stringify([entry.at, entry.item, entry.quantity, entry.amount]);
    const first = seen.get(content) ?? entry;
    if (first.under !== entry.under) {
      throw unreadable(
        `Line ${entry.line} repeats line ${first.line} under a second header row, which could double the sale; import each download as its own file, or remove the header on line ${entry.under} if both rows are real.`,
      );
    }
    seen.set(content, first);
  }
}
