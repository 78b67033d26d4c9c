import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {companiesApi} from '@workplace/core/companies';
import {customersApi as api} from '@workplace/core/customers';
import {iso, testServer} from '../support/server';
import {add, due, entry, names, on} from './support';

const PAST = {nextFollowUpAt: iso('2026-05-01 10:00')};

async function expectHidden(person, customer) {
  const calls = [
    [api.get, on(customer)],
    [api.update, on(customer, {name: 'Taken'})],
    [api.remove, on(customer)],
    [api.reserve, on(customer)],
    [api.restore, on(customer)],
    [api.snooze, on(customer, {until: iso('2026-07-01 10:00')})],
    [api.plan, on(customer, {nextFollowUpAt: null})],
    [api.log, entry(customer)],
    [api.followUps, {query: {customerId: customer.id}}],
  ];
  for (const [route, input] of calls) {
    expect(await person.refusal(route, input), route.path).toBe('404 notFound');
  }
  expect((await person.call(api.copies, {body: {ids: [customer.id]}})).items).toEqual([]);
  expect((await person.call(api.own)).versions).not.toHaveProperty(customer.id);
  for (const list of ['mine', 'company', 'reserve']) {
    expect(await names(person, {list})).not.toContain(customer.name);
    expect(await names(person, {list, q: customer.name})).toEqual([]);
  }
  expect(await due(person)).not.toContain(customer.name);
}

test('a customer is hidden from everyone but its holders and, if the company owns it, admins', async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  const rival = (await server.team(null)).admin;
  const personal = await add(ann, PAST);
  const company = await add(ann, {name: 'Eli Stone', scope: 'company', ...PAST});
  for (const person of [admin, bo, rival]) {
    await expectHidden(person, personal);
  }
  for (const person of [bo, rival, await server.person('Stranger')]) {
    await expectHidden(person, company);
  }
  expect(await rival.refusal(api.assign, on(company, {ownerId: rival.id}))).toBe('404 notFound');
  expect(await names(ann, {list: 'mine'})).toEqual(['Dana Reed', 'Eli Stone']);
  expect(await names(ann, {list: 'company'})).toEqual(['Eli Stone']);
  expect([await names(admin, {list: 'company'}), await due(admin)]).toEqual([['Eli Stone'], []]);
});

test("a company whose id equals a user's shows its admin nothing of that user's", async () => {
  const server = await testServer();
  const [ann, other] = [await server.person('Ann'), await server.person('Other')];
  await other.call(companiesApi.create, {body: {id: ann.id, name: 'Same', timeZone: 'UTC'}});
  await expectHidden(other, await add(ann, PAST));
});

test('a co-manager edits and logs, and only the owner does the rest', async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  const stranger = await server.person('Stranger');
  const dana = await add(ann, {managerIds: [bo.id, bo.id, ann.id], ...PAST});
  expect([dana.managerIds, await due(bo)]).toEqual([[bo.id], ['Dana Reed']]);
  await bo.call(api.update, on(dana, {org: 'Acme', managerIds: [bo.id]}));
  await bo.call(api.log, entry(dana));
  expect(await bo.refusal(api.update, on(dana, {managerIds: [bo.id, admin.id]}))).toBe(
    '403 ownerOnly',
  );
  expect(await ann.refusal(api.update, on(dana, {managerIds: [stranger.id]}))).toBe(
    '400 notAMember',
  );
  for (const route of [api.reserve, api.restore, api.remove]) {
    expect(await bo.refusal(route, on(dana))).toBe('403 ownerOnly');
  }
  await ann.call(api.update, on(dana, {managerIds: []}));
  await expectHidden(bo, dana);
});

test('a member may reserve a company customer, and only an admin deletes or gives one away', async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  const refused = (person, fields) =>
    person.refusal(api.create, {body: {name: 'Eli', scope: 'company', ...fields}});
  expect(await refused(ann, {ownerId: bo.id})).toBe('403 adminOnly');
  expect(await refused(ann, {managerIds: [bo.id]})).toBe('400 noCoManagers');
  expect(await refused(await server.person('Stranger'))).toBe('403 noCompany');

  const dana = await add(ann, {scope: 'company'});
  await ann.call(api.log, entry(dana));
  expect(await admin.refusal(api.remove, on(dana))).toBe('409 notReserved');
  await ann.call(api.reserve, on(dana));
  expect(await ann.refusal(api.remove, on(dana))).toBe('403 adminOnly');
  await admin.call(api.remove, on(dana));
  await expectHidden(admin, dana);
  for (const table of ['followUps', 'customerShelves', 'customerWords', 'customerHoldings']) {
    expect(await server.context.db.sql.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('assigning many moves reminders and logs, tells both sides, and is all or nothing', async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  const dana = await add(ann, {scope: 'company', ...PAST});
  const eli = await add(admin, {name: 'Eli Stone', scope: 'company', ownerId: null, ...PAST});
  const own = await add(admin, {name: 'Private'});
  expect(await due(admin)).toEqual(['Eli Stone']);
  const assigning = (ids, ownerId = bo.id) => ({body: {ids, ownerId}});
  expect(await admin.refusal(api.assignMany, assigning([dana.id, own.id]))).toBe(
    '409 notCompanyCustomer',
  );
  expect(await admin.refusal(api.assignMany, assigning([dana.id], randomUUID()))).toBe(
    '400 notAMember',
  );
  expect(await due(bo)).toEqual([]);

  const [loser, winner] = [await server.listen(ann), await server.listen(bo)];
  await admin.call(api.assignMany, assigning([dana.id, eli.id]));
  await expect.poll(() => loser.events).toContainEqual({type: 'customer.changed'});
  await expect
    .poll(() => winner.events.map(event => event.notice?.text.en))
    .toContain('Maya Ortiz assigned 2 customers to you');
  expect([(await due(bo)).sort(), await due(admin)]).toEqual([['Dana Reed', 'Eli Stone'], []]);
  expect(await names(bo, {list: 'company', q: 'reed'})).toEqual(['Dana Reed']);
  await expectHidden(ann, dana);
});

test("a leaver keeps their personal customers, and loses the company's and all co-managing", async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  const company = await add(ann, {name: 'Of Company', scope: 'company', ...PAST});
  const hers = await add(ann, {name: 'Of Ann', managerIds: [bo.id], ...PAST});
  const his = await add(bo, {name: 'Of Bo', managerIds: [ann.id, admin.id]});
  await admin.call(companiesApi.removeMember, {params: {userId: ann.id}});
  await expectHidden(ann, company);
  await expectHidden(ann, his);
  await expectHidden(bo, hers);
  expect([await due(ann), await due(admin)]).toEqual([['Of Ann'], ['Of Company']]);
  expect((await bo.call(api.get, on(his))).managerIds).toEqual([admin.id]);
});

test('an assignment that races with a removal leaves nothing with the leaver', async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  const dana = await add(ann, {scope: 'company'});
  await Promise.all([
    admin.send(api.assign, on(dana, {ownerId: bo.id})),
    bo.send(api.create, {body: {name: 'Eli', scope: 'company'}}),
    admin.call(companiesApi.removeMember, {params: {userId: bo.id}}),
  ]);
  expect((await bo.call(api.own)).versions).toEqual({});
});
