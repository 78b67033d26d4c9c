import {readdirSync} from 'node:fs';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {unzipSync} from 'fflate';
import {expect, onTestFinished, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {migrations} from '../../src/db/migrations';
import {backUp, restore} from '../../src/operations/backup';
import {countRows, tablesOf} from '../../src/operations/catalogue';
import {readSettings} from '../../src/settings';
import {freshDatabaseUrl, send, testServer} from '../support/server';
import {readEverything, fillEveryArea} from './everyArea';
import {scratchFolder} from './support';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');
const stored = readdirSync(FIXTURES).filter(name => name.endsWith('.zip'));
/** Indexes that a migration has replaced. The replies show that searches still find the same. */
const REBUILT = ['customerTerms'];

async function unpack(name) {
  const DATA_DIR = await scratchFolder();
  const files = unzipSync(await readFile(path.join(FIXTURES, name)));
  await mkdir(path.join(DATA_DIR, 'media'));
  for (const [file, bytes] of Object.entries(files)) {
    await writeFile(path.join(DATA_DIR, file), bytes);
  }
  return {env: {DATA_DIR, DATABASE_URL: ''}, ...JSON.parse(Buffer.from(files['expected.json']))};
}

/** A backup of the old installation, restored into the database under test. */
async function throughBackup(env) {
  const folder = await scratchFolder();
  const target = {DATA_DIR: await scratchFolder(), DATABASE_URL: await freshDatabaseUrl()};
  await backUp(readSettings(false, env), folder);
  await restore(readSettings(false, target), folder);
  return target;
}

async function expectWhole(env, {reading, replies, counts}) {
  const server = await testServer({env});
  for (const [table, count] of Object.entries(counts).filter(([name]) => !REBUILT.includes(name))) {
    expect(await countRows(server.context.db, table), table).toBeGreaterThanOrEqual(count);
  }
  // Replies may gain fields.
  expect(await readEverything(server, reading)).toMatchObject(replies);
  const body = {refreshToken: reading.refreshToken};
  expect((await send(server, accountsApi.refresh, {body})).status).toBe(200);
}

test('the first release is among the stored installations', () => {
  expect(stored).toContain('0.1.0.zip');
});

test.for(stored)(
  'the installation in %s opens whole, and its people stay signed in',
  async name => {
    const {env, ...expected} = await unpack(name);
    await expectWhole(env, expected);
  },
);

test.for(stored)('a backup of the installation in %s restores whole', async name => {
  const {env, ...expected} = await unpack(name);
  await expectWhole(await throughBackup(env), expected);
});

test('a backup from before a migration is restored, and then migrated', async () => {
  const server = await testServer({env: {DATABASE_URL: ''}});
  await fillEveryArea(server);
  onTestFinished(() => {
    delete migrations['9999-next'];
  });
  migrations['9999-next'] = async ({sql}) => {
    await sql.schema.alterTable('notes').renameTo('memos').execute();
  };
  const {db} = (await testServer({env: await throughBackup({DATA_DIR: server.dataDir})})).context;
  expect(await tablesOf(db)).not.toContain('notes');
  expect(await countRows(db, 'memos')).toBe(1);
});
