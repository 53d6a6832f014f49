import type { ImportPreview, ImportRefusal, ImportRequest } from '@owner-dashboard/shared';
import { Alert, Button, Card, LinearProgress, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Failure } from '../../components/Failure';
import { UserText } from '../../components/UserText';
import { useAction } from '../../hooks/server';
import { api, refusalOf } from '../../services/api';
import { counted } from '../../services/format';
import { NO_ANSWERS, toOptions, type Answers } from './answers';
import { Questions } from './Questions';
import { Summary } from './Summary';

interface Props {
  uploadId: string;
  fileName: string;
  onClose(): void;
}

/** Shows what an uploaded file would do, and offers Import only for the answers that were previewed. */
export function Review({ uploadId, fileName, onClose }: Props): ReactElement {
  const form = useForm({ defaultValues: NO_ANSWERS });
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [showAll, setShowAll] = useState(false);
  // Both routes read the whole file before they answer, which can take minutes.
  const send = async <Reply,>(path: string, given: Answers): Promise<Reply> => {
    const request: ImportRequest = { uploadId, options: toOptions(given) };
    return (await api.post<Reply>(path, request, { timeout: 0 })).data;
  };
  const preview = useMutation({
    mutationFn: (given: Answers) => send<ImportPreview>('/imports/preview', given),
  });
  const { mutate: check } = preview;
  useEffect(() => check(answers), [check, answers]);
  const store = (): Promise<void> => send('/imports', answers).then(onClose);
  const start = useAction(store);

  const refusal = refusalOf<ImportRefusal>(preview.error);
  const read = preview.data ?? refusal;
  const ready = !form.formState.isDirty && preview.data;
  const recheck = form.handleSubmit((given) => {
    form.reset(given);
    start.reset();
    setAnswers(given);
  });

  return (
    <Card component="form" aria-label="Preview" onSubmit={recheck} sx={{ p: 3 }}>
      <Stack spacing={2.5}>
        <div>
          <Typography variant="h2">
            <UserText>{fileName}</UserText>
          </Typography>
          <Typography variant="body2" color="textSecondary">
            Nothing is stored until you choose Import.
          </Typography>
        </div>
        {preview.isPending && <LinearProgress aria-label="Checking the file" />}
        {refusal?.needs ? (
          <Alert severity="warning">
            <UserText>{refusal.message}</UserText>
          </Alert>
        ) : (
          <Failure error={preview.error} />
        )}
        {preview.data && <Summary summary={preview.data} />}
        {!preview.isPending && (
          <FormProvider {...form}>
            <Questions
              all={showAll}
              need={refusal?.needs}
              answers={answers}
              headers={read?.headers ?? []}
              columns={read?.columns ?? {}}
            />
          </FormProvider>
        )}
        <Failure error={start.error} />
        <Stack direction="row" sx={{ gap: 1, justifyContent: 'flex-end', flexWrap: 'wrap' }}>
          {!showAll && (
            <Button onClick={() => setShowAll(true)} sx={{ mr: 'auto' }}>
              Change how it is read
            </Button>
          )}
          <Button color="inherit" disabled={start.isPending} onClick={onClose}>
            Cancel
          </Button>
          {!ready && (
            <Button type="submit" variant="contained" loading={preview.isPending}>
              Check again
            </Button>
          )}
          {ready && ready.removed === 0 && (
            <Button variant="contained" loading={start.isPending} onClick={() => start.mutate()}>
              Import
            </Button>
          )}
          {ready && ready.removed > 0 && (
            <ConfirmButton
              label="Replace and import"
              question="Replace stored sales?"
              variant="contained"
              send={store}
            >
              This takes away {counted(ready.removed, 'stored sale')} for the file’s branches and days, and
              stores the file’s in their place.
            </ConfirmButton>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}
