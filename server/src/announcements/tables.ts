export interface AnnouncementTables {}
