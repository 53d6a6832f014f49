import { MAX_IMPORT_BYTES, type ImportUpload } from '@owner-dashboard/shared';
import { LinearProgress } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Failure } from '../../components/Failure';
import { FileButton } from '../../components/FileButton';
import { Page } from '../../components/Section';
import { useAction } from '../../hooks/server';
import { api } from '../../services/api';
import { History } from './History';
import { Review } from './Review';

export function ImportsPage(): ReactElement {
  const [percent, setPercent] = useState(0);
  const upload = useAction(async (file: File) => {
    if (file.size > MAX_IMPORT_BYTES)
      throw new Error(`A file can be at most ${MAX_IMPORT_BYTES / 2 ** 20} MB. Export fewer days at a time.`);
    setPercent(0);
    const reply = await api.post<ImportUpload>('/imports/uploads', file, {
      params: { name: file.name },
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => setPercent(progress * 100),
    });
    return reply.data.id;
  });
  return (
    <Page
      title="Till exports"
      intro="Import a CSV or Excel (.xlsx) file with a row for each sale or each item. Importing the same days again never doubles a sale."
      action={
        <FileButton
          variant="contained"
          accept=".csv,.tsv,.txt,.xlsx"
          loading={upload.isPending}
          onFile={upload.mutate}
        >
          Choose a file
        </FileButton>
      }
    >
      {upload.isPending && <LinearProgress aria-label="Uploading" variant="determinate" value={percent} />}
      <Failure error={upload.error} />
      {upload.isSuccess && (
        <Review
          key={upload.data}
          uploadId={upload.data}
          fileName={upload.variables.name}
          onClose={upload.reset}
        />
      )}
      <History />
    </Page>
  );
}
