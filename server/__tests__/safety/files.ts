// Small good files of each format that the server reads, and ways to spoil them.
import {strToU8, unzipSync, zipSync} from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import {allDay, icsOf} from '../support/ics';
import {PNG} from '../support/people';

export const ICS = icsOf([
  allDay(
    'Spring break',
    '20260406',
    '20260409',
    'UID:a',
    'RRULE:FREQ=YEARLY;BYMONTH=4;BYDAY=1MO',
    'EXDATE:20270405',
  ),
  [
    'SUMMARY:补班',
    'UID:a',
    'RECURRENCE-ID:20260406',
    'DTSTART;TZID=Asia/Shanghai:20260509T090000',
    'DURATION:PT9H',
  ],
  allDay(
    'Half day',
    '20261224',
    undefined,
    'RDATE:20261231',
    'RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=3',
  ),
]);

const ROWS = [
  ['Name', 'Company', 'Phone', 'Email', 'Tags', 'Next follow-up'],
  ['Dana Reed', '"Acme, Ltd"', '020 7946 0123', 'dana@example.com', 'lead;uk', '2026-06-02 09:30'],
  ['李明', '华星', '13123456789', '', '', '2026年6月3日'],
];
export const CSV = Buffer.from(ROWS.join('\r\n'));

export const VCARD = Buffer.from(
  [
    'BEGIN:VCARD\nVERSION:2.1\nN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E6=9D=8E;=E6=98=\n=8E',
    'TEL;CELL;PREF:13123456789\nEND:VCARD',
    'BEGIN:VCARD\nVERSION:4.0\nFN:Dana Reed\nORG:Acme\\, Ltd;Sales\nCATEGORIES:lead,uk',
    'ADR;TYPE=work;LABEL="1 High St":;;1 High St;London;;;UK\nEMAIL:dana@example.com\nEND:VCARD',
  ].join('\n'),
);

export const XLSX = await writeExcelFile(ROWS).toBuffer();
export const SHEET = 'xl/worksheets/sheet1.xml';

/** The workbook with one of its XML files rewritten. */
export function workbookWith(name, rewrite) {
  const parts = unzipSync(XLSX);
  const changed = rewrite(Buffer.from(parts[name]));
  return Buffer.from(
    zipSync(
      {...parts, [name]: typeof changed === 'string' ? strToU8(changed) : changed},
      {level: 1},
    ),
  );
}

/** The workbook, saying that its sheet unzips to this size. */
export function workbookDeclaring(size) {
  const bytes = workbookWith(SHEET, xml => xml);
  bytes.writeUInt32LE(size, bytes.indexOf(SHEET) - 8);
  return bytes;
}

export function pngDeclaring(width, height) {
  const bytes = Buffer.from(PNG);
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}
