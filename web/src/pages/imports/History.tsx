import type { ImportHistory, ImportRun } from '@owner-dashboard/shared';
import { Chip, LinearProgress, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DataTable } from '../../components/DataTable';
import { Loaded } from '../../components/Loaded';
import { Money } from '../../components/Money';
import { Section } from '../../components/Section';
import { Time } from '../../components/Time';
import { UserText } from '../../components/UserText';
import { usePages } from '../../hooks/server';
import { post } from '../../services/api';
import { dateRangeText } from '../../services/format';
import { salesText } from './Summary';

const isBusy = ({ state }: ImportRun): boolean => state === 'running' || state === 'undoing';

function status({ state, percent }: ImportRun): ReactElement {
  if (state === 'finished') return <Chip color="success" label="Imported" />;
  if (state === 'undone') return <Chip label="Undone" />;
  if (state === 'unfinished') {
    return (
      <Typography variant="body2" color="error">
        Stopped part of the way. Import the file again, or undo it.
      </Typography>
    );
  }
  const label = state === 'running' ? 'Importing' : 'Undoing';
  return (
    <>
      {label}, {Math.floor(percent)}%
      <LinearProgress aria-label={label} variant="determinate" value={percent} />
    </>
  );
}

function undo(run: ImportRun): ReactElement | null {
  if (isBusy(run) || run.state === 'undone') return null;
  return (
    <ConfirmButton label="Undo" question="Undo this import?" send={() => post(`/imports/${run.id}/undo`)}>
      The sales that <UserText>{run.fileName}</UserText> brought in will leave every figure, and any that it
      replaced or changed will come back as they were. You can import the file again later.
    </ConfirmButton>
  );
}

export function History(): ReactElement {
  const query = usePages('/imports', (page: ImportHistory) => page.imports, {
    poll: (runs) => (runs.some(isBusy) ? 1000 : undefined),
  });
  return (
    <Section title="Earlier imports">
      <Loaded query={query}>
        {(runs) => (
          <DataTable
            label="Earlier imports"
            rows={runs}
            columns={{
              File: (run) => run.fileName,
              Started: (run) => <Time at={run.startedAt} />,
              Dates: ({ summary }) => dateRangeText(summary.firstDay, summary.lastDay),
              Sales: ({ summary }) => salesText(summary),
              Total: ({ summary }) => <Money riyals={summary.takings} />,
              Status: status,
            }}
            actions={undo}
            empty="Nothing imported yet. Export your sales from the till system, then choose the file."
          />
        )}
      </Loaded>
    </Section>
  );
}
