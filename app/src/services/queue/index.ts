import {useMemo} from 'react';
import {v4 as uuid} from 'uuid';
import type {InputOf, Route} from '@workplace/core';
import {localFailure} from 'lib/failure';
import {replaceKeptFiles} from 'services/api/media';
import {currentAccountKey, store, useStore} from 'store';
import type {QueueItem} from 'store/queue';
import {sendQueue} from './courier';
import {putItem, removeItem} from './items';
import type {QueuedKind} from './kind';

export type {QueuedKind};

let lastOrder = 0;

function ownAccountKey(): string {
  const accountKey = currentAccountKey();
  if (!accountKey) {
    throw localFailure('signedOut');
  }
  return accountKey;
}

/** Resolves once the write is safe on this device. It is then sent as soon as the server answers. */
export async function enqueue<R extends Route>(
  kind: QueuedKind<R>,
  input: InputOf<R>,
): Promise<void> {
  lastOrder = Math.max(lastOrder, store.getState().queue.at(-1)?.order ?? 0) + 1;
  const item = {
    id: uuid(),
    order: lastOrder,
    kind: kind.name,
    input,
    queuedAt: Date.now(),
    refusal: null,
  };
  await putItem(ownAccountKey(), item);
  sendQueue(item.id);
}

/** The queue's items of one kind, in order. Those with a `refusal` will not be sent. */
export function useQueued<R extends Route>(kind: QueuedKind<R>): QueueItem<InputOf<R>>[] {
  const items = useStore(state => state.queue);
  return useMemo(
    () => items.filter(item => item.kind === kind.name) as QueueItem<InputOf<R>>[],
    [items, kind],
  );
}

export async function retryItem(item: QueueItem, {withoutFiles = false} = {}): Promise<void> {
  const input = withoutFiles ? replaceKeptFiles(item.input, () => null) : item.input;
  await putItem(ownAccountKey(), {...item, input, refusal: null});
  await sendQueue();
}

export const discardItem = (item: QueueItem): Promise<void> => removeItem(ownAccountKey(), item.id);
