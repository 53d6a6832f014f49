import { createHash } from 'node:crypto';
import type { InboxKind } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { contentOf, isMoney } from './inbox-view';
import { findRows, insertRow, updateRow } from './inbox.repository';
import type { Content, InboxRow } from './inbox.tables';

function drawerAmountsOf(row: InboxRow): string {
  const { dayClose } = contentOf(row);
  if (!dayClose) return '';
  const payments = dayClose.payments.map(({ amount }) => amount).sort((a, b) => a - b);
  return [dayClose.float, dayClose.expected, dayClose.counted, ...payments].join();
}

const changesMoney = (before: InboxRow, after: InboxRow): boolean =>
  isMoney(before) ? drawerAmountsOf(before) !== drawerAmountsOf(after) : isMoney(after);

/** Each correction's id follows from the id before it, which is how an item's corrections are found. */
const idAfter = (id: string): string => `correction-${createHash('sha256').update(id).digest('hex')}`;

/**
 * Tells owners when a resend changes the money in an item that they have handled. It is a new item, since
 * tills and phones both count on handling being final, and only a new item tops the list and raises a notice.
 */
export async function raiseCorrection(db: Db, before: InboxRow, after: InboxRow, now: number): Promise<void> {
  if (before.status !== 'handled' || !changesMoney(before, after)) return;
  // A review is left out, or it would count as two complaints.
  const content: Content = { ...contentOf(after), review: null, correctsItemOf: after.created_at };
  const kind: InboxKind = content.dayClose ? 'day_close' : 'money_note';
  const said = { kind, branch_id: after.branch_id, stars: null, content: JSON.stringify(content) };

  let id = before.id;
  let latest: InboxRow | undefined;
  do {
    id = idAfter(id);
    latest = (await findRows(db, [id])).get(id);
  } while (latest?.status === 'handled');

  if (latest) await updateRow(db, latest, { ...said, revision: latest.revision + 1 });
  // Approval stays with the item itself, so that nothing can be approved twice.
  else await insertRow(db, { ...said, id, created_at: now, approval: null });
}
