import { Card, Typography } from '@mui/material';
import type { ReactElement } from 'react';

export function Empty({ children }: { children: string }): ReactElement {
  return (
    <Card sx={{ px: 3, py: 6, textAlign: 'center' }}>
      <Typography color="textSecondary">{children}</Typography>
    </Card>
  );
}
