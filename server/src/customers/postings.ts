// The search index's format. Each customer has a position, and positions fall into blocks. A row
// names the customers of one block that have one key, so that a common word is a few dozen rows
// and new customers touch only the newest block's pages.
import {sql, type RawBuilder} from 'kysely';
import {insertRows} from '../db/bulk';
import type {Transaction} from '../db/database';
import {preparedByShape} from '../db/prepared';
import type {PostingRow} from './tables';

/**
 * A customer's slot in its block is written as two digits, `!` to `<` and then `?` to `~`. The two
 * share no character, so SQL can add a slot with `||` and drop it with `replace`. Beyond ASCII, the
 * driver would take longer to decode the text than the search takes.
 */
const HIGH = {zero: 0x21, base: 28};
const LOW = {zero: 0x3f, base: 64};
export const BLOCK = HIGH.base * LOW.base;

export type PostingTable = 'customerWords' | 'customerHoldings';

export interface Posting {
  key: string;
  position: number;
}

export const blockOf = (position: number): number => Math.floor(position / BLOCK);

const slotAt = (slots: string, index: number): number =>
  (slots.charCodeAt(index) - HIGH.zero) * LOW.base + slots.charCodeAt(index + 1) - LOW.zero;

export const positionsIn = (block: number, slots: string): number[] =>
  Array.from({length: slots.length / 2}, (_, index) => block * BLOCK + slotAt(slots, 2 * index));

/** Aggregates over rows of one block: their slots together, and how many those are. */
export const allSlots = (): RawBuilder<string> => sql`string_agg(slots, '')`;
export const slotCount = (): RawBuilder<number> => sql`sum(octet_length(slots)) / 2`;

const marks = new Uint8Array(BLOCK);

/** The slots that two texts of one block share. */
export function inBoth(some: string, others: string): string {
  marks.fill(0);
  for (let index = 0; index < some.length; index += 2) {
    marks[slotAt(some, index)] = 1;
  }
  let shared = '';
  for (let index = 0; index < others.length; index += 2) {
    if (marks[slotAt(others, index)]) {
      shared += others.slice(index, index + 2);
    }
  }
  return shared;
}

const rowOf = ({key, position}: Posting): PostingRow => ({
  block: blockOf(position),
  key,
  slots: String.fromCharCode(
    HIGH.zero + Math.floor((position % BLOCK) / LOW.base),
    LOW.zero + (position % LOW.base),
  ),
});

export function addPostings(
  tx: Transaction,
  table: PostingTable,
  postings: readonly Posting[],
): Promise<void> {
  const rows = new Map<string, PostingRow>();
  for (const row of postings.map(rowOf)) {
    const name = `${row.block} ${row.key}`;
    row.slots = (rows.get(name)?.slots ?? '') + row.slots;
    rows.set(name, row);
  }
  const append = `on conflict (block, key) do update set slots = "${table}".slots || excluded.slots`;
  return insertRows(tx, table, [...rows.values()], append);
}

const dropLast = preparedByShape((table: PostingTable, db, row: PostingRow) =>
  db
    .deleteFrom(table)
    .where('block', '=', row.block)
    .where('key', '=', row.key)
    .where('slots', '=', row.slots),
);

const dropOne = preparedByShape((table: PostingTable, db, row: PostingRow) =>
  db
    .updateTable(table)
    .set(({fn, val}) => ({slots: fn<string>('replace', ['slots', val(row.slots), val('')])}))
    .where('block', '=', row.block)
    .where('key', '=', row.key),
);

/** A key that nobody has any more goes too, since it may be a name or a phone number. */
export async function removePostings(
  tx: Transaction,
  table: PostingTable,
  postings: readonly Posting[],
): Promise<void> {
  for (const row of postings.map(rowOf)) {
    await dropLast(table, tx, row);
    await dropOne(table, tx, row);
  }
}
