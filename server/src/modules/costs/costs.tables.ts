import type { CostCategory, Day, Dirhams } from '@owner-dashboard/shared';
import type { Generated, Selectable } from 'kysely';

export interface CostTables {
  costs: {
    id: Generated<number>;
    /** The restaurant system's id; null when Head Office entered it. */
    record_id: string | null;
    /** Null for a cost of the whole company. */
    branch_id: number | null;
    day: Day;
    category: CostCategory;
    amount: Dirhams;
  };
}

export type CostRow = Selectable<CostTables['costs']>;
