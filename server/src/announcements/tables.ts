export interface AnnouncementRow {
  id: string;
  companyId: string;
  authorId: string;
  title: string;
  body: string;
  imageUrl: string | null;
  postedAt: number;
}

export interface AnnouncementTables {
  announcements: AnnouncementRow;
  /** An author's own reading is never recorded. */
  announcementReads: {announcementId: string; userId: string; readAt: number};
}
