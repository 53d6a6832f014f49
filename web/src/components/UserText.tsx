import type { ReactElement } from 'react';

/** Text that someone typed or a till sent: whole, with its line breaks, and in its own direction. */
export function UserText({ children, block }: { children: string | null; block?: boolean }): ReactElement {
  return (
    <span
      dir="auto"
      style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere', display: block ? 'block' : undefined }}
    >
      {children}
    </span>
  );
}
