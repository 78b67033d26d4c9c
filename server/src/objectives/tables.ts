export interface ObjectiveTables {}
