import {useMemo} from 'react';
import {
  customersApi,
  isListed,
  matchesSearch,
  passesFilter,
  searchOf,
  searchTermsOf,
  sortNameOf,
  type Customer,
  type CustomerFilter,
  type CustomerList,
} from '@workplace/core/customers';
import {useNow} from 'lib/useNow';
import {usePages, type Pages} from 'services/api/queries';
import {useOwnCustomers, useViewer, type OwnCustomers} from './own';
import {useAfterQueue} from './queued';

export interface CustomerView {
  list: CustomerList;
  q: string;
  filter: CustomerFilter | undefined;
}

/** Working out terms for every customer at each key press would make typing lag. */
const knownTerms = new WeakMap<Customer, string[]>();

function termsOf(customer: Customer): string[] {
  const terms = knownTerms.get(customer) ?? searchTermsOf(customer);
  knownTerms.set(customer, terms);
  return terms;
}

const byName = (customers: readonly Customer[]): Customer[] =>
  customers
    .map(customer => ({customer, key: `${sortNameOf(customer.name)}\0${customer.id}`}))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({customer}) => customer);

interface Listing {
  items: Customer[] | undefined;
  query: Pages<Customer>['query'] | OwnCustomers['query'];
}

/** From the device where it holds the whole list, or the server cannot be reached; else page by page. */
export function useCustomerList({list, q, filter}: CustomerView): Listing {
  const viewer = useViewer();
  const now = useNow();
  const afterQueue = useAfterQueue();
  const own = useOwnCustomers();
  const allHere =
    own.query.data?.complete !== false && (list === 'mine' || viewer.role !== 'admin');
  const pages = usePages(
    'customer',
    customersApi.list,
    {query: {list, filter, q: q || undefined}},
    {enabled: !allHere, keepPrevious: true},
  );
  const sorted = useMemo(() => own.customers && byName(own.customers), [own.customers]);
  const fromDevice = allHere || (pages.query.isError && !pages.items);
  const items = useMemo(() => {
    const search = searchOf(q);
    const customers = fromDevice
      ? sorted?.filter(customer => !q || matchesSearch(termsOf(customer), search))
      : pages.items?.map(afterQueue);
    return customers?.filter(
      customer =>
        isListed(customer, list, viewer) && (!filter || passesFilter(customer, filter, now)),
    );
  }, [afterQueue, filter, fromDevice, list, now, pages.items, q, sorted, viewer]);
  if (allHere) {
    return {items, query: own.query};
  }
  // The last view's rows may stand in while this one loads, but must not pass for "none".
  const loading = pages.query.isPlaceholderData && items?.length === 0;
  return {items: loading ? undefined : items, query: pages.query};
}
