import type {InfiniteData, UseQueryResult} from '@tanstack/react-query';
import type {Page} from '@workplace/core';
import type {Topic} from '@workplace/core/events';
import {isRefusal} from 'lib/failure';
import {queryClient} from './cache';

/** What a screen needs of the query for one record. */
export type Shown<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'dataUpdatedAt' | 'error' | 'isFetching'
> & {refetch(): Promise<unknown>};

type AnyReply<Row> = Partial<InfiniteData<Page<Row>> & Page<Row>>;

/** The record's row in the latest of the topic's lists that has it and was read after `since`. */
function listedAfter<Row extends {id: string}>(
  topic: Topic,
  id: string,
  since: number,
): Row | undefined {
  return queryClient
    .getQueryCache()
    .findAll({queryKey: [topic], predicate: ({state}) => state.dataUpdatedAt > since})
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({state}) => state.data as AnyReply<Row> | undefined)
    .flatMap(reply => reply?.pages?.flatMap(page => page.items) ?? reply?.items ?? [])
    .find(row => row.id === id);
}

/**
 * A record's query, filled from its row in a list until the server answers for it, so that whatever
 * is listed opens at once and offline. `complete` supplies what a row lacks.
 */
export function orListed<Row extends {id: string}, Data>(
  topic: Topic,
  id: string,
  query: UseQueryResult<Data>,
  complete: (row: Row, older: Data | undefined) => Data | undefined,
): Shown<Data> {
  const {data, dataUpdatedAt, error, isFetching, refetch} = query;
  const isAnswered = error ? isRefusal(error) : query.isSuccess && query.isFetchedAfterMount;
  const row = isAnswered ? undefined : listedAfter<Row>(topic, id, dataUpdatedAt);
  return {data: row ? complete(row, data) : data, dataUpdatedAt, error, isFetching, refetch};
}
