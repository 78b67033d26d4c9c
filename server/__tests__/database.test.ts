import {sql as raw} from 'kysely';
import {expect, test} from 'vitest';
import {insertRows} from '../src/db/bulk';
import {testServer} from './support/server';

test.for([undefined, 'hint'])(
  'a write that fails undoes only itself, and sends no signal (%s)',
  async kind => {
    const {db} = (await testServer()).context;
    const heard = [];
    db.listen((channel, payload) => channel === 'mail' && heard.push(payload));
    const attempt = name =>
      db.write(async tx => {
        await tx.sql.insertInto('secrets').values({name, value: 'test'}).execute();
        await tx.signal('mail', name, kind);
        if (name === 'b') {
          throw new Error('changed its mind');
        }
      });
    const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(attempt));
    expect(outcomes.map(outcome => outcome.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    const rows = await db.sql
      .selectFrom('secrets')
      .select('name')
      .where('value', '=', 'test')
      .orderBy('name')
      .execute();
    expect(rows).toEqual([{name: 'a'}, {name: 'c'}]);
    await expect.poll(() => heard.sort()).toEqual(['a', 'c']);
  },
);

test('a database from a newer release is refused', async () => {
  const server = await testServer();
  await server.context.db.write(({sql}) =>
    sql.insertInto('migrations').values({name: '9999-future'}).execute(),
  );
  await expect(server.restart()).rejects.toThrow(/newer Workplace/);
});

test('a long read aside sees what is committed, lets timers run, and outlives a faulty query', async () => {
  const server = await testServer();
  const {aside} = server.context.db;
  await server.person('Ann');
  await expect(raw`select * from nowhere`.execute(aside.sql)).rejects.toThrow(/nowhere/);
  let waited = false;
  setImmediate(() => (waited = true));
  const {rows} = await raw`
    with recursive steps(n) as (select 1 union all select n + 1 from steps where n < ${300_000})
    select name, count(*) as steps from users, steps where name = 'Ann' group by name`.execute(
    aside.sql,
  );
  expect([rows, waited]).toEqual([[{name: 'Ann', steps: 300_000}], true]);
});

test('a bulk insert keeps a column that its first row lacks', async () => {
  const {db} = (await testServer()).context;
  const rows = Array.from({length: 300}, (_, n) => ({
    id: `bulk${n}`,
    email: `${n}@example.com`,
    name: 'Bulk',
    createdAt: n,
    ...(n === 299 && {region: 'GB'}),
  }));
  await db.write(tx => insertRows(tx, 'users', rows));
  const stored = db.sql.selectFrom('users').select('region').where('name', '=', 'Bulk');
  expect(await stored.orderBy('createdAt').execute()).toEqual(
    rows.map(({region = null}) => ({region})),
  );
});
