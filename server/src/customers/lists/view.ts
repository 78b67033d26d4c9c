// A tab with its filter, as conditions on a customer's row of `shelf`.
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {PAGE_SIZE} from '@workplace/core';
import {
  COLD_AFTER_MS,
  type CustomerFilter,
  type CustomerList,
  type Viewer,
} from '@workplace/core/customers';
import type {Reader} from '../../db/database';
import {adminShelves, shelvesOf, userShelf} from '../shelves';

export type Condition = RawBuilder<SqlBool>;

/** How far a range is counted or walked before it is taken to be long. */
export const FEW = 300;

/** A search is asked again as each letter is typed, so it sends what fills a screen or two. */
export const SEARCH_PAGE_SIZE = 20;

export const pageSizeOf = (words = 0): number => (words > 0 ? SEARCH_PAGE_SIZE : PAGE_SIZE);

/** The last row of the page before, or empty texts. */
export interface Start {
  key: string;
  id: string;
}

/** What decides the text of a view's queries. */
export interface Shape {
  status: 'active' | 'reserve';
  filter: CustomerFilter | undefined;
  /** An admin's Reserve joins their own shelf to the company's. */
  twoShelves: boolean;
  /** A member's Company tab shares a shelf with their personal customers. */
  companyOnly: boolean;
}

export interface Values {
  holder: string;
  /** The same as `holder` where there is one shelf. */
  lastHolder: string;
  now: number;
  coldSince: number;
}

export interface View {
  shape: Shape;
  values: Values;
}

export function viewOf(viewer: Viewer, list: CustomerList, filter?: CustomerFilter): View {
  const [company] = list === 'company' ? adminShelves(viewer) : [];
  const [holder = '', lastHolder = holder] =
    list === 'reserve' ? shelvesOf(viewer) : [company ?? userShelf(viewer.userId)];
  const now = Date.now();
  return {
    shape: {
      status: list === 'reserve' ? 'reserve' : 'active',
      filter,
      twoShelves: holder !== lastHolder,
      companyOnly: list === 'company' && !company,
    },
    values: {holder, lastHolder, now, coldSince: now - COLD_AFTER_MS},
  };
}

/** A column that SQLite must test row by row. It has no statistics, and would pick the wrong index. */
export const unindexed = (dialect: Reader['dialect'], column: string): RawBuilder<unknown> =>
  dialect === 'sqlite' ? sql`+${sql.ref(column)}` : sql.ref(column);

export const allOf = (...conditions: (RawBuilder<unknown> | false | undefined)[]): Condition =>
  sql<SqlBool>`${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)}`;

/** One range of an index for each shelf, unless `next` says how to read the next time. */
export function onShelf(
  {shape, values}: View,
  next: RawBuilder<unknown> = sql.ref('shelf.nextFollowUpAt'),
): Condition {
  const filters = {
    due: sql`${next} <= ${values.now}`,
    unplanned: sql`${next} is null`,
    cold: sql`${next} is null and shelf."quietSince" <= ${values.coldSince}`,
  };
  return allOf(
    shape.twoShelves
      ? sql`shelf.holder in (${values.holder}, ${values.lastHolder})`
      : sql`shelf.holder = ${values.holder}`,
    sql`shelf.status = ${shape.status}`,
    shape.filter && filters[shape.filter],
  );
}

/** What is left to ask of the customer itself. */
export const inScope = ({shape, values}: View): Condition =>
  allOf(
    shape.companyOnly && sql`customers.scope = 'company'`,
    // What an admin holds of the company's is on both of their shelves.
    shape.twoShelves && sql`(customers.scope = 'personal' or shelf.holder = ${values.lastHolder})`,
  );
