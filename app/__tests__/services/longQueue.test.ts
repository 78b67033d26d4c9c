import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {attendanceApi} from '@workplace/core/attendance';
import {addDays, toIso} from '@workplace/core/time';
import {call} from 'services/api/client';
import {keepFile} from 'services/api/media';
import {queuedPunch} from 'services/attendance/ledger';
import {enqueue} from 'services/queue';
import {registerQueuedKinds, sendQueue} from 'services/queue/courier';
import {openWorkspace} from 'services/startup';
import {store} from 'store';
import {queue} from 'store/queue';
import {JPEG} from '../support/photo';
import {noSignal, signInAsFounder, withServer} from '../support/server';

const network = withServer();
const photoFor = note => Buffer.concat([JPEG, Buffer.alloc(20_000, `${note};`)]);

registerQueuedKinds([queuedPunch]);
// In development, Redux warns that its own checks are slow on so long a queue.
jest.spyOn(console, 'warn').mockImplementation(() => {});

test('500 punches with photos arrive in order and once, while replies are lost', async () => {
  await signInAsFounder(network);
  const media = path.join(network.dataDir, 'media');
  const filesBefore = readdirSync(media).length;
  const notes = Array.from({length: 500}, (_, index) => `visit ${index}`);
  network.intercept = noSignal;
  for (const note of notes) {
    const photoUrl = await keepFile(`data:;base64,${photoFor(note).toString('base64')}`, 'jpg');
    const place = {lat: 1, lng: 2, accuracyM: 5};
    const when = {deviceTime: toIso(Date.now()), offline: true};
    await enqueue(queuedPunch, {
      body: {id: randomUUID(), kind: 'field', ...place, ...when, note, photoUrl},
    });
  }
  await sendQueue();
  store.dispatch(queue.actions.loaded([]));
  await openWorkspace();
  expect(store.getState().queue).toHaveLength(500);

  let requests = 0;
  const order = new Set();
  const lost = {'/media': 0, '/punches': 0};
  network.intercept = async (route, pass, {body}) => {
    if (route === '/punches') {
      order.add(JSON.parse(body).note);
    }
    const reply = await pass();
    // A retry starts again with the upload, so an even rhythm would always hit the same route.
    if ([0, 5].includes(++requests % 13)) {
      lost[route]++;
      return noSignal();
    }
    return reply;
  };
  while (store.getState().queue.some(item => !item.refusal)) {
    await sendQueue();
  }
  network.intercept = undefined;
  expect(store.getState().queue).toEqual([]);
  expect(Math.min(lost['/media'], lost['/punches'])).toBeGreaterThan(50);
  expect([...order]).toEqual(notes);

  const today = toIso(Date.now()).slice(0, 10);
  const {punches} = await call(attendanceApi.ledger, {
    query: {from: addDays(today, -1), to: today},
  });
  expect(punches.map(punch => punch.note).sort()).toEqual([...notes].sort());
  const wrongPhotos = punches.filter(
    ({note, photoUrl}) =>
      !readFileSync(path.join(network.dataDir, photoUrl)).equals(photoFor(note)),
  );
  expect(wrongPhotos).toEqual([]);
  expect(readdirSync(media)).toHaveLength(filesBefore + 500);
}, 300_000);
