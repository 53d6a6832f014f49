import { DAY_MS, type FlaggedAnswersPage } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import { PAGE_SIZE } from '@/database/keyset';
import { toIso } from '@/time/instants';
import type { AssistantTables } from './assistant.tables';

const KEPT_MS = { unflagged: 7 * DAY_MS, flagged: 180 * DAY_MS };
const STORED_ANSWER_LENGTH = 2000;

export type AnswerRecord = Omit<AssistantTables['assistant_answers'], 'flagged_at' | 'keep_until'>;

export async function keepAnswer(db: Db, record: AnswerRecord): Promise<void> {
  await db.deleteFrom('assistant_answers').where('keep_until', '<', record.asked_at).execute();
  const answer = [...record.answer].slice(0, STORED_ANSWER_LENGTH).join('');
  await db
    .insertInto('assistant_answers')
    .values({ ...record, answer, keep_until: record.asked_at + KEPT_MS.unflagged })
    .execute();
}

/** False when this phone has no such answer. A repeat keeps the first time. */
export async function flagAnswer(db: Db, id: string, deviceId: string, now: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('assistant_answers')
    .set(({ fn, val }) => ({
      flagged_at: fn.coalesce('flagged_at', val(now)),
      keep_until: now + KEPT_MS.flagged,
    }))
    .where('id', '=', id)
    .where('device_id', '=', deviceId)
    .where('keep_until', '>=', now)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function listFlagged(db: Db, offset: number, now: number): Promise<FlaggedAnswersPage> {
  const rows = await db
    .selectFrom('assistant_answers')
    .selectAll()
    .where('flagged_at', 'is not', null)
    .where('keep_until', '>=', now)
    .orderBy('asked_at', 'desc')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .offset(offset)
    .execute();
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ id, question, answer, understood, ...row }) => ({
      id,
      question,
      answer,
      understood,
      staffName: row.staff_name,
      askedAt: toIso(row.asked_at),
      flaggedAt: toIso(row.flagged_at ?? row.asked_at),
    })),
    nextCursor: rows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : null,
  };
}
