import type { Approval, Dirhams, InboxItem, InboxKind, Review } from '@owner-dashboard/shared';
import type { Generated, Selectable } from 'kysely';

export interface Drawer {
  float: Dirhams;
  expected: Dirhams;
  counted: Dirhams;
  payments: { method: string; amount: Dirhams }[];
}

/** What an item says, where no query needs to look. */
export interface Content {
  title: string;
  body: string;
  /** The sender's own flag. `isMoney` in inbox-view.ts has the whole rule. */
  markedMoney: boolean;
  dayClose: Drawer | null;
  review: Review | null;
  /** Only on a correction, which the server raises: the `created_at` of the handled item that changed. */
  correctsItemOf?: number;
}

export interface InboxTables {
  inbox_items: {
    /** The order of arrival. */
    sequence: Generated<number>;
    /** The sender's id. */
    id: string;
    kind: InboxKind;
    branch_id: number | null;
    created_at: number;
    stars: number | null;
    revision: number;
    unread: 0 | 1;
    status: InboxItem['status'];
    handled_reason: string | null;
    handled_by: string | null;
    handled_at: number | null;
    approval: Approval | null;
    decided_at: number | null;
    /** JSON of its Content. */
    content: string;
  };
}

export type InboxRow = Selectable<InboxTables['inbox_items']>;
