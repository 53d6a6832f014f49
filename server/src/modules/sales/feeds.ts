import type { Db } from '@/database/database';
import { fixedQuery } from '@/database/fixed-query';
import type { Feed } from '@/modules/comparison/branch-facts';
import type { Window } from '@/modules/comparison/windows';
import { LAST_MINUTE } from '@/time/calendar';
import { isAfter } from '@/time/wall-clock';

const listFeeds = fixedQuery((db) => db.selectFrom('branch_feeds').selectAll());

/** Each branch's first sale, and what its records are known to cover. */
export async function loadFeeds(db: Db): Promise<Map<number, Feed>> {
  const rows = await listFeeds(db);
  return new Map(
    rows.map((row) => [
      row.branch_id,
      {
        firstSale: row.first_day === null ? null : { day: row.first_day, minute: row.first_minute ?? 0 },
        files: row.live ? [] : (JSON.parse(row.covered) as Window[]),
        unfinished: JSON.parse(row.unfinished) as Window[],
      },
    ]),
  );
}

export async function markFedLive(db: Db, branchIds: readonly number[]): Promise<void> {
  if (branchIds.length === 0) return;
  await db
    .updateTable('branch_feeds')
    .set({ live: 1 })
    .where('branch_id', 'in', branchIds)
    .where('live', '=', 0)
    .execute();
}

/** Joins spans that touch or overlap. They come in order of their first day. */
function joined(spans: readonly Window[]): Window[] {
  const runs: Window[] = [];
  for (const span of spans) {
    const last = runs.at(-1);
    // A file taken mid-day leaves the rest of that day open until another file includes the day.
    const reaches = last && span.from <= (last.cut === LAST_MINUTE ? last.to + 1 : last.to);
    if (!last || !reaches) runs.push({ ...span });
    else if (isAfter({ day: span.to, minute: span.cut }, { day: last.to, minute: last.cut }))
      Object.assign(last, { to: span.to, cut: span.cut });
  }
  return runs;
}

/**
 * Says what an import covers for each of its branches, in place of whatever it was said to cover before.
 * An import calls this as unfinished before its first sale, as finished after its last, and with no spans
 * once it has been undone.
 */
export async function recordImportSpans(
  db: Db,
  importId: number,
  spans: readonly (Window & { branchId: number })[],
  finished: boolean,
): Promise<void> {
  const dropped = await db
    .deleteFrom('import_spans')
    .where('import_id', '=', importId)
    .returning('branch_id')
    .execute();
  for (const { branchId, from, to, cut } of spans) {
    await db
      .insertInto('import_spans')
      .values({
        import_id: importId,
        branch_id: branchId,
        first_day: from,
        last_day: to,
        last_minute: cut,
        finished: finished ? 1 : 0,
      })
      .execute();
  }
  for (const branchId of new Set([
    ...dropped.map((row) => row.branch_id),
    ...spans.map((span) => span.branchId),
  ])) {
    const rows = await db
      .selectFrom('import_spans')
      .selectAll()
      .where('branch_id', '=', branchId)
      .orderBy('first_day')
      .execute();
    const listed = (state: number): string =>
      JSON.stringify(
        joined(
          rows
            .filter((row) => row.finished === state)
            .map((row) => ({ from: row.first_day, to: row.last_day, cut: row.last_minute })),
        ),
      );
    const values = { covered: listed(1), unfinished: listed(0) };
    await db
      .insertInto('branch_feeds')
      .values({ branch_id: branchId, ...values })
      .onConflict((conflict) => conflict.column('branch_id').doUpdateSet(values))
      .execute();
  }
}
