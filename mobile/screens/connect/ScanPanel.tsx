import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useText } from '../../context/LocaleContext';
import { connectText } from '../../i18n/connect';
import { QrScanner } from '../../services/device/QrScanner';
import { palette, radius, space } from '../../theme';
import { Note } from './Note';

/** `onScan` says whether it took the code; if not, the camera keeps looking. */
export function ScanPanel({ onScan }: { onScan: (text: string) => boolean }): ReactElement {
  const text = useText(connectText);
  const [camera, setCamera] = useState<'shut' | 'open' | 'unavailable'>('shut');
  const giveUp = useCallback(() => setCamera('unavailable'), []);
  const open = camera === 'open';
  const toggle = (): void => {
    Keyboard.dismiss();
    setCamera(open ? 'shut' : 'open');
  };

  if (camera === 'unavailable') return <Note>{text.cameraUnavailable}</Note>;
  return (
    <View>
      <View style={open && styles.viewfinder}>
        <QrScanner
          open={open}
          onUnavailable={giveUp}
          onScan={(scanned) => onScan(scanned) && setCamera('shut')}
        />
        {open && <View style={styles.target} />}
      </View>
      {open && (
        <Text ink="secondary" align="center" style={styles.spaced}>
          {text.scanHint}
        </Text>
      )}
      <Button
        kind={open ? 'secondary' : 'primary'}
        icon={open ? 'close' : 'qr-code-outline'}
        label={open ? text.stopScanning : text.scan}
        onPress={toggle}
      />
      <Text ink="secondary" align="center" style={styles.or}>
        {text.orType}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.text,
  },
  target: {
    width: 170,
    height: 170,
    borderWidth: 3,
    borderColor: palette.onSolid,
    borderRadius: radius.card,
  },
  spaced: { marginVertical: space.sm },
  or: { marginTop: space.gap },
});
