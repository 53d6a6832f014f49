import type { IntegrationKey, IntegrationKeyList, NewIntegrationKey } from '@owner-dashboard/shared';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../components/ConfirmButton';
import { Copyable } from '../components/Copyable';
import { DataTable } from '../components/DataTable';
import { DialogButton } from '../components/DialogButton';
import { FormDialog } from '../components/form/FormDialog';
import { TextInput } from '../components/form/inputs';
import { Loaded } from '../components/Loaded';
import { NoticeDialog } from '../components/NoticeDialog';
import { Page } from '../components/Section';
import { Time } from '../components/Time';
import { TimeChip } from '../components/TimeChip';
import { UserText } from '../components/UserText';
import { useResource } from '../hooks/server';
import { post } from '../services/api';

function NewKeyDialog(): ReactElement {
  const shownOnce = ({ key, address }: NewIntegrationKey): ReactElement => (
    <NoticeDialog title="Copy the key now">
      <Typography>
        It is shown only once. The system sends it as “Authorization: Bearer KEY” when it posts records.
      </Typography>
      <Copyable label="Integration key" value={key} />
      <Copyable label="Address for sales" value={`${address}/records/sales`} />
    </NoticeDialog>
  );
  return (
    <FormDialog
      title="New integration key"
      submitLabel="Make key"
      initial={{ name: '' }}
      send={(body: { name: string }) => post<NewIntegrationKey>('/integration-keys', body)}
      next={shownOnce}
    >
      <TextInput name="name" label="Name" hint="The system that will use it, such as Tills." autoFocus />
    </FormDialog>
  );
}

function lastRefusal({ lastRefusal: refusal }: IntegrationKey): ReactElement | string {
  if (!refusal) return 'None';
  return (
    <>
      <Time at={refusal.at} />
      <Typography variant="body2" color="error">
        <UserText>{refusal.message}</UserText>
      </Typography>
    </>
  );
}

function revoke(key: IntegrationKey): ReactElement {
  if (key.revokedAt) return <TimeChip what="Revoked" at={key.revokedAt} />;
  return (
    <ConfirmButton
      label="Revoke"
      question="Revoke this key?"
      send={() => post(`/integration-keys/${key.id}/revoke`)}
    >
      Records sent with <UserText>{key.name}</UserText> will be refused from now on. Those already received
      stay.
    </ConfirmButton>
  );
}

export function KeysPage(): ReactElement {
  const query = useResource<IntegrationKeyList>('/integration-keys');
  return (
    <Page
      title="Integration keys"
      intro="A key lets the restaurant system send sales, costs and inbox items as they happen. It cannot read any figures."
      action={
        <DialogButton variant="contained" dialog={<NewKeyDialog />}>
          New key
        </DialogButton>
      }
    >
      <Loaded query={query}>
        {({ keys }) => (
          <DataTable
            label="Integration keys"
            rows={keys}
            columns={{
              Name: (key) => key.name,
              Made: (key) => <Time at={key.createdAt} />,
              'Last success': (key) => <Time at={key.lastSuccessAt} />,
              'Last refusal': lastRefusal,
            }}
            actions={revoke}
            empty="No keys yet. Make one for each system that sends records."
          />
        )}
      </Loaded>
    </Page>
  );
}
