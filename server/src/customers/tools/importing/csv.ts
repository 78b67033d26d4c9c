import type {ParseResult} from 'papaparse';
import {importRefusals, MAX_IMPORT_ROWS} from '@workplace/core/customers/tools';
import type {Contents} from './entry';
import {findHeadings, HEADING_ROWS, readTable} from './table';

const SEPARATORS = [',', ';', '\t', '|'];
/** Room for the empty rows that spreadsheets leave between and under customers. */
const MAX_LINES = 10 * MAX_IMPORT_ROWS;

export async function readCsv(text: string): Promise<Contents | null> {
  const {default: papa} = await import('papaparse');
  const parse = (delimiter: string, preview: number): ParseResult<string[]> =>
    papa.parse<string[]>(text, {delimiter, newline: '\n', preview});
  // A title above the headings misleads a guess from the lines' shapes, so the headings decide.
  const known = SEPARATORS.map(one => findHeadings(parse(one, HEADING_ROWS).data).known);
  const {data, errors} = parse(SEPARATORS[known.indexOf(Math.max(...known))] ?? ',', MAX_LINES + 1);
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
