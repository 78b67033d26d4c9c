import type {ParseResult} from 'papaparse';
import {importRefusals, MAX_IMPORT_ROWS} from '@workplace/core/customers/tools';
import {hasOver} from './bounds';
import type {Contents} from './entry';
import {findHeadings, HEADING_ROWS, readTable} from './table';

const SEPARATORS = [',', ';', '\t', '|'];
/** Room for the empty rows that spreadsheets leave between and under customers. */
const MAX_LINES = 10 * MAX_IMPORT_ROWS;
const MAX_CELLS = 200 * MAX_IMPORT_ROWS;
/** Each may be a misplaced quotation mark, for which the parser keeps an error. */
const MAX_QUOTED_CELLS = 50 * MAX_IMPORT_ROWS;
/** How much of the start is searched for the headings' separator. */
const HEAD_CHARS = 64 * 1024;

export async function readCsv(text: string): Promise<Contents | null> {
  const {default: papa} = await import('papaparse');
  const parse = (part: string, delimiter: string, preview: number): ParseResult<string[]> =>
    papa.parse<string[]>(part, {delimiter, newline: '\n', preview});
  // A title above the headings misleads a guess from the lines' shapes, so the headings decide.
  const known = SEPARATORS.map(
    one => findHeadings(parse(text.slice(0, HEAD_CHARS), one, HEADING_ROWS).data).known,
  );
  const separator = SEPARATORS[known.indexOf(Math.max(...known))] ?? ',';
  if (
    hasOver(text, new RegExp(`[${separator}]`, 'g'), MAX_CELLS) ||
    hasOver(text, new RegExp(`"[^"\n${separator}]`, 'g'), MAX_QUOTED_CELLS) ||
    hasOver(text, /""/g, MAX_CELLS)
  ) {
    throw importRefusals.tooManyCells();
  }
  const {data, errors} = parse(text, separator, MAX_LINES + 1);
  if (data.length > MAX_LINES) {
    throw importRefusals.tooManyRows({limit: MAX_IMPORT_ROWS});
  }
  const contents = readTable(data);
  const badQuote = errors.find(error => error.type === 'Quotes');
  if (contents && badQuote) {
    throw importRefusals.openQuote({row: (badQuote.row ?? 0) + 1});
  }
  return contents;
}
