import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {companiesApi} from '@workplace/core/companies';
import {iso, START, testServer} from './support/server';

const about = (person, body) => ({params: {userId: person.id}, body});

test('a repeated create gives the same company, and a second one is refused', async () => {
  const server = await testServer();
  const ann = await server.person('Ann');
  const body = {id: randomUUID(), name: 'Acme', timeZone: 'Asia/Shanghai'};
  expect(await ann.call(companiesApi.create, {body})).toEqual(
    await ann.call(companiesApi.create, {body}),
  );
  expect(await ann.refusal(companiesApi.create, {body: {...body, id: undefined}})).toBe(
    '409 alreadyInCompany',
  );
  expect(await (await server.person('Bo')).refusal(companiesApi.create, {body})).toBe(
    '409 idTaken',
  );
});

test('only admins see and renew the invite code, and the old one stops working', async () => {
  const server = await testServer();
  const {admin, ann, company} = await server.team(null);
  expect((await ann.call(accountsApi.me)).company.inviteCode).toBeNull();
  expect(await ann.refusal(companiesApi.renewInviteCode)).toBe('403 adminOnly');
  const {inviteCode} = await admin.call(companiesApi.renewInviteCode);
  const cy = await server.person('Cy');
  expect(await cy.refusal(companiesApi.join, {body: company})).toBe('404 unknownInviteCode');
  const typed = `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`.toLowerCase();
  expect(await cy.call(companiesApi.join, {body: {inviteCode: typed}})).toMatchObject({
    id: company.id,
    inviteCode: null,
  });
});

test('guessing invite codes is cut off after twenty tries', async () => {
  const cy = await (await testServer()).person('Cy');
  const answers = await Promise.all(
    Array.from({length: 22}, () => cy.refusal(companiesApi.join, {body: {inviteCode: 'AAAAAAAA'}})),
  );
  expect(answers.filter(answer => answer === '429 tooOften')).toHaveLength(2);
});

test('superiors never form a circle, even when set at the same moment', async () => {
  const {admin, ann, bo} = await (await testServer()).team(null);
  const replies = await Promise.all([
    admin.send(companiesApi.updateMember, about(ann, {superiorId: bo.id})),
    admin.send(companiesApi.updateMember, about(bo, {superiorId: ann.id})),
  ]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  expect(await admin.refusal(companiesApi.updateMember, about(admin, {superiorId: admin.id}))).toBe(
    '409 superiorCircle',
  );
});

test('the last admin can neither leave nor step down', async () => {
  const {admin, ann} = await (await testServer()).team(null);
  expect(await admin.refusal(companiesApi.removeMember, about(admin))).toBe('409 lastAdmin');
  expect(await admin.refusal(companiesApi.updateMember, about(admin, {role: 'member'}))).toBe(
    '409 lastAdmin',
  );
  await admin.call(companiesApi.updateMember, about(ann, {role: 'admin'}));
  const replies = await Promise.all(
    [admin, ann].map(one => one.send(companiesApi.removeMember, about(one))),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

test('a company that nobody else ever joined can be given up, and then nobody joins it', async () => {
  const server = await testServer();
  const {admin, ann, bo, company} = await server.team(null);
  await Promise.all([ann, bo].map(one => one.call(companiesApi.removeMember, about(one))));
  expect(await admin.refusal(companiesApi.abandon, {params: company})).toBe('409 othersJoined');

  const create = () => ann.call(companiesApi.create, {body: {name: 'Oops', timeZone: 'UTC'}});
  const mistake = await create();
  await ann.call(companiesApi.abandon, {params: mistake});
  expect(await bo.refusal(companiesApi.join, {body: mistake})).toBe('404 unknownInviteCode');
  expect((await bo.send(companiesApi.join, {body: {inviteCode: mistake.id}})).status).toBe(400);

  const raced = await create();
  const replies = await Promise.all([
    bo.send(companiesApi.join, {body: raced}),
    ann.send(companiesApi.abandon, {params: raced}),
  ]);
  expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
});

test('removal takes effect at once, is announced, and frees those who reported to the person', async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  await admin.call(companiesApi.updateMember, about(bo, {superiorId: ann.id}));
  const {events} = await server.listen(ann);
  expect(await bo.refusal(companiesApi.removeMember, about(ann))).toBe('403 adminOnly');
  expect(await (await server.team(null)).admin.refusal(companiesApi.removeMember, about(ann))).toBe(
    '404 notFound',
  );
  await admin.call(companiesApi.removeMember, about(ann));
  expect(await ann.refusal(companiesApi.members)).toBe('403 noCompany');
  expect((await bo.call(accountsApi.me)).superiorId).toBeNull();
  await expect.poll(() => events).toContainEqual({type: 'member.changed'});
});

test('someone who was removed joins again only once an admin allows it; a leaver just joins', async () => {
  const server = await testServer();
  const {admin, ann, bo, company} = await server.team(null);
  await admin.call(companiesApi.removeMember, about(ann));
  await bo.call(companiesApi.removeMember, about(bo));
  await bo.call(companiesApi.join, {body: company});
  expect(await ann.refusal(companiesApi.join, {body: company})).toBe('403 removedFromCompany');
  const renewed = await admin.call(companiesApi.renewInviteCode);
  expect(await ann.refusal(companiesApi.join, {body: renewed})).toBe('403 removedFromCompany');

  const rival = await server.team(null);
  await ann.call(companiesApi.join, {body: rival.company});
  await rival.admin.call(companiesApi.readmit, about(ann));
  await ann.call(companiesApi.removeMember, about(ann));
  expect(await admin.list(companiesApi.removed)).toMatchObject([
    {userId: ann.id, email: ann.email, removedAt: iso(START)},
  ]);

  await admin.call(companiesApi.readmit, about(ann));
  expect(await admin.list(companiesApi.removed)).toEqual([]);
  expect((await ann.call(accountsApi.me)).company).toBeNull();
  expect((await ann.call(companiesApi.join, {body: renewed})).id).toBe(company.id);
});

test('someone who left before removals were recorded can still join after the upgrade', async () => {
  const server = await testServer();
  const {admin, ann, company} = await server.team(null);
  await admin.call(companiesApi.removeMember, about(ann));
  await server.context.db.write(async ({sql}) => {
    await sql.schema.alterTable('memberships').dropColumn('barred').execute();
    await sql.schema.dropTable('spareCodes').execute();
    await sql.deleteFrom('migrations').where('name', '=', '0017-safe-defaults').execute();
  });
  await server.restart();
  await ann.call(companiesApi.join, {body: company});
  expect(await admin.list(companiesApi.members)).toHaveLength(3);
});
