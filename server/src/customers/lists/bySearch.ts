// A few matches are sorted by name. Many come newest first, so that a common word costs one page and not one sort.
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {isAmong} from '../../db/json';
import {preparedByShape} from '../../db/prepared';
import {isShort, listByName} from './byName';
import {matching} from './matching';
import {packedCustomer, type Packed} from './packed';
import {FEW, inScope, onShelf, SEARCH_PAGE_SIZE, unindexed} from './view';
import type {Shape, Start, Values, View} from './view';

/** One more than a page, which shows that there is another. */
const WANTED = SEARCH_PAGE_SIZE + 1;

/** To know that there are no more, the whole index must be read. */
const MOST_SORTED = 100;

/** Starts a key that is a position. No folded name does. */
const BY_POSITION = '#';

const pageAmong = preparedByShape(
  (shape: Shape & {byName: boolean}, db, values: Values & Start & {positions: string}, dialect) => {
    const view = {shape, values};
    // A cross join keeps SQLite to this order of tables.
    const listed = db
      .selectFrom('customers')
      .crossJoin('customerShelves as shelf')
      .select(['id', 'position', 'sortName'])
      .where(isAmong(dialect, 'position', 'bigint', values.positions))
      .whereRef('customerId', '=', 'id')
      .where(onShelf(view, unindexed(dialect, 'shelf.nextFollowUpAt')))
      .where(inScope(view))
      .limit(WANTED);
    const page = shape.byName
      ? listed
          .where(sql<boolean>`("sortName", id) > (${values.key}, ${values.id})`)
          .orderBy('sortName')
          .orderBy('id')
      : listed.orderBy('position', 'desc');
    const rows = db
      .selectFrom(page.as('page'))
      .crossJoin('customers')
      .select(packedCustomer(dialect))
      .whereRef('customers.id', '=', 'page.id');
    return shape.byName
      ? rows.select('sortName as key').orderBy('sortName').orderBy('page.id')
      : rows
          .select(sql<string>`${sql.lit(BY_POSITION)} || page.position`.as('key'))
          .orderBy('page.position', 'desc');
  },
);

export async function listBySearch(
  db: Database,
  view: View,
  words: readonly string[],
  start: Start,
): Promise<Packed[]> {
  const {shape, values} = view;
  const before = start.key[0] === BY_POSITION && Number(start.key.slice(1));
  const isNewestFirst = Number.isSafeInteger(before);
  if (!isNewestFirst && (await isShort(db, view))) {
    return listByName(db, view, start, {words, short: true});
  }
  const runs = matching(db, view, words, isNewestFirst ? Number(before) : Number.MAX_SAFE_INTEGER);
  const positions: number[] = [];
  async function gather(least: number): Promise<void> {
    for (let run; positions.length < least && !(run = await runs.next()).done;) {
      run.value.forEach(position => positions.push(position));
    }
  }
  const among = (some: number[], byName: boolean): Promise<Packed[]> =>
    pageAmong({...shape, byName}, some.length > FEW ? db.aside : db, {
      ...values,
      ...start,
      positions: JSON.stringify(some),
    });

  if (!isNewestFirst) {
    await gather(MOST_SORTED + 1);
    if (positions.length <= MOST_SORTED) {
      return positions.length > 0 ? among(positions, true) : [];
    }
    // The matches were few when the page before was read.
    if (start.id) {
      return listByName(db, view, start, {words, short: false});
    }
  }
  // Where matches turn out not to be in the view, ever more are tried at once.
  const rows: Packed[] = [];
  for (let count = WANTED; rows.length < WANTED; count *= 3) {
    await gather(count);
    if (positions.length === 0) {
      break;
    }
    rows.push(...(await among(positions.splice(0, count), false)));
  }
  return rows;
}
