import {randomUUID} from 'node:crypto';
import {customersApi} from '@workplace/core/customers';
import {DAY, toIso} from '@workplace/core/time';
import {call} from 'services/api/client';
import {createCustomer, logFollowUp, queuedCustomerWrites} from 'services/customers';
import {unsentCustomers} from 'services/customers/unsent';
import {kindOf, registerQueuedKinds, sendQueue} from 'services/queue/courier';
import {store} from 'store';
import {noSignal, signInAsFounder, withServer} from '../support/server';

const network = withServer();

registerQueuedKinds(queuedCustomerWrites);
beforeEach(() => signInAsFounder(network));

async function addAndLog(fields) {
  const id = randomUUID();
  const body = {id, name: 'Eli Stone', allowDuplicate: true, ...fields};
  await createCustomer(store.getState().account.me, body);
  const entry = {customerId: id, method: 'visit', text: 'Met at the fair'};
  await logFollowUp(unsentCustomers()[0], randomUUID(), entry);
  await sendQueue();
  network.intercept = undefined;
  await sendQueue();
}

test('a customer whose reply was lost is stored once, with its time and its log', async () => {
  network.intercept = (_, pass) => pass().then(noSignal);
  const nextFollowUpAt = toIso(Date.now() + 3 * DAY);
  await addAndLog({nextFollowUpAt});
  expect(store.getState().queue).toEqual([]);
  expect((await call(customersApi.list, {query: {}})).items).toMatchObject([
    {name: 'Eli Stone', nextFollowUpAt, lastNote: 'Met at the fair'},
  ]);
});

test('all that was typed of a refused customer can be read, and its log still names it', async () => {
  network.intercept = noSignal;
  const formerColleague = randomUUID();
  await addAndLog({
    title: 'Buyer',
    addressText: '1 Quay St',
    tags: ['fair', 'north'],
    managerIds: [formerColleague],
  });
  const {queue} = store.getState();
  expect(queue.every(item => item.refusal)).toBe(true);
  expect(queue.map(item => kindOf(item).describe(item.input))).toEqual([
    'Eli Stone · Buyer · 1 Quay St · fair · north',
    'Eli Stone · Met at the fair',
  ]);
});
