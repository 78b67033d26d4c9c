// The built server as a process of its own, where its memory and its log can be watched.
import {execFileSync, fork} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {attendanceApi, rulesApi} from '@workplace/core/attendance';
import {companiesApi} from '@workplace/core/companies';
import {customersApi} from '@workplace/core/customers';
import {importApi} from '@workplace/core/customers/tools';
import {MAX_MEDIA_BYTES, mediaApi} from '@workplace/core/media';
import {mailsTo, PNG, send, withPeople} from '../support/server';
import {pngDeclaring, SHEET, workbookDeclaring, workbookWith} from './files';

const MB = 1024 * 1024;
const HEAP_MB = 192;
/** Buffers lie outside the heap, so the whole process has a limit too. */
const PROCESS_MB = 512;
const REPORT_PEAK = 'process.on("message", () => process.send(process.resourceUsage().maxRSS))';

let folder;

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'workplace-built-'));
  await symlink(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');
  await writeFile(path.join(folder, 'package.json'), '{"type": "module"}');
  execFileSync(process.execPath, ['server/build.js', path.join(folder, 'server')]);
}, 60_000);

afterAll(() => rm(folder, {recursive: true, force: true}));

async function start(command) {
  const dataDir = await mkdtemp(path.join(folder, 'data-'));
  const child = fork(path.join(folder, 'server/workplace.js'), [command], {
    execArgv: [`--max-old-space-size=${HEAP_MB}`, `--import=data:text/javascript,${REPORT_PEAK}`],
    env: {PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'info'},
    silent: true,
  });
  const closed = once(child, 'close');
  let log = '';
  [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => (log += chunk)));
  const end = async () => {
    child.kill('SIGKILL');
    await closed;
    return log;
  };
  onTestFinished(end);
  await expect.poll(() => log).toContain('Workplace is running');
  async function peakMb() {
    child.send('peak');
    return (await once(child, 'message'))[0] / 1024;
  }
  return withPeople({url: /Open (http:\S+)/.exec(log)[1], dataDir, peakMb, end});
}

const filled = (head, filler, megabytes) =>
  Buffer.concat([Buffer.from(head), Buffer.alloc(megabytes * MB, filler)]);
const sheetOf = rows =>
  workbookWith(SHEET, xml => String(xml).replace('</sheetData>', `${rows}</sheetData>`));

// prettier-ignore
const OVERSIZED = [
  ['a photo',            '413 fileTooLarge',     mediaApi.upload,       () => filled(PNG, 0, 60)],
  ['a photo, narrowly',  '413 fileTooLarge',     mediaApi.upload,       () => filled(PNG, 0, 10)],
  ['declared pixels',    '413 tooManyPixels',    mediaApi.upload,       () => pngDeclaring(60_000, 60_000)],
  ['a calendar',         '413 fileTooLarge',     rulesApi.readCalendar, () => filled('BEGIN:VCALENDAR', '\n', 2)],
  ['a CSV',              '413 fileTooLarge',     importApi.run,         () => filled('Name\n', 'a', 21)],
  ['CSV rows',           '413 tooManyRows',      importApi.run,         () => filled('Name\n', 'a\n', 19)],
  ['CSV line ends',      '413 tooManyRows',      importApi.run,         () => filled('Name\n', '\r\n', 19)],
  ['CSV columns',        '413 tooManyCells',     importApi.run,         () => filled('Name', ',', 19)],
  ['CSV quotes',         '413 tooManyCells',     importApi.run,         () => filled('Name\n', '"a"b', 19)],
  ['cards',              '413 tooManyRows',      importApi.run,         () => filled('', 'BEGIN:VCARD\n', 19)],
  ['unzipped size',      '413 workbookTooLarge', importApi.run,         () => workbookWith(SHEET, () => filled('', ' ', 100))],
  ['a far cell',         '413 workbookTooLarge', importApi.run,         () => sheetOf('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
  ['cells with no place','413 workbookTooLarge', importApi.run,         () => sheetOf(`<row>${'<c><v>1</v></c>'.repeat(2_500_000)}</row>`)],
  ['empty rows',         '413 workbookTooLarge', importApi.run,         () => sheetOf('<row/>'.repeat(6_000_000))],
  ['nested tags',        '413 workbookTooLarge', importApi.run,         () => sheetOf('<a>'.repeat(12_000_000))],
  ['shared texts',       '413 workbookTooLarge', importApi.run,         () => workbookWith('xl/sharedStrings.xml', xml => String(xml).replace('</sst>', `${'<si><t>a</t></si>'.repeat(2_200_000)}</sst>`))],
  ['lines of a card',    '413 tooManyRows',      importApi.run,         () => filled('BEGIN:VCARD\nVERSION:3.0\n', 'A:\n', 19)],
  ['one sheet many times','413 workbookTooLarge', importApi.run,        () => workbookWith('xl/workbook.xml', xml => String(xml).replace(/<sheet [^>]*>/, tag => tag.repeat(5000)))],
  ['declared size',      '413 workbookTooLarge', importApi.run,         () => workbookDeclaring(400 * MB)],
];

/** The costliest shapes that stay within the limits. */
// prettier-ignore
const BARELY_ALLOWED = [
  ['one long cell',  '200 undefined', importApi.run, () => filled('Name,Tags\nDana,', '、', 18)],
  ['many cells',     '200 undefined', importApi.run, () => `Name\n${'abc,'.repeat(1_990_000)}`],
  ['many quotes',    '400 openQuote', importApi.run, () => `Name\n${'"a'.repeat(499_000)}`],
  ['one long card',  '200 undefined', importApi.run, () => `BEGIN:VCARD\nVERSION:3.0\n${'TEL:1\n'.repeat(590_000)}`],
  ['a wide sheet',   '200 undefined', importApi.run, () => sheetOf('<row r="300"><c r="XFD300"><v>1</v></c></row>')],
  ['deep tags',      '400 unreadableWorkbook', importApi.run, () => sheetOf('<a>'.repeat(1_990_000))],
];

test(
  'what is over a limit is refused by a server under a memory cap',
  {timeout: 180_000},
  async () => {
    // Started before the files are made, since a child's peak begins at its parent's size.
    const server = await start('local');
    const {admin, ruleId} = await server.team();
    for (const [name, expected, route, make] of [...OVERSIZED, ...BARELY_ALLOWED]) {
      const input = {params: {id: ruleId}, file: {name: 'file', bytes: make()}};
      expect.soft(await admin.refusal(route, input).catch(String), name).toBe(expected);
    }
    const body = {name: 'a'.repeat(MB)};
    expect(await admin.refusal(accountsApi.updateMe, {body})).toBe('413 tooLarge');
    expect(await server.peakMb()).toBeLessThan(PROCESS_MB);
    expect((await admin.call(accountsApi.me)).name).toBe(admin.name);
  },
);

test('forty of the largest photos at once are all stored, in bounded memory', async () => {
  const server = await start('local');
  const ann = await server.person('Ann');
  const before = await server.peakMb();
  const bytes = Buffer.concat([PNG], MAX_MEDIA_BYTES);
  const urls = await Promise.all(Array.from({length: 40}, () => ann.upload(bytes)));
  expect((await server.peakMb()) - before).toBeLessThan(200);
  expect((await ann.download(urls[39])).body.equals(bytes)).toBe(true);
});

test('at its most talkative, the log holds no token, code, position or search', async () => {
  const server = await start('serve');
  const email = 'ann@example.com';
  await send(server, accountsApi.requestCode, {body: {email}});
  const [code] = /\d{6}/.exec((await mailsTo(server, email))[0].text);
  const {accessToken, refreshToken} = (
    await send(server, accountsApi.verify, {body: {email, code}})
  ).body;
  const call = (route, input) =>
    send(server, route, input, {authorization: `Bearer ${accessToken}`});
  const {inviteCode} = (await call(companiesApi.create, {body: {name: 'Acme', timeZone: 'UTC'}}))
    .body;
  const punch = {kind: 'in', lat: 48.13712, lng: 11.57534, accuracyM: 8, deviceTime: new Date()};
  const replies = [
    await call(companiesApi.join, {body: {inviteCode}}),
    await call(attendanceApi.punch, {body: punch}),
    await call(attendanceApi.punch, {body: {...punch, kind: accessToken}}),
    await call(accountsApi.refresh, {body: {refreshToken}}),
    await call(customersApi.list, {query: {q: 'Zqsought'}}),
    await call({method: 'GET', path: '/nowhere'}, {query: {accessToken}}),
    await call({method: 'GET', path: '/%E0%A4%A'}, {query: {accessToken}}),
  ];
  expect(replies.map(reply => reply.status)).toEqual([200, 200, 400, 200, 200, 404, 400]);

  const log = await server.end();
  expect(log).toContain('Server listening');
  const secrets = [
    accessToken,
    refreshToken,
    inviteCode,
    email,
    '48.13712',
    '11.57534',
    'Zqsought',
  ];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  expect(log.replace(/"(time|pid)":\d+/g, '')).not.toContain(code);
});
