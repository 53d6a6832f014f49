import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { Scroller } from '../../components/Page';
import { palette } from '../../theme';

/** Pull-to-refresh. The spinner shows for the owner's own pull only, never for a poll. */
export function RefreshScroller({
  refresh,
  children,
}: {
  refresh: () => Promise<void>;
  children: ReactNode;
}): ReactElement {
  const [pulled, setPulled] = useState(false);
  const pull = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return (
    <Scroller
      refreshControl={
        <RefreshControl
          refreshing={pulled}
          onRefresh={pull}
          tintColor={palette.brand}
          colors={[palette.brand]}
        />
      }
    >
      {children}
    </Scroller>
  );
}
