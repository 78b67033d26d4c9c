import {isUtf8} from 'node:buffer';
import {importRefusals, MAX_IMPORT_ROWS} from '@workplace/core/customers/tools';
import {hasOver} from './bounds';
import {readCsv} from './csv';
import {withinLimit, type Contents} from './entry';
import {readCards} from './vcard';
import {readWorkbook} from './workbook';

const ZIP = '504b0304';
/** The container of .xls files, and of workbooks that have a password. */
const COMPOUND_FILE = 'd0cf11e0';
const LINE_END = /\r{0,2}\n|\r/g;
/** Contact cards fold their photos into many short lines. */
const MAX_LINES = 600_000;

export const isWorkbook = (bytes: Buffer): boolean =>
  [ZIP, COMPOUND_FILE].includes(bytes.toString('hex', 0, 4));

async function readAnyFormat(bytes: Buffer): Promise<Contents | null> {
  if (isWorkbook(bytes)) {
    return readWorkbook(bytes);
  }
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw importRefusals.notUtf8();
  }
  const written = new TextDecoder().decode(bytes);
  if (hasOver(written, LINE_END, MAX_LINES)) {
    throw importRefusals.tooManyRows({limit: MAX_IMPORT_ROWS});
  }
  const text = written.replace(LINE_END, '\n');
  if (/^\s*BEGIN:VCARD/i.test(text)) {
    const cards = withinLimit(text.trim().split(/(?=BEGIN:VCARD)/i, MAX_IMPORT_ROWS + 1));
    return {entries: await readCards(cards), unusedColumns: []};
  }
  return readCsv(text);
}

/** The customers in a file, whose format is told by its bytes and not by its name. */
export async function readCustomerFile(bytes: Buffer): Promise<Contents> {
  const contents = await readAnyFormat(bytes);
  if (!contents) {
    throw importRefusals.noHeadings();
  }
  withinLimit(contents.entries);
  return contents;
}
