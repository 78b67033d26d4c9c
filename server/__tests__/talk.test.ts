import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {companiesApi} from '@workplace/core/companies';
import {talkApi} from '@workplace/core/talk';
import {M4A} from './support/audio';
import {iso, testServer} from './support/server';

const clipFor = async (from, to, extra) => ({
  body: {toId: to.id, audioUrl: await from.upload(M4A), durationSec: 2, ...extra},
});

test('a clip reaches its recipient once, waits until heard, and keeps its first hearing', async () => {
  const server = await testServer();
  const {ann, bo} = await server.team(null);
  const {events} = await server.listen(bo);
  const input = await clipFor(ann, bo, {id: randomUUID()});
  const [clip, repeat] = await Promise.all([
    ann.call(talkApi.send, input),
    ann.call(talkApi.send, input),
  ]);
  expect(repeat).toEqual(clip);
  expect(await bo.list(talkApi.inbox, {query: {only: 'unheard'}})).toEqual([clip]);
  expect(await ann.list(talkApi.inbox)).toEqual([]);
  expect((await bo.download(clip.audioUrl)).body).toEqual(M4A);

  const params = {id: clip.id};
  expect(await ann.refusal(talkApi.markHeard, {params})).toBe('403 forbidden');
  await bo.call(talkApi.markHeard, {params});
  await expect
    .poll(() => events)
    .toMatchObject([
      {type: 'talk.clip', fromId: ann.id, audioUrl: clip.audioUrl, durationSec: 2},
      {type: 'talk.changed'},
    ]);
  server.at('2026-05-29 20:00');
  await bo.call(talkApi.markHeard, {params});
  expect(await ann.list(talkApi.sent)).toMatchObject([{heardAt: iso('2026-05-29 19:00')}]);
  expect(await bo.list(talkApi.inbox, {query: {only: 'unheard'}})).toEqual([]);
});

test('only the two colleagues have a clip, and only while they are members', async () => {
  const server = await testServer();
  const {admin, ann, bo} = await server.team(null);
  const outsider = (await server.team(null)).admin;
  const clip = await ann.call(talkApi.send, await clipFor(ann, bo));
  for (const other of [admin, outsider]) {
    expect((await other.download(clip.audioUrl)).status).toBe(404);
    expect(await other.refusal(talkApi.markHeard, {params: {id: clip.id}})).toBe('404 notFound');
    expect(await other.list(talkApi.inbox)).toEqual([]);
  }
  expect(await admin.refusal(talkApi.send, await clipFor(admin, bo, {id: clip.id}))).toBe(
    '409 idTaken',
  );
  await admin.call(companiesApi.removeMember, {params: {userId: bo.id}});
  expect((await bo.download(clip.audioUrl)).status).toBe(404);
  expect(await bo.refusal(talkApi.inbox)).toBe('403 noCompany');
  for (const stranger of [bo, outsider]) {
    expect(await ann.refusal(talkApi.send, await clipFor(ann, stranger))).toMatch(/notAMember/);
  }
});

test('a clip is the sender’s own sound, of 1 to 60 seconds, for someone else', async () => {
  const {ann, bo} = await (await testServer()).team(null);
  const refusal = async extra => ann.refusal(talkApi.send, await clipFor(ann, bo, extra));
  expect(await refusal({durationSec: 0})).toMatch(/^400/);
  expect(await refusal({durationSec: 61})).toMatch(/^400/);
  expect(await refusal({toId: ann.id})).toBe('400 clipToSelf');
  expect(await refusal({audioUrl: await ann.upload()})).toBe('400 unknownMedia');
  expect(await refusal({audioUrl: await bo.upload(M4A)})).toBe('400 unknownMedia');
  await ann.call(talkApi.send, await clipFor(ann, bo, {durationSec: 60}));
  expect(await bo.list(talkApi.inbox)).toHaveLength(1);
});

test('after seven days a clip is hidden at once, and the clean-up deletes its file', async () => {
  const server = await testServer();
  const {ann, bo} = await server.team(null);
  const {audioUrl} = await ann.call(talkApi.send, await clipFor(ann, bo));
  server.at('2026-06-05 18:59');
  await server.cleanUp();
  expect((await bo.download(audioUrl)).status).toBe(200);
  server.at('2026-06-05 19:00');
  expect([await bo.list(talkApi.inbox), await ann.list(talkApi.sent)]).toEqual([[], []]);
  expect((await ann.download(audioUrl)).status).toBe(404);
  // One run lets go of the file, and the next deletes it.
  await server.cleanUp();
  await server.cleanUp();
  expect(existsSync(path.join(server.dataDir, audioUrl))).toBe(false);
  expect(await server.context.db.sql.selectFrom('clips').selectAll().execute()).toEqual([]);
});
