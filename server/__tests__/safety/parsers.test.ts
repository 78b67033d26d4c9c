import fc from 'fast-check';
import {expect, test} from 'vitest';
import {rulesApi} from '@workplace/core/attendance';
import {importApi, readCard} from '@workplace/core/customers/tools';
import {mediaApi} from '@workplace/core/media';
import {M4A} from '../support/audio';
import {PNG, testServer} from '../support/server';
import {CSV, ICS, SHEET, VCARD, workbookWith, XLSX} from './files';
import {watchRows} from './world';

const SNIPPETS = [
  '',
  '\0',
  '"',
  '\n',
  '\r\n ',
  ';',
  ':',
  ',',
  '=',
  '\\',
  '<',
  '-1',
  '0',
  '9999999999',
  '1e999',
  '😀',
  '=00',
  '&#0;',
  '&#xD800;',
  '__proto__',
];

const edit = fc.record({
  at: fc.nat().map(n => n / 2 ** 31),
  cut: fc.constantFrom(0, 0, 1, 1, 4, 30),
  insert: fc.oneof(
    {weight: 4, arbitrary: fc.constantFrom(...SNIPPETS).map(text => Buffer.from(text))},
    fc.uint8Array({maxLength: 3}),
  ),
});

/** The same spoiled copies on every run. */
function spoiled(bytes, count) {
  const plans = fc.noBias(fc.array(edit, {minLength: 1, maxLength: 3}));
  return fc.sample(plans, {seed: 7, numRuns: count}).map(edits =>
    edits.reduce((copy, {at, cut, insert}) => {
      const start = Math.floor(at * copy.length);
      return Buffer.concat([copy.subarray(0, start), insert, copy.subarray(start + cut)]);
    }, bytes),
  );
}

const spoiledInside = name =>
  Array.from({length: 30}, (_, n) => workbookWith(name, xml => spoiled(xml, n + 1)[n]));

const CASES = {
  calendars: () => [rulesApi.readCalendar, spoiled(ICS, 200)],
  'CSV files': () => [importApi.run, spoiled(CSV, 100)],
  vCards: () => [importApi.run, spoiled(VCARD, 100)],
  workbooks: () => [
    importApi.run,
    [
      ...spoiled(XLSX, 25),
      ...[SHEET, 'xl/sharedStrings.xml', 'xl/workbook.xml'].flatMap(spoiledInside),
    ],
  ],
  'photos and sounds': () => [
    mediaApi.upload,
    [PNG, M4A.subarray(0, 80)].flatMap(one => spoiled(one, 30)),
  ],
};

test.each(Object.keys(CASES))('spoiled %s are read or clearly refused', async format => {
  const server = await testServer();
  const {admin, ruleId} = await server.team();
  const checkRows = await watchRows(server);
  const [route, copies] = CASES[format]();
  const statuses = new Set();
  for (const [index, bytes] of copies.entries()) {
    const input = {params: {id: ruleId}, file: {name: 'file', bytes}};
    const {status, body} = await admin.send(route, input);
    const label = `copy ${index}: ${status} ${body.code}`;
    const refused = [400, 413].includes(status) && body.code && body.message;
    expect.soft(status === 200 || refused, label).toBeTruthy();
    await checkRows(status, label);
    statuses.add(status);
  }
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400]));
});

test('spoiled card text gives text fields or nothing', () => {
  const card =
    'Acme Ltd\nDANA REED\nHead of Sales\nM +44 7700 900123\ndana@acme.example\n1 High Street\n李明 经理';
  for (const [index, bytes] of spoiled(Buffer.from(card), 500).entries()) {
    const lines = String(bytes).split('\n');
    const fields = readCard(
      lines.map((text, n) => ({text, height: [0, 24, 50, NaN][(index + n) % 4]})),
    );
    expect(Object.values(fields ?? {}).filter(value => typeof (value ?? '') !== 'string')).toEqual(
      [],
    );
  }
});
