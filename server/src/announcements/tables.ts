export interface AnnouncementRow {
  id: string;
  companyId: string;
  authorId: string;
  title: string;
  body: string;
  imageUrl: string | null;
  postedAt: number;
  editedAt: number | null;
  /** Its read marks by current members. Stored, since a page of them can have 250,000 marks. */
  readCount: number;
}

export interface AnnouncementTables {
  announcements: AnnouncementRow;
  /** An author's own reading is never recorded. */
  announcementReads: {announcementId: string; userId: string; readAt: number};
}
