// The built `workplace` command, in processes of its own and on the real clock.
import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {setTimeout as pause} from 'node:timers/promises';
import {expect, onTestFinished} from 'vitest';
import {attendanceApi} from '@workplace/core/attendance';
import {mediaApi} from '@workplace/core/media';
import {connect} from '../../../src/db/open';
import {readSettings} from '../../../src/settings';
import {freshDatabaseUrl, PNG, SITE, withPeople} from '../../support/server';
import {scratchFolder, times} from '../support';

const PROGRAM = path.join(import.meta.dirname, '../../../../dist/server/workplace.js');
const {TEST_DATABASE_URL, TEST_S3_URL, TEST_S3_KEY} = process.env;
if (!TEST_DATABASE_URL || !TEST_S3_URL) {
  throw new Error('These tests need PostgreSQL and SeaweedFS. Run `npm run test:operations`.');
}

/** The settings of an empty installation. */
export async function installation(database = 'SQLite', store = 'a folder') {
  const keys = {S3_ACCESS_KEY: TEST_S3_KEY, S3_SECRET_KEY: TEST_S3_KEY};
  return {
    PORT: '0',
    DATA_DIR: await scratchFolder(),
    DATABASE_URL: database === 'PostgreSQL' ? await freshDatabaseUrl() : '',
    ...(store === 'S3' && {S3_URL: `${TEST_S3_URL}/${randomUUID()}`, ...keys}),
  };
}

function launch(env, words) {
  const child = spawn(process.execPath, [PROGRAM, ...words], {env});
  const exit = once(child, 'exit').then(([code]) => code);
  const signal = name => child.kill(name) && exit;
  onTestFinished(() => signal('SIGKILL'));
  return {child, exit, signal, errors: text(child.stderr)};
}

/** Runs a command to its end. */
export async function workplace(env, ...words) {
  const {child, exit, errors} = launch(env, words);
  return {output: (await text(child.stdout)) + (await errors), code: await exit};
}

/** A running server. `start` replaces its process once `signal` has ended it. */
export async function serverProcess(env, command = 'local') {
  const server = {
    async start() {
      const {child, signal, errors} = launch(env, [command]);
      let output = '';
      const url = await new Promise((resolve, reject) => {
        child.stdout.on('data', chunk => {
          output += chunk;
          const found = /Open (http:\S+)/.exec(output);
          return found && resolve(found[1]);
        });
        errors.then(message => reject(new Error(`The server ended: ${message}`)));
      });
      Object.assign(server, {url, signal, pid: child.pid});
    },
  };
  await server.start();
  return withPeople(server);
}

export async function inDatabase(env, work) {
  const db = await connect(readSettings(false, env), console);
  return work(db).finally(() => db.close());
}

/** Bytes that no other photo has. */
export const photoOf = id => Buffer.concat([PNG, Buffer.from(id)]);

export const newPunch = extra => ({
  id: randomUUID(),
  kind: 'field',
  ...SITE,
  accuracyM: 8,
  deviceTime: new Date().toISOString(),
  offline: true,
  note: 'Visit',
  ...extra,
});

/**
 * Eight people who punch without rest, every fifth time with a photo. Like the app they repeat a
 * punch until it is answered, and never after that. `stop` waits for the last answers.
 */
export async function startPunching(server) {
  const {company} = await server.team(null);
  const people = await Promise.all(times(8, index => server.person(`P${index}`, company)));
  const load = {people, answered: [], failures: 0, refusals: []};
  let state = 'running';

  async function untilAnswered(person, route, input) {
    while (state !== 'abandoned') {
      const reply = await person.send(route, input).catch(() => undefined);
      if (reply?.status === 200) {
        return reply.body;
      }
      if (reply?.status < 500 && reply.status !== 429) {
        load.refusals.push(reply.body);
        return undefined;
      }
      load.failures++;
      await pause(250);
    }
  }

  async function keepPunching(person) {
    for (let count = 0; state === 'running'; count++) {
      const body = newPunch();
      if (count % 5 === 0) {
        const upload = {query: {id: body.id}, file: {name: 'photo', bytes: photoOf(body.id)}};
        body.photoUrl = (await untilAnswered(person, mediaApi.upload, upload))?.url;
      }
      if (await untilAnswered(person, attendanceApi.punch, {body})) {
        load.answered.push({...body, person});
      }
      await pause(20);
    }
  }

  const running = Promise.all(people.map(keepPunching));
  onTestFinished(() => {
    state = 'abandoned';
  });
  return Object.assign(load, {
    async more(count) {
      const wanted = load.answered.length + count;
      await expect.poll(() => load.answered.length, {interval: 5}).toBeGreaterThanOrEqual(wanted);
    },
    async stop() {
      state = 'stopping';
      await running;
      expect(load.refusals).toEqual([]);
    },
  });
}

export const punchesIn = env =>
  inDatabase(env, ({sql}) => sql.selectFrom('punches').select(['id', 'photoUrl']).execute());

/** Every answered punch is stored once, with its photo, and no other is. */
export async function expectAllStored(env, {answered}) {
  const ids = punches => punches.map(punch => punch.id).sort();
  expect(ids(await punchesIn(env))).toEqual(ids(answered));
  for (const {id, photoUrl, person} of answered.filter(punch => punch.photoUrl)) {
    expect((await person.download(photoUrl)).body).toEqual(photoOf(id));
  }
}
