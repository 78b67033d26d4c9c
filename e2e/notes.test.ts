import {expect, test} from 'vitest';
import {notesApi} from '@workplace/core/notes';
import {PNG, stage} from './support/stage';

const text = value => ({kind: 'text', value});
const PHOTO = {name: 'shelf.png', mimeType: 'image/png', buffer: PNG};

test('acceptance check 12: a note with text, a photo and 5 s of voice shows all three when reopened', async () => {
  const server = await stage();
  const cy = await server.person('Cy Novak');
  const phone = await server.open(cy);
  await phone.menu('Notes');
  await phone.see('No notes yet');
  await phone.tap('Add a note');
  await phone.tap('Save');
  await phone.see('Write something');
  await phone.fill('1. Text', 'Warehouse visit\nShelf B needs new labels.');
  await phone.attach('Choose photo', PHOTO);
  await phone.see('2. Photo');
  await phone.tap('Record voice');
  await phone.tap('Start recording');
  await phone.see(/Recording 0:0[5-9]/);
  await phone.tap('Stop recording');
  await phone.see('3. Voice');
  await phone.tap('Save');
  await phone.see('1 photo, 1 recording');
  await phone.shot('notes-list');
  expect(await phone.flaws()).toEqual([]);

  const other = await server.open(cy);
  await other.menu('Notes');
  await other.tap(/Warehouse visit/);
  expect(await other.field('1. Text').inputValue()).toContain('Shelf B');
  await other.page.locator('img[src^="blob:"]').waitFor({state: 'attached'});
  await other.tap('Play 3. Voice');
  await other.see(/0:0[1-4] \/ /);
  expect(
    Number(await other.field('Position in seconds').getAttribute('max')),
  ).toBeGreaterThanOrEqual(5);
  await other.tap('Pause 3. Voice');
  await other.shot('note');
  expect(await other.flaws()).toEqual([]);

  await other.tap('Delete note');
  await other.see('Delete this note?');
  expect(await cy.list(notesApi.list)).toHaveLength(1);
  await other.tap('Delete note');
  await other.see('No notes yet');
});

test('a draft with its photo survives a failed save and a restart', async () => {
  const server = await stage();
  const cy = await server.person('Cy Novak');
  const phone = await server.open(cy);
  await phone.menu('Notes');
  await phone.tap('Add a note');
  await phone.goOffline();
  await phone.fill('1. Text', 'Written in the lift');
  await phone.attach('Choose photo', PHOTO);
  await phone.tap('Move up: 2. Photo');
  await phone.tap('Save');
  await phone.see('The server cannot be reached');
  await phone.goOnline();
  await phone.visit('notes');
  await phone.tap(/New note.*Draft/);
  await phone.tap('Save');
  await phone.see('1 photo');
  await phone.seeNo('Draft');
  const [{id}] = await cy.list(notesApi.list);
  expect((await cy.call(notesApi.read, {params: {id}})).blocks).toMatchObject([
    {kind: 'image'},
    text('Written in the lift'),
  ]);
});

test('changes and deletion on another device lose nobody’s words', async () => {
  const server = await stage();
  const cy = await server.person('Cy Novak');
  const {id} = await cy.call(notesApi.create, {body: {blocks: [text('一')]}});
  const params = {id};
  const editElsewhere = (value, version) =>
    cy.call(notesApi.update, {params, body: {blocks: [text(value)], version}});
  const phone = await server.open(cy, {width: 360, height: 700, locale: 'zh-CN'});
  await phone.menu('笔记');
  await phone.tap(/^一/);
  await phone.field('1. 文字').waitFor();
  await editElsewhere('二', 1);
  await expect.poll(() => phone.field('1. 文字').inputValue()).toBe('二');

  await phone.fill('1. 文字', '手机上写的');
  await editElsewhere('电脑上写的', 2);
  await phone.see('这条笔记已在其他设备上修改');
  await phone.shot('note-clash-zh');
  expect(await phone.flaws()).toEqual([]);
  await phone.tap('合并两个版本');
  await phone.tap('保存');
  await phone.see('已保存');
  expect((await cy.call(notesApi.read, {params})).blocks).toEqual([
    text('电脑上写的'),
    text('手机上写的'),
  ]);

  await phone.tap(/^电脑上写的/);
  await phone.fill('1. 文字', '还没写完');
  await cy.call(notesApi.remove, {params});
  await phone.see('已在其他设备上删除');
  await phone.tap('保存');
  await expect
    .poll(() => cy.list(notesApi.list))
    .toMatchObject([{excerpt: '还没写完\n手机上写的'}]);
});
