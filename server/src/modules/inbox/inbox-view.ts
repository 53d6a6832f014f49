import {
  toRiyals,
  type DayClose,
  type Format,
  type InboxItem,
  type OfficeInboxItem,
} from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { requireCompany } from '@/modules/company/company.repository';
import { loadDirectory } from '@/modules/company/directory';
import { toIso, toIsoOrNull } from '@/time/instants';
import { momentOf, utcOffsetAt } from '@/time/wall-clock';
import type { Content, Drawer, InboxRow } from './inbox.tables';
import { inboxText } from './inbox.text';

export const contentOf = (row: InboxRow): Content => JSON.parse(row.content) as Content;

/** Whether the owner must give a reason to clear it. A sender can add to this, and never take from it. */
export function isMoney(row: InboxRow, { markedMoney, dayClose }: Content = contentOf(row)): boolean {
  const unbalanced = dayClose !== null && dayClose.counted !== dayClose.expected;
  return markedMoney || unbalanced || row.kind === 'money_note' || row.approval !== null;
}

function toDayClose({ float, expected, counted, payments }: Drawer): DayClose {
  return {
    float: toRiyals(float),
    expected: toRiyals(expected),
    counted: toRiyals(counted),
    difference: toRiyals(counted - expected),
    payments: payments.map(({ method, amount }) => ({ method, amount: toRiyals(amount) })),
  };
}

export interface InboxView {
  forPhone(row: InboxRow): InboxItem;
  forOffice(row: InboxRow): OfficeInboxItem;
}

/** Turns stored items into the wire's, with branch names in the reader's language. */
export async function inboxView(db: Db, format: Format): Promise<InboxView> {
  const { timeZone } = await requireCompany(db);
  const { branches } = await loadDirectory(db, format.language);
  const text = inboxText(format);
  const wordsOf = ({ title, body, correctsItemOf }: Content): Pick<InboxItem, 'title' | 'body'> => {
    if (correctsItemOf === undefined) return { title, body };
    const why = text.changedSinceHandled(momentOf(correctsItemOf, timeZone).day);
    return { title: text.corrected(title), body: `${why}\n\n${body}`.trim() };
  };
  const forPhone = (row: InboxRow): InboxItem => {
    const content = contentOf(row);
    return {
      id: row.id,
      kind: row.kind,
      ...wordsOf(content),
      branchId: row.branch_id === null ? null : String(row.branch_id),
      branchName: branches.find(({ id }) => id === row.branch_id)?.label ?? null,
      createdAt: toIso(row.created_at),
      utcOffset: utcOffsetAt(row.created_at, timeZone),
      status: row.status,
      read: !row.unread,
      isMoney: isMoney(row, content),
      needsDesktopApproval: row.approval !== null,
      approval: row.approval,
      handledReason: row.handled_reason,
      dayClose: content.dayClose && toDayClose(content.dayClose),
      review: content.review,
    };
  };
  return {
    forPhone,
    forOffice: (row) => ({
      ...forPhone(row),
      revision: row.revision,
      handledBy: row.handled_by,
      handledAt: toIsoOrNull(row.handled_at),
      decidedAt: toIsoOrNull(row.decided_at),
    }),
  };
}
