// The two steps of an import that need no database, so that another process can take them.
import type {Actor} from '../../../accounts/actor';
import {checkEntry, type Candidate} from './check';
import type {Entry} from './entry';
import {readCustomerFile} from './file';

/** Rows in one write. Other requests, punches among them, get their turn between writes. */
const BATCH = 50;

export interface Batches {
  /** Each is a list of entries as JSON, which costs the server nothing to hold and hand back. */
  batches: string[];
  unusedColumns: string[];
}

export interface CheckedEntry {
  entry: Entry;
  /** Or the reason why it cannot be stored. */
  candidate: Candidate | string;
}

export type Question = {bytes: Buffer} | {batch: string; actor: Actor};

async function read(bytes: Buffer): Promise<Batches> {
  const {entries, unusedColumns} = await readCustomerFile(bytes);
  const batches = Array.from({length: Math.ceil(entries.length / BATCH)}, (_, index) =>
    JSON.stringify(entries.slice(index * BATCH, (index + 1) * BATCH)),
  );
  return {batches, unusedColumns};
}

const check = (batch: string, actor: Actor): CheckedEntry[] =>
  (JSON.parse(batch) as Entry[]).map(entry => ({entry, candidate: checkEntry(entry, actor)}));

/** Answers in JSON, which is quicker to take in than what processes otherwise exchange. */
export const takeStep = async (question: Question): Promise<string> =>
  JSON.stringify(
    'bytes' in question ? await read(question.bytes) : check(question.batch, question.actor),
  );
