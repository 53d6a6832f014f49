import type { ReactElement } from 'react';
import { format } from '../services/format';

export function Money({ riyals }: { riyals: number }): ReactElement {
  return <b style={{ whiteSpace: 'nowrap' }}>{format.money(riyals)}</b>;
}
