import {
  toRiyals,
  type DayClose,
  type InboxItem,
  type Language,
  type OfficeInboxItem,
} from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { formatFor } from '@/middleware/locale';
import { requireCompany } from '@/modules/company/company.repository';
import { loadDirectory } from '@/modules/company/directory';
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

const isoOrNull = (instant: number | null): string | null =>
  instant === null ? null : new Date(instant).toISOString();

export interface InboxView {
  forPhone(row: InboxRow): InboxItem;
  forOffice(row: InboxRow): OfficeInboxItem;
}

/** Turns stored items into the wire's, with branch names in the reader's language. */
export async function inboxView(db: Db, language: Language, arabicDigits = false): Promise<InboxView> {
  const { timeZone } = await requireCompany(db);
  const { branches } = await loadDirectory(db, language);
  const text = inboxText(formatFor({ language, arabicDigits }));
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
      createdAt: new Date(row.created_at).toISOString(),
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
      handledAt: isoOrNull(row.handled_at),
      decidedAt: isoOrNull(row.decided_at),
    }),
  };
}
