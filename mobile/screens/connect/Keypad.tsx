import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLocale, useText } from '../../context/LocaleContext';
import { connectText } from '../../i18n/connect';
import { cardSurface, fonts, palette, radius, space } from '../../theme';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

interface KeypadProps {
  compact: boolean;
  disabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Left out where the entry submits itself. */
  submit?: { ready: boolean; onPress: () => void };
}

export function Keypad({ compact, disabled, onDigit, onDelete, submit }: KeypadProps): ReactElement {
  const { format, direction } = useLocale();
  const text = useText(connectText);
  const size = compact ? styles.compactKey : styles.fullKey;
  // A keypad reads left to right in Arabic too.
  const row = [styles.row, direction === 'rtl' && styles.reversed];

  const key = (label: string, face: ReactNode, onPress: () => void, ready?: boolean): ReactElement => (
    <Tappable
      key={label}
      aria-label={label}
      disabled={disabled || ready === false}
      onPress={onPress}
      style={[styles.key, size, ready && styles.ready]}
    >
      {face}
    </Tappable>
  );
  const digitKey = (digit: number): ReactElement =>
    key(
      format.number(digit),
      <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.digit}>
        {format.number(digit)}
      </Text>,
      () => onDigit(String(digit)),
    );

  return (
    <View style={{ gap: compact ? space.sm : space.md }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={row}>
          {digits.map(digitKey)}
        </View>
      ))}
      <View style={row}>
        {key(text.deleteDigit, <Icon name="backspace-outline" size={26} />, onDelete)}
        {digitKey(0)}
        {submit ? (
          key(
            text.submitPin,
            <Icon name="checkmark" size={26} ink={submit.ready ? 'onSolid' : 'brandStrong'} />,
            submit.onPress,
            submit.ready,
          )
        ) : (
          <View style={size} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.gutter },
  reversed: { flexDirection: 'row-reverse' },
  key: { ...cardSurface, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  fullKey: { width: 74, height: 74 },
  compactKey: { width: 68, height: 48 },
  ready: { backgroundColor: palette.brandStrong },
  digit: { fontFamily: fonts.regular },
});
