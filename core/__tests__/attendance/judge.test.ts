import {describe, expect, test} from 'vitest';
import {currentDay, stampPunch, totalsOf} from '../../src/attendance';
import {absence, at, dayOf, factsWith, punch, rule, rulebookOf} from './scenario';

const LUNCH = {fields: {breakStart: '12:00', breakEnd: '13:00'}};
const EVERYDAY = {fields: {mode: 'everyday'}};
const NIGHT = {
  timeZone: 'Europe/Berlin',
  startTime: '22:00',
  endTime: '06:00',
  workdays: [1, 2, 3, 4, 5, 6, 7],
};
const TUESDAY = {date: '2026-06-02'};
const clean = {exceptions: []};

const cases = table =>
  test.each(table)('%s', (_, punches, options, expected) =>
    expect(dayOf(punches, options)).toMatchObject(expected),
  );

describe('arriving and leaving', () =>
  cases([
    [
      'the last second of grace is on time, whatever its fraction',
      ['in 09:10:00.900', 'out 18:00'],
      {},
      {...clean, workedMin: 530},
    ],
    [
      'lateness counts from the start, rounded up',
      ['in 09:15:20', 'out 18:00'],
      {},
      {exceptions: ['late'], lateMin: 16, shortMin: 16},
    ],
    [
      'a second early is a minute early',
      ['in 09:00', 'out 17:59:59'],
      {},
      {exceptions: ['early'], earlyMin: 1, workedMin: 539},
    ],
    [
      'seconds are rounded down once a day',
      ['in 09:00', 'out 10:00:40', 'in 11:00', 'out 18:00:40'],
      {},
      {workedMin: 481},
    ],
    [
      'a long gap is short time, not an exception',
      ['in 09:00', 'out 11:00', 'in 16:00', 'out 18:00'],
      {},
      {...clean, shortMin: 300},
    ],
    [
      'arriving early is no overtime',
      ['in 07:00', 'out 19:30'],
      LUNCH,
      {workedMin: 690, overtimeMin: 90, expectedMin: 480},
    ],
    [
      'an out alone has no in',
      ['out 17:00', 'out 18:00'],
      {},
      {exceptions: ['missingIn'], workedMin: 0},
    ],
    [
      'a second stretch left open adds nothing',
      ['in 09:00', 'out 12:00', 'in 13:00'],
      {},
      {exceptions: ['missingOut'], workedMin: 180},
    ],
    [
      "a weekday's own hours replace the break too",
      ['in 09:00', 'out 14:00'],
      {
        fields: {
          ...LUNCH.fields,
          weekdayHours: [{weekday: 1, startTime: '09:00', endTime: '14:00'}],
        },
      },
      {...clean, workedMin: 300, expectedMin: 300},
    ],
    [
      'outside is kept beside late',
      ['in 09:30 far', 'out 18:00'],
      {},
      {exceptions: ['late', 'outside']},
    ],
  ]));

describe('the work date', () =>
  cases([
    [
      'an out four hours past the line closes the day',
      ['in 09:00', 'out 2026-06-02 05:30'],
      {},
      {...clean, workedMin: 1230},
    ],
    [
      'a second later it does not',
      ['in 09:00', 'out 2026-06-02 05:30:01'],
      {},
      {exceptions: ['missingOut'], workedMin: 0},
    ],
    [
      'the last of two outs past the line counts',
      ['in 09:00', 'out 2026-06-02 02:00', 'out 2026-06-02 02:05'],
      {},
      {workedMin: 1025},
    ],
    [
      'and leaves the next date alone',
      ['in 09:00', 'out 2026-06-02 02:00', 'out 2026-06-02 02:05'],
      TUESDAY,
      {exceptions: ['absent']},
    ],
    [
      'a new in ends the chance to close',
      ['in 09:00', 'in 2026-06-02 02:00', 'out 2026-06-02 03:00'],
      {},
      {exceptions: ['missingOut']},
    ],
    [
      'nothing is missing while the out can still come',
      ['in 09:00'],
      {now: '2026-06-02 05:00'},
      {...clean, over: false, shortMin: 0},
    ],
    [
      'absence appears at the line',
      [],
      {now: '2026-06-02 01:30'},
      {exceptions: ['absent'], shortMin: 540},
    ],
    ['and not before', [], {now: '2026-06-02 01:29'}, clean],
    [
      'an everyday out has sixteen hours',
      ['in 20:00', 'out 2026-06-02 12:00'],
      EVERYDAY,
      {...clean, workedMin: 960, overtimeMin: 0},
    ],
    [
      'an everyday stretch within one date has no limit',
      ['in 05:00', 'out 23:00'],
      EVERYDAY,
      {workedMin: 1080},
    ],
    [
      'a spring night is an hour shorter',
      ['in 2026-03-28 22:00+01:00', 'out 2026-03-29 06:00+02:00'],
      {date: '2026-03-28', fields: NIGHT},
      {...clean, workedMin: 420, expectedMin: 480},
    ],
    [
      'the last night before everyday mode can be closed',
      ['in 22:00+02:00', 'out 2026-06-02 06:00+02:00'],
      {rules: [rule([NIGHT, {...NIGHT, mode: 'everyday', effectiveFrom: '2026-06-02'}])]},
      {...clean, workedMin: 480},
    ],
  ]));

describe('days that are not due', () =>
  cases([
    [
      'a Saturday is all overtime, with no break taken off',
      ['in 2026-06-06 11:00', 'out 2026-06-06 14:00'],
      {...LUNCH, date: '2026-06-06'},
      {...clean, due: false, workedMin: 180, overtimeMin: 180},
    ],
    [
      'joining after the shift',
      [],
      {stays: [{joinedAt: at('2026-06-01 18:00'), leftAt: null}]},
      {...clean, due: false},
    ],
    [
      'joining during it',
      [],
      {stays: [{joinedAt: at('2026-06-01 17:00'), leftAt: null}]},
      {due: true},
    ],
    ['having left', [], {stays: [{joinedAt: 0, leftAt: at('2026-06-01 08:00')}]}, {due: false}],
    ...[
      [[], false],
      [[{date: '2026-06-01', kind: 'workday', name: ''}], true],
    ].map(([dates, due]) => [
      `the company's holiday, for a named rule with ${dates.length} dates of its own`,
      [],
      {
        rules: [
          rule([{}], {dates: [{date: '2026-06-01', kind: 'holiday', name: ''}]}),
          rule([{}], {id: 'own', dates}),
        ],
        assignments: [{ruleId: 'own', effectiveFrom: '2026-01-01', revision: 1}],
      },
      {due},
    ]),
  ]));

describe('field check-ins', () =>
  cases([
    [
      "next morning's out does not turn them into a night of work",
      ['field 16:00', 'field 18:00', 'out 2026-06-02 07:30'],
      EVERYDAY,
      {...clean, workedMin: 120},
    ],
    [
      'nor is that out offered',
      ['field 16:00', 'field 18:00'],
      {...EVERYDAY, now: '2026-06-02 00:00'},
      {openSince: null, over: true},
    ],
    [
      'an in after one can be closed past midnight',
      ['field 08:00', 'in 20:00', 'out 2026-06-02 01:00'],
      EVERYDAY,
      {...clean, workedMin: 1020},
    ],
    [
      'one alone is a field day with nothing missing',
      ['field 11:00 far'],
      {},
      {...clean, fieldDay: true, workedMin: 0},
    ],
    [
      'one after the end closes a clock-in',
      ['in 09:00', 'field 18:30 far'],
      {},
      {...clean, workedMin: 570},
    ],
    [
      'one before the end does not',
      ['in 09:00', 'field 15:00 far'],
      {},
      {exceptions: ['missingOut'], workedMin: 0},
    ],
    [
      'one after a clock-out opens nothing',
      ['in 09:00', 'out 18:00', 'field 20:00 far'],
      {},
      {...clean, workedMin: 540},
    ],
    [
      "those made during last night's stretch add no second one",
      ['in 22:00', 'field 2026-06-02 00:30', 'field 2026-06-02 01:30', 'out 2026-06-02 02:00'],
      {...EVERYDAY, ...TUESDAY},
      {...clean, workedMin: 0},
    ],
    [
      'one after a late in does not excuse it',
      ['in 09:30', 'field 10:00 far', 'out 18:00'],
      {},
      {exceptions: ['late']},
    ],
  ]));

describe('leave and trips', () =>
  cases([
    [
      "leave counts in a first early shift that overlaps the last night's",
      [],
      {
        ...TUESDAY,
        rules: [
          rule([
            {startTime: '22:00', endTime: '08:00'},
            {startTime: '04:00', effectiveFrom: '2026-06-02'},
          ]),
        ],
        absences: [absence('leave', '2026-06-02 04:00', '2026-06-02 05:00')],
      },
      {leaveMin: 60},
    ],
    [
      'an afternoon off moves the end before the break',
      ['in 09:00', 'out 12:00'],
      {...LUNCH, absences: [absence('leave', '13:00', '18:00')]},
      {...clean, leaveMin: 300, shortMin: 0},
    ],
    [
      'lateness counts from the moved start',
      ['in 13:20', 'out 18:00'],
      {...LUNCH, absences: [absence('leave', '09:00', '12:30')]},
      {lateMin: 20, leaveMin: 180},
    ],
    [
      'leave and a trip either side of the break excuse the whole day',
      [],
      {...LUNCH, absences: [absence('leave', '09:00', '12:00'), absence('trip', '13:00', '18:00')]},
      {...clean, leaveMin: 180, tripMin: 300, shortMin: 0},
    ],
    [
      'half a day of leave does not excuse the other half',
      [],
      {absences: [absence('leave', '09:00', '13:00')]},
      {exceptions: ['absent'], shortMin: 300},
    ],
    [
      'leave within a trip counts once',
      [],
      {absences: [absence('trip', '00:00', '23:00'), absence('leave', '09:00', '10:00')]},
      {leaveMin: 60, tripMin: 480},
    ],
    [
      'a trip excuses the place, just before the shift too',
      ['in 08:55 far', 'out 18:00 far'],
      {absences: [absence('trip', '09:00', '12:00')]},
      {reasons: [{exception: 'outside', punchId: 'p1'}]},
    ],
    [
      'leave on a rest day costs nothing',
      [],
      {date: '2026-06-06', absences: [absence('leave', '09:00', '2026-06-09 18:00')]},
      {leaveMin: 0},
    ],
  ]));

describe('adjustments', () =>
  cases([
    [
      'an excused exception leaves the figures',
      ['in 09:30', 'out 18:00'],
      {adjustments: [{kind: 'excuse', date: '2026-06-01', target: 'late'}]},
      {...clean, excused: ['late'], lateMin: 0, punches: [{status: 'normal'}, {}]},
    ],
    [
      'a punch set aside stays in the trail',
      ['in 09:00', 'out 18:00', 'in 18:01'],
      {adjustments: [{kind: 'setAsidePunch', date: '2026-06-01', target: 'p2'}]},
      {...clean, punches: [{role: 'opens'}, {role: 'closes'}, {role: 'setAside'}]},
    ],
    [
      'leave set aside excuses nothing',
      [],
      {
        absences: [absence('leave', '09:00', '18:00', {id: 'a'})],
        adjustments: [{kind: 'setAsideLeave', date: '2026-06-01', target: 'a'}],
      },
      {exceptions: ['absent'], leaveMin: 0},
    ],
  ]));

describe('a closed month', () => {
  const closed = {date: '2026-06-30', closures: [{id: 'c', month: '2026-06', revision: 1}]};
  const earlier = {startTime: '04:00', effectiveFrom: '2026-07-01'};
  cases([
    [
      'ignores leave approved after it closed',
      [],
      {
        ...closed,
        absences: [absence('leave', '2026-06-30 09:00', '2026-07-01 18:00', {revision: 2})],
      },
      {exceptions: ['absent']},
    ],
    [
      "keeps its last line when the next day's rule changes",
      ['in 2026-07-01 00:00', 'out 2026-07-01 01:00'],
      {...closed, rules: [rule([{}, earlier])]},
      {workedMin: 60},
    ],
    [
      'so that no hour is paid twice',
      ['in 2026-07-01 00:00', 'out 2026-07-01 01:00'],
      {...closed, date: '2026-07-01', rules: [rule([{}, earlier])]},
      {workedMin: 0},
    ],
  ]);
});

test('the current day is the one that an out would close', () => {
  const facts = factsWith({punches: ['in 09:00'].map(punch)});
  const seenAt = time => currentDay(rulebookOf([rule([{}])]), facts, at(time));
  expect(seenAt('2026-06-02 05:00')).toMatchObject({
    date: '2026-06-01',
    openSince: at('2026-06-01 09:00'),
  });
  expect(seenAt('2026-06-02 06:00')).toMatchObject({date: '2026-06-02', openSince: null});
});

test('totals split leave by type', () => {
  const absences = [
    absence('leave', '09:00', '10:00', {leaveType: 'sick'}),
    absence('leave', '17:30', '18:00'),
  ];
  expect(totalsOf([dayOf([], {absences})])).toMatchObject({
    leaveMin: 90,
    sickLeaveMin: 60,
    otherLeaveMin: 30,
    annualLeaveMin: 0,
    absentDays: 1,
  });
});

test.each([
  ['online, three minutes off', '08:57:00', {}, '09:00:00', []],
  ['online, more', '08:56:59', {}, '09:00:00', ['clock']],
  ['queued', '07:00:00', {offline: true}, '07:00:00', ['offline']],
  ['queued, from the future', '09:03:01', {offline: true}, '09:00:00', ['offline', 'clock']],
  [
    'queued on a clock that was turned back',
    '07:00:00',
    {offline: true, clockBehind: true},
    '07:00:00',
    ['offline', 'clock'],
  ],
])('the time of a punch: %s', (_, device, extra, counted, flags) => {
  const input = {accuracyM: 5, deviceTime: `2026-06-01T${device}Z`, ...extra};
  expect(stampPunch(input, at('2026-06-01 09:00'))).toEqual({
    at: at(`2026-06-01 ${counted}`),
    flags,
  });
});
