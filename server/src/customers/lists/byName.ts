import {sql} from 'kysely';
import {PAGE_SIZE} from '@workplace/core';
import type {Database} from '../../db/database';
import {readCursor} from '../../db/paging';
import {preparedByShape} from '../../db/prepared';
import {packedCustomer, type Packed} from './packed';
import {FEW, inScope, onShelf, unindexed, type Shape, type Values, type View} from './view';

const passesMany = preparedByShape((shape: Shape, db, values: Values) =>
  db
    .selectFrom('customerShelves as shelf')
    .select('holder')
    .where(onShelf({shape, values}))
    .limit(1)
    .offset(FEW),
);

/** A few customers are found by their plan and sorted. Among many, a walk by name soon fills a page. */
const pageByName = preparedByShape(
  (shape: Shape & {few: boolean}, db, values: Values & {key: string; id: string}, dialect) => {
    const view = {shape, values};
    const shelf = db
      .selectFrom('customerShelves as shelf')
      .select(['holder', 'sortName', 'customerId']);
    const source = shape.few
      ? shelf.where(onShelf(view)).limit(2 * FEW)
      : shelf.where(onShelf(view, unindexed(dialect, 'shelf.nextFollowUpAt')));
    return db
      .selectFrom(source.as('shelf'))
      .crossJoin('customers')
      .select(['shelf.sortName as key', packedCustomer(dialect)])
      .whereRef('customers.id', '=', 'shelf.customerId')
      .where(inScope(view))
      .where(sql<boolean>`(shelf."sortName", shelf."customerId") > (${values.key}, ${values.id})`)
      .orderBy('shelf.sortName')
      .orderBy('shelf.customerId')
      .limit(PAGE_SIZE + 1);
  },
);

export async function listByName(
  db: Database,
  {shape, values}: View,
  cursor: string | undefined,
): Promise<Packed[]> {
  const [key, id] = cursor ? readCursor(cursor, 'text') : ['', ''];
  const few = Boolean(shape.filter) && (await passesMany(shape, db, values)).length === 0;
  const mayPassOverMany = (shape.filter && !few) || shape.companyOnly || shape.twoShelves;
  return pageByName({...shape, few}, mayPassOverMany ? db.aside : db, {
    ...values,
    key: String(key),
    id,
  });
}
