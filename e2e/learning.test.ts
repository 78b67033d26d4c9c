import {expect, test} from 'vitest';
import {M4A} from '../server/__tests__/support/audio';
import {stage} from './support/stage';

const EDITOR = {email: 'editor@example.com'};

test('a learner without a company listens, asks a coaching question, and gets its answer', async () => {
  const server = await stage({LEARNING_EDITORS: EDITOR.email});
  const phone = await server.open(await server.person('Cy Novak'));
  await phone.menu('Learning');
  await phone.see('the pin factory');
  await phone.shot('learning');
  expect(await phone.flaws()).toEqual([]);
  expect(await phone.control('Publish an item').count()).toBe(0);
  await phone.tap(/End every call with a date/);
  await phone.see('synthetic voice');
  await phone.tap('Play Audio');
  await phone.fill('Position in seconds', 10);
  await phone.see(/0:1[1-9] \/ 0:/);
  await phone.shot('learning-reader');
  expect(await phone.flaws()).toEqual([]);
  await phone.tap('Back');

  await phone.tap('Coaching');
  await phone.tap(/Delegating in three steps/);
  await phone.tap('Questions and answers');
  await phone.tap('Ask a question');
  await phone.fill('Your question', 'What if the result is late?');
  await phone.tap('Send question');
  await phone.see('Waiting for an answer');

  const desk = await server.open(EDITOR, {width: 1280, height: 800});
  await desk.menu('Learning');
  await desk.see('1 question waits');
  await desk.shot('learning-wide');
  await desk.tap(/1 question waits for an answer/);
  await desk.see('What if the result is late?');
  expect(await desk.flaws()).toEqual([]);
  await desk.tap('Answer');
  await desk.fill('Your answer', 'Agree on a new date, and leave the task with them.');
  await desk.tap('Send answer');
  await desk.see('Every question has an answer');

  await phone.see('Agree on a new date');
  await phone.shot('learning-thread');
  expect(await phone.flaws()).toEqual([]);
});

test('an editor publishes an item with audio, corrects it and deletes it', async () => {
  const server = await stage({LEARNING_EDITORS: EDITOR.email});
  const phone = await server.open(EDITOR, {width: 360, height: 700, locale: 'zh-CN'});
  await phone.menu('学习');
  await phone.tap('发布内容');
  await phone.fill('标题', '怎样开好十分钟的晨会');
  await phone.fill('摘要', '三个问题就够了。');
  await phone.fill('正文', '昨天做了什么？\n\n今天做什么？\n\n有什么困难？');
  await phone.attach('选择文件', {name: 'talk.m4a', mimeType: 'audio/mp4', buffer: M4A});
  await phone.see('移除音频');
  await phone.tap('发布');
  await phone.see('请选择分类');
  await phone.tap('实用方法');
  await phone.shot('learning-form-zh');
  expect(await phone.flaws()).toEqual([]);
  await phone.tap('发布');
  await phone.tap(/怎样开好十分钟的晨会/);
  await phone.tap('编辑');
  await phone.fill('标题', '十分钟晨会');
  await phone.tap('保存');
  await phone.see('十分钟晨会');
  await phone.control('播放音频').waitFor();
  await phone.tap('删除');
  await phone.see('删除这篇内容？');
  await phone.tap('删除');
  await phone.see('制针工场');
  await phone.seeNo('十分钟晨会');
});
