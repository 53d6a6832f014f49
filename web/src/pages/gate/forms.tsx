import { COMPANY_LIMITS, type OfficeSignInRequest, type SetUpRequest } from '@owner-dashboard/shared';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { NewPasswordInputs, TextInput, TimeZoneInput } from '../../components/form/inputs';
import { post } from '../../services/api';
import { GateCard, GateForm } from './GateCard';

const FIRST_TIME_ZONE = 'Asia/Qatar';

export function SignIn({ lapsed }: { lapsed: boolean }): ReactElement {
  const intro = lapsed
    ? 'Your session has ended. Sign in to carry on where you were.'
    : 'Sign in to run the owners’ dashboard.';
  return (
    <GateCard title="Head Office" intro={intro}>
      <GateForm
        submitLabel="Sign in"
        initial={{ email: '', password: '' }}
        send={(login: OfficeSignInRequest) => post('/session', login)}
      >
        <TextInput name="email" label="E-mail" type="email" autoComplete="username" autoFocus />
        <TextInput name="password" label="Password" type="password" autoComplete="current-password" />
      </GateForm>
      <Typography variant="body2" color="textSecondary">
        Forgotten the password? Whoever runs the server can reset it from the command line.
      </Typography>
    </GateCard>
  );
}

export function SetUp(): ReactElement {
  const token = /^\/setup=(.+)/.exec(useLocation().pathname)?.[1];
  if (!token) {
    return (
      <GateCard
        title="This server has no company yet"
        intro="Open the set-up link that the server printed when it started. It ends in #setup= and a long code."
      />
    );
  }
  const send = ({ companyName, timeZone, email, password }: Omit<SetUpRequest, 'token'>): Promise<void> =>
    post('/setup', { token, companyName, timeZone, email, password });
  const initial = { companyName: '', timeZone: FIRST_TIME_ZONE, email: '', password: '', repeated: '' };
  return (
    <GateCard
      title="Set up your company"
      intro="You will sign in to Head Office with this e-mail and password."
    >
      <GateForm submitLabel="Create company" initial={initial} send={send}>
        <TextInput name="companyName" label="Company name" maxLength={COMPANY_LIMITS.nameLength} autoFocus />
        <TimeZoneInput current={FIRST_TIME_ZONE} />
        <TextInput name="email" label="E-mail" type="email" autoComplete="username" />
        <NewPasswordInputs name="password" label="Password" />
      </GateForm>
    </GateCard>
  );
}
