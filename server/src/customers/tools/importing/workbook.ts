import {Refusal} from '@workplace/core';
import {importRefusals, MAX_UNZIPPED_BYTES} from '@workplace/core/customers/tools';
import {SECOND, toIso} from '@workplace/core/time';
import {clipped, countUpTo} from './bounds';
import type {Contents} from './entry';
import {readTable} from './table';

const CHUNK = 16 * 1024;
/** The reader fills the whole rectangle up to a sheet's last row and column, however empty it is. */
const MAX_CELLS = 5_000_000;
const LAST_ROW = 1_048_576;
const MAX_TAGS = 2_000_000;
/** Rows that are written out, empty ones included. */
const MAX_ROW_TAGS = 200_000;
const ROW_TAG = /<(?:\w+:)?row[\s/>]/g;
const SHEET_TAG = /<(?:\w+:)?sheet\s/g;
const MAX_SHEETS = 200;
const ROW_OR_CELL = /<(?:\w+:)?(row|c)(\s[^<>]*)/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;

/**
 * The XML files of the workbook. Sizes are counted, since a zip file's own word may be wrong. The
 * reader allocates by that word, so it must be within the limit too.
 */
async function unzip(bytes: Buffer): Promise<Buffer[]> {
  const {Unzip, UnzipInflate} = await import('fflate');
  const parts: Uint8Array[][] = [];
  let [size, declared] = [0, 0];
  const zip = new Unzip(file => {
    const chunks: Uint8Array[] = [];
    parts.push(chunks);
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      size += chunk.length;
      chunks.push(chunk);
    };
    if (/\.(?:xml|rels)$/i.test(file.name)) {
      declared += file.originalSize ?? 0;
      file.start();
    }
  });
  zip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK) {
    zip.push(bytes.subarray(start, start + CHUNK), start + CHUNK >= bytes.length);
    if (Math.max(size, declared) > MAX_UNZIPPED_BYTES) {
      throw importRefusals.workbookTooLarge();
    }
  }
  return parts.map(chunks => Buffer.concat(chunks));
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

function cellsSpanned(xml: string): number {
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [, tag, attributes = ''] of xml.matchAll(ROW_OR_CELL)) {
    const [, letters = '', row = 0] = ADDRESS.exec(attributes) ?? [];
    lastRow = Math.max(lastRow, Number(row));
    // A tag that closes itself is an empty cell with a style.
    if (tag === 'c' && !attributes.endsWith('/')) {
      rows = lastRow;
      columns = Math.max(columns, columnNumber(letters));
    }
  }
  return lastRow <= LAST_ROW ? lastRow + rows * columns : Infinity;
}

/** Several sheets can name the same XML file, which is then read once for each. */
const MAX_REREADING = 4;

function isTooLarge(files: readonly string[]): boolean {
  const sheets = files.reduce((sum, xml) => sum + countUpTo(xml, SHEET_TAG, MAX_SHEETS), 0);
  const exceeds = (limit: number, measure: (xml: string) => number): boolean => {
    const sizes = files.map(measure);
    return (
      sizes.reduce((sum, size) => sum + size, 0) > limit ||
      sizes.some(size => size * sheets > MAX_REREADING * limit)
    );
  };
  return (
    sheets > MAX_SHEETS ||
    exceeds(MAX_UNZIPPED_BYTES, xml => xml.length) ||
    exceeds(MAX_TAGS, xml => countUpTo(xml, /<(?!\/)/g, MAX_TAGS)) ||
    exceeds(MAX_ROW_TAGS, xml => countUpTo(xml, ROW_TAG, MAX_ROW_TAGS)) ||
    exceeds(MAX_CELLS, cellsSpanned)
  );
}

/** A date cell has no zone. It is read as if in UTC, a hair off the second. */
const textOf = (cell: unknown): string =>
  cell instanceof Date
    ? toIso(Math.round(cell.getTime() / SECOND) * SECOND)
        .slice(0, 19)
        .replace('T00:00:00', '')
    : clipped(String(cell ?? ''));

/** The customers of every sheet that has headings. */
export async function readWorkbook(bytes: Buffer): Promise<Contents | null> {
  const {default: readWorkbookFile} = await import('read-excel-file/node');
  try {
    if (isTooLarge((await unzip(bytes)).map(String))) {
      throw importRefusals.workbookTooLarge();
    }
    const sheets = await readWorkbookFile(bytes);
    const tables = sheets.flatMap(
      ({sheet, data}) =>
        readTable(
          data.map(row => row.map(textOf)),
          sheets.length > 1 ? sheet : undefined,
        ) ?? [],
    );
    return tables.length === 0
      ? null
      : {
          entries: tables.flatMap(table => table.entries),
          unusedColumns: [...new Set(tables.flatMap(table => table.unusedColumns))],
        };
  } catch (error) {
    throw error instanceof Refusal ? error : importRefusals.unreadableWorkbook();
  }
}
