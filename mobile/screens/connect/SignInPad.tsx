import { OTP_LENGTH, PIN_LENGTH, toLatinDigits } from '@owner-dashboard/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useGate } from '../../context/GateContext';
import { useLocale, useText } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { connectText } from '../../i18n/connect';
import { signIn } from '../../services/access';
import type { ApiProblem } from '../../services/api.types';
import { watchKeys } from '../../services/device/keyboard';
import { isCovered } from '../../session/gate';
import { palette, radius, space } from '../../theme';
import { Keypad } from './Keypad';
import { describeSignInProblem } from './problems';

/** The masked PIN, and then the authenticator code if the server asks for one. */
export function SignInPad({ compact }: { compact: boolean }): ReactElement {
  const { keeper, gate, language } = useGate();
  const { direction } = useLocale();
  const text = useText(connectText);
  const [digits, setDigits] = useState('');
  const [checking, setChecking] = useState(false);
  const [problem, setProblem] = useState<ApiProblem | null>(null);
  const { needsOtp, era } = gate;
  const ready = !needsOtp && digits.length >= PIN_LENGTH.min;
  const error = problem && describeSignInProblem(problem, text);
  useAnnouncement(error);

  const submit = async (entered: string): Promise<void> => {
    setDigits('');
    setProblem(null);
    setChecking(true);
    setProblem(await signIn(keeper, entered, language));
    setChecking(false);
  };
  const addDigit = (digit: string): void => {
    const entered = (digits + digit).slice(0, PIN_LENGTH.max);
    if (needsOtp && entered.length === OTP_LENGTH) void submit(entered);
    else setDigits(entered);
  };
  const deleteDigit = (): void => setDigits(digits.slice(0, -1));
  const backToPin = (): void => {
    setDigits('');
    setProblem(null);
    keeper.dispatch({ type: 'otp_abandoned', era });
  };

  useEffect(() =>
    watchKeys((key) => {
      if (checking || isCovered(gate)) return false;
      if (/^\d$/.test(toLatinDigits(key))) addDigit(toLatinDigits(key));
      else if (key === 'Backspace') deleteDigit();
      else if (key === 'Enter' && ready) void submit(digits);
      else return false;
      return true;
    }),
  );

  const places = needsOtp ? OTP_LENGTH : Math.max(PIN_LENGTH.min, digits.length);
  return (
    <View style={{ gap: compact ? space.xs : space.gap }}>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={text.digitsEntered(digits.length)}
        style={[styles.dots, direction === 'rtl' && styles.reversed]}
      >
        {Array.from({ length: places }, (_, place) => (
          <View key={place} style={[styles.dot, place < digits.length && styles.filled]} />
        ))}
      </View>
      <Text role={error ? 'alert' : undefined} ink={error ? 'red' : 'secondary'} align="center">
        {error ?? (checking ? text.checking : ' ')}
      </Text>
      <Keypad
        compact={compact}
        disabled={checking}
        onDigit={addDigit}
        onDelete={deleteDigit}
        submit={needsOtp ? undefined : { ready, onPress: () => void submit(digits) }}
      />
      {needsOtp && <Button kind="quiet" label={text.backToPin} disabled={checking} onPress={backToPin} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.md, paddingVertical: space.sm },
  reversed: { flexDirection: 'row-reverse' },
  dot: {
    width: 13,
    height: 13,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: palette.secondary,
  },
  filled: { borderColor: palette.text, backgroundColor: palette.text },
});
