import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {notesApi} from '@workplace/core/notes';
import {M4A} from './support/audio';
import {testServer} from './support/server';

const text = value => ({kind: 'text', value});

test('a note keeps its blocks in order, and is private with its files', async () => {
  const {admin, ann} = await (await testServer()).team(null);
  const audio = {kind: 'audio', value: await ann.upload(M4A), durationSec: 2};
  const image = {kind: 'image', value: await ann.upload()};
  const body = {id: randomUUID(), blocks: [audio, text(' '), text('Stock count'), image]};
  const note = await ann.call(notesApi.create, {body});
  const params = {id: note.id};
  expect(note.blocks).toEqual([audio, text('Stock count'), image]);
  expect(await ann.call(notesApi.create, {body})).toEqual(note);
  expect(await ann.list(notesApi.list)).toMatchObject([
    {excerpt: 'Stock count', photoCount: 1, recordingCount: 1},
  ]);

  const edit = {params, body: {blocks: [audio], version: 1}};
  expect(await admin.list(notesApi.list)).toEqual([]);
  expect(await admin.refusal(notesApi.read, {params})).toBe('404 notFound');
  expect(await admin.refusal(notesApi.update, edit)).toBe('404 notFound');
  expect(await admin.refusal(notesApi.remove, {params})).toBe('404 notFound');
  expect(await admin.refusal(notesApi.create, {body})).toBe('409 idTaken');
  expect(await admin.refusal(notesApi.create, {body: {blocks: [image]}})).toBe('400 unknownMedia');
  expect((await admin.download(image.value)).status).toBe(404);

  await ann.call(notesApi.update, edit);
  expect((await ann.download(image.value)).status).toBe(404);
  expect((await ann.download(audio.value)).status).toBe(200);
  await ann.call(notesApi.remove, {params});
  expect((await ann.download(audio.value)).status).toBe(404);
  expect(await ann.list(notesApi.list)).toEqual([]);
});

test('of racing edits one wins, and repeating the winner is harmless', async () => {
  const cy = await (await testServer()).person('Cy');
  const {id} = await cy.call(notesApi.create, {body: {blocks: [text('first')]}});
  const edit = value =>
    cy.send(notesApi.update, {params: {id}, body: {blocks: [text(value)], version: 1}});
  const replies = await Promise.all(['a', 'b', 'c', 'd'].map(edit));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409, 409]);
  const winner = replies.find(reply => reply.status === 200).body;
  expect((await edit(winner.blocks[0].value)).body).toEqual(winner);
  expect(await cy.call(notesApi.read, {params: {id}})).toEqual({...winner, version: 2});
});

test('an empty or oversized note is refused, and a long list pages', async () => {
  const cy = await (await testServer()).person('Cy');
  const bad = [
    [],
    [text(' ')],
    [text('x'.repeat(20_001))],
    Array(101).fill(text('x')),
    [{kind: 'video', value: 'x'}],
    [{kind: 'text'}],
    [null],
    'x',
  ];
  for (const blocks of bad) {
    expect(await cy.refusal(notesApi.create, {body: {blocks}})).toMatch(/^400/);
  }
  await Promise.all(
    Array.from({length: 55}, (_, n) =>
      cy.call(notesApi.create, {body: {blocks: [text(`Note ${n}`)]}}),
    ),
  );
  expect(new Set((await cy.list(notesApi.list)).map(note => note.excerpt)).size).toBe(55);
});
