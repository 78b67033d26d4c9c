import {useMemo} from 'react';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {InputOf, LooseInput, Page, ReplyOf, Route} from '@workplace/core';
import type {Topic} from '@workplace/core/events';
import {queryClient, refreshTopics} from './cache';
import {call} from './client';
import {withUploads} from './media';

export interface QueryOptions {
  /** Keep the reply on the device, so that it can be shown offline and at once on reopening. */
  stored?: boolean;
  enabled?: boolean;
  refetchInterval?: number;
  /** Keep showing the last reply while one for new input loads, as when typing a search. */
  keepPrevious?: boolean;
}

/** What `stored` means to react-query, for a query with a function of its own. */
export const STORED = {meta: {stored: true}, gcTime: Infinity};

const previous = <Data>(data: Data | undefined): Data | undefined => data;

const optionsFor = ({stored, keepPrevious, ...rest}: QueryOptions): object => ({
  ...rest,
  ...(stored && STORED),
  ...(keepPrevious && {placeholderData: previous}),
});

const keyOf = (topic: Topic, route: Route, input: LooseInput): QueryKey => [
  topic,
  route.path,
  input,
];

/** A route's reply. It is read again whenever its topic changes, here or on the server. */
export function useReply<R extends Route>(
  topic: Topic,
  route: R,
  input: InputOf<R>,
  options: QueryOptions = {},
): UseQueryResult<ReplyOf<R>> {
  return useQuery({
    queryKey: keyOf(topic, route, input),
    queryFn: () => call(route, input),
    ...optionsFor(options),
  });
}

export function setReply<R extends Route>(
  topic: Topic,
  route: R,
  input: InputOf<R>,
  reply: ReplyOf<R>,
): void {
  queryClient.setQueryData<unknown>(keyOf(topic, route, input), reply);
}

export type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

function fetchPage<R extends Route>(
  route: R,
  input: InputOf<R>,
  cursor?: string | null,
): Promise<Page<ItemOf<R>>> {
  const query = {...((input as LooseInput).query as object), cursor};
  return call(route, {...input, query}) as Promise<Page<ItemOf<R>>>;
}

/** Every page of a list that the app needs whole. */
export async function fetchAll<R extends Route>(route: R, input: InputOf<R>): Promise<ItemOf<R>[]> {
  const items: ItemOf<R>[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<ItemOf<R>> = await fetchPage(route, input, cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export interface Pages<Item> {
  /** Undefined until the first page is known. */
  items: Item[] | undefined;
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
}

/** A list that loads as the user scrolls. Spread it into `ListScreen`. */
export function usePages<R extends Route>(
  topic: Topic,
  route: R,
  input: InputOf<R>,
  options: QueryOptions = {},
): Pages<ItemOf<R>> {
  const query = useInfiniteQuery({
    queryKey: [...keyOf(topic, route, input), 'pages'],
    queryFn: ({pageParam}) => fetchPage(route, input, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    ...optionsFor(options),
  });
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  return {items, query};
}

/**
 * A write that needs the server now. Kept files in its body are uploaded first, and its topic is
 * read again afterwards, also after a refusal, which often means that the screen was out of date.
 */
export async function write<R extends Route>(
  topic: Topic,
  route: R,
  input: InputOf<R>,
): Promise<ReplyOf<R>> {
  try {
    return await call(route, await withUploads(input));
  } finally {
    refreshTopics([topic]);
  }
}
