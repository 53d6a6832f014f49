import type { CSSProperties, ReactElement } from 'react';
import type { VeilProps } from './Veil';

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

/** In a browser, a transparent element can still be found, selected and tabbed to. */
export function Veil({ state, children }: VeilProps): ReactElement {
  const shown = state === 'shown';
  return (
    <div
      inert={!shown}
      aria-hidden={!shown}
      style={{ ...FILL, visibility: state === 'hidden' ? 'hidden' : undefined }}
    >
      {children}
    </div>
  );
}
