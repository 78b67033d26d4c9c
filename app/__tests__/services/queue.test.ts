import {randomUUID} from 'node:crypto';
import {waitFor} from '@testing-library/react-native';
import {attendanceApi} from '@workplace/core/attendance';
import {addDays, toIso} from '@workplace/core/time';
import {signOut} from 'services/accounts';
import {call} from 'services/api/client';
import {keepFile} from 'services/api/media';
import {credentialsOf, saveCredentials} from 'services/api/tokens';
import {queuedPunch} from 'services/attendance/ledger';
import {enqueue, retryItem} from 'services/queue';
import {registerQueuedKinds, sendQueue} from 'services/queue/courier';
import {openWorkspace} from 'services/startup';
import {currentAccountKey, store} from 'store';
import {queue} from 'store/queue';
import {JPEG} from '../support/photo';
import {noSignal, signInAs, signInAsFounder, withServer} from '../support/server';

const PHOTO = `data:;base64,${JPEG.toString('base64')}`;
const network = withServer();
let email;

registerQueuedKinds([queuedPunch]);
beforeEach(async () => (email = await signInAsFounder(network)));

async function punch(note, extra) {
  const body = {
    id: randomUUID(),
    kind: 'field',
    lat: 1,
    lng: 2,
    accuracyM: 5,
    deviceTime: toIso(Date.now()),
    offline: true,
    note,
    ...extra,
  };
  await enqueue(queuedPunch, {body});
  await sendQueue();
}

async function onServer() {
  const today = toIso(Date.now()).slice(0, 10);
  const {punches} = await call(attendanceApi.ledger, {
    query: {from: addDays(today, -1), to: today},
  });
  return punches.sort((a, b) => a.serverTime.localeCompare(b.serverTime));
}

const waiting = () => store.getState().queue;

test('a punch that goes out at once counts as online', async () => {
  await punch('now');
  expect(await onServer()).toMatchObject([{note: 'now', flags: []}]);
  expect(waiting()).toEqual([]);
});

test('punches arrive in order and once, through a restart, an expired token and lost replies', async () => {
  network.intercept = noSignal;
  const notes = Array.from({length: 12}, (_, index) => `punch ${index}`);
  for (const note of notes) {
    await punch(note, {photoUrl: await keepFile(PHOTO, 'jpg')});
  }
  store.dispatch(queue.actions.loaded([]));
  await openWorkspace();
  await saveCredentials({...(await credentialsOf(currentAccountKey())), accessToken: 'expired'});

  let requests = 0;
  const order = new Set();
  network.intercept = (route, pass, {body}) => {
    if (route === '/punches') {
      order.add(JSON.parse(body).note);
    }
    return ++requests % 5 === 0 ? pass().then(noSignal) : pass();
  };
  while (waiting().length > 0) {
    await sendQueue();
  }
  network.intercept = undefined;
  expect([...order]).toEqual(notes);
  expect(await onServer()).toMatchObject(
    notes.map(() => ({flags: ['offline'], photoUrl: expect.stringMatching(/^\/media\//)})),
  );
});

test('a failing upload holds the queue and keeps its photo', async () => {
  network.intercept = (route, pass) => (route === '/media' ? noSignal() : pass());
  await punch('with photo', {photoUrl: await keepFile(PHOTO, 'jpg')});
  await punch('after it');
  expect(await onServer()).toEqual([]);
  network.intercept = undefined;
  await sendQueue();
  expect(await onServer()).toHaveLength(2);
});

test('a refused item keeps its reason, lets the rest pass, and can go without its file', async () => {
  await punch('bad photo', {photoUrl: await keepFile('data:;base64,aGVsbG8=', 'jpg')});
  await punch('after it');
  expect(waiting()).toMatchObject([{refusal: expect.stringContaining('Only photos')}]);
  expect(await onServer()).toMatchObject([{note: 'after it'}]);
  await retryItem(waiting()[0], {withoutFiles: true});
  expect(await onServer()).toMatchObject([{note: 'after it'}, {note: 'bad photo', photoUrl: null}]);
});

test('the queue waits for its own account', async () => {
  network.intercept = noSignal;
  await punch('mine');
  await signOut();
  network.intercept = undefined;
  await signInAsFounder(network);
  await sendQueue();
  expect([waiting(), await onServer()]).toEqual([[], []]);
  await signInAs(network, email);
  await sendQueue();
  expect(await onServer()).toMatchObject([{note: 'mine'}]);
});

test('a delivered item leaves the queue even if its reply cannot be shown', async () => {
  const delivered = jest.spyOn(queuedPunch, 'delivered').mockImplementation(() => {
    throw new TypeError('A stored reply has another shape');
  });
  await punch('first');
  await punch('second');
  delivered.mockRestore();
  expect([waiting(), (await onServer()).length]).toEqual([[], 2]);
});

test('a signal that returns during a failing try is used within a second or so', async () => {
  network.intercept = noSignal;
  await punch('in the lift');
  for (let count = 0; count < 6; count++) {
    await sendQueue();
  }
  const failing = sendQueue();
  sendQueue();
  await failing;
  network.intercept = undefined;
  await waitFor(() => expect(waiting()).toEqual([]), {timeout: 10_000});
});
