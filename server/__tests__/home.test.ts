import {expect, test} from 'vitest';
import {approvalsApi} from '@workplace/core/approvals';
import {companiesApi} from '@workplace/core/companies';
import {customersApi} from '@workplace/core/customers';
import {homeApi} from '@workplace/core/home';
import {tasksApi} from '@workplace/core/tasks';
import {iso, testServer} from './support/server';

const plan = (person, name, time) =>
  person.call(customersApi.create, {body: {name, nextFollowUpAt: iso(time)}});

const assign = (assigner, assignee, title, time) =>
  assigner.call(tasksApi.create, {body: {assigneeId: assignee.id, title, dueAt: iso(time)}});

const kinds = async (person, query) =>
  (await person.list(homeApi.todo, {query})).map(({kind}) => kind);

test('To-do merges the areas by time, for their own person only, and looks ahead on request', async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  const dana = await plan(ann, 'Dana Reed', '2026-06-01 10:00');
  await plan(ann, 'Omar Haddad', '2026-06-03 10:00');
  await plan(ann, 'Far Ahead', '2026-06-20 10:00');
  await assign(admin, ann, 'Price list', '2026-05-31 17:00');
  await server.at('2026-06-01 11:00');
  await bo.call(approvalsApi.create, {
    body: {
      type: 'leave',
      approverId: ann.id,
      fields: {reason: 'Moving'},
      startAt: iso('2026-06-10 09:00'),
      endAt: iso('2026-06-10 18:00'),
    },
  });

  const now = ['task', 'followUp', 'approval'];
  expect(await kinds(ann)).toEqual(now);
  expect(await kinds(ann, {upcoming: true})).toEqual([...now, 'followUp', 'reportDue']);
  expect(await kinds(ann, {except: 'followUp'})).toEqual(['task', 'approval']);
  expect((await ann.call(homeApi.home)).dueFollowUps).toMatchObject([{customerId: dana.id}]);
  expect([await kinds(bo), await kinds(await server.person('Stranger'))]).toEqual([[], []]);

  await admin.call(companiesApi.removeMember, {params: {userId: ann.id}});
  expect(await kinds(ann)).toEqual(['followUp']);
});

test('To-do pages through reminders of one minute without loss, and refuses a made-up cursor', async () => {
  const server = await testServer();
  const {admin, ann} = await server.team(null);
  await Promise.all(
    Array.from({length: 199}, (_, n) => plan(ann, `Lead ${n}`, '2026-06-01 10:00')),
  );
  await Promise.all(['A', 'B', 'C'].map(title => assign(admin, ann, title, '2026-06-01 10:00')));
  await server.at('2026-06-01 10:01');
  expect((await ann.call(homeApi.todo)).nextCursor).not.toBeNull();
  const ids = (await ann.list(homeApi.todo)).map(({id}) => id);
  expect([ids.length, new Set(ids).size]).toEqual([202, 202]);
  expect(await ann.refusal(homeApi.todo, {query: {cursor: 'x'}})).toBe('400 badCursor');
});
