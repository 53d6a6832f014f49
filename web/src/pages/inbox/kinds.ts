import type { InboxKind } from '@owner-dashboard/shared';

export const KINDS: Record<InboxKind, string> = {
  money_note: 'Money note',
  day_close: 'Day close',
  review: 'Review',
  alarm: 'Alarm',
  stock: 'Stock',
  people: 'People',
};
