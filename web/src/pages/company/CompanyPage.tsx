import {
  COMPANY_LIMITS,
  type CompanyChange,
  type NewPasswordRequest,
  type OfficeCompany,
} from '@owner-dashboard/shared';
import { Box, Card, Divider, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DialogButton } from '../../components/DialogButton';
import { Failure } from '../../components/Failure';
import { FileButton } from '../../components/FileButton';
import { FormDialog } from '../../components/form/FormDialog';
import { NewPasswordInputs, TextInput, TimeZoneInput } from '../../components/form/inputs';
import { Loaded } from '../../components/Loaded';
import { Logo } from '../../components/Logo';
import { NoticeDialog } from '../../components/NoticeDialog';
import { Page } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { useAction, useResource } from '../../hooks/server';
import { api, post } from '../../services/api';
import { shrinkLogo } from './logo';

const change = (body: CompanyChange): Promise<unknown> => api.patch('/company', body);

function Setting({
  label,
  value,
  children,
}: {
  label: string;
  value: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack direction="row" sx={{ px: 3, py: 2, gap: 2, alignItems: 'center', flexWrap: 'wrap' }}>
      <Typography color="textSecondary" sx={{ width: 120 }}>
        {label}
      </Typography>
      <Box sx={{ flex: '1 1 160px' }}>{value}</Box>
      {children}
    </Stack>
  );
}

function PasswordDialog(): ReactElement {
  const send = ({ currentPassword, newPassword }: NewPasswordRequest): Promise<void> =>
    post('/password', { currentPassword, newPassword });
  const initial = { currentPassword: '', newPassword: '', repeated: '' };
  const changed = (): ReactElement => (
    <NoticeDialog title="Password changed">
      <Typography>Every other browser has been signed out.</Typography>
    </NoticeDialog>
  );
  return (
    <FormDialog title="Change the password" initial={initial} send={send} next={changed}>
      <TextInput
        name="currentPassword"
        label="Current password"
        type="password"
        autoComplete="current-password"
        autoFocus
      />
      <NewPasswordInputs name="newPassword" label="New password" />
    </FormDialog>
  );
}

function Settings({ name, logo, timeZone, hasSales }: OfficeCompany): ReactElement {
  const upload = useAction(async (file: File) => change({ logo: await shrinkLogo(file) }));
  const rename = (
    <FormDialog title="Rename the company" initial={{ name }} send={change}>
      <TextInput name="name" label="Name" maxLength={COMPANY_LIMITS.nameLength} autoFocus />
    </FormDialog>
  );
  const rezone = (
    <FormDialog
      title="Change the time zone"
      initial={{ timeZone }}
      send={(body) => api.put('/company/time-zone', body)}
    >
      <TimeZoneInput current={timeZone} />
    </FormDialog>
  );
  return (
    <>
      <Failure error={upload.error} />
      <Card>
        <Stack divider={<Divider />}>
          <Setting label="Name" value={<UserText>{name}</UserText>}>
            <DialogButton dialog={rename}>Rename</DialogButton>
          </Setting>
          <Setting label="Logo" value={<Logo logo={logo} size={72} />}>
            {logo && (
              <ConfirmButton label="Remove" question="Remove the logo?" send={() => change({ logo: null })}>
                Phones will show the app’s own mark instead.
              </ConfirmButton>
            )}
            <FileButton accept="image/png,image/jpeg" loading={upload.isPending} onFile={upload.mutate}>
              Choose a picture
            </FileButton>
          </Setting>
          <Setting
            label="Time zone"
            value={hasSales ? `${timeZone} (fixed, now that there are sales)` : timeZone}
          >
            {!hasSales && <DialogButton dialog={rezone}>Change time zone</DialogButton>}
          </Setting>
          <Setting label="Password" value="For signing in to Head Office">
            <DialogButton dialog={<PasswordDialog />}>Change password</DialogButton>
          </Setting>
        </Stack>
      </Card>
    </>
  );
}

export function CompanyPage(): ReactElement {
  const query = useResource<OfficeCompany>('/company');
  return (
    <Page
      title="Company"
      intro="Phones show the name and logo. Every time in Head Office is in the company’s time zone."
    >
      <Loaded query={query}>{(company) => <Settings {...company} />}</Loaded>
    </Page>
  );
}
