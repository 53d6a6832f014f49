import type { Tile } from '@owner-dashboard/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { listsOf } from './lists';
import { Notes } from './Notes';
import { RowList } from './RowList';
import { TileHeading } from './TileHeading';
import { TileSummary } from './TileSummary';

const ROWS_SHOWN = 5;

/** A tile's whole page in one card, for an answer of the assistant's. */
export const AnswerCard = memo(function AnswerCard({ tile }: { tile: Tile }) {
  return (
    <Card testID="answer-card" style={styles.card}>
      <TileHeading type={tile.type} title={tile.title} />
      <TileSummary tile={tile} />
      {listsOf(tile).map(({ title, rows }, index) => (
        <View key={index}>
          {!!title && (
            <Text variant="caption" ink="secondary">
              {title}
            </Text>
          )}
          <RowList rows={rows} limit={rows.some((row) => row.text) ? rows.length : ROWS_SHOWN} />
        </View>
      ))}
      <Notes notes={tile.detail?.notes} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { alignSelf: 'stretch', gap: space.gap } });
