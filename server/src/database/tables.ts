import type { AccessTables } from '@/modules/access/access.tables';
import type { AssistantTables } from '@/modules/assistant/assistant.tables';
import type { CompanyTables } from '@/modules/company/company.tables';
import type { CostTables } from '@/modules/costs/costs.tables';
import type { DashboardTables } from '@/modules/dashboard/dashboard.tables';
import type { ImportTables } from '@/modules/imports/imports.tables';
import type { InboxTables } from '@/modules/inbox/inbox.tables';
import type { SalesTables } from '@/modules/sales/sales.tables';

export interface Tables
  extends
    CompanyTables,
    AccessTables,
    SalesTables,
    ImportTables,
    CostTables,
    InboxTables,
    DashboardTables,
    AssistantTables {}
