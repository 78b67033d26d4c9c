import type {Page, ParsedOf} from '@workplace/core';
import {searchOf, type Customer, type customersApi, type Viewer} from '@workplace/core/customers';
import type {Database} from '../../db/database';
import {mapPage, pageOfRows, readCursor} from '../../db/paging';
import {listByName} from './byName';
import {listBySearch} from './bySearch';
import {unpacked} from './packed';
import {pageSizeOf, viewOf} from './view';

export async function listCustomers(
  db: Database,
  viewer: Viewer,
  {list, filter, q, cursor}: ParsedOf<typeof customersApi.list>['query'],
): Promise<Page<Customer>> {
  const words = q ? searchOf(q) : undefined;
  // Only active customers pass a filter.
  if (words?.length === 0 || (filter && list === 'reserve')) {
    return {items: [], nextCursor: null};
  }
  const view = viewOf(viewer, list, filter);
  const after = cursor ? readCursor(cursor, 'text') : undefined;
  const start = {key: String(after?.[0] ?? ''), id: after?.[1] ?? ''};
  const rows = await (words ? listBySearch(db, view, words, start) : listByName(db, view, start));
  const page = pageOfRows(
    rows.map(row => ({key: row.key, customer: unpacked(row)})),
    ({key, customer}) => [key, customer.id],
    pageSizeOf(words?.length),
  );
  return mapPage(page, row => row.customer);
}
