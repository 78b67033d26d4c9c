import {expect, test} from 'vitest';
import {MAX_CALENDAR_BYTES, rulesApi, statisticsApi} from '@workplace/core/attendance';
import {allDay, icsOf} from '../support/ics';
import {testServer} from '../support/server';

async function importer(rule) {
  const server = await testServer();
  const {admin, ann, ruleId} = await server.team(rule);
  const input = bytes => ({params: {id: ruleId}, file: {name: 'holidays.ics', bytes}});
  const read = bytes => admin.call(rulesApi.readCalendar, input(bytes));
  const lines = async (...file) =>
    (await read(icsOf(...file))).entries.map(({from, dates, kind, doubt, name}) =>
      [from, dates.length, kind ?? doubt, name].join(' ').trim(),
    );
  return {
    server,
    admin,
    ann,
    read,
    lines,
    refusal: bytes => admin.refusal(rulesApi.readCalendar, input(bytes)),
  };
}

test('every way of writing a range gives its dates, and a time zone’s own dates give none', async () => {
  const {lines} = await importer({timeZone: 'Asia/Shanghai'});
  const zone = [
    'BEGIN:VTIMEZONE',
    'TZID:Pacific',
    'BEGIN:STANDARD',
    'DTSTART:20071104T020000',
    'RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU',
    'END:STANDARD',
    'END:VTIMEZONE',
  ];
  const events = [
    allDay('Exclusive end', '20260601', '20260604'),
    allDay('No end', '20260605'),
    ['SUMMARY:Equal end', 'DTSTART:20260606', 'DTEND:20260606'],
    ['SUMMARY:Duration', 'DTSTART;TZID=America/Los_Angeles:20260607', 'DURATION:PT86400S'],
    [
      'SUMMARY:Far west',
      'DTSTART;TZID=Pacific:20260608T000000',
      'DTEND;TZID=Pacific:20260608T235900',
    ],
    ['SUMMARY:In UTC', 'DTSTART:20260608T160000Z', 'DTEND:20260610T160000Z'],
    ['SUMMARY:UTC midnight', 'DTSTART:20260612T000000Z', 'DTEND:20260613T000000Z'],
    ['SUMMARY', ' :Folded\\, twice', 'DTSTART', ' ;VALUE=DATE', ' :20260614'],
    allDay('', '20050101'),
    allDay('No end', '20260605'),
  ];
  expect(await lines(events, zone)).toEqual([
    '2026-06-01 3 holiday Exclusive end',
    '2026-06-05 1 holiday No end',
    '2026-06-06 1 holiday Equal end',
    '2026-06-07 1 holiday Duration',
    '2026-06-08 1 holiday Far west',
    '2026-06-09 2 holiday In UTC',
    '2026-06-12 1 holiday UTC midnight',
    '2026-06-14 1 holiday Folded, twice',
    '2005-01-01 1 holiday',
  ]);
});

test('make-up days are proposed as working dates, and doubtful events are left out', async () => {
  const {lines} = await importer();
  expect(
    await lines([
      allDay('上班(补劳动节假期)', '20260601'),
      ['SUMMARY:国庆节 补班', 'DTSTART:20260602T090000', 'DTEND:20260602T180000'],
      allDay('Non-working day', '20260603'),
      allDay("Workers' Day", '20260604'),
      ['SUMMARY:Meeting', 'DTSTART:20260605T100000', 'DTEND:20260605T110000'],
      allDay('Flag Day', '20260614', '20260615', 'DESCRIPTION:Observance\\nTo hide these…'),
      allDay('Summer term', '20260701', '20260901'),
    ]),
  ).toEqual([
    '2026-06-01 1 workday 上班(补劳动节假期)',
    '2026-06-02 1 workday 国庆节 补班',
    '2026-06-03 1 holiday Non-working day',
    "2026-06-04 1 holiday Workers' Day",
    '2026-06-05 1 partDay Meeting',
    '2026-06-14 1 observance Flag Day',
    '2026-07-01 62 long Summer term',
  ]);
});

test('repeats are expanded over this year and the next, with their exceptions', async () => {
  const {lines, read} = await importer();
  const yearly = (name, from, ...more) =>
    allDay(name, from, null, `UID:${name}`, 'RRULE:FREQ=YEARLY', ...more);
  const events = [
    allDay('Harvest', '19411127', '19411129', 'RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=4TH'),
    yearly('Skipped', '20200301', 'EXDATE;VALUE=DATE:20260301'),
    yearly('Moved', '20200610'),
    [
      'UID:Moved',
      'RECURRENCE-ID;TZID=Asia/Hong_Kong:20260610T000000',
      'DTSTART;VALUE=DATE:20260608',
    ],
    ['UID:Moved', 'RECURRENCE-ID:20270610T000000Z', 'DTSTART:20270610', 'STATUS:CANCELLED'],
    allDay('Ended', '20200701', null, 'RRULE:FREQ=YEARLY;UNTIL=20260701'),
    allDay('Counted', '20260803', null, 'RRULE:FREQ=WEEKLY;COUNT=2'),
    allDay('Listed', '20260901', null, 'RDATE;VALUE=DATE:20260903'),
    allDay('Leap day', '20240229', null, 'RRULE:FREQ=YEARLY'),
    yearly('Called off', '20201001', 'STATUS:CANCELLED'),
  ];
  expect(await lines(events)).toEqual([
    '2026-06-08 1 holiday Moved',
    '2026-07-01 1 holiday Ended',
    '2026-08-03 1 holiday Counted',
    '2026-08-10 1 holiday Counted',
    '2026-09-01 1 holiday Listed',
    '2026-09-03 1 holiday Listed',
    '2026-11-26 2 holiday Harvest',
    '2027-03-01 1 holiday Skipped',
    '2027-11-25 2 holiday Harvest',
  ]);
  expect(await read(icsOf(events))).toMatchObject({
    repeatsOver: {from: '2026-01-01', to: '2027-12-31'},
    cancelledCount: 2,
    unusable: [],
  });
});

test('an event that makes no sense is named, and the rest is still read', async () => {
  const {read} = await importer();
  const found = await read(
    icsOf([
      ['SUMMARY:No start'],
      allDay('No such date', '20260231'),
      allDay('Backwards', '20260605', '20260601'),
      allDay('Endless search', '20260101', null, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'),
      allDay('Every second', '20260101', null, 'RRULE:FREQ=SECONDLY'),
      allDay('Lunar', '20260217', null, 'RRULE:RSCALE=CHINESE;FREQ=YEARLY'),
      allDay('Fine', '20260601'),
    ]),
  );
  expect(found.entries.map(entry => entry.name)).toEqual(['Fine']);
  expect(found.unusable).toEqual([
    'No start',
    'No such date',
    'Backwards',
    'Endless search',
    'Every second',
    'Lunar',
  ]);
});

test('dates of a closed month are shown and left out', async () => {
  const {server, admin, read} = await importer();
  await server.at('2026-06-03 12:00');
  await admin.call(statisticsApi.close, {params: {month: '2026-05'}, body: {}});
  const file = icsOf([
    allDay('May Day', '20260501'),
    allDay('Long weekend', '20260530', '20260602'),
  ]);
  expect((await read(file)).entries).toMatchObject([
    {kind: null, dates: [], closedMonths: ['2026-05']},
    {kind: 'holiday', from: '2026-05-30', dates: ['2026-06-01'], closedMonths: ['2026-05']},
  ]);
});

test('a byte-order mark, long runs of spaces and a line folded inside a character are read', async () => {
  const {read} = await importer();
  const file = icsOf([allDay('元旦', '20260101', null, `DESCRIPTION:${' '.repeat(500_000)}.`)]);
  const cut = file.indexOf('元') + 1;
  const bytes = Buffer.concat([
    Buffer.from('\ufeff'),
    file.subarray(0, cut),
    Buffer.from('\r\n '),
    file.subarray(cut),
  ]);
  expect((await read(bytes)).entries).toMatchObject([{name: '元旦'}]);
});

test.each(['\n', '\r', '\r\r\n'])('folded lines that end in %j are read', async ending => {
  const {read} = await importer();
  const text = icsOf([allDay('New\r\n  Year', '20260101')]).toString();
  const {entries} = await read(Buffer.from(text.replaceAll('\r\n', ending)));
  expect(entries).toMatchObject([{name: 'New Year'}]);
});

test.each([
  ['no line', ['', '']],
  ['every line', ['  ', '  ']],
  ['the folded lines', ['', ' \t']],
])('a file with spaces at the end of %s is read', async (_, [padding, atFolds]) => {
  const {read} = await importer();
  const event = ['SUMM', ' ARY:Eve', 'DTSTART;VALUE=DA', ' TE:2026', ' 1231'];
  const prose = ['SUMMARY:New ', ' Ye', ' ar', 'DTSTART:20260101'];
  const text = icsOf([event.map(line => line + atFolds), prose]).toString();
  const {entries} = await read(Buffer.from(text.replaceAll('\r\n', `${padding}\r\n`)));
  expect(entries).toMatchObject([
    {name: 'New Year', from: '2026-01-01'},
    {name: 'Eve', from: '2026-12-31'},
  ]);
});

test('a punch is answered while a large calendar is read, and files do not get mixed', async () => {
  const {ann, read} = await importer();
  const large = icsOf(Array(12_000).fill(allDay('Large', '20260101')));
  const reading = Promise.all([large, icsOf([allDay('Small', '20260101')])].map(read));
  const punched = ann.queued('in', '2026-05-29 19:00').then(() => 'punch');
  expect(await Promise.race([reading, punched])).toBe('punch');
  expect((await reading).map(({entries}) => entries[0].name)).toEqual(['Large', 'Small']);
});

test('an empty calendar is empty, and other files are refused with their cause', async () => {
  const {read, refusal} = await importer();
  const file = icsOf([allDay('Año Nuevo', '20260101')]);
  const daily = from => name => allDay(name, from, null, 'RRULE:FREQ=DAILY');
  expect((await read(icsOf([]))).entries).toEqual([]);
  expect(await refusal(Buffer.from(''))).toBe('400 notACalendar');
  expect(await refusal(Buffer.from('BEGIN:VCARD\r\nEND:VCARD'))).toBe('400 notACalendar');
  expect(await refusal(file.subarray(0, -20))).toBe('400 notACalendar');
  expect(await refusal(Buffer.from(file.toString(), 'latin1'))).toBe('400 calendarEncoding');
  expect(await refusal(Buffer.alloc(MAX_CALENDAR_BYTES + 1))).toBe('413 fileTooLarge');
  expect(await refusal(icsOf([...'abc'].map(daily('20260101'))))).toBe('413 calendarTooFull');
  expect(await refusal(icsOf([...'abcdefghijkl'].map(daily('19000101'))))).toBe(
    '413 calendarTooFull',
  );
});
