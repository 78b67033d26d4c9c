import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pg from 'pg';
import {onTestFinished, vi} from 'vitest';
import WebSocket from 'ws';
import {startServer} from '../../src/server';
import {readSettings} from '../../src/settings';
import {iso, START, withPeople} from './people';

export * from './people';
export * from './outbox';

/** An empty database on the PostgreSQL under test, if there is one. */
export async function freshDatabaseUrl() {
  if (!process.env.TEST_DATABASE_URL) {
    return undefined;
  }
  const url = new URL(process.env.TEST_DATABASE_URL);
  const client = new pg.Client(url.href);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  await client.connect();
  await client.query(`create database ${url.pathname.slice(1)}`);
  await client.end();
  return url.href;
}

/** Opens a person's event socket. `events` fills as they arrive; `closed` gives the close code. */
export async function listen(server, person) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/events`);
  const closed = new Promise(resolve => socket.once('close', resolve));
  const events = [];
  await once(socket, 'open');
  socket.send(JSON.stringify({accessToken: person.token}));
  await Promise.race([once(socket, 'message'), closed]);
  socket.on('message', message => events.push(JSON.parse(message)));
  return {events, closed};
}

/** The real server on a database of its own, with a clock that stands still until `at` moves it. */
export async function testServer({standIn = true, env = {}} = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'workplace-test-'));
  const own = {
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR: dataDir,
    DATABASE_URL: await freshDatabaseUrl(),
  };
  let running;

  const server = {
    dataDir,
    at: time => vi.setSystemTime(iso(time)),
    async restart(options = {standIn}) {
      await running?.stop();
      running = undefined;
      running = await startServer(readSettings(options.standIn, {...own, ...env}));
      Object.assign(server, {url: running.url, context: running.context});
    },
    stop: () => running.stop(),
    /** Runs the hourly clean-up now. */
    async cleanUp() {
      for (const area of running.context.areas) {
        await area.cleanUp?.(running.context, () => false);
      }
    },
    listen: person => listen(server, person),
  };

  vi.useFakeTimers({toFake: ['Date'], now: new Date(iso(START))});
  onTestFinished(async () => {
    await running?.stop();
    vi.useRealTimers();
    await rm(dataDir, {recursive: true, force: true});
  });
  await server.restart();
  return withPeople(server);
}
