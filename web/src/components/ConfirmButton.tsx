import { Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { DialogButton } from './DialogButton';
import { FormDialog } from './form/FormDialog';

interface Props {
  label: string;
  question: string;
  /** What will happen. */
  children: ReactNode;
  send(): Promise<unknown>;
  color?: 'error' | 'success' | 'primary';
  variant?: 'text' | 'outlined' | 'contained';
}

/** A button that asks before it acts. */
export function ConfirmButton({
  label,
  question,
  children,
  send,
  color = 'error',
  variant,
}: Props): ReactElement {
  const dialog = (
    <FormDialog title={question} submitLabel={label} color={color} initial={{}} send={send}>
      <Typography component="div">{children}</Typography>
    </FormDialog>
  );
  return (
    <DialogButton color={color} variant={variant} dialog={dialog}>
      {label}
    </DialogButton>
  );
}
