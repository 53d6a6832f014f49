import { Button, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { useShowDialog } from '../context/DialogContext';

/** The dialog keeps the props it was opened with, so a list that refreshes behind it cannot change its subject. */
export function DialogButton({ dialog, ...button }: ButtonProps & { dialog: ReactElement }): ReactElement {
  const show = useShowDialog();
  return <Button {...button} onClick={() => show(dialog)} />;
}
