import {expect, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {companiesApi} from '@workplace/core/companies';
import {customersApi} from '@workplace/core/customers';
import {customerReportApi as api} from '@workplace/core/customers/tools';
import {homeApi} from '@workplace/core/home';
import {iso, testServer} from '../support/server';

const add = (person, name, time, extra) =>
  person.call(customersApi.create, {body: {name, nextFollowUpAt: time && iso(time), ...extra}});

const log = (person, {id}, method) =>
  person.call(customersApi.log, {body: {customerId: id, method}});

const reminders = async (person, query) =>
  (await person.list(homeApi.todo, {query})).map(
    ({fireAt, link}) => `${fireAt.slice(0, 16)} ${link}`,
  );

test('the figures count the week, and an admin sees company customers only, by member', async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  const company = {scope: 'company'};
  await add(ann, 'Cold', null, company);
  const late = await add(ann, 'Late', '2026-06-30 10:00', company);
  await add(admin, 'Nobody’s', '2026-06-30 10:00', {...company, ownerId: null});
  await server.at('2026-06-29 00:00');
  const prompt = await add(ann, 'Prompt', '2026-07-01 09:00', company);
  const own = await add(ann, 'Private', '2026-06-30 10:00');
  await add(bo, 'Due today', '2026-07-01 08:00', company);
  const setAside = await add(bo, 'Reserved', '2026-06-30 10:00', company);
  await bo.call(customersApi.reserve, {params: {id: setAside.id}});
  await server.at('2026-07-01 23:00');
  await log(ann, late, 'call');
  await log(ann, prompt, 'visit');
  await log(ann, prompt, 'call');
  await log(ann, own, 'message');

  const week = {query: {week: '2026-07-05'}};
  expect(await ann.call(api.show, week)).toEqual({
    company: null,
    own: {
      newCustomers: 2,
      followUps: {call: 2, visit: 1, message: 1, other: 0},
      onTime: 1,
      late: 2,
      active: 4,
      overdue: 0,
      cold: 1,
    },
  });
  expect((await admin.call(api.show, week)).company).toMatchObject({
    total: {newCustomers: 3, active: 5, overdue: 1, cold: 1, onTime: 1, late: 1},
    members: [
      {member: {name: 'Ann Weber'}, newCustomers: 1, followUps: {call: 2, visit: 1, message: 0}},
      {member: {name: 'Bo Chen'}, newCustomers: 2, active: 1, overdue: 0},
      {member: null, active: 1, overdue: 1},
    ],
  });
  expect((await ann.call(api.show, {query: {week: '2026-06-28'}})).own).toMatchObject({
    newCustomers: 0,
    followUps: {call: 0},
  });
  const stranger = (await server.team(null)).admin;
  expect((await stranger.call(api.show, week)).company.members).toEqual([]);

  await admin.call(companiesApi.removeMember, {params: {userId: ann.id}});
  expect((await ann.call(api.show, week)).own.active).toBe(1);
  const [leaver] = (await admin.call(api.show, week)).company.members;
  expect(leaver).toMatchObject({member: {name: 'Ann Weber'}, active: 0, followUps: {call: 2}});
});

test('the reminder comes on Friday unless changed, stays until the report is opened, and returns', async () => {
  const server = await testServer();
  const [ann, bo] = [await server.person('Ann'), await server.person('Bo')];
  await add(ann, 'Dana');
  const friday = '2026-06-05T09:00 customers/report?week=2026-06-01';
  expect(await reminders(ann, {upcoming: true})).toEqual([friday]);
  await server.at('2026-06-05 08:59');
  expect(await reminders(ann)).toEqual([]);
  await server.at('2026-06-07 12:00');
  expect([await reminders(ann), await reminders(bo, {upcoming: true})]).toEqual([[friday], []]);
  await ann.call(api.opened);
  expect(await reminders(ann)).toEqual([]);
  await server.at('2026-06-19 09:00');
  expect(await reminders(ann)).toEqual(['2026-06-19T09:00 customers/report?week=2026-06-15']);

  await ann.call(accountsApi.updateMe, {body: {timeZone: 'Asia/Shanghai'}});
  await ann.call(api.setSchedule, {body: {weekday: 1}});
  expect(await reminders(ann, {upcoming: true})).toEqual([
    '2026-06-22T01:00 customers/report?week=2026-06-15',
  ]);
  await ann.call(api.opened);
  expect(await ann.call(api.schedule)).toEqual({weekday: 1});
  await ann.call(api.setSchedule, {body: {weekday: null}});
  expect(await reminders(ann, {upcoming: true})).toEqual([]);
  expect(await ann.refusal(api.setSchedule, {body: {weekday: 8}})).toMatch(/^400/);
});
