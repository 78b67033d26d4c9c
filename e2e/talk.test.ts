import {expect, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {talkApi} from '@workplace/core/talk';
import {M4A} from '../server/__tests__/support/audio';
import {stage} from './support/stage';

async function hold(phone) {
  await phone.see('Up to 1:00');
  await phone.control('Hold to talk').hover();
  await phone.page.mouse.down();
  await phone.see(/Recording 0:0[2-9]/);
}

async function speak(phone) {
  await hold(phone);
  await phone.shot('talk-recording');
  await phone.page.mouse.up();
}

/** A clip as a phone sends it: AAC in an M4A file. */
const sendFromPhone = async (from, to) =>
  from.call(talkApi.send, {body: {toId: to.id, audioUrl: await from.upload(M4A), durationSec: 2}});

/** Opens the app and waits until its socket is ready for events. */
async function openListening(server, person) {
  const phone = await server.open();
  const ready = new Promise(resolve =>
    phone.page.on('websocket', socket => socket.once('framereceived', resolve)),
  );
  await phone.signIn(person.email);
  await ready;
  return phone;
}

test('a clip sent from one browser plays at once in another, and one made offline follows later', async () => {
  const server = await stage();
  const {ann, bo} = await server.team(null);
  const listener = await openListening(server, bo);
  const speaker = await server.open(ann);
  await speaker.menu('Push-to-talk');
  await speaker.see('Choose a colleague first.');
  await speaker.shot('talk-empty');
  await speaker.pick('Talk to', /Bo Chen/);
  await speak(speaker);
  await listener.see('Voice clip from Ann Weber');
  await speaker.see(/^Heard$/);

  // Plain PCM, which iOS and Android play, and as long as it says.
  const [clip] = await bo.list(talkApi.inbox);
  const {headers, body: wav} = await bo.download(clip.audioUrl);
  expect(headers.get('content-type')).toBe('audio/wav');
  expect(Math.abs(wav.length / 32_000 - clip.durationSec)).toBeLessThan(1.5);
  expect(wav.subarray(44).some(byte => byte !== 0)).toBe(true);

  await speaker.goOffline();
  await speak(speaker);
  await speaker.see('pending sync');
  await speaker.shot('talk-sent');
  expect(await speaker.flaws()).toEqual([]);
  await speaker.page.reload();
  await speaker.goOnline();
  await expect
    .poll(async () => (await ann.list(talkApi.sent)).filter(one => one.heardAt))
    .toHaveLength(2);
});

test('a phone’s clip waits in the inbox, is announced at the next start, and plays', async () => {
  const server = await stage();
  const {ann, bo} = await server.team(null);
  await sendFromPhone(ann, bo);
  const phone = await server.open(bo, {width: 1280, height: 800});
  await phone.see('A voice clip is waiting for you');
  await phone.tap('Open');
  await phone.see(/^New$/);
  expect(await phone.page.getByRole('navigation').innerText()).toMatch(/Push-to-talk\s+1/);
  await phone.tap('Reply to Ann Weber');
  await phone.control('Talk to: Ann Weber').waitFor();
  await phone.shot('talk-wide');
  expect(await phone.flaws()).toEqual([]);
  await phone.tap('Play clip, Ann Weber');
  await phone.seeNo(/^New$/);
  expect((await ann.list(talkApi.sent))[0].heardAt).not.toBeNull();
});

test('clips play one after another, and not at all when push-to-talk is silenced', async () => {
  const server = await stage();
  const {admin, ann, bo} = await server.team(null);
  const phone = await openListening(server, bo);
  await sendFromPhone(ann, bo);
  await sendFromPhone(admin, bo);
  // A clip that is cut off by the next is never marked as heard.
  await expect.poll(() => bo.list(talkApi.inbox, {query: {only: 'unheard'}})).toEqual([]);

  await phone.menu('Settings');
  await phone.tap(/Push-to-talk/);
  await phone.menu('Push-to-talk');
  await sendFromPhone(ann, bo);
  await phone.see(/^New$/);
  expect(await phone.control(/^Pause/).count()).toBe(0);
  expect(await bo.list(talkApi.inbox, {query: {only: 'unheard'}})).toHaveLength(1);
});

test('a clip that is held for a minute is sent by itself', async () => {
  const server = await stage();
  const {ann, bo} = await server.team(null);
  const phone = await server.open(ann);
  await phone.menu('Push-to-talk');
  await phone.pick('Talk to', /Bo Chen/);
  await hold(phone);
  await phone.context.clock.fastForward(61_000);
  await phone.see('Not heard yet');
  await phone.page.mouse.up();
  expect(await bo.list(talkApi.inbox)).toMatchObject([{durationSec: 60}]);
});

test('without the microphone a prompt stands in place of the button', async () => {
  const server = await stage();
  const {ann, bo} = await server.team(null);
  await ann.call(accountsApi.updateMe, {
    body: {name: '欧阳娜娜（华东大区重点客户销售部高级经理）Alexandra'},
  });
  await sendFromPhone(ann, bo);
  const phone = await server.open(bo, {width: 360, height: 700, locale: 'zh-CN', permissions: []});
  await phone.menu('对讲');
  await phone.see('录音需要使用麦克风');
  expect(await phone.control('按住说话').count()).toBe(0);
  await phone.shot('talk-zh');
  expect(await phone.flaws()).toEqual([]);
  await phone.context.grantPermissions(['microphone']);
  await phone.tap('重新检查');
  await phone.see('按住说话');
});
