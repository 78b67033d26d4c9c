import {useState} from 'react';
import type {UseQueryResult} from '@tanstack/react-query';
import {customersApi, RECENT_LOG, type Customer, type FollowUp} from '@workplace/core/customers';
import {usePages, useReply, type Pages} from 'services/api/queries';
import {useQueued} from 'services/queue';
import {useMe} from 'store';
import {newestFirst, useOnDevice} from './device';
import {queuedLog, useAfterQueue} from './queued';
import {useCopies} from './unsent';

/** One customer: from the device if it is the user's own, else from the server. */
export function useCustomer(id: string): {customer: Customer | undefined; query: UseQueryResult} {
  const device = useOnDevice();
  const afterQueue = useAfterQueue();
  const copy = useCopies()?.[id];
  const remote = useReply('customer', customersApi.get, {params: {id}}, {enabled: !copy});
  const stored = copy?.customer ?? remote.data;
  return {customer: stored && afterQueue(stored), query: copy ? device : remote};
}

export type LogEntry = FollowUp & {pending?: boolean};

export interface CustomerLog {
  entries: LogEntry[];
  /** Set while entries are being read from the server, or could not be. */
  awaited: Pages<FollowUp>['query'] | undefined;
  /** Set where there may be older entries. */
  showEarlier: (() => void) | undefined;
}

/** Newest first, with the entries that wait in the queue. */
export function useCustomerLog(customerId: string): CustomerLog {
  const me = useMe();
  const recent = useCopies()?.[customerId]?.log;
  const [expanded, setExpanded] = useState(false);
  const enabled = expanded || !recent;
  const {items, query} = usePages(
    'customer',
    customersApi.followUps,
    {query: {customerId}},
    {enabled},
  );
  const queued = useQueued(queuedLog)
    .filter(item => !item.refusal && item.input.body.customerId === customerId)
    .map(
      ({
        input: {
          body: {id = '', at = '', text = '', method},
        },
      }) => ({
        id,
        at,
        text,
        method,
        customerId,
        authorId: me.id,
        author: me,
        dueAt: null,
        pending: true,
      }),
    );
  const awaiting = enabled && (!items || query.isFetchingNextPage);
  const hasEarlier = enabled ? query.hasNextPage : recent.length >= RECENT_LOG;
  const showEarlier = (): unknown => (enabled ? query.fetchNextPage() : setExpanded(true));
  return {
    entries: newestFirst<LogEntry>([...queued, ...(recent ?? []), ...((enabled && items) || [])]),
    awaited: awaiting ? query : undefined,
    showEarlier: hasEarlier && !awaiting ? showEarlier : undefined,
  };
}
