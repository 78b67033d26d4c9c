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
