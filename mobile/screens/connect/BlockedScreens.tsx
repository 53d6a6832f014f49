import { useCallback, useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useGate } from '../../context/GateContext';
import { useText } from '../../context/LocaleContext';
import { commonText } from '../../i18n/common';
import { connectText } from '../../i18n/connect';
import { dismissPrompt } from '../../services/device/lock';
import { isCovered } from '../../session/gate';
import { DisconnectButton } from './DisconnectButton';
import { GatePage } from './GatePage';

function CheckAgainButton(): ReactElement {
  const { keeper } = useGate();
  return <Button label={useText(commonText).retry} onPress={() => void keeper.checkDevice()} />;
}

export function NoPasscodeScreen(): ReactElement {
  const text = useText(connectText);
  return (
    <GatePage title={text.noPasscode} hint={text.noPasscodeHint}>
      <CheckAgainButton />
    </GatePage>
  );
}

export function StorageUnreadableScreen(): ReactElement {
  const text = useText(connectText);
  return (
    <GatePage title={text.storageUnreadable} hint={text.storageUnreadableHint}>
      <CheckAgainButton />
      <DisconnectButton quiet />
    </GatePage>
  );
}

export function UnlockScreen(): ReactElement {
  const { keeper, gate } = useGate();
  const text = useText(connectText);
  const { cancel, retry } = useText(commonText);
  const unlock = useCallback(() => void keeper.unlock(text.unlockPrompt, cancel), [keeper, text, cancel]);
  const due = gate.lock === 'due' && !isCovered(gate);
  useEffect(() => {
    if (due) unlock();
  }, [due, unlock]);

  if (gate.lock !== 'refused') {
    return (
      <GatePage title={text.locked} hint={gate.pairing?.companyName}>
        {/* The prompt covers this, so it is reached only when the prompt has failed to show. */}
        {dismissPrompt && <Button kind="quiet" label={cancel} onPress={() => void dismissPrompt?.()} />}
      </GatePage>
    );
  }
  return (
    <GatePage title={text.locked} hint={text.unlockRefused}>
      <Button icon="lock-open-outline" label={retry} onPress={unlock} />
      <DisconnectButton quiet />
    </GatePage>
  );
}
