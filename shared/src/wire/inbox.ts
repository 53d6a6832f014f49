export const INBOX_KINDS = ['day_close', 'money_note', 'review', 'alarm', 'stock', 'people'] as const;
export type InboxKind = (typeof INBOX_KINDS)[number];

export type Approval = 'pending' | 'approved' | 'declined';

export interface DayClose {
  float: number;
  expected: number;
  counted: number;
  /** Counted less expected: short when negative. */
  difference: number;
  payments: { method: string; amount: number }[];
}

export interface Review {
  stars: number;
  text: string;
  channel: string;
}

export interface InboxItem {
  id: string;
  kind: InboxKind;
  title: string;
  body: string;
  branchId: string | null;
  branchName: string | null;
  createdAt: string;
  /** The company's minutes ahead of UTC at `createdAt`. */
  utcOffset: number;
  status: 'open' | 'handled';
  read: boolean;
  isMoney: boolean;
  needsDesktopApproval: boolean;
  approval: Approval | null;
  handledReason: string | null;
  dayClose: DayClose | null;
  review: Review | null;
}

/** `GET /inbox`. One item alone is `GET /inbox/{id}`. */
export interface InboxPage {
  items: InboxItem[];
  nextCursor: string | null;
}

export const REASON_LENGTH = { min: 5, max: 1000 } as const;

/** The rule for clearing a money item, on the phone and on the server. */
export function isReasonEnough(reason: string): boolean {
  return [...reason.trim()].length >= REASON_LENGTH.min;
}
