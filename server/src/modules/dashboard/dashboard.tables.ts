import type { CardSource } from '@owner-dashboard/shared';
import type { Generated } from 'kysely';

export interface DashboardTables {
  /** One row with the JSON of Home's tile ids, or none until Head Office has chosen. */
  home_tiles: { ids: string };
  custom_cards: {
    id: Generated<number>;
    name: string;
    name_ar: string | null;
    source: CardSource;
    /** JSON of the chosen labels' ids. */
    label_ids: string;
  };
}
