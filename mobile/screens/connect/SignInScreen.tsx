import { hostOf } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { useGate } from '../../context/GateContext';
import { useLocale, useText } from '../../context/LocaleContext';
import { connectText } from '../../i18n/connect';
import { DisconnectButton } from './DisconnectButton';
import { GatePage, useIsShort } from './GatePage';
import { SignInPad } from './SignInPad';

export function SignInScreen(): ReactElement {
  const { pairing, needsOtp } = useGate().gate;
  const text = useText(connectText);
  const { format } = useLocale();
  const server = pairing ? format.phrases(pairing.companyName, hostOf(pairing.serverUrl)) : undefined;
  return (
    <GatePage title={needsOtp ? text.otpTitle : text.pinTitle} hint={needsOtp ? text.otpHint : server}>
      <SignInPad compact={useIsShort()} />
      <DisconnectButton quiet />
    </GatePage>
  );
}
