import type { Tile } from '@owner-dashboard/shared';
import { createContext, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProvided } from '../../hooks/useProvided';
import { cardSurface, palette, space } from '../../theme';
import { abridge } from '../abridge';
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

interface Opens {
  onOpen: (tile: Pick<Tile, 'id' | 'title'>) => void;
}

/** Carries a tile past its frame, so that new figures draw two lines of text again and nothing else. */
const TileContext = createContext<Tile | null>(null);

function Figures(): ReactElement {
  const tile = useProvided(TileContext);
  const { headline, caption, alert, changePercent = null } = tile;
  // The week-on-week tile leads with its change; the others put theirs in the caption.
  const changeLeads = changePercent !== null && tile.type === 'vs_previous7';
  // An alert can name two branches, and the end of the first may be all that tells it from another.
  const room = alert ? 'line' : 'headline';
  return (
    <>
      {changeLeads ? (
        <Change variant="figure" percent={changePercent} label={headline} />
      ) : (
        <FigureText variant="figure" ink={alert ? 'onSolid' : tile.value === null ? 'secondary' : 'text'}>
          {abridge(headline, room)}
        </FigureText>
      )}
      {changePercent !== null && !changeLeads ? (
        <Change variant="caption" percent={changePercent} label={caption} />
      ) : (
        <FigureText variant="caption" ink={alert ? 'onSolid' : 'secondary'}>
          {abridge(caption, 'line')}
        </FigureText>
      )}
    </>
  );
}

type FrameProps = Opens & Pick<Tile, 'id' | 'type' | 'title' | 'alert'> & { leastWidth: number };

const Frame = memo(function Frame({ id, type, title, alert, leastWidth, onOpen }: FrameProps) {
  const minWidth = Math.min(leastWidth * useTextScale(), NARROWEST_ROW);
  return (
    <Tappable
      testID={`tile-${id}`}
      onPress={() => onOpen({ id, title })}
      style={[styles.tile, { minWidth }, alert && styles.alert]}
    >
      <TileHeading type={type} title={title} onSolid={alert} />
      <View>
        <Figures />
      </View>
    </Tappable>
  );
});

/** A tile of the grid. Its parent is a wrapping row. It takes the tile's fields, so that an unchanged one is not drawn again. */
export const TileCard = memo(function TileCard({ onOpen, ...tile }: Tile & Opens) {
  const { id, type, title, alert, headline } = tile;
  const leastWidth = Math.max(LEAST_WIDTH, widestAmount(headline) * LEAST_AMOUNT_SIZE + 2 * space.gap);
  return (
    <TileContext value={tile}>
      <Frame {...{ id, type, title, alert, leastWidth, onOpen }} />
    </TileContext>
  );
});

const styles = StyleSheet.create({
  tile: { ...cardSurface, flexGrow: 1, flexBasis: '45%', padding: space.gap, gap: space.xs },
  alert: { backgroundColor: palette.brandStrong },
});
