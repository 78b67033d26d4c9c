import {showFailure} from 'lib/toast';
import {readAllStored, writeStored} from './storage';

// What the user has typed but not sent. Forms read it once, when they open, so it needs no reducer.
let prefix: string | null = null;
let drafts: Record<string, unknown> = {};

export async function openDrafts(accountKey: string | null): Promise<void> {
  prefix = accountKey && `draft|${accountKey}|`;
  drafts = prefix ? await readAllStored(prefix) : {};
}

export const readDraft = <Value>(name: string): Value | undefined =>
  (drafts[name] ?? undefined) as Value | undefined;

/** Null discards the draft. */
export function saveDraft(name: string, value: unknown): void {
  if (prefix) {
    drafts[name] = value;
    writeStored(prefix + name, value).catch(showFailure);
  }
}
