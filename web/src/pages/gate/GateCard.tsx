import { Button, Card, Dialog, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { Failure } from '../../components/Failure';
import { Logo } from '../../components/Logo';
import { useAction } from '../../hooks/server';

export function GateCard({
  title,
  intro,
  children,
}: {
  title: string;
  intro: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Dialog
      open
      fullScreen
      transitionDuration={0}
      aria-labelledby="gate-title"
      slotProps={{ paper: { sx: { bgcolor: 'background.default', p: 2 } } }}
    >
      <Card sx={{ m: 'auto', p: 4, width: '100%', maxWidth: 460, flexShrink: 0 }}>
        <Stack spacing={1.5}>
          <Logo logo={null} size={48} />
          <Typography id="gate-title" variant="h1">
            {title}
          </Typography>
          <Typography color="textSecondary">{intro}</Typography>
          {children}
        </Stack>
      </Card>
    </Dialog>
  );
}

interface FormProps<Values> {
  submitLabel: string;
  initial: DefaultValues<Values>;
  send(values: Values): Promise<unknown>;
  children: ReactNode;
}

export function GateForm<Values extends FieldValues>({
  submitLabel,
  initial,
  send,
  children,
}: FormProps<Values>): ReactElement {
  const form = useForm<Values>({ defaultValues: initial });
  const enter = useAction(send);
  return (
    <Stack
      component="form"
      noValidate
      spacing={2.5}
      sx={{ pt: 2 }}
      onSubmit={form.handleSubmit((values) => enter.mutate(values))}
    >
      <FormProvider {...form}>{children}</FormProvider>
      <Failure error={enter.error} />
      <Button type="submit" variant="contained" loading={enter.isPending}>
        {submitLabel}
      </Button>
    </Stack>
  );
}
