import type { Format, LikeForLike, Tile, TileDetail } from '@owner-dashboard/shared';
import type { PeriodChoice } from '@/modules/comparison/windows';
import type { Figures } from '@/modules/figures/figures';

/** What a tile says in the grid, and how to fill its page when somebody opens it. */
export interface TileAnswer extends Pick<Tile, 'headline' | 'caption' | 'value' | 'changePercent' | 'alert'> {
  /** Whether the window that the tile is about has a fair comparison. */
  comparable: boolean;
  likeForLike?: LikeForLike | null;
  detail(): Promise<TileDetail>;
}

export interface TileDefinition {
  /** False for a tile that has a window of its own, whatever period Home shows. */
  followsPeriod: boolean;
  title(format: Format): string;
  answer(figures: Figures, period: PeriodChoice): Promise<TileAnswer>;
}
