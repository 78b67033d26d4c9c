import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  afterCadence,
  afterChoice,
  afterLog,
  afterSnooze,
  CADENCE_UNITS,
  dueTimeAnswered,
  emptyPlan,
  QUICK_CHOICES,
  quickTime,
} from '@workplace/core/customers';
import {dateAt, DAY, MINUTE, timeAt, toIso} from '@workplace/core/time';

const ms = time => Date.parse(/[+-]\d\d:\d\d$/.test(time) ? time : `${time}Z`);
const iso = time => toIso(ms(time));
const act = (time, zone = 'UTC') => ({at: ms(time), zone});
const contact = (time, extra) => ({...act(time), text: 'Talked', ...extra});
const planned = (next, cadence = null, zone = 'UTC') =>
  afterChoice({...emptyPlan(zone), cadence}, iso(next), act('2026-01-01 00:00', zone));

describe('a log', () => {
  test.each([
    ['has passed', '2026-05-20 10:00', null],
    ['falls later on its day', '2026-06-01 23:59', null],
    ['was chosen for a later day', '2026-06-02 00:00', iso('2026-06-02 00:00')],
  ])('and a time that %s', (_, next, left) => {
    const plan = planned(next);
    expect(afterLog(plan, contact('2026-06-01 11:00')).nextFollowUpAt).toBe(left);
    expect(dueTimeAnswered(plan, act('2026-06-01 11:00'))).toBe(left ? null : iso(next));
  });

  test("has the day of its author's zone", () => {
    const log = contact('2026-06-01 17:00', {zone: 'Asia/Shanghai'});
    expect(afterLog(planned('2026-06-02 03:00'), log).nextFollowUpAt).toBeNull();
  });

  test('clears a snooze to a later day', () => {
    const snoozed = afterSnooze(
      planned('2026-06-01 10:00'),
      iso('2026-06-05 10:00'),
      ms('2026-06-01 10:05'),
    );
    expect(afterLog(snoozed, contact('2026-06-01 11:00')).nextFollowUpAt).toBeNull();
  });

  test('can set a time later on its own day', () => {
    const log = contact('2026-06-01 11:00', {next: iso('2026-06-01 12:00')});
    expect(afterLog(planned('2026-06-01 10:00'), log).nextFollowUpAt).toBe(log.next);
  });

  test('that arrives late leaves the newer note, and its time for a later day stands', () => {
    const newer = afterLog(
      planned('2026-06-01 10:00'),
      contact('2026-06-01 12:00', {text: 'Newer'}),
    );
    const late = contact('2026-06-01 11:00', {next: iso('2026-06-04 10:00')});
    expect(afterLog(newer, late)).toMatchObject({
      lastNote: 'Newer',
      lastContactAt: iso('2026-06-01 12:00'),
      nextFollowUpAt: late.next,
    });
    expect(afterLog(newer, {...late, next: iso('2026-06-01 15:00')}).nextFollowUpAt).toBeNull();
  });
});

describe('a cadence', () => {
  test.each([
    ['2026-01-31 11:00', {every: 1, unit: 'month'}, '2026-02-28 10:00+01:00'],
    ['2026-03-27 11:00', {every: 1, unit: 'week'}, '2026-04-03 10:00+02:00'],
    ['2026-10-24 11:00', {every: 2, unit: 'day'}, '2026-10-26 10:00+01:00'],
    ['2026-06-01 22:30', {every: 1, unit: 'day'}, '2026-06-03 10:00+02:00'],
  ])('from %s by %o keeps 10:00 in Berlin', (at, cadence, next) => {
    const plan = planned('2026-01-05 10:00+01:00', cadence, 'Europe/Berlin');
    expect(afterLog(plan, contact(at, {zone: 'America/New_York'})).nextFollowUpAt).toBe(iso(next));
  });

  test('returns to its time of day after a clock change has skipped it', () => {
    const plan = planned('2026-03-28 02:30+01:00', {every: 1, unit: 'day'}, 'Europe/Berlin');
    const skipped = afterLog(plan, contact('2026-03-28 08:00'));
    expect(skipped.nextFollowUpAt).toBe(iso('2026-03-29 03:30+02:00'));
    expect(afterLog(skipped, contact('2026-03-29 08:00')).nextFollowUpAt).toBe(
      iso('2026-03-30 02:30+02:00'),
    );
  });

  test('when changed, counts again a time that it had set, but not a chosen one', () => {
    const chosen = planned('2026-06-01 10:00', {every: 1, unit: 'month'});
    const weekly = {every: 1, unit: 'week'};
    expect(afterCadence(chosen, weekly).nextFollowUpAt).toBe(iso('2026-06-01 10:00'));
    expect(afterCadence(afterLog(chosen, contact('2026-06-02 11:00')), weekly).nextFollowUpAt).toBe(
      iso('2026-06-09 10:00'),
    );
  });
});

test('quick choices on a Monday evening before the clocks change', () => {
  const now = ms('2026-03-23 23:30:40+01:00');
  expect(QUICK_CHOICES.map(choice => quickTime(choice, now, 'Europe/Berlin'))).toEqual(
    [
      '2026-03-24 00:30+01:00',
      '2026-03-24 09:00+01:00',
      '2026-03-30 09:00+02:00',
      '2026-03-30 23:30+02:00',
    ].map(iso),
  );
});

describe('in any history', () => {
  const RUNS = {seed: 5, numRuns: 400};
  const moment = fc
    .integer({min: 0, max: 400 * 24 * 4})
    .map(n => ms('2026-01-01 00:00') + n * 15 * MINUTE);
  const zone = fc.constantFrom('UTC', 'Europe/Berlin', 'Asia/Kathmandu', 'America/Los_Angeles');
  const cadence = fc.record({
    every: fc.integer({min: 1, max: 12}),
    unit: fc.constantFrom(...CADENCE_UNITS),
  });
  const step = fc.record({
    kind: fc.constantFrom('log', 'snooze', 'choice'),
    at: moment,
    zone,
    next: fc.option(moment.map(toIso), {freq: 2}),
  });
  const apply = (plan, one) =>
    ({
      log: () => afterLog(plan, {...one, text: 'Talked'}),
      snooze: () => afterSnooze(plan, one.next ?? toIso(one.at + DAY), one.at),
      choice: () => afterChoice(plan, one.next, one),
    })[one.kind]();
  const history = fc
    .tuple(fc.option(cadence), fc.array(step, {maxLength: 6}))
    .map(([repeat, steps]) => steps.reduce(apply, {...emptyPlan('UTC'), cadence: repeat}));
  const LATE = ms('2027-03-01 12:00');

  test('doing a thing twice is doing it once', () => {
    fc.assert(
      fc.property(history, step, (plan, one) => {
        expect(apply(apply(plan, one), one)).toEqual(apply(plan, one));
      }),
      RUNS,
    );
  });

  test('nothing done earlier undoes the latest choice', () => {
    fc.assert(
      fc.property(history, moment, fc.array(step), (plan, next, lateArrivals) => {
        const chosen = afterChoice(plan, toIso(next), {at: LATE, zone: 'UTC'});
        expect(lateArrivals.reduce(apply, chosen).nextFollowUpAt).toBe(toIso(next));
      }),
      RUNS,
    );
  });

  test('a log leaves nothing due, and a cadence always plans a later day at the usual time', () => {
    fc.assert(
      fc.property(history, zone, (plan, where) => {
        const after = afterLog(plan, {at: LATE, zone: where, text: ''});
        expect(after.nextSource).toBe(plan.cadence && 'cadence');
        if (plan.cadence) {
          const next = Date.parse(after.nextFollowUpAt);
          expect(dateAt(next, plan.usualZone) > dateAt(LATE, plan.usualZone)).toBe(true);
          expect(timeAt(next, plan.usualZone).replace(/^03/, '02')).toBe(
            plan.usualTime.replace(/^03/, '02'),
          );
        }
      }),
      RUNS,
    );
  });

  test('a snooze changes neither the last contact nor the time of day', () => {
    fc.assert(
      fc.property(history, moment, (plan, until) => {
        const {usualTime, usualZone, lastContactAt, lastNote} = plan;
        expect(afterSnooze(plan, toIso(until), LATE)).toMatchObject({
          usualTime,
          usualZone,
          lastContactAt,
          lastNote,
        });
      }),
      RUNS,
    );
  });
});
