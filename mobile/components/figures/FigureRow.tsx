import type { DetailRow } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../theme';
import { abridge } from '../abridge';
import { Text } from '../Text';
import { keepAmountsWhole } from './amounts';
import { Change } from './Change';
import { Pair } from './Pair';
import { Stars } from './Stars';

function Note({ children }: { children: string | null | undefined }): ReactElement | null {
  if (!children) return null;
  return (
    <Text variant="caption" ink="secondary">
      {keepAmountsWhole(abridge(children, 'sentence'))}
    </Text>
  );
}

function ReviewRow({ row }: { row: DetailRow }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.grow}>
          {abridge(row.label, 'line')}
        </Text>
        {row.value !== null && <Stars count={row.value} />}
      </View>
      <Text align="asWritten">{row.text}</Text>
      <Note>{row.caption}</Note>
    </View>
  );
}

/** One line of a ranked list. Its bar is drawn against `largestShare`, the longest bar in that list. */
export function FigureRow({ row, largestShare }: { row: DetailRow; largestShare: number }): ReactElement {
  if (row.text !== undefined) return <ReviewRow row={row} />;
  const { share, comparison } = row;
  const hasBar = share !== null && largestShare > 0;
  const recorded = row.value !== null;
  return (
    <View accessible style={styles.row}>
      <Pair value={row.display} variant={recorded ? 'strong' : 'body'} ink={recorded ? 'text' : 'secondary'}>
        <Text variant="strong" style={styles.grow}>
          {abridge(row.label, 'line')}
        </Text>
      </Pair>
      {(hasBar || comparison) && (
        <View style={[styles.line, styles.wrapping]}>
          {hasBar && (
            <View style={[styles.track, comparison ? styles.shortTrack : styles.grow]}>
              <View style={[styles.bar, { width: `${(Math.max(share, 0) / largestShare) * 100}%` }]} />
            </View>
          )}
          {comparison && (
            <Change variant="caption" percent={comparison.changePercent} label={comparison.changeLabel} />
          )}
        </View>
      )}
      <Note>{row.caption}</Note>
      <Note>{comparison?.reasonText}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.gap, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  track: {
    height: 6,
    marginVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.divider,
  },
  shortTrack: { width: '48%' },
  bar: { height: '100%', borderRadius: radius.round, backgroundColor: palette.brand },
});
