import type { ReactElement } from 'react';
import { useCompany } from '../context/CompanyContext';

export function Time({ at }: { at: string | null }): ReactElement {
  const { timeText } = useCompany();
  if (!at) return <>None yet</>;
  return (
    <time dateTime={at} style={{ whiteSpace: 'nowrap' }}>
      {timeText(at)}
    </time>
  );
}
