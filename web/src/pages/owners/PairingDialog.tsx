import type { DeviceList, PairingCode, StaffMember } from '@owner-dashboard/shared';
import { Alert, Typography } from '@mui/material';
import { useEffect, type ReactElement } from 'react';
import { Copyable } from '../../components/Copyable';
import { NoticeDialog } from '../../components/NoticeDialog';
import { QrCode } from '../../components/QrCode';
import { Time } from '../../components/Time';
import { UserText } from '../../components/UserText';
import { useCompany } from '../../context/CompanyContext';
import { useResource } from '../../hooks/server';
import { queryClient } from '../../services/api';

const isLoopback = (address: string): boolean =>
  /^(localhost|127\.0\.0\.1|\[::1\])$/.test(new URL(address).hostname);

function Code({ owner, pairing }: { owner: StaffMember; pairing: PairingCode }): ReactElement {
  const { clockLead } = useCompany();
  const { data, dataUpdatedAt } = useResource<DeviceList>('/devices', { poll: () => 2000 });
  const paired = data?.devices.find(({ id }) => id === pairing.deviceId)?.name;
  useEffect(() => {
    if (paired) void queryClient.invalidateQueries({ queryKey: ['/staff'] });
  }, [paired]);

  if (paired) {
    return (
      <Alert severity="success">
        <UserText>{paired}</UserText> is paired. <UserText>{owner.name}</UserText> can now sign in with their
        PIN.
      </Alert>
    );
  }
  if (dataUpdatedAt + clockLead > Date.parse(pairing.expiresAt))
    return <Alert severity="warning">This code has expired. Close this and choose Pair a phone again.</Alert>;
  return (
    <>
      <Typography>
        <UserText>{owner.name}</UserText> scans this in the app, or types the address and code. It works once,
        until <Time at={pairing.expiresAt} />.
      </Typography>
      <QrCode label="Pairing QR code" image={pairing.qr} />
      <Copyable label="Server address" value={pairing.address} />
      <Copyable label="Pairing code" value={pairing.code} />
      {isLoopback(pairing.address) && (
        <Alert severity="info">
          This address works only on this computer. A real phone needs the server started with its public
          address and certificate.
        </Alert>
      )}
    </>
  );
}

export function PairingDialog(props: { owner: StaffMember; pairing: PairingCode }): ReactElement {
  return (
    <NoticeDialog title="Pair a phone">
      <Code {...props} />
    </NoticeDialog>
  );
}
