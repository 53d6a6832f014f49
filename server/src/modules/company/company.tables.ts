import type { Day } from '@owner-dashboard/shared';
import type { Generated } from 'kysely';

export interface CompanyTables {
  /** One row, or none until the server is set up. */
  company: { id: string; name: string; time_zone: string; logo: string | null };
  /** `till_name` is the folded name it was first known by; empty for the brand of sales that name none. */
  brands: { id: Generated<number>; name: string; name_ar: string | null; till_name: string };
  branches: {
    id: Generated<number>;
    brand_id: number;
    name: string;
    name_ar: string | null;
    closed_from: Day | null;
  };
  /** The folded names that records have used for a branch. They outlive renames and moves. */
  till_names: { brand: string; branch: string; branch_id: number };
  special_days: {
    id: Generated<number>;
    name: string;
    name_ar: string | null;
    first_day: Day;
    last_day: Day;
  };
}
