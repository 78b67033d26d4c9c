import {useMemo} from 'react';
import type {UseQueryResult} from '@tanstack/react-query';
import {
  isPlanned,
  reminderOf,
  rightsOver,
  soonestFirst,
  type Customer,
  type Planned,
  type Viewer,
} from '@workplace/core/customers';
import type {Reminder} from '@workplace/core/home';
import {useMe} from 'store';
import {useOnDevice, viewerOf, type OnDevice} from './device';
import {useAfterQueue} from './queued';
import {useCopies} from './unsent';

export function useViewer(): Viewer {
  const me = useMe();
  return useMemo(() => viewerOf(me), [me]);
}

export interface OwnCustomers {
  /** Undefined until the device has been given them once. */
  customers: Customer[] | undefined;
  query: UseQueryResult<OnDevice>;
}

/** The customers that the user holds or is reminded of, with what waits in the queue applied. */
export function useOwnCustomers(): OwnCustomers {
  const query = useOnDevice();
  const copies = useCopies();
  const afterQueue = useAfterQueue();
  const customers = useMemo(
    () => copies && Object.values(copies).map(copy => afterQueue(copy.customer)),
    [copies, afterQueue],
  );
  return {customers, query};
}

/** Every follow-up that the user is reminded of, past or future, soonest first. */
export function usePlannedFollowUps(): Planned[] {
  const {customers} = useOwnCustomers();
  const viewer = useViewer();
  return useMemo(
    () =>
      (customers ?? [])
        .filter(isPlanned)
        .filter(customer => rightsOver(customer, viewer).reminded)
        .sort(soonestFirst),
    [customers, viewer],
  );
}

/** The same follow-ups, as To-do lists them. They need no network. */
export function useFollowUpReminders(): Reminder[] {
  const planned = usePlannedFollowUps();
  return useMemo(
    () => planned.map(customer => reminderOf({...customer, customerId: customer.id})),
    [planned],
  );
}
