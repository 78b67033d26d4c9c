// Customers that were added without a connection. They stand among the device's own until sent.
import {useMemo} from 'react';
import type {InputOf} from '@workplace/core';
import type {Me} from '@workplace/core/accounts';
import {blankCustomer, customersApi, phoneKeyOf, type Customer} from '@workplace/core/customers';
import {useQueued, type QueuedKind} from 'services/queue';
import {store, useMe, zoneOf} from 'store';
import type {QueueItem} from 'store/queue';
import {keepCustomer, useOnDevice, viewerOf, type OnDevice} from './device';

type Creation = InputOf<typeof customersApi.create>;

export const queuedCustomer: QueuedKind<typeof customersApi.create> = {
  name: 'customer',
  route: customersApi.create,
  topic: 'customer',
  describe: ({body: {name, org, title, phone, email, addressText, tags = []}}) =>
    [name, org, title, phone, email, addressText, ...tags].filter(Boolean).join(' · '),
  delivered: customer => keepCustomer(customer),
};

/** The server counts versions from 1. */
export const isUnsent = (customer: Customer): boolean => customer.version === 0;

export function unsentCustomer(me: Me, {body}: Creation, at: number): Customer {
  const {id = '', scope = 'personal', name} = body;
  return {
    ...blankCustomer(viewerOf(me), {at, zone: zoneOf(me)}, {id, scope, name}),
    org: body.org || null,
    title: body.title || null,
    phone: body.phone || null,
    phoneKey: phoneKeyOf(body.phone, me.region),
    email: body.email || null,
    addressText: body.addressText || null,
    tags: body.tags ?? [],
    managerIds: body.managerIds ?? [],
    cadence: body.cadence ?? null,
    version: 0,
  };
}

const customersIn = (me: Me, items: readonly QueueItem<Creation>[]): Customer[] =>
  items.filter(item => !item.refusal).map(item => unsentCustomer(me, item.input, item.queuedAt));

const creations = (): QueueItem<Creation>[] =>
  store.getState().queue.filter(item => item.kind === queuedCustomer.name) as QueueItem<Creation>[];

export function unsentCustomers(): Customer[] {
  const {me} = store.getState().account;
  return me ? customersIn(me, creations()) : [];
}

/** Also of one that was refused, as its logs then are too. */
export const nameInQueue = (id: string): string | undefined =>
  creations().find(item => item.input.body.id === id)?.input.body.name;

/** The device's customers by id, unsent ones included. Undefined until it has been given them once. */
export function useCopies(): OnDevice['copies'] | undefined {
  const me = useMe();
  const stored = useOnDevice().data?.copies;
  const queued = useQueued(queuedCustomer);
  return useMemo(() => {
    const unsent = customersIn(me, queued).map(customer => [
      customer.id,
      {customer, log: [], logVersion: 0},
    ]);
    return unsent.length > 0 ? {...Object.fromEntries(unsent), ...stored} : stored;
  }, [me, queued, stored]);
}
