import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {localFailure} from 'lib/failure';

// What must never be lost: the account, the send queue and drafts, as JSON, one record an entry.
// The query cache lives elsewhere, so that it cannot crowd these out.
const storage = createAsyncStorage('workplace');

export async function readStored<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
}

/** Every entry whose key starts with `prefix`, by the rest of its key. */
export async function readAllStored<Value>(prefix: string): Promise<Record<string, Value>> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const entries = Object.entries(await storage.getMany(keys)).flatMap(([key, json]) =>
    json === null ? [] : [[key.slice(prefix.length), JSON.parse(json) as Value] as const],
  );
  return Object.fromEntries(entries);
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** Writes land in the order of the calls. Null removes the entry. */
export function writeStored(key: string, value: unknown): Promise<void> {
  const write = lastWrite.then(() =>
    value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)),
  );
  lastWrite = write.catch(() => {});
  return write.catch(() => Promise.reject(localFailure('storage')));
}
