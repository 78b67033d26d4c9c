import {expect, test} from 'vitest';
import {addQuarters, quarterOf, wholePercent} from '../src/objectives';
import {stepPeriod} from '../src/reports';

test('quarters run on across years', () => {
  expect(['2026-03-31', '2026-04-01', '2026-12-31'].map(quarterOf)).toEqual([
    '2026-Q1',
    '2026-Q2',
    '2026-Q4',
  ]);
  expect([addQuarters('2026-Q1', -1), addQuarters('2026-Q4', 1)]).toEqual(['2025-Q4', '2027-Q1']);
});

test('only a complete objective reads 100%', () => {
  expect([66.67, 99.9, 100].map(wholePercent)).toEqual([67, 99, 100]);
});

test('a step lands in the neighbouring report period', () => {
  expect(stepPeriod('monthly', '2028-01-31', 1)).toBe('2028-02-01');
  expect(stepPeriod('weekly', '2027-01-01', -1)).toBe('2026-12-27');
  expect(stepPeriod('daily', '2028-02-28', 1)).toBe('2028-02-29');
});
