// What a device keeps for use offline. It compares versions, and fetches only what has changed.
import {sql} from 'kysely';
import type {ReplyOf} from '@workplace/core';
import {
  MAX_ON_DEVICE,
  RECENT_LOG,
  type CustomerCopy,
  type customersApi,
  type Viewer,
} from '@workplace/core/customers';
import type {Reader} from '../db/database';
import {groupBy} from '../db/grouping';
import {visibleCustomers} from './access';
import {followUpsShown} from './followUps';
import {dueFollowUps} from './reminders';
import {userShelf} from './shelves';
import {toCustomer} from './store';

/** Where there are too many, those with the soonest follow-ups come first. */
export async function ownVersions(
  reader: Reader,
  viewer: Viewer,
): Promise<ReplyOf<typeof customersApi.own>> {
  const reminded = await dueFollowUps(reader, viewer, Number.MAX_SAFE_INTEGER, MAX_ON_DEVICE);
  const held = await reader.sql
    .selectFrom('customerShelves as shelf')
    .innerJoin('customers', 'id', 'customerId')
    .select(['customerId', 'version'])
    .where('holder', '=', userShelf(viewer.userId))
    .orderBy('shelf.status')
    .orderBy('sortName')
    .limit(MAX_ON_DEVICE + 1)
    .execute();
  const all = [...new Map([...reminded, ...held].map(row => [row.customerId, row.version]))];
  return {
    versions: Object.fromEntries(all.slice(0, MAX_ON_DEVICE)),
    complete: all.length <= MAX_ON_DEVICE,
  };
}

export async function readCopies(
  reader: Reader,
  viewer: Viewer,
  ids: string[],
): Promise<CustomerCopy[]> {
  const rows = await visibleCustomers(reader, viewer).selectAll().where('id', 'in', ids).execute();
  if (rows.length === 0) {
    return [];
  }
  const numbered = reader.sql
    .selectFrom('followUps')
    .selectAll()
    .select(
      sql<number>`row_number() over (partition by "customerId" order by at desc, id desc)`.as(
        'place',
      ),
    )
    .where(
      'customerId',
      'in',
      rows.map(row => row.id),
    );
  const entries = await reader.sql
    .selectFrom(numbered.as('numbered'))
    .selectAll()
    .where('place', '<=', RECENT_LOG)
    .orderBy('place')
    .execute();
  const logOf = groupBy(
    entries.map(await followUpsShown(reader, entries)),
    entry => entry.customerId,
  );
  return rows.map(row => ({customer: toCustomer(row), log: logOf(row.id)}));
}
