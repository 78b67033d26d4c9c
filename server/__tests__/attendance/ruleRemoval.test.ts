import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {rulesApi, statisticsApi} from '@workplace/core/attendance';
import {companiesApi} from '@workplace/core/companies';
import {OFFICE_RULE, testServer} from '../support/server';
import {change, create, followed} from './ruleSupport';
import {JUNE, remove, tableFor} from './statistics/support';

const from = (day, name, ...people) => ({
  name,
  effectiveFrom: `2026-06-${day}`,
  memberIds: people.map(person => person.id),
});

/** Names the version of a saved rule that starts last. */
const lastOf = ({id, versions}) => ({params: {id, versionId: versions.at(-1).id}});

describe('withdrawing a version', () => {
  test('calls off its settings, its moves and the versions that it replaced', async () => {
    const {admin, ann, bo} = await (await testServer()).team();
    await create(admin, from('01', 'Field', bo));
    const {id} = await create(admin, from('01', 'Night', ann));
    const replaced = lastOf(await change(admin, id, from('10', 'Mistake', bo)));
    const scheduled = lastOf(await change(admin, id, from('10', 'Late night', bo)));
    expect(await followed(bo, '09', '10')).toEqual(['Field', 'Late night']);
    expect(await admin.refusal(rulesApi.withdrawVersion, replaced)).toBe('409 versionReplaced');

    const rule = await admin.call(rulesApi.withdrawVersion, scheduled);
    expect(rule).toMatchObject({memberIds: [ann.id], versions: [{name: 'Night'}]});
    expect([await followed(ann, '10'), await followed(bo, '10')]).toEqual([['Night'], ['Field']]);
    expect(await admin.refusal(rulesApi.withdrawVersion, scheduled)).toBe('404 notFound');
    expect(await admin.refusal(rulesApi.withdrawVersion, lastOf(rule))).toBe('409 firstVersion');
  });

  test('is refused once its work date has begun, even before its midnight', async () => {
    const server = await testServer();
    const {admin, ruleId} = await server.team();
    const early = {effectiveFrom: '2026-06-10', startTime: '00:30', endTime: '08:30'};
    await server.at('2026-06-09 21:14');
    await admin.call(rulesApi.withdrawVersion, lastOf(await change(admin, ruleId, early)));
    const scheduled = lastOf(await change(admin, ruleId, early));
    for (const time of ['2026-06-09 21:15', '2026-08-01 12:00']) {
      await server.at(time);
      expect(await admin.refusal(rulesApi.withdrawVersion, scheduled)).toBe('409 alreadyBegun');
    }
  });

  test('is refused when someone would fall back into a date that has begun in their old zone', async () => {
    const server = await testServer();
    const {admin, ann} = await server.team({timeZone: 'Asia/Tokyo'});
    const {id} = await create(admin, from('10', 'London', ann));
    await server.at('2026-06-09 21:00');
    expect(await admin.refusal(rulesApi.remove, {params: {id}})).toBe('409 alreadyBegun');
  });

  test('waits for a later change that moves the same person on', async () => {
    const {admin, ann, bo} = await (await testServer()).team();
    await create(admin, from('01', 'Field', ann));
    const {id} = await create(admin, from('01', 'Night', bo));
    const joining = lastOf(await change(admin, id, from('10', 'Night', bo, ann)));
    const leaving = lastOf(await change(admin, id, from('20', 'Night', bo)));
    expect(await admin.refusal(rulesApi.withdrawVersion, joining)).toBe('409 movedAgain');
    await admin.call(rulesApi.withdrawVersion, leaving);
    await admin.call(rulesApi.withdrawVersion, joining);
    expect(await followed(ann, '10', '20')).toEqual(['Field', 'Field']);
  });

  test('of two racing withdrawals one wins, and the rule’s own id is not free again', async () => {
    const {admin, ann} = await (await testServer()).team();
    const first = {...from('20', 'Night', ann), id: randomUUID()};
    await create(admin, first);
    const scheduled = lastOf(await change(admin, first.id, from('10', 'Night', ann)));
    const replies = await Promise.all(
      [1, 2].map(() => admin.send(rulesApi.withdrawVersion, scheduled)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 404]);
    expect(await followed(ann, '09', '10', '20')).toEqual(['Office', 'Night', 'Night']);
    expect(await admin.refusal(rulesApi.create, {body: {...OFFICE_RULE, ...first}})).toBe(
      '409 idTaken',
    );
  });
});

test('a rule that has not started is deleted whole, and its members keep theirs', async () => {
  const server = await testServer();
  const {admin, ann, ruleId} = await server.team({effectiveFrom: '2026-06-05'});
  const field = await create(admin, from('01', 'Field', ann));
  const {id} = await create(admin, from('10', 'Night', ann));
  await change(admin, id, from('20', 'Night'));
  await admin.call(rulesApi.setDate, {params: {id}, body: {date: '2026-06-19', kind: 'holiday'}});
  await server.at('2026-06-02 12:00');
  await admin.call(rulesApi.remove, {params: {id}});
  expect(await followed(ann, '10', '20')).toEqual(['Field', 'Field']);
  expect((await admin.list(rulesApi.list)).map(rule => rule.name)).toEqual(['Office', 'Field']);
  expect(await admin.refusal(rulesApi.remove, {params: {id: field.id}})).toBe('409 alreadyBegun');
  expect(await admin.refusal(rulesApi.remove, {params: {id: ruleId}})).toBe('409 defaultStays');
});

test('a rule that nobody follows is retired, moves no figure, and comes back when it is needed', async () => {
  const server = await testServer();
  const {admin, ann, bo, company, ruleId} = await server.team();
  const late = {startTime: '10:00', ...from('01', 'Late', ann, bo)};
  const params = {id: (await create(admin, late)).id};
  const isRetired = async () => (await admin.list(rulesApi.list))[1].retired;
  await ann.punch('in', '2026-06-02 10:30');
  await change(admin, params.id, from('10', 'Late', bo));
  await remove(bo, bo);
  expect(await admin.refusal(rulesApi.retire, {params})).toBe('409 stillFollowed');
  expect(await admin.refusal(rulesApi.retire, {params: {id: ruleId}})).toBe('409 defaultStays');

  await server.at('2026-07-02 12:00');
  await admin.call(statisticsApi.close, JUNE);
  const table = await tableFor(admin);
  expect(await admin.call(rulesApi.retire, {params})).toMatchObject({retired: true});
  expect(await tableFor(admin)).toEqual(table);
  expect(await ann.day('2026-06-02')).toMatchObject({lateMin: 30});
  expect(await admin.call(rulesApi.restore, {params})).toMatchObject({retired: false});

  await admin.call(rulesApi.retire, {params});
  await change(admin, params.id, {effectiveFrom: '2026-07-03'});
  expect(await isRetired()).toBe(false);
  await admin.call(rulesApi.retire, {params});
  await bo.call(companiesApi.join, {body: {inviteCode: company.inviteCode}});
  expect(await isRetired()).toBe(false);
});
