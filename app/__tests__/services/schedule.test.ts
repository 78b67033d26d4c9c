import {MINUTE} from '@workplace/core/time';
import {MAX_SCHEDULED, noticesToSchedule} from 'services/push/schedule';

const notice = (id, minute, kind = 'followUp') => ({
  id,
  kind,
  at: minute * MINUTE,
  title: id,
  body: '',
  link: `customers/${id}`,
});

test('the nearest to come are scheduled, and those of the last hour are left to be shown', () => {
  const planned = Array.from({length: 200}, (_, index) => notice(`c${199 - index}`, 199 - index));
  const ids = noticesToSchedule(planned, [], 70 * MINUTE).map(one => one.id);
  expect(ids).toEqual(Array.from({length: 60 + MAX_SCHEDULED}, (_, index) => `c${index + 11}`));
});

test('many of a kind at one minute become one that opens To-do', () => {
  const planned = [notice('Ada', 5), notice('Ben', 5.5), notice('shift', 5, 'shift')];
  expect(noticesToSchedule(planned, [], 0)).toMatchObject([
    {title: '2 reminders', body: 'Ada, Ben', link: 'todo'},
    {id: 'shift'},
  ]);
});

test('a silenced kind is left out', () => {
  expect(
    noticesToSchedule([notice('Ada', 5), notice('shift', 6, 'shift')], ['followUp'], 0),
  ).toMatchObject([{id: 'shift'}]);
});
