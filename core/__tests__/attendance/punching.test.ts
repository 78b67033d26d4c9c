import {describe, expect, test} from 'vitest';
import {
  correctionFor,
  currentDay,
  doubtsAbout,
  nextPunch,
  shiftReminders,
  workedSoFar,
} from '../../src/attendance';
import {absence, at, dayOf, factsWith, FAR, punch, rule, rulebookOf, SITE} from './scenario';

const EVERYDAY = {mode: 'everyday'};
const NIGHTS = {startTime: '22:00', endTime: '06:00'};

const instant = time => at(time[2] === ':' ? `2026-06-01 ${time}` : time);
const inWords = (kind, time) => `${kind} ${new Date(time).toISOString().slice(11, 16)}`;

function standing(punches, time, fields = {}) {
  const records = {
    rulebook: rulebookOf([rule([fields])]),
    facts: factsWith({punches: punches.map(punch)}),
  };
  const now = instant(time);
  return {records, now, day: currentDay(records.rulebook, records.facts, now)};
}

test.each([
  ['before the shift', [], '08:50', 'in'],
  ['at work', ['in 09:00'], '12:00', 'out'],
  ['back from lunch', ['in 09:00', 'out 12:00'], '13:00', 'in'],
  ['after a visit that began the day', ['field 09:30 far'], '12:00', 'out'],
  ['leaving without having clocked in', [], '18:05', 'out'],
  ['working past midnight', ['in 09:00'], '2026-06-02 02:00', 'out'],
  ['the morning after a forgotten out', ['in 09:00'], '2026-06-02 08:50', 'in'],
  ['on the evening of a rest day', [], '2026-06-06 19:00', 'in'],
  ['in the evening in everyday mode', [], '19:00', 'in', EVERYDAY],
  ['at the end of a night shift', ['in 22:00'], '2026-06-02 06:00', 'out', NIGHTS],
])('the next punch %s', (_, punches, time, expected, fields) => {
  const {day, now} = standing(punches, time, fields);
  expect(nextPunch(day, now)).toBe(expected);
});

describe('asking first', () => {
  function doubts(punches, words, {fields, accuracyM = 10} = {}) {
    const [kind, time, far] = words.split(' ');
    const {records, now} = standing(punches, time, fields);
    return doubtsAbout(records, kind, now, {...(far ? FAR : SITE), accuracyM}).map(
      doubt => doubt.reason?.exception ?? doubt.about,
    );
  }

  test.each([
    [[], 'in 08:55', []],
    [[], 'in 09:40', []],
    [[], 'in 08:55 far', ['outside']],
    [[], 'out 18:05', ['missingIn']],
    [['in 09:00'], 'out 18:00', []],
    [['in 09:00'], 'out 17:59:59 far', ['early', 'outside']],
    [['in 09:00'], 'in 10:00', ['alreadyIn']],
    [['field 09:00 far'], 'in 11:00', []],
    [['in 09:00', 'out 12:00'], 'in 13:00', []],
    [['in 09:00', 'out 18:00'], 'in 18:10', ['alreadyOut']],
    [['in 09:00', 'out 18:00'], 'out 18:10', ['alreadyOut']],
  ])('after %j, %s raises %j', (punches, words, expected) => {
    expect(doubts(punches, words)).toEqual(expected);
  });

  test('a punch within a minute of another is doubted, even one stamped ahead of this clock', () => {
    const options = {fields: EVERYDAY};
    expect(doubts(['in 09:00'], 'out 09:00:59', options)).toEqual(['justPunched']);
    expect(doubts(['in 09:00:02'], 'out 09:00:01', options)).toContain('justPunched');
    expect(doubts(['in 09:00'], 'out 09:01', options)).toEqual([]);
  });

  test('200 m of accuracy is enough and 201 m is not', () => {
    expect(doubts([], 'in 09:00', {accuracyM: 200})).toEqual([]);
    expect(doubts([], 'in 09:00', {accuracyM: 201})).toEqual(['accuracy']);
  });
});

test.each([
  [['in 09:00'], '14:30', 270],
  [['in 09:00', 'out 11:00'], '14:30', 120],
  [['in 09:00', 'out 11:00', 'in 14:00:30'], '14:00', 120],
])('after %j, time worked at %s is %i min', (punches, time, minutes) => {
  const {records, day, now} = standing(punches, time, {breakStart: '12:00', breakEnd: '13:00'});
  expect(workedSoFar(records, day, now)).toBe(minutes);
});

test.each([
  ['a workday', [], {}, ['in 08:50', 'out 18:00']],
  ['after clocking in', ['in 08:30'], {}, ['out 18:00']],
  ['after a field check-in', ['field 08:30 far'], {}, ['out 18:00']],
  ['after clocking out', ['in 08:30', 'out 17:00'], {}, []],
  ['a night shift', [], {fields: NIGHTS}, ['in 21:50', 'out 06:00']],
  ['a rest day', [], {date: '2026-06-06'}, []],
  ['a holiday', [], {rules: [rule([{}], {dates: [{date: '2026-06-01', kind: 'holiday'}]})]}, []],
  ['a day of leave', [], {absences: [absence('leave', '09:00', '18:00')]}, []],
  [
    'a morning off',
    [],
    {absences: [absence('leave', '09:00', '14:00')]},
    ['in 13:50', 'out 18:00'],
  ],
  ['everyday mode', ['in 08:30'], {fields: EVERYDAY}, []],
])('reminders for %s', (_, punches, options, expected) => {
  const day = dayOf(punches, {now: '2026-06-01 17:30', ...options});
  expect(shiftReminders(day).map(one => inWords(one.kind, one.at))).toEqual(expected);
});

describe('a proposed correction', () => {
  const LATER = '2026-06-03 12:00';

  test.each([
    [['in 09:30', 'out 18:00'], {}, 'in 09:00'],
    [['in 09:00', 'out 17:00'], {}, 'out 18:00'],
    [['in 09:00'], {}, 'out 18:00'],
    [['out 18:00'], {}, 'in 09:00'],
    [['in 09:00', 'out 18:00', 'in 20:10:30'], {}, 'out 21:10'],
    [['in 22:00'], NIGHTS, 'out 06:00'],
    [['in 23:30'], EVERYDAY, 'out 00:30'],
    [['out 00:20'], EVERYDAY, 'in 00:00'],
  ])('mends %j', (punches, fields, expected) => {
    const day = dayOf(punches, {fields, now: LATER});
    const proposal = correctionFor(day, day.reasons[0], at(LATER));
    expect(inWords(proposal.kind, proposal.at)).toBe(expected);
    const added = `${proposal.kind} ${new Date(proposal.at).toISOString().slice(0, 16)}`;
    expect(dayOf([...punches, added], {fields, now: LATER}).exceptions).toEqual([]);
  });

  test.each([
    ['a punch outside', ['in 09:00 far', 'out 18:00'], {now: LATER}],
    ['a time that has not come', ['in 09:00', 'out 12:00'], {now: '2026-06-01 12:30'}],
    ['a closed month', [], {now: LATER, closures: [{id: 'c', month: '2026-06', revision: 9}]}],
  ])('is not offered for %s', (_, punches, options) => {
    const day = dayOf(punches, options);
    expect(correctionFor(day, day.reasons[0], at(options.now))).toBeNull();
  });
});
