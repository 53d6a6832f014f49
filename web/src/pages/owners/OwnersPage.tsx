import type { PairingCode, StaffList, StaffMember } from '@owner-dashboard/shared';
import { Button, Chip, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DataTable } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { Failure } from '../../components/Failure';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Section';
import { Time } from '../../components/Time';
import { UserText } from '../../components/UserText';
import { useShowDialog } from '../../context/DialogContext';
import { useAction, useResource } from '../../hooks/server';
import { post } from '../../services/api';
import { counted } from '../../services/format';
import { AddOwnerDialog, AuthenticatorDialog, NewPinDialog } from './ownerDialogs';
import { PairingDialog } from './PairingDialog';

function status({ active, locked, lockedUntil, phones }: StaffMember): ReactElement {
  if (!active) return <Chip label="Deactivated" />;
  if (!locked) return <Chip color="success" label={`Active · ${counted(phones, 'phone')}`} />;
  return (
    <Typography variant="body2" color="error">
      Locked until {lockedUntil ? <Time at={lockedUntil} /> : 'given a new PIN'}
    </Typography>
  );
}

export function OwnersPage(): ReactElement {
  const query = useResource<StaffList>('/staff');
  const show = useShowDialog();
  const issue = useAction(({ id }: StaffMember) => post<PairingCode>('/pairing-codes', { staffId: id }));
  const pair = (owner: StaffMember): void =>
    issue.mutate(owner, { onSuccess: (pairing) => show(<PairingDialog owner={owner} pairing={pairing} />) });

  const actions = (owner: StaffMember): ReactElement =>
    owner.active ? (
      <>
        <Button
          variant="outlined"
          loading={issue.isPending && issue.variables.id === owner.id}
          onClick={() => pair(owner)}
          sx={{ mr: 1 }}
        >
          Pair a phone
        </Button>
        <DialogButton dialog={<NewPinDialog owner={owner} />}>New PIN</DialogButton>
        <DialogButton dialog={<AuthenticatorDialog owner={owner} />}>Authenticator</DialogButton>
        <ConfirmButton
          label="Deactivate"
          question="Deactivate this owner?"
          send={() => post(`/staff/${owner.id}/deactivate`)}
        >
          <UserText>{owner.name}</UserText> will lose access, and all their phones will be signed out.
        </ConfirmButton>
      </>
    ) : (
      <ConfirmButton
        label="Activate"
        question="Activate this owner?"
        color="primary"
        send={() => post(`/staff/${owner.id}/activate`)}
      >
        <UserText>{owner.name}</UserText> will be able to pair a phone again and sign in with their PIN.
      </ConfirmButton>
    );

  return (
    <Page
      title="Owners"
      intro="The people who may see the company’s figures. Each needs a paired phone and their PIN."
      action={
        <DialogButton variant="contained" dialog={<AddOwnerDialog />}>
          Add owner
        </DialogButton>
      }
    >
      <Failure error={issue.error} />
      <Loaded query={query}>
        {({ staff }) => (
          <DataTable
            label="Owners"
            rows={staff}
            columns={{
              Name: (owner) => owner.name,
              Status: status,
              'Signs in with': (owner) => (owner.authenticator ? 'PIN and authenticator' : 'PIN'),
            }}
            actions={actions}
            empty="No owners yet. Add one, then pair their phone."
          />
        )}
      </Loaded>
    </Page>
  );
}
