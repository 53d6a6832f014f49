import {
  parsePairingCode,
  parsePairingLink,
  parseServerAddress,
  type PairingLink,
} from '@owner-dashboard/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { useGate } from '../../context/GateContext';
import { useText } from '../../context/LocaleContext';
import { connectText, type ConnectText } from '../../i18n/connect';
import { connectDefaults } from '../../services/device/identity';
import { ConfirmServer } from './ConfirmServer';
import { GatePage } from './GatePage';
import { LanguageSwitch } from './LanguageSwitch';
import { Note } from './Note';
import { describePairingProblem } from './problems';
import { ScanPanel } from './ScanPanel';
import { usePairing } from './usePairing';

type Faults = Partial<Record<keyof PairingLink | 'scan', keyof ConnectText['faults']>>;

export function ConnectScreen(): ReactElement {
  const { farewell } = useGate().gate;
  const text = useText(connectText);
  const flow = usePairing();
  const [typed, setTyped] = useState(connectDefaults);
  const [faults, setFaults] = useState<Faults>({});

  const edit = (field: keyof PairingLink, value: string): void => {
    // Only a paste fills both: a link being typed would otherwise be taken at its eighth letter.
    const link = Math.abs(value.length - typed[field].length) > 1 ? parsePairingLink(value) : null;
    setTyped(link?.ok ? { address: link.address, code: link.code } : { ...typed, [field]: value });
    setFaults({});
    flow.reset();
  };
  const submit = (): void => {
    const link = [typed.code, typed.address]
      .map(parsePairingLink)
      .find((each) => each.ok || each.fault !== 'not_a_link');
    if (link) return link.ok ? flow.look(link) : setFaults({ address: link.fault });
    const address = parseServerAddress(typed.address);
    const code = parsePairingCode(typed.code);
    setFaults({ address: address.ok ? undefined : address.fault, code: code ? undefined : 'code' });
    if (address.ok && code) flow.look({ address: address.address, code });
  };
  const takeScan = (scanned: string): boolean => {
    const link = parsePairingLink(scanned);
    setFaults(link.ok ? {} : { scan: link.fault });
    if (!link.ok) {
      flow.reset();
      return false;
    }
    setTyped({ address: link.address, code: link.code });
    flow.look(link);
    return true;
  };

  if (flow.offer) return <ConfirmServer offer={flow.offer} flow={flow} />;
  const field = {
    leftToRight: true,
    autoCorrect: false,
    autoComplete: 'off',
    returnKeyType: 'go',
    onSubmitEditing: submit,
  } as const;
  return (
    <GatePage title={text.connectTitle} hint={text.connectHint}>
      {farewell && <Note>{text.farewells[farewell]}</Note>}
      {faults.scan && <Note wrong>{text.faults[faults.scan]}</Note>}
      <ScanPanel onScan={takeScan} />
      <Field
        {...field}
        label={text.address}
        placeholder="office.example.com"
        inputMode="url"
        autoCapitalize="none"
        value={typed.address}
        error={faults.address && text.faults[faults.address]}
        onChangeText={(value) => edit('address', value)}
      />
      <Field
        {...field}
        label={text.code}
        placeholder="XXXX-XXXX-XXXX"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        value={typed.code}
        error={faults.code && text.faults[faults.code]}
        onChangeText={(value) => edit('code', value)}
      />
      {flow.problem && <Note wrong>{describePairingProblem(flow.problem, text)}</Note>}
      <Button kind="secondary" label={text.continue} busy={flow.busy} onPress={submit} />
      <LanguageSwitch />
    </GatePage>
  );
}
