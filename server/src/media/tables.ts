/** The kinds of record that can hold a file. Without a guard in `mediaGuards`, nobody may fetch it. */
export type HolderKind =
  'avatar' | 'punch' | 'announcement' | 'clip' | 'note' | 'learningItem' | 'mail';

export interface MediaRow {
  id: string;
  ownerId: string;
  mimeType: string;
  bytes: number;
  holderKind: HolderKind | null;
  holderId: string | null;
  /** Set while no record holds the file: when it is to be deleted. */
  discardAt: number | null;
}

export interface MediaTables {
  media: MediaRow;
}
