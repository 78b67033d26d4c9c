import {expect, test} from 'vitest';
import {dailyAverage, marksOf, onTimeRate, splitHours, todayGroupsOf} from '../../src/attendance';
import {absence, at, dayOf} from './scenario';

test("a day's marks put the gravest first", () => {
  expect(marksOf(dayOf(['in 09:00', 'out 18:00']))).toEqual(['present']);
  expect(marksOf(dayOf(['in 09:30 far']))).toEqual(['missingOut', 'late', 'outside']);
  expect(
    marksOf(dayOf([], {adjustments: [{kind: 'excuse', date: '2026-06-01', target: 'absent'}]})),
  ).toEqual(['excused']);
});

test('leave marks the days that it excuses, and not the weekend or the eve of its first day', () => {
  const absences = [absence('leave', '2026-06-05 00:00', '2026-06-09 00:00')];
  const marks = ['04', '05', '06', '08'].map(day =>
    marksOf(dayOf([], {date: `2026-06-${day}`, absences})),
  );
  expect(marks).toEqual([['absent'], ['leave'], [], ['leave']]);
});

test('a trip marks a rest day too, but not the eve of its first day', () => {
  const absences = [absence('trip', '2026-06-05 00:00', '2026-06-07 00:00')];
  const marks = ['04', '05', '06', '07'].map(day =>
    marksOf(dayOf([], {date: `2026-06-${day}`, absences})),
  );
  expect(marks).toEqual([['absent'], ['trip'], ['trip'], []]);
});

test("tonight's shift is not missed in the afternoon", () => {
  const fields = {startTime: '22:00', endTime: '06:00'};
  const groupsAt = now => todayGroupsOf(dayOf([], {fields, now}), at(now));
  expect(groupsAt('2026-06-01 15:00')).toEqual([]);
  expect(groupsAt('2026-06-01 19:00')).toEqual(['notIn']);
});

test('a bar draws each minute once, also when someone works on a trip', () => {
  const absences = [absence('trip', '09:00', '18:00')];
  expect(splitHours(dayOf(['in 14:00', 'out 19:00'], {absences}))).toEqual({
    work: 240,
    overtime: 60,
    away: 300,
  });
});

test('the daily average leaves out days with nothing worked', () => {
  expect(dailyAverage([dayOf(['in 09:00', 'out 17:00']), dayOf(['in 09:00']), dayOf([])])).toBe(
    480,
  );
  expect(dailyAverage([dayOf([])])).toBe(0);
});

test('the on-time rate is 100 only when nobody was late', () => {
  expect(
    onTimeRate([
      {arrivals: 999, late: 0},
      {arrivals: 1, late: 1},
    ]),
  ).toBe(99);
  expect(onTimeRate([{arrivals: 0, late: 0}])).toBeNull();
});
