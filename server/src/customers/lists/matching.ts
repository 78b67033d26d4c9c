// Which customers of a view have every word, read from the search index.
import type {Reader} from '../../db/database';
import {isAmong} from '../../db/json';
import {prepared} from '../../db/prepared';
import {holdingKey} from '../filing';
import {allSlots, BLOCK, blockOf, inBoth, positionsIn, slotCount} from '../postings';
import type {View} from './view';

/** A view that holds this share of its blocks has too few of their matches outside it to be worth reading. */
const MOST = 0.8;

interface Holders {
  key: string;
  lastKey: string;
}

const blocksHeld = prepared((db, args: Holders & {newest: number}) =>
  db
    .selectFrom('customerHoldings')
    .select(['block', slotCount().as('count')])
    .where('key', 'in', [args.key, args.lastKey])
    .where('block', '<=', args.newest)
    .groupBy('block')
    .orderBy('block', 'desc'),
);

const slotsHeld = prepared((db, args: Holders & {blocks: string}, dialect) =>
  db
    .selectFrom('customerHoldings')
    .select(['block', allSlots().as('slots')])
    .where('key', 'in', [args.key, args.lastKey])
    .where(isAmong(dialect, 'block', 'bigint', args.blocks))
    .groupBy('block'),
);

const slotsWithWord = prepared((db, args: {word: string; end: string; blocks: string}, dialect) =>
  db
    .selectFrom('customerWords')
    .select(['block', allSlots().as('slots')])
    .where(isAmong(dialect, 'block', 'bigint', args.blocks))
    .where('key', '>=', args.word)
    .where('key', '<', args.end)
    .groupBy('block'),
);

/** Gives, for those of the blocks that have any, the slots that pass one test. */
type Test = (blocks: string) => Promise<{block: number; slots: string}[]>;

/**
 * The positions in these blocks that pass every test, highest first. A test that leaves none is
 * moved to the front, where it will spare the next blocks the others.
 */
async function passingAll(tests: Test[], blocks: readonly number[]): Promise<number[]> {
  let passing: Map<number, string> | undefined;
  for (const [index, test] of tests.entries()) {
    const rows = await test(JSON.stringify(passing ? [...passing.keys()] : blocks));
    const earlier = passing;
    passing = new Map();
    for (const {block, slots} of rows) {
      const left = earlier ? inBoth(earlier.get(block) ?? '', slots) : slots;
      if (left) {
        passing.set(block, left);
      }
    }
    if (passing.size === 0) {
      tests.unshift(...tests.splice(index, 1));
      return [];
    }
  }
  const positions = [...(passing ?? [])].flatMap(([block, slots]) => positionsIn(block, slots));
  return [...new Set(positions)].sort((a, b) => b - a);
}

/**
 * The positions below `before` that match, highest first, in runs of ever more blocks. A few may be
 * outside the view.
 */
export async function* matching(
  reader: Reader,
  {shape, values}: View,
  words: readonly string[],
  before: number,
): AsyncGenerator<number[]> {
  const holders = {
    key: holdingKey(values.holder, shape.status),
    lastKey: holdingKey(values.lastHolder, shape.status),
  };
  const tests = words.map(
    (word): Test =>
      blocks =>
        slotsWithWord(reader, {word, end: `${word}\u{10ffff}`, blocks}),
  );
  const held = await blocksHeld(reader, {...holders, newest: blockOf(before)});
  if (held.reduce((sum, row) => sum + row.count, 0) < held.length * BLOCK * MOST) {
    tests.push(blocks => slotsHeld(reader, {...holders, blocks}));
  }
  const blocks = held.map(row => row.block);
  for (let run = 1; blocks.length > 0; run *= 4) {
    const positions = await passingAll(tests, blocks.splice(0, run));
    yield positions.filter(position => position < before);
  }
}
