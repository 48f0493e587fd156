import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@haabaan/core/calendar';
import { asItemStorage, cache } from '@/storage';
import { SEARCH_KEY } from './listings';

type StoredQuery = PersistedClient['clientState']['queries'][number];

// A browser gives a site about five million characters, and unsent hearts must always find room.
const MAX_CHARACTERS = 3_000_000;
const MAX_SEARCHES = 5;
const MAX_SEARCH_PAGES = 3;

/** Raise this when a stored answer's shape changes. */
const FORMAT = '1';

const isSearch = (query: StoredQuery): boolean => query.queryKey[0] === SEARCH_KEY;
const isMembers = (query: StoredQuery): number => Number(query.queryKey[0] === 'member');

/** What a relaunch should find: the data alone, without a later failure, and of a search only its first pages. */
function forRelaunch(query: StoredQuery): StoredQuery {
  const state = { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null, fetchMeta: null };
  if (isSearch(query)) {
    const { pages, pageParams } = state.data as InfiniteData<unknown>;
    state.data = { pages: pages.slice(0, MAX_SEARCH_PAGES), pageParams: pageParams.slice(0, MAX_SEARCH_PAGES) };
  }
  return { ...query, state };
}

/** Keeps the member's own data first, then the most recent answers, for as long as they fit. */
function serialize(client: PersistedClient): string {
  const ranked = [...client.clientState.queries].sort(
    (a, b) => isMembers(b) - isMembers(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const dropped = new Set(ranked.filter(isSearch).slice(MAX_SEARCHES));
  let room = MAX_CHARACTERS;
  const queries = ranked
    .filter((query) => !dropped.has(query))
    .map(forRelaunch)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Every query that has data is stored, unless its `meta` says `{ stored: false }`. */
export const queryStorage: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: asItemStorage(cache),
    key: 'queries',
    throttleTime: 500,
    serialize,
    retry: removeOldestQuery,
  }),
  buster: FORMAT,
  maxAge: 30 * DAY_MS,
  dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.stored !== false },
};
