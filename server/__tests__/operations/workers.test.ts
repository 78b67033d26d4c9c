import {expect, onTestFinished, test, vi} from 'vitest';
import {SOCKET_SIGNED_OUT} from '@workplace/core/events';
import {MINUTE} from '@workplace/core/time';
import {startJobs} from '../../src/jobs';
import {testServer} from '../support/server';
import {mailServer, mailsIn, queueMails} from './support';

async function withMail() {
  const smtp = await mailServer();
  const server = await testServer({standIn: false, env: {SMTP_URL: smtp.url, LOG_LEVEL: 'silent'}});
  return {smtp, server};
}

test('20 mails wait while the mail server is down, through a restart, and then go once each', async () => {
  const {smtp, server} = await withMail();
  smtp.down = true;
  const subjects = await queueMails(server.context.db, 20);
  await expect.poll(() => smtp.turnedAway).toBe(20);
  await server.restart();
  expect(await mailsIn(server.context.db)).toHaveLength(20);
  smtp.down = false;
  server.at('2026-05-29 19:01');
  await expect.poll(() => mailsIn(server.context.db), {timeout: 50_000}).toEqual([]);
  expect(smtp.subjects()).toEqual(subjects);
});

test('a mail that has expired is dropped unsent, and is no error', async () => {
  const {smtp, server} = await withMail();
  const logged = vi.spyOn(server.context.log, 'error');
  await queueMails(server.context.db, 1, Date.now() - MINUTE);
  await expect.poll(() => mailsIn(server.context.db)).toEqual([]);
  expect([smtp.mails, logged.mock.calls]).toEqual([[], []]);
});

test('shutdown finishes the mail under way and leaves the rest queued', async () => {
  const {smtp, server} = await withMail();
  let accept;
  smtp.gate = new Promise(resolve => (accept = resolve));
  const subjects = await queueMails(server.context.db, 5);
  await expect.poll(() => smtp.mails).toHaveLength(1);
  smtp.down = true;
  const restarted = server.restart({standIn: true});
  accept();
  await restarted;
  await expect.poll(() => mailsIn(server.context.db)).toEqual([]);
  // The stand-in, which took over, writes to the outbox.
  expect([subjects.length, smtp.mails.length, smtp.turnedAway]).toEqual([5, 1, 0]);
});

test('of several processes one cleans up each hour, and a failing clean-up stops no other', async () => {
  const server = await testServer({env: {LOG_LEVEL: 'silent'}});
  const last = vi.fn(async () => {});
  const areas = [{cleanUp: () => Promise.reject(new Error('broken'))}, {cleanUp: last}];
  await expect
    .poll(() => server.context.db.sql.selectFrom('allowances').select('name').execute())
    .toContainEqual({name: 'cleanUp'});
  server.at('2026-05-29 21:00');
  const workers = [1, 2, 3].map(() => startJobs({...server.context, areas}));
  const stop = () => Promise.all(workers.map(worker => worker.stop()));
  onTestFinished(stop);
  await expect.poll(() => last.mock.calls.length).toBeGreaterThan(0);
  await stop();
  expect(last).toHaveBeenCalledOnce();
});

test('a database fault while a socket is admitted does not look like a sign-out', async () => {
  const server = await testServer();
  const ann = await server.person('Ann');
  expect(await (await server.listen({token: 'wrong'})).closed).toBe(SOCKET_SIGNED_OUT);
  await server.context.db.write(({sql}) =>
    sql.schema.alterTable('sessions').renameTo('elsewhere').execute(),
  );
  expect(await (await server.listen(ann)).closed).toBe(1013);
});
