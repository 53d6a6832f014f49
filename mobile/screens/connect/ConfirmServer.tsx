import { hostOf } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { useText } from '../../context/LocaleContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { commonText } from '../../i18n/common';
import { connectText } from '../../i18n/connect';
import { space } from '../../theme';
import { GatePage } from './GatePage';
import { Note } from './Note';
import { describePairingProblem } from './problems';
import type { Offer, PairingFlow } from './usePairing';

export function ConfirmServer({ offer, flow }: { offer: Offer; flow: PairingFlow }): ReactElement {
  const text = useText(connectText);
  const { cancel } = useText(commonText);
  useHardwareBack(flow.reset);
  // The host comes first: any server can claim the two names, and could push it out of view with long ones.
  const facts = [
    { label: text.host, value: hostOf(offer.address), style: styles.host },
    { label: text.server, value: offer.serverName },
    { label: text.company, value: offer.companyName },
  ];
  return (
    <GatePage title={text.confirmTitle} hint={text.confirmHint}>
      <ListCard>
        {facts.map(({ label, value, style }) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="caption" ink="secondary">
              {label}
            </Text>
            <Text variant="heading" style={style}>
              {value}
            </Text>
          </View>
        ))}
      </ListCard>
      {flow.problem && <Note wrong>{describePairingProblem(flow.problem, text)}</Note>}
      <Button label={text.connect} busy={flow.busy} onPress={flow.confirm} />
      <Button kind="quiet" label={cancel} disabled={flow.busy} onPress={flow.reset} />
    </GatePage>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: space.sm },
  host: { writingDirection: 'ltr' },
});
