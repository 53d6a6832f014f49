export type DashboardTables = object;
