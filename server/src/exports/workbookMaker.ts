// A program of its own, since the library holds a workbook in memory and saves it in one go.
// Each call returns a new handle, and the workbook's memory is used again only once all are freed.
import {constants, setPriority} from 'node:os';
import {ExcelDateTime, Format, Workbook, type Worksheet} from 'wasm-xlsxwriter';
import {exportRefusals} from '@workplace/core/exports';
import {answerServer} from '../otherProcess';
import {plain, type Cell, type Part} from './sheet';

export type Step = {step: 'begin'} | {step: 'add'; part: Part} | {step: 'end'};

/** Excel's limit for one sheet. */
const MAX_ROWS = 2 ** 20;

const BOLD = new Format().setBold();
const DATE = new Format().setNumFormat('yyyy-mm-dd');
const DATE_TIME = new Format().setNumFormat('yyyy-mm-dd hh:mm:ss');

/** In characters. UTF-8 length stands in for the extra width of CJK text. */
function columnWidth({headers, rows}: Part, column: number): number {
  const sample = [headers, ...rows].map(row => String(plain(row[column] ?? null)));
  return Math.min(50, Math.max(...sample.map(text => Buffer.byteLength(text))) + 2);
}

function addHead(sheet: Worksheet, first: Part): void {
  sheet.setName(first.name).free();
  sheet.setFreezePanes(1, 1).free();
  sheet.writeRowWithFormat(0, 0, first.headers, BOLD).free();
  first.headers.forEach((_, column) =>
    sheet.setColumnWidth(column, columnWidth(first, column)).free(),
  );
}

/**
 * The library copies a text that is `<r>…</r>` into the file unescaped, where it can displace every
 * later text. A space at its end prevents that; as rich text, a long one would be refused.
 */
const neverMarkup = (cell: string | number): string | number =>
  typeof cell === 'string' && cell.startsWith('<r>') && cell.endsWith('</r>') ? `${cell} ` : cell;

/** A date needs a format, and so a call of its own. */
function addRows(sheet: Worksheet, top: number, rows: Cell[][]): void {
  const values = rows.map(row =>
    row.map(cell => (typeof cell === 'object' ? undefined : neverMarkup(cell))),
  );
  sheet.writeRowMatrix(top, 0, values).free();
  rows.forEach((row, index) =>
    row.forEach((cell, column) => {
      if (cell && typeof cell === 'object') {
        const [text, format] = 'date' in cell ? [cell.date, DATE] : [cell.dateTime, DATE_TIME];
        const moment = ExcelDateTime.parseFromStr(text);
        sheet.writeDateWithFormat(top + index, column, moment, format).free();
        moment.free();
      }
    }),
  );
}

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

let book: Workbook | undefined;
const sheets: {sheet: Worksheet; height: number}[] = [];

answerServer<Step, Uint8Array | null>(order => {
  if (order.step === 'begin') {
    sheets.splice(0).forEach(({sheet}) => sheet.free());
    book?.free();
    book = new Workbook();
    return null;
  }
  if (!book) {
    throw new Error('The process that began this workbook has ended');
  }
  if (order.step === 'end') {
    return book.saveToBufferSync();
  }
  const {part} = order;
  let open = sheets[part.place];
  // Sheets stand in the order in which they are added, and a later one may fill first.
  while (!open) {
    sheets.push({sheet: book.addWorksheet(), height: 1});
    open = sheets[part.place];
  }
  if (open.height + part.rows.length > MAX_ROWS) {
    throw exportRefusals.exportTooLarge();
  }
  if (open.height === 1) {
    addHead(open.sheet, part);
  }
  addRows(open.sheet, open.height, part.rows);
  open.height += part.rows.length;
  return null;
});
