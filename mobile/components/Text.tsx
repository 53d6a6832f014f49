import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useLocale } from '../context/LocaleContext';
import { palette, textStyles, type Ink } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  ink?: Ink;
  align?: 'start' | 'center' | 'end';
}

export function Text({
  variant = 'body',
  ink = 'text',
  align = 'start',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const { direction } = useLocale();
  // On a phone 'left' already means the start of the line. In a browser it means the left.
  const flipped = Platform.OS === 'web' && direction === 'rtl';
  const edge = (align === 'start') !== flipped ? 'left' : 'right';
  const look: TextStyle = {
    color: palette[ink],
    textAlign: align === 'center' ? 'center' : edge,
    writingDirection: direction,
    // Without this a browser lets one long word push a row wider than the screen.
    minWidth: 0,
  };
  return <NativeText maxFontSizeMultiplier={2} {...rest} style={[textStyles[variant], look, style]} />;
}
