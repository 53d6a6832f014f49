import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';
import { messageOf } from '../services/api';

export function Failure({
  error,
  retry,
}: {
  error: Error | null;
  retry?: () => unknown;
}): ReactElement | null {
  if (!error) return null;
  const action = retry && (
    <Button color="inherit" onClick={() => retry()}>
      Try again
    </Button>
  );
  return (
    <Alert severity="error" action={action} sx={{ alignItems: 'center', overflowWrap: 'anywhere' }}>
      {messageOf(error)}
    </Alert>
  );
}
