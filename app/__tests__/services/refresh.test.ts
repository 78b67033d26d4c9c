import {refreshTopics} from 'services/api/cache';
import {refreshSoon} from 'services/push/refresh';

jest.mock('services/api/cache', () => ({refreshTopics: jest.fn()}));

test('a burst of events is read at once, and once more after its last', () => {
  jest.useFakeTimers();
  const refreshed = () => refreshTopics.mock.calls.flat(2);
  for (let count = 0; count < 500; count++) {
    refreshSoon('announcement');
  }
  refreshSoon('task');
  expect(refreshed()).toEqual(['announcement', 'task']);
  jest.runAllTimers();
  expect(refreshed()).toEqual(['announcement', 'task', 'announcement']);
  refreshSoon('announcement');
  expect(refreshed()).toHaveLength(4);
  jest.useRealTimers();
});
