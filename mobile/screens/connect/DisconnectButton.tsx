import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useGate } from '../../context/GateContext';
import { useText } from '../../context/LocaleContext';
import { commonText } from '../../i18n/common';
import { connectText } from '../../i18n/connect';
import { disconnect } from '../../services/access';
import { space } from '../../theme';

/** `quiet` is for screens where it is the way out and not the main action. */
export function DisconnectButton({ quiet }: { quiet?: boolean }): ReactElement {
  const { keeper, language } = useGate();
  const text = useText(connectText);
  const { cancel } = useText(commonText);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button kind={quiet ? 'quiet' : 'secondary'} label={text.disconnect} onPress={() => setAsking(true)} />
      <Sheet visible={asking} title={text.disconnectTitle} onClose={close}>
        <View style={styles.question}>
          <Text>{text.disconnectHint}</Text>
          <Button
            kind="danger"
            label={text.disconnectConfirm}
            onPress={() => void disconnect(keeper, language)}
          />
          <Button kind="quiet" label={cancel} onPress={close} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ question: { gap: space.gap } });
