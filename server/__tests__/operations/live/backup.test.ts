import {readFile, rm, truncate, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from 'vitest';
import {openStore, readWhole} from '../../../src/media/store';
import {readSettings} from '../../../src/settings';
import {testServer} from '../../support/server';
import {readEverything, fillEveryArea} from '../everyArea';
import {scratchFolder} from '../support';
import {
  expectAllStored,
  installation,
  photoOf,
  punchesIn,
  serverProcess,
  startPunching,
  workplace,
} from './support';

const done = words => ({code: 0, output: expect.stringContaining(words)});
const refused = words => ({code: 1, output: expect.stringContaining(words)});

async function backUp(env) {
  const folder = await scratchFolder();
  expect(await workplace(env, 'backup', folder)).toEqual(done('Backed up'));
  return folder;
}

const SMALL = ['SQLite', 'a folder'];
const LARGE = ['PostgreSQL', 'S3'];

test('every area reads the same after a journey through both databases and both stores', async () => {
  let env = await installation(...SMALL);
  const server = await testServer({env});
  const reading = await fillEveryArea(server);
  const before = await readEverything(server, reading);
  for (const kind of [LARGE, ['PostgreSQL', 'a folder'], SMALL]) {
    const folder = await backUp(env);
    env = await installation(...kind);
    expect(await workplace(env, 'restore', folder)).toEqual(done('and 4 files'));
    // A bucket refuses requests that are signed by the test's clock.
    if (kind !== LARGE) {
      expect(await readEverything(await testServer({env}), reading)).toEqual(before);
    }
  }
});

test.for([SMALL, LARGE])(
  'a backup under load holds all that was answered before it, with photos, on %s and %s',
  async kind => {
    const [source, target] = [await installation(...kind), await installation(...kind)];
    const load = await startPunching(await serverProcess(source));
    await load.more(600);
    const answered = load.answered.map(punch => punch.id);
    const folder = await backUp(source);
    await load.stop();
    expect(load.answered.length).toBeGreaterThan(answered.length);
    expect(load.failures).toBe(0);

    expect(await workplace(target, 'restore', folder)).toEqual(done('Restored'));
    const restored = await punchesIn(target);
    expect(restored.map(punch => punch.id)).toEqual(expect.arrayContaining(answered));
    const files = await openStore(readSettings(false, target));
    for (const {id} of restored.filter(punch => punch.photoUrl)) {
      expect(await readWhole(files, id)).toEqual(photoOf(id));
    }
  },
);

test.for(['SQLite', 'PostgreSQL'])(
  'nothing is overwritten, and a bad backup restores nothing, on %s',
  async database => {
    const [source, target] = [await installation(database), await installation(database)];
    const folder = await scratchFolder();
    expect((await workplace(source, 'backup', folder)).code).toBe(1);
    expect(await workplace(target, 'restore', folder)).toEqual(refused('not a finished backup'));
    await fillEveryArea(await testServer({env: source}));
    await workplace(source, 'backup', folder);
    expect(await workplace(source, 'backup', folder)).toEqual(refused('not empty'));
    expect(await workplace(source, 'restore', folder)).toEqual(refused('already holds data'));

    async function restoreWith(name, spoil) {
      const file = path.join(folder, name);
      const whole = await readFile(file);
      await writeFile(file, spoil(whole));
      return workplace(target, 'restore', folder).finally(() => writeFile(file, whole));
    }
    const edit = (from, to) => restoreWith('backup.json', json => String(json).replace(from, to));
    expect(await edit('0001-', '9999-')).toEqual(refused('newer Workplace'));
    expect(await edit('"punches": 2', '"punches": 3')).toEqual(refused('punches has 3 rows'));
    expect(await restoreWith('records/punches.jsonl.gz', bytes => bytes.subarray(0, -9))).toEqual(
      refused('damaged'),
    );
    expect(await workplace(target, 'restore', folder)).toEqual(done('Restored'));
  },
);

test('a backup names the files that are lost, and keeps the rest', async () => {
  const source = await installation();
  const {paths} = await fillEveryArea(await testServer({env: source}));
  const [photo, clip] = paths.filter(one => one.startsWith('/media/'));
  await rm(path.join(source.DATA_DIR, photo));
  await truncate(path.join(source.DATA_DIR, clip), 10);
  const {code, output} = await workplace(source, 'backup', await scratchFolder());
  expect(code).toBe(2);
  for (const words of ['and 2 files', photo.slice(-36), clip.slice(-36)]) {
    expect(output).toContain(words);
  }
});

test('one command moves a stopped SQLite installation to PostgreSQL and a bucket, once', async () => {
  const source = await installation();
  const server = await serverProcess(source);
  const load = await startPunching(server);
  await load.more(250);
  await load.stop();
  const target = {...(await installation(...LARGE)), DATA_DIR: source.DATA_DIR};
  expect(await workplace(source, 'move-to-postgres')).toEqual(refused('Set DATABASE_URL'));
  expect(await workplace(target, 'move-to-postgres')).toEqual(refused('Stop the server'));
  // Killed, so that the latest writes are still in the write-ahead log.
  await server.signal('SIGKILL');
  expect(await workplace(target, 'move-to-postgres')).toEqual(done('Moved'));
  expect(await workplace(target, 'move-to-postgres')).toEqual(refused('already holds data'));

  server.url = (await serverProcess({...target, DATA_DIR: await scratchFolder()})).url;
  await expectAllStored(target, load);
});
