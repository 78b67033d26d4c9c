import type {Page, ParsedOf} from '@workplace/core';
import {searchOf, type Customer, type customersApi, type Viewer} from '@workplace/core/customers';
import type {Database} from '../../db/database';
import {mapPage, pageOfRows} from '../../db/paging';
import {listByName} from './byName';
import {listBySearch} from './bySearch';
import {unpacked} from './packed';
import {viewOf} from './view';

export async function listCustomers(
  db: Database,
  viewer: Viewer,
  {list, filter, q, cursor}: ParsedOf<typeof customersApi.list>['query'],
): Promise<Page<Customer>> {
  const search = q ? searchOf(q) : undefined;
  // Only active customers pass a filter.
  if (search?.words.length === 0 || (filter && list === 'reserve')) {
    return {items: [], nextCursor: null};
  }
  const view = viewOf(viewer, list, filter);
  const rows = await (search
    ? listBySearch(db, view, search, cursor)
    : listByName(db, view, cursor));
  const page = pageOfRows(
    rows.map(row => ({key: row.key, customer: unpacked(row)})),
    ({key, customer}) => [key, customer.id],
  );
  return mapPage(page, row => row.customer);
}
