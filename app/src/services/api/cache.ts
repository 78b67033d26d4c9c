import {QueryCache, QueryClient} from '@tanstack/react-query';
import type {Topic} from '@workplace/core/events';
import {SECOND} from '@workplace/core/time';
import {isRefusal} from 'lib/failure';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What the user may no longer see must leave the device too.
      if (isRefusal(error)) {
        query.setState({data: undefined});
      }
    },
  }),
  defaultOptions: {
    queries: {
      // Trying, and failing at once, gives screens an error to show; the default would wait silently.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 10 * SECOND,
    },
  },
});

/** Reads these topics again, and Home, which draws on all of them. */
export function refreshTopics(topics: readonly Topic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({queryKey: [topic]}) => topic === 'home' || topics.includes(topic as Topic),
  });
}
