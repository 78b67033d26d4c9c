import {describe, expect, test} from 'vitest';
import {accountsApi} from '@workplace/core/accounts';
import {companiesApi} from '@workplace/core/companies';
import {DAY} from '@workplace/core/time';
import {digest} from '../../src/accounts/tokens';
import {spend} from '../../src/db/allowance';
import {send, testServer} from '../support/server';

// Documentation addresses, named in a header that the test's server believes. Nothing connects to them.
const OFFICE = '203.0.113.7';
const ELSEWHERE = '198.51.100.9';

/** The real server behind a proxy. */
async function realServer() {
  const server = await testServer({standIn: false, env: {TRUSTED_PROXIES: '127.0.0.1'}});
  const {db, signingKey} = server.context;
  const from = (address, route, body, token) =>
    send(server, route, {body}, {'x-forwarded-for': address, authorization: `Bearer ${token}`});
  /** Stores the code 123456 as if it had been mailed. */
  async function issue(email) {
    const row = {email, hash: digest(signingKey, email, '123456'), triesLeft: 5};
    await db.write(({sql}) =>
      sql
        .insertInto('signInCodes')
        .values({...row, expiresAt: Date.now() + DAY})
        .execute(),
    );
  }
  const verify = (address, email, code) => from(address, accountsApi.verify, {email, code});
  async function signIn(address, email) {
    await issue(email);
    return (await verify(address, email, '123456')).body;
  }
  /** Counts earlier wrong codes without sending each. */
  const missed = (name, count) =>
    db.write(tx => spend(tx, name, {limit: Infinity, perMs: DAY}, count));
  return {server, from, issue, verify, signIn, missed};
}

/** Runs `call` for each number, 25 at a time, and counts the replies by status. */
async function tally(count, call) {
  const counts = {};
  let next = 0;
  const work = async () => {
    while (next < count) {
      const {status} = await call(next++);
      counts[status] = (counts[status] ?? 0) + 1;
    }
  };
  await Promise.all(Array.from({length: 25}, work));
  return counts;
}

describe('sign-in codes', () => {
  test('1,000 people sign in from one address in a minute, and none counts as a guess', async () => {
    const {issue, verify} = await realServer();
    const signIns = await tally(1000, async n => {
      await issue(`p${n}@example.com`);
      return verify(OFFICE, `p${n}@example.com`, '123456');
    });
    expect(signIns).toEqual({200: 1000});
    await issue('clumsy@example.com');
    expect(await tally(4, () => verify(OFFICE, 'clumsy@example.com', '111111'))).toEqual({400: 4});
    expect((await verify(OFFICE, 'clumsy@example.com', '123456')).status).toBe(200);
  });

  test('an address that guesses across many emails gets two tries for each', async () => {
    const {issue, verify, signIn, missed} = await realServer();
    await missed(`guesses-misses:${OFFICE}`, 995);
    const tries = async email => {
      await issue(email);
      return tally(5, () => verify(OFFICE, email, '111111'));
    };
    expect(await tries('first@example.com')).toEqual({400: 5});
    expect(await tries('second@example.com')).toEqual({400: 2, 429: 3});
    expect((await verify(OFFICE, 'second@example.com', '123456')).status).toBe(429);

    expect((await verify(ELSEWHERE, 'second@example.com', '123456')).status).toBe(200);
    expect((await signIn(OFFICE, 'colleague@example.com')).user.email).toBe(
      'colleague@example.com',
    );
  });
});

test('invite codes cannot be guessed through many accounts or across an IPv6 network', async () => {
  const {server, from, signIn, missed} = await realServer();
  const admin = await signIn(OFFICE, 'admin@example.com');
  const body = {name: 'Northwind', timeZone: 'UTC'};
  const {inviteCode} = (await from(OFFICE, companiesApi.create, body, admin.accessToken)).body;
  const joinAsNew = async (address, n, code) => {
    const {accessToken} = await signIn(address, `new${n}@example.com`);
    return from(address, companiesApi.join, {inviteCode: code}, accessToken);
  };

  await missed('join-misses:2001:db8::', 4990);
  const guesses = await tally(15, n => joinAsNew(`2001:db8::${n + 1}`, n, 'AAAAAAAA'));
  expect(guesses).toEqual({404: 10, 429: 5});
  expect((await joinAsNew('2001:db8::99', 15, inviteCode)).status).toBe(429);
  expect((await joinAsNew(OFFICE, 16, inviteCode)).status).toBe(200);
  server.at('2026-05-30 19:00');
  expect((await joinAsNew('2001:db8::99', 17, inviteCode)).status).toBe(200);
});

test('a flood of bad tokens is limited, and colleagues at its address carry on', async () => {
  const {server, from, signIn} = await realServer();
  const me = token => from(OFFICE, accountsApi.me, undefined, token);
  const [used, unused] = [
    await signIn(OFFICE, 'a@example.com'),
    await signIn(OFFICE, 'b@example.com'),
  ];
  await me(used.accessToken);
  server.at('2026-05-29 19:20');
  const fresh = await signIn(OFFICE, 'c@example.com');

  expect(await tally(1210, n => me(`guess${n}`))).toEqual({401: 1200, 429: 10});
  expect((await me(fresh.accessToken)).status).toBe(200);
  for (const {accessToken, refreshToken} of [used, unused]) {
    expect((await me(accessToken)).status).toBe(401);
    expect((await from(OFFICE, accountsApi.refresh, {refreshToken})).status).toBe(200);
  }
  expect((await from(ELSEWHERE, accountsApi.me, undefined, 'guess')).status).toBe(401);
});
