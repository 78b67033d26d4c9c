import {expect, test} from 'vitest';
import {learningApi, TRACKS} from '@workplace/core/learning';
import {seedSamples} from '../src/learning/seed';
import {M4A} from './support/audio';
import {Person, testServer} from './support/server';

const CONTENT = {title: 'Title', summary: 'Summary', body: 'word '.repeat(600)};

async function withEditor() {
  const server = await testServer({env: {LEARNING_EDITORS: 'Editor@example.com'}});
  const editor = Object.assign(new Person(server, 'Editor'), {email: 'editor@example.com'});
  await editor.signIn();
  return {server, editor, cy: await server.person('Cy')};
}

const cards = (person, track) => person.list(learningApi.list, {query: {track}});

test('every tab starts with samples in the reader’s language, one of them spoken', async () => {
  const {cy} = await withEditor();
  for (const language of ['en', 'zh']) {
    cy.language = language;
    const tabs = await Promise.all(TRACKS.map(track => cards(cy, track)));
    expect(tabs.map(tab => tab.length)).toEqual([2, 1, 1]);
    for (const card of tabs.flat()) {
      expect([card.isSample, /\p{Script=Han}/u.test(card.title)]).toEqual([
        true,
        language === 'zh',
      ]);
    }
    const audio = await cy.download(tabs[0][0].audioUrl);
    expect(audio.headers.get('content-type')).toBe('audio/mpeg');
  }
});

test('deleted samples stay deleted, and servers that start together seed once', async () => {
  const {server, editor} = await withEditor();
  for (const {id} of await cards(editor, 'academy')) {
    await editor.call(learningApi.remove, {params: {id}});
  }
  await server.restart();
  expect(await cards(editor, 'academy')).toEqual([]);

  await server.context.db.write(({sql}) => sql.deleteFrom('learningSeeds').execute());
  await Promise.all([1, 2, 3].map(() => seedSamples(server.context)));
  expect(await cards(editor, 'academy')).toHaveLength(4);
});

test('only editors publish, edit and delete', async () => {
  const {server, editor, cy} = await withEditor();
  const {admin} = await server.team(null);
  const body = {...CONTENT, track: 'academy', audioUrl: await editor.upload(M4A)};
  expect(await editor.refusal(learningApi.publish, {body})).toBe('400 noCategory');
  const item = await editor.call(learningApi.publish, {body: {...body, category: 'market'}});
  const params = {id: item.id};
  expect(await cy.call(learningApi.read, {params})).toMatchObject({minutes: 3, isSample: false});
  expect((await cy.download(item.audioUrl)).status).toBe(200);
  expect(await admin.refusal(learningApi.publish, {body})).toBe('403 editorOnly');
  expect(await admin.refusal(learningApi.update, {params, body})).toBe('403 editorOnly');
  expect(await admin.refusal(learningApi.remove, {params})).toBe('403 editorOnly');

  await editor.call(learningApi.update, {
    params,
    body: {...CONTENT, title: 'New', category: 'news'},
  });
  expect((await cards(cy, 'academy'))[0]).toMatchObject({
    title: 'New',
    category: 'news',
    audioUrl: null,
  });
  expect((await cy.download(item.audioUrl)).status).toBe(404);
});

test('the digest takes one book a week', async () => {
  const {server, editor} = await withEditor();
  const publish = () => editor.send(learningApi.publish, {body: {...CONTENT, track: 'digest'}});
  const replies = await Promise.all([publish(), publish()]);
  expect(replies.map(({body}) => body.code ?? body.weekOf).sort()).toEqual([
    '2026-05-25',
    'weekTaken',
  ]);
  server.at('2026-06-01 00:00');
  expect((await publish()).body.weekOf).toBe('2026-06-01');
});

test('a question is seen by its asker and the editors, and only an editor answers', async () => {
  const {server, editor, cy} = await withEditor();
  const other = await server.person('Di');
  const [{id: itemId}] = await cards(cy, 'coaching');
  const [digest] = await cards(cy, 'digest');
  expect(await cy.refusal(learningApi.ask, {body: {itemId: digest.id, text: 'Why?'}})).toBe(
    '409 notCoaching',
  );
  const question = await cy.call(learningApi.ask, {body: {itemId, text: 'How?'}});
  const answer = {params: {id: question.id}, body: {answer: 'Slowly.'}};
  const unanswered = () => editor.list(learningApi.questions, {query: {only: 'unanswered'}});
  expect(await other.list(learningApi.questions, {query: {itemId}})).toEqual([]);
  expect(await other.refusal(learningApi.ask, {body: {id: question.id, itemId, text: 'x'}})).toBe(
    '409 idTaken',
  );
  expect(await other.call(learningApi.desk)).toEqual({isEditor: false, unansweredCount: 0});
  expect(await editor.call(learningApi.desk)).toEqual({isEditor: true, unansweredCount: 1});
  expect(await unanswered()).toEqual([question]);
  expect(await cy.refusal(learningApi.answer, answer)).toBe('403 editorOnly');

  await editor.call(learningApi.answer, answer);
  expect(await cy.list(learningApi.questions, {query: {itemId}})).toMatchObject([
    {answer: 'Slowly.'},
  ]);
  expect(await unanswered()).toEqual([]);
  await editor.call(learningApi.remove, {params: {id: itemId}});
  expect(await editor.refusal(learningApi.answer, answer)).toBe('404 notFound');
});
