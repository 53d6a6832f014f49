import type { DeviceList, PairedDevice } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DataTable } from '../../components/DataTable';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Section';
import { Time } from '../../components/Time';
import { TimeChip } from '../../components/TimeChip';
import { UserText } from '../../components/UserText';
import { useResource } from '../../hooks/server';
import { post } from '../../services/api';

function signOut(phone: PairedDevice): ReactElement {
  if (phone.revokedAt) return <TimeChip what="Signed out" at={phone.revokedAt} />;
  return (
    <ConfirmButton
      label="Sign out"
      question="Sign this phone out?"
      send={() => post(`/devices/${phone.id}/revoke`)}
    >
      <UserText>{phone.name}</UserText> loses access now, and wipes its figures when it next reaches the
      server. <UserText>{phone.staffName}</UserText> will need a new pairing code to use it again.
    </ConfirmButton>
  );
}

export function PhonesPage(): ReactElement {
  const query = useResource<DeviceList>('/devices');
  return (
    <Page title="Phones" intro="Every paired phone. Sign one out as soon as it is lost or changes hands.">
      <Loaded query={query}>
        {({ devices }) => (
          <DataTable
            label="Phones"
            rows={devices}
            columns={{
              Phone: (phone) => phone.name,
              Owner: (phone) => phone.staffName,
              Paired: (phone) => <Time at={phone.pairedAt} />,
              'Last seen': (phone) => <Time at={phone.lastSeenAt} />,
            }}
            actions={signOut}
            empty="No phones yet. Go to Owners and choose Pair a phone."
          />
        )}
      </Loaded>
    </Page>
  );
}
