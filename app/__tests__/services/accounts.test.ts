// Two people, or two servers, on one phone, with a slow request from the first still under way.
import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {accountsApi} from '@workplace/core/accounts';
import {notesApi} from '@workplace/core/notes';
import {signIn, signOut} from 'services/accounts';
import {call} from 'services/api/client';
import {keepFile} from 'services/api/media';
import {write} from 'services/api/queries';
import {credentialsOf, saveCredentials} from 'services/api/tokens';
import {loadItems, putItem} from 'services/queue/items';
import {currentAccountKey, store} from 'store';
import {account} from 'store/account';
import {JPEG} from '../support/photo';
import {signInAs, signInAsFounder, withServer} from '../support/server';

const network = withServer();
let email;

beforeEach(async () => (email = await signInAsFounder(network)));

/** Holds back the first reply of a route. Resolves with the function that lets it go. */
const holdReply = path =>
  new Promise(arrived => {
    network.intercept = async (route, pass) => {
      const reply = await pass();
      if (route === path) {
        network.intercept = undefined;
        await new Promise(arrived);
      }
      return reply;
    };
  });

async function handOver(to = `${randomUUID()}@example.com`) {
  await signOut();
  await signInAs(network, to);
}

test('a note whose photo is still uploading is never sent as the next person', async () => {
  const held = holdReply('/media');
  const value = await keepFile(`data:;base64,${JPEG.toString('base64')}`, 'jpg');
  const saving = write('note', notesApi.create, {body: {blocks: [{kind: 'image', value}]}});
  const release = await held;
  await handOver();
  release();
  await expect(saving).rejects.toMatchObject({code: 'signedOut'});
  expect(network.requests).not.toContain('/notes');
  expect(currentAccountKey()).not.toBeNull();
});

test("a late reply never reaches the next person's screens", async () => {
  const held = holdReply('/me');
  const reading = call(accountsApi.me, {});
  const release = await held;
  await handOver();
  release();
  await expect(reading).rejects.toMatchObject({code: 'signedOut'});
});

test("one server's tokens are never kept for another", async () => {
  await signOut();
  const held = holdReply('/auth/verify');
  const signingIn = signIn(email, '000000');
  const release = await held;
  store.dispatch(account.actions.serverChosen(null));
  release();
  await expect(signingIn).rejects.toMatchObject({code: 'signedOut'});
  expect(currentAccountKey()).toBeNull();
});

test('a late refresh of an ended sign-in leaves the new sign-in alone', async () => {
  await saveCredentials({...(await credentialsOf(currentAccountKey())), accessToken: 'expired'});
  const held = holdReply('/auth/refresh');
  const reading = call(accountsApi.me, {});
  const release = await held;
  await handOver(email);
  const fresh = await credentialsOf(currentAccountKey());
  release();
  expect((await reading).email).toBe(email);
  expect(await credentialsOf(currentAccountKey())).toEqual(fresh);
});

const item = id => ({id, order: 1, kind: 'punch', input: {}, queuedAt: 0, refusal: null});

test('a queue that finishes loading after its owner has gone is not shown or sent', async () => {
  await putItem(currentAccountKey(), item('mine'));
  const loading = loadItems(currentAccountKey());
  store.dispatch(account.actions.signedOut());
  await loading;
  expect(store.getState().queue).toEqual([]);
});

test('an item that is stored while the queue is loaded again stays in it', async () => {
  const accountKey = currentAccountKey();
  const storage = createAsyncStorage('workplace');
  const getMany = storage.getMany.bind(storage);
  jest.spyOn(storage, 'getMany').mockImplementationOnce(keys => setTimeout(50, getMany(keys)));
  await Promise.all([loadItems(accountKey), putItem(accountKey, item('during'))]);
  expect(store.getState().queue).toMatchObject([{id: 'during'}]);
});
