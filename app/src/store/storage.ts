import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {localFailure} from 'lib/failure';
import {turns} from 'lib/turns';

// What must never be lost: the account, the send queue and drafts, as JSON, one record an entry.
// The query cache lives elsewhere, so that it cannot crowd these out.
const storage = createAsyncStorage('workplace');

/** Reads and writes happen in the order of the calls, so a read never undoes a later write. */
const inTurn = turns();

export async function readStored<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await inTurn(() => storage.getItem(key))) ?? 'null') as Value | null;
}

/** Every entry whose key starts with `prefix`, by the rest of its key. */
export async function readAllStored<Value>(prefix: string): Promise<Record<string, Value>> {
  const stored = await inTurn(async () =>
    storage.getMany((await storage.getAllKeys()).filter(key => key.startsWith(prefix))),
  );
  const entries = Object.entries(stored).flatMap(([key, json]) =>
    json === null ? [] : [[key.slice(prefix.length), JSON.parse(json) as Value] as const],
  );
  return Object.fromEntries(entries);
}

/** Null removes the entry. */
export function writeStored(key: string, value: unknown): Promise<void> {
  return inTurn(() =>
    value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)),
  ).catch(() => Promise.reject(localFailure('storage')));
}
