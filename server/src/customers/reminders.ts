import type {DueFollowUp, Viewer} from '@workplace/core/customers';
import {toIso} from '@workplace/core/time';
import type {Reader} from '../db/database';
import {prepared} from '../db/prepared';
import {shelvesOf} from './shelves';

/** What Home and To-do are sent. The app draws longer lists from its own copies. */
const MAX_DUE = 200;

const soonestOnShelf = prepared((sql, args: {holder: string; until: number; limit: number}) =>
  sql
    .selectFrom('customerShelves')
    .innerJoin('customers', 'id', 'customerId')
    .select(['customerId', 'remindAt', 'name', 'org', 'phone', 'lastNote', 'version'])
    .where('holder', '=', args.holder)
    .where('remindAt', '<=', args.until)
    .orderBy('remindAt')
    .orderBy('customerId')
    .limit(args.limit)
    .$narrowType<{remindAt: number}>(),
);

/** The follow-ups that the viewer is reminded of and that fall due by `until`, longest overdue first. */
export async function dueFollowUps(
  reader: Reader,
  viewer: Viewer,
  until: number,
  limit: number = MAX_DUE,
): Promise<(DueFollowUp & {version: number})[]> {
  const shelves = await Promise.all(
    shelvesOf(viewer).map(holder => soonestOnShelf(reader, {holder, until, limit})),
  );
  return shelves
    .flat()
    .sort((a, b) => a.remindAt - b.remindAt)
    .slice(0, limit)
    .map(({remindAt, ...row}) => ({...row, nextFollowUpAt: toIso(remindAt)}));
}
