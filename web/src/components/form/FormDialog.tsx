import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, Typography } from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useShowDialog } from '../../context/DialogContext';
import { useAction } from '../../hooks/server';
import { Failure } from '../Failure';

interface Props<Values, Reply> {
  title: string;
  submitLabel?: string;
  color?: 'error' | 'success' | 'primary';
  initial: DefaultValues<Values>;
  send(values: Values): Promise<Reply>;
  /** A dialog to show once it has been saved. */
  next?(reply: Reply): ReactNode;
  children: ReactNode;
}

/** Stays open until the save has worked, and asks before it drops any typing. */
export function FormDialog<Values extends FieldValues, Reply>(props: Props<Values, Reply>): ReactElement {
  const { title, submitLabel = 'Save', color, initial, send, next, children } = props;
  const show = useShowDialog();
  const form = useForm<Values>({ defaultValues: initial });
  const save = useAction(send);
  const [leaving, setLeaving] = useState(false);
  const { isDirty } = form.formState;

  const leave = (): void => {
    if (save.isPending) return;
    if (isDirty) setLeaving(true);
    else show(null);
  };
  const submit = form.handleSubmit((values) => {
    if (!save.isPending) save.mutate(values, { onSuccess: (reply) => show(next?.(reply) ?? null) });
  });

  return (
    <Dialog open onClose={leave}>
      <Stack component="form" noValidate onSubmit={submit} sx={{ minHeight: 0 }}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <Stack spacing={2.5} sx={{ pt: 1 }}>
            <FormProvider {...form}>{children}</FormProvider>
          </Stack>
        </DialogContent>
        <Stack sx={{ px: 3 }}>
          <Failure error={save.error} />
        </Stack>
        {leaving ? (
          <DialogActions key="leaving">
            <Typography role="alert" sx={{ flex: 1 }}>
              Discard what you typed?
            </Typography>
            <Button autoFocus onClick={() => setLeaving(false)}>
              Keep editing
            </Button>
            <Button color="error" onClick={() => show(null)}>
              Discard
            </Button>
          </DialogActions>
        ) : (
          <DialogActions>
            <Button color="inherit" onClick={leave}>
              Cancel
            </Button>
            <Button type="submit" variant="contained" color={color} loading={save.isPending}>
              {submitLabel}
            </Button>
          </DialogActions>
        )}
      </Stack>
    </Dialog>
  );
}
