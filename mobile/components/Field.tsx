import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useLocale } from '../context/LocaleContext';
import { fonts, palette, radius, space } from '../theme';
import { Text } from './Text';

interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** For codes and addresses, which read left to right in Arabic too. */
  leftToRight?: boolean;
}

export function Field({ label, error, leftToRight, style, ...rest }: FieldProps): ReactElement {
  const { direction } = useLocale();
  const writingDirection = leftToRight ? 'ltr' : direction;
  return (
    <View style={styles.field}>
      <Text variant="strong">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondary}
        maxFontSizeMultiplier={2}
        {...rest}
        style={[
          styles.input,
          { writingDirection, textAlign: writingDirection === 'rtl' ? 'right' : 'left' },
          !!error && styles.wrong,
          style,
        ]}
      />
      {!!error && (
        <Text role="alert" ink="red">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: 48,
    padding: space.gap,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.button,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  wrong: { borderColor: palette.red },
});
