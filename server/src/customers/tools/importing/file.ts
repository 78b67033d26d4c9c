import {isUtf8} from 'node:buffer';
import {importRefusals} from '@workplace/core/customers/tools';
import {readCsv} from './csv';
import {withinLimit, type Contents} from './entry';
import {readCards} from './vcard';
import {readWorkbook} from './workbook';

const ZIP = '504b0304';
/** The container of .xls files, and of workbooks that have a password. */
const COMPOUND_FILE = 'd0cf11e0';

async function readAnyFormat(bytes: Buffer): Promise<Contents | null> {
  if ([ZIP, COMPOUND_FILE].includes(bytes.toString('hex', 0, 4))) {
    return readWorkbook(bytes);
  }
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw importRefusals.notUtf8();
  }
  const text = new TextDecoder().decode(bytes).replace(/\r{0,2}\n|\r/g, '\n');
  if (/^\s*BEGIN:VCARD/i.test(text)) {
    const cards = withinLimit(text.trim().split(/(?=BEGIN:VCARD)/i));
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
