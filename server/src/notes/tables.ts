export interface NoteRow {
  id: string;
  ownerId: string;
  /** JSON: `Block[]`. */
  blocks: string;
  version: number;
  updatedAt: number;
}

export interface NoteTables {
  notes: NoteRow;
}
