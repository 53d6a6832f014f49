import { createHash } from 'node:crypto';
import type { Day, Dirhams, ImportOptions } from '@owner-dashboard/shared';
import { momentOf, type Moment } from '@/time/wall-clock';
import { quoted } from './cells';
import { needsColumn } from './columns';
import {
  numberedReceipts,
  refusePastedTwice,
  repeatsOneAmount,
  twinReceipts,
  type Receipt,
} from './receipts';
import type { Group, Staging } from './staging';
import type { ReadFile } from './till-export';

/** Sales in one write: few enough that a live sale never waits long behind it. */
export const BATCH_SIZE = 768;

/** `place` numbers the file's branches. */
export interface FileSale {
  day: Day;
  place: number;
  receipt: Receipt;
}

/** A file's sales, and what they add up to. */
export interface FileSales {
  /** Every sale, in order of day and branch, a write's worth at a time. */
  batches(): Iterable<FileSale[]>;
  count: number;
  voids: number;
  takings: Dirhams;
  firstDay: Day;
  last: Moment;
  /** The days on which each of the file's branches has a sale. */
  days: Map<number, Set<Day>>;
  /** Equal for files that hold the same sales. */
  digest: string;
}

function receiptsOf({ id, entries }: Group, itemised: boolean): Receipt[] {
  return entries[0]?.id === undefined ? twinReceipts(id, entries) : numberedReceipts(id, entries, itemised);
}

function* batchesOf(staging: Staging, itemised: boolean): Generator<FileSale[]> {
  let [batch, weight]: [FileSale[], number] = [[], 0];
  for (const group of staging.groups()) {
    for (const receipt of receiptsOf(group, itemised)) {
      batch.push({ day: group.day, place: group.place, receipt });
      weight += Math.max(1, (receipt.lines?.length ?? 0) / 2);
      if (weight < BATCH_SIZE) continue;
      yield batch;
      [batch, weight] = [[], 0];
    }
  }
  if (batch.length > 0) yield batch;
}

/** Makes the staged rows into sales. `places` gives the branch that each spelling means. */
export function assembleSales(
  { columns }: ReadFile,
  places: number[],
  options: ImportOptions,
  timeZone: string,
  staging: Staging,
): FileSales {
  const itemised = Boolean(columns.item ?? columns.price);
  const days = new Map(places.map((place) => [place, new Set<Day>()]));
  const digest = createHash('sha256');
  const sums = { count: 0, voids: 0, takings: 0, firstDay: Infinity };
  let lastAt = 0;
  const repeats: { line?: number; disproved: boolean } = {
    disproved: Boolean(columns.price ?? options.columns?.amount ?? options.columns?.total),
  };
  staging.sort(places);
  for (const group of staging.groups()) {
    const { day, place, id, entries } = group;
    refusePastedTwice(entries);
    const numbered = entries[0]?.id !== undefined;
    const repeated = numbered && !repeats.disproved ? repeatsOneAmount(entries) : null;
    if (repeated) repeats.line ??= entries[0]?.line;
    if (repeated === false) repeats.disproved = true;
    days.get(place)?.add(day);
    sums.firstDay = Math.min(sums.firstDay, day);
    for (const { at, total, voided } of receiptsOf(group, itemised)) {
      sums.count++;
      if (voided) sums.voids++;
      else sums.takings += total;
      lastAt = Math.max(lastAt, at);
      digest.update(`${day} ${id} ${total}\n`);
    }
  }
  if (repeats.line && !repeats.disproved) {
    throw needsColumn(
      'amount',
      `From line ${repeats.line}, every item of a receipt has the same ${quoted(columns.amount ?? columns.total ?? '')}, which may be the whole receipt's; choose the column that holds each item's own amount.`,
    );
  }
  return {
    ...sums,
    last: momentOf(lastAt, timeZone),
    days,
    digest: digest.digest('hex'),
    batches: () => batchesOf(staging, itemised),
  };
}
