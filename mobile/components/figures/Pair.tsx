import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, textStyles, type Ink } from '../../theme';
import { Text } from '../Text';
import { isAmount, keepAmountsWhole } from './amounts';
import { useTextScale } from './FigureText';

/** Past this the largest amount would outgrow a card on the narrowest phone. */
const LARGEST_VALUE_SIZE = 22;
const LEAST_LABEL_WIDTH = 96;

interface PairProps {
  /** The label, and whatever stands before it. */
  children: ReactNode;
  value: string;
  variant?: 'figure' | 'strong' | 'caption' | 'body';
  ink?: Ink;
}

/** A label and its value on one line. When they cannot share it, the value drops to a line of its own. */
export function Pair({ children, value, variant = 'strong', ink }: PairProps): ReactElement {
  const scale = useTextScale();
  return (
    <View style={styles.pair}>
      <View style={[styles.label, { flexBasis: LEAST_LABEL_WIDTH * scale }]}>{children}</View>
      <Text
        variant={variant}
        ink={ink}
        maxFontSizeMultiplier={LARGEST_VALUE_SIZE / textStyles[variant].fontSize}
        style={styles.value}
      >
        {isAmount(value) ? value : keepAmountsWhole(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.gap },
  label: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { maxWidth: '100%' },
});
