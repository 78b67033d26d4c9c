import {expect, test} from 'vitest';
import {EXPORT_KINDS} from '@workplace/core/exports';
import {publish} from '../../src/events/publish';
import {mailsTo, send} from '../support/server';
import {EVENT_TABLE, FILE_TABLE, OUTSIDERS, routeTable} from './table';
import {describedRoutes, INTERNAL, PRIVATE, routeOf, seedWorld, watchRows} from './world';

const callAs = (world, outsider, name, input) =>
  send(
    world.server,
    routeOf(name),
    input,
    world[outsider] && {authorization: `Bearer ${world[outsider].token}`},
  );

/** What must be in nothing that this caller receives. */
function secretsFrom({ids, inviteCode, ann, boss, company}, outsider) {
  const shared = ['rule', 'version', 'announcement', 'objective', 'keyResult', 'item'];
  const privateIds = Object.keys(ids).flatMap(name => (shared.includes(name) ? [] : ids[name]));
  const internal = [INTERNAL, company.id, ann.id, ann.email, boss.id, ids.rule, ids.objective];
  return [
    PRIVATE,
    '48.1371',
    inviteCode,
    ...privateIds,
    ...(outsider === 'colleague' ? [] : internal),
  ];
}

function expectNoSecrets(world, outsider, received, label) {
  const text = JSON.stringify(received).toLowerCase();
  const leaked = secretsFrom(world, outsider).filter(one => text.includes(one.toLowerCase()));
  expect.soft(leaked, `${label} as ${outsider}`).toEqual([]);
}

test('every route answers outsiders as the table says, and refusals change nothing', async () => {
  const world = await seedWorld();
  const table = routeTable(world);
  const described = [...(await describedRoutes(world.server)).keys()];
  expect([...new Set(table.map(row => row.name))].sort()).toEqual(described.sort());

  const checkRows = await watchRows(world.server);
  for (const {name, statuses, rightful, inputFor} of table) {
    const got = [];
    for (const outsider of OUTSIDERS) {
      const {status, body} = await callAs(world, outsider, name, inputFor(world[outsider]));
      got.push(status);
      expectNoSecrets(world, outsider, body, name);
      await checkRows(status, `${name} as ${outsider}`);
    }
    expect.soft(got, name).toEqual(statuses);
    // So a refusal above was about the caller, and not about the input.
    await rightful.call(routeOf(name), inputFor(rightful));
    await checkRows(200, name);
  }
});

test('a file is seen by those who see the record that holds it, and cannot be taken', async () => {
  const world = await seedWorld();
  const guarded = world.server.context.areas.flatMap(area => Object.keys(area.mediaGuards ?? {}));
  expect(Object.keys(FILE_TABLE).sort()).toEqual(guarded.sort());

  for (const [kind, [statuses, rightful]] of Object.entries(FILE_TABLE)) {
    const url = world.files[kind];
    const input = {params: {id: url.slice(-36)}};
    const replies = await Promise.all(
      OUTSIDERS.map(outsider => callAs(world, outsider, 'GET /media/:id', input)),
    );
    expect
      .soft(
        replies.map(reply => reply.status),
        kind,
      )
      .toEqual(statuses);
    expect((await world[rightful].download(url)).status).toBe(200);
    for (const block of ['image', 'audio']) {
      const body = {blocks: [{kind: block, value: url}]};
      expect(await world.colleague.refusal(routeOf('POST /notes'), {body})).toBe(
        '400 unknownMedia',
      );
    }
  }
  expect((await world.removed.download(world.files.oldClip)).status).toBe(404);
});

test('events reach only those who may see their record', async () => {
  const world = await seedWorld();
  const {server} = world;
  const names = [...OUTSIDERS.slice(1), 'ann', 'boss', 'admin', 'editor'];
  const heard = {};
  for (const name of names) {
    heard[name] = (await server.listen(world[name])).events;
  }
  const signedOut = await server.listen({token: 'none'});

  for (const {name, rightful, inputFor} of routeTable(world)) {
    await rightful.call(routeOf(name), inputFor(rightful));
  }
  // Events arrive in order, so once this one is in, all are.
  const last = {type: 'home.changed', id: 'last'};
  await server.context.db.write(tx =>
    publish(
      tx,
      names.map(name => world[name].id),
      last,
    ),
  );
  await expect.poll(() => names.every(name => heard[name].at(-1)?.id === last.id)).toBe(true);
  const typesOf = name => heard[name].slice(0, -1).map(event => event.type);

  const types = new Set(names.flatMap(typesOf).filter(type => type !== 'heartbeat'));
  expect([...types].sort()).toEqual(Object.keys(EVENT_TABLE).sort());
  expect([await signedOut.closed, signedOut.events]).toEqual([4401, []]);
  for (const outsider of OUTSIDERS.slice(1)) {
    const allowed = type => type === 'heartbeat' || (outsider === 'colleague' && EVENT_TABLE[type]);
    expect
      .soft(
        typesOf(outsider).filter(type => !allowed(type)),
        outsider,
      )
      .toEqual([]);
    expectNoSecrets(world, outsider, heard[outsider], 'events');
  }
});

test('an export holds only what its requester may see', async () => {
  const world = await seedWorld();
  async function exported(who) {
    let count = 0;
    for (const kind of EXPORT_KINDS) {
      const body = {kind, format: 'csv', from: '2026-06-01', to: '2026-06-30'};
      count += Number((await who.send(routeOf('POST /exports'), {body})).status === 200);
    }
    const mails = await mailsTo(world.server, who.email, count);
    return mails.map(mail => mail.attachments.map(file => String(file.content)).join());
  }
  for (const outsider of OUTSIDERS.slice(1)) {
    expectNoSecrets(world, outsider, await exported(world[outsider]), 'exports');
  }
  expect(await exported(world.ann)).toEqual(
    EXPORT_KINDS.map(() => expect.stringContaining(PRIVATE)),
  );
});

test("an admin does not see a member's personal records", async () => {
  const {admin, ids, files} = await seedWorld();
  const hidden = {
    customer: 'GET /customers/:id',
    note: 'GET /notes/:id',
    expense: 'GET /approvals/:id',
    task: 'GET /tasks/:id',
    clip: 'POST /talk/clips/:id/heard',
  };
  for (const [record, name] of Object.entries(hidden)) {
    expect(await admin.refusal(routeOf(name), {params: {id: ids[record]}})).toBe('404 notFound');
  }
  for (const url of [files.note, files.clip, files.unheld]) {
    expect((await admin.download(url)).status).toBe(404);
  }
});
