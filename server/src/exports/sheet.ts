/** A date, `YYYY-MM-DD`, or a wall-clock time, `YYYY-MM-DDTHH:mm:ss`, that spreadsheets can compute with. */
export type Moment = {date: string} | {dateTime: string};

/** Strings always stay text; they never become numbers or formulas. */
export type Cell = string | number | Moment | null;

export interface Sheet {
  /** At most 31 characters, as Excel demands. */
  name: string;
  headers: string[];
  rows: Cell[][];
}

/** Sheets in parts: a name that comes again adds its rows, which are then let go. */
export type Sheets = AsyncIterable<Sheet>;

export interface ExportFile {
  filename: string;
  bytes: Buffer;
}

/** Some rows of the sheet that has this place, from 0, among those of its export. */
export type Part = Sheet & {place: number};

/** Writes the files of one export in one format. */
export interface Writer {
  /** The first part of a sheet begins it. */
  add(part: Part): Promise<void>;
  /** The bytes so far, or a low estimate of them. */
  size(): number;
  finish(stem: string): Promise<ExportFile[]>;
}

export function plain(cell: Cell): string | number {
  if (cell === null || typeof cell !== 'object') {
    return cell ?? '';
  }
  return 'date' in cell ? cell.date : cell.dateTime.replace('T', ' ');
}
