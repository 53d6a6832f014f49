import { useState } from 'react';

/** Pull-to-refresh. The spinner shows for the owner's own pull only, never for a poll. */
export function usePull(refresh: () => Promise<void>): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
