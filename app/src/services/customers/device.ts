// The user's own customers and their recent logs, as the server last gave them to this device.
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Me} from '@workplace/core/accounts';
import {
  customersApi,
  MAX_AT_ONCE,
  RECENT_LOG,
  rightsOver,
  type Customer,
  type CustomerCopy,
  type FollowUp,
  type Viewer,
} from '@workplace/core/customers';
import {queryClient} from 'services/api/cache';
import {call} from 'services/api/client';
import {setReply, STORED} from 'services/api/queries';
import {store} from 'store';

export interface OnDevice {
  /** `logVersion` is the customer's version when the log was last read whole. */
  copies: Record<string, CustomerCopy & {logVersion: number}>;
  /** False where the user has more customers than a device keeps. */
  complete: boolean;
}

const KEY = ['customer', 'device'];

export const viewerOf = (me: Me): Viewer => ({
  userId: me.id,
  companyId: me.company?.id ?? null,
  role: me.role,
});

export const batchesOf = (ids: readonly string[]): string[][] =>
  Array.from({length: Math.ceil(ids.length / MAX_AT_ONCE)}, (_, index) =>
    ids.slice(index * MAX_AT_ONCE, (index + 1) * MAX_AT_ONCE),
  );

export const onDevice = (): OnDevice | undefined => queryClient.getQueryData<OnDevice>(KEY);

const held = (): OnDevice['copies'] => onDevice()?.copies ?? {};

/** Fetches only what has changed. Whatever the server no longer lists leaves the device. */
async function bringUpToDate(): Promise<OnDevice> {
  const {versions, complete} = await call(customersApi.own, {});
  const known = held();
  const changed = Object.keys(versions).filter(id => known[id]?.logVersion !== versions[id]);
  const copies: OnDevice['copies'] = {};
  for (const ids of batchesOf(changed)) {
    for (const copy of (await call(customersApi.copies, {body: {ids}})).items) {
      copies[copy.customer.id] = {...copy, logVersion: copy.customer.version};
    }
  }
  // The reply to a write may have brought something newer meanwhile.
  for (const [id, copy] of Object.entries(held())) {
    if (id in versions && copy.customer.version > (copies[id]?.customer.version ?? 0)) {
      copies[id] = copy;
    }
  }
  return {copies, complete};
}

export const useOnDevice = (): UseQueryResult<OnDevice> =>
  useQuery({queryKey: KEY, queryFn: bringUpToDate, ...STORED});

function setCopy(id: string, copy: OnDevice['copies'][string] | undefined): void {
  queryClient.setQueryData<OnDevice>(KEY, before => {
    const {[id]: _, ...others} = before?.copies ?? {};
    return before && {...before, copies: copy ? {...others, [id]: copy} : others};
  });
}

export const forgetCustomer = (id: string): void => setCopy(id, undefined);

/** Shows the reply to a write at once, without waiting for the next comparison. */
export function keepCustomer(customer: Customer, entry?: FollowUp): void {
  const {me} = store.getState().account;
  const {id} = customer;
  const before = held()[id];
  if (before && before.customer.version > customer.version) {
    return;
  }
  if (me && rightsOver(customer, viewerOf(me)).reminded) {
    const log = newestFirst([...(entry ? [entry] : []), ...(before?.log ?? [])]);
    setCopy(id, {customer, log: log.slice(0, RECENT_LOG), logVersion: before?.logVersion ?? 0});
  } else {
    forgetCustomer(id);
    setReply('customer', customersApi.get, {params: {id}}, customer);
  }
}

/** Of two entries with one id, the later in the list is kept. */
export const newestFirst = <Entry extends FollowUp>(entries: readonly Entry[]): Entry[] =>
  [...new Map(entries.map(entry => [entry.id, entry])).values()].sort(
    (a, b) => Date.parse(b.at) - Date.parse(a.at),
  );
