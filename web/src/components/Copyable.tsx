import { Button, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { MONOSPACE } from '../theme';

export function Copyable({ label, value }: { label: string; value: string }): ReactElement {
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(value) });
  const endAdornment = <Button onClick={() => copy.mutate()}>{copy.isSuccess ? 'Copied' : 'Copy'}</Button>;
  return (
    <TextField
      label={label}
      value={value}
      multiline
      helperText={copy.isError && 'The browser would not copy it. Select the text and copy it yourself.'}
      slotProps={{ input: { readOnly: true, endAdornment, sx: { fontFamily: MONOSPACE } } }}
    />
  );
}
