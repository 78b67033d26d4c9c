import {accountsApi} from '@workplace/core/accounts';
import {call} from 'services/api/client';
import {credentialsOf, saveCredentials} from 'services/api/tokens';
import {currentAccountKey} from 'store';
import {noSignal, signInAsFounder, withServer} from '../support/server';

const network = withServer();

async function spoil(tokens) {
  await saveCredentials({...(await credentialsOf(currentAccountKey())), ...tokens});
}

beforeEach(() => signInAsFounder(network));

test('calls that meet an expired token share one refresh', async () => {
  await spoil({accessToken: 'expired'});
  const replies = await Promise.all([1, 2, 3].map(() => call(accountsApi.me, {})));
  expect(replies.map(me => me.role)).toEqual(['admin', 'admin', 'admin']);
  expect(network.requests.filter(route => route === '/auth/refresh')).toHaveLength(1);
});

test('a refresh whose reply is lost signs nobody out', async () => {
  await spoil({accessToken: 'expired'});
  network.intercept = (route, pass) => (route === '/auth/refresh' ? pass().then(noSignal) : pass());
  await expect(call(accountsApi.me, {})).rejects.toMatchObject({code: 'network'});
  network.intercept = undefined;
  expect((await call(accountsApi.me, {})).role).toBe('admin');
});

test('a refused refresh returns to Sign in', async () => {
  await spoil({accessToken: 'expired', refreshToken: 'ended'});
  await expect(call(accountsApi.me, {})).rejects.toMatchObject({code: 'signedOut'});
  expect(currentAccountKey()).toBeNull();
});

test.each([200, 401, 403])("a hotel's sign-in page with status %i is no answer", async status => {
  network.intercept = () => new Response('<h1>Welcome</h1>', {status});
  await expect(call(accountsApi.me, {})).rejects.toMatchObject({code: 'network'});
  expect(currentAccountKey()).not.toBeNull();
});

test('a call gives up after 15 seconds', async () => {
  jest.useFakeTimers();
  network.intercept = (route, pass, {signal}) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const failed = jest.fn();
  call(accountsApi.me, {}).catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();
  expect(failed.mock.calls[0][0].code).toBe('timeout');
});
