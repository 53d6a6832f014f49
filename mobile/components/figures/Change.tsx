import type { Comparison } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, textStyles, type Ink } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { keepCutWhole } from './amounts';
import { useTextScale } from './FigureText';

/** Null is "No fair comparison". */
function changeLook(percent: Comparison['changePercent']): { icon: IconName; ink: Ink } {
  if (percent === null) return { icon: 'remove-circle-outline', ink: 'slate' };
  if (percent === 0) return { icon: 'reorder-two-outline', ink: 'slate' };
  return percent > 0 ? { icon: 'arrow-up', ink: 'green' } : { icon: 'arrow-down', ink: 'red' };
}

interface ChangeProps {
  percent: Comparison['changePercent'];
  /** The server's words for the change. */
  label: string;
  variant?: keyof typeof textStyles;
  ink?: Ink;
}

/** A verdict as an arrow and words, so that colour never carries it alone. */
export function Change({ percent, label, variant = 'strong', ink }: ChangeProps): ReactElement {
  const look = changeLook(percent);
  const scale = useTextScale();
  const { fontSize, lineHeight } = textStyles[variant];
  return (
    <View style={styles.change}>
      <View style={[styles.arrow, { height: lineHeight * scale }]}>
        <Icon name={look.icon} size={fontSize + 1} ink={ink ?? look.ink} />
      </View>
      <Text variant={variant} ink={ink ?? look.ink} style={styles.words}>
        {keepCutWhole(label)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', gap: space.xs, flexShrink: 1 },
  arrow: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
