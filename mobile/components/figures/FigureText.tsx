import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { textStyles } from '../../theme';
import { Text, type AppTextProps } from '../Text';
import { isAmount, keepAmountsWhole, widestAmount } from './amounts';
import { useWidth } from './useWidth';

/** The owner's text size, up to the limit that `Text` keeps to. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, 2);
}

/**
 * Text that may hold amounts, across the whole width of its parent. Words wrap; an amount never does, so the
 * type shrinks until the widest one fits. `adjustsFontSizeToFit` can do neither of those in a browser.
 */
export const FigureText = memo(function FigureText({
  children,
  variant = 'body',
  style,
  ...rest
}: AppTextProps & { children: string }) {
  const [width, onLayout] = useWidth();
  const scale = useTextScale();
  const { fontSize, lineHeight } = textStyles[variant];
  const fitting = width > 0 ? width / widestAmount(children) : Infinity;
  const resized = scale !== 1 || fitting < fontSize;
  const alone = isAmount(children);
  return (
    <Text
      {...rest}
      variant={variant}
      onLayout={onLayout}
      allowFontScaling={false}
      numberOfLines={alone ? 1 : undefined}
      style={[
        resized && { fontSize: Math.min(fontSize * scale, fitting), lineHeight: lineHeight * scale },
        style,
      ]}
    >
      {alone ? children : keepAmountsWhole(children)}
    </Text>
  );
});
