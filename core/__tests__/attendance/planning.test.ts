import {expect, test} from 'vitest';
import {
  coordinatesIn,
  datesToImport,
  middleBreak,
  proposedEffectiveDate,
  RULE_PRESET_NAMES,
  RULE_PRESETS,
  ruleInputSchema,
  stateOfVersion,
  versionAfter,
} from '@workplace/core/attendance';
import {datesIn} from '@workplace/core/time';

const ruleOf = preset => ({...RULE_PRESETS[preset], name: 'Rule', timeZone: 'Asia/Shanghai'});
const isValid = rule => ruleInputSchema.safeParse({...rule, effectiveFrom: '2026-06-01'}).success;

test.each(RULE_PRESET_NAMES)('the %s preset can be saved as it is', preset => {
  expect(isValid(ruleOf(preset))).toBe(true);
});

test.each([
  ['office', true, '00:30:00', '2026-06-01'],
  ['office', true, '17:59:59', '2026-06-01'],
  ['office', true, '18:00:00', '2026-06-02'],
  ['night', true, '23:00:00', '2026-06-01'],
  ['everyday', true, '23:00:00', '2026-06-01'],
  ['office', false, '07:00:00', '2026-06-02'],
])('%s (first rule: %s) at %s is proposed from %s', (preset, isFirst, time, date) => {
  const now = Date.parse(`2026-06-01T${time}+08:00`);
  expect(proposedEffectiveDate(ruleOf(preset), isFirst, now)).toBe(date);
});

test.each([
  ['09:00', '18:00'],
  ['20:00', '05:00'],
  ['09:00', '12:00'],
])('the break offered for %s–%s lies within it', (startTime, endTime) => {
  const hours = {startTime, endTime};
  expect(isValid({...ruleOf('office'), ...hours, ...middleBreak(hours)})).toBe(true);
});

test('a version has ended, been replaced, is in force or is scheduled', () => {
  const versions = ['01', '10', '10', '20', '20'].map((day, revision) => ({
    effectiveFrom: `2026-06-${day}`,
    revision,
  }));
  expect(versions.map(version => stateOfVersion(versions, version, '2026-06-10'))).toEqual([
    'ended',
    'replaced',
    'inForce',
    'replaced',
    'scheduled',
  ]);
  expect(versionAfter(versions, '2026-06-10')).toBe(versions[4]);
  expect(versionAfter(versions, '2026-06-20')).toBeUndefined();
});

test('where imported entries overlap, the shorter wins, then the working date', () => {
  const entry = (name, kind, first, last) => {
    const range = {from: `2026-10-0${first}`, to: `2026-10-0${last}`};
    return {name, kind, ...range, dates: datesIn(range)};
  };
  const entries = [
    entry('Week', 'holiday', 1, 4),
    entry('Moon', 'holiday', 2, 2),
    entry('Feast', 'holiday', 3, 3),
    entry('Stocktake', 'workday', 3, 3),
    entry('Party', null, 4, 5),
  ];
  expect(datesToImport(entries).map(one => one.name)).toEqual([
    'Week',
    'Moon',
    'Stocktake',
    'Week',
  ]);
});

test.each([
  ['48.137, 11.575', {lat: 48.137, lng: 11.575}],
  ['(-33.86,151.21)', {lat: -33.86, lng: 151.21}],
  ['48,137; 11,575', {lat: 48.137, lng: 11.575}],
  ['33,86° S, 70,6° W', {lat: -33.86, lng: -70.6}],
  ['31.23，121.47', {lat: 31.23, lng: 121.47}],
  ['48,137', null],
  ['121.47, 31.23', null],
  ['the depot', null],
])('coordinates typed as %s', (text, position) => {
  expect(coordinatesIn(text)).toEqual(position);
});
