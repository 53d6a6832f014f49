import type { Comparison, Windows } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale, useText } from '../../context/LocaleContext';
import { figuresText } from '../../i18n/figures';
import { space } from '../../theme';
import { abridge } from '../abridge';
import { Text } from '../Text';
import { keepCutWhole } from './amounts';
import { Change } from './Change';
import { Pair } from './Pair';

/** The sentence that names both sides, or "No fair comparison" and why. */
export function Verdict({ comparison, label }: { comparison: Comparison; label: string }): ReactElement {
  return (
    <View style={styles.lines}>
      <Change variant="verdict" percent={comparison.changePercent} label={label} />
      {!!comparison.reasonText && <Text ink="secondary">{abridge(comparison.reasonText, 'sentence')}</Text>}
    </View>
  );
}

/** The two windows and their amounts, from which an owner can work the percentage out. */
export function BothSides({
  comparison: { takings, compareTakings },
  windows: { current, earlier },
}: {
  comparison: Comparison;
  windows: Windows;
}): ReactElement {
  const { format } = useLocale();
  const text = useText(figuresText);
  const compared = compareTakings !== null;
  return (
    <View style={styles.lines}>
      <Pair value={format.money(takings)}>
        <Text variant="caption" style={styles.label}>
          {keepCutWhole(current.label)}
        </Text>
      </Pair>
      {earlier && (
        <Pair
          value={compared ? format.money(compareTakings) : text.notCompared}
          variant={compared ? 'strong' : 'body'}
          ink="secondary"
        >
          <Text variant="caption" ink="secondary" style={styles.label}>
            {keepCutWhole(earlier.label)}
          </Text>
        </Pair>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs }, label: { flexShrink: 1, marginTop: 2 } });
