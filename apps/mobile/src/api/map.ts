import { filtersToQuery } from '@haabaan/core/filter-query';
import type { ListingFilters } from '@haabaan/core/filters';
import type { ListingCard, ListingPage } from '@haabaan/core/listing';
import type { Bounds, ClusteredMap, Viewport } from '@haabaan/core/map';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call } from './client';

/** The first part of the query key of everything that the map shows. */
export const MAP_KEY = 'map';

// Every pan is a new answer, and few are worth keeping.
const passing = { meta: { stored: false }, gcTime: 2 * 60_000 };

/** How many listings match, and the bounds of them all. */
export function useMapExtent(filters: ListingFilters): UseQueryResult<ClusteredMap> {
  const query = filtersToQuery(filters);
  return useQuery({
    ...passing,
    queryKey: [MAP_KEY, query],
    queryFn: ({ signal }) => call<ClusteredMap>('GET', '/map', { query, signal, anonymous: true }),
  });
}

export function useClusters(filters: ListingFilters, viewport: Viewport | undefined): UseQueryResult<ClusteredMap> {
  const query = { ...filtersToQuery(filters), ...viewport };
  return useQuery({
    ...passing,
    queryKey: [MAP_KEY, 'clusters', query],
    queryFn: ({ signal }) => call<ClusteredMap>('GET', '/map', { query, signal, anonymous: true }),
    enabled: !!viewport,
    placeholderData: keepPreviousData,
  });
}

export function useListingsWithin(filters: ListingFilters, bounds: Bounds): UseInfiniteQueryResult<ListingCard[]> {
  const query = { ...filtersToQuery(filters), ...bounds };
  return useInfiniteQuery({
    ...passing,
    queryKey: [MAP_KEY, 'listings', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      call<ListingPage>('GET', '/map/listings', { query: { ...query, cursor }, signal, anonymous: true }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // A price that changes between pages can bring a listing twice.
    select: ({ pages }) => [...new Map(pages.flatMap(({ items }) => items).map((card) => [card.id, card])).values()],
  });
}
