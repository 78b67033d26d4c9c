import {currentAccountKey, store} from 'store';
import {queue, type QueueItem} from 'store/queue';
import {readAllStored, writeStored} from 'store/storage';

// The disk comes first: the store shows only what would survive a restart.
const prefixOf = (accountKey: string): string => `queue|${accountKey}|`;

export async function loadItems(accountKey: string): Promise<void> {
  const items = await readAllStored<QueueItem>(prefixOf(accountKey));
  if (accountKey === currentAccountKey()) {
    store.dispatch(queue.actions.loaded(Object.values(items)));
  }
}

export async function putItem(accountKey: string, item: QueueItem): Promise<void> {
  await writeStored(prefixOf(accountKey) + item.id, item);
  if (accountKey === currentAccountKey()) {
    store.dispatch(queue.actions.put(item));
  }
}

export async function removeItem(accountKey: string, id: string): Promise<void> {
  await writeStored(prefixOf(accountKey) + id, null);
  store.dispatch(queue.actions.removed(id));
}
