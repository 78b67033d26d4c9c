import {useMemo} from 'react';
import {v4 as uuid} from 'uuid';
import type {ParsedOf} from '@workplace/core';
import {
  afterChoice,
  afterLog,
  afterSnooze,
  customersApi,
  type Customer,
} from '@workplace/core/customers';
import {toIso} from '@workplace/core/time';
import {t} from 'locales';
import {serverClockOffset} from 'services/api/serverClock';
import {enqueue, useQueued, type QueuedKind} from 'services/queue';
import {useZone} from 'store';
import {keepCustomer, onDevice} from './device';
import {nameInQueue, queuedCustomer} from './unsent';

const nameOnDevice = (id: string): string | undefined =>
  onDevice()?.copies[id]?.customer.name ?? nameInQueue(id);

const about = (customerId: string, what: string): string =>
  [nameOnDevice(customerId), what].filter(Boolean).join(' · ');

export const queuedLog: QueuedKind<typeof customersApi.log> = {
  name: 'followUp',
  route: customersApi.log,
  topic: 'customer',
  describe: ({body}) => about(body.customerId, body.text || t(`customers.methods.${body.method}`)),
  delivered: ({customer, ...entry}) => keepCustomer(customer, entry),
};

const queuedSnooze: QueuedKind<typeof customersApi.snooze> = {
  name: 'followUpSnooze',
  route: customersApi.snooze,
  topic: 'customer',
  describe: ({params}) => about(params.id, t('customers.snooze')),
  delivered: customer => keepCustomer(customer),
};

const queuedTime: QueuedKind<typeof customersApi.plan> = {
  name: 'followUpTime',
  route: customersApi.plan,
  topic: 'customer',
  describe: ({params}) => about(params.id, t('customers.next.label')),
  delivered: customer => keepCustomer(customer),
};

export const queuedCustomerWrites: QueuedKind[] = [
  queuedCustomer,
  queuedLog,
  queuedSnooze,
  queuedTime,
];

/** Now, and in any case after all that the user sees of this customer, even on a slow clock. */
export function actingTime({decidedAt, lastContactAt}: Customer): number {
  const seen = [decidedAt, lastContactAt].map(at => (at ? Date.parse(at) + 1 : 0));
  return Math.max(Date.now() + serverClockOffset(), ...seen);
}

const stamp = (customer: Customer, id: string = uuid()): {id: string; at: string} => ({
  id,
  at: toIso(actingTime(customer)),
});

export const logFollowUp = (
  customer: Customer,
  id: string,
  entry: ParsedOf<typeof customersApi.log>['body'],
): Promise<void> => enqueue(queuedLog, {body: {...entry, ...stamp(customer, id)}});

export const snoozeFollowUp = (customer: Customer, until: string): Promise<void> =>
  enqueue(queuedSnooze, {params: {id: customer.id}, body: {until, ...stamp(customer)}});

export const setNextTime = (customer: Customer, nextFollowUpAt: string | null): Promise<void> =>
  enqueue(queuedTime, {params: {id: customer.id}, body: {nextFollowUpAt, ...stamp(customer)}});

type Step = (customer: Customer) => Customer;

/** Gives a customer as it will be once the queue has been sent. */
export function useAfterQueue(): Step {
  const zone = useZone();
  const logs = useQueued(queuedLog);
  const snoozes = useQueued(queuedSnooze);
  const times = useQueued(queuedTime);
  return useMemo(() => {
    const steps = [
      ...logs.map(({input: {body}, ...item}) => ({
        ...item,
        customerId: body.customerId,
        apply: (customer: Customer) =>
          afterLog(customer, {
            at: Date.parse(body.at ?? ''),
            zone,
            text: body.text ?? '',
            next: body.nextFollowUpAt,
          }),
      })),
      ...snoozes.map(({input: {params, body}, ...item}) => ({
        ...item,
        customerId: params.id,
        apply: (customer: Customer) => afterSnooze(customer, body.until, Date.parse(body.at ?? '')),
      })),
      ...times.map(({input: {params, body}, ...item}) => ({
        ...item,
        customerId: params.id,
        apply: (customer: Customer) =>
          afterChoice(customer, body.nextFollowUpAt, {at: Date.parse(body.at ?? ''), zone}),
      })),
    ]
      .filter(step => !step.refusal)
      .sort((a, b) => a.order - b.order);
    return stored =>
      steps.reduce((now, step) => (step.customerId === now.id ? step.apply(now) : now), stored);
  }, [logs, snoozes, times, zone]);
}
