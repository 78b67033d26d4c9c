import {strToU8, unzipSync, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {importApi} from '@workplace/core/customers/tools';
import {testServer} from '../support/server';
import {importFile, reasons, upload} from './support';

const someone = async () => (await testServer()).person('Ann Weber');
const preview = (person, bytes) => importFile(person, bytes, {preview: true});

const workbook = sheets =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({sheet, data}))).toBuffer();

test('a CSV reads alike with any separator, line end, title, spelling of headings or empty rows', async () => {
  const ann = await someone();
  const files = [
    'Name,Company,Phone\nZoë Müller,"Reed, Sons",020 7946 0123',
    '\ufeffsep=;\r\nNAME;ORGANISATION;TEL.\r\n;;\r\nZoë Müller;Reed, Sons;="020 7946 0123"\r\n\r\n',
    'Leads, June, north\r\rfull_name\tcompany name\tMobile (work)\r Zoë  Müller \tReed, Sons\t020 7946 0123\r',
    "客户名单\n电话|客户名称|联系人*\n'020 7946 0123|Reed, Sons|Zoë Müller\n电话|客户名称|联系人*\n",
    'Name,Surname,Company,Phone,\nZoë,Müller,"Reed, Sons",020 7946 0123,',
  ];
  for (const file of files) {
    expect(await preview(ann, file), file).toMatchObject({
      sample: [{name: 'Zoë Müller', org: 'Reed, Sons', phone: '020 7946 0123'}],
      skipped: [],
    });
  }
});

test("Google's and Outlook's exports give the right column for each field", async () => {
  const ann = await someone();
  const google = `First Name,Last Name,Organization Name,Organization Title,Labels,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value,Address 1 - Formatted,Address 1 - City
明,李,Acme,Buyer,VIP ::: * myContacts,a@acme.com ::: b@acme.com,Work Fax,020 7946 0999,Mobile,07700 900123,"1 High St
Leeds",Leeds`;
  const outlook = `Title,First Name,Last Name,Company,Job Title,Business Street,Business City,Business Fax,Business Phone,Mobile Phone,E-mail Address,Categories
Dr.,Dana,Reed,Acme,,1 High St,Leeds,020 7946 0999,020 7946 0123,,a@acme.com,VIP;North`;
  const shared = {org: 'Acme', email: 'a@acme.com', addressText: '1 High St, Leeds'};
  expect((await preview(ann, google)).sample).toEqual([
    {...shared, name: '李明', title: 'Buyer', phone: '07700 900123', tags: ['VIP']},
  ]);
  expect(await preview(ann, outlook)).toMatchObject({
    sample: [
      {...shared, name: 'Dana Reed', title: null, phone: '020 7946 0123', tags: ['VIP', 'North']},
    ],
    unusedColumns: ['Business Fax'],
  });
});

test('each row that cannot be trusted is skipped with its row and reason', async () => {
  const result = await preview(
    await someone(),
    `Name,Phone,Email,Next follow-up
Rounded,4.41E+11,,
Rounded again,441235000000,,
,020 7946 0123,,
Reed, Dana,020 7946 0124,d@example.com,2026-06-30
Unclear,,,03/04/2026
${'x'.repeat(121)},,,
Kept,ask Sam,none,2026/6/30
Printed by Sam`,
  );
  expect(reasons(result.skipped)).toEqual(
    [
      /^Row 2: .* 4\.41E\+11/,
      /^Row 3: .* 441235000000/,
      /^Row 4: .*neither a name/,
      /^Row 5: .*more cells/,
      /^Row 6: .*"03\/04\/2026"/,
      /^Row 7: Name: Use at most 120/,
      /^Row 9: .*remark/,
    ].map(pattern => expect.stringMatching(pattern)),
  );
  expect(result.sample).toMatchObject([
    {name: 'Kept', phone: null, email: null, nextFollowUpAt: '2026-06-30T09:00:00.000Z'},
  ]);
  expect(reasons(result.notes)).toEqual([expect.stringMatching(/^Row 8: .*"ask Sam".*"none"/)]);
});

test('a date is taken in any spelling that can mean only one day', async () => {
  const dates = [
    '2026-06-30',
    '30/06/2026',
    '6/30/2026 9:00',
    '30.6.2026',
    '30-Jun-2026',
    '"June 30, 2026"',
    '2026年6月30日',
    '2026-06-30T11:00:00+02:00',
  ];
  const file = ['Name,Next follow-up', ...dates.map((date, n) => `Lead ${n},${date}`)].join('\n');
  const {sample} = await preview(await someone(), file);
  expect(sample.map(one => one.nextFollowUpAt)).toEqual(
    dates.map(() => '2026-06-30T09:00:00.000Z'),
  );
});

test('a workbook is read from every sheet with headings, with its numbers and dates whole', async () => {
  const next = {value: new Date('2026-06-30T14:10Z'), type: Date, format: 'dd/mm/yyyy hh:mm'};
  const bytes = await workbook({
    'Read me': [['Filled in by sales']],
    North: [['客户表'], [null], ['姓名', '手机', '下次跟进'], ['李明', 8613123456789, next]],
    South: [
      ['Name', 'Phone'],
      ['Rounded', 4.41e11],
    ],
  });
  expect(await preview(await someone(), bytes)).toMatchObject({
    sample: [{name: '李明', phone: '8613123456789', nextFollowUpAt: '2026-06-30T14:10:00.000Z'}],
    skipped: [{place: 'South, row 2'}],
  });
});

test('vCards of each version are read, and a broken one spoils only itself', async () => {
  const cards = `BEGIN:VCARD
VERSION:2.1
N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E6=9D=8E;=E6=
=98=8E;;;
ORG;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:M=FCller;Sales
TEL;WORK;FAX;PREF:020 7946 0999
TEL;HOME:020 7946 0111
TEL;CELL:07700 900123
END:VCARD
BEGIN:VCARD
VERSION:3.0
FN:Cut Short
BEGIN:VCARD
VERSION:4.0
FN:Dana
  Reed
ORG:Reed\\; Sons\\, Ltd;North
TEL;VALUE=uri;TYPE="voice,work":tel:+44-20-7946-0123
item1.ADR;GEO="geo:53.8,-1.5";TYPE=work:;;1 High St\\nFloor 2;Leeds;;;
CATEGORIES:myContacts,VIP
END:VCARD
`;
  const ann = await someone();
  for (const lineEnd of ['\n', '\r\n', '\r\r\n']) {
    expect(await preview(ann, cards.replaceAll('\n', lineEnd))).toMatchObject({
      sample: [
        {name: '李明', org: 'Müller', phone: '07700 900123'},
        {
          name: 'Dana Reed',
          org: 'Reed; Sons, Ltd',
          phone: '+44-20-7946-0123',
          addressText: '1 High St, Floor 2, Leeds',
          tags: ['VIP'],
        },
      ],
      skipped: [{place: 'Card 2'}],
    });
  }
});

test('a file that cannot be read is refused by its cause', async () => {
  const ann = await someone();
  const good = await workbook({Leads: [['Name'], ['Dana']]});
  const withSheet = xml => zipSync({...unzipSync(good), 'xl/worksheets/sheet1.xml': strToU8(xml)});
  const farCell = '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row>';
  const files = [
    ['400 notUtf8', Buffer.from('Name\nZoë', 'latin1')],
    ['400 notUtf8', Buffer.from('Name\nZoe', 'utf16le')],
    ['400 noHeadings', 'Dana Reed,020 7946 0123'],
    ['400 noHeadings', ''],
    ['400 openQuote', 'Name,Company\n"Dana,Acme\nOmar,Cedar'],
    ['400 unreadableWorkbook', good.subarray(0, 300)],
    ['400 unreadableWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['413 workbookTooLarge', withSheet(' '.repeat(41 * 1024 * 1024))],
    ['413 workbookTooLarge', withSheet(`<worksheet><sheetData>${farCell}</sheetData></worksheet>`)],
    ['413 tooManyRows', `Name\n${'Dana\n'.repeat(10_001)}`],
    ['413 fileTooLarge', Buffer.alloc(20 * 1024 * 1024 + 1, 'a')],
  ];
  for (const [refusal, bytes] of files) {
    expect(await ann.refusal(importApi.run, upload(bytes))).toBe(refusal);
  }
});

test.each([
  [
    ['03/04/2026', '21/03/2026'],
    ['2026-04-03T09:00', '2026-03-21T09:00'],
  ],
  [
    ['3/4/26 2:05 PM', '3/21/26 12:00 AM'],
    ['2026-03-04T14:05', '2026-03-21T00:00'],
  ],
  [
    ['03/04/2026', '21/03/2026', '03/22/2026'],
    ['2026-03-21T09:00', '2026-03-22T09:00'],
  ],
  [
    ['03/04/2026', '2026-03-21', '21/03/26'],
    ['2026-04-03T09:00', '2026-03-21T09:00', '2026-03-21T09:00'],
  ],
  [['21/03/26', '13:00', '2026-03-21 24:00'], []],
  [['21/03/26', '31/04/26'], []],
  [['26/03/21', '26/04/31'], []],
  [
    ['46203', '46203.59375', '30-Jun-26'],
    ['2026-06-30T09:00', '2026-06-30T14:15', '2026-06-30T09:00'],
  ],
])('in a column of %j, only what is certain is read', async (dates, expected) => {
  const ann = await (await testServer()).person('Ann');
  const file = ['Name,Next follow-up', ...dates.map((date, n) => `Lead ${n},${date}`)].join('\n');
  const {sample, skipped} = await importFile(ann, file, {preview: true});
  expect(sample.map(one => one.nextFollowUpAt.slice(0, 16))).toEqual(expected);
  expect(skipped).toHaveLength(dates.length - expected.length);
});
