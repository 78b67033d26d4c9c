export interface NoteTables {}
