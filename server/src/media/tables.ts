/** The kinds of record that can hold a file. Each has a guard in its area's `mediaGuards`. */
export type HolderKind = 'avatar' | 'punch' | 'announcement' | 'clip' | 'note' | 'learningItem';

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
