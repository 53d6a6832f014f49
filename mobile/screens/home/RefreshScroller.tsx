import type { ReactElement, ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { Scroller } from '../../components/Page';
import { usePull } from '../../hooks/usePull';
import { palette } from '../../theme';

export function RefreshScroller({
  refresh,
  children,
}: {
  refresh: () => Promise<void>;
  children: ReactNode;
}): ReactElement {
  const pull = usePull(refresh);
  return (
    <Scroller
      refreshControl={<RefreshControl {...pull} tintColor={palette.brand} colors={[palette.brand]} />}
    >
      {children}
    </Scroller>
  );
}
