import fc from 'fast-check';
import {expect, test} from 'vitest';
import {counts, judge, judgePunch, reachOf} from '../../src/attendance';
import {addDays, datesIn, DAY, MINUTE} from '../../src/time';
import {absence, factsWith, FAR, rule, rulebookOf, SITE} from './scenario';

// Weeks that hold a clock change in Europe, America, Chile (at midnight) and Lord Howe (half an hour).
const WEEKS = [
  '2026-03-05',
  '2026-03-26',
  '2026-04-02',
  '2026-09-03',
  '2026-10-01',
  '2026-10-22',
  '2026-10-29',
];
const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const clock = halfHours =>
  `${String(Math.floor((halfHours % 48) / 2)).padStart(2, '0')}:${halfHours % 2 ? '30' : '00'}`;

const version = fc
  .record({
    mode: fc.constantFrom('fixed', 'fixed', 'fixed', 'everyday'),
    timeZone: fc.constantFrom(...ZONES),
    start: fc.nat(47),
    length: fc.integer({min: 4, max: 47}),
    pause: fc.boolean(),
    workdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 3}),
  })
  .map(({start, length, pause, ...rest}) => ({
    ...rest,
    startTime: clock(start),
    endTime: clock(start + length),
    ...(pause && {breakStart: clock(start + 1), breakEnd: clock(start + 3)}),
  }));

// On a grid of half hours, so that punches often tie and often fall exactly on a line.
const slot = fc.integer({min: -5 * 48, max: 12 * 48});

const scenario = fc
  .record({
    from: fc.constantFrom(...WEEKS),
    versions: fc.array(fc.tuple(version, fc.nat(6)), {minLength: 1, maxLength: 3}),
    punches: fc.array(
      fc.tuple(fc.constantFrom('in', 'in', 'out', 'out', 'field'), slot, fc.boolean()),
      {maxLength: 70, size: 'max'},
    ),
    absences: fc.array(
      fc.tuple(fc.constantFrom('leave', 'trip'), slot, fc.integer({min: 1, max: 100})),
      {maxLength: 3},
    ),
  })
  .map(({from, versions, punches, absences}) => {
    const time = index => Date.parse(from) + index * 30 * MINUTE;
    const dated = versions.map(([fields, day], index) => ({
      ...fields,
      effectiveFrom: addDays(from, index ? day : -30),
    }));
    return {
      range: {from, to: addDays(from, 6)},
      now: Date.parse(from) + 30 * DAY,
      rulebook: rulebookOf([rule(dated)]),
      facts: factsWith({
        punches: punches.map(([kind, index, far], id) => ({
          id: `p${id}`,
          kind,
          at: time(index),
          ...(far ? FAR : SITE),
          closureId: null,
        })),
        absences: absences.map(([type, index, length], id) =>
          absence(type, '09:00', '10:00', {
            id: `a${id}`,
            revision: id,
            start: time(index),
            end: time(index + length),
          }),
        ),
      }),
    };
  });

const always = check => () =>
  fc.assert(fc.property(scenario, check), {seed: 20_260_601, numRuns: 300});

test(
  'the order of arrival never matters',
  always(({rulebook, facts, range, now}) => {
    const reversed = {
      ...facts,
      punches: facts.punches.toReversed(),
      absences: facts.absences.toReversed(),
    };
    expect(judge(rulebook, reversed, range, now)).toEqual(judge(rulebook, facts, range, now));
  }),
);

test(
  'each punch lies in exactly one work date, the one that it is told',
  always(({rulebook, facts, range, now}) => {
    const days = judge(
      rulebook,
      facts,
      {from: addDays(range.from, -9), to: addDays(range.to, 9)},
      now,
    );
    const placed = days.flatMap(day => day.punches.map(one => `${one.punch.id} ${day.date}`));
    const told = facts.punches.map(
      punch => `${punch.id} ${judgePunch(rulebook, facts, punch, now).day.date}`,
    );
    expect(placed.sort()).toEqual(told.sort());
  }),
);

test(
  "a punch's verdict does not depend on where the others were made",
  always(({rulebook, facts, now}) => {
    const unplaced = {
      ...facts,
      punches: facts.punches.map(one => ({...one, lat: null, lng: null})),
    };
    const verdicts = among =>
      facts.punches
        .map(punch => judgePunch(rulebook, among, punch, now))
        .map(({day, judged}) => [day.date, judged]);
    expect(verdicts(unplaced)).toEqual(verdicts(facts));
  }),
);

test(
  'a date judged alone, from the facts within its reach, is what it is in a longer range',
  always(({rulebook, facts, range, now}) => {
    const alone = datesIn(range).flatMap(date => {
      const {start, end} = reachOf({from: date, to: date});
      const punches = facts.punches.filter(punch => punch.at >= start && punch.at < end);
      return judge(rulebook, {...facts, punches}, {from: date, to: date}, now);
    });
    expect(alone).toEqual(judge(rulebook, facts, range, now));
  }),
);

test(
  'no time is paid twice',
  always(({rulebook, facts, range, now}) => {
    const stretches = judge(rulebook, facts, range, now)
      .flatMap(day => day.stretches)
      .filter(({start, end}) => end > start);
    const overlapping = stretches.filter((one, index) =>
      stretches.slice(0, index).some(other => other.start < one.end && one.start < other.end),
    );
    expect(overlapping).toEqual([]);
  }),
);

test(
  "a day's minutes equal a count of its quarter hours",
  always(({rulebook, facts, range, now}) => {
    const within = (span, time) => span && span.start <= time && time < span.end;
    for (const day of judge(rulebook, facts, range, now)) {
      const {shift, start} = day.workDate;
      const first = Math.floor(start / DAY - 2) * DAY;
      const steps = Array.from({length: 6 * 96}, (_, index) => first + index * 15 * MINUTE).filter(
        time => !(day.due && within(shift.break, time)),
      );
      const minutes = holds => steps.filter(holds).length * 15;
      expect(day.workedMin).toBe(minutes(time => day.stretches.some(span => within(span, time))));
      expect(day.leaveMin).toBe(
        minutes(
          time =>
            day.due &&
            within(shift, time) &&
            facts.absences.some(one => one.type === 'leave' && within(one, time)),
        ),
      );
      expect(day.exceptions.includes('absent')).toBe(
        day.expected !== null && !day.punches.some(counts),
      );
      expect(day.due || day.lateMin + day.earlyMin + day.shortMin === 0).toBe(true);
    }
  }),
);
