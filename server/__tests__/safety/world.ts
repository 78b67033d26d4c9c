// One company with a record of every kind, and the people who should be kept from them.
import {randomUUID} from 'node:crypto';
import {expect, vi} from 'vitest';
import {M4A} from '../support/audio';
import {iso, OFFICE_RULE, Person, send, testServer} from '../support/server';

/** In the text of records that only their parties may see. */
export const PRIVATE = 'Zqprivate';
/** In the text of records that the whole company may see. */
export const INTERNAL = 'Zqinternal';

export const NOW = '2026-06-01 19:00';

/** 'POST /tasks/:id/restart' as a route that `send` and a `Person` can call. */
export function routeOf(name) {
  const [method, path] = name.split(' ');
  return {method, path};
}

/** The admin of the stand-in's sample company, which is made when they first call. */
class Visitor extends Person {
  async signIn() {
    const body = {as: 'admin', timeZone: 'UTC'};
    this.token = (await send(this.server, routeOf('POST /sample/enter'), {body})).body.accessToken;
  }
}

async function makePeople(server) {
  const person = (name, company) => server.person(name, company);
  const [admin, rival] = [await person('Maya'), await person('Rita')];
  const found = (who, name) =>
    who.call(routeOf('POST /companies'), {body: {name, timeZone: 'UTC'}});
  const company = await found(admin, `${INTERNAL} Tools`);
  await found(rival, 'Rival Tools');
  const editor = await person('Eddie');
  server.context.settings.learningEditors.push(editor.email);
  return {
    company,
    admin,
    rival,
    editor,
    stranger: await person('Stan'),
    ann: await person(`Ann ${INTERNAL}`, company),
    boss: await person(`Sam ${INTERNAL}`, company),
    colleague: await person('Bo', company),
    removed: await person('Remy', company),
    spare: await person('Sue', company),
  };
}

/**
 * Ann's records, with Sam as her superior. Remy was an admin, was her superior before Sam, and was
 * a party to those of her records that are named `old…`, until the company removed him.
 */
export async function seedWorld() {
  const server = await testServer();
  const people = await makePeople(server);
  const {admin, ann, boss, removed, editor} = people;
  const post = (who, path, body, params) => who.call(routeOf(`POST ${path}`), {body, params});
  const change = (who, body) =>
    admin.call(routeOf('PATCH /members/:userId'), {params: {userId: who.id}, body});

  /** Each create's body, under the name of its record. Sending it again repeats the create. */
  const sent = {};
  const ids = {};
  async function make(name, who, path, body, params) {
    ids[name] = randomUUID();
    sent[name] = {...body, id: ids[name]};
    await post(who, path, sent[name], params);
  }

  const files = {
    unheld: await ann.upload(),
    unheldSound: await ann.upload(M4A),
    avatar: await ann.upload(),
    punch: await ann.upload(),
    note: await ann.upload(),
    clip: await ann.upload(M4A),
    oldClip: await removed.upload(M4A),
    announcement: await admin.upload(),
    learningItem: await editor.upload(M4A),
  };
  await ann.call(routeOf('PATCH /me'), {body: {avatarUrl: files.avatar}});
  await change(removed, {role: 'admin'});
  await change(ann, {superiorId: removed.id});
  await make('rule', admin, '/attendance/rules', {...OFFICE_RULE, name: INTERNAL});
  await make('version', admin, '/attendance/rules/:id/versions', sent.rule, {id: ids.rule});
  const scheduled = {...sent.rule, effectiveFrom: '2026-09-01'};
  await make('scheduledVersion', admin, '/attendance/rules/:id/versions', scheduled, {
    id: ids.rule,
  });
  await make('scheduledRule', admin, '/attendance/rules', {...scheduled, memberIds: [boss.id]});
  await make('idleRule', admin, '/attendance/rules', {...sent.rule, memberIds: [removed.id]});

  const task = {
    assigneeId: ann.id,
    title: PRIVATE,
    detail: PRIVATE,
    dueAt: iso('2026-05-30 12:00'),
  };
  await make('task', boss, '/tasks', task);
  await make('lateTask', boss, '/tasks', task);
  await make('askedTask', boss, '/tasks', task);
  await make('oldTask', removed, '/tasks', task);
  await ann.call(routeOf('PATCH /tasks/:id'), {params: {id: ids.oldTask}, body: {progress: 100}});

  server.at(NOW);
  const reason = PRIVATE;
  await post(
    ann,
    '/tasks/:id/extension',
    {newDue: iso('2026-07-01 12:00'), reason},
    {id: ids.askedTask},
  );
  const at = iso('2026-06-01 09:30');
  const place = {lat: 48.1371, lng: 11.5752, accuracyM: 8, deviceTime: at, offline: true};
  await make('punch', ann, '/punches', {
    kind: 'in',
    ...place,
    note: PRIVATE,
    photoUrl: files.punch,
  });
  const entry = {userId: ann.id, reason};
  await make('added', admin, '/attendance/added-punches', {...entry, kind: 'out', at: iso(NOW)});
  const excuse = {...entry, date: '2026-06-01', kind: 'excuse', target: 'late'};
  await make('adjustment', admin, '/attendance/adjustments', excuse);

  const expense = {type: 'expense', approverId: boss.id, amount: 12.5, fields: {reason}};
  const span = {startAt: iso('2026-06-08 09:00'), endAt: iso('2026-06-08 18:00')};
  await make('leave', ann, '/approvals', {...expense, ...span, type: 'leave'});
  await make('expense', ann, '/approvals', expense);
  await make('oldExpense', ann, '/approvals', {...expense, approverId: removed.id});

  const customer = {
    name: PRIVATE,
    phone: '+44 20 7946 0001',
    nextFollowUpAt: at,
    tags: [PRIVATE],
    allowDuplicate: true,
  };
  await make('customer', ann, '/customers', {...customer, managerIds: [removed.id]});
  await make('account', ann, '/customers', {...customer, scope: 'company'});
  const contact = {customerId: ids.customer, method: 'call', text: PRIVATE, nextFollowUpAt: at};
  await make('followUp', ann, '/follow-ups', contact);

  const report = {type: 'daily', periodStart: '2026-06-01', done: PRIVATE};
  await make('report', ann, '/reports', {...report, recipientIds: [boss.id, removed.id]});
  const notice = {title: INTERNAL, body: INTERNAL, imageUrl: files.announcement};
  await make('announcement', admin, '/announcements', notice);
  await make('objective', ann, '/objectives', {title: INTERNAL, period: '2026-Q2'});
  await make(
    'keyResult',
    ann,
    '/objectives/:id/key-results',
    {title: INTERNAL},
    {id: ids.objective},
  );
  await make('clip', ann, '/talk/clips', {toId: boss.id, audioUrl: files.clip, durationSec: 2});
  await make('oldClip', removed, '/talk/clips', {
    toId: ann.id,
    audioUrl: files.oldClip,
    durationSec: 2,
  });
  const blocks = [
    {kind: 'text', value: PRIVATE},
    {kind: 'image', value: files.note},
  ];
  await make('note', ann, '/notes', {blocks});
  const lesson = {track: 'coaching', title: 'Lesson', summary: 'Short', body: 'Long'};
  await make('item', editor, '/learning/items', {...lesson, audioUrl: files.learningItem});
  await make('question', ann, '/learning/questions', {itemId: ids.item, text: PRIVATE});

  await admin.call(routeOf('DELETE /members/:userId'), {params: {userId: removed.id}});
  await change(ann, {superiorId: boss.id});
  const {inviteCode} = await post(admin, '/companies/invite-code');
  for (const who of Object.values(people)) {
    await who.signIn?.();
  }
  const founder = await server.person('Flo');
  founder.companyId = (await post(founder, '/companies', {name: 'Oops', timeZone: 'UTC'})).id;
  return {
    ...people,
    founder,
    visitor: new Visitor(server, 'Vi'),
    server,
    ids,
    sent,
    files,
    inviteCode,
  };
}

/** Tries are counted although they fail. */
const VOLATILE = ['allowances'];

/** Returns a check, to call after each request, that one which was refused changed no row. */
export async function watchRows({context: {db}}) {
  const tables = (await db.sql.introspection.getTables())
    .map(table => table.name)
    .filter(name => !VOLATILE.includes(name));
  const rowsOf = async table =>
    (await db.sql.selectFrom(table).selectAll().execute()).map(
      row => `${table} ${JSON.stringify(row)}`,
    );
  const writes = vi.spyOn(db, 'write');
  const read = async () => {
    // Mail leaves, and a judged month is stored, after the reply.
    await vi.waitUntil(async () => (await rowsOf('mails')).length === 0, {
      interval: 5,
      timeout: 20_000,
    });
    await Promise.allSettled(writes.mock.results.map(result => result.value));
    writes.mockClear();
    return (await Promise.all(tables.map(rowsOf))).flat().sort();
  };
  let rows = await read();
  return async (status, label) => {
    if (writes.mock.calls.length === 0) {
      return;
    }
    const before = rows;
    rows = await read();
    if (status !== 200) {
      expect.soft(rows, `${label} was refused but changed rows`).toEqual(before);
    }
  };
}

/** The API's own description of each route, by a name such as 'GET /tasks/:id'. */
export async function describedRoutes(server) {
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  return new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
        operation,
      ]),
    ),
  );
}
