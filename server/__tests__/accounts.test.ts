import http from 'node:http';
import {describe, expect, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {readSettings} from '../src/settings';
import {mailsTo, send, testServer} from './support/server';

const email = 'ann@example.com';
const me = (server, token) => send(server, accountsApi.me, {}, {authorization: `Bearer ${token}`});
const refresh = (server, refreshToken) => send(server, accountsApi.refresh, {body: {refreshToken}});
const verify = (server, code) => send(server, accountsApi.verify, {body: {email, code}});

async function mailedCode(server) {
  await send(server, accountsApi.requestCode, {body: {email: ' Ann@Example.com'}});
  const [mail] = await mailsTo(server, email);
  return /\d{6}/.exec(mail.text)[0];
}

describe('the real server', () => {
  test('takes the mailed code once, and never 000000', async () => {
    const server = await testServer({standIn: false});
    const code = await mailedCode(server);
    expect((await verify(server, '000000')).body).toMatchObject({
      code: 'wrongCode',
      fields: {code: expect.any(String)},
    });
    const stored = await server.context.db.sql.selectFrom('signInCodes').select('hash').execute();
    expect(stored[0].hash).not.toContain(code);
    const replies = await Promise.all([1, 2, 3].map(() => verify(server, code)));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400, 400]);
  });

  test('lets a code expire after ten minutes', async () => {
    const server = await testServer({standIn: false});
    const code = await mailedCode(server);
    server.at('2026-05-29 19:10');
    expect((await verify(server, code)).status).toBe(400);
  });

  test('gives a code five tries', async () => {
    const server = await testServer({standIn: false});
    const code = await mailedCode(server);
    await Promise.all([1, 2, 3, 4, 5].map(() => verify(server, '000000')));
    expect((await verify(server, code)).status).toBe(400);
  });

  test("limits codes for one email across restarts, but not its neighbour's", async () => {
    const server = await testServer({standIn: false});
    const ask = async address =>
      (await send(server, accountsApi.requestCode, {body: {email: address}})).status;
    for (let count = 0; count < 10; count++) {
      expect(await ask(email)).toBe(200);
    }
    await server.restart();
    expect([await ask(email), await ask('bo@example.com')]).toEqual([429, 200]);
    server.at('2026-05-29 20:00');
    expect(await ask(email)).toBe(200);
  });

  test('refuses tokens that the stand-in issued on the same data', async () => {
    const server = await testServer();
    const ann = await server.person('Ann');
    await server.restart({standIn: false});
    expect((await me(server, ann.token)).status).toBe(401);
    expect((await refresh(server, ann.refreshToken)).status).toBe(401);
  });
});

describe("a stranger who knows a person's email", () => {
  const ask = server => send(server, accountsApi.requestCode, {body: {email}});
  const spareIn = mail => /\d{4}( \d{4}){3}/.exec(mail.text)[0];

  /** Uses up every mail of the hour and every try of the day, from the person's own address. */
  async function besieged() {
    const server = await testServer({standIn: false});
    for (let count = 0; count < 10; count++) {
      await ask(server);
      await Promise.all([1, 2, 3, 4, 5].map(() => verify(server, '000000')));
    }
    await Promise.all(Array.from({length: 60}, () => verify(server, '0'.repeat(16))));
    return {server, mails: await mailsTo(server, email, 10)};
  }

  test('cannot keep them out, on a first device or on a second', async () => {
    const {server, mails} = await besieged();
    server.at('2026-05-29 19:59');
    expect(await ask(server)).toMatchObject({status: 429, body: {code: 'tooManyCodes'}});
    expect((await verify(server, spareIn(mails[3]))).body.user.email).toBe(email);

    expect((await ask(server)).status).toBe(200);
    const mail = (await mailsTo(server, email, 11)).at(-1);
    expect(await verify(server, /\d{6}/.exec(mail.text)[0])).toMatchObject({
      status: 429,
      body: {fields: {code: expect.stringContaining('spare code')}},
    });
    expect((await verify(server, spareIn(mail))).status).toBe(200);
  });

  test('leaves spare codes that work once, for an hour and for that email alone', async () => {
    const {server, mails} = await besieged();
    const body = {email: 'bo@example.com', code: spareIn(mails[0])};
    expect((await send(server, accountsApi.verify, {body})).status).toBe(400);
    const replies = await Promise.all(mails.map(mail => verify(server, spareIn(mail))));
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);

    server.at('2026-05-29 19:01');
    await ask(server);
    const last = (await mailsTo(server, email, 11)).at(-1);
    server.at('2026-05-29 20:01');
    expect((await verify(server, spareIn(last))).status).toBe(400);
  });
});

describe('tokens', () => {
  test('an access token lasts fifteen minutes, across a restart', async () => {
    const server = await testServer();
    const ann = await server.person('Ann');
    await server.restart();
    server.at('2026-05-29 19:14');
    expect((await me(server, ann.token)).status).toBe(200);
    server.at('2026-05-29 19:15');
    expect((await me(server, ann.token)).status).toBe(401);
  });

  test('a refresh can be repeated after a lost reply, until its successor is used', async () => {
    const server = await testServer();
    const first = (await server.person('Ann')).refreshToken;
    const lost = await refresh(server, first);
    const second = await refresh(server, first);
    expect(second.body.refreshToken).toBe(lost.body.refreshToken);
    expect(second.body.refreshToken).not.toBe(first);
    const third = await refresh(server, second.body.refreshToken);
    expect((await me(server, third.body.accessToken)).status).toBe(200);
    expect((await refresh(server, first)).status).toBe(401);
  });

  test('signing out ends both tokens and the socket', async () => {
    const server = await testServer();
    const ann = await server.person('Ann');
    const socket = await server.listen(ann);
    await send(server, accountsApi.signOut, {body: {refreshToken: ann.refreshToken}});
    expect((await me(server, ann.token)).status).toBe(401);
    expect((await refresh(server, ann.refreshToken)).status).toBe(401);
    expect(await socket.closed).toBe(4401);
  });

  test('a socket closes when its token expires, and not only when an event is due', async () => {
    const server = await testServer();
    const ann = await server.person('Ann');
    server.at('2026-05-29 19:14:59.900');
    const {closed, events} = await server.listen(ann);
    expect([await closed, events]).toEqual([4401, []]);
  });

  test('a socket with a made-up token is closed', async () => {
    const server = await testServer();
    expect(await (await server.listen({token: 'made.up.token'})).closed).toBe(4401);
  });
});

test('the stand-in refuses forwarded requests and other hosts', async () => {
  const server = await testServer();
  const status = headers =>
    new Promise(resolve =>
      http.get(`${server.url}/health`, {headers, agent: false}, reply =>
        resolve(reply.resume().statusCode),
      ),
    );
  expect(await status({})).toBe(200);
  expect(await status({'x-forwarded-for': '127.0.0.1'})).toBe(403);
  expect(await status({host: 'work.example.com'})).toBe(403);
});

test("bad input names its field, in the caller's language", async () => {
  const ann = await (await testServer()).person('Ann');
  ann.language = 'zh-CN';
  const {status, body} = await ann.send(accountsApi.updateMe, {
    body: {name: ' ', timeZone: 'Mars/Base'},
  });
  expect([status, body.fields]).toEqual([
    400,
    {name: '此项必填。', timeZone: '请选择有效的时区。'},
  ]);
});

test('wrong settings are all named at start', () => {
  expect(() => readSettings(false, {PORT: 'eighty', SMTP_URL: 'mail.example.com'})).toThrow(
    /PORT[^]*SMTP_URL/,
  );
});

test('the OpenAPI document describes the routes from their schemas', async () => {
  const {body} = await send(await testServer(), {method: 'GET', path: '/openapi.json'});
  const {schema} = body.paths['/punches'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['kind', 'lat', 'lng', 'accuracyM', 'deviceTime']);
});
