// The queries that are marked `stored`, kept in one file for one account in one company.
import {dehydrate, hydrate, type DehydratedState, type Query} from '@tanstack/react-query';
import {DAY} from '@workplace/core/time';
import {turns} from 'lib/turns';
import {namesOn, readText, removeFile, writeText} from 'services/device/files';
import {queryClient} from './cache';

const FILE = 'queries.json';
/** Raise it when a stored reply changes shape: the cache is then fetched anew. */
const FORMAT = 1;
const STORED_LIFE_MS = 45 * DAY;

const inTurn = turns();
let owner: string | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const isStored = ({meta, state}: Query): boolean =>
  meta?.stored === true &&
  state.data !== undefined &&
  state.dataUpdatedAt > Date.now() - STORED_LIFE_MS;

/** Writes the stored queries to disk now. A cache that cannot be written is only fetched again. */
export function saveCache(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  const write = async (): Promise<void> => {
    if (owner) {
      const {queries} = dehydrate(queryClient, {shouldDehydrateQuery: isStored});
      const settled = queries.map(query => ({
        ...query,
        state: {
          ...query.state,
          status: 'success',
          error: null,
          fetchFailureReason: null,
          isInvalidated: true,
        },
      }));
      await writeText('cache', FILE, JSON.stringify({format: FORMAT, owner, queries: settled}));
    }
  };
  return inTurn(write).catch(() => {});
}

queryClient.getQueryCache().subscribe(({type, query}) => {
  if (
    type !== 'observerResultsUpdated' &&
    type !== 'observerOptionsUpdated' &&
    query.meta?.stored
  ) {
    timer ??= setTimeout(saveCache, 300);
  }
});

type Saved = Pick<DehydratedState, 'queries'> & {format: number; owner: string};

/** Gives the cache to one account in one company. What was kept for anyone else is deleted. */
export async function openCache(nextOwner: string | null): Promise<void> {
  owner = null;
  await inTurn(() => queryClient.clear());
  const saved = await readText('cache', FILE)
    .then(json => JSON.parse(json ?? 'null') as Saved | null)
    .catch(() => null);
  if (saved?.owner === nextOwner && saved.format === FORMAT) {
    hydrate(
      queryClient,
      {queries: saved.queries, mutations: []},
      {defaultOptions: {queries: {gcTime: Infinity}}},
    );
  } else {
    await Promise.all((await namesOn('cache')).map(name => removeFile('cache', name)));
  }
  owner = nextOwner;
}
