import {
  wallClockAt,
  type Format,
  type InboxItem,
  type InboxKind,
  type InboxPage,
} from '@owner-dashboard/shared';
import type { IconName } from '../../components/Icon';
import type { Accent } from '../../theme';

export const KIND_LOOKS: Record<InboxKind, { name: IconName; accent: Accent }> = {
  day_close: { name: 'calculator-outline', accent: 'green' },
  money_note: { name: 'cash-outline', accent: 'orange' },
  review: { name: 'star-outline', accent: 'purple' },
  alarm: { name: 'warning-outline', accent: 'red' },
  stock: { name: 'cube-outline', accent: 'blue' },
  people: { name: 'people-outline', accent: 'blue' },
};

/** When an item was raised, on the company's clock and not the phone's. */
export function raisedAt(item: InboxItem, format: Format, datePattern: string): string {
  const { day, minute } = wallClockAt(item.createdAt, item.utcOffset);
  return format.phrases(format.date(day, datePattern), format.time(minute));
}

/** Being read and being handled are never undone, so a reply that was slow or cached cannot take them back. */
export function withProgress(item: InboxItem, known: InboxItem | undefined): InboxItem {
  if (!known) return item;
  const { status, handledReason } = item.status === 'handled' ? item : known;
  return { ...item, read: item.read || known.read, status, handledReason };
}

/** The polled first page, followed by what paging had already brought. */
export function joinPages(newest: InboxPage, paged: InboxPage | null): InboxPage {
  const lastId = newest.items.at(-1)?.id;
  const seam = paged?.items.findIndex(({ id }) => id === lastId) ?? -1;
  // With no item in common, joining them could hide the items in between.
  if (!paged || seam < 0) return newest;
  const shown = new Set(newest.items.map(({ id }) => id));
  const older = paged.items.slice(seam + 1).filter(({ id }) => !shown.has(id));
  return { items: [...newest.items, ...older], nextCursor: paged.nextCursor };
}

export const itemPath = (id: string): string => `/inbox/${encodeURIComponent(id)}`;
