export interface ClipRow {
  id: string;
  companyId: string;
  fromId: string;
  toId: string;
  audioUrl: string;
  durationSec: number;
  sentAt: number;
  heardAt: number | null;
}

export interface TalkTables {
  clips: ClipRow;
}
