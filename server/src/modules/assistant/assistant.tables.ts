export type AssistantTables = object;
