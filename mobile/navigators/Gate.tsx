import { useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Logo } from '../components/Logo';
import { SheetHost } from '../components/Sheet';
import { Veil } from '../components/Veil';
import { ConnectionProvider } from '../context/ConnectionContext';
import { useGate } from '../context/GateContext';
import { useLocale, useText } from '../context/LocaleContext';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { connectText } from '../i18n/connect';
import { NoPasscodeScreen, StorageUnreadableScreen, UnlockScreen } from '../screens/connect/BlockedScreens';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { SignInScreen } from '../screens/connect/SignInScreen';
import { isCovered, isSigningIn, stageOf, type Stage } from '../session/gate';
import { palette } from '../theme';
import { OwnSafeArea } from './OwnSafeArea';

const SCREENS: Partial<Record<Stage, ComponentType>> = {
  no_passcode: NoPasscodeScreen,
  storage_unreadable: StorageUnreadableScreen,
  connect: ConnectScreen,
  unlock: UnlockScreen,
  pin: SignInScreen,
  otp: SignInScreen,
};

/** Fills the screen. With `aboveModals` it is above iOS's native modals too, which no view in the root can be. */
function Layer({ aboveModals, children }: { aboveModals: boolean; children: ReactNode }): ReactElement {
  const { direction } = useLocale();
  if (!aboveModals || Platform.OS !== 'ios') return <View style={styles.layer}>{children}</View>;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View style={[styles.layer, { direction }]}>
        <OwnSafeArea>{children}</OwnSafeArea>
      </View>
    </FullWindowOverlay>
  );
}

function LogoCover(): ReactElement {
  const { pairing } = useGate().gate;
  const { appName } = useText(connectText);
  return (
    <View
      accessible
      role="img"
      aria-label={pairing?.companyName ?? appName}
      testID="logo-cover"
      style={styles.cover}
    >
      <Logo size={112} />
    </View>
  );
}

/**
 * Shows what the state machine allows. Its children are first mounted when figures may show, keep their
 * place through a lock or an expired session, and are thrown away with the pairing.
 */
export function Gate({ children }: { children: ReactNode }): ReactElement {
  const { gate, inlineScreen } = useGate();
  const stage = stageOf(gate);
  const covered = isCovered(gate) || stage === 'starting';
  const Screen = inlineScreen && isSigningIn(gate) ? undefined : SCREENS[stage];
  const overStack = gate.entered && Screen !== undefined;

  // Neither Android's Back nor an open keyboard may reach the hidden stack.
  useHardwareBack(overStack ? BackHandler.exitApp : null);
  useEffect(() => {
    if (overStack) Keyboard.dismiss();
  }, [overStack]);

  return (
    <View style={styles.root}>
      {gate.entered && gate.pairing && (
        <ConnectionProvider key={gate.era} pairing={gate.pairing}>
          <Veil state={overStack || covered ? 'hidden' : 'shown'}>{children}</Veil>
        </ConnectionProvider>
      )}
      {Screen && (
        <Layer aboveModals={gate.entered}>
          <Veil state={covered ? 'hidden' : 'shown'}>
            <SheetHost>
              <Screen />
            </SheetHost>
          </Veil>
        </Layer>
      )}
      {/* On iOS the overlay mounted last is on top, so the cover is mounted again when a screen comes beneath it. */}
      {covered && (
        <Layer key={String(overStack)} aboveModals>
          <LogoCover />
        </Layer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
  layer: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
