// Matches come in the order of their term, so that a common word costs one page and not one sort.
import {sql, type RawBuilder} from 'kysely';
import {PAGE_SIZE} from '@workplace/core';
import type {Search} from '@workplace/core/customers';
import type {Database} from '../../db/database';
import {readCursor} from '../../db/paging';
import {preparedByShape} from '../../db/prepared';
import {hashOf} from '../shelves';
import {packedCustomer, type Packed} from './packed';
import {allOf, FEW, inScope, onShelf, unindexed} from './view';
import type {Condition, Shape, Values, View} from './view';

interface Hashes {
  hash: number;
  lastHash: number;
}

type Walk = Values &
  Hashes & {prefix: string; length: number; key: string; id: string} & Record<
    `word${number}`,
    string
  >;

const heldBy = ({twoShelves}: Pick<Shape, 'twoShelves'>, {hash, lastHash}: Hashes): Condition =>
  twoShelves ? sql`"holderHash" in (${hash}, ${lastHash})` : sql`"holderHash" = ${hash}`;

const upToEndOf = (prefix: string): Condition => sql`term < ${prefix} || ${'\u{10ffff}'}`;
const startsWith = (prefix: string): Condition => sql`term >= ${prefix} and ${upToEndOf(prefix)}`;

const countTerms = preparedByShape(
  (shape: Pick<Shape, 'twoShelves'>, db, args: Hashes & {prefix: string}) => {
    const terms = db
      .selectFrom('customerTerms')
      .select('shared')
      .where(allOf(heldBy(shape, args), startsWith(args.prefix)))
      .limit(FEW);
    return db.selectFrom(terms.as('terms')).select(({fn}) => fn.countAll<number>().as('total'));
  },
);

/** A longer list of ids lets too many through to be worth its memory. */
const MAX_SIEVE = sql.lit(30_000);

/** Under an `or`, both databases read the ids once into a set, however few they expect. */
const sieveOf = (ids: RawBuilder<unknown>): Condition =>
  sql`(exists (${ids} limit 1 offset ${MAX_SIEVE}) or "customerId" in (${ids} limit ${MAX_SIEVE}))`;

interface Plan extends Shape {
  /** How many words are still to be checked. */
  words: number;
  /**
   * Whether to walk to the end, and not just the next few terms. Looking up a customer costs as
   * much as reading dozens of terms, so those that lack a word or fail the filter are then sieved
   * out by their ids first.
   */
  whole: boolean;
}

const matches = preparedByShape((plan: Plan, db, walk: Walk, dialect) => {
  const view = {shape: plan, values: walk};
  const words = Array.from({length: plan.words}, (_, index) => walk[`word${index}`] ?? '');
  const sieves = words.map(
    word => sql`select "customerId" from "customerTerms"
      where ${heldBy(plan, walk)} and ${startsWith(word)}`,
  );
  if (plan.filter || plan.status === 'reserve') {
    sieves.unshift(sql`select "customerId" from "customerShelves" shelf where ${onShelf(view)}`);
  }
  const ahead = db
    .selectFrom('customerTerms')
    .selectAll()
    .where(allOf(heldBy(plan, walk), upToEndOf(walk.prefix)))
    .where(sql<boolean>`(term, "customerId") > (${walk.key}, ${walk.id})`);
  const terms = plan.whole
    ? ahead.where(allOf(...sieves.map(sieveOf)))
    : ahead.orderBy('term').orderBy('customerId').limit(FEW);
  const sameHolder = sql`(shelf.holder = ${walk.holder}) = (terms."holderHash" = ${walk.hash})`;
  // Folded words hold neither % nor _.
  const hasWords = words.map(word => sql`"searchText" like '% ' || ${word} || '%'`);
  // A cross join keeps SQLite to this order of tables.
  return db
    .selectFrom(terms.as('terms'))
    .crossJoin('customerShelves as shelf')
    .crossJoin('customers')
    .select(['terms.term as key', packedCustomer(dialect)])
    .where('terms.shared', '<', walk.length)
    .whereRef('shelf.customerId', '=', 'terms.customerId')
    .whereRef('customers.id', '=', 'terms.customerId')
    .where(onShelf(view, unindexed(dialect, 'shelf.nextFollowUpAt')))
    .where(allOf(inScope(view), plan.twoShelves && sameHolder, ...hasWords))
    .orderBy('terms.term')
    .orderBy('terms.customerId')
    .limit(PAGE_SIZE + 1);
});

export async function listBySearch(
  db: Database,
  {shape, values}: View,
  {phrase, words}: Search,
  cursor: string | undefined,
): Promise<Packed[]> {
  const hashes = {hash: hashOf(values.holder), lastHash: hashOf(values.lastHolder)};
  const count = async (prefix: string): Promise<number> =>
    (await countTerms({twoShelves: shape.twoShelves}, db, {...hashes, prefix}))[0]?.total ?? 0;

  const after = cursor ? readCursor(cursor, 'text') : undefined;
  const lastKey = String(after?.[0] ?? '');

  /** A page of the matches among the terms that start with `prefix`. */
  async function along(prefix: string, counted?: number): Promise<Packed[]> {
    const others = words.filter(word => !prefix.split(' ').includes(word));
    const plan = {...shape, words: others.length};
    const walk: Walk = {
      prefix,
      length: prefix.length,
      ...(after && lastKey.startsWith(prefix)
        ? {key: lastKey, id: after[1]}
        : {key: prefix, id: ''}),
      ...values,
      ...hashes,
      ...Object.fromEntries(others.map((word, index) => [`word${index}`, word])),
    };
    if (!shape.twoShelves) {
      const rows = await matches({...plan, whole: false}, db, walk);
      if (rows.length > PAGE_SIZE || (counted ?? (await count(prefix))) < FEW) {
        return rows;
      }
    }
    return matches({...plan, whole: true}, db.aside, walk);
  }

  if (words.length === 1) {
    return along(phrase);
  }
  const counts = await Promise.all(words.map(word => count(word)));
  const fewest = Math.min(...counts);
  // Where every word is common, those who have them side by side are what was meant, if any do.
  if (fewest === FEW && (!after || lastKey.startsWith(phrase))) {
    const rows = await along(phrase);
    if (after || rows.length > 0) {
      return rows;
    }
  }
  return along(words[counts.indexOf(fewest)] ?? phrase, fewest);
}
