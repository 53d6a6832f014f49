import type { DetailRow } from '@owner-dashboard/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../context/LocaleContext';
import { figuresText } from '../../i18n/figures';
import { palette } from '../../theme';
import { Button } from '../Button';
import { FigureRow } from './FigureRow';

/** Rows with dividers between them. Those past `limit` wait behind "Show all". */
export function RowList({ rows, limit }: { rows: DetailRow[]; limit: number }): ReactElement {
  const text = useText(figuresText);
  const [opened, setOpened] = useState(false);
  const largestShare = Math.max(...rows.map((row) => row.share ?? 0));
  // The button takes a row's room, so it never hides just one.
  const shown = opened || rows.length <= limit + 1 ? rows : rows.slice(0, limit);
  return (
    <View role="list">
      {shown.map((row, index) => (
        <View key={index} role="listitem" style={index > 0 && styles.divided}>
          <FigureRow row={row} largestShare={largestShare} />
        </View>
      ))}
      {shown !== rows && (
        <View role="listitem" style={styles.divided}>
          <Button kind="quiet" label={text.showAll(rows.length)} onPress={() => setOpened(true)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ divided: { borderTopWidth: 1, borderTopColor: palette.divider } });
