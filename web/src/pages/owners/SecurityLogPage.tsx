import type { SecurityLogPage as LogPage } from '@owner-dashboard/shared';
import { Chip } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable } from '../../components/DataTable';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Section';
import { Time } from '../../components/Time';
import { usePages } from '../../hooks/server';

export function SecurityLogPage(): ReactElement {
  const query = usePages('/security-log', (page: LogPage) => page.events);
  return (
    <Page title="Security log" intro="Pairings, sign-ins, failures, lockouts and sign-outs, newest first.">
      <Loaded query={query}>
        {(events) => (
          <DataTable
            label="Security log"
            rows={events}
            columns={{
              When: (event) => <Time at={event.at} />,
              What: (event) => (event.warning ? <Chip color="error" label={event.summary} /> : event.summary),
              Owner: (event) => event.staffName,
              'Phone or key': (event) => event.deviceName,
              'Network address': (event) => event.address,
            }}
            empty="Nothing has happened yet."
          />
        )}
      </Loaded>
    </Page>
  );
}
