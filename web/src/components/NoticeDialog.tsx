import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useShowDialog } from '../context/DialogContext';

/** Shows something that cannot be shown again, so only its button closes it. */
export function NoticeDialog({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const show = useShowDialog();
  return (
    <Dialog open>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>{children}</Stack>
      </DialogContent>
      <DialogActions>
        <Button variant="contained" onClick={() => show(null)}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  );
}
