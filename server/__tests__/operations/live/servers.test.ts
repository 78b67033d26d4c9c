// Two `workplace serve` processes that share PostgreSQL, a bucket and a mail server, and no disk.
import {expect, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {approvalsApi} from '@workplace/core/approvals';
import {attendanceApi} from '@workplace/core/attendance';
import {companiesApi} from '@workplace/core/companies';
import {SOCKET_SIGNED_OUT} from '@workplace/core/events';
import {talkApi} from '@workplace/core/talk';
import {M4A} from '../../support/audio';
import {listen, Person, send} from '../../support/server';
import {mailServer, mailsIn, queueMails, scratchFolder, times} from '../support';
import {inDatabase, installation, newPunch, serverProcess} from './support';

async function twoServers() {
  const smtp = await mailServer();
  const env = {...(await installation('PostgreSQL', 'S3')), SMTP_URL: smtp.url};
  // They start together, so they also race to build the tables.
  const [east, west] = await Promise.all(
    times(2, async () => serverProcess({...env, DATA_DIR: await scratchFolder()}, 'serve')),
  );

  async function codeFor(email) {
    await send(east, accountsApi.requestCode, {body: {email}});
    const mail = () => smtp.mails.find(one => one.to.text === email);
    await expect.poll(mail).toBeDefined();
    return /\d{6}/.exec(mail().text)[0];
  }

  async function person(server, name) {
    const one = new Person(server, name);
    const body = {email: one.email, code: await codeFor(one.email)};
    const {user, accessToken, refreshToken} = (await send(west, accountsApi.verify, {body})).body;
    Object.assign(one, {id: user.id, token: accessToken, refreshToken});
    await one.call(accountsApi.updateMe, {body: {name}});
    return one;
  }

  /** Ann, the admin, uses one server and Bo the other. */
  async function pair() {
    const [ann, bo] = [await person(east, 'Ann'), await person(west, 'Bo')];
    const {inviteCode} = await ann.call(companiesApi.create, {
      body: {name: 'Acme', timeZone: 'UTC'},
    });
    await bo.call(companiesApi.join, {body: {inviteCode}});
    return {ann, bo};
  }

  return {env, smtp, east, west, codeFor, pair};
}

const hears = ({events}, type, {id}) =>
  expect.poll(() => events.filter(event => event.type === type && event.id === id)).toHaveLength(1);

test('a clip and an approval pass between two servers, and go on when one is killed', async () => {
  const {east, west, pair} = await twoServers();
  const {ann, bo} = await pair();
  const boHears = await listen(west, bo);
  const annHeard = await listen(east, ann);
  const sendClip = async (from, to) =>
    from.call(talkApi.send, {
      body: {toId: to.id, audioUrl: await from.upload(M4A), durationSec: 2},
    });

  const clip = await sendClip(ann, bo);
  const approval = await ann.call(approvalsApi.create, {
    body: {type: 'expense', approverId: bo.id, amount: 12.5, fields: {reason: 'Taxi'}},
  });
  await east.signal('SIGKILL');
  await annHeard.closed;
  await hears(boHears, 'talk.clip', clip);
  await hears(boHears, 'approval.changed', approval);
  expect((await bo.download(clip.audioUrl)).body).toEqual(M4A);

  ann.server = west;
  const annHears = await listen(west, ann);
  await bo.call(approvalsApi.approve, {params: {id: approval.id}, body: {}});
  await hears(annHears, 'approval.changed', approval);

  await east.start();
  bo.server = east;
  await hears(annHears, 'talk.clip', await sendClip(bo, ann));
  expect(await bo.call(approvalsApi.read, {params: {id: approval.id}})).toMatchObject({
    state: 'approved',
  });
});

test('two servers send each of 100 mails once', async () => {
  const {env, smtp} = await twoServers();
  await inDatabase(env, async db => {
    const subjects = await queueMails(db, 100);
    await expect.poll(() => mailsIn(db)).toEqual([]);
    expect(smtp.subjects()).toEqual(subjects);
  });
});

test('the limits on sign-in codes count across servers', async () => {
  const {east, west, codeFor} = await twoServers();
  const statuses = (count, route, body) =>
    Promise.all(
      times(count, async index => (await send(index % 2 ? east : west, route, {body})).status),
    );

  const asked = await statuses(30, accountsApi.requestCode, {email: 'cy@example.com'});
  expect(asked.sort()).toEqual([...times(10, () => 200), ...times(20, () => 429)]);

  const email = 'di@example.com';
  const code = await codeFor(email);
  await statuses(5, accountsApi.verify, {email, code: '000000'});
  expect((await send(west, accountsApi.verify, {body: {email, code}})).body.code).toBe('wrongCode');
});

test('a removal and a sign-out on one server hold at once on the other', async () => {
  const {east, west, pair} = await twoServers();
  const {ann, bo} = await pair();
  const {closed} = await listen(west, bo);
  await bo.call(attendanceApi.punch, {body: newPunch()});
  await ann.call(companiesApi.removeMember, {params: {userId: bo.id}});
  expect(await bo.refusal(companiesApi.members)).toBe('403 noCompany');

  await send(east, accountsApi.signOut, {body: {refreshToken: bo.refreshToken}});
  const me = await send(west, accountsApi.me, {}, {authorization: `Bearer ${bo.token}`});
  expect([me.status, await closed]).toEqual([401, SOCKET_SIGNED_OUT]);
});
