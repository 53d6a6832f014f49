import type { InboxKind, InboxPage } from '@owner-dashboard/shared';
import { useState } from 'react';
import type { LiveResource } from '../../context/connection.types';
import { useConnection } from '../../context/ConnectionContext';
import { useLiveResource } from '../../hooks/useLiveResource';
import { useInbox } from './InboxContext';
import { joinPages, withProgress } from './items';

interface InboxList extends LiveResource<InboxPage> {
  paging: 'idle' | 'loading' | 'failed';
  loadOlder: () => Promise<void>;
}

/** One filter's items. Its caller is keyed by `kind`, so that pages never cross between filters. */
export function useInboxList(kind: InboxKind | undefined): InboxList {
  const { request } = useConnection();
  const { known } = useInbox();
  const newest = useLiveResource<InboxPage>('/inbox', { kind });
  const [paged, setPaged] = useState<InboxPage | null>(null);
  const [paging, setPaging] = useState<InboxList['paging']>('idle');
  const page = newest.data && joinPages(newest.data, paged);

  async function loadOlder(): Promise<void> {
    if (!page?.nextCursor || paging === 'loading') return;
    setPaging('loading');
    const result = await request<InboxPage>({
      method: 'GET',
      path: '/inbox',
      query: { kind, cursor: page.nextCursor },
    });
    if (result.ok) setPaged({ ...result.data, items: [...page.items, ...result.data.items] });
    setPaging(result.ok ? 'idle' : 'failed');
  }

  const data = page && { ...page, items: page.items.map((item) => withProgress(item, known[item.id])) };
  return { ...newest, data, paging, loadOlder };
}
