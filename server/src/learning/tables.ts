export interface LearningTables {}
