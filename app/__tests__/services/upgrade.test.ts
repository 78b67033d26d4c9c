// What releases leave in a phone's storage; each fixture holds what was new. Words in <angle brackets> are filled in here.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {act, renderHook} from '@testing-library/react-native';
import {attendanceApi} from '@workplace/core/attendance';
import {companiesApi} from '@workplace/core/companies';
import {customersApi} from '@workplace/core/customers';
import {talkApi} from '@workplace/core/talk';
import {tasksApi} from '@workplace/core/tasks';
import {DAY, toIso} from '@workplace/core/time';
import {useForm} from 'components/fields/useForm';
import {signOut} from 'services/accounts';
import {call} from 'services/api/client';
import {queuedPunch} from 'services/attendance/ledger';
import {queuedCustomerWrites} from 'services/customers';
import {writeBlob} from 'services/device/files';
import {registerQueuedKinds, sendQueue} from 'services/queue/courier';
import {openWorkspace} from 'services/startup';
import {queuedClip} from 'services/talk';
import {currentAccountKey, store} from 'store';
import {writeStored} from 'store/storage';
import {JPEG} from '../support/photo';
import {signInAs, signInAsFounder, withServer} from '../support/server';
import first from './fixtures/0.1.0.json';
import second from './fixtures/0.2.0.json';

const stored = {...first, ...second};
const KEPT = {
  '019e8230-0001-7a1b-8c2d-3e4f5a6b7c01.jpg': JPEG,
  '019e8230-0002-7a1b-8c2d-3e4f5a6b7c02.m4a': readFileSync(
    path.join(__dirname, '../../../server/__tests__/support/tone.m4a'),
  ),
};
const network = withServer();
let known;

registerQueuedKinds([queuedPunch, queuedClip, ...queuedCustomerWrites]);

beforeAll(async () => {
  await signInAsFounder(network);
  const {id: colleague, company} = store.getState().account.me;
  await signOut();
  await signInAs(network, 'ann@example.com');
  await call(companiesApi.join, {body: {inviteCode: company.inviteCode}});
  known = {
    account: currentAccountKey(),
    colleague,
    customer: (await call(customersApi.create, {body: {name: 'Dana Reed'}})).id,
    now: toIso(Date.now()),
    tomorrow: toIso(Date.now() + DAY),
    'next week': toIso(Date.now() + 7 * DAY),
  };
  const entries = JSON.parse(JSON.stringify(stored).replace(/<(.+?)>/g, (_, name) => known[name]));
  for (const [key, value] of Object.entries(entries)) {
    await writeStored(key, value);
  }
  for (const [name, bytes] of Object.entries(KEPT)) {
    await writeBlob('kept', name, new Blob([bytes]));
  }
  await openWorkspace();
});

test('a stored queue is delivered whole, and its refused item still waits for the user', async () => {
  expect(store.getState().queue).toHaveLength(7);
  await sendQueue();
  expect(store.getState().queue).toMatchObject([{order: 6, refusal: 'That no longer exists.'}]);
  const uploaded = expect.stringMatching(/^\/media\//);
  const date = known.now.slice(0, 10);
  expect((await call(attendanceApi.ledger, {query: {from: date, to: date}})).punches).toMatchObject(
    [{note: 'At the depot', photoUrl: uploaded}],
  );
  expect((await call(talkApi.sent, {query: {}})).items).toMatchObject([{audioUrl: uploaded}]);
  const log = await call(customersApi.followUps, {query: {customerId: known.customer}});
  expect(log.items).toMatchObject([{text: 'Wants a quote'}]);
  expect(await call(customersApi.get, {params: {id: known.customer}})).toMatchObject({
    nextFollowUpAt: known['next week'],
  });
  const added = {params: {id: '3d9e7b10-0009-4c2d-8e3f-6a5b4c3d2e09'}};
  expect(await call(customersApi.get, added)).toMatchObject({name: 'Lee Park', tags: ['fair']});
});

test('a stored draft fills its form, and is sent under its own id', async () => {
  const onSubmit = jest.fn(async () => {});
  const {result} = renderHook(() =>
    useForm(tasksApi.create.body, {initial: {}, draft: 'task', onSubmit}),
  );
  await act(() => result.current.submit());
  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({assigneeId: known.colleague, title: 'Count stock'}),
    '3d9e7b10-0008-4c2d-8e3f-6a5b4c3d2e08',
  );
});
