import { useContext, useEffect, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useGate } from '../../context/GateContext';
import { useText } from '../../context/LocaleContext';
import { ScreenContext } from '../../context/ScreenContext';
import { connectText } from '../../i18n/connect';
import { stageOf } from '../../session/gate';
import { palette, radius, space } from '../../theme';
import { SignInPad } from './SignInPad';

/**
 * While the calling screen is in front, an expired session leaves it in view in place of the PIN screen.
 * It must then hide its figures and show `InlineSignIn` for as long as `needed` is true.
 */
export function useInlineSignIn(): { needed: boolean } {
  const { keeper, gate } = useGate();
  const { key, focused } = useContext(ScreenContext);
  useLayoutEffect(() => {
    if (!focused) return;
    keeper.state.set({ inlineScreen: key });
    return () => keeper.state.set({ inlineScreen: null });
  }, [keeper, key, focused]);
  return { needed: gate.session === null };
}

export function InlineSignIn(): ReactElement | null {
  const { gate } = useGate();
  const text = useText(connectText);
  useEffect(() => Keyboard.dismiss(), []);
  // Locking the app drops any digits typed so far.
  if (stageOf(gate) === 'unlock') return null;
  return (
    <View style={styles.panel}>
      <Text role="heading" variant="heading" align="center">
        {gate.needsOtp ? text.otpTitle : text.pinTitle}
      </Text>
      <Text ink="secondary" align="center">
        {gate.needsOtp ? text.otpHint : text.sessionEnded}
      </Text>
      <SignInPad compact />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.gap, borderRadius: radius.card, backgroundColor: palette.brandTint },
});
