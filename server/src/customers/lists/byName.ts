import {sql} from 'kysely';
import type {Database, Reader} from '../../db/database';
import {preparedByShape} from '../../db/prepared';
import {packedCustomer, type Packed} from './packed';
import {allOf, FEW, inScope, onShelf, pageSizeOf, unindexed} from './view';
import type {Shape, Start, Values, View} from './view';

const beyondFew = preparedByShape((shape: Shape, db, values: Values) =>
  db
    .selectFrom('customerShelves as shelf')
    .select('holder')
    .where(onShelf({shape, values}))
    .limit(1)
    .offset(FEW),
);

export const isShort = async (reader: Reader, {shape, values}: View): Promise<boolean> =>
  (await beyondFew(shape, reader, values)).length === 0;

interface Plan extends Shape {
  /** A few customers are found by their plan and sorted. Among many, a walk by name soon fills a page. */
  sorts: boolean;
  /** How many words each must have. */
  words: number;
}

const pageByName = preparedByShape(
  (plan: Plan, db, values: Values & Start & Record<number, string>, dialect) => {
    const view = {shape: plan, values};
    const shelf = db
      .selectFrom('customerShelves as shelf')
      .select(['holder', 'sortName', 'customerId']);
    const source = plan.sorts
      ? shelf.where(onShelf(view)).limit(2 * FEW)
      : shelf.where(onShelf(view, unindexed(dialect, 'shelf.nextFollowUpAt')));
    // Folded words hold neither % nor _.
    const hasWords = Array.from(
      {length: plan.words},
      (_, index) => sql`"searchText" like '% ' || ${values[index]} || '%'`,
    );
    return db
      .selectFrom(source.as('shelf'))
      .crossJoin('customers')
      .select(['shelf.sortName as key', packedCustomer(dialect)])
      .whereRef('customers.id', '=', 'shelf.customerId')
      .where(allOf(inScope(view), ...hasWords))
      .where(sql<boolean>`(shelf."sortName", shelf."customerId") > (${values.key}, ${values.id})`)
      .orderBy('shelf.sortName')
      .orderBy('shelf.customerId')
      .limit(pageSizeOf(plan.words) + 1);
  },
);

/** With a search, each customer of the view is tested in turn; `short` is what `isShort` said. */
export async function listByName(
  db: Database,
  view: View,
  start: Start,
  search?: {words: readonly string[]; short: boolean},
): Promise<Packed[]> {
  const {shape, values} = view;
  const words = search?.words ?? [];
  const short = search?.short ?? (Boolean(shape.filter) && (await isShort(db, view)));
  const mayPassOverMany =
    !short && (search || shape.filter || shape.companyOnly || shape.twoShelves);
  const plan = {...shape, sorts: short && Boolean(shape.filter), words: words.length};
  return pageByName(plan, mayPassOverMany ? db.aside : db, {...words, ...values, ...start});
}
