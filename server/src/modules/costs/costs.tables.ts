export type CostTables = object;
