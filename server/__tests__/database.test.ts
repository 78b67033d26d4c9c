import {expect, test} from 'vitest';
import {testServer} from './support/server';

test('a write that fails undoes only itself, and sends no signal', async () => {
  const {db} = (await testServer()).context;
  const heard = [];
  db.listen((channel, payload) => channel === 'mail' && heard.push(payload));
  const attempt = name =>
    db.write(async tx => {
      await tx.sql.insertInto('secrets').values({name, value: 'test'}).execute();
      await tx.signal('mail', name);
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
});

test('a database from a newer release is refused', async () => {
  const server = await testServer();
  await server.context.db.write(({sql}) =>
    sql.insertInto('migrations').values({name: '9999-future'}).execute(),
  );
  await expect(server.restart()).rejects.toThrow(/newer Workplace/);
});
