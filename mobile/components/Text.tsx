import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useLocale } from '../context/LocaleContext';
import { palette, textStyles, type Ink } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  ink?: Ink;
  /** `asWritten` is for what guests, staff and the owner write, which may not be in the app's language. */
  align?: 'start' | 'center' | 'asWritten';
}

export function Text({
  variant = 'body',
  ink = 'text',
  align = 'start',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const { direction } = useLocale();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[variants[variant], inks[ink], styles[direction], align !== 'start' && styles[align], style]}
    />
  );
}

// Every look is made once, since text is most of what a change of period draws again.
const variants = StyleSheet.create(textStyles);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
);
// Without `minWidth` a browser lets one long word push a row wider than the screen.
const styles = StyleSheet.create({
  ltr: { minWidth: 0, writingDirection: 'ltr', textAlign: 'left' },
  // On a phone 'left' already means the start of the line. In a browser it means the left.
  rtl: { minWidth: 0, writingDirection: 'rtl', textAlign: Platform.OS === 'web' ? 'right' : 'left' },
  center: { textAlign: 'center' },
  asWritten: { writingDirection: 'auto', textAlign: 'auto' },
});
