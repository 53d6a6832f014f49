import { randomUUID } from 'node:crypto';
import {
  isReasonEnough,
  type Format,
  type InboxDecision,
  type InboxKind,
  type Review,
} from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { checkBranchId } from '@/modules/company/branch-check';
import { BranchFinder, type BranchName } from '@/modules/company/branch-finder';
import { conflict, invalid, notFound } from '@/refusal';
import { raiseCorrection } from './corrections';
import { isMoney } from './inbox-view';
import { findRows, insertRow, updateRow } from './inbox.repository';
import type { Content, Drawer, InboxRow } from './inbox.tables';
import { inboxText } from './inbox.text';

/** A checked item, from the restaurant system or Head Office. */
export interface Item {
  kind: InboxKind;
  title: string;
  body?: string | undefined;
  isMoney?: boolean | undefined;
  needsDesktopApproval?: boolean | undefined;
  dayClose?: Drawer | undefined;
  review?: Review | undefined;
}

export type ItemRecord = Item & Partial<BranchName> & { id: string; createdAt?: number | undefined };

type Said = Pick<InboxRow, 'kind' | 'branch_id' | 'created_at' | 'stars' | 'content' | 'approval'>;

/** Every field is named, so that the same item is the same text whatever order its sender wrote it in. */
function saidBy(item: Item, branchId: number | null, createdAt: number): Said {
  const { dayClose, review } = item;
  const content: Content = {
    title: item.title,
    body: item.body ?? '',
    markedMoney: item.isMoney ?? false,
    dayClose: dayClose
      ? {
          float: dayClose.float,
          expected: dayClose.expected,
          counted: dayClose.counted,
          payments: dayClose.payments.map(({ method, amount }) => ({ method, amount })),
        }
      : null,
    review: review ? { stars: review.stars, text: review.text, channel: review.channel } : null,
  };
  return {
    kind: item.kind,
    branch_id: branchId,
    created_at: createdAt,
    stars: review?.stars ?? null,
    content: JSON.stringify(content),
    approval: item.needsDesktopApproval ? 'pending' : null,
  };
}

/** The row after a resend, or null if it says nothing new. */
async function replace(db: Db, row: InboxRow, said: Said, where: string): Promise<InboxRow | null> {
  const next: Said = { ...said, approval: row.approval ?? said.approval };
  if ((Object.keys(next) as (keyof Said)[]).every((field) => next[field] === row[field])) return null;
  // Keeping the decision would stretch it over words nobody saw; dropping it could have the money paid twice.
  if (row.decided_at !== null) {
    throw conflict(
      `${where} was ${row.approval} in Head Office and can no longer change; send the change with a new id.`,
    );
  }
  return updateRow(db, row, { ...next, revision: row.revision + 1 });
}

/** Stores a batch in the caller's write. A resend replaces content, never status, reason or approval. */
export async function storeItems(
  db: Db,
  items: readonly ItemRecord[],
  now: number,
): Promise<{ added: number; updated: number; unchanged: number }> {
  const outcome = { added: 0, updated: 0, unchanged: 0 };
  const finder = await BranchFinder.load(db);
  const stored = await findRows(
    db,
    items.map(({ id }) => id),
  );
  for (const [index, item] of items.entries()) {
    const { id, branch, brand } = item;
    const branchId = branch ? await finder.findOrCreate({ branch, brand }, `items[${index}].branch`) : null;
    const known = stored.get(id);
    const said = saidBy(item, branchId, item.createdAt ?? known?.created_at ?? now);
    const row = known
      ? await replace(db, known, said, `items[${index}]`)
      : await insertRow(db, { id, ...said });
    if (row) stored.set(id, row);
    if (row && known) await raiseCorrection(db, known, row, now);
    outcome[row ? (known ? 'updated' : 'added') : 'unchanged']++;
  }
  return outcome;
}

export async function raiseItem(
  db: Db,
  item: Item & { branchId: number | null },
  now: number,
): Promise<InboxRow> {
  await checkBranchId(db, item.branchId);
  return insertRow(db, { id: randomUUID(), ...saidBy(item, item.branchId, now) });
}

export async function requireItem(db: Db, id: string, format: Format): Promise<InboxRow> {
  // PostgreSQL cannot even be asked about text with a NUL in it.
  const row = id.includes('\0') ? undefined : (await findRows(db, [id])).get(id);
  if (!row) throw notFound(inboxText(format).unknown);
  return row;
}

export const markRead = (db: Db, row: InboxRow): Promise<InboxRow> => updateRow(db, row, { unread: 0 });

/** A repeat keeps the first reason. Handling never approves anything. */
export async function markHandled(
  db: Db,
  row: InboxRow,
  { reason = '', by, at }: { reason?: string | undefined; by: string; at: number },
  format: Format,
): Promise<InboxRow> {
  if (row.status === 'handled') return row;
  if (isMoney(row) && !isReasonEnough(reason)) throw invalid(inboxText(format).needsReason);
  return updateRow(db, row, {
    status: 'handled',
    unread: 0,
    handled_reason: reason || null,
    handled_by: by,
    handled_at: at,
  });
}

/** A decision is final, and holds only for the revision that Head Office was looking at. */
export async function decide(db: Db, row: InboxRow, decision: InboxDecision, now: number): Promise<InboxRow> {
  if (row.approval === null) throw conflict('This item does not need approval.');
  if (row.revision !== decision.revision)
    throw conflict('This item has changed since you opened it; read it again before you decide.');
  if (row.approval === decision.approval) return row;
  if (row.approval !== 'pending') throw conflict(`This item has already been ${row.approval}.`);
  return updateRow(db, row, { approval: decision.approval, decided_at: now });
}
