import {expect, test} from 'vitest';
import {agendaOf} from '../../src/home';

const placed = (times, now, zone) =>
  agendaOf(
    times.map(fireAt => ({id: fireAt, fireAt})),
    Date.parse(now),
    zone,
  ).map(({section, due}) => `${section}${due ? ' due' : ''}`);

test("sections follow the reader's midnight, and entries come in order of time", () => {
  const times = [
    '2026-06-02T16:00:00Z',
    '2026-06-01T15:59:00Z',
    '2026-06-02T15:59:00Z',
    '2026-06-01T16:00:00Z',
  ];
  expect(placed(times, '2026-06-02T01:00:00Z', 'Asia/Shanghai')).toEqual([
    'overdue due',
    'today due',
    'today',
    'upcoming',
  ]);
});

test('a reminder is due for the whole of its minute, and not before', () => {
  const times = ['2026-06-02T09:00:40Z', '2026-06-02T09:01:00Z'];
  expect(placed(times, '2026-06-02T09:00:00Z', 'UTC')).toEqual(['today due', 'today']);
});

test('a reminder that lapses is dropped at that moment', () => {
  const reminders = [{fireAt: '2026-06-01T18:00:00Z', lapsesAt: '2026-06-02T01:30:00Z'}];
  expect(agendaOf(reminders, Date.parse('2026-06-02T01:29:59Z'), 'UTC')).toHaveLength(1);
  expect(agendaOf(reminders, Date.parse('2026-06-02T01:30:00Z'), 'UTC')).toEqual([]);
});
