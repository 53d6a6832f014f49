import type { Dashboard } from '@owner-dashboard/shared';
import { useEffect } from 'react';
import { useInbox } from './InboxContext';

/** Feeds each live dashboard to the push channel, which raises the notice when an item has arrived. */
export function useInboxNotice(dashboard: Dashboard | null): void {
  const { channel } = useInbox();
  const sequence = dashboard?.inboxSequence;
  useEffect(() => {
    if (sequence !== undefined) channel.observe(sequence);
  }, [channel, sequence]);
}
