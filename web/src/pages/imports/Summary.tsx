import { IMPORT_FIELDS, type ImportSummary } from '@owner-dashboard/shared';
import { Alert, Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Facts } from '../../components/Facts';
import { UserText } from '../../components/UserText';
import { counted, dateRangeText, format } from '../../services/format';
import { FIELD_LABELS } from './answers';

export function salesText({ added, updated, unchanged, removed }: ImportSummary): string {
  const others = Object.entries({ changed: updated, 'already stored': unchanged, replaced: removed }).filter(
    ([, count]) => count > 0,
  );
  return [
    `${format.number(added)} new`,
    ...others.map(([what, count]) => `${format.number(count)} ${what}`),
  ].join(', ');
}

export function Summary({ summary }: { summary: ImportSummary }): ReactElement {
  const columns = IMPORT_FIELDS.flatMap((field) => {
    const header = summary.columns[field];
    return header ? [[FIELD_LABELS[field], header] as const] : [];
  });
  return (
    <>
      <Box sx={{ display: 'grid', gap: 3, alignItems: 'start', gridTemplateColumns: { lg: '1fr 1fr' } }}>
        <Stack spacing={1}>
          <Typography variant="h3">What the file holds</Typography>
          <Facts
            facts={[
              ['Total', format.money(summary.takings)],
              ['Dates', dateRangeText(summary.firstDay, summary.lastDay)],
              ['Sales', salesText(summary)],
              ['Not sales, so skipped', counted(summary.skipped, 'row')],
              ['Branches', summary.branches.join(', ')],
              ['New branches', summary.newBranches.join(', ') || 'None'],
            ]}
          />
        </Stack>
        <Stack spacing={1}>
          <Typography variant="h3">Columns used</Typography>
          <Facts facts={columns} />
        </Stack>
      </Box>
      {summary.notes.length > 0 && (
        <Alert severity="info" role="note">
          <UserText>{summary.notes.join('\n')}</UserText>
        </Alert>
      )}
    </>
  );
}
