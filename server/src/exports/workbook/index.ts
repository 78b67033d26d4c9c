// Written here, since workbook libraries build an object for each cell and take many times as long.
import {exportRefusals} from '@workplace/core/exports';
import {DAY} from '@workplace/core/time';
import {plain, type Cell, type ExportFile, type Part, type Sheet, type Writer} from '../sheet';
import {Entry, zipOf} from './archive';
import {escaped, frameOf, SHEET_END, sheetPath, sheetStart, STYLE, TEXTS} from './xml';

/** Excel opens no longer sheet. */
const MAX_ROWS = 1_048_576;
/** A text that comes again after so many others is stored again, which only costs room. */
const TEXTS_REMEMBERED = 30_000;
/** A spreadsheet counts days from the end of 1899. */
const DAYS_BEFORE_1970 = 25_569;

/** A spreadsheet's dates have no zone: the wall-clock time is written as if it were UTC. */
const serialOf = (moment: string): number => Date.parse(moment) / DAY + DAYS_BEFORE_1970;

/** A, B, … Z, AA, AB, … */
const lettersOf = (column: number): string =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

/** In characters. UTF-8 length stands in for the extra width of CJK text. */
function columnWidth({headers, rows}: Sheet, column: number): number {
  const sample = [headers, ...rows].map(row => String(plain(row[column] ?? null)));
  return Math.min(50, Math.max(...sample.map(text => Buffer.byteLength(text))) + 2);
}

interface OpenSheet {
  name: string;
  entry: Entry;
  /** Each column's cell, up to its row's number. */
  cellStarts: string[];
  rowCount: number;
}

export class WorkbookWriter implements Writer {
  private readonly sheets: OpenSheet[] = [];
  private readonly texts = new Entry(TEXTS.path);
  private readonly textPlaces = new Map<string, string>();
  private textCount = 0;
  private newTexts = TEXTS.start;

  /** The end of a cell that holds this text. Such a cell is never read as a formula or a number. */
  private textCell(text: string): string {
    let end = this.textPlaces.get(text);
    if (!end) {
      if (this.textPlaces.size === TEXTS_REMEMBERED) {
        this.textPlaces.clear();
      }
      end = ` t="s"><v>${this.textCount++}</v></c>`;
      this.textPlaces.set(text, end);
      this.newTexts += `<si><t xml:space="preserve">${escaped(text)}</t></si>`;
    }
    return end;
  }

  private cellEnd(cell: NonNullable<Cell>): string {
    if (typeof cell === 'string') {
      return this.textCell(cell);
    }
    if (typeof cell === 'number') {
      return `><v>${cell}</v></c>`;
    }
    return 'date' in cell
      ? ` s="${STYLE.date}"><v>${serialOf(cell.date)}</v></c>`
      : ` s="${STYLE.dateTime}"><v>${serialOf(`${cell.dateTime}Z`)}</v></c>`;
  }

  private row(sheet: OpenSheet, cells: Cell[], style = ''): string {
    const number = String(++sheet.rowCount);
    let xml = `<row r="${number}">`;
    const place = `${number}"${style}`;
    cells.forEach((cell, column) => {
      // Naming each cell's place doubles the file, but some readers need it, our importer's too.
      if (cell !== null && cell !== '') {
        xml += sheet.cellStarts[column] + place + this.cellEnd(cell);
      }
    });
    return `${xml}</row>`;
  }

  async add(part: Part): Promise<void> {
    const {place, name, headers, rows} = part;
    let sheet = this.sheets[place];
    let xml = '';
    if (!sheet) {
      const cellStarts = headers.map((_, column) => `<c r="${lettersOf(column)}`);
      sheet = this.sheets[place] = {
        name,
        entry: new Entry(sheetPath(place)),
        cellStarts,
        rowCount: 0,
      };
      xml = sheetStart(headers.map((_, column) => columnWidth(part, column)));
      xml += this.row(sheet, headers, ` s="${STYLE.header}"`);
    }
    if (sheet.rowCount + rows.length > MAX_ROWS) {
      throw exportRefusals.exportTooLarge();
    }
    for (const cells of rows) {
      xml += this.row(sheet, cells);
    }
    await Promise.all([sheet.entry.write(xml), this.texts.write(this.newTexts)]);
    this.newTexts = '';
  }

  size(): number {
    return this.sheets.reduce((sum, {entry}) => sum + entry.packedSize, this.texts.packedSize);
  }

  async finish(stem: string): Promise<ExportFile[]> {
    const endings = [
      ...Object.entries(frameOf(this.sheets.map(sheet => sheet.name))).map(([path, xml]) => ({
        entry: new Entry(path),
        xml,
      })),
      {entry: this.texts, xml: this.newTexts + TEXTS.end},
      ...this.sheets.map(({entry}) => ({entry, xml: SHEET_END})),
    ];
    await Promise.all(endings.map(({entry, xml}) => entry.write(xml)));
    return [{filename: `${stem}.xlsx`, bytes: await zipOf(endings.map(({entry}) => entry))}];
  }
}
