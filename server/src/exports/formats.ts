import type {ExportFormat} from '@workplace/core/exports';
import type {Cell, Sheet} from './sheet';

export interface ExportFile {
  filename: string;
  bytes: Buffer;
}

type Writer = (stem: string, sheets: Sheet[]) => Promise<ExportFile[]>;

function plain(cell: Cell): string | number {
  if (cell === null || typeof cell !== 'object') {
    return cell ?? '';
  }
  return 'date' in cell ? cell.date : cell.dateTime.replace('T', ' ');
}

const FORMULA = /^[\s]*[=+\-@]|^[\t\r]/;
/** Without it, Excel reads a CSV in the machine's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

const writeCsv: Writer = async (stem, sheets) => {
  const {default: papa} = await import('papaparse');
  return sheets.map(({name, headers, rows}) => {
    const text = papa.unparse([headers, ...rows.map(row => row.map(plain))], {
      escapeFormulae: FORMULA,
    });
    const filename = sheets.length > 1 ? `${stem}-${name}.csv` : `${stem}.csv`;
    return {filename, bytes: Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`)};
  });
};

type WorkbookCell = string | number | null | {value: Date; type: DateConstructor; format: string};

function workbookCell(cell: Cell): WorkbookCell {
  if (cell === null || typeof cell !== 'object') {
    return cell;
  }
  // A spreadsheet's dates have no zone: the wall-clock time is written as if it were UTC.
  return 'date' in cell
    ? {value: new Date(cell.date), type: Date, format: 'yyyy-mm-dd'}
    : {value: new Date(`${cell.dateTime}Z`), type: Date, format: 'yyyy-mm-dd hh:mm:ss'};
}

/** In characters. UTF-8 length stands in for the extra width of CJK text. */
function columnWidth({headers, rows}: Sheet, column: number): number {
  const sample = [headers, ...rows.slice(0, 200)].map(row => String(plain(row[column] ?? null)));
  return Math.min(50, Math.max(...sample.map(text => Buffer.byteLength(text))) + 2);
}

const writeWorkbook: Writer = async (stem, sheets) => {
  const {default: writeExcelFile} = await import('write-excel-file/node');
  const bytes = await writeExcelFile(
    sheets.map(sheet => ({
      sheet: sheet.name,
      stickyRowsCount: 1,
      stickyColumnsCount: 1,
      columns: sheet.headers.map((_, column) => ({width: columnWidth(sheet, column)})),
      data: [
        sheet.headers.map(value => ({value, fontWeight: 'bold' as const})),
        ...sheet.rows.map(row => row.map(workbookCell)),
      ],
    })),
  ).toBuffer();
  return [{filename: `${stem}.xlsx`, bytes}];
};

export const writers: Record<ExportFormat, Writer> = {csv: writeCsv, xlsx: writeWorkbook};
