import {
  PIN_LENGTH,
  toLatinDigits,
  type NewPinRequest,
  type NewStaff,
  type NewStaffRequest,
  type StaffMember,
} from '@owner-dashboard/shared';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Copyable } from '../../components/Copyable';
import { FormDialog } from '../../components/form/FormDialog';
import { CheckInput, SelectInput, TextInput } from '../../components/form/inputs';
import { NoticeDialog } from '../../components/NoticeDialog';
import { QrCode } from '../../components/QrCode';
import { UserText } from '../../components/UserText';
import { post } from '../../services/api';

const { min, max } = PIN_LENGTH;
const PIN = new RegExp(`^\\d{${min},${max}}$`);

/** Not masked: Head Office has to pass it on, and a browser would offer to save it as its own password. */
function PinInput({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  return (
    <TextInput
      name="pin"
      label="PIN"
      hint={`${min} to ${max} digits. Give it to the owner yourself: it cannot be shown again.`}
      check={(pin) => PIN.test(toLatinDigits(pin)) || `Use ${min} to ${max} digits.`}
      html={{ inputMode: 'numeric' }}
      autoFocus={autoFocus}
    />
  );
}

function enrolment({ otpauthQr, otpSecret }: NewStaff): ReactElement | null {
  if (!otpauthQr || !otpSecret) return null;
  return (
    <NoticeDialog title="Set up the authenticator">
      <Typography>
        Have the owner scan this with their authenticator app now. It is shown only once.
      </Typography>
      <QrCode label="Authenticator QR code" image={otpauthQr} />
      <Copyable label="Or type this key" value={otpSecret} />
    </NoticeDialog>
  );
}

export function AddOwnerDialog(): ReactElement {
  return (
    <FormDialog
      title="Add an owner"
      initial={{ name: '', pin: '', authenticator: false }}
      send={(owner: NewStaffRequest) => post<NewStaff>('/staff', owner)}
      next={enrolment}
    >
      <TextInput name="name" label="Name" autoFocus />
      <PinInput />
      <CheckInput name="authenticator" label="Also require an authenticator code" />
    </FormDialog>
  );
}

export function NewPinDialog({ owner }: { owner: StaffMember }): ReactElement {
  return (
    <FormDialog
      title="Set a new PIN"
      initial={{ pin: '' }}
      send={(body: NewPinRequest) => post(`/staff/${owner.id}/pin`, body)}
    >
      <Typography>
        <UserText>{owner.name}</UserText> will have to sign in again with the new PIN. Any lock is lifted.
      </Typography>
      <PinInput autoFocus />
    </FormDialog>
  );
}

export function AuthenticatorDialog({ owner }: { owner: StaffMember }): ReactElement {
  const send = ({ change }: { change: string }): Promise<NewStaff> =>
    post(`/staff/${owner.id}/authenticator`, { required: change === 'enrol' });
  return (
    <FormDialog
      title={owner.authenticator ? 'Change the authenticator?' : 'Require an authenticator?'}
      submitLabel="Continue"
      initial={{ change: 'enrol' }}
      send={send}
      next={enrolment}
    >
      <Typography>
        With a new authenticator, <UserText>{owner.name}</UserText> cannot sign in until they have scanned the
        QR code shown next. Have them with you.
      </Typography>
      {owner.authenticator && (
        <SelectInput
          name="change"
          label="Change"
          choices={[
            ['enrol', 'Replace it with a new one'],
            ['remove', 'Stop requiring it'],
          ]}
        />
      )}
    </FormDialog>
  );
}
