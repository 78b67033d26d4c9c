import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  customersApi,
  isListed,
  matchesSearch,
  passesFilter,
  searchOf,
  searchTermsOf,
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

/** As the reader's language sorts, so Chinese names go by pinyin. */
function useByName(customers: readonly Customer[] | undefined): Customer[] | undefined {
  const {language} = useTranslation().i18n;
  // Collating is slow on a phone, so it is done again only when a name changes.
  const names = useMemo(
    () => [...new Set(customers?.map(({name}) => name))].sort().join('\0'),
    [customers],
  );
  const places = useMemo(() => {
    const sorted = names.split('\0').sort(new Intl.Collator(language).compare);
    return new Map(sorted.map((name, place) => [name, place]));
  }, [language, names]);
  return useMemo(() => {
    const placeOf = ({name}: Customer): number => places.get(name) ?? 0;
    return (
      customers && [...customers].sort((a, b) => placeOf(a) - placeOf(b) || (a.id < b.id ? -1 : 1))
    );
  }, [customers, places]);
}

interface Listing {
  items: Customer[] | undefined;
  /** Whether `items` are all that there are. */
  whole: boolean;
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
  const sorted = useByName(own.customers);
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
    return {items, whole: true, query: own.query};
  }
  // The last view's rows may stand in while this one loads, but must not pass for "none".
  const loading = pages.query.isPlaceholderData && items?.length === 0;
  const whole = pages.query.isSuccess && !pages.query.isPlaceholderData && !pages.query.hasNextPage;
  return {items: loading ? undefined : items, whole, query: pages.query};
}
