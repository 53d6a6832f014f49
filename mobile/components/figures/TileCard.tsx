import type { Tile } from '@owner-dashboard/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, palette, space } from '../../theme';
import { Tappable } from '../Tappable';
import { widestAmount } from './amounts';
import { Change } from './Change';
import { FigureText, useTextScale } from './FigureText';
import { TileHeading } from './TileHeading';

/** Two tiles fit across the narrowest phone, and one when the owner's text is large. */
const LEAST_WIDTH = 128;
const NARROWEST_ROW = 280;
/** A tile takes the whole row rather than set its amount smaller than this. */
const LEAST_AMOUNT_SIZE = 13;

/** A tile of the grid. Its parent is a wrapping row. It takes the tile's fields, so that an unchanged one is not drawn again. */
export const TileCard = memo(function TileCard({ onOpen, ...tile }: Tile & { onOpen: (tile: Tile) => void }) {
  const scale = useTextScale();
  const { headline, caption, alert, changePercent = null } = tile;
  const ink = alert ? 'onSolid' : tile.value === null ? 'secondary' : 'text';
  const needed = widestAmount(headline) * LEAST_AMOUNT_SIZE + 2 * space.gap;
  const minWidth = Math.min(Math.max(LEAST_WIDTH, needed) * scale, NARROWEST_ROW);
  // The week-on-week tile leads with its change; the others put theirs in the caption.
  const changeLeads = changePercent !== null && tile.type === 'vs_previous7';
  return (
    <Tappable
      testID={`tile-${tile.id}`}
      onPress={() => onOpen(tile)}
      style={[styles.tile, { minWidth }, alert && styles.alert]}
    >
      <TileHeading type={tile.type} title={tile.title} onSolid={alert} />
      <View>
        {changeLeads ? (
          <Change variant="figure" percent={changePercent} label={headline} />
        ) : (
          <FigureText variant="figure" ink={ink}>
            {headline}
          </FigureText>
        )}
        {changePercent !== null && !changeLeads ? (
          <Change variant="caption" percent={changePercent} label={caption} />
        ) : (
          <FigureText variant="caption" ink={alert ? 'onSolid' : 'secondary'}>
            {caption}
          </FigureText>
        )}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: { ...cardSurface, flexGrow: 1, flexBasis: '45%', padding: space.gap, gap: space.xs },
  alert: { backgroundColor: palette.brandStrong },
});
