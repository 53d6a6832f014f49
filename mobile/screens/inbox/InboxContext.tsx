import type { InboxItem } from '@owner-dashboard/shared';
import { createContext, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useProvided } from '../../hooks/useProvided';
import { createPollingPushChannel, type PollingPushChannel } from '../../services/pushChannel';
import { withProgress } from './items';

interface InboxState {
  channel: PollingPushChannel;
  /** The items that the owner has opened, so that the list shows a change before its next fetch. */
  known: Partial<Record<string, InboxItem>>;
  remember: (item: InboxItem) => void;
  /** Reasons typed but not yet sent, by item. They are held in memory only. */
  drafts: Map<string, string>;
}

const InboxContext = createContext<InboxState | null>(null);

/** Sits inside the gate, so that a wipe takes all of this with it. */
export function InboxProvider({ children }: { children: ReactNode }): ReactElement {
  const [channel] = useState(createPollingPushChannel);
  const [drafts] = useState(() => new Map<string, string>());
  const [known, setKnown] = useState<InboxState['known']>({});
  const remember = useCallback(
    (item: InboxItem) => setKnown((items) => ({ ...items, [item.id]: withProgress(item, items[item.id]) })),
    [],
  );
  const state = useMemo(() => ({ channel, known, remember, drafts }), [channel, known, remember, drafts]);
  return <InboxContext value={state}>{children}</InboxContext>;
}

export const useInbox = (): InboxState => useProvided(InboxContext);
