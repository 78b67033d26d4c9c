// A program of its own, since the library writes a workbook in one go and in much memory.
import {constants, setPriority} from 'node:os';
import writeExcelFile from 'write-excel-file/node';
import {answerServer} from '../otherProcess';
import {plain, type Cell, type Part} from './sheet';

export type Step = {step: 'begin'} | {step: 'add'; part: Part} | {step: 'end'};

type WorkbookCell =
  | string
  | number
  | null
  | {value: string; fontWeight: 'bold'}
  | {value: Date; type: DateConstructor; format: string};

interface WorkbookSheet {
  sheet: string;
  stickyRowsCount: number;
  stickyColumnsCount: number;
  columns: {width: number}[];
  data: WorkbookCell[][];
}

/** What the library would drop, and what Excel would take for the format's `_x001B_` spelling. */
const NEEDS_SPELLING = /(?![\t\n])[\p{Cc}\p{NChar}\ufffd]|_(?=x[\dA-Fa-f]{4}_)/gu;

const spelled = (one: string): string =>
  one.replace(
    /./gs,
    unit => `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

function workbookCell(cell: Cell): WorkbookCell {
  if (typeof cell === 'string') {
    // The library looks texts up in a plain object, so "constructor" would spoil the file.
    return cell.replace(cell in Object.prototype ? /^./ : NEEDS_SPELLING, spelled);
  }
  if (cell === null || typeof cell === 'number') {
    return cell;
  }
  // A spreadsheet's dates have no zone: the wall-clock time is written as if it were UTC.
  return 'date' in cell
    ? {value: new Date(cell.date), type: Date, format: 'yyyy-mm-dd'}
    : {value: new Date(`${cell.dateTime}Z`), type: Date, format: 'yyyy-mm-dd hh:mm:ss'};
}

/** In characters. UTF-8 length stands in for the extra width of CJK text. */
function columnWidth({headers, rows}: Part, column: number): number {
  const sample = [headers, ...rows].map(row => String(plain(row[column] ?? null)));
  return Math.min(50, Math.max(...sample.map(text => Buffer.byteLength(text))) + 2);
}

const sheetFor = (first: Part): WorkbookSheet => ({
  sheet: first.name,
  stickyRowsCount: 1,
  stickyColumnsCount: 1,
  columns: first.headers.map((_, column) => ({width: columnWidth(first, column)})),
  data: [first.headers.map(value => ({value, fontWeight: 'bold'}))],
});

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

let sheets: WorkbookSheet[] | undefined;

answerServer<Step, Buffer | null>(order => {
  if (order.step === 'begin') {
    sheets = [];
    return null;
  }
  if (!sheets) {
    throw new Error('The process that began this workbook has ended');
  }
  if (order.step === 'add') {
    const {part} = order;
    const {data} = (sheets[part.place] ??= sheetFor(part));
    data.push(...part.rows.map(row => row.map(workbookCell)));
    return null;
  }
  return writeExcelFile(sheets.splice(0)).toBuffer();
});
