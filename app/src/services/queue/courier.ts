import type {InputOf, Route} from '@workplace/core';
import type {Topic} from '@workplace/core/events';
import {SECOND} from '@workplace/core/time';
import {backoffMs} from 'lib/backoff';
import {isRefusal} from 'lib/failure';
import {showToast} from 'lib/toast';
import {t} from 'locales';
import {refreshTopics} from 'services/api/cache';
import {saveCache} from 'services/api/cacheFile';
import {call} from 'services/api/client';
import {withUploads} from 'services/api/media';
import {currentAccountKey, store} from 'store';
import type {QueueItem} from 'store/queue';
import {putItem, removeItem} from './items';
import type {QueuedKind} from './kind';

const PROMPT_MS = 5 * SECOND;

let kinds: readonly QueuedKind[] = [];
/** The item that the user has just made, until anything fails. */
let freshId: string | undefined;
let running: Promise<void> | undefined;
let failures = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

export function registerQueuedKinds(all: readonly QueuedKind[]): void {
  kinds = all;
}

export const kindOf = (item: QueueItem): QueuedKind | undefined =>
  kinds.find(kind => kind.name === item.kind);

async function deliver(accountKey: string, item: QueueItem, kind: QueuedKind): Promise<void> {
  try {
    const input = await withUploads(item.input as InputOf<Route>, {accountKey});
    const prompt = item.id === freshId && Math.abs(Date.now() - item.queuedAt) < PROMPT_MS;
    const reply = await call(kind.route, (prompt && kind.whenPrompt?.(input)) || input, {
      accountKey,
    });
    if (accountKey === currentAccountKey()) {
      try {
        kind.delivered?.(reply, input);
      } catch {
        // The server has it, and its topic is read again. Keeping it would block the queue for good.
      }
      await saveCache();
    }
    await removeItem(accountKey, item.id);
  } catch (error) {
    freshId = undefined;
    if (!isRefusal(error)) {
      throw error;
    }
    await putItem(accountKey, {...item, refusal: error.message});
    if (accountKey === currentAccountKey()) {
      showToast(t('common.queue.refusedToast', {reason: error.message}));
    }
  }
}

async function deliverAll(): Promise<void> {
  const touched = new Set<Topic>();
  try {
    for (;;) {
      const accountKey = currentAccountKey();
      const item = store.getState().queue.find(one => !one.refusal && kindOf(one));
      const kind = item && kindOf(item);
      if (!accountKey || !item || !kind) {
        return;
      }
      await deliver(accountKey, item, kind);
      touched.add(kind.topic);
      failures = 0;
    }
  } catch {
    // Later items wait too: they must arrive in order.
    timer = setTimeout(run, backoffMs(failures++));
  } finally {
    running = undefined;
    if (touched.size > 0) {
      refreshTopics([...touched]);
    }
  }
}

function run(): Promise<void> {
  clearTimeout(timer);
  return (running ??= Promise.resolve().then(deliverAll));
}

/** Sends what waits, one item at a time, and resolves when it is done or the network fails. */
export function sendQueue(justAddedId?: string): Promise<void> {
  freshId = justAddedId ?? freshId;
  // Something has changed, such as the signal, so a try that is failing now is soon repeated.
  failures = 0;
  return run();
}
