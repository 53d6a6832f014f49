import type { Format, InboxItem } from '@owner-dashboard/shared';
import type { Db } from '@/database/database';
import type { Window } from '@/modules/comparison/windows';
import { instantOf } from '@/time/wall-clock';
import { inboxView } from './inbox-view';
import { countItems, listRows, type ItemFilter } from './inbox.repository';

/** A review of this many stars or fewer is a complaint. */
export const COMPLAINT_STARS = 2;

/** Whose items to read, and for whom. A `Figures` is one. */
export interface InboxReader {
  db: Db;
  scope: { kind: string };
  branches: readonly { id: number }[];
  company: { timeZone: string };
  format: Format;
}

/** `{ status: 'open' }`, or `{ kind: 'review', window }`. */
export type ItemQuestion = Pick<ItemFilter, 'kind' | 'status' | 'maxStars'> & { window?: Window };

/** An item of no branch belongs only to the whole company. */
function filterFor({ scope, branches, company }: InboxReader, { window, ...rest }: ItemQuestion): ItemFilter {
  return {
    ...rest,
    branchIds: scope.kind === 'all' ? undefined : branches.map(({ id }) => id),
    during: window && {
      from: instantOf({ day: window.from, minute: 0 }, company.timeZone),
      before: instantOf({ day: window.to, minute: window.cut + 1 }, company.timeZone),
    },
  };
}

export function countInScope(reader: InboxReader, question: ItemQuestion): Promise<number> {
  return countItems(reader.db, filterFor(reader, question));
}

/** The newest `limit` of the items that `countInScope` counts. */
export async function listInScope(
  reader: InboxReader,
  question: ItemQuestion,
  limit: number,
): Promise<InboxItem[]> {
  const view = await inboxView(reader.db, reader.format);
  return (await listRows(reader.db, filterFor(reader, question), limit)).map(view.forPhone);
}
