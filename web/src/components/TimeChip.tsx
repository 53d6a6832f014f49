import { Chip, type ChipProps } from '@mui/material';
import type { ReactElement } from 'react';
import { Time } from './Time';

interface Props extends Pick<ChipProps, 'color'> {
  what: string;
  at: string | null;
}

/** What was done and when: "Revoked 6 Jan 2027, 13:05". */
export function TimeChip({ what, at, color }: Props): ReactElement {
  const label = (
    <>
      {what} <Time at={at} />
    </>
  );
  return <Chip color={color} label={label} />;
}
